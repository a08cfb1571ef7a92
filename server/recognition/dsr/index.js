import { decodePhoto } from '../image/decode.js';
import { unreadSheet } from './answer.js';

export async function readDsr(bytes) {
  await decodePhoto(bytes, 2000);
  return unreadSheet();
}
