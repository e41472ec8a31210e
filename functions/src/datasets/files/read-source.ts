import { MAX_FIELD_NAME_LENGTH } from '@core/common/limits';
import { type Field, getFieldKey } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { range } from 'd3-array';

import { getUnitFormat } from './cells/units';
import { guessFields } from './columns/guess-fields';
import { resolveLetterCase } from './columns/letter-case';
import {
  askAboutCells,
  CellList,
  checkRowCount,
  describeCells,
  type ReadColumn,
  selectRows,
} from './columns/read-column';
import { type ColumnTarget, RowCollector } from './columns/row-collector';
import { forEachDataRow, getLoneText, type Table } from './layout/data-rows';
import { askAboutMissingFields, findColumnIndexes, type Header } from './layout/header';
import { planPeriodRows } from './layout/period-columns';
import { askAboutStackedTables } from './layout/stacked-tables';
import { listWideFields, unpivotColumns } from './layout/unpivot-columns';
import type { ParsedRows } from './parsed-rows';
import { excerptRow, type QuestionLog } from './questions';
import { createsDataset, type ReadSettings, type TargetField } from './read-settings';
import { isFilled } from './sources/row-source';
import { findFileTotal } from './totals/file-totals';
import { type CollectedRows, resolveSummaryRows } from './totals/summary-rows';

/** Provisional while the log has open questions. */
export interface TableReading {
  /** With the formats that the file shows, for those that had none. */
  fields: Field[];
  rows: ParsedRows;
  /** By field name: the total that the file itself states. */
  fileTotals: Map<string, number | undefined>;
}

interface CollectedTable extends CollectedRows {
  wideRows: CellList;
  skippedColumns: string[];
}

/** The names of the columns that `references` give by name or by full title. */
function findColumnNames({ names, titles }: Header, references: string[] = []): Set<string> {
  const keys = new Set(references.map(getFieldKey));
  const isCutTitle = (title = '') => title.length > MAX_FIELD_NAME_LENGTH && keys.has(getFieldKey(title));
  return new Set(names.filter((name, index) => keys.has(getFieldKey(name)) || isCutTitle(titles[index])));
}

function listTargets(
  header: Header,
  fields: readonly TargetField[],
  { skippedNames, ignoredNames }: { skippedNames: Set<string>; ignoredNames: Set<string> },
  log: QuestionLog,
): ColumnTarget[] {
  const columnIndexes = findColumnIndexes(header.names, fields);
  const hasUnknownColumn = header.names.some(
    (name, index) =>
      isFilled(header.titles[index]) && !columnIndexes.includes(index) && !ignoredNames.has(name),
  );
  askAboutMissingFields(
    fields.filter((_field, index) => columnIndexes[index] === -1),
    hasUnknownColumn,
    log,
  );
  return fields.map((field, index) => {
    const columnIndex = columnIndexes[index] ?? -1;
    const isSkipped = skippedNames.has(header.names[columnIndex] ?? '');
    return { field, columnIndex: isSkipped ? -1 : columnIndex, title: header.titles[columnIndex] ?? '' };
  });
}

function collectRows(
  table: Table,
  targets: ColumnTarget[],
  timeZone: string,
  log: QuestionLog,
): CollectedTable {
  const { source, header } = table;
  const columnCount = header.names.length;
  const targetIndexes = new Set(targets.map(({ columnIndex }) => columnIndex));
  const isColumnUsed = header.titles.map(isFilled);
  // The label of a totals row may stand in a column that no field takes.
  const labelIndex = isColumnUsed.findIndex((isUsed, index) => isUsed && !targetIndexes.has(index));
  const labelTarget: ColumnTarget = {
    field: { name: header.names[labelIndex] ?? '', type: 'text' },
    columnIndex: labelIndex,
    title: '',
  };
  const collector = new RowCollector(
    labelIndex === -1 ? targets : [...targets, labelTarget],
    source,
    timeZone,
  );
  const { rowNumbers } = collector;
  const loneTextRows: CollectedRows['loneTextRows'] = new Map();
  const wideRows = new CellList();
  const hasSpacerColumn = isColumnUsed
    .slice(isColumnUsed.indexOf(true), isColumnUsed.lastIndexOf(true))
    .includes(false);

  const outlines = forEachDataRow(table, (row) => {
    const { cells } = row;
    // Of tables side by side, one that is left out may be longer.
    if (hasSpacerColumn && !targets.some(({ columnIndex }) => isFilled(cells[columnIndex]))) return;
    if (getLoneText(row, header) !== undefined)
      loneTextRows.set(rowNumbers.length, { isUnseparated: cells.length === 1 && !source.sheet });
    if (cells.length > columnCount && cells.findLastIndex(isFilled) >= columnCount)
      wideRows.addCell(rowNumbers.length, excerptRow(row).text);
    cells.forEach((cell, columnIndex) => (isColumnUsed[columnIndex] ||= isFilled(cell)));
    collector.addRow(cells, row.rowNumber);
  });
  if (askAboutStackedTables(outlines, header, log) && !table.isJoined) {
    return collectRows({ ...table, isJoined: true }, targets, timeZone, log);
  }
  if (rowNumbers.length === 0) throw new DomainError('fileEmpty');

  const skippedColumns = header.names.filter(
    (_name, index) => isColumnUsed[index] && !targetIndexes.has(index),
  );
  return { columns: collector.resolveColumns(log), rowNumbers, loneTextRows, wideRows, skippedColumns };
}

