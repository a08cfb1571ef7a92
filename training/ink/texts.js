/** What gets written. A text is a list of pieces: { written, label }, where the label is what should be read. */
const MONTHS = 'Jan Feb Mar Apr May Jun July Aug Sept Oct Nov Dec JAN MAR OCT NOV DEC'.split(' ');
const WORDS =
  `Nos nos only Only units cars Cash Total Today MTD Date Amount Bookings NA N/A Yes No due pending Sign
  Count NDC DMS lakh Lac approx Closed Qty UPI Card Target of the X xx * #`.split(/\s+/);

const [LAKHS, THOUSANDS] = ['en-IN', 'en-US'].map((locale) => new Intl.NumberFormat(locale));

const literal = (text) => [...text].map((written) => ({ written, label: written.trim() }));
const sign = (written, label = written) => [{ written, label }];
const word = (written, label) => [{ written, label, isWord: true }];
const space = (random, probability) => literal(random.chance(probability) ? ' ' : '');
const digits = (random, length) => Array.from({ length }, () => random.integer(0, 9)).join('');

function count(random) {
  const text = random.weighted([
    [10, digits(random, 1)],
    [2, `0${digits(random, 1)}`],
    [7, digits(random, 2)],
    [1.5, digits(random, 3)],
  ]);
  return [...(random.chance(0.02) ? sign(': ', '') : []), ...literal(text)];
}

function currency(random) {
  const written = random.pick([
    '₹',
    '₹',
    '₹',
    '₹',
    '₹',
    '₹.',
    'Rs.',
    'Rs.',
    'Rs.',
    'Rs',
    'Rs',
    'Rs:',
    'RS.',
    'INR',
  ]);
  return [...sign(written, '₹'), ...space(random, 0.6)];
}

const ending = (random) =>
  random.weighted([
    [34, []],
    [36, sign('/-')],
    [7, sign('/=')],
    [2, [{ written: '/', label: '/', isTall: true }]],
    [6, literal('.00')],
    [3, literal(`.${digits(random, 2)}`)],
    [4, literal('=00')],
    [1.5, literal('-00')],
    [1, [...literal(random.pick(['.00', '=00'])), ...sign('/-')]],
    [2, literal(random.pick(['-', '=', '.', '=/']))],
  ]);

function amount(random) {
  const length = random.pick([3, 4, 4, 4, 5, 5, 5, 5, 6, 6, 6, 6, 7, 7, 8]);
  const zeros = Math.min(length - 1, random.pick([0, 0, 0, 1, 2, 2, 3, 3, 4, 5]));
  const value = Number(random.integer(1, 9) + digits(random, length - 1 - zeros) + '0'.repeat(zeros));
  const text = random.weighted([
    [42, String(value)],
    [48, LAKHS.format(value)],
    [8, THOUSANDS.format(value)],
    [2, LAKHS.format(value).replaceAll(',', ' ')],
  ]);
  return [...(random.chance(0.2) ? currency(random) : []), ...literal(text), ...ending(random)];
}

function date(random) {
  const width = random.pick([1, 2, 2]);
  const [day, month] = [31, 12].map((most) => literal(String(random.integer(1, most)).padStart(width, '0')));
  const year = literal(String(random.integer(2020, 2039)).slice(random.pick([0, 0, 2])));
  const named = random.chance(0.15);
  const between = literal(random.pick(named ? ' -' : '//-.'));
  return [...day, ...between, ...(named ? word(random.pick(MONTHS), '?') : month), ...between, ...year];
}

const nil = (random) => sign(random.pick(['Nil', 'Nil', 'NIL', 'NIL', 'nil', 'NiL', 'Nill']), 'N');
const otherWord = (random) => word(random.pick(WORDS), '?');
const countWithWord = (random) => [...count(random), ...literal(' '), ...otherWord(random)];
const digitRun = (random) => literal(digits(random, random.integer(3, 7)));

export const randomText = (random) =>
  random.weighted([
    [42, count],
    [42, amount],
    [6, digitRun],
    [5, date],
    [3.5, nil],
    [1.5, () => sign('-')],
    [3, otherWord],
    [1.5, countWithWord],
  ])(random);

/** Neighbouring unreadable pieces are one reject token, since nothing marks where one ends. */
export const labelOf = (pieces) =>
  pieces
    .map(({ label }) => label)
    .join('')
    .replace(/\?+/g, '?');
