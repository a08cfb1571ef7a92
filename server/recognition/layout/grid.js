import { midX, midY } from '../image/boxes.js';

const SLACK = 4;

const crossings = (rules, along) =>
  rules
    .filter((rule) => rule.from - SLACK <= along && rule.to + SLACK >= along)
    .map((rule) => ({ rule, at: rule.at(along) }))
    .sort((a, b) => a.at - b.at);

/** The upright rules met along the row at `y`, left to right, each as `{ rule, at }`. */
export const wallsAlong = (page, y) => crossings(page.vertical, y);

/** The level rules met down the column at `x`, top to bottom. */
export const floorsAlong = (page, x) => crossings(page.horizontal, x);

/** The nearest rule on each side of a point: `{ left, top, right, bottom }`, each undefined where there is none. */
export function rulesAround(page, x, y) {
  const [walls, floors] = [wallsAlong(page, y), floorsAlong(page, x)];
  return {
    left: walls.findLast(({ at }) => at <= x),
    right: walls.find(({ at }) => at > x),
    top: floors.findLast(({ at }) => at <= y),
    bottom: floors.find(({ at }) => at > y),
  };
}

/** The ruled cell around a box's centre, or null unless rules close it on all four sides. */
export function cellAround(page, box) {
  const { left, top, right, bottom } = rulesAround(page, midX(box), midY(box));
  if (!left || !top || !right || !bottom) return null;
  const cell = [left.at, top.at, right.at, bottom.at];
  const reach = page.unit;
  const spans = ({ rule }, from, to) => rule.from < from + reach && rule.to > to - reach;
  const closed = spans(left, top.at, bottom.at) && spans(right, top.at, bottom.at);
  return closed ? cell : null;
}

export const ruleBetween = (page, x, y0, y1) => floorsAlong(page, x).some(({ at }) => at > y0 && at < y1);
