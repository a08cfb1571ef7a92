/** What each doubt leaves of a reading's confidence. Any factor below 0.8 turns the field yellow by itself. */
const FACTORS = {
  // Is it the right place?
  'perhaps no DSR': 0.6,
  'unclear label': 0.7,
  'rival label': 0.6,
  'other section': 0.3,
  'beside or beneath': 0.6,
  'several columns': 0.5,
  'several rows': 0.4,
  // Is it all of the figure, and nothing else?
  'several entries': 0.6,
  corrected: 0.78,
  'stray ink': 0.75,
  'between rows': 0.7,
  'cut off': 0.5,
  stamped: 0.86,
  'pale ink': 0.86,
  'sum differs': 0.6,
  // Can the photo be trusted?
  blurred: 0.75,
  dark: 0.9,
};

// No reading is certain: this much is kept for mistakes that nothing in the reader can notice.
const CEILING = 0.995;

/** The chance that a value is right, from the `share` that the ink gives it and the doubts about its place. */
export const confidenceOf = (share, doubts) =>
  [...new Set(doubts)].reduce((chance, doubt) => chance * FACTORS[doubt], CEILING * share);
