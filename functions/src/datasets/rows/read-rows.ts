import type { ParsedInput } from '@core/api/callables';
import { MAX_EDITABLE_ROWS } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import { range } from 'd3-array';

import { ALL_ROWS } from '../../access/row-access';
import { getColumn } from '../../engine/table';
import { readRows } from '../../engine/table-page';
import type { Caller } from '../../platform/callable';
import { createResponseSizeCheck } from '../../platform/response-size';
import { createTableProvider } from '../../queries/table-provider';
import { requireModifiableDataset } from '../dataset-access';
import { linkDataset } from '../lookups/linked-dataset';

export async function findRows({ datasetId, ...search }: ParsedInput<'findRows'>, { userId }: Caller) {
  const dataset = await requireModifiableDataset(datasetId, userId);
  return createTableProvider(await linkDataset(dataset), ALL_ROWS).searchRows(search);
}

export async function getEditableRows({ datasetId }: ParsedInput<'getEditableRows'>, { userId }: Caller) {
  const dataset = await requireModifiableDataset(datasetId, userId);
  if (dataset.rowCount > MAX_EDITABLE_ROWS) {
    throw new DomainError('datasetTooLargeToEdit', { maxRows: MAX_EDITABLE_ROWS });
  }
  const table = await createTableProvider(await linkDataset(dataset), ALL_ROWS).loadTable(
    dataset.fields.map(({ name }) => name),
  );
  const columns = dataset.fields.map((field) => getColumn(table, field));
  const rows = readRows(columns, range(table.rowCount));
  const checkResponseSize = createResponseSizeCheck();
  checkResponseSize(rows);
  return { rows };
}
