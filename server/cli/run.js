import { readFileSync } from 'node:fs';
import { pino } from 'pino';
import { createApp } from '../app.js';
import { listen } from '../listen.js';

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

/** The options of every command that runs a server. */
export const serverOptions = {
  port: { type: 'string', default: process.env.PORT ?? '3000' },
  host: { type: 'string' },
  cert: { type: 'string' },
  key: { type: 'string' },
  'behind-proxy': { type: 'boolean' },
  threads: { type: 'string' },
};

function wholeNumber(option, text, min, max) {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`--${option} takes a whole number from ${min} to ${max}`);
}

export const readerOptions = ({ threads }) => ({
  threads: threads && wholeNumber('threads', threads, 1, 64),
});

/** Where to listen. Unencrypted traffic never leaves the machine, unless a TLS proxy is said to be in front. */
export function addressFrom({ port, cert, key, 'behind-proxy': behindProxy, host }) {
  if (Boolean(cert) !== Boolean(key)) throw new Error('--cert and --key go together');
  if (host && !LOOPBACK.test(host) && !cert && !behindProxy) {
    throw new Error(`Listening on ${host} needs encryption: give --cert and --key, or --behind-proxy`);
  }
  return {
    port: wholeNumber('port', port, 0, 65535),
    host: host || (cert ? '0.0.0.0' : '127.0.0.1'),
    tls: cert && { cert: readFileSync(cert), key: readFileSync(key) },
  };
}

/** Serves until SIGINT or SIGTERM, then finishes the requests under way. Gives the server's address. */
export async function runServer(services, address) {
  const server = await listen(createApp(services, { log: pino(pino.destination(2)) }), address);
  let stopping;
  const stop = () => (stopping ??= server.close().then(services.close));
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return server.url;
}
