import { editDistance, lettersOf, splitWords } from './words.js';

const SURELY_OTHER = ['nearMiss', 'opening', 'otherPeriod', 'subtotal'];
const PERHAPS_OTHER = ['perhapsOther', 'otherSubject', 'otherMode'];
const SUBJECTS = [
  'booking',
  'cash',
  'delivery',
  'ndc',
  'noc',
  'retail',
  'denomination',
  'otherSubject',
  'otherMode',
];

const DATE_FORMAT = /(day\W*month\W*year|dd\W*mm\W*y+)\W*$/i;

/** A label at least this strong names its field beyond doubt; a weaker one is used for want of better, and flagged. */
export const CLEAR = 0.7;

/** What a label says: `has(...concepts)`, and how many of its `letters` are `unknown`. */
export function understand(text) {
  const { words, unknown, letters } = splitWords(text.replace(DATE_FORMAT, ''));
  const except = words.findIndex(({ concept, typos }) => concept === 'except' && typos === 0);
  const concepts = new Set(words.slice(0, except > 0 ? except : undefined).map(({ concept }) => concept));
  return {
    text,
    words,
    unknown,
    letters,
    has: (...wanted) => wanted.some((concept) => concepts.has(concept)),
  };
}

export const namesSubject = ({ has }) => has(...SUBJECTS);
export const namesOtherFigure = ({ has }) => has(...SURELY_OTHER, ...PERHAPS_OTHER);

/** "Total", "Grand total", "Total (Rs.)": a sum that takes its subject from the table it closes. */
export const isBareTotal = (sense) =>
  sense.has('total') && !namesSubject(sense) && !namesOtherFigure(sense) && sense.unknown <= 3;

/** A label that says nothing of what is counted, and so takes that from a heading. */
export const isBare = (sense) =>
  !namesSubject(sense) && !sense.has('aside') && sense.unknown <= 3 && !/collection/.test(sense.letters);

/** "Nos.", "Rs.", "units" */
export const isUnitWord = ({ unknown, words }) =>
  unknown <= 1 &&
  words.length > 0 &&
  words.every(({ concept }) => ['amount', 'count', 'filler', 'vehicle'].includes(concept));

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
    'perhapsOther',
    'byHand',
    'outward',
    'opening',
    'dms',
    'receipt',
    'balance',
  ) &&
  !namesSubject(sense) &&
  !sense.has('report', 'title') &&
  sense.unknown <= 3;

function cashStrength({ has, letters }) {
  if (has('handed', 'otherMode', 'except') || /cashout|^cashbook$/.test(letters)) return 0;
  // Cash payments, or cash given, may be money in or money out.
  if ((/payment/.test(letters) || has('outward')) && !has('receipt')) return 0.6;
  if (has('dms', 'byHand')) return 0.72;
  if (has('tally')) return 1;
  if (has('receipt')) return 0.92;
  if (has('balance')) return 0.74;
  if (has('denomination')) return has('total') ? 0.85 : 0;
  return has('total') ? 0.88 : 0.8;
}

function bySubject(sense) {
  const { has } = sense;
  // The balance of bookings or deliveries is what is still to come.
  if (has('balance') && !has('cash', 'denomination') && !/handover/.test(sense.letters)) return null;
  if (has('ndc')) return { field: 'ndcCount', strength: has('delivery') ? 0.72 : 0.9 };
  if (has('cash'))
    return { field: 'cashTally', strength: cashStrength(sense) * (has('booking', 'delivery') ? 0.5 : 1) };
  if (has('booking')) {
    if (has('delivery', 'amount') || sense.letters.includes('value') || (has('byHand') && !has('dms')))
      return null;
    const ordersOnly = sense.words.every(
      ({ concept, word }) => concept !== 'booking' || word.startsWith('order'),
    );
    return { field: 'dmsBookings', strength: has('dms') ? 1 : ordersOnly ? 0.72 : 0.8 };
  }
  if (has('delivery') || (has('handed') && has('vehicle', 'count'))) {
    return has('amount') ? null : { field: 'deliveries', strength: has('total') ? 0.95 : 0.9 };
  }
  if (has('denomination') && has('total')) return { field: 'cashTally', strength: 0.8 };
  if (has('retail', 'handed') || (has('vehicle') && (has('outward') || sense.letters.endsWith('out'))))
    return { field: 'deliveries', strength: 0.4 };
  if (has('noc') || sense.letters.includes('clearance')) return { field: 'ndcCount', strength: 0.4 };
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
    if (sense.has('nearMiss') && !understand(text).has('nearMiss')) return false;
    return letters.length > 0 && editDistance(letters, sense.letters, limit) <= limit;
  });
  return wording && { field: wording.field, strength: 1.5 };
}

/** The field that a label names, as `{ field, strength }`, or null. An outlet's own `wordings` come first. */
export function fieldOf(sense, wordings = []) {
  const own = byWording(sense, wordings);
  if (own) return own;
  const named = !sense.has(...SURELY_OTHER) && bySubject(sense);
  if (!named?.strength) return null;
  // "Deliveries as per Gate Pass" may be the deliveries, or only some of them.
  if (sense.has(...PERHAPS_OTHER))
    return named.strength >= CLEAR ? { ...named, strength: 0.5 * named.strength } : null;
  // A word that the reader does not know might be a near miss.
  const doubt = sense.unknown > 12 ? 0.3 : sense.unknown > 3 ? 0.65 : 1 - 0.015 * sense.unknown;
  const isDated = named.field !== 'reportDate' && sense.has('date');
  return {
    field: named.field,
    strength: named.strength * doubt * (isDated ? 0.55 : 1) + (sense.has('today') ? 0.03 : 0),
  };
}

/** How well a column or row heading suits the day's figure for `field`. Below zero rules it out. */
export function headingFit(sense, field) {
  const { has } = sense;
  if (
    has('otherPeriod', 'nearMiss', 'perhapsOther', 'byHand', 'opening', 'otherMode', 'aside') ||
    sense.text.includes('%')
  )
    return -10;
  if (sense.letters === 'unit') return -1;
  const [own, other] = field === 'cashTally' ? ['amount', 'count'] : ['count', 'amount'];
  const measure = has(own) ? 1.5 : has(other) ? -3 : has('figure') ? 1 : 0;
  const source =
    has('dms') && field === 'dmsBookings'
      ? 4.5
      : has('actual', 'done', 'outward', 'receipt', 'tally')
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
