import { unescapeFormulas } from '@core/common/formula-escapes';
import { DomainError } from '@core/errors/domain-error';
import Papa from 'papaparse';

import { getCapacity } from '../../../memory/capacity';
import { detectDelimiter, isRuleRow } from './delimiter';
import { isFilled, LEADING_ROW_COUNT, MAX_CELLS_PER_FILE, type RawRow, type RowSource } from './row-source';

/** Excel's declaration of the delimiter, on the first line. */
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[^\n]*/i;
/** Beyond the row limit: a spreadsheet can export all of its 1,048,576 rows, most of them blank. */
const MAX_EXTRA_LINE_COUNT = 900_000;
/** Raises the limit on cells where a deployment has raised the one on rows. */
const CELLS_PER_DATASET_ROW = 20;
/** Exports write `="007"` so that Excel keeps the zeros. */
const TEXT_FORMULA = /^="(.*)"$/;

function requireCellCountWithinLimit(text: string, delimiter: string): void {
  const limit = Math.max(MAX_CELLS_PER_FILE, CELLS_PER_DATASET_ROW * getCapacity().maxDatasetRows);
  if (text.length <= limit) return;
  let cellCount = 0;
  for (let index = text.indexOf(delimiter); index !== -1; index = text.indexOf(delimiter, index + 1)) {
    cellCount += 1;
    if (cellCount > limit) throw new DomainError('fileTooManyCells', { limit });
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

/** A spreadsheet leaves a tab-separated cell such as `"Big" tent` unquoted. */
function quoteLeadingQuotations(text: string): string {
  return text.replace(
    /(?<=^|[\t\n])"[^"\t\n]+" *[^"\s][^\t\n]*/g,
    (cell) => `"${cell.replaceAll('"', '""')}"`,
  );
}

function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') ? text.replace(TEXT_FORMULA, '$1').trim() : text;
}

function visitRows(text: string, delimiter: string, maxRowCount: number, visit: (row: RawRow) => void): void {
  const { maxDatasetRows } = getCapacity();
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
      if (rowNumber > maxDatasetRows + MAX_EXTRA_LINE_COUNT)
        throw new DomainError('fileTooManyRows', { limit: maxDatasetRows });
      const cells = data.map(cleanCell);
      // If a collection runs as parsing starts, which a large text causes, V8 allocates the parser's rows in its old
      // generation from then on. They would keep their cells alive, which doubles the time.
      data.length = 0;
      if (!cells.some(isFilled) || isRuleRow(cells)) return;
      visit({ rowNumber, cells });
      visitedCount += 1;
      if (visitedCount === maxRowCount) parser.abort();
    },
  });
}

export function openDelimitedText(content: string, knownDelimiter?: string): RowSource {
  const lines = content.replace(/\r\n?/g, '\n');
  const delimiter = knownDelimiter ?? SEPARATOR_LINE.exec(lines)?.[1] ?? detectDelimiter(lines);
  requireCellCountWithinLimit(lines, delimiter);
  const unpaddedText = removePaddingBeforeQuotes(lines.replace(SEPARATOR_LINE, ''), delimiter);
  const text = delimiter === '\t' ? quoteLeadingQuotations(unpaddedText) : unpaddedText;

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

export function removeFormulaEscapes(source: RowSource): RowSource {
  const unescapeRow = ({ rowNumber, cells }: RawRow) => ({
    rowNumber,
    cells: cells.map((cell) => (typeof cell === 'string' ? unescapeFormulas(cell) : cell)),
  });
  return {
    ...source,
    leadingRows: source.leadingRows.map(unescapeRow),
    forEachRow: (visit) => source.forEachRow((row) => visit(unescapeRow(row))),
  };
}