/** Returns the rows to leave out. A separator inside an unquoted value has shifted their cells. */
function askAboutWideRows(
  { wideRows, rowNumbers }: CollectedTable,
  omittedRowIndexes: Set<number>,
  log: QuestionLog,
): number[] {
  const rowIndexes = wideRows.rowIndexes.filter((rowIndex) => !omittedRowIndexes.has(rowIndex));
  if (rowIndexes.length === 0) return [];
  const isEveryRowWide = wideRows.rowIndexes.length === rowNumbers.length;
  const choice = log.askQuestion({
    option: 'wideRows',
    reason: 'rowTooWide',
    ...describeCells('', { rowIndexes, texts: wideRows.texts }, rowNumbers),
    choices: isEveryRowWide ? ['shorten'] : ['skip', 'shorten'],
    storeChoice: (answer) => (isEveryRowWide ? answer : undefined),
  });
  return isEveryRowWide || choice === 'shorten' ? [] : rowIndexes;
}

function toFormattedField({ field: { name, type, format }, unit }: ReadColumn): Field {
  const shownFormat = format ?? (unit === undefined ? undefined : getUnitFormat(unit));
  return shownFormat ? { name, type, format: shownFormat } : { name, type };
}

/** Reads `table` into the fields of `settings`, matching columns by name, or into fields guessed from it. */
export async function readSource(
  table: Table,
  settings: ReadSettings,
  log: QuestionLog,
): Promise<TableReading> {
  const skippedNames = findColumnNames(table.header, log.options.skipColumns);
  const fields = settings.fields ?? guessFields(table, skippedNames, settings, log);
  if (fields.length === 0) throw new DomainError('fileEmpty');
  const periodPlan = planPeriodRows(
    table,
    fields,
    { skippedNames, isNewDataset: createsDataset(settings) },
    log,
  );
  const targets = listTargets(
    table.header,
    periodPlan ? listWideFields(fields, periodPlan) : fields,
    { skippedNames, ignoredNames: findColumnNames(table.header, settings.ignoredColumns) },
    log,
  );

  const collected = collectRows(table, targets, settings.timeZone, log);
  const summaryRows = resolveSummaryRows(collected, log);
  const omittedRowIndexes = new Set(summaryRows.omittedRowIndexes);
  for (const rowIndex of askAboutWideRows(collected, omittedRowIndexes, log)) omittedRowIndexes.add(rowIndex);

  let { rowNumbers } = collected;
  let columns = collected.columns.slice(0, targets.length);
  for (const column of columns) askAboutCells(column, rowNumbers, omittedRowIndexes, log);
  const fileTotals = new Map(
    columns.map(({ field, parsed }) => [
      field.name,
      parsed.type === 'number' ? findFileTotal(parsed.values, summaryRows) : undefined,
    ]),
  );

  if (omittedRowIndexes.size > 0) {
    const rowIndexes = range(rowNumbers.length).filter((rowIndex) => !omittedRowIndexes.has(rowIndex));
    columns = columns.map((column) => selectRows(column, rowIndexes));
    rowNumbers = rowNumbers.filter((_rowNumber, rowIndex) => !omittedRowIndexes.has(rowIndex));
  }
  for (const column of columns) await resolveLetterCase(column, rowNumbers, settings, log);

  if (periodPlan) {
    ({ columns, rowNumbers } = unpivotColumns({ columns, rowNumbers }, fields, periodPlan));
    for (const { name, valueField } of periodPlan.columns) {
      const periodTotal = fileTotals.get(name);
      if (periodTotal !== undefined)
        fileTotals.set(valueField.name, (fileTotals.get(valueField.name) ?? 0) + periodTotal);
    }
  }
  const rowCount = columns[0]?.parsed.values.length ?? 0;
  checkRowCount(rowCount);
  const absentFieldIndexes = targets
    .filter(({ columnIndex }) => columnIndex === -1)
    .map(({ field }) => fields.indexOf(field));
  return {
    fields: columns.map(toFormattedField),
    rows: {
      rowCount,
      columns: columns.map(({ parsed }) => parsed),
      skippedColumns: collected.skippedColumns,
      rowNumbers,
      absentFieldIndexes,
    },
    fileTotals,
  };
}
