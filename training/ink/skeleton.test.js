import assert from 'node:assert/strict';
import { test } from 'node:test';
import { traceEllipse } from './paths.js';
import { createPlane, drawDot } from './plane.js';
import { centreLine } from './skeleton.js';

test('the centre line of a thick zero is a whole ring along its middle', () => {
  const plane = createPlane(40, 40);
  for (const [x, y] of traceEllipse([20, 20], [12, 12])) drawDot(plane, x, y, 4, 1);

  const points = centreLine({ plane, unit: 40, top: 0 }).points.map(([x, y]) => [x * 40 - 20, y * 40 - 20]);

  assert.ok(points.every(([x, y]) => Math.abs(Math.hypot(x, y) - 12) < 1.5));
  const sectors = new Set(points.map(([x, y]) => Math.floor((Math.atan2(y, x) / Math.PI) * 8)));
  assert.ok(sectors.size >= 16);
});
