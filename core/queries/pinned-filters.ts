// A caller's filter applies to every dataset that has a field of its name, so no single id can stand for it.
// While it is stored, `field` counts as an id, except in the datasets for which `fieldIds` pins another.
import {
  createIdMapper,
  createNameMapper,
  type FieldRename,
  type RenamesByDataset,
} from '../datasets/field-references';
import { type Field, findField, findFieldById } from '../datasets/fields';
import type { Filter, MetricDefinition, MetricReference } from './filters';
import { getMetricKey, mapFilterMetric, mapMetricDefinition } from './metric-filters';
import { isPeriodFilter } from './period-filters';

const NO_FIELD = '';

/** `filter` with the pin that `getFieldId` gives for each of `datasetIds` that has none yet. */
function addPins(
  filter: Filter,
  datasetIds: Iterable<string>,
  getFieldId: (datasetId: string) => string | undefined,
): Filter {
  const pins = Array.from(datasetIds).flatMap((datasetId) => {
    const fieldId = getFieldId(datasetId);
    return fieldId === undefined ? [] : [[datasetId, fieldId] as const];
  });
  return pins.length === 0
    ? filter
    : { ...filter, fieldIds: { ...Object.fromEntries(pins), ...filter.fieldIds } };
}

function getMetricIds(metric: MetricReference, renames: readonly FieldRename[] = []): MetricDefinition {
  return metric.ids ?? mapMetricDefinition(metric, createIdMapper(renames));
}

function pinMetric(metric: MetricReference, renames: RenamesByDataset): MetricReference {
  if (metric.ids || !metric.datasetId) return metric;
  const ids = getMetricIds(metric, renames.get(metric.datasetId));
  return getMetricKey(ids) === getMetricKey(metric) ? metric : { ...metric, ids };
}

function restoreMetric(stored: MetricReference, renames: RenamesByDataset): MetricReference {
  if (!stored.datasetId) return stored;
  const ids = getMetricIds(stored);
  const current = mapMetricDefinition(ids, createNameMapper(renames.get(stored.datasetId)));
  return getMetricKey(current) === getMetricKey(stored) ? stored : { ...stored, ...current, ids };
}

/** The definition of `metric` under the current names in its dataset. */
export function resolveMetricNames(
  metric: MetricReference,
  renames: readonly FieldRename[],
): MetricDefinition {
  return mapMetricDefinition(getMetricIds(metric, renames), createNameMapper(renames));
}

/** Before filters are stored: ties each to the fields that have its name now. */
export function pinFilters(filters: readonly Filter[], renames: RenamesByDataset): Filter[] {
  return filters.map((filter) =>
    addPins(
      mapFilterMetric(filter, (metric) => pinMetric(metric, renames)),
      renames.keys(),
      (datasetId) => {
        const ofDataset = renames.get(datasetId) ?? [];
        const isFormerName = findFieldById(ofDataset, filter.field) !== undefined;
        return findField(ofDataset, filter.field)?.id ?? (isFormerName ? NO_FIELD : undefined);
      },
    ),
  );
}

/** The current name of the fields that `filter` is pinned to in `datasetIds`. */
function getCurrentName(filter: Filter, renames: RenamesByDataset, datasetIds: readonly string[]): string {
  const fields = datasetIds.flatMap((datasetId): FieldRename[] => {
    const id = filter.fieldIds?.[datasetId];
    return id ? [findFieldById(renames.get(datasetId) ?? [], id) ?? { id, name: id }] : [];
  });
  const existingFields = fields.filter(({ isDeleted }) => !isDeleted);
  const field =
    findField(existingFields, filter.field) ??
    existingFields.find(({ id, name }) => id !== name) ??
    existingFields[0];
  return field?.name ?? filter.field;
}

/** After filters are read: keeps each on the fields that it was stored for, under their name in `datasetIds`. */
export function restoreFilters(
  filters: readonly Filter[],
  renames: RenamesByDataset,
  datasetIds: readonly string[],
): Filter[] {
  return filters.map((stored) => {
    const filter = addPins(
      mapFilterMetric(stored, (metric) => restoreMetric(metric, renames)),
      renames.keys(),
      (id) => findFieldById(renames.get(id) ?? [], stored.field)?.id,
    );
    const name = getCurrentName(filter, renames, datasetIds);
    return name === stored.field
      ? filter
      : { ...addPins(filter, datasetIds, () => stored.field), field: name };
  });
}

/**
 * `filters` under the names that their fields have in one dataset. An unpinned filter may also use the name that
 * a field was created with, as long as no other field has it. A period applies to `mainDate`, and loses its scope:
 * unlike a drill by a field's name, a drill into a period moves the reporting period.
 */
export function resolveFilters(
  filters: readonly Filter[],
  datasetId: string,
  renames: readonly FieldRename[],
  mainDate: Field | null,
): Filter[] {
  const [toName, toId] = [createNameMapper(renames), createIdMapper(renames)];
  return filters.map((filter) => {
    if (mainDate && isPeriodFilter(filter)) return { ...filter, field: mainDate.name, scope: undefined };
    return { ...filter, field: toName(filter.fieldIds?.[datasetId] ?? toId(filter.field)) };
  });
}
