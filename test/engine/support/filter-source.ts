import { widgetDefinitionSchema } from '@core/widgets/widgets';

import { createScope } from './run-widget';

/** A data source over `table` that hands out only the columns asked for. `openNames` makes the caller a viewer. */
export function createFilterSource(table, options = {}) {
  const { datasetId = 'orders', openNames, widgets = [], siblings = {}, ...overrides } = options;
  const pickColumns = (names) => ({
    ...table,
    columns: new Map(names.map((name) => [name, table.columns.get(name)])),
  });
  return {
    ...createScope(table, options),
    stamp: { datasetId },
    renames: [],
    canBuild: !openNames,
    getOpenFields: async () => table.fields.filter(({ name }) => openNames?.includes(name) ?? true),
    readWidgets: async () => widgets.map((widget) => widgetDefinitionSchema.parse({ datasetId, ...widget })),
    openSibling: async (id) => siblings[id] ?? null,
    loadTable: async (names) => pickColumns(names),
    withTable: async (names, consumeTable) => consumeTable(pickColumns(names)),
    ...overrides,
  };
}
