import { createIsomorphicCanvasFactory, getDocumentProxy, getResolvedPDFJS, renderPageAsImage } from 'unpdf';

const MAX_IMAGE_PIXELS = 50_000_000;
const MAX_FRAGMENTS = 3000;
const MAX_FRAGMENT_LENGTH = 300;
const INVISIBLE = 3;

// Node 20 lacks this, and without it pdf.js silently stops drawing a page at its first font.
ArrayBuffer.prototype.transferToFixedLength ??= function shortened(length) {
  return this.slice(0, length);
};

const canvasImport = () => import('@napi-rs/canvas');

export async function openPdf(bytes) {
  // pdf.js takes over the array that it is given, so it gets a copy.
  return getDocumentProxy(new Uint8Array(bytes), {
    CanvasFactory: await createIsomorphicCanvasFactory(canvasImport),
    maxImageSize: MAX_IMAGE_PIXELS,
    verbosity: 0,
  });
}

const directionOf = ({ transform: [a, b] }) =>
  (Math.round((Math.atan2(b, a) * 180) / Math.PI / 5) * 5 + 360) % 360;

/** The direction, in degrees, in which most text runs. Text in any other is a watermark or a margin note. */
function mainDirection(items) {
  const lengths = new Map([[0, 0]]);
  for (const item of items)
    lengths.set(directionOf(item), (lengths.get(directionOf(item)) ?? 0) + item.str.length);
  return [...lengths].reduce((a, b) => (b[1] > a[1] ? b : a))[0];
}

/** A page's text and filled-in form fields as `{ text, box }`, turned so that the text runs left to right. */
export async function textOf(page) {
  const items = (await page.getTextContent()).items.filter(({ str }) => str?.trim());
  const direction = mainDirection(items);
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((direction * Math.PI) / 180));
  const upright = (x, y) => [x * cos + y * sin, x * sin - y * cos];

  const printed = items
    .filter((item) => directionOf(item) === direction)
    .map(({ str, width, transform: [, , c, d, e, f] }) => {
      const [x, baseline] = upright(e, f);
      const size = Math.hypot(c, d);
      return { text: str, box: [x, baseline - 0.8 * size, x + width, baseline + 0.2 * size] };
    });
  const typed = (await page.getAnnotations())
    .filter(({ fieldType, fieldValue, hidden }) => fieldType === 'Tx' && fieldValue && !hidden)
    .map(({ fieldValue, rect: [left, bottom, right, top] }) => {
      const [[x0, y0], [x1, y1]] = [upright(left, top), upright(right, bottom)];
      const box = [Math.min(x0, x1), Math.min(y0, y1), Math.max(x0, x1), Math.max(y0, y1)];
      return { text: String(fieldValue), box, whole: true };
    });
  return [...printed, ...typed]
    .filter(({ text }) => text.length <= MAX_FRAGMENT_LENGTH)
    .slice(0, MAX_FRAGMENTS);
}

/** Scanners lay their own reading, slips and all, invisibly over the picture. */
export async function hasHiddenText(page) {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  return fnArray.some(
    (operator, at) => operator === OPS.setTextRenderingMode && argsArray[at][0] === INVISIBLE,
  );
}

/** A PNG of the page whose longer side has this many pixels, whatever the page's own size. */
export async function pictureOf(pdf, page, longSide) {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = longSide / Math.max(width, height);
  return Buffer.from(await renderPageAsImage(pdf, page.pageNumber, { canvasImport, scale }));
}
