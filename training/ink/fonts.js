import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { cutOut, inkBox } from './plane.js';

const SIZE = 56;
const CANVAS_SIDE = SIZE * 3;

function drawCharacter(family, character) {
  const context = createCanvas(CANVAS_SIDE, CANVAS_SIDE).getContext('2d');
  context.font = `${SIZE}px "${family}"`;
  context.fillText(character, SIZE / 2, SIZE * 2);
  const { data: rgba } = context.getImageData(0, 0, CANVAS_SIDE, CANVAS_SIDE);
  const data = new Float32Array(CANVAS_SIDE ** 2).map((_, index) => rgba[index * 4 + 3] / 255);
  const whole = { width: CANVAS_SIDE, height: CANVAS_SIDE, data };
  const box = inkBox(whole, 0.1);
  return { plane: cutOut(whole, box, 1), box, advance: context.measureText(character).width };
}

const middle = (values) => values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)];

/**
 * Gives a function from a character to its picture glyph in a Fontsource font: { plane, unit, top, advance,
 * bearing }, where `unit` is the pixels in a digit's height and the rest are measured in that unit.
 */
export function loadFont(name, { subset = 'latin', weight = 400 } = {}) {
  const family = `${name}-${subset}-${weight}`;
  const file = new URL(`../node_modules/@fontsource/${name}/files/${family}-normal.woff2`, import.meta.url);
  if (!GlobalFonts.registerFromPath(fileURLToPath(file), family))
    throw new Error(`Cannot load font ${family}.`);
  const boxes = [...(subset === 'latin' ? '0123456789' : '₹')].map(
    (sample) => drawCharacter(family, sample).box,
  );
  const capTop = middle(boxes.map(({ top }) => top));
  const unit = middle(boxes.map(({ bottom }) => bottom)) - capTop;

  const glyphs = new Map();
  return (character) => {
    if (!glyphs.has(character)) {
      const { plane, box, advance } = drawCharacter(family, character);
      const [top, bearing] = [(box.top - 1 - capTop) / unit, (box.left - 1 - SIZE / 2) / unit];
      glyphs.set(character, { plane, unit, top, bearing, advance: advance / unit });
    }
    return glyphs.get(character);
  };
}
