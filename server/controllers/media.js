import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { limits } from '#core/limits.js';
import { errors } from '../errors/index.js';
import { linkMedia, media } from '../models/media.js';
import { Download } from './download.js';

const KINDS = {
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/webp': 'photo',
  'application/pdf': 'PDF',
};

async function requireSoundPhoto(path) {
  const photo = sharp(path, { limitInputPixels: false, failOn: 'error' });
  const damaged = () => Promise.reject(errors.damagedPhoto());
  const { width, height } = await photo.metadata().catch(damaged);
  if (width * height > limits.photoPixels) throw errors.photoTooLarge();
  // A file that was cut short has a sound header, so it is decoded, at a size that is quick.
  await photo.resize(32, 32, { fit: 'fill' }).raw().toBuffer().catch(damaged);
}

/** Judges an upload by its content, and has it safely on disk before any record names it. */
export async function storeUpload({ mediaStore }, { file }) {
  const contentType = (await fileTypeFromFile(file.path))?.mime;
  if (!KINDS[contentType]) throw errors.unsupportedFile();
  if (KINDS[contentType] === 'photo') await requireSoundPhoto(file.path);
  await mediaStore.keep(file);
  return { contentType, size: file.size, sha256: file.sha256 };
}

export async function recordUpload(context, upload) {
  const { id, contentType } = await media.insert(context, { ...upload, uploadedBy: context.user.id });
  return KINDS[contentType] === 'photo' ? { imageKey: id } : { fileKey: id };
}

export async function downloadMedia(context, { key, width }) {
  const file = await media.get(context, key);
  const type = file.contentType;
  const path = context.mediaStore.pathOf(file);
  if (KINDS[type] === 'PDF') return new Download({ type, path, name: `${key}.pdf` });
  if (!width) return new Download({ type, path });
  return new Download({
    type: 'image/jpeg',
    path: await context.mediaStore.thumbnailOf(file, Number(width)),
  });
}

/** The user's own upload, which must be of `kind` ('photo' or 'PDF') where one is given. */
export async function ownUpload(context, { key, kind, field }) {
  const file = await media.get(context, key);
  if (file.uploadedBy !== context.user.id) throw errors.notFound('file');
  if (kind && KINDS[file.contentType] !== kind) throw errors.wrongMedia(field, kind);
  return file;
}

/** Attaches the user's own upload to a record, so that the people of its outlets can open it. */
export async function attachMedia(context, { outletIds, ...upload }) {
  const file = await ownUpload(context, upload);
  await linkMedia(context, file.id, outletIds);
  return file;
}
