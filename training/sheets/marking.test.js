import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accuracy, calibration, mark } from './marking.js';

const truth = { condition: 'good', dmsBookings: 4, deliveries: 2, ndcCount: null, cashTally: 125000 };
const marks = mark(truth, {
  dmsBookings: 4,
  deliveries: 7,
  ndcCount: null,
  cashTally: 725000,
  fields: {
    dmsBookings: { confidence: 0.85 },
    deliveries: { confidence: 0.79 },
    cashTally: { confidence: 0.8 },
  },
});

test('a wrong value at exactly 0.8 counts as not flagged, and an unread blank as right', () => {
  assert.deepEqual(accuracy(marks).all, {
    values: 4,
    right: 50,
    'not flagged': 50,
    'wrong and not flagged': 25,
  });
});

test('calibration leaves out what was not read', () => {
  assert.deepEqual(calibration(marks), {
    '0.5 to 0.8': { values: 1, 'mean confidence': 79, right: 0 },
    '0.8 to 0.9': { values: 2, 'mean confidence': 82.5, right: 50 },
  });
});
