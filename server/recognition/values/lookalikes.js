const SYMBOL_OF = Object.fromEntries(
  Object.entries({
    0: 'OoDQ。〇口',
    1: 'lI|!i[]丨',
    2: 'Zz乙',
    3: '了',
    4: 'Yy',
    5: 'Ss',
    6: 'bG',
    7: '>T',
    8: 'B&',
    9: 'qg',
    ',': ";'、`",
    '-': '一—–_~−',
    '=': '二',
    '.': ':·',
  }).flatMap(([symbol, lookalikes]) => [...lookalikes].map((lookalike) => [lookalike, symbol])),
);
const LOOKALIKE_COST = 0.5;

/**
 * Spells the general recogniser's text in the number model's alphabet, as `[text, plausibility]` choices.
 * That recogniser has no ₹, and offers letters for handwritten digits.
 */
export function toNumberAlphabet(raw) {
  const text = raw.replace(/\s/g, '').replace(/(nos?|only|units?|cars?)\.?$/i, '');
  if (/^\W*(rs\W*)?[nm][il1|/!][il1|/!ec(]\W*$/i.test(text) || /^N[il1]$/i.test(text)) return [['N', 1]];
  const [, sign, rest] = text.match(/^([:.]*(?:INR|[RPK][sS5$e]?|[¥￥?FE€天无元文专车买])[.,:]?)?(.*)$/su);
  const symbols = [...rest].map((symbol) => SYMBOL_OF[symbol] ?? symbol);
  const swapped = [...rest].filter((symbol) => /[a-z]/i.test(symbol)).length;
  const plausibility = LOOKALIKE_COST ** Math.min(2, swapped);
  const spelt = symbols.join('');
  if (sign) return [[`₹${spelt}`, plausibility]];
  const signAsDigit = /^[237]\d.{2}/.test(spelt) ? [[`₹${spelt.slice(1)}`, 0.15 * plausibility]] : [];
  return [[spelt, plausibility], ...signAsDigit];
}
