import { createCanvas } from '@napi-rs/canvas';
import { COUNT_FIELDS, FIELDS, someAmount, someCount } from './figures.js';
import { family } from './fonts.js';
import { createSpelling } from './spelling.js';

export const MARGIN = 80;
export const box = (x, y, width, height) => ({ x, y, width, height });

/** A blank A4 form being printed at 150 dots an inch. Places to write in collect in `slots`. */
export class Form {
  slots = [];

  constructor({ chance, set, day, landscape }) {
    Object.assign(this, { chance, day, words: set.wordings, spell: createSpelling(chance) });
    [this.width, this.height] = landscape ? [1754, 1240] : [1240, 1754];
    this.inner = this.width - 2 * MARGIN;
    this.canvas = createCanvas(this.width, this.height);
    this.context = this.canvas.getContext('2d');
    this.font = chance.pick(set.fonts);
    this.size = chance.whole(22, 28);
    this.colour = chance.pick(['#151515', '#151515', '#333333', '#1b2a66', '#6b1a1a']);
    this.ruleWidth = chance.between(1, 2.4);
    this.capitals = chance.odds(0.2);
    this.headingFill = chance.pick(['#dddddd', '#dddddd', '#ffffff', '#c9d8ee', this.colour]);
    this.align = chance.pick(['left', 'center', 'center', 'right']);
    this.context.fillStyle = '#ffffff';
    this.context.fillRect(0, 0, this.width, this.height);
  }

  measure(text, { size = this.size, bold } = {}) {
    this.context.font = `${size}px ${family(this.font, bold ? 700 : 400)}`;
    return this.context.measureText(text).width;
  }

  #wrap(text, width, style) {
    const lines = [];
    for (const word of text.split(' ')) {
      const longer = `${lines.at(-1)} ${word}`;
      if (lines.length && this.measure(longer, style) <= width) lines[lines.length - 1] = longer;
      else lines.push(word);
    }
    return lines;
  }

  /** Prints in a box, wrapping and then shrinking to fit. Answers where the longest line ends. */
  print(text, place, { align = 'left', size = this.size, bold, colour = this.colour } = {}) {
    const room = place.width - 20;
    const lines = this.#wrap(text, room, { size, bold });
    const widths = lines.map((line) => this.measure(line, { size, bold }));
    if (size > 12 && (lines.length * size * 1.15 > place.height || Math.max(...widths) > room)) {
      return this.print(text, place, { align, size: size - 1, bold, colour });
    }
    const lefts = widths.map(
      (width) => place.x + 10 + (room - width) * { left: 0, center: 0.5, right: 1 }[align],
    );
    this.context.fillStyle = colour;
    lines.forEach((line, row) => {
      const offset = (row - (lines.length - 1) / 2) * size * 1.15;
      this.context.fillText(line, lefts[row], place.y + place.height / 2 + size * 0.35 + offset);
    });
    return Math.max(...lefts.map((left, row) => left + widths[row]));
  }

  #stroke(dash, draw) {
    Object.assign(this.context, { strokeStyle: this.colour, lineWidth: this.ruleWidth });
    this.context.setLineDash(dash);
    this.context.beginPath();
    draw(this.context);
    this.context.stroke();
    this.context.setLineDash([]);
  }

  upright(x, y0, y1) {
    this.outline(box(x, y0, 0.01, y1 - y0));
  }

  rule(x0, x1, y, dash = []) {
    this.#stroke(dash, (context) => {
      context.moveTo(x0, y);
      context.lineTo(x1, y);
    });
  }

  outline({ x, y, width, height }, radius = 0) {
    this.#stroke([], (context) => context.roundRect(x, y, width, height, radius));
  }

  shade({ x, y, width, height }, colour) {
    this.context.fillStyle = colour;
    this.context.fillRect(x, y, width, height);
  }

  /** Leaves a place for an entry, `{ written, field?, label? }`, to be written in later. */
  slot(entry, place, align = this.align) {
    this.slots.push({ ...entry, place, align });
  }

  /** A labelled figure. Only one with a `field` is one of the four to read. */
  entry(label, value, { money = false, field } = {}) {
    const written = money ? this.spell.amount(value) : this.spell.count(value);
    return { label: this.capitals ? label.toUpperCase() : label, value, money, field, written };
  }

  fieldEntry(field, label = this.chance.pick(this.words[field])) {
    return this.entry(label, this.day[field], { money: field === 'cashTally', field });
  }

  /** A field as a bare label among others, with the `title` that gives them their meaning. */
  section(field) {
    const { chance } = this;
    const { titles, own, others } = this.words.sections[field];
    const money = field === 'cashTally';
    const rest = chance
      .shuffle(others)
      .slice(0, chance.whole(1, 2))
      .map((label) => this.entry(label, (money ? someAmount : someCount)(chance), { money }));
    return {
      title: chance.pick(titles),
      entries: chance.shuffle([this.fieldEntry(field, chance.pick(own)), ...rest]),
    };
  }

  /** A field among its near misses or other payment modes, in any order. */
  group(field) {
    const { chance, words } = this;
    const money = field === 'cashTally';
    const near = chance.shuffle(words.near[field]).slice(0, chance.pick([0, 1, 1, 2]));
    const modes = money ? chance.shuffle(words.otherModes).slice(0, chance.whole(1, 2)) : [];
    const others = [...near, ...modes].map((label) =>
      this.entry(label, (money ? someAmount : someCount)(chance), { money }),
    );
    return chance.shuffle([this.fieldEntry(field), ...others]);
  }

  otherCounts(count) {
    const labels = this.chance.shuffle(this.words.otherCounts).slice(0, count);
    return labels.map((label) => this.entry(label, this.chance.whole(0, 45)));
  }

  /** Everything a form lists, with or without its cash lines. */
  entries({ cash = true } = {}) {
    const groups = (cash ? FIELDS : COUNT_FIELDS).flatMap((field) => this.group(field));
    return [...this.otherCounts(this.chance.whole(1, 2)), ...groups];
  }
}
