/** One line of the parts that are there. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
