import { classifyCell } from '../cells/cell-type';
import { excerptRow, type QuestionLog, quoteText } from '../questions';
import type { TableOutline } from './data-rows';
import { getTitles, type Header } from './header';

const MAX_OFFERED_TABLES = 30;

/** Export details are lines of unlike values; the rows of a table are alike. */
function hasLikeRows({ firstRows }: TableOutline): boolean {
  const [firstTypes, secondTypes] = firstRows.map(({ cells }) => cells.map(classifyCell).join());
  return firstTypes === secondTypes && firstTypes?.includes('number') === true;
}

function describeColumns({ headerRow }: TableOutline): string {
  return getTitles(headerRow).filter(Boolean).join();
}

/** Asks which table is meant if there are others beside the one of `header`. Returns whether all of them are. */
export function askAboutStackedTables(outlines: TableOutline[], header: Header, log: QuestionLog): boolean {
  const tables = outlines.filter(
    (outline) => outline.headerRow.rowNumber >= header.rowNumber || hasLikeRows(outline),
  );
  const selected = tables.find(({ headerRow }) => headerRow.rowNumber === header.rowNumber);
  if (!selected || tables.length < 2) return false;

  const offered = tables.filter((table, index) => index < MAX_OFFERED_TABLES || table === selected);
  const hasTwin = tables.some(
    (table) => table !== selected && describeColumns(table) === describeColumns(selected),
  );
  const choice = log.askQuestion({
    option: 'headerRow',
    reason: 'tablesStacked',
    parameters: { count: tables.length },
    count: tables.length,
    choices: [...offered.map(({ headerRow }) => String(headerRow.rowNumber)), 'all'],
    samples: offered.map(({ title, headerRow }) =>
      [quoteText(title), excerptRow(headerRow).text].filter(Boolean).join(': '),
    ),
    subjects: tables.map(describeColumns),
    // The next file has the table in another row, where only column names of its own can find it again.
    storeChoice: (rowText) => {
      if (rowText === 'all') return rowText;
      return rowText === String(header.rowNumber) && !hasTwin ? 'matching' : undefined;
    },
  });
  return choice === 'all';
}
