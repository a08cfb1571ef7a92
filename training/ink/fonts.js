import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { median } from '../../server/recognition/statistics.js';
import { cutOut, inkBox } from './plane.js';

const DIGIT_HEIGHT = 36;
const TRIAL_SIZE = 50;
const CANVAS_SIDE = 140;
const [PEN_X, PEN_Y] = [30, 95];

const context = createCanvas(CANVAS_SIDE, CANVAS_SIDE).getContext('2d');

function drawCharacter(font, character) {
  context.clearRect(0, 0, CANVAS_SIDE, CANVAS_SIDE);
  context.font = font;
  context.fillText(character, PEN_X, PEN_Y);
  const { data: rgba } = context.getImageData(0, 0, CANVAS_SIDE, CANVAS_SIDE);
  const data = new Float32Array(CANVAS_SIDE ** 2);
  for (let index = 0; index < data.length; index++) data[index] = rgba[index * 4 + 3] / 255;
  const whole = { width: CANVAS_SIDE, height: CANVAS_SIDE, data };
  const box = inkBox(whole, 0.1);
  return { plane: cutOut(whole, box, 1), box, advance: context.measureText(character).width };
}

function measure(font, characters) {
  const boxes = [...characters].map((character) => drawCharacter(font, character).box);
  const capTop = median(boxes.map(({ top }) => top));
  return { capTop, unit: median(boxes.map(({ bottom }) => bottom)) - capTop };
}

/**
 * Gives a function from a character to its picture glyph in a Fontsource font: { plane, unit, top, advance,
 * bearing }, where `unit` is the pixels in a digit's height and the rest are measured in that unit.
 */
export function loadFont(name, { subset = 'latin', weight = 400 } = {}) {
  const family = `${name}-${subset}-${weight}`;
  const file = new URL(`../node_modules/@fontsource/${name}/files/${family}-normal.woff2`, import.meta.url);
  if (!GlobalFonts.registerFromPath(fileURLToPath(file), family))
    throw new Error(`Cannot load font ${family}.`);
  const figures = subset === 'latin' ? '23689' : '₹';
  const trial = measure(`${TRIAL_SIZE}px "${family}"`, figures);
  const font = `${Math.round((TRIAL_SIZE * DIGIT_HEIGHT) / trial.unit)}px "${family}"`;
  const { capTop, unit } = measure(font, figures);

  const glyphs = new Map();
  return (character) => {
    if (!glyphs.has(character)) {
      const { plane, box, advance } = drawCharacter(font, character);
      const [top, bearing] = [(box.top - 1 - capTop) / unit, (box.left - 1 - PEN_X) / unit];
      glyphs.set(character, { plane, unit, top, bearing, advance: advance / unit });
    }
    return glyphs.get(character);
  };
}
