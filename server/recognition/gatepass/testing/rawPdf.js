// What a canvas cannot write: fax-coded pictures, hidden text and form fields.
import sharp from 'sharp';
import { pagePicture } from './print.js';

const stream = (entries, data) => `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
const showText = (text, mode) => `BT /F 10 Tf ${mode} Tr 40 700 Td (${text}) Tj ET`;

/** One A4 page whose `extra` is object 5. Readers rebuild the missing cross-reference table. */
function onePage({ content, extra, resources = '', entries = '' }) {
  const font = '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << ${font} ${resources} >> ${entries} >>`,
    stream('', content),
    extra,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`, 'latin1');
}

export const formPdf = (label, value) =>
  onePage({
    content: showText(label, 0),
    entries: '/Annots [5 0 R]',
    extra: `<< /Type /Annot /Subtype /Widget /FT /Tx /T (field) /V (${value}) /Rect [100 695 300 712] >>`,
  });

/** An office scanner's black-and-white page, with its own reading hidden over it. */
export async function faxPdf(pieces, hiddenText) {
  const { data, info } = await sharp(await pagePicture(pieces, 200))
    .flatten({ background: '#ffffff' })
    .toColourspace('b-w')
    .tiff({ compression: 'ccittfax4', bitdepth: 1, miniswhite: true, tileHeight: 4096 })
    .toBuffer({ resolveWithObject: true });
  // The one strip lies between the TIFF's header and its directory.
  const strip = data.subarray(8, data.readUInt32LE(4)).toString('latin1');
  const shape = `/Subtype /Image /Width ${info.width} /Height ${info.height} /ColorSpace /DeviceGray /BitsPerComponent 1`;
  return onePage({
    content: `q 595 0 0 842 0 0 cm /Scan Do Q ${showText(hiddenText, 3)}`,
    resources: '/XObject << /Scan 5 0 R >>',
    extra: stream(`${shape} /Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns ${info.width} >>`, strip),
  });
}
