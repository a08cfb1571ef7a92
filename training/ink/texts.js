/** What gets written. A text is a list of pieces: { written, label }, where the label is what should be read. */
const MONTHS = 'Jan Feb Mar Apr May Jun July Aug Sept Oct Nov Dec JAN MAR OCT NOV DEC'.split(' ');
const WORDS =
  `Nos nos only Only units cars Cash Total Today MTD Date Amount Bookings NA N/A Yes No due pending Sign
  Count NDC DMS lakh Lac approx Closed Qty UPI Card Target of the X xx * #`.split(/\s+/);

const [LAKHS, THOUSANDS] = ['en-IN', 'en-US'].map((locale) => new Intl.NumberFormat(locale));

const literal = (text) => [...text].map((written) => ({ written, label: written.trim() }));
const sign = (written, label = written) => [{ written, label }];
const penned = (written, label = written) => [{ written, label, isPenned: true }];
const word = (written, label) => [{ written, label, isWord: true }];
const space = (random, probability) => literal(random.chance(probability) ? ' ' : '');
const digits = (random, length) => Array.from({ length }, () => random.integer(0, 9)).join('');

export function count(random) {
  const text = random.weighted([
    [10, digits(random, 1)],
    [2, `0${digits(random, 1)}`],
    [7, digits(random, 2)],
    [0.8, [...digits(random, 2)].join(' ')],
    [1, digits(random, 3)],
  ]);
  return [...(random.chance(0.02) ? sign(': ', '') : []), ...literal(text)];
}

function currency(random) {
  const written = random.pick('₹ ₹ ₹ ₹ ₹ ₹ ₹. Rs. Rs. Rs. Rs. Rs Rs Rs Rs: Rs- Rs= RS. RS INR'.split(' '));
  const shown = random.chance(0.12) ? penned('rupees', '₹') : sign(written, '₹');
  return [...shown, ...space(random, 0.55)];
}

const opening = (random) =>
  random.weighted([
    [72, []],
    [26, currency(random)],
    [2, literal('=')],
  ]);

const ending = (random) =>
  random.weighted([
    [30, []],
    [42, sign('/-')],
    [6, sign('/=')],
    [3, penned('/')],
    [0.7, [...penned('/'), ...penned('/-')]],
    [0.7, [...sign('/-'), ...literal(random.pick('-.'))]],
    [0.7, [...sign('/-'), ...literal(' '), ...word('only', '?')]],
    [6, literal('.00')],
    [4, literal(`.${random.pick(['50', '25', '75', digits(random, 2), digits(random, 2)])}`)],
    [4, literal('=00')],
    [1.5, literal('-00')],
    [1, [...literal(random.pick(['.00', '=00'])), ...sign('/-')]],
    [2, literal(random.pick(['-', '=', '.', '=/']))],
  ]);

export function amount(random) {
  const length = random.pick([3, 4, 4, 4, 5, 5, 5, 5, 6, 6, 6, 6, 7, 7, 8]);
  const zeros = Math.min(length - 1, random.pick([0, 0, 0, 1, 2, 2, 3, 3, 3, 4, 5]));
  const value = Number(random.integer(1, 9) + digits(random, length - 1 - zeros) + '0'.repeat(zeros));
  const text = random.weighted([
    [42, String(value)],
    [48, LAKHS.format(value)],
    [8, THOUSANDS.format(value)],
    [2, LAKHS.format(value).replaceAll(',', ' ')],
    [3, LAKHS.format(value).replaceAll(',', '.')],
    [3, LAKHS.format(value).replace(/,/g, () => random.pick([',', '.', '']))],
  ]);
  return [...opening(random), ...literal(text), ...ending(random)];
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
    [50, count],
    [38, amount],
    [3, digitRun],
    [4, date],
    [3.5, nil],
    [1.5, () => sign('-')],
    [2.2, otherWord],
    [1, countWithWord],
  ])(random);
