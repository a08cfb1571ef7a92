const MESSAGES = {
  unreadable: 'This file is damaged or is not a photo. Take the photo again.',
  too_large: 'This photo is too large. The limit is 15 MB and 50 megapixels.',
  busy: 'Too many files are waiting to be read. Try again in a moment.',
  failed: 'The file could not be read this time. Try again, or type the values.',
};

export const REFUSAL_CODES = Object.keys(MESSAGES);

/** Why a file was not read. `code` is one of REFUSAL_CODES. */
export class ReadError extends Error {
  constructor(code, { message = MESSAGES[code], cause } = {}) {
    super(message, { cause });
    this.name = 'ReadError';
    this.code = code;
  }
}
