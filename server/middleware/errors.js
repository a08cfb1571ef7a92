import { isDuplicate } from '../database/dialect.js';
import { errors } from '../errors/index.js';
import { Refusal } from '../errors/refusal.js';

const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const DATABASE_AWAY = /^(SQLITE_(BUSY|IOERR|CANTOPEN)|08...$|57P0.$|53300$|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND)/;
// The pg driver gives these no code.
const CONNECTION_LOST = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return errors.bodyTooLarge();
  // The parser's own message quotes the body, which may hold a password.
  if (error.type === 'entity.parse.failed') return errors.malformed('its body is not valid JSON');
  if (error.status === 415) return errors.notJson();
  if (error.status === 400) return errors.malformed(error.message);
  if (isDuplicate(error)) return errors.duplicate();
  if (DISK_FULL.test(error.code)) return errors.diskFull();
  if (DATABASE_AWAY.test(error.code) || CONNECTION_LOST.test(error.message)) return errors.databaseAway();
  return errors.internal();
}

export function noSuchCall() {
  throw errors.notFound('address');
}

/** Gives every failure the one error shape. The log gets the path and the cause, never a header, query or body. */
export const sendError = (log) => (error, request, response, _next) => {
  const { status, code, message, extra } = refusalFor(error);
  if (status >= 500) {
    log.error({ method: request.method, path: request.path, code: error.code, stack: error.stack }, message);
  }
  if (response.headersSent) return response.destroy();
  response.removeHeader('Content-Disposition');
  response
    .status(status)
    .type('json')
    .json({ error: { code, message, ...extra } });
};
