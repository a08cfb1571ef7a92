// A label is known by its words, in any order, so "Time Out" and "Vehicle Exit Date & Time" need no entry.

const WORDS = {
  vin: 'vin identification',
  chassis: 'chassis chasis chassi frame ch chs',
  engine: 'engine eng motor',
  customer:
    'customer customers cust buyer buyers purchaser purchasers owner owners client party consignee guest favour favor',
  recipient: 'sold delivered issued bill billed handed ship shipped invoiced purchased',
  name: 'name firm account',
  out:
    'out outward outgoing exit exited departure departed dispatch dispatched despatch despatched release released ' +
    'left leave leaving checkout',
  issue: 'delivery issue gp pass gatepass handover cleared clearance',
  when: 'date dated dt time timestamp',
  tradeIn:
    'exchange exchanged exch trade traded tradein old used previous existing preowned buyback scrap scrappage',
  fresh: 'new',
  section: 'details detail particulars information info description',
  vehicle: 'vehicle vehicles veh car',
  // Papers and events with dates of their own.
  event:
    'invoice inv booking order receipt policy print printed generated in inward entry expected planned scheduled promised valid birth mfg',
  other:
    'model variant colour color fuel key reg regn registration year make sales consultant executive advisor financier ' +
    'finance bank address mobile phone contact email code id gstin gst pan signature sign copy security driver father ' +
    'fathers dealer branch outlet odometer km kms remarks battery insurance type amount value bonus by care stock ' +
    'purpose qty status acknowledgement declaration guard manager',
  filler: 'no number num nos serial sr sl of the to on at and gate full last digits short over first',
};

export const NUMBERS = ['vin', 'chassis', 'engine'];

// As in "Ch. Srinivas" and "Sai Motor Works".
const ALSO_NAMES = ['ch', 'motor'];

const KINDS = new Map(
  Object.entries(WORDS).flatMap(([kind, words]) => words.split(' ').map((word) => [word, kind])),
);
const ANY_WORD = [...KINDS.keys()].sort((a, b) => b.length - a.length).join('|');
const FIRST_WORD = new RegExp(`^(${ANY_WORD})(?=(?:${ANY_WORD})*$)`);
const LONGEST_RUN = 36;

/** Splits letters that a scan ran together, "gateouttime", into label words. Null if they are anything else. */
function unglue(letters) {
  if (letters === '') return [];
  const word = letters.length <= LONGEST_RUN && letters.match(FIRST_WORD)?.[1];
  return word ? [word, ...unglue(letters.slice(word.length))] : null;
}

/** The label words that a piece of text consists of, or null if it holds anything else. */
export function labelWords(text) {
  const letters = text.toLowerCase().replace(/[\p{P}\p{S}]/gu, '');
  return /^[a-z]*$/.test(letters) ? unglue(letters) : null;
}

/**
 * What a label stands for: vin, chassis, engine, customer, name, out, issued, when, heading or other.
 * Null if its words say nothing. An unknown word, passed as it is, makes a name or date someone else's.
 */
export function meaningOf(words) {
  const says = (...wanted) => wanted.some((word) => words.includes(word));
  const isInName = (word) => ALSO_NAMES.includes(word) && !says('no', 'number', 'num', 'serial');
  const kinds = words.map((word) => (!isInName(word) && KINDS.get(word)) || 'unknown');
  const has = (...wanted) => wanted.some((kind) => kinds.includes(kind));
  if (has('vin', 'chassis'))
    return has('vin') && !has('customer') ? 'vin' : has('chassis') ? 'chassis' : 'other';
  if (has('engine')) return 'engine';
  if (has('vehicle') && says('id', 'serial')) return 'vin';
  if (has('customer') && has('name') && says('address', 'mobile', 'phone', 'contact', 'code', 'id'))
    return 'customer';
  if (says('favour', 'favor')) return 'customer';
  if (says('mr', 'shri') && says('mrs', 'ms', 'smt')) return 'name';
  if (says('by') && says('booked', 'purchased', 'bought', 'received', 'taken', 'collected')) return 'name';
  if (has('other', 'event', 'tradeIn')) return 'other';
  if (has('out')) return words.at(-1) === 'to' ? 'customer' : 'out';
  if (has('customer') && has('name')) return 'customer';
  if (has('unknown')) return kinds.at(-1) === 'customer' && words.length === 2 ? 'customer' : 'other';
  if (has('when')) return has('issue', 'recipient') ? 'issued' : 'when';
  if (has('customer') || (has('recipient') && says('to'))) return 'customer';
  if (has('recipient') && says('on', 'at')) return 'issued';
  if (has('name')) return has('vehicle') ? 'other' : 'name';
  if (has('fresh', 'recipient') || (has('vehicle', 'issue') && has('section'))) return 'heading';
  return has('issue', 'section', 'vehicle') ? 'other' : null;
}

export const hasKind = (words, kind) => words.some((word) => KINDS.get(word) === kind);
export const placeOfKind = (words, kind) => words.findIndex((word) => KINDS.get(word) === kind);
