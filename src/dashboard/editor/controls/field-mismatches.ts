import { type BaseType, type Field, findField, getBaseType } from '@core/datasets/fields';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import { listColumnNames } from '@core/widgets/types/table';
import {
  hasDimension,
  mergeOptions,
  showsMeasure,
  showsRows,
  type WidgetDefinition,
} from '@core/widgets/widgets';

/** One use of a field by a definition. */
export interface FieldReference {
  role: 'dimension' | 'measure' | 'denominator' | 'splitBy' | 'dateField' | 'column' | 'rowSort' | 'filter';
  name: string;
  /** Undefined if any type will do. */
  type?: BaseType;
}

function listFieldReferences(definition: WidgetDefinition): FieldReference[] {
  const { dimension, measure, aggregation, localFilters, options } = definition;
  const references: FieldReference[] = [];
  const addReference = (role: FieldReference['role'], name: string | null | undefined, type?: BaseType) => {
    if (name) references.push({ role, name, type });
  };

  const isCount = AGGREGATION_TRAITS[aggregation].precision === 'integer';
  if (hasDimension(definition)) addReference('dimension', dimension);
  if (showsMeasure(definition)) addReference('measure', measure, isCount ? undefined : 'number');
  if (aggregation === 'ratio') addReference('denominator', options.denominator, 'number');
  addReference('splitBy', options.splitBy);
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
    case 'measure':
    case 'denominator':
      return null;
    case 'splitBy':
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
