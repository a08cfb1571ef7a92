import { randomBytes } from 'node:crypto';
import { currentThresholds, networks, theNetwork, thresholds } from '../models/network.js';

const DEFAULT_THRESHOLDS = {
  priceVarianceAbs: 500_00,
  exchangeVariancePct: 5,
  bufferDiscountMax: 0,
  bookingProtectionDays: 30,
  priorityDueDays: 2,
  standardDueDays: 5,
};

/** Gives a new database its network, secrets and thresholds. */
export async function ensureNetwork(context) {
  const existing = await theNetwork(context);
  if (existing) return existing;
  await thresholds.insert(context, DEFAULT_THRESHOLDS);
  return networks.insert(context, {
    name: 'Dealer network',
    tokenSecret: randomBytes(32).toString('hex'),
    setupCode: randomBytes(18).toString('base64url'),
  });
}

const publicNetwork = ({ id, name }) => ({ id, name });
const figuresOf = ({ seq, id, createdAt, ...figures }) => figures;

export const showNetwork = async (context) => publicNetwork(await theNetwork(context));

export const changeNetwork = async (context, changes) =>
  publicNetwork(await networks.update(context, await theNetwork(context), changes));

export const showThresholds = async (context) => figuresOf(await currentThresholds(context));

export const changeThresholds = async (context, changes) =>
  figuresOf(await thresholds.update(context, await currentThresholds(context), changes));

/** Healthy means that the database answers. */
export async function checkHealth(context) {
  await theNetwork(context);
  return { status: 'ok' };
}
