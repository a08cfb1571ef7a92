// What numbers.onnx takes and gives. Training follows this file too, so a change here needs `npm run train`.
import { fileURLToPath } from 'node:url';

export const NUMBER_MODEL = fileURLToPath(new URL('numbers.onnx', import.meta.url));

/** The input line, in pixels. The model gives one row of probabilities for each `step` of its width. */
export const NUMBER_LINE = { height: 32, bodyHeight: 20.5, padding: 4, step: 4 };

/** CTC's blank comes first. ₹ stands for any way to write rupees, N for Nil, and ? for all that is no figure. */
export const ALPHABET = ['', ...'0123456789,./-=₹N?'];
