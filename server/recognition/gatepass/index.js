import { DEFAULT_TIME_ZONE } from '#core/days.js';
import { PAGES_READ } from '#core/schemas/gatePasses.js';
import { confirmScanned } from './confirm.js';
import { hasLabels, parseGatePass } from './parse.js';
import { hasHiddenText, openPdf, pictureOf, textOf } from './pdf.js';
import { CLOSE_SIDE, readScan } from './scan.js';

const MAX_SCANNED_PAGES = 3;
const UNREAD = { vin: null, chassisNo: null, gateOutAt: null, customerName: null };

/** A fault in the file, as against one in the text reader, which the caller should hear of. */
class BadPdf extends Error {}

const fromPdf = (work) =>
  work.catch((cause) => {
    throw new BadPdf('The PDF cannot be read.', { cause });
  });

async function loadPages(pdf) {
  const pages = [];
  for (let number = 1; number <= Math.min(pdf.numPages, PAGES_READ); number++) {
    const page = await pdf.getPage(number);
    const text = await textOf(page);
    pages.push({ page, fragments: text.length && (await hasHiddenText(page)) ? [] : text });
  }
  return pages;
}

async function readPages(pdf, { timeZone, readLines }) {
  const pages = await fromPdf(loadPages(pdf));
  const parse = () =>
    parseGatePass(
      pages.map(({ fragments }) => fragments),
      timeZone,
    );
  const pictures = readLines ? pages.filter(({ fragments }) => !hasLabels(fragments)) : [];
  const scans = new Map();
  let parsed = parse();
  for (const entry of pictures.slice(0, MAX_SCANNED_PAGES)) {
    if (parsed.values.vin && parsed.values.gateOutAt) break;
    const scan = await readScan(await fromPdf(pictureOf(pdf, entry.page, CLOSE_SIDE)), readLines);
    if (!scan) continue;
    entry.fragments = scan.fragments;
    scans.set(pages.indexOf(entry), scan);
    parsed = parse();
  }
  return confirmScanned(parsed, scans, readLines);
}

/**
 * Reads a gate pass PDF: `{ vin, chassisNo, gateOutAt, customerName, problem }`, null where unread.
 * `problem` is null, 'locked', 'broken', 'too_long' or 'no_vin'; a bad PDF never throws. `readLines` reads scans.
 * Only the first 10 pages are read, at most 3 of them as scans, and pictures over 50 megapixels are skipped.
 */
export async function readGatePass(bytes, { timeZone = DEFAULT_TIME_ZONE, readLines } = {}) {
  let pdf;
  try {
    pdf = await fromPdf(openPdf(bytes));
    const values = await readPages(pdf, { timeZone, readLines });
    const whyNoVin = pdf.numPages > PAGES_READ ? 'too_long' : 'no_vin';
    return { ...values, problem: values.vin ? null : whyNoVin };
  } catch (error) {
    if (!(error instanceof BadPdf)) throw error;
    return { ...UNREAD, problem: error.cause.name === 'PasswordException' ? 'locked' : 'broken' };
  } finally {
    await pdf?.destroy();
  }
}
