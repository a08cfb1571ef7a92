import { loadFont } from './fonts.js';
import { loadPeoplesDigits } from './mnist.js';

const names = (text) => text.trim().split(/\s+/);

// The generated test sheets' handwriting fonts and MNIST images 50000-59999 must stay out of the training source.
export const SOURCES = {
  training: {
    mnist: [0, 50_000],
    script: names(`
      annie-use-your-telescope architects-daughter bad-script caveat cedarville-cursive chilanka dancing-script
      delicious-handrawn gloria-hallelujah handlee homemade-apple indie-flower kalam liu-jian-mao-cao long-cang
      marck-script nanum-brush-script neucha oooh-baby patrick-hand playpen-sans poor-story rock-salt
      shadows-into-light shantell-sans short-stack swanky-and-moo-moo the-girl-next-door yomogi zhi-mang-xing
      allura birthstone caveat-brush comic-neue corinthia damion delius ephesis farsan itim licorice
      mr-de-haviland ms-madi permanent-marker sacramento satisfy twinkle-star vibur whisper zen-kurenaido`),
    print: names(
      'arimo caladea carlito dejavu-sans noto-sans noto-serif poppins roboto-condensed roboto-mono tinos',
    ),
  },
  validation: {
    mnist: [50_000, 55_000],
    script: names(
      'dekko gaegu just-me-again-down-here nothing-you-could-do sriracha waiting-for-the-sunrise',
    ),
    print: names('lato pt-serif source-sans-3'),
  },
};

/**
 * Where a hand's digits come from, with each kind's share of the samples: drawn pen paths, people's digits
 * written again with another pen, people's digits as scanned, handwriting fonts and print.
 */
export const HAND_SHARES = { strokes: 38, retraced: 27, people: 13, script: 16, print: 6 };

const RUPEE_FONTS = names('noto-sans noto-serif poppins');

export const loadSource = ({ mnist, script, print }, without = []) => ({
  hands: Object.entries(HAND_SHARES).flatMap(([kind, share]) =>
    without.includes(kind) ? [] : [[share, kind]],
  ),
  people: loadPeoplesDigits(mnist),
  script: script.map((name) => loadFont(name)),
  print: print.flatMap((name) => [400, 700].map((weight) => loadFont(name, { weight }))),
  rupees: RUPEE_FONTS.flatMap((name) =>
    [400, 700].map((weight) => loadFont(name, { subset: 'latin-ext', weight })),
  ),
});
