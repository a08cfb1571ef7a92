import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';

/** Serves `app`, over HTTPS when given `tls`. `close` lets the requests under way finish. */
export async function listen(app, { port, host, tls }) {
  const server = tls ? https.createServer(tls, app) : http.createServer(app);
  // Longer than a proxy's usual minute, so that it never reuses a connection that we are closing.
  server.keepAliveTimeout = 65_000;
  await once(server.listen(port, host), 'listening');

  return {
    url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`,
    async close() {
      const closed = once(server.close(), 'close');
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const giveUp = setTimeout(() => server.closeAllConnections(), 30_000);
      await closed;
      clearInterval(sweep);
      clearTimeout(giveUp);
    },
  };
}
