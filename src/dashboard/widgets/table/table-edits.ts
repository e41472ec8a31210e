import { type Field, findField } from '@core/datasets/fields';
import { listColumnNames } from '@core/widgets/types/table';
import { mergeOptions, type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import type { DatasetProfile } from '../../proposals/widget-defaults';

const DEFAULT_COLUMN_COUNT = 5;

export function createDefaultTable({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const columns = fields.slice(0, DEFAULT_COLUMN_COUNT).map(({ name }) => name);
  return widgetDefinitionSchema.parse({ type: 'table', datasetId, options: { columns } });
}

/** The table's columns that `fields` has. */
export function getTableColumns(definition: WidgetDefinition, fields: readonly Field[]): Field[] {
  return listColumnNames(definition).flatMap((name) => findField(fields, name) ?? []);
}

/** Also removes a row order whose column is gone. */
export function changeColumns(definition: WidgetDefinition, columns: readonly Field[]): WidgetDefinition {
  const { rowSort } = definition.options;
  return mergeOptions(
    { ...definition, dimension: null, measure: null },
    {
      columns: columns.map(({ name }) => name),
      rowSort: rowSort && findField(columns, rowSort.field) ? rowSort : undefined,
    },
  );
}
