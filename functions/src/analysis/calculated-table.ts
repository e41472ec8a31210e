import { LRUCache } from 'lru-cache';

import { loadTable } from '../datasets/load-table';
import type { StoredDataset } from '../datasets/stored-dataset';
import { compileFormula } from '../engine/formulas/compile-formula';
import { evaluateFormula } from '../engine/formulas/evaluate-formula';
import type { Column, Table } from '../engine/table';
import { listUsableFields } from './calculated-fields';

interface ColumnSource {
  dataset: StoredDataset;
  name: string;
  formula: string;
}

/** A column of a full dataset takes 1.6 MB. */
const MAX_CACHED_COLUMNS = 30;

const calculatedColumns = new LRUCache<string, Column, ColumnSource>({
  max: MAX_CACHED_COLUMNS,
  fetchMethod: (_key, _staleColumn, { context }) => calculateColumn(context),
  // A calculation whose entry is evicted while it runs must still answer its callers.
  ignoreFetchAbort: true,
});

async function calculateColumn({ dataset, name, formula }: ColumnSource): Promise<Column> {
  const compiled = compileFormula(formula, listUsableFields(dataset, name));
  const inputNames = compiled.inputs.map((field) => field.name);
  return evaluateFormula(compiled, await loadCalculatedTable(dataset, inputNames));
}

/** As `loadTable`, for stored and calculated fields alike. */
export async function loadCalculatedTable(
  dataset: StoredDataset,
  fieldNames: readonly string[],
): Promise<Table> {
  const table = await loadTable(dataset, fieldNames);
  const columns = new Map(table.columns);
  for (const { name, formula } of dataset.calculatedFields.filter((field) =>
    fieldNames.includes(field.name),
  )) {
    const key = [dataset.id, dataset.version, name].join('/');
    columns.set(name, await calculatedColumns.forceFetch(key, { context: { dataset, name, formula } }));
  }
  return { rowCount: table.rowCount, fields: listUsableFields(dataset), columns };
}
