import { type BaseType, type Field, findField, getBaseType } from '@core/datasets/fields';
import { isPlainMeasure } from '@core/metrics/measures';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import { listColumnNames } from '@core/widgets/types/table';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { hasDimension, mergeOptions, showsRows, type WidgetDefinition } from '@core/widgets/widgets';

/** One use of a field by a definition. */
export interface FieldReference {
  role:
    | 'dimension'
    | 'measure'
    | 'denominator'
    | 'splitBy'
    | 'innerDimension'
    | 'columnDimension'
    | 'cohortField'
    | 'dateField'
    | 'column'
    | 'rowSort'
    | 'filter';
  name: string;
  /** Undefined if any type will do. */
  type?: BaseType;
}

function listFieldReferences(definition: WidgetDefinition): FieldReference[] {
  const { dimension, localFilters, options } = definition;
  const references: FieldReference[] = [];
  const addReference = (role: FieldReference['role'], name: string | null | undefined, type?: BaseType) => {
    const isListed = references.some((other) => other.role === role && other.name === name);
    if (name && !isListed) references.push({ role, name, type });
  };

  if (hasDimension(definition)) addReference('dimension', dimension);
  const plainMeasures = listWidgetMeasures(definition)
    .map(({ measure }) => measure)
    .filter(isPlainMeasure);
  for (const { field, aggregation, denominator } of plainMeasures) {
    addReference(
      'measure',
      field,
      AGGREGATION_TRAITS[aggregation].precision === 'integer' ? undefined : 'number',
    );
    if (aggregation === 'ratio') addReference('denominator', denominator, 'number');
  }
  addReference('innerDimension', options.innerDimension?.field);
  addReference('columnDimension', options.columnDimension?.field);
  addReference('splitBy', options.splitBy);
  addReference('cohortField', options.cohortField, 'date');
  addReference('dateField', options.dateField, 'date');
  for (const name of showsRows(definition) ? listColumnNames(definition) : []) addReference('column', name);
  addReference('rowSort', options.rowSort?.field);
  for (const { field, type } of localFilters) addReference('filter', field, type && getBaseType(type));
  return references;
}

/** The uses of a field that `fields` lacks or has with another type, as after a change of dataset. */
export function listFieldMismatches(
  definition: WidgetDefinition,
  fields: readonly Field[],
): FieldReference[] {
  return listFieldReferences(definition).filter(({ name, type }) => {
    const field = findField(fields, name);
    return !field || (type !== undefined && field.type !== type);
  });
}

/** The definition without that use of the field. Null if it needs another field in its place. */
export function removeReference(
  definition: WidgetDefinition,
  { role, name }: FieldReference,
): WidgetDefinition | null {
  switch (role) {
    case 'dimension':
    case 'columnDimension':
    case 'measure':
    case 'denominator':
      return null;
    case 'splitBy':
    case 'innerDimension':
    case 'cohortField':
    case 'dateField':
    case 'rowSort':
      return mergeOptions(definition, { [role]: undefined });
    case 'column': {
      const columns = listColumnNames(definition).filter((column) => column !== name);
      // Without columns, a table would fall back to `dimension` and `measure`.
      return mergeOptions({ ...definition, dimension: null, measure: null }, { columns });
    }
    case 'filter':
      return { ...definition, localFilters: definition.localFilters.filter(({ field }) => field !== name) };
  }
}
