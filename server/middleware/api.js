import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';
import { Router } from 'express';
import { Download } from '../controllers/download.js';
import { requireAccess } from './access.js';
import { receiveFile, receiveJson } from './bodies.js';
import { perform } from './perform.js';

async function sendDownload(response, { type, name, path, body }) {
  if (name) response.attachment(name);
  response.type(type);
  // A stored file may be cached, but its reader is checked again on every use.
  if (path) response.set('Cache-Control', 'private, no-cache').sendFile(path, { dotfiles: 'allow' });
  else if (Buffer.isBuffer(body)) response.send(body);
  else await pipeline(body, response);
}

const WORTH_COMPRESSING = 10_000;

/** A list is compressed here, in well under a millisecond. In the thread pool it would wait behind photos. */
function sendJson(request, response, value) {
  const text = JSON.stringify(value) ?? '';
  response.type('json');
  if (text.length < WORTH_COMPRESSING || !request.acceptsEncodings('gzip')) response.send(text);
  else response.set('Content-Encoding', 'gzip').send(gzipSync(text, { level: 1 }));
}

const answer = (services, route) => async (request, response) => {
  const { params, query, body, upload: file, user } = request;
  const key = request.get('Idempotency-Key');
  const result = await perform(route, services.contextFor(user), { params, query, body, file, key });
  response.set('Cache-Control', 'no-store');
  if (result instanceof Download) await sendDownload(response, result);
  else sendJson(request, response.status(route.creates ? 201 : 200), result);
};

/** Serves the declared routes. */
export function apiRouter(services, routes) {
  const router = Router();
  for (const route of routes) {
    const steps = [
      route.may !== 'public' && requireAccess(services, route.may),
      route.body && receiveJson,
      route.upload && receiveFile(services.mediaStore.incoming, route.upload),
      answer(services, route),
    ];
    router[route.method.toLowerCase()](route.path, steps.filter(Boolean));
  }
  return router;
}
