// Usage: node training/gatepass/generate.js dev|held-out DIR. Writes each layout as text and as scans, to score.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createChance } from '../../server/printing/chance.js';
import { LAYOUTS, PASS } from '../../server/recognition/gatepass/testing/layouts/index.js';
import { printPdf, scanPdf } from '../../server/recognition/gatepass/testing/print.js';
import { family } from '../sheets/fonts.js';
import { HELD_OUT } from './heldOut.js';

const SETS = { dev: LAYOUTS, 'held-out': HELD_OUT };
const KINDS = { text: null, 'scan-150': 150, 'scan-300': 300 };
const FONTS = ['lato', 'pt-serif', 'source-sans-3', 'archivo-narrow', 'arimo', 'tinos', 'carlito'];
const NAMES = ['Anita R. Joshi', 'MOHIT BANSAL', 'Lakshmi Iyer', 'S. K. Nair', 'JASLEEN KAUR'];
const MAKERS = ['MA3', 'MAL', 'MAT', 'MBJ', 'MZB', 'MA1', 'MEX'];

const [set, folder] = process.argv.slice(2);
const chance = createChance(set);
const someOf = (characters, length) => Array.from({ length }, () => chance.pick(characters)).join('');

await mkdir(folder, { recursive: true });
const truths = [];
for (const [index, layout] of Object.values(SETS[set]).entries()) {
  for (const [kind, dpi] of Object.entries(KINDS)) {
    const vin =
      chance.pick(MAKERS) + someOf('ABCDEFGHJKLMNPRSTUVWXYZ0123456789', 8) + someOf('0123456789', 6);
    const pass = {
      ...PASS,
      vin,
      chassisNo: vin.slice(-chance.whole(6, 8)),
      customerName: chance.pick(NAMES),
    };
    const look = {
      dpi,
      font: family(chance.pick(FONTS)),
      degrees: chance.around(2),
      blur: chance.between(0.4, 0.9),
    };
    const file = `layout-${index + 1}-${kind}.pdf`;
    await writeFile(
      join(folder, file),
      dpi ? await scanPdf(layout(pass), look) : printPdf([layout(pass)], look),
    );
    truths.push({ file, kind, ...pass });
  }
}
await writeFile(join(folder, 'truth.json'), JSON.stringify(truths, null, 2));
