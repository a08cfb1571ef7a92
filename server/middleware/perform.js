import { inRupees } from '#core/money.js';
import { fieldErrors } from '#core/schemas/fields.js';
import { Download } from '../controllers/download.js';
import { inTransaction } from '../database/transaction.js';
import { errors } from '../errors/index.js';
import { memoryOf } from './idempotency.js';

function checked(schema, values = {}) {
  if (!schema) return {};
  const { data, error } = schema.safeParse(values);
  if (error) throw errors.invalid(fieldErrors(error));
  return data;
}

/** A filter left blank is no filter. */
const withoutBlanks = (query = {}) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Paths hold only ids and media keys, which are stored in lower case. */
const inLowerCase = (params) =>
  Object.fromEntries(Object.entries(params).map(([name, value]) => [name, value.toLowerCase()]));

async function writeOnce(route, context, input, key) {
  const memory = memoryOf(route, input, key);
  // A repeat should not pay for the slow step again.
  const known = route.prepare && (await memory.recall(context));
  if (known) return known;
  const prepared = route.prepare ? await route.prepare(context, input) : input;

  return inTransaction(context, async (writing) => {
    const first = await memory.recall(writing);
    if (first) return first;
    const reply = inRupees(await route.controller(writing, prepared));
    await memory.remember(writing, reply);
    return reply;
  });
}

/** Carries out one call for the context's user: checks its input, runs it once, and answers in rupees. */
export async function perform(route, context, { params = {}, query, body, file, key }) {
  if (Object.values(params).some((value) => value.includes('\0')))
    throw errors.malformed('its path holds a NUL');
  const input = {
    ...checked(route.query, withoutBlanks(query)),
    ...checked(route.body, body),
    ...inLowerCase(params),
    ...(file && { file }),
  };

  if (!route.writes) {
    const answer = await route.controller(context, input);
    return answer instanceof Download ? answer : inRupees(answer);
  }

  const reply = await writeOnce(route, context, input, key);
  await route.afterwards?.(context, reply);
  return reply;
}
