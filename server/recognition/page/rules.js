import { transpose } from '../image/plane.js';
import { quantile } from '../statistics.js';
import { eraseLines } from './eraseLines.js';
import { traceLines } from './traceLines.js';

const JOINT = 7;
const WRITTEN = 45;
const FAINT = 0.5;
const STEP = 0.035;
const LONG_LINE = 700;

const lengthOf = (line) => line.to - line.from;

/** Whether a crossing line passes through the point of `line` that lies at `along`. */
const meets = (line, along, crossing) =>
  crossing.some((other) => {
    const across = line.at(along);
    return (
      across > other.from - JOINT && across < other.to + JOINT && Math.abs(other.at(across) - along) < JOINT
    );
  });

const joinedAtBothEnds = (line, crossing) =>
  meets(line, line.from, crossing) && meets(line, line.to, crossing);

const isPlumb = (line) => Math.abs(line.at(line.to) - line.at(line.from)) < 1.5 + 0.03 * lengthOf(line);

/** A fold along a box's top or bottom hides that line. The box still shows by a side at each end of the other. */
function sidesOfOpenBoxes(level, upright, unit) {
  const sides = upright.filter((side) => isPlumb(side) && lengthOf(side) > 2 * unit);
  return level
    .filter(({ dotted }) => !dotted)
    .map((line) =>
      [line.from, line.to].map((x) =>
        sides.find((side) =>
          [side.from, side.to].some((y) => Math.hypot(side.at(y) - x, line.at(x) - y) < JOINT),
        ),
      ),
    )
    .filter(
      ([left, right]) =>
        left && right && Math.abs(left.from - right.from) + Math.abs(left.to - right.to) < 2 * JOINT,
    )
    .flat();
}

/**
 * The feet of a row of digits or letters trace like a broken line, but never show with bare paper above and below.
 * Erasing them would turn each 2 into a 7.
 */
function isEdgeOfWriting(line, { data, width }, unit) {
  const floor = Math.max(20, 0.6 * line.level);
  const isWritten = (i) => {
    for (let row = 5; row < 1.4 * unit; row += 2) {
      for (let dx = -2; dx <= 2; dx += 2)
        if (data[i + dx - row * width] > WRITTEN || data[i + dx + row * width] > WRITTEN) return true;
    }
    return false;
  };
  const enough = Math.max(14, Math.min(40, 0.07 * lengthOf(line)));
  let [inked, bare] = [0, 0];
  for (let x = line.from; x <= line.to && bare < enough; x++) {
    const i = Math.round(line.at(x)) * width + x;
    if (Math.max(data[i - width], data[i], data[i + width]) < floor) continue;
    inked++;
    if (!isWritten(i)) bare++;
  }
  return bare < enough && inked < 0.97 * lengthOf(line);
}

/** Whether the paper is brighter on one side of the line, as at a fold or the sheet's edge. */
function isStep(line, paperAt) {
  const steps = [0.1, 0.3, 0.5, 0.7, 0.9].map((share) => {
    const along = line.from + share * lengthOf(line);
    return Math.log((paperAt(along, line.at(along) - 10) + 1) / (paperAt(along, line.at(along) + 10) + 1));
  });
  return Math.abs(quantile(steps, 0.5)) > STEP;
}

/** A fold looks like a rule, but it is faint or a step in brightness, and it ends where nothing printed does. */
function isCrease(line, parallel, crossing, doubtful) {
  const firm = (lines) => lines.filter((other) => other !== line && !doubtful.has(other));
  const anchored = (end) =>
    meets(line, line[end], firm(crossing)) ||
    firm(parallel).some((other) => Math.abs(other[end] - line[end]) < 2 * JOINT);
  if (doubtful.has(line)) return !anchored('from') || !anchored('to');
  return lengthOf(line) > LONG_LINE && !line.dotted && !anchored('from') && !anchored('to');
}

/**
 * Finds the form's ruling, and returns it with the ink that is left without it. `unit` is the height of its print.
 * `traced` are its level lines. A short line counts only as the side of a box, since a handwritten 1 or dash is a short line too.
 */
export function separateRules({ ink, paperAt, unit }, traced) {
  const level = traced.filter((line) => line.level < 20 || !isEdgeOfWriting(line, ink, unit));
  const turned = transpose(ink);
  const upright = traceLines(turned, { stripWidth: 10, maxGap: 4 }).filter(
    (line) => line.clear > 0.3 * lengthOf(line) && lengthOf(line) > 1.3 * unit,
  );
  // A box is ruled alike all round, whereas a pen stroke may well run from a fold to a dotted line.
  const isBoxSide = (line) =>
    isPlumb(line) &&
    joinedAtBothEnds(
      line,
      level.filter((other) => !other.dotted && other.level > 0.55 * line.level),
    );
  const cornered = sidesOfOpenBoxes(level, upright, unit);
  const vertical = upright.filter(
    (line) => line.clear > 5 * unit || isBoxSide(line) || cornered.includes(line),
  );
  const horizontal = level.filter(
    (line) => (line.clear > 3.6 * unit && lengthOf(line) > 4.2 * unit) || joinedAtBothEnds(line, vertical),
  );
  const writing = eraseLines(transpose(eraseLines(turned, vertical)), horizontal);
  const solid = [...horizontal, ...vertical].filter((line) => !line.dotted && lengthOf(line) > 8 * unit);
  const usualLevel = quantile(
    solid.map((line) => line.level),
    0.6,
  );
  const isFaint = (line) => line.level < FAINT * usualLevel;
  const doubtful = new Set([
    ...horizontal.filter((line) => (isFaint(line) && !line.dotted) || isStep(line, paperAt)),
    ...vertical.filter((line) => isFaint(line) || isStep(line, (y, x) => paperAt(x, y))),
  ]);
  const printed = (parallel, crossing) => {
    const creases = parallel.filter((line) => isCrease(line, parallel, crossing, doubtful));
    // Where a fold crosses a table, it ends on rules as they do, but it is in line with the rest of itself.
    const carriesOn = (line) =>
      doubtful.has(line) &&
      line.level < 0.75 * usualLevel &&
      creases.some((crease) => Math.abs(crease.at(line.from) - line.at(crease.from)) < JOINT);
    return parallel.filter((line) => !creases.includes(line) && !carriesOn(line));
  };
  return { horizontal: printed(horizontal, vertical), vertical: printed(vertical, horizontal), writing };
}
