export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => sum(values) / values.length;

export const quantile = (values, share) =>
  new Float64Array(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))];

export const median = (values) => quantile(values, 0.5);

/** The item with the highest score, or undefined when there are none. */
export const maxBy = (items, score) =>
  items.reduce((best, item) => (score(item) > score(best) ? item : best), items[0]);

export const minBy = (items, score) => maxBy(items, (item) => -score(item));
