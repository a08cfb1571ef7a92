import { createReaderPool } from './readerPool.js';

export { ReadError } from './errors.js';
export { fixedReader } from './fixedReader.js';

/** Reads DSR photos and gate-pass PDFs off the main thread. Both calls reject with a ReadError. */
export function createReader(options) {
  const pool = createReaderPool(options);
  return {
    readDsr: async (path, { wordings = [] } = {}) => (await pool.run('dsr', { path, wordings })).result,
    readGatePass: async (path, { timeZone } = {}) => (await pool.run('gatePass', { path, timeZone })).result,
    close: () => pool.close(),
  };
}
