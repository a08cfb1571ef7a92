import { PEN } from '../../server/printing/fonts.js';
import { box } from './form.js';
import { family } from './fonts.js';
import { mnistDigit } from './mnist-digits.js';

const PENS = ['#1b2f9c', '#14206a', '#1d1d24', '#2a49b8', '#1f5a3a'];
const SHIFT = { left: 0, center: 0.5, right: 1 };

/** Fills in a form as `printed`, in a handwriting font (`script`), or with people's digits (`hand`). */
export function createWriter(form, ink, set, { large = false } = {}) {
  const { chance, context } = form;
  const printed = ink === 'printed';
  const hand = printed ? null : chance.pick(set.hands);
  const font = printed ? family(form.font) : family(hand, 400, PEN);
  const pen = chance.pick(PENS);
  const colour = printed ? '#151515' : pen;
  const wobble = printed ? 0 : 1;
  const slant = wobble * chance.between(-0.22, 0.08);
  const spacing = wobble * chance.between(-0.04, 0.12);
  const nib = wobble * chance.between(0, 0.03);
  const thinning = chance.between(0.3, 1);
  const usualHeight = printed ? form.size * 0.75 : chance.between(25, large ? 56 : 40);

  // Sizes are in digit heights, since fonts of one size differ widely.
  context.font = `100px ${font}`;
  const eight = context.measureText('8');
  const digitHeight = eight.actualBoundingBoxAscent + eight.actualBoundingBoxDescent;

  function glyph(character) {
    if (ink === 'hand' && /\d/.test(character)) {
      const { canvas, left, width, top, height } = mnistDigit(chance, Number(character), set.mnist, {
        colour,
        thinning,
      });
      const side = (canvas.width / height) * digitHeight;
      const [x, y] = [0.08 - left / height, -1 - top / height].map((offset) => offset * digitHeight);
      return { advance: width / height + 0.16, draw: () => context.drawImage(canvas, x, y, side, side) };
    }
    return {
      advance: context.measureText(character).width / digitHeight + spacing,
      draw() {
        context.fillText(character, 0, 0);
        if (nib > 0.01) context.strokeText(character, 0, 0);
      },
    };
  }

  /** Writes in a place and answers the box that the writing took. */
  function write(text, place, align) {
    context.save();
    Object.assign(context, { font: `100px ${font}`, fillStyle: colour, strokeStyle: colour });
    if (nib) context.lineWidth = nib * digitHeight;
    const glyphs = [...text].map(glyph);
    const length = glyphs.reduce((total, { advance }) => total + advance, 0);
    const wanted =
      usualHeight * (place.height > 120 && !printed ? 1.4 : 1) * (1 + wobble * chance.around(0.1));
    const height = Math.min(
      wanted,
      place.height * (large ? 0.92 : 0.68),
      ((place.width - 24) / length) * 1.25,
    );
    const width = Math.min(length * height, place.width - 24);
    const slack = place.width - 24 - width;
    const shift = Math.abs(SHIFT[align] - wobble * chance.between(0, Math.min(0.25, 40 / (slack + 1))));
    const x = place.x + 12 + slack * shift;
    // Now and then the pen strays onto the rule beneath.
    const drift = chance.odds(0.12)
      ? Math.min((place.height - height) / 2 + 1, 22)
      : chance.around(place.height * 0.09);
    const baseline = place.y + (place.height + height) / 2 + wobble * drift;

    context.translate(x, baseline);
    context.transform(width / length, wobble * chance.around(0.025) * height, slant * height, height, 0, 0);
    for (const { advance, draw } of glyphs) {
      const size = (1 + wobble * chance.around(0.07)) / digitHeight;
      context.save();
      context.translate(0, wobble * chance.around(0.05));
      context.rotate(wobble * chance.around(0.06));
      context.scale(size, size);
      draw();
      context.restore();
      context.translate(advance, 0);
    }
    context.restore();
    return box(x, baseline - height, width, height);
  }

  return { hand, pen, write };
}

/** Each value by another hand and pen, on a slip of other paper that may show bits of its old box. */
export function createPaster(form, set) {
  const { chance, context } = form;
  function write(text, place, align) {
    const writer = createWriter(form, chance.pick(['hand', 'hand', 'script']), set, { large: true });
    context.globalAlpha = chance.pick([1, 1, 0.7, 0.5]);
    const taken = writer.write(text, place, align);
    context.globalAlpha = 1;
    const slip = box(taken.x - 10, taken.y - 5, taken.width + 20, taken.height + 10);
    context.save();
    context.globalCompositeOperation = 'multiply';
    form.shade(slip, chance.pick(['#ffffff', '#f4f4f4', '#eef3f8', '#f6f0e2', '#e6e6e6']));
    if (chance.odds(0.25))
      form.shade(box(slip.x, slip.y + slip.height, slip.width * chance.between(0.3, 1), 1.5), '#777777');
    context.restore();
    return taken;
  }
  return { pen: chance.pick(PENS), write };
}
