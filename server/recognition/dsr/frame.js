import { cornersOf } from '../image/boxes.js';

/** Whether the photo shows all of a box on the flat page. */
export const isInFrame = ({ photo, toPhoto }, box) =>
  cornersOf(box)
    .map(toPhoto)
    .every(([x, y]) => x >= 0 && y >= 0 && x < photo.width && y < photo.height);
