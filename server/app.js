import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { apiRouter } from './middleware/api.js';
import { noSuchCall, sendError } from './middleware/errors.js';
import { webBuild } from './middleware/webBuild.js';
import { routes } from './routes/index.js';
import { describeApi } from './routes/openapi.js';

const WEB_FOLDER = fileURLToPath(new URL('../web', import.meta.url));
const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

// Photos that are queued or fetched with a token reach the page as blob: and data: addresses.
const LOCAL = ["'self'", 'blob:', 'data:'];
const directives = { imgSrc: LOCAL, connectSrc: LOCAL, mediaSrc: LOCAL, upgradeInsecureRequests: null };

// A small answer fits in the first packets anyway, and level 1 takes a third of the time for a little more size.
const chunkSize = 64 * 1024;
const COMPRESSION = { threshold: '10kb', level: 1, chunkSize, brotli: { chunkSize } };

export function createApp(services, { log, webFolder = WEB_FOLDER }) {
  return express()
    .set('etag', false)
    .use(helmet({ contentSecurityPolicy: { directives } }))
    .use(compression(COMPRESSION))
    .use(apiRouter(services, routes))
    .get('/openapi.json', (_request, response) => response.json(describeApi(routes, version)))
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', webBuild(webFolder))
    .use(noSuchCall)
    .use(sendError(log));
}
