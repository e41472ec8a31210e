import { getMainDateField } from '@core/datasets/datasets';
import type { Field } from '@core/datasets/fields';

import { listUsableFields } from '../analysis/calculated-fields';
import { loadTable as loadStoredTable } from '../datasets/load-table';
import type { StoredDataset } from '../datasets/stored-dataset';
import { compileFormula, type Formula } from '../engine/formulas/compile-formula';
import { calculateColumn } from '../engine/formulas/formula-columns';
import type { Table } from '../engine/table';

/**
 * The only way from a request to a dataset's values. It does not expose the dataset document, whose row count and
 * statistics describe all rows: whatever an answer says of the data, it must read from `loadTable`'s result.
 */
export interface TableProvider {
  /** Every stored and calculated field. */
  fields: Field[];
  mainDate: Field | null;
  /** The fields that the formula of the calculated field `fieldName`, or of a new one, may use. */
  listFormulaFields: (fieldName?: string) => Field[];
  /** A table with at least the columns whose exact names are in `fieldNames`. */
  loadTable: (fieldNames: readonly string[]) => Promise<Table>;
}

/** Twelve columns of 200,000 rows: 19 MB if all hold numbers. */
const MAX_CONCURRENT_CELL_COUNT = 2_400_000;

let latestLargeLoad: Promise<unknown> = Promise.resolve();

/** A table holds its columns even once the cache has evicted them, so large ones load one at a time. */
function scheduleLoad(cellCount: number, load: () => Promise<Table>): Promise<Table> {
  if (cellCount <= MAX_CONCURRENT_CELL_COUNT) return load();
  const table = latestLargeLoad.then(load);
  latestLargeLoad = Promise.allSettled([table]).then(() => undefined);
  return table;
}

/** `fieldNames` with all that they are calculated from, and the formulas among them, each after its inputs. */
function resolveDependencies(dataset: StoredDataset, fieldNames: readonly string[]) {
  const names = new Set(fieldNames);
  const formulas: [name: string, formula: Formula][] = [];
  // A formula uses only the fields before it.
  for (const { name, formula: text } of dataset.calculatedFields.toReversed()) {
    if (!names.has(name)) continue;
    const formula = compileFormula(text, listUsableFields(dataset, name));
    for (const input of formula.inputs) names.add(input.name);
    formulas.unshift([name, formula]);
  }
  return { names: [...names], formulas };
}

/** Fields reach answers, and a dataset's own may list values. */
function toPlainField({ name, type, format }: Field): Field {
  return format ? { name, type, format } : { name, type };
}

export function createTableProvider(dataset: StoredDataset): TableProvider {
  const fields = listUsableFields(dataset).map(toPlainField);
  const mainDate = getMainDateField(dataset);
  return {
    fields,
    mainDate: mainDate ? toPlainField(mainDate) : null,
    listFormulaFields: (fieldName) => listUsableFields(dataset, fieldName).map(toPlainField),
    async loadTable(fieldNames) {
      const { names, formulas } = resolveDependencies(dataset, fieldNames);
      return scheduleLoad(dataset.rowCount * names.length, async () => {
        const stored = await loadStoredTable(dataset, names);
        const table = { rowCount: stored.rowCount, fields, columns: new Map(stored.columns) };
        for (const [name, formula] of formulas)
          table.columns.set(name, calculateColumn(table, formula, name));
        return table;
      });
    },
  };
}
