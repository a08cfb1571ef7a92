import { join } from 'node:path';
import express, { Router } from 'express';

// The bundler puts a hash of the content in these files' names.
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function setHeaders(response, path) {
  response.set(
    'Cache-Control',
    FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the app's web build. Any path that is no file is one of its screens. */
export function webBuild(folder) {
  const headers = { 'Cache-Control': 'no-cache' };
  return Router()
    .use(express.static(folder, { setHeaders }))
    .get(/^[^.]*$/, (_request, response) =>
      response.sendFile(join(folder, 'index.html'), { headers, dotfiles: 'allow' }),
    );
}
