import { MAX_EDITABLE_ROWS } from '@core/common/limits';
import type { PastedCells } from '@core/datasets/file-reading';
import { DomainError } from '@core/errors/domain-error';

import { listRows } from './file-preview';
import type { Table } from './layout/data-rows';
import { buildHeader } from './layout/header';
import { countMatches, locateTable, nameByPosition } from './layout/locate-table';
import { QuestionLog } from './questions';
import type { ReadSettings, TargetField } from './read-settings';
import { readSource } from './read-source';
import { openDelimitedText } from './sources/delimited-source';
import type { RowSource } from './sources/row-source';

/** Cells are often copied without their header. Undefined if a row names most of the fields. */
function alignByPosition(source: RowSource, fields: readonly TargetField[]): Table | undefined {
  const [firstRow] = source.leadingRows;
  const hasHeader = source.leadingRows.some(
    (row) =>
      countMatches(buildHeader(source, 'one-row', row), fields) >
      Math.min(fields.length, row.cells.length) / 2,
  );
  if (!firstRow || hasHeader) return undefined;
  return { source, header: nameByPosition(buildHeader(source, 'none', firstRow), fields), isJoined: true };
}

/** Reads the tab-separated text that a spreadsheet puts on the clipboard, as a file would be read. */
export async function readPastedText(text: string, settings: ReadSettings): Promise<PastedCells> {
  // The grid shows the fields that stay blank, and all of the cells were selected by hand.
  const log = new QuestionLog({ options: { missingFields: 'blank', headerRow: 'all', ...settings.options } });
  const source = openDelimitedText(text, '\t');
  const table =
    (settings.fields && alignByPosition(source, settings.fields)) ??
    locateTable({ sources: [source] }, settings, log);
  const { fields, rows } = await readSource(table, settings, log);
  const { rowCount, skippedColumns } = rows;
  if (rowCount > MAX_EDITABLE_ROWS) throw new DomainError('pasteTooLarge', { limit: MAX_EDITABLE_ROWS });
  return { fields, skippedColumns, questions: log.openQuestions, rows: listRows(rows, 0, rowCount) };
}
