import { strToU8, zipSync } from 'fflate';

function buildCellXml(cell, address) {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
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
export function buildWorkbook(rowsBySheet, { date1904 = '0' } = {}) {
  const sheets = Object.entries(rowsBySheet);
  const relationship = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetsXml = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  const relationshipsXml = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="s${index}" Type="${relationship}/worksheet" Target="worksheets/s${index}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relationship}"><workbookPr date1904="${date1904}"/><sheets>${sheetsXml.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationshipsXml.join('')}</Relationships>`],
    ['xl/styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>'],
    ...sheets.map(([, rows], index) => [
      `xl/worksheets/s${index}.xml`,
      `<worksheet><sheetData>${buildRowsXml(rows)}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
}
