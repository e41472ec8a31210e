import type { ParsedInput } from '@core/api/callables';
import { DomainError } from '@core/errors/domain-error';
import type { Field } from '@core/datasets/fields';
import { MAX_EDITABLE_ROWS } from '@core/common/limits';

import { readCell } from '../../engine/dictionary';
import type { Caller } from '../../platform/callable';
import { createResponseSizeCheck } from '../../platform/response-size';
import { requireModifiableDataset } from '../dataset-access';
import { parseJsonRows } from '../files/json-rows';
import { loadTable } from '../load-table';
import { commitLoad, type LoadRequest } from './commit-load';
import { type LoadTarget, openExistingTarget, openNewTarget } from './load-target';

/** The app sends rows as arrays, because the callable protocol mangles keys such as `__proto__` and `@type`. */
function toRowObject(row: unknown, rowIndex: number, fields: readonly Field[]): unknown {
  if (!Array.isArray(row)) return row;
  if (row.length !== fields.length) {
    throw new DomainError('invalidInput', { detail: `rows.${rowIndex}: expected ${fields.length} values` });
  }
  return Object.fromEntries(fields.map(({ name }, fieldIndex) => [name, row[fieldIndex]]));
}

function commitRows(target: LoadTarget, jsonRows: unknown[], request: Omit<LoadRequest, 'rows' | 'source'>) {
  const { fields } = target.dataset;
  const rowObjects = jsonRows.map((row, rowIndex) => toRowObject(row, rowIndex, fields));
  const rows = parseJsonRows(rowObjects, { fields, timeZone: target.timeZone });
  return commitLoad(target, { ...request, rows, source: 'rows' });
}

export async function createDataset(
  { rows, batchId, ...dataset }: ParsedInput<'createDataset'>,
  { userId }: Caller,
) {
  return commitRows(await openNewTarget(dataset, userId, batchId), rows, { mode: 'append', batchId });
}

export async function appendRows(
  { datasetId, rows, batchId }: ParsedInput<'appendRows'>,
  { userId }: Caller,
) {
  return commitRows(await openExistingTarget(datasetId, userId), rows, { mode: 'append', batchId });
}

export async function replaceRows(input: ParsedInput<'replaceRows'>, { userId }: Caller) {
  const { datasetId, rows, batchId, expectedVersion } = input;
  return commitRows(await openExistingTarget(datasetId, userId), rows, {
    mode: 'replace',
    batchId,
    expectedVersion,
  });
}

export async function getEditableRows({ datasetId }: ParsedInput<'getEditableRows'>, { userId }: Caller) {
  const dataset = await requireModifiableDataset(datasetId, userId);
  if (dataset.rowCount > MAX_EDITABLE_ROWS)
    throw new DomainError('datasetTooLargeToEdit', { maxRows: MAX_EDITABLE_ROWS });
  const columns = [...(await loadTable(dataset)).columns.values()];
  const rows = Array.from({ length: dataset.rowCount }, (_, rowIndex) =>
    columns.map((column) => readCell(column, rowIndex)),
  );
  const checkResponseSize = createResponseSizeCheck();
  checkResponseSize(rows);
  return { version: dataset.version, rows };
}
