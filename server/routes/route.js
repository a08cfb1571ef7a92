import { ACTIONS } from '#core/access.js';

/**
 * Declares one call, such as `route('POST /dsrs/:dsrId/reject', { may: 'decide', body }, rejectDsr)`.
 * The controller gets the context and one input: query, body, path parameters and `file` together.
 *
 * - `may`: an action of core/access.js, or 'public'. Every call must say.
 * - `summary`: its line in the OpenAPI page.
 * - `query`, `body`: zod schemas. `upload`: the most bytes of a multipart `file`.
 * - `creates`: answers 201.
 * - `prepare(context, input)`: slow work before the transaction. Its result is the controller's input.
 * - `afterwards(context, reply)`: slow work after the commit. A repeated key runs it again, so a retry finishes it.
 * - `writes`: one transaction, and honours idempotency keys. True for every method but GET.
 * - `secret`: the reply holds a token, so it is never kept for an idempotency key.
 */
export function route(call, options, controller) {
  if (![...ACTIONS, 'public'].includes(options.may)) throw new Error(`${call} does not say who may call it`);
  const [method, path] = call.split(' ');
  return { call, method, path, writes: method !== 'GET', ...options, controller };
}
