import type { ParsedInput } from '@core/api/callables';
import type { LoadResult } from '@core/api/datasets';
import type { RowCorrection } from '@core/api/rows';
import { getKeyFields } from '@core/datasets/datasets';
import type { CellValue, FieldType } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { MS_PER_DAY } from '@core/time/calendar';
import { parseIsoDateTime } from '@core/time/date-time';

import {
  buildDateColumn,
  buildDateTimeColumn,
  buildNumberColumn,
  buildTextColumn,
} from '../../engine/build-column';
import { readCell } from '../../engine/dictionary';
import type { Column } from '../../engine/table';
import type { Caller } from '../../platform/callable';
import { computeDigest } from '../../platform/digest';
import { parseRowList } from '../loads/append-rows';
import { commitChange } from '../loads/commit-change';
import { openExistingTarget } from '../loads/load-target';
import { prepareInput } from '../loads/plan-load';
import { getRunEdit, KEPT, REMOVED, type RunEdits } from '../loads/row-change';
import { listRowRange, takeRows } from '../segments/column-values';
import { locateRuns, type Run } from '../segments/manifest';
import { loadRunColumns } from '../segments/read-runs';
import { NO_ROW } from '../segments/row-index';
import type { StoredDataset } from '../stored-dataset';
import { checkIncomingKeys, describeKey } from './dataset-key';
import { type IncomingRows, matchRows, selectColumns } from './match-rows';

/** By correction: the stored row that it applies to, or undefined if that row is gone. */
type RowLocations = ({ run: Run; row: number } | undefined)[];

/** The inverse of `readCell`. Unlike the reader of files, it normalises nothing. */
function buildColumnFromCells(type: FieldType, cells: CellValue[]): Column {
  switch (type) {
    case 'text':
      return buildTextColumn(cells.map((cell) => String(cell ?? '')));
    case 'date':
      return buildDateColumn(cells.map((cell) => Date.parse(String(cell)) / MS_PER_DAY));
    case 'datetime':
      return buildDateTimeColumn(cells.map((cell) => parseIsoDateTime(String(cell))));
    case 'number':
      return buildNumberColumn(cells.map((cell) => Number(cell ?? NaN)));
  }
}

async function locateByPosition(dataset: StoredDataset, corrections: RowCorrection[]): Promise<RowLocations> {
  const locations: RowLocations = corrections.map(() => undefined);
  for (const { run, firstPosition, endPosition } of locateRuns(dataset.manifest.runs)) {
    const isInRun = ({ position }: RowCorrection) => position >= firstPosition && position < endPosition;
    const columns = corrections.some(isInRun) ? await loadRunColumns(dataset, run, dataset.fields) : [];
    corrections.forEach((correction, index) => {
      const row = correction.position - firstPosition;
      const isOriginal = (column: Column, fieldIndex: number) =>
        readCell(column, row) === correction.original[fieldIndex];
      if (isInRun(correction) && columns.every(isOriginal)) locations[index] = { run, row };
    });
  }
  return locations;
}

async function locateByValues(dataset: StoredDataset, corrections: RowCorrection[]): Promise<RowLocations> {
  const columns = dataset.fields.map(({ type }, fieldIndex) =>
    buildColumnFromCells(
      type,
      corrections.map(({ original }) => original[fieldIndex] ?? null),
    ),
  );
  const locations: RowLocations = corrections.map(() => undefined);
  for (const [run, pairedRows] of await matchRows(
    dataset,
    { rowCount: corrections.length, columns },
    dataset.fields,
  )) {
    pairedRows.forEach((index, row) => {
      if (index !== NO_ROW) locations[index] = { run, row };
    });
  }
  return locations;
}

/** A load may have moved rows since the caller read them, and then their original values identify them. */
async function locateRows(dataset: StoredDataset, corrections: RowCorrection[]): Promise<RowLocations> {
  const locations = await locateByPosition(dataset, corrections);
  return locations.includes(undefined) ? locateByValues(dataset, corrections) : locations;
}

/** An incoming row that is stored, as opposed to one whose correction was skipped. */
interface AppliedRow {
  row: number;
  position: number;
}

function takeAppliedRows({ columns }: IncomingRows, appliedRows: AppliedRow[]): IncomingRows {
  const rows = Int32Array.from(appliedRows, ({ row }) => row);
  return {
    rowCount: rows.length,
    columns: columns.map((column) => takeRows(column, rows)),
    rowNumbers: appliedRows.map(({ position }) => position + 1),
  };
}

/** Throws if a row that `edits` keeps has the key of an incoming row. */
async function checkKeysAreFree(
  dataset: StoredDataset,
  incoming: IncomingRows,
  edits: RunEdits,
): Promise<void> {
  const keyFields = getKeyFields(dataset);
  if (keyFields.length === 0) return;
  checkIncomingKeys(dataset, incoming);
  for (const [run, pairedRows] of await matchRows(dataset, incoming, keyFields)) {
    const edit = edits.get(run);
    const row = pairedRows.find(
      (paired, storedRow) => paired !== NO_ROW && (edit?.[storedRow] ?? KEPT) === KEPT,
    );
    if (row !== undefined) {
      throw new DomainError(
        'keyTaken',
        describeKey(dataset, selectColumns(dataset, incoming, keyFields), row),
      );
    }
  }
}

export async function editRows(input: ParsedInput<'editRows'>, { userId }: Caller): Promise<LoadResult> {
  const { datasetId, corrections, addedRows, onConflict, batchId } = input;
  const target = await openExistingTarget(datasetId, userId);
  const correctedRows = corrections.flatMap(({ cells }) => (cells ? [cells] : []));
  const incoming = prepareInput(
    target.dataset.fields,
    parseRowList(target, [...correctedRows, ...addedRows]),
  ).incoming;

  async function planChange(dataset: StoredDataset) {
    if (corrections.length + addedRows.length === 0) return null;
    const edits: RunEdits = new Map();
    const appliedRows: AppliedRow[] = [];
    (await locateRows(dataset, corrections)).forEach((location, index) => {
      const { position, cells } = corrections[index]!;
      if (!location && onConflict === 'refuse') throw new DomainError('rowChanged', { row: position + 1 });
      if (!location) return;
      const row = cells ? correctedRows.indexOf(cells) : REMOVED;
      getRunEdit(edits, location.run)[location.row] = row;
      if (cells) appliedRows.push({ row, position });
    });
    addedRows.forEach((_cells, index) =>
      appliedRows.push({ row: correctedRows.length + index, position: dataset.rowCount + index }),
    );
    await checkKeysAreFree(dataset, takeAppliedRows(incoming, appliedRows), edits);
    return { edits, addedRows: listRowRange(correctedRows.length, incoming.rowCount) };
  }

  const contentDigest = computeDigest(JSON.stringify([corrections, addedRows]));
  const request = { mode: 'edit', source: 'rows', batchId, incoming, contentDigest, planChange } as const;
  return { ...(await commitChange(target, request)), skippedColumns: [] };
}
