import sharp from 'sharp';
import { ReadError } from '../errors.js';

const MAX_PIXELS = 50_000_000;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'tiff'];

// Each worker reads one photo at a time, and never the same one twice.
sharp.cache(false);
sharp.concurrency(1);

function refuse(cause) {
  throw new ReadError('unreadable', { cause });
}

/**
 * Decodes a photo with its EXIF orientation applied, scaled so that its longer side is `side`.
 * Returns a grey plane that also carries its interleaved `rgb` and the `scale` that was applied.
 */
export async function decodePhoto(bytes, side, { enlarge = true } = {}) {
  if (bytes.length === 0) refuse();
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuse);
  if (!PHOTO_FORMATS.includes(header.format)) refuse();
  if (header.width * header.height > MAX_PIXELS) throw new ReadError('too_large');

  const { data: rgb, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: !enlarge })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);

  const { width, height } = info;
  const data = new Uint8Array(width * height);
  // Blue is left out: blue ballpoint is nearly as bright as paper in that channel.
  for (let i = 0; i < data.length; i++) data[i] = (rgb[3 * i] + rgb[3 * i + 1]) >> 1;
  return { data, width, height, rgb, scale: Math.max(width, height) / Math.max(header.width, header.height) };
}
