import { createCanvas, loadImage, PDFDocument } from '@napi-rs/canvas';
import sharp from 'sharp';
import { REGULAR } from '../../../printing/fonts.js';
import { LETTERHEAD } from './layouts/parts.js';

const [WIDTH, HEIGHT] = [595, 842];

function draw(context, pieces, font) {
  context.font = `10px ${font}`;
  context.fillStyle = '#000000';
  for (const [text, x, y] of [...LETTERHEAD, ...pieces]) context.fillText(text, x, y);
}

/** A text PDF with a page for each list of pieces. */
export function printPdf(pages, { sideways = false, font = REGULAR } = {}) {
  const document = new PDFDocument();
  for (const pieces of pages) {
    const context = sideways ? document.beginPage(HEIGHT, WIDTH) : document.beginPage(WIDTH, HEIGHT);
    if (sideways) context.transform(0, 1, -1, 0, HEIGHT, 0);
    draw(context, pieces, font);
    document.endPage();
  }
  return document.close();
}

/** The page as a PNG with a clear background. */
export function pagePicture(pieces, dpi, font = REGULAR) {
  const scale = dpi / 72;
  const canvas = createCanvas(Math.round(WIDTH * scale), Math.round(HEIGHT * scale));
  canvas.getContext('2d').scale(scale, scale);
  draw(canvas.getContext('2d'), pieces, font);
  return canvas.encode('png');
}

/** A PDF that holds only a picture of the page. */
export async function scanPdf(pieces, { dpi = 200, degrees = 1, blur = 0.6, font } = {}) {
  const scale = dpi / 72;
  const paper = { background: '#eeeeea' };
  const jpeg = await sharp(await pagePicture(pieces, dpi, font))
    .flatten(paper)
    .rotate(degrees, paper)
    .blur(blur)
    .jpeg({ quality: 50 })
    .toBuffer();
  const picture = await loadImage(jpeg);
  const size = [picture.width / scale, picture.height / scale];
  const document = new PDFDocument();
  document.beginPage(...size).drawImage(picture, 0, 0, ...size);
  document.endPage();
  return document.close();
}
