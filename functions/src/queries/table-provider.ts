import { hidesRows, type Restriction } from '@core/access/row-rules';
import { getMainDateField, listFieldRenames, listFields, listFormulaFields } from '@core/datasets/datasets';
import { createNameMapper, type FieldRename } from '@core/datasets/field-references';
import { type DatasetField, type Field, findFieldById, toQueryType } from '@core/datasets/fields';
import type { Lookup, LookupField } from '@core/datasets/lookups';
import { listMetrics } from '@core/metrics/dataset-metrics';
import type { NamedMetric } from '@core/metrics/metrics';

import { OPEN_ROWS, type RowAccess } from '../access/row-access';
import { findVisibleRows } from '../access/visible-rows';
import { loadTable as loadStoredTable } from '../datasets/load-table';
import type { LinkedDataset } from '../datasets/lookups/linked-dataset';
import { lookUpColumn } from '../datasets/lookups/lookup-columns';
import { takeRows } from '../datasets/segments/column-values';
import { getObjectId, getOrEncode } from '../engine/memoize';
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
  /** What `loadTable` hides. If it hides any row, stored statistics do not describe its tables. */
  getRestriction: () => Restriction;
  /** The caller's rows, with at least the columns whose exact names are in `fieldNames`. */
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
  access: RowAccess,
): Promise<Derivation> {
  const source = createTableProvider(sources.get(lookup.datasetId)!, access);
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
async function prepareDerivation(
  linked: LinkedDataset,
  fieldName: string,
  access: RowAccess,
): Promise<Derivation | null> {
  const { dataset } = linked;
  for (const lookup of dataset.lookups) {
    const field = lookup.fields.find(({ name }) => name === fieldName);
    if (field) return prepareLookup(linked, lookup, field, access);
  }
  const field = dataset.calculatedFields.find(({ name }) => name === fieldName);
  return field ? prepareCalculation(linked, field) : null;
}

/** `fieldNames` with all that they are derived from, each after its inputs. */
async function resolveDependencies(linked: LinkedDataset, fieldNames: readonly string[], access: RowAccess) {
  const derivations = new Map<string, Derivation | null>();
  async function addField(name: string): Promise<void> {
    if (derivations.has(name)) return;
    const derivation = await prepareDerivation(linked, name, access);
    for (const input of derivation?.inputs ?? []) await addField(input.name);
    derivations.set(name, derivation);
  }
  for (const name of fieldNames) await addField(name);
  return derivations;
}

/** Fields reach answers, and a dataset's own may list values. */
function toPlainField(field: DatasetField): Field {
  const { name, type, format, isHidden, aliases = [] } = field;
  return {
    name,
    ...toQueryType(type),
    ...(format && { format }),
    ...(isHidden && { isHidden }),
    ...(aliases.length > 0 && { aliases }),
    ...('sourceFieldId' in field && { isLookedUp: true }),
  };
}

/**
 * The table that a load of only `rows` would give. A selection would not do: extents, cadence, value lists and decimal
 * places are read from whole columns.
 */
function compactTable(table: Table, rows: Int32Array): Table {
  if (rows.length === table.rowCount) return table;
  const columns = Array.from(table.columns, ([name, column]) => {
    // Not one of the inputs: the column outlives many copies, and would collect a finalizer for each.
    const encodingName = `takeRows:${getObjectId(column)}`;
    return [name, getOrEncode(encodingName, [rows], () => takeRows(column, rows))] as const;
  });
  return { ...table, rowCount: rows.length, columns: new Map(columns) };
}

export function createTableProvider(linked: LinkedDataset, access: RowAccess = OPEN_ROWS): TableProvider {
  const { dataset } = linked;
  const datasetFields = listFields(dataset);
  const fields = datasetFields.map(toPlainField);
  const mainDate = getMainDateField(dataset);
  const renames = listFieldRenames(dataset);
  const limits = access(linked, fields);

  /** Derives columns after dropping the rows outside `rows`, so that those leave no trace in them. */
  async function loadRows(fieldNames: readonly string[], rows?: Int32Array): Promise<Table> {
    // Before `scheduleLoad`, in whose queue a looked-up table would wait for this one.
    const derivations = await resolveDependencies(linked, fieldNames, access);
    return scheduleLoad(dataset.rowCount * derivations.size, async () => {
      const stored = await loadStoredTable(dataset, derivations.keys());
      const { rowCount, columns } = rows ? compactTable(stored, rows) : stored;
      const table = { rowCount, fields, columns: new Map(columns) };
      for (const [name, derivation] of derivations) {
        if (derivation)
          table.columns.set(
            name,
            await runInTimeSlices(computeInSteps(() => derivation.computeColumn(table))),
          );
      }
      return table;
    });
  }

  return {
    fields,
    renames,
    metrics: listMetrics(dataset, renames),
    mainDate: mainDate ? toPlainField(mainDate) : null,
    listFormulaFields: (fieldName) => listFormulaFields(dataset, fieldName).map(toPlainField),
    getRestriction: () => ({
      // The last limit is that of whoever reads the answer. Another's filters may name values hidden from them.
      filterLists: limits.at(-1)?.rules.map(({ filters }) => filters) ?? null,
      hasRestrictedSource: [...linked.sources.values()].some((source) =>
        hidesRows(createTableProvider(source, access).getRestriction()),
      ),
    }),
    async loadTable(fieldNames) {
      const rows = limits.length > 0 ? await findVisibleRows(limits, loadRows) : undefined;
      return applyValueOrder(await loadRows(fieldNames, rows), datasetFields);
    },
  };
}
