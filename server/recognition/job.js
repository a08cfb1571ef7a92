import { parentPort } from 'node:worker_threads';
import { REFUSAL_CODES } from './errors.js';

/** The worker's half of pool.js. Refusals travel as data, because a thrown error loses its `code` between threads. */
export const asJob = (work) => async (job) => {
  parentPort.postMessage({ started: job.id });
  const start = performance.now();
  try {
    const result = await work(job);
    return { result, ms: Math.round(performance.now() - start) };
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
};
