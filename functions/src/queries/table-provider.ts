import { getMainDateField, listFieldRenames, listFields, listFormulaFields } from '@core/datasets/datasets';
import { createNameMapper, type FieldRename } from '@core/datasets/field-references';
import { type DatasetField, type Field, findFieldById, toQueryType } from '@core/datasets/fields';
import type { Lookup, LookupField } from '@core/datasets/lookups';
import { listMetrics } from '@core/metrics/dataset-metrics';
import type { NamedMetric } from '@core/metrics/metrics';

import { loadTable as loadStoredTable } from '../datasets/load-table';
import type { LinkedDataset } from '../datasets/lookups/linked-dataset';
import { lookUpColumn } from '../datasets/lookups/lookup-columns';
import { computeInSteps, type Steps } from '../engine/steps';
import { applyValueOrder } from '../engine/value-order';
import { type Column, getColumn, requireField, type Table } from '../engine/table';
import { runInTimeSlices } from '../platform/time-slices';
import { prepareCalculation } from './calculated-columns';

/**
 * The only way from a request to a dataset's values. It does not expose the dataset document, whose row count and
 * statistics describe all rows: whatever an answer says of the data, it must read from `loadTable`'s result.
 */
export interface TableProvider {
  /** Every stored, calculated and looked-up field. */
  fields: Field[];
  /** Resolves stored references to `fields`. */
  renames: FieldRename[];
  mainDate: Field | null;
  /** Their formulas use current names. */
  metrics: NamedMetric[];
  /** The fields that the formula of the calculated field `fieldName`, or of a new one, may use. */
  listFormulaFields: (fieldName?: string) => Field[];
  /** A table with at least the columns whose exact names are in `fieldNames`. */
  loadTable: (fieldNames: readonly string[]) => Promise<Table>;
}

/** How a calculated or looked-up column follows from other columns of its table. */
interface Derivation {
  inputs: Field[];
  computeColumn: (table: Table) => Column | Steps<Column>;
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

/** Reads the other dataset through its own provider, so a lookup gives no more than a query of that dataset. */
async function prepareLookup(
  { dataset, sources }: LinkedDataset,
  lookup: Lookup,
  field: LookupField,
): Promise<Derivation> {
  const source = createTableProvider(sources.get(lookup.datasetId)!);
  const toName = createNameMapper(source.renames);
  const keyField = requireField(source.fields, toName(lookup.keyFieldId));
  const sourceField = requireField(source.fields, toName(field.sourceFieldId));
  const sourceTable = await source.loadTable([keyField.name, sourceField.name]);
  const matchField = findFieldById(listFields(dataset), lookup.matchFieldId)!;
  return {
    inputs: [matchField],
    computeColumn: (table) =>
      lookUpColumn(
        getColumn(table, matchField),
        getColumn(sourceTable, keyField),
        getColumn(sourceTable, sourceField),
      ),
  };
}

/** Null for a stored field. */
async function prepareDerivation(linked: LinkedDataset, fieldName: string): Promise<Derivation | null> {
  const { dataset } = linked;
  for (const lookup of dataset.lookups) {
    const field = lookup.fields.find(({ name }) => name === fieldName);
    if (field) return prepareLookup(linked, lookup, field);
  }
  const field = dataset.calculatedFields.find(({ name }) => name === fieldName);
  return field ? prepareCalculation(linked, field) : null;
}

/** `fieldNames` with all that they are derived from, each after its inputs. */
async function resolveDependencies(linked: LinkedDataset, fieldNames: readonly string[]) {
  const derivations = new Map<string, Derivation | null>();
  async function addField(name: string): Promise<void> {
    if (derivations.has(name)) return;
    const derivation = await prepareDerivation(linked, name);
    for (const input of derivation?.inputs ?? []) await addField(input.name);
    derivations.set(name, derivation);
  }
  for (const name of fieldNames) await addField(name);
  return derivations;
}

/** Fields reach answers, and a dataset's own may list values. */
function toPlainField(field: DatasetField): Field {
  const { name, type, format, isHidden } = field;
  return {
    name,
    ...toQueryType(type),
    ...(format && { format }),
    ...(isHidden && { isHidden }),
    ...('sourceFieldId' in field && { isLookedUp: true }),
  };
}

export function createTableProvider(linked: LinkedDataset): TableProvider {
  const { dataset } = linked;
  const datasetFields = listFields(dataset);
  const fields = datasetFields.map(toPlainField);
  const mainDate = getMainDateField(dataset);
  const renames = listFieldRenames(dataset);
  return {
    fields,
    renames,
    metrics: listMetrics(dataset, renames),
    mainDate: mainDate ? toPlainField(mainDate) : null,
    listFormulaFields: (fieldName) => listFormulaFields(dataset, fieldName).map(toPlainField),
    async loadTable(fieldNames) {
      // Before `scheduleLoad`, in whose queue a looked-up table would wait for this one.
      const derivations = await resolveDependencies(linked, fieldNames);
      return scheduleLoad(dataset.rowCount * derivations.size, async () => {
        const stored = await loadStoredTable(dataset, derivations.keys());
        const table = { rowCount: stored.rowCount, fields, columns: new Map(stored.columns) };
        for (const [name, derivation] of derivations) {
          if (derivation)
            table.columns.set(
              name,
              await runInTimeSlices(computeInSteps(() => derivation.computeColumn(table))),
            );
        }
        return applyValueOrder(table, datasetFields);
      });
    },
  };
}
