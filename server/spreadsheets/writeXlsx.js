/** Writes a workbook as a stream. The XLSX libraries that we know hold a whole sheet in memory. */
import { setTimeout as pause } from 'node:timers/promises';
import { constants, deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough } from 'fflate';
import { DAY_MS } from '#core/days.js';

const OFFICE = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OFFICE}/spreadsheetml/2006/main"`;
const LINKS = `${OFFICE}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const DAYS_FROM_EXCEL_EPOCH = 25_569;

/** Places in the `cellXfs` list below. */
const STYLE = { heading: 1, money: 2, day: 3, text: 4 };
const INDIAN_GROUPING = '[&gt;=10000000]##\\,##\\,##\\,##0.00;[&gt;=100000]##\\,##\\,##0.00;#,##0.00';
const STYLES = `<styleSheet ${MAIN}>
<numFmts><numFmt numFmtId="164" formatCode="${INDIAN_GROUPING}"/><numFmt numFmtId="165" formatCode="dd\\-mmm\\-yyyy"/></numFmts>
<fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs>
<cellXfs><xf/><xf fontId="1" applyFont="1"/>${[164, 165, 49].map((id) => `<xf numFmtId="${id}" applyNumberFormat="1"/>`).join('')}</cellXfs>
<cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** XML cannot hold control characters, so XLSX spells them `_x0001_`, and escapes text that looks like that. */
const escaped = (text) =>
  text
    .replace(/[^\t\n\u0020-\ufffd]|_(?=x[\da-f]{4})/gi, (sign) => {
      const code = sign.charCodeAt(0).toString(16).toUpperCase();
      return `_x${code.padStart(4, '0')}_`;
    })
    .replace(/[<>&"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Text is an inline string, which no spreadsheet takes for a formula. */
function cellXml(value, type, reference) {
  if (value === null || value === undefined) return '';
  const start = `<c r="${reference}" s="${STYLE[type] ?? 0}"`;
  if (type === 'day') return `${start}><v>${Date.parse(value) / DAY_MS + DAYS_FROM_EXCEL_EPOCH}</v></c>`;
  if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
  return `${start} t="inlineStr"><is><t xml:space="preserve">${escaped(value)}</t></is></c>`;
}

async function* sheetXml({ columns, pages }) {
  let number = 0;
  function rowXml(cellOf) {
    number += 1;
    const letter = (place) => String.fromCharCode('A'.charCodeAt(0) + place);
    const cells = columns.map((column, place) => cellXml(...cellOf(column), letter(place) + number));
    return `<row r="${number}">${cells.join('')}</row>`;
  }
  const widths = columns.map(
    ({ type, width = 20 }, place) =>
      `<col min="${place + 1}" max="${place + 1}" width="${width}" style="${STYLE[type] ?? 0}" customWidth="1"/>`,
  );
  const frozen =
    '<sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" state="frozen"/></sheetView>';
  yield `<worksheet ${MAIN}><sheetViews>${frozen}</sheetViews><cols>${widths.join('')}</cols><sheetData>`;
  yield rowXml(({ title }) => [title, 'heading']);
  for await (const rows of pages)
    yield rows.map((row) => rowXml(({ key, type }) => [row[key], type])).join('');
  yield '</sheetData></worksheet>';
}

function partsOf(sheets) {
  const paths = sheets.map((_, place) => `worksheets/sheet${place + 1}.xml`);
  const linked = [...paths.map((path) => ['worksheet', path]), ['styles', 'styles.xml']];
  const link = ([type, path], place) =>
    `<Relationship Id="r${place}" Type="${LINKS}/${type}" Target="${path}"/>`;
  const links = (targets) =>
    `<Relationships xmlns="${OFFICE}/package/2006/relationships">${targets.map(link).join('')}</Relationships>`;
  const types = [['sheet.main', 'workbook.xml'], ...linked]
    .map(([type, path]) => `<Override PartName="/xl/${path}" ContentType="${PART_TYPE}.${type}+xml"/>`)
    .join('');
  const linkType =
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>';
  const tabs = sheets.map(
    ({ name }, place) => `<sheet name="${name}" sheetId="${place + 1}" r:id="r${place}"/>`,
  );

  return [
    [
      '[Content_Types].xml',
      [`<Types xmlns="${OFFICE}/package/2006/content-types">${linkType}${types}</Types>`],
    ],
    ['_rels/.rels', [links([['officeDocument', 'xl/workbook.xml']])]],
    [
      'xl/workbook.xml',
      [`<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>${tabs.join('')}</sheets></workbook>`],
    ],
    ['xl/_rels/workbook.xml.rels', [links(linked)]],
    ['xl/styles.xml', [STYLES]],
    ...sheets.map((sheet, place) => [`xl/${paths[place]}`, sheetXml(sheet)]).reverse(),
  ];
}

/** Node's deflate is several times as quick as fflate's. Pieces that end on a flush join into one stream. */
class DeflatedPart extends ZipPassThrough {
  compression = 8;

  process(bytes, isLast) {
    const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    this.ondata(null, deflateRawSync(bytes, { level: 1, finishFlush }), isLast);
  }
}

/**
 * Yields the bytes of a workbook. A sheet is `{ name, columns, pages }`, with up to 26 columns
 * `{ key, title, type }`. Sheets are filled from last to first, so the first can sum up the others.
 */
export async function* xlsxBytes(sheets) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for (const [path, pieces] of partsOf(sheets)) {
    const part = new DeflatedPart(path);
    zip.add(part);
    for await (const xml of pieces) {
      part.push(Buffer.from(xml));
      yield* ready.splice(0);
      // A call takes several turns of the event loop, and would otherwise wait for a piece in each.
      await pause(2);
    }
    part.push(Buffer.alloc(0), true);
  }
  zip.end();
  yield* ready;
}
