import { networkWide, table } from './table.js';

/** One installation serves one network, so each of these two tables has one row. */
export const networks = table('networks', {
  entity: 'network',
  scope: networkWide,
  unlogged: ['tokenSecret', 'setupCode'],
});
export const thresholds = table('thresholds', { entity: 'thresholds', scope: networkWide });

export const theNetwork = async (context) => (await networks.find(context))[0];
export const currentThresholds = async (context) => (await thresholds.find(context))[0];
