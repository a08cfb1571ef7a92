import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { limits } from '#core/limits.js';
import { errors } from '../errors/index.js';

const parseJson = express.json({ limit: limits.bodyBytes });

export function receiveJson(request, response, next) {
  if (request.is('json') === false && request.get('Content-Length') !== '0') throw errors.notJson();
  parseJson(request, response, next);
}

async function sha256Of(path) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Streams the part named `file` to disk, so that uploads take no memory, and clears it away afterwards. */
export function receiveFile(folder, maxBytes) {
  const options = {
    dest: folder,
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
  };
  const receive = promisify(multer(options).single('file'));

  return async (request, response, next) => {
    await receive(request, response).catch((error) => {
      if (error.code === 'LIMIT_FILE_SIZE') throw errors.fileTooLarge(maxBytes);
      throw error.syscall ? error : errors.malformed(error.message);
    });
    if (!request.file) throw errors.fileMissing();
    const { path, size, originalname } = request.file;
    response.on('close', () => fs.rm(path, { force: true }).catch(() => {}));
    request.upload = { path, size, name: originalname, sha256: await sha256Of(path) };
    next();
  };
}
