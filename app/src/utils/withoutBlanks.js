const isBlank = (value) => value === '' || value === undefined;

/** A copy with empty texts left out, as the server expects of optional fields and filters. */
export function withoutBlanks(value) {
  if (Array.isArray(value)) return value.map(withoutBlanks);
  if (value === null || typeof value !== 'object') return value;
  const filled = Object.entries(value).filter(([, inner]) => !isBlank(inner));
  return Object.fromEntries(filled.map(([key, inner]) => [key, withoutBlanks(inner)]));
}
