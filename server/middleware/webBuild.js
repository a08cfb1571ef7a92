import { join } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

// The bundler puts a hash of the content in these files' names.
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\./;

function setHeaders(response, path) {
  response.set(
    'Cache-Control',
    FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
  // So that the bare address also opens with no signal.
  if (path.includes('service-worker.js')) response.set('Service-Worker-Allowed', '/');
}

/** Serves the app's web build. Any path that is no file is one of its screens. */
export function webBuild(folder) {
  const headers = { 'Cache-Control': 'no-cache' };
  return Router()
    .use(
      serveCompressed(folder, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }),
    )
    .get(/^[^.]*$/, (_request, response) =>
      response.sendFile(join(folder, 'index.html'), { headers, dotfiles: 'allow' }),
    );
}
