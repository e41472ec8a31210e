import { hidesRows, type Restriction } from '@core/access/row-rules';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { getMainDateField, listFieldRenames, listFields, listFormulaFields } from '@core/datasets/datasets';
import { createNameMapper, type FieldRename } from '@core/datasets/field-references';
import {
  type CellValue,
  type DatasetField,
  type Field,
  findField,
  findFieldById,
  toQueryType,
} from '@core/datasets/fields';
import type { Lookup, LookupField } from '@core/datasets/lookups';
import { DomainError } from '@core/errors/domain-error';
import { listMetrics } from '@core/metrics/dataset-metrics';
import type { NamedMetric } from '@core/metrics/metrics';

import { OPEN_ROWS, type RowAccess, type RowLimit } from '../access/row-access';
import { omitWholeTargets } from '../access/target-limits';
import { findVisibleRows } from '../access/visible-rows';
import { loadTable as loadStoredTable } from '../datasets/load-table';
import type { LinkedDataset } from '../datasets/lookups/linked-dataset';
import { lookUpColumn } from '../datasets/lookups/lookup-columns';
import { readStoredCells } from '../datasets/segments/read-field';
import { type RowSearch, type SearchPage, searchStoredRows } from '../datasets/segments/search-rows';
import { type CellCounts, isFreeText, measureText } from '../engine/free-text';
import { profileField } from '../engine/profile';
import { computeInSteps, type Steps } from '../engine/steps';
import { type Column, getColumn, hasType, requireField, type Table } from '../engine/table';
import { readRows } from '../engine/table-page';
import { applyValueOrder } from '../engine/value-order';
import { reserveMemory } from '../memory/reserve-memory';
import { runInTimeSlice, runInTimeSlices } from '../platform/time-slices';
import { prepareCalculation } from './calculated-columns';
import {
  checkTableBytes,
  estimateTableBytes,
  findStoredFreeText,
  findStoredNumberProfile,
  loadVisibleTable,
  measureColumn,
} from './stored-columns';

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
  /** Their formulas use current names. A fixed target that covers hidden rows is left out. */
  metrics: NamedMetric[];
  /** Empty if the caller sees every row. Never part of an answer. */
  limits: readonly RowLimit[];
  /** The fields that the formula of the calculated field `fieldName`, or of a new one, may use. */
  listFormulaFields: (fieldName?: string) => Field[];
  /** What `loadTable` hides. If it hides any row, stored statistics do not describe its tables. */
  getRestriction: () => Restriction;
  /**
   * The caller's rows, with at least the columns whose exact names are in `fieldNames`. `prepare` runs in time slices
   * while the table still counts against the instance's memory.
   */
  loadTable: (fieldNames: readonly string[], prepare?: (table: Table) => Steps<unknown>) => Promise<Table>;
  /** As `loadTable`, with only the rows that are also within `otherLimits`. */
  loadTableWithin: (fieldNames: readonly string[], otherLimits: readonly RowLimit[]) => Promise<Table>;
  /**
   * As `loadTable`, but the table counts against the instance's memory until `consume` settles, so use it for work in
   * time slices. `consume` must not load another table. `aggregateCount` is the most aggregates that it holds at once.
   */
  withTable: <Result>(
    fieldNames: readonly string[],
    consume: TableConsumer<Result>,
    aggregateCount?: number,
  ) => Promise<Result>;
  /** The memory that these columns take if all rows are loaded. Never part of an answer. */
  estimateBytes: (fieldNames: readonly string[]) => Promise<number>;
  /** Null unless `field` holds free text in the caller's rows. It loads no column if statistics can tell. */
  findFreeText: (field: Field) => Promise<CellCounts | null>;
  /** Of the caller's rows. It loads no column of numbers if statistics can tell. */
  loadProfile: (field: Field) => Promise<FieldProfile>;
  /** The cells of `field` in `rows` of the caller's table. It does not load a stored column whole. */
  readCells: (field: Field, rows: Int32Array) => Promise<CellValue[]>;
  /** Stored rows with their positions. Throws if any row is hidden, because a position counts all rows. */
  searchRows: (search: RowSearch) => Promise<SearchPage>;
}

type TableConsumer<Result> = (table: Table) => Result | Promise<Result>;

/** How a calculated or looked-up column follows from other columns of its table. */
interface Derivation {
  inputs: Field[];
  computeColumn: (table: Table) => Column | Steps<Column>;
}

/** Of one aggregate, if every row is a group of its own. */
const STATE_BYTES_PER_ROW = 16;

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

