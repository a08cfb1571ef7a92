const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const twoDigits = (number) => String(number).padStart(2, '0');

/** One writer's habits, kept for a whole sheet. */
export function createSpelling(chance) {
  const padded = chance.odds(0.35);
  const zero = chance.pick(['0', '0', '00', 'Nil', 'NIL', 'nil', '-', '—']);
  const locale = chance.pick(['en-IN', 'en-IN', 'en-IN', 'en-US', null, null]);
  const prefix = chance.pick(['', '', '', '', 'Rs. ', 'Rs ', 'Rs.', '₹', '₹ ']);
  const suffix = chance.pick(['', '', '/-', '/-', '.00']);
  return {
    count: (count) => (count === 0 ? zero : padded ? twoDigits(count) : String(count)),
    amount(rupees) {
      if (rupees === 0) return zero;
      const [whole, paise] = rupees.toFixed(2).split('.');
      const digits = locale ? Number(whole).toLocaleString(locale) : whole;
      return prefix + digits + (paise === '00' ? suffix : `.${paise}`);
    },
    date(iso) {
      const [year, month, day] = iso.split('-');
      const mark = chance.pick(['/', '/', '-', '.']);
      return chance.pick([
        [day, month, year].join(mark),
        [day, month, year.slice(2)].join(mark),
        [Number(day), Number(month), year].join(mark),
        [day, MONTHS[month - 1], year].join(chance.pick([' ', '-'])),
      ]);
    },
  };
}
