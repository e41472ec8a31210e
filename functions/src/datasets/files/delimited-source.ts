import { DomainError } from '@core/errors/domain-error';
import { MAX_ROWS_PER_DATASET } from '@core/common/limits';
import Papa from 'papaparse';

import { detectDelimiter } from './delimiter';
import { isFilled, LEADING_ROW_COUNT, MAX_CELLS_PER_FILE, type RawRow, type RowSource } from './row-source';

/** Excel's declaration of the delimiter, on the first line. */
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[^\n]*/i;
/** Blank rows included: a spreadsheet can export all of its 1,048,576 rows. */
const MAX_LINE_COUNT = 1_100_000;

function requireCellCountWithinLimit(text: string, delimiter: string): void {
  if (text.length <= MAX_CELLS_PER_FILE) return;
  let cellCount = 0;
  for (let index = text.indexOf(delimiter); index !== -1; index = text.indexOf(delimiter, index + 1)) {
    cellCount += 1;
    if (cellCount > MAX_CELLS_PER_FILE)
      throw new DomainError('fileTooManyCells', { limit: MAX_CELLS_PER_FILE });
  }
}

/** In `a, "b, c"` the parser would take the quotes literally, because the cell starts with a space. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(
    `(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*){0,500}")(?= *(?:[${delimiter}\\n]|$))`,
    'g',
  );
  return text.replace(quotedCell, '$1$2');
}

function visitRows(text: string, delimiter: string, maxRowCount: number, visit: (row: RawRow) => void): void {
  let rowNumber = 0;
  let visitedCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before any limit can apply.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) throw new DomainError('quoteUnbalanced', { row: rowNumber });
      if (rowNumber > MAX_LINE_COUNT)
        throw new DomainError('fileTooManyRows', { limit: MAX_ROWS_PER_DATASET });
      const cells = data.map((cell) => cell.trim());
      if (!cells.some(isFilled)) return;
      visit({ rowNumber, cells });
      visitedCount += 1;
      if (visitedCount === maxRowCount) parser.abort();
    },
  });
}

export function openDelimitedText(content: string): RowSource {
  const lines = content.replace(/\r\n?/g, '\n');
  const delimiter = SEPARATOR_LINE.exec(lines)?.[1] ?? detectDelimiter(lines);
  requireCellCountWithinLimit(lines, delimiter);
  const text = removePaddingBeforeQuotes(lines.replace(SEPARATOR_LINE, ''), delimiter);

  const leadingRows: RawRow[] = [];
  visitRows(text, delimiter, LEADING_ROW_COUNT, (row) => leadingRows.push(row));
  return {
    sheet: null,
    leadingRows,
    impliesDecimalPoint: delimiter === ',',
    forEachRow: (visit) => {
      visitRows(text, delimiter, Infinity, visit);
    },
  };
}
