/** The pills of a report that looks back from today. */
export const RECENT_DAYS = ['7', '30', '90', '365'].map((days) => ({ value: days, label: `${days} days` }));
