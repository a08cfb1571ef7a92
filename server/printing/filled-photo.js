import { createCanvas } from '@napi-rs/canvas';
import { createChance } from './chance.js';
import { PEN } from './fonts.js';
import { drawSignature } from './signature.js';
import { BOXES, drawStandardSheet, PAGE, SIGNATURES } from './standard-sheet.js';

const WIDTH = 900;
const HEIGHT = 1200;
const DESKS = ['#6b4a2f', '#8a6a45', '#3a3d42', '#4a5560'];
const PAPERS = ['#f4f2ea', '#eeeeec', '#f1eee2'];
const PENS = ['#1c2f8f', '#16246b', '#20222b'];

const indianDigits = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });
const spellRupees = (rupees) => indianDigits.format(rupees).replace(/\.00$/, '/-');

function layPaper(context, chance) {
  context.fillStyle = chance.pick(DESKS);
  context.fillRect(0, 0, WIDTH, HEIGHT);
  const scale = chance.between(1.28, 1.34);
  context.translate(WIDTH / 2 + chance.around(14), HEIGHT / 2 + chance.around(12));
  context.rotate(chance.around(0.03));
  context.transform(scale, chance.around(0.01), chance.around(0.015), scale, 0, 0);
  context.translate(-PAGE.width / 2, -PAGE.height / 2);
  context.fillStyle = '#00000038';
  context.fillRect(3, 4, PAGE.width, PAGE.height);

  const light = context.createLinearGradient(chance.between(0, PAGE.width), 0, PAGE.width / 2, PAGE.height);
  light.addColorStop(chance.between(0.1, 0.5), chance.pick(PAPERS));
  light.addColorStop(1, '#cfccc4');
  context.fillStyle = light;
  context.fillRect(0, 0, PAGE.width, PAGE.height);
}

/** Writes in a box, and answers where the writing lies as fractions of the photo. */
function write(context, chance, text, { x, y, width, height }) {
  const size = height * chance.between(0.52, 0.6);
  context.save();
  context.font = `${size}px ${PEN}`;
  context.translate(x + chance.between(18, 44), y + height * 0.68 + chance.around(3));
  context.rotate(chance.around(0.02));
  const length = Math.min(context.measureText(text).width, width - 56);
  context.fillText(text, 0, 0, length);
  const { a, b, c, d, e, f } = context.getTransform();
  context.restore();
  const { canvas } = context;
  const inPhoto = (u, v) => [(a * u + c * v + e) / canvas.width, (b * u + d * v + f) / canvas.height];
  return [...inPhoto(-6, -size * 0.9), ...inPhoto(length + 6, size * 0.3)];
}

/**
 * The standard sheet filled in, signed and lying on a desk: sample data's stand-in for a photo.
 * `cashTally` is in rupees, and a null figure leaves its box empty. Answers `{ jpeg, boxes }`.
 */
export async function filledSheetPhoto({ outletName, reportDate, seed = '', scale = 1, ...figures }) {
  const chance = createChance(`${outletName} ${reportDate} ${seed}`);
  const canvas = createCanvas(WIDTH * scale, HEIGHT * scale);
  const context = canvas.getContext('2d');
  context.scale(scale, scale);
  layPaper(context, chance);
  drawStandardSheet(context, { outletName });

  context.fillStyle = context.strokeStyle = chance.pick(PENS);
  const texts = {
    reportDate: reportDate.split('-').reverse().join('/'),
    dmsBookings: figures.dmsBookings?.toString(),
    deliveries: figures.deliveries?.toString(),
    ndcCount: figures.ndcCount?.toString(),
    cashTally: Number.isFinite(figures.cashTally) ? spellRupees(figures.cashTally) : undefined,
  };
  const boxes = {};
  for (const [field, text] of Object.entries(texts)) {
    boxes[field] = text ? write(context, chance, text, BOXES[field]) : null;
  }
  // The same people sign at an outlet every day.
  for (const place of SIGNATURES) drawSignature(context, createChance(`${outletName} ${place.role}`), place);
  return { jpeg: await canvas.encode('jpeg', 80), boxes };
}
