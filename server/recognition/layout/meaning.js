import { editDistance, lettersOf, splitWords } from './words.js';

const OTHER_FIGURE = ['nearMiss', 'opening', 'otherPeriod', 'otherSubject', 'otherMode', 'subtotal'];
const SUBJECTS = [
  'booking',
  'cash',
  'delivery',
  'ndc',
  'retail',
  'denomination',
  'otherSubject',
  'otherMode',
];

/** A label at least this strong names its field beyond doubt; a weaker one is used for want of better, and flagged. */
export const CLEAR = 0.7;

/** What a label says: `has(...concepts)`, and how many of its `letters` are `unknown`. */
export function understand(text) {
  const { words, unknown, letters } = splitWords(text);
  const concepts = new Set(words.map(({ concept }) => concept));
  return { words, unknown, letters, has: (...wanted) => wanted.some((concept) => concepts.has(concept)) };
}

export const namesSubject = ({ has }) => has(...SUBJECTS);
export const namesOtherFigure = ({ has }) => has(...OTHER_FIGURE);

/** "Total", "Grand total", "Total (Rs.)": a sum that takes its subject from the table it closes. */
export const isBareTotal = (sense) =>
  sense.has('total') && !namesSubject(sense) && !namesOtherFigure(sense) && sense.unknown <= 3;

/** A label that says nothing of what is counted, and so takes that from a heading. */
export const isBare = (sense) =>
  !sense.has('booking', 'cash', 'delivery', 'ndc', 'otherSubject', 'denomination', 'aside');

/** "Today", "MTD", "Target", "Amount": says which figure, but not of what. */
export const isQualifier = (sense) =>
  sense.has(
    'today',
    'otherPeriod',
    'actual',
    'done',
    'count',
    'amount',
    'figure',
    'total',
    'nearMiss',
    'opening',
    'dms',
    'receipt',
    'balance',
  ) &&
  !namesSubject(sense) &&
  !sense.has('report', 'title') &&
  sense.unknown <= 3;

function cashStrength({ has }) {
  if (has('handed')) return 0;
  if (has('tally')) return 1;
  if (has('receipt')) return 0.92;
  if (has('balance')) return 0.74;
  if (has('denomination')) return has('total') ? 0.85 : 0;
  return has('total') ? 0.88 : 0.8;
}

function bySubject(sense) {
  const { has } = sense;
  if (has('ndc')) return { field: 'ndcCount', strength: has('delivery') ? 0.72 : 0.9 };
  if (has('booking')) {
    if (has('cash', 'delivery', 'amount')) return null;
    const ordersOnly = sense.words.every(
      ({ concept, word }) => concept !== 'booking' || word.startsWith('order'),
    );
    return { field: 'dmsBookings', strength: has('dms') ? 1 : ordersOnly ? 0.71 : 0.8 };
  }
  if (has('cash')) return has('delivery') ? null : { field: 'cashTally', strength: cashStrength(sense) };
  if (has('delivery') || (has('handed') && has('vehicle'))) {
    return has('amount') ? null : { field: 'deliveries', strength: has('total') ? 0.95 : 0.9 };
  }
  if (has('denomination') && has('total')) return { field: 'cashTally', strength: 0.8 };
  if (has('retail')) return { field: 'deliveries', strength: 0.4 };
  if (has('dms')) return { field: 'dmsBookings', strength: 0.6 };
  if (has('date') && !has('otherSubject'))
    return { field: 'reportDate', strength: has('report', 'title') ? 1 : 0.9 };
  if (/^((dsr|report)for|fortheday(of)?|ason)$/.test(sense.letters))
    return { field: 'reportDate', strength: 0.8 };
  return null;
}

function byWording(sense, wordings) {
  const wording = wordings.find(({ text }) => {
    const { letters } = lettersOf(text);
    const limit = Math.floor(letters.length / 8);
    return letters.length > 0 && editDistance(letters, sense.letters, limit) <= limit;
  });
  return wording && { field: wording.field, strength: 1.5 };
}

/** The field that a label names, as `{ field, strength }`, or null. An outlet's own `wordings` come first. */
export function fieldOf(sense, wordings = []) {
  const own = byWording(sense, wordings);
  if (own) return own;
  if (namesOtherFigure(sense)) return null;
  const named = bySubject(sense);
  if (!named?.strength) return null;
  // A word that the reader does not know might be a near miss.
  const doubt = sense.unknown > 12 ? 0.3 : sense.unknown > 3 ? 0.65 : 1;
  return { field: named.field, strength: named.strength * doubt + (sense.has('today') ? 0.03 : 0) };
}

/** How well a column or row heading suits the day's figure for `field`. Below zero rules it out. */
export function headingFit(sense, field) {
  const { has } = sense;
  if (has('otherPeriod', 'nearMiss', 'opening', 'otherMode', 'aside')) return -10;
  const [own, other] = field === 'cashTally' ? ['amount', 'count'] : ['count', 'amount'];
  const measure = has(own) ? 1.5 : has(other) ? -1 : has('figure') ? 1 : 0;
  const source =
    has('dms') && field === 'dmsBookings'
      ? 4.5
      : has('actual', 'done', 'receipt', 'tally')
        ? 3
        : has('balance', 'dms')
          ? 0.5
          : 0;
  return (has('today') ? 4 : 0) + (has('total') ? 2.5 : 0) + source + measure;
}

/** Of some row or column headings, the `label` that best suits the day's figure, and whether another is `tied` with it. */
export function bestHeading(labels, field) {
  const fits = labels.map(({ sense }) =>
    isQualifier(sense) || sense.has('total') ? headingFit(sense, field) : 0,
  );
  const best = Math.max(...fits);
  return best > 0
    ? { label: labels[fits.lastIndexOf(best)], tied: fits.indexOf(best) !== fits.lastIndexOf(best) }
    : null;
}
