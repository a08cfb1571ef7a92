import { CONTRACT } from '../contract.js';
import { sampleAt } from './plane.js';

/** Scales a box of a plane into the model's input, as the reader does, with a reader's small errors. */
export function toModelInput(random, plane, box, unit) {
  const { height, inkHeight, margin, widthMultiple } = CONTRACT;
  const [boxWidth, boxHeight] = [box.right - box.left, box.bottom - box.top];
  const wanted = random.chance(0.6) ? inkHeight + random.normal(0.8) : random.between(21, 30);
  const scaleY = wanted / Math.max(boxHeight, unit * random.between(0.45, 0.9));
  const scaleX = scaleY * (random.chance(0.3) ? random.between(0.8, 1.3) : 1);
  const left = margin + random.between(-2, 2);
  const top = (height - boxHeight * scaleY) / 2 + random.normal(0.6);
  const width = Math.ceil((left + boxWidth * scaleX + margin) / widthMultiple) * widthMultiple;

  const spill = random.between(1, 4);
  const ink = new Float32Array(width * height);
  const [reachX, reachY] = [0.25 / scaleX, 0.25 / scaleY];
  for (let row = 0; row < height; row++) {
    const y = box.top + (row + 0.5 - top) / scaleY - 0.5;
    if (y < box.top - spill || y > box.bottom + spill) continue;
    for (let column = 0; column < width; column++) {
      const x = box.left + (column + 0.5 - left) / scaleX - 0.5;
      if (x < box.left - spill || x > box.right + spill) continue;
      const upper = sampleAt(plane, x - reachX, y - reachY) + sampleAt(plane, x + reachX, y - reachY);
      const lower = sampleAt(plane, x - reachX, y + reachY) + sampleAt(plane, x + reachX, y + reachY);
      ink[row * width + column] = (upper + lower) / 4;
    }
  }
  return { ink, width };
}
