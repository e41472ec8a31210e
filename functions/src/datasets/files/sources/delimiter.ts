import { greatest, max, rollup } from 'd3-array';
import Papa from 'papaparse';

/** In order of precedence: a comma also occurs inside values, so it loses a tie. */
const CANDIDATES = ['\t', ';', '|', ','];
/** The ASCII unit separator, which does not occur in a single-column file. */
const SINGLE_COLUMN_DELIMITER = '\u001f';
const SAMPLE_LENGTH = 256 * 1024;
const SAMPLE_ROW_COUNT = 500;
/** The rest may be footnotes. */
const MIN_SPLIT_ROW_SHARE = 0.6;

/** A printed report draws lines across the page, or under each column. */
export function isRuleRow(cells: string[]): boolean {
  return cells.every((cell) => /^[-=_+|: ]*$/.test(cell)) && cells.some((cell) => /[-=_]{3}/.test(cell));
}

/** In "Birch, Inc" and "May 1, 2026" the mark is punctuation: a space follows it, and no names stand above numbers. */
function isProse(rows: string[][]): boolean {
  const tails = rows.map((cells) => cells.slice(1));
  const holdsWords = tails.map((cells) => cells.every((cell) => /^ \p{L}/u.test(cell)));
  return tails.flat().every((cell) => /^ [^\s"]/.test(cell)) && (!holdsWords[0] || holdsWords.every(Boolean));
}

function startsWithLetter(cell: string): boolean {
  return /^\s*"?\p{L}/u.test(cell);
}

/** The number of sample rows that `delimiter` splits into the most common width; 0 if it yields no table. */
function countConsistentRows(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: 'greedy',
  });
  const rows = data.filter((row) => !isRuleRow(row));
  const splitRows = rows.filter((row) => row.length > 1);
  const [firstSplitRow] = splitRows;
  if (!firstSplitRow) return 0;

  // Below a one-cell line, split rows are either a table under its title or values of a single column.
  const titleRowCount = rows.indexOf(firstSplitRow);
  const isTable =
    splitRows.length > 1 &&
    splitRows.length >= MIN_SPLIT_ROW_SHARE * (rows.length - titleRowCount) &&
    (firstSplitRow.some(startsWithLetter) || splitRows.some((row) => row.every(startsWithLetter))) &&
    !isProse(splitRows);
  if (titleRowCount > 0 && !isTable) return 0;

  const rowCountByWidth = rollup(
    splitRows,
    (group) => group.length,
    (row) => row.length,
  );
  return max(rowCountByWidth.values()) ?? 0;
}

export function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = CANDIDATES.map((delimiter) => ({
    delimiter,
    rowCount: countConsistentRows(sample, delimiter),
  }));
  const best = greatest(scores, (score) => score.rowCount);
  return best && best.rowCount > 0 ? best.delimiter : SINGLE_COLUMN_DELIMITER;
}
