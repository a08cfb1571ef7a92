/** A request that is refused, with what the caller is told. */
export class Refusal extends Error {
  constructor(status, code, message, extra) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Turns `{ name: [status, wording] }` into functions that make each refusal, with the name as its code.
 * A wording is the message, or a function that gives the message or `{ message, fields, ...more }`.
 */
export function catalogue(entries) {
  const maker =
    (name, [status, wording]) =>
    (...details) => {
      const worded = typeof wording === 'function' ? wording(...details) : wording;
      const { message, ...extra } = typeof worded === 'string' ? { message: worded } : worded;
      return new Refusal(status, snakeCase(name), message, extra);
    };
  return Object.fromEntries(Object.entries(entries).map(([name, entry]) => [name, maker(name, entry)]));
}

/** A wording that a form shows beside one field. */
export const atField = (field, message) => ({ message, fields: { [field]: message } });
