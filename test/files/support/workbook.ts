import { utils, write } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';

function buildCellXml(cell, address) {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (cell.formula) return `<c r="${address}"><f>${cell.formula}</f><v>${cell.result}</v></c>`;
  if (cell.error) return `<c r="${address}" t="e"><v>${cell.error}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.serialDate}</v></c>`;
}

function buildRowsXml(rows) {
  const buildRowXml = (cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) => buildCellXml(cell, `${'ABCDEF'[index]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  };
  return typeof rows === 'string' ? rows : rows.map(buildRowXml).join('');
}

/** Writes the XML directly, because workbook libraries cannot spell the 1904 flag both ways or write errors. */
export function buildWorkbook(
  rowsBySheet,
  { date1904 = '0', activeTab = 0, hiddenSheet = '', sharedStrings = '', fullCalcOnLoad = '1' } = {},
) {
  const sheets = Object.entries(rowsBySheet);
  const relationship = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetsXml = sheets.map(
    ([name], index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}" state="${name === hiddenSheet ? 'hidden' : 'visible'}"/>`,
  );
  const relationshipsXml = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="s${index}" Type="${relationship}/worksheet" Target="worksheets/s${index}.xml"/>`,
  );
  const typePrefix = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
  const parts = [
    [
      '[Content_Types].xml',
      `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="${typePrefix}.sheet.main+xml"/><Override PartName="/xl/styles.xml" ContentType="${typePrefix}.styles+xml"/></Types>`,
    ],
    [
      'xl/workbook.xml',
      `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="${relationship}"><workbookPr date1904="${date1904}"/><bookViews><workbookView activeTab="${activeTab}"/></bookViews><sheets>${sheetsXml.join('')}</sheets><calcPr fullCalcOnLoad="${fullCalcOnLoad}"/></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relationshipsXml.join('')}<Relationship Id="t" Type="${relationship}/sharedStrings" Target="/xl/sharedStrings.xml"/></Relationships>`,
    ],
    ['xl/SharedStrings.xml', `<sst>${sharedStrings}</sst>`],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="31"/></cellXfs></styleSheet>',
    ],
    ...sheets.map(([, rows], index) => [
      `xl/worksheets/s${index}.xml`,
      `<worksheet><sheetData>${buildRowsXml(rows)}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
}

/** One sheet, whose cells are values or `[number, format]`. `merges` are ranges such as `A2:A3`. */
export function buildFormattedWorkbook(rows, { merges = [], bookType = 'xlsx' } = {}) {
  const toCell = (cell) => (Array.isArray(cell) ? { t: 'n', v: cell[0], z: cell[1] } : cell);
  const sheet = utils.aoa_to_sheet(rows.map((row) => row.map(toCell)));
  sheet['!merges'] = merges.map((range) => utils.decode_range(range));
  return write(utils.book_new(sheet, 'Data'), { type: 'buffer', bookType });
}
