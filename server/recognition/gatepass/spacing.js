import { labelWords } from './labels.js';

// Where one word ends and the next begins, in text that has lost its spaces.
const JOINTS = [
  /(?<=[a-z]{2}|'s)(?=[A-Z\d])/g,
  /(?<=\d)(?!(?:st|nd|rd|th)(?![a-z]))(?=[A-Za-z][a-z])/g,
  /(?<=\bNo\.|\bNO\.|\bVIN)(?=[A-Z\d]{5})/g,
  /(?<=[A-Za-z])(?=[SDWC]\/[oO])/g,
];

function respaceWord(word) {
  if (labelWords(word)) return word;
  // A month's O may have been read as a zero.
  const mended = word.replace(/0ct/i, 'Oct').replace(/n0v/i, 'Nov');
  const spaced = JOINTS.reduce((text, joint) => text.replace(joint, ' '), mended);
  return spaced.replace(/(?<=\d)[A-Z]{4,}$/, (tail) => (labelWords(tail) ? ` ${tail}` : tail));
}

/** The text reader drops many spaces. This puts back those that part a label from a value. */
export const restoreSpaces = (text) => text.replace(/[^\s:]+/g, respaceWord);
