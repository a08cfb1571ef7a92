import { createChance } from '../../server/printing/chance.js';
import { drawSignature } from '../../server/printing/signature.js';
import { photograph } from './camera.js';
import { FIELDS, someDay } from './figures.js';
import { box, Form } from './form.js';
import { otherPaper, standard } from './layouts/common.js';
import { blot, stamp, strikeOut } from './marks.js';
import { SETS } from './sets.js';
import { createPaster, createWriter } from './writer.js';

const TRAPS = ['blank', 'blot', 'struck', 'cut-off', 'blank', 'blurred', 'not-dsr'];
const TRAP_EVERY = 8.5;
const INKS = ['hand', 'script', 'pasted', 'script', 'printed', 'hand', 'pasted', 'hand'];
const NOTHING = Object.fromEntries(['reportDate', ...FIELDS].map((field) => [field, null]));

function trapFor(index) {
  const [before, after] = [index, index + 1].map((count) => Math.floor(count / TRAP_EVERY));
  return after > before ? TRAPS[before % TRAPS.length] : null;
}

/** Strikes out a wrong figure and writes the right one beside it. */
function writeCorrected(form, writer, { place, value, money, written }) {
  const half = (side) => box(place.x + (side * place.width) / 2, place.y, place.width / 2, place.height);
  const wrong = form.entry('', value + (money ? 1500 : 2), { money }).written;
  strikeOut(form, writer.write(wrong, half(0), 'right'), writer.pen);
  return writer.write(written, half(1), 'left');
}

/** One digit to a box, ending in the last. */
function writeInCells(writer, { place, written, cells }) {
  const width = place.width / cells;
  const left = place.x + place.width - written.length * width;
  [...written].forEach((digit, i) =>
    writer.write(digit, box(left + i * width - 4, place.y, width + 8, place.height), 'center'),
  );
  return box(left, place.y + 12, written.length * width, place.height - 24);
}

/** Writes every slot, spoiling one field for a trap. Answers what was written for each field. */
function fillIn(form, writer, { trap, spoiled, corrected }) {
  const fields = {};
  for (const slot of form.slots) {
    const { field, label, written, place } = slot;
    if (slot.signature) {
      form.context.strokeStyle = writer.pen;
      drawSignature(form.context, form.chance, place);
    } else if (written) {
      const spoiling = field === spoiled ? trap : null;
      const correcting = field === corrected && place.width > (slot.money ? 400 : 170);
      let taken = place;
      if (correcting) taken = writeCorrected(form, writer, slot);
      else if (spoiling !== 'blank')
        taken = slot.cells ? writeInCells(writer, slot) : writer.write(written, place, slot.align);
      if (spoiling === 'blot') blot(form, taken, writer.pen);
      if (spoiling === 'struck') strikeOut(form, taken, writer.pen);
      if (field) fields[field] = { label, written, taken, corrected: correcting };
    }
  }
  return fields;
}

/** Ends the frame just above the lowest figure. */
function cutOff(fields) {
  return (locate, frame) => {
    const tops = FIELDS.map((field) => locate(fields[field].taken)[1]);
    return { width: frame.width, height: Math.max(...tops) - 12 };
  };
}

/** One photo of a set, always the same for its index: `{ jpeg, truth, details }`. */
export async function makeSheet(setName, index) {
  const set = SETS[setName];
  const chance = createChance(`${set.seed} ${index}`);
  const trap = trapFor(index);
  const layouts = [...set.layouts, { name: 'standard', draw: standard }];
  const layout =
    trap === 'not-dsr' ? { name: 'other-paper', draw: otherPaper } : layouts[index % layouts.length];
  const ink = INKS[index % INKS.length];
  const day = someDay(chance);
  const form = new Form({ chance, set, day, landscape: layout.landscape });
  layout.draw(form);

  const writer = ink === 'pasted' ? createPaster(form, set) : createWriter(form, ink, set);
  const spoiled = ['blank', 'blot', 'struck'].includes(trap) ? chance.pick(FIELDS) : null;
  const corrected = !trap && ink !== 'printed' && chance.odds(0.14) ? chance.pick(FIELDS) : null;
  const fields = fillIn(form, writer, { trap, spoiled, corrected });
  if (chance.odds(0.5)) stamp(form, form.slots.at(-1).place);
  if (!trap && chance.odds(0.12)) stamp(form, fields[chance.pick(FIELDS)].taken);

  const hard = !trap && chance.odds(0.3);
  const quarterTurns = chance.odds(0.18) ? chance.whole(1, 3) : 0;
  const aim = trap === 'cut-off' ? cutOff(fields) : undefined;
  const { jpeg, locate, frame } = await photograph(form, {
    hard,
    blurred: trap === 'blurred',
    quarterTurns,
    aim,
  });

  const values = trap === 'blurred' || trap === 'not-dsr' ? { ...NOTHING } : { ...day };
  const placed = {};
  for (const [field, { taken, ...written }] of Object.entries(fields)) {
    placed[field] = { ...written, box: locate(taken) };
    if (field === spoiled || placed[field].box[3] > frame.height) values[field] = null;
  }
  const file = `${setName}-${String(index + 1).padStart(3, '0')}.jpg`;
  const condition = trap ? 'trap' : hard ? 'hard' : 'good';
  return {
    jpeg,
    truth: { file, layout: layout.name, ink, condition, turned: quarterTurns > 0, ...values },
    details: { file, trap, font: form.font, scriptFont: writer.hand, quarterTurns, fields: placed },
  };
}
