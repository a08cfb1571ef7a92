import { ReadError } from '../errors.js';
import { asJob } from '../job.js';

export const echo = asJob(({ text }) => text);

export const crash = asJob(() => process.exit(1));

export const hang = asJob(() => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0));

export const refuse = asJob(() => {
  throw new ReadError('too_large');
});

export default echo;
