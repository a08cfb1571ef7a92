import { labelOf } from '#core/labels.js';
import { limits, megabytes } from '#core/limits.js';
import { atField } from './refusal.js';

function describeFields(fields) {
  const [path, problem] = Object.entries(fields)[0];
  const name = path.split('.').findLast((part) => Number.isNaN(Number(part)));
  return { message: name ? `${labelOf(name)}: ${problem}` : problem, fields };
}

export default {
  invalid: [400, describeFields],
  malformed: [400, (cause) => `The request could not be read: ${cause}`],
  futureDay: [400, atField],
  unknownOutlet: [400, (field) => atField(field, 'Choose outlets from the list')],
  fileMissing: [400, () => atField('file', 'Send one file, in a multipart part named "file"')],
  wrongMedia: [400, (field, kind) => atField(field, `Attach a ${kind} here`)],
  signedOut: [401, 'Sign in to continue'],
  wrongRole: [403, 'Your role cannot do this'],
  notFound: [404, (noun) => `This ${noun} was not found`],
  duplicate: [409, 'This record already exists'],
  keyReused: [409, 'This idempotency key or id was already used for a different request'],
  bodyTooLarge: [413, `A request can be at most ${megabytes(limits.bodyBytes)}`],
  fileTooLarge: [413, (bytes) => `A file can be at most ${megabytes(bytes)}`],
  photoTooLarge: [413, `A photo can be at most ${limits.photoPixels / 1e6} megapixels`],
  notJson: [415, 'Send the body as application/json'],
  unsupportedFile: [415, 'This file is not a JPEG, PNG or WebP photo, or a PDF'],
  damagedPhoto: [415, 'This photo is damaged and cannot be opened. Take it again'],
  internal: [500, 'Something went wrong on the server. Try again'],
  readerBusy: [503, 'Too many files are waiting to be read. Try again in a moment'],
  diskFull: [503, "The server's disk is full, so nothing was saved. Tell your administrator, then try again"],
  databaseAway: [503, 'The server cannot reach its database. Try again shortly'],
};
