const BEAM = 40;
const MIN_CHANCE = 0.001;

/**
 * The likeliest texts in a CTC model's output, as a Map from text to probability (prefix beam search).
 * `classes[0]` is the blank.
 */
export function likelyTexts({ data, steps, classes }) {
  let beam = [{ text: '', last: 0, ended: 1, going: 0 }];
  for (let step = 0; step < steps; step++) {
    const next = new Map();
    const add = (text, last, kind, chance) => {
      if (!next.has(text)) next.set(text, { text, last, ended: 0, going: 0 });
      next.get(text)[kind] += chance;
    };
    for (let index = 0, row = step * classes.length; index < classes.length; index++) {
      const chance = data[row + index];
      if (chance < MIN_CHANCE) continue;
      for (const { text, last, ended, going } of beam) {
        if (index === 0) add(text, last, 'ended', (ended + going) * chance);
        else if (index !== last) add(text + classes[index], index, 'going', (ended + going) * chance);
        else {
          add(text, last, 'going', going * chance);
          add(text + classes[index], index, 'going', ended * chance);
        }
      }
    }
    beam = [...next.values()].sort((a, b) => b.ended + b.going - a.ended - a.going).slice(0, BEAM);
  }
  return new Map(beam.map(({ text, ended, going }) => [text, ended + going]));
}
