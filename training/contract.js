import { readFileSync } from 'node:fs';

const MODEL_FOLDER = new URL('../server/recognition/models/', import.meta.url);
export const MODEL_FILE = new URL('numbers.onnx', MODEL_FOLDER);

/** What the reader feeds the model and gets back. Training follows the file that the reader follows. */
export const CONTRACT = JSON.parse(readFileSync(new URL('numbers.json', MODEL_FOLDER), 'utf8'));

export const encodeLabel = (label) => [...label].map((token) => CONTRACT.alphabet.indexOf(token));
