/** Length in code points, so that phone and server count Hindi and emoji alike. */
export const characterCount = (text) => Array.from(text).length;

/** Models, variants, names and references match whatever their letter case or spacing. */
export const matchKey = (text) => (text ?? '').normalize('NFKC').toLowerCase().replace(/\s+/g, '');

export const countOf = (count, noun, plural = `${noun}s`) => `${count} ${count === 1 ? noun : plural}`;
