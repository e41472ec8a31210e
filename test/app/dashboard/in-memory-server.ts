import { queryRequestSchema } from '@core/api/queries';
import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { createScanCache } from '@server/engine/memoize';
import { profileField } from '@server/engine/profile';
import { queryChange } from '@server/queries/handlers/change';
import { queryFormula } from '@server/queries/handlers/formula';
import { queryRows } from '@server/queries/handlers/rows';
import { querySummary } from '@server/queries/handlers/summary';
import { queryWidget } from '@server/queries/handlers/widget';
import { createScope } from '@test/engine/support/run-widget';

const HANDLERS = {
  widget: queryWidget,
  rows: queryRows,
  change: queryChange,
  formula: queryFormula,
  query: querySummary,
};

/** Returns a function that answers one request with the server's own handlers, over `table` as dataset `orders`. */
export function createInMemoryServer({ table, widgets, today, dataUpdatedAt }) {
  const { fields } = table;
  const source = {
    ...createScope(table, { today }),
    listFormulaFields: () => fields,
    stamp: { datasetId: 'orders', datasetVersion: 1, dataUpdatedAt },
    renames: [],
    limits: [],
    canBuild: true,
    getOpenFields: async (names) => fields.filter(({ name }) => names?.includes(name) ?? true),
    loadTable: async () => table,
    withTable: async (_fieldNames, consumeTable) => consumeTable(table),
    estimateBytes: async () => 0,
    findFreeText: async () => null,
    loadProfile: async (field) => profileField(table, field),
  };

  return (request) => {
    if (request.kind === 'facets') return { datasets: [source.stamp], fields, facets: [] };
    return HANDLERS[request.kind](queryRequestSchema.parse(request), {
      scans: createScanCache(),
      authorizeDataset: async () => source,
      authorizeWidget: async ({ widget, widgetId }) => ({
        source,
        definition: widget ?? widgetDefinitionSchema.parse(widgets.find(({ id }) => id === widgetId)),
      }),
    });
  };
}
