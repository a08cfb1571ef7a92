export const RETRIES = 3;

/** A request that did not succeed. `status` is 0 when no answer came. */
export class RequestFailure extends Error {
  constructor({ status, code, message, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const unreachable = () =>
  new RequestFailure({ status: 0, code: 'unreachable', message: 'Cannot reach server' });

export const storageFull = () =>
  new RequestFailure({
    code: 'storage_full',
    message:
      'This could not be saved on the device. Its storage may be full: free some space and save again.',
  });

/** Trying again unchanged may work: the server did not refuse it, or never saw it. */
export const isTemporary = ({ status }) => !status || status === 408 || status === 429 || status >= 500;

/** A failure as plain data, for the store and the disk. */
export const describeFailure = ({ status, code, message, fields }) => ({ status, code, message, fields });

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
