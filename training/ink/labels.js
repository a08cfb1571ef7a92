import { boundsOfMarks } from './writing.js';

/**
 * What should be read from the marks, and where: `{ token, left, right }` for each token in order. Neighbouring
 * unreadable pieces are one reject token, since nothing shows where one ends.
 */
export function tokensOf(marks) {
  const runs = [];
  for (const mark of marks.filter(({ piece }) => piece?.label)) {
    const last = runs.at(-1)?.[0].piece;
    if (last === mark.piece || (last?.label === '?' && mark.piece.label === '?')) runs.at(-1).push(mark);
    else runs.push([mark]);
  }
  return runs.flatMap((run) => {
    const { left, right } = boundsOfMarks(run);
    return [...run[0].piece.label].map((token) => ({ token, left, right }));
  });
}

export const labelOf = (tokens) => tokens.map(({ token }) => token).join('');
