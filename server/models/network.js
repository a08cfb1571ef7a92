import { networkWide, table } from './table.js';

/** One installation serves one network, so each of these two tables has one row. */
export const networks = table('networks', {
  entity: 'network',
  scope: networkWide,
  unlogged: ['tokenSecret', 'setupCode'],
});
export const thresholds = table('thresholds', { entity: 'thresholds', scope: networkWide });

export const theNetwork = (context) => networks.first(networks.visible(context));
export const currentThresholds = (context) => thresholds.first(thresholds.visible(context));
