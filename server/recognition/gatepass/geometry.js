import { midX, midY, overlapX, overlapY, union } from '../image/boxes.js';

// Anything placed on a page has a `box`, [x0, y0, x1, y1] with y growing downwards, and `size`, its text's height.

export const middleX = ({ box }) => midX(box);
export const middleY = ({ box }) => midY(box);
export const gapBetween = (left, right) => right.box[0] - left.box[2];
export const dropBetween = (upper, lower) => lower.box[1] - upper.box[3];

export const sameRow = (a, b) => overlapY(a.box, b.box) > 0.45 * Math.min(a.size, b.size);
export const sameColumn = (a, b) => overlapX(a.box, b.box) > 0;

export const boxAround = (items) => union(items.map(({ box }) => box));

/** Neighbours in each direction, nearest first. */
export const rightOf = (item, all) =>
  all
    .filter((other) => sameRow(item, other) && middleX(other) > middleX(item))
    .sort((a, b) => a.box[0] - b.box[0]);

export const leftOf = (item, all) =>
  all
    .filter((other) => sameRow(item, other) && middleX(other) < middleX(item))
    .sort((a, b) => b.box[0] - a.box[0]);

export const beneath = (item, all) =>
  all
    .filter((other) => middleY(other) > middleY(item) && !sameRow(item, other) && sameColumn(item, other))
    .sort((a, b) => a.box[1] - b.box[1]);

export const above = (item, all) =>
  all
    .filter((other) => middleY(other) < middleY(item) && !sameRow(item, other) && sameColumn(item, other))
    .sort((a, b) => b.box[1] - a.box[1]);
