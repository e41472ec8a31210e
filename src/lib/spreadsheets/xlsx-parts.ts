// The XML of a workbook apart from its cells: https://ecma-international.org/publications-and-standards/standards/ecma-376/
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMA_ROOT = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMA_ROOT}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMA_ROOT}/officeDocument/2006/relationships`;
/** Lower ids are built in. */
const FIRST_CUSTOM_FORMAT_ID = 164;

export const PART_PATHS = {
  dataSheet: 'xl/worksheets/sheet1.xml',
  notesSheet: 'xl/worksheets/sheet2.xml',
  styles: 'xl/styles.xml',
  sharedStrings: 'xl/sharedStrings.xml',
};

interface Part {
  path: string;
  type: string;
}

const WORKBOOK_PATH = 'xl/workbook.xml';
/** The sheets come first, so that a sheet's number is also that of its relationship. */
const WORKBOOK_PARTS: Part[] = [
  { path: PART_PATHS.dataSheet, type: 'worksheet' },
  { path: PART_PATHS.notesSheet, type: 'worksheet' },
  { path: PART_PATHS.styles, type: 'styles' },
  { path: PART_PATHS.sharedStrings, type: 'sharedStrings' },
];

/** Indexes of the cell styles. `firstColumn` and those after it hold the number format of each column. */
export const STYLE_INDEXES = { text: 1, header: 2, date: 3, dateTime: 4, firstColumn: 5 };
/** General, text, bold text, and the date and the date with time of the reader's locale. */
const FIXED_STYLES = [
  { formatId: 0, fontId: 0 },
  { formatId: 49, fontId: 0 },
  { formatId: 49, fontId: 1 },
  { formatId: 14, fontId: 0 },
  { formatId: 22, fontId: 0 },
];

/** Characters that XML forbids or rewrites, and the start of text that Excel would read as their escape. */
const ESCAPED_CHARACTERS = /[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4})/g;

export function escapeText(text: string): string {
  return text
    .replace(
      ESCAPED_CHARACTERS,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The declaration and opening tag of a part in the spreadsheet namespace. */
export function startPart(rootName: string): string {
  return `${XML_DECLARATION}<${rootName} xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">`;
}

function formatContentTypes(): string {
  const overrides = [{ path: WORKBOOK_PATH, type: 'sheet.main' }, ...WORKBOOK_PARTS].map(
    ({ path, type }) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return [
    `${XML_DECLARATION}<Types xmlns="${SCHEMA_ROOT}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...overrides,
    '</Types>',
  ].join('');
}

function formatRelationships(directory: string, parts: readonly Part[]): string {
  const relationships = parts.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path.slice(directory.length)}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMA_ROOT}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function formatWorkbook(sheetNames: readonly string[]): string {
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `${startPart('workbook')}<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`;
}

function formatStyles(columnFormats: readonly (string | null)[]): string {
  const codes = [...new Set(columnFormats)].filter((code) => code !== null);
  const getFormatId = (code: string | null) =>
    code === null ? 0 : FIRST_CUSTOM_FORMAT_ID + codes.indexOf(code);
  const formats = codes.map(
    (code) => `<numFmt numFmtId="${getFormatId(code)}" formatCode="${escapeText(code)}"/>`,
  );
  const styles = [
    ...FIXED_STYLES,
    ...columnFormats.map((code) => ({ formatId: getFormatId(code), fontId: 0 })),
  ].map(
    ({ formatId, fontId }) =>
      `<xf numFmtId="${formatId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
  );
  const font = '<sz val="11"/><name val="Calibri"/>';
  return [
    startPart('styleSheet'),
    formats.length > 0 ? `<numFmts count="${formats.length}">${formats.join('')}</numFmts>` : '',
    `<fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>`,
    '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
    `<cellXfs count="${styles.length}">${styles.join('')}</cellXfs>`,
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
    '</styleSheet>',
  ].join('');
}

/** By path, the parts that do not depend on the cells. A null in `columnFormats` is the General format. */
export function createFixedParts(
  sheetNames: readonly string[],
  columnFormats: readonly (string | null)[],
): Record<string, string> {
  return {
    '[Content_Types].xml': formatContentTypes(),
    '_rels/.rels': formatRelationships('', [{ path: WORKBOOK_PATH, type: 'officeDocument' }]),
    [WORKBOOK_PATH]: formatWorkbook(sheetNames),
    'xl/_rels/workbook.xml.rels': formatRelationships('xl/', WORKBOOK_PARTS),
    [PART_PATHS.styles]: formatStyles(columnFormats),
  };
}