export function createTableProvider(linked: LinkedDataset, access: RowAccess = OPEN_ROWS): TableProvider {
  const { dataset } = linked;
  const datasetFields = listFields(dataset);
  const fields = datasetFields.map(toPlainField);
  const mainDateField = getMainDateField(dataset);
  const mainDate = mainDateField ? toPlainField(mainDateField) : null;
  const renames = listFieldRenames(dataset);
  const limits = access(linked, fields);

  /** Derives columns after dropping the rows outside `rows`, so that those leave no trace in them. */
  async function withRows<Result>(
    fieldNames: readonly string[],
    consume: TableConsumer<Result>,
    { rows, aggregateCount = 0 }: { rows?: Int32Array; aggregateCount?: number } = {},
  ): Promise<Result> {
    // Before `reserveMemory`, within which a looked-up table would wait for this one.
    const derivations = await resolveDependencies(linked, fieldNames, access);
    const names = [...derivations.keys()];
    const allRowsBytes = await estimateTableBytes(dataset, names);
    if (!rows) checkTableBytes(allRowsBytes);
    const stateBytes = Math.max(0, aggregateCount - 1) * dataset.rowCount * STATE_BYTES_PER_ROW;
    return reserveMemory(allRowsBytes + stateBytes, async () => {
      const stored = rows
        ? await loadVisibleTable(dataset, names, rows)
        : { byteCount: allRowsBytes, ...(await loadStoredTable(dataset, names)) };
      let { byteCount } = stored;
      const table = { rowCount: rows?.length ?? dataset.rowCount, fields, columns: new Map(stored.columns) };
      for (const [name, derivation] of derivations) {
        if (!derivation) continue;
        const column = await runInTimeSlices(computeInSteps(() => derivation.computeColumn(table)));
        if (column.type === 'text') checkTableBytes((byteCount += measureColumn(column).byteCount));
        table.columns.set(name, column);
      }
      return consume(table);
    });
  }

  /** Undefined for all rows. */
  async function findRowsWithin(appliedLimits: readonly RowLimit[]): Promise<Int32Array | undefined> {
    if (appliedLimits.length === 0) return undefined;
    return findVisibleRows(appliedLimits, (fieldNames) => withRows(fieldNames, (table) => table));
  }

  let ownRows: Promise<Int32Array | undefined> | undefined;
  const listVisibleRows = () => (ownRows ??= findRowsWithin(limits));

  const withTable: TableProvider['withTable'] = async (fieldNames, consume, aggregateCount) =>
    withRows(fieldNames, (table) => consume(applyValueOrder(table, datasetFields)), {
      rows: await listVisibleRows(),
      aggregateCount,
    });

  /** Undefined unless the runs' statistics describe the caller's rows of `field`. */
  const findWholeStoredField = ({ name }: Field) =>
    limits.length === 0 ? findField(dataset.fields, name) : undefined;

  async function loadProfile(field: Field): Promise<FieldProfile> {
    const stored = findWholeStoredField(field);
    const profile = stored?.type === 'number' && (await findStoredNumberProfile(dataset, stored));
    if (profile) return { ...field, ...profile };
    return withTable([field.name], (table) => runInTimeSlice(() => profileField(table, field)));
  }

  async function findFreeText(field: Field): Promise<CellCounts | null> {
    if (!hasType(field, 'text')) return null;
    const stored = findWholeStoredField(field);
    const counts = stored && (await findStoredFreeText(dataset, stored));
    if (counts !== undefined) return counts;
    const measures = await withTable([field.name], (table) =>
      runInTimeSlice(() => measureText(getColumn(table, field))),
    );
    return isFreeText(measures) ? { blankCount: measures.blankCount, valueCount: measures.valueCount } : null;
  }

  async function readCells(field: Field, rows: Int32Array): Promise<CellValue[]> {
    const stored = findField(dataset.fields, field.name);
    if (!stored) return withTable([field.name], (table) => readRows([getColumn(table, field)], rows).flat());
    const visibleRows = await listVisibleRows();
    return readStoredCells(dataset, stored, visibleRows ? rows.map((row) => visibleRows[row]!) : rows);
  }

  return {
    fields,
    renames,
    metrics: omitWholeTargets({ fields, mainDate, limits, metrics: listMetrics(dataset, renames) }),
    mainDate,
    limits,
    listFormulaFields: (fieldName) => listFormulaFields(dataset, fieldName).map(toPlainField),
    getRestriction: () => ({
      // The last limit is that of whoever reads the answer. Another's filters may name values hidden from them.
      filterLists: limits.at(-1)?.rules.map(({ filters }) => filters) ?? null,
      hasRestrictedSource: [...linked.sources.values()].some((source) =>
        hidesRows(createTableProvider(source, access).getRestriction()),
      ),
    }),
    loadTableWithin: async (fieldNames, otherLimits) =>
      withRows(fieldNames, (table) => applyValueOrder(table, datasetFields), {
        rows: await findRowsWithin([...limits, ...otherLimits]),
      }),
    loadTable: (fieldNames, prepare) =>
      withTable(fieldNames, async (table) => {
        if (prepare) await runInTimeSlices(prepare(table));
        return table;
      }),
    withTable,
    estimateBytes: (fieldNames) => estimateTableBytes(dataset, fieldNames),
    findFreeText,
    loadProfile,
    readCells,
    searchRows: (search) => {
      if (limits.length > 0) throw new DomainError('notOwner');
      return searchStoredRows(dataset, search);
    },
  };
}
