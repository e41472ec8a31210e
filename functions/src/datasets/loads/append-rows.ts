import type { ParsedInput } from '@core/api/callables';
import type { Field } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import type { Caller } from '../../platform/callable';
import { parseJsonRows } from '../files/json-rows';
import type { ParsedRows } from '../files/parsed-rows';
import { commitLoad } from './commit-load';
import { type LoadTarget, openExistingTarget, openNewTarget } from './load-target';

/** The app sends rows as arrays, because the callable protocol mangles keys such as `__proto__` and `@type`. */
function toRowObject(row: unknown, rowIndex: number, fields: readonly Field[]): unknown {
  if (!Array.isArray(row)) return row;
  if (row.length !== fields.length) {
    throw new DomainError('invalidInput', { detail: `rows.${rowIndex}: expected ${fields.length} values` });
  }
  return Object.fromEntries(fields.map(({ name }, fieldIndex) => [name, row[fieldIndex]]));
}

export function parseRowList({ dataset: { fields }, timeZone }: LoadTarget, rows: unknown[]): ParsedRows {
  const rowObjects = rows.map((row, rowIndex) => toRowObject(row, rowIndex, fields));
  return parseJsonRows(rowObjects, { fields, timeZone, hasWorkspaceTimes: rows.every(Array.isArray) });
}

/** These rows were chosen one by one and are no export, so only a key can make them an overlap. */
function commitRows(target: LoadTarget, rows: unknown[], batchId: string | null | undefined) {
  return commitLoad(target, {
    mode: 'append',
    rows: parseRowList(target, rows),
    overlap: 'keep',
    source: 'rows',
    batchId,
  });
}

export async function createDataset(
  { rows, batchId, ...dataset }: ParsedInput<'createDataset'>,
  { userId }: Caller,
) {
  return commitRows(await openNewTarget(dataset, userId, batchId), rows, batchId);
}

export async function appendRows(
  { datasetId, rows, batchId }: ParsedInput<'appendRows'>,
  { userId }: Caller,
) {
  return commitRows(await openExistingTarget(datasetId, userId), rows, batchId);
}
