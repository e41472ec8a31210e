import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { queryRequestSchema } from '@core/api/queries';
import { parseIsoDate } from '@core/time/calendar';
import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { queryChange } from '@server/queries/handlers/change';
import { queryFormula } from '@server/queries/handlers/formula';
import { groupDimensions } from '@server/engine/composite-groupings';
import { createScanCache } from '@server/engine/memoize';
import { queryRows, queryWidget } from '@server/queries/handlers/widget';
import { renderDashboard } from '@test/app/dashboard/render-dashboard';
import { createTable } from '@test/engine/support/run-widget';
import { WEEKLY_FIELD_TYPES, WEEKLY_ROWS } from '@test/support/weekly-orders';

import { pressControl } from '../../components/datasets/support';

const HANDLERS = { widget: queryWidget, rows: queryRows, change: queryChange, formula: queryFormula };
const SUM_OF_AMOUNT = { datasetId: 'orders', measure: 'amount', aggregation: 'sum' };

// A tooltip opens only once its anchor is measured, and Jest performs no layout.
View.prototype.measure = (onMeasure) => onMeasure(0, 0, 100, 44, 0, 0);

/** Answers requests with the server's own handlers, over `rows` in memory. */
export function createQueryHandler({ definitions = [], rows = WEEKLY_ROWS } = {}) {
  const table = createTable(WEEKLY_FIELD_TYPES, rows);
  const { fields } = table;
  const source = {
    dataset: { fields, calculatedFields: [] },
    stamp: { datasetId: 'orders', datasetVersion: 1, dataUpdatedAt: Date.UTC(2026, 5, 15, 12) },
    calendar: { today: parseIsoDate('2026-06-15'), weekStart: 'monday' },
    fields,
    canBuild: true,
    getOpenFields: async (names) => fields.filter(({ name }) => names?.includes(name) ?? true),
    loadTable: async () => table,
  };
  const getStoredDefinition = (widgetId) =>
    widgetDefinitionSchema.parse({ ...SUM_OF_AMOUNT, ...definitions[Number(widgetId.split('_')[1])] });

  return (request) => {
    if (request.kind === 'facets') return { datasets: [source.stamp], fields, facets: [] };
    return HANDLERS[request.kind](queryRequestSchema.parse(request), {
      scans: createScanCache(),
      shareDimension: async (column) => groupDimensions([column]),
      authorizeDataset: async () => source,
      authorizeWidget: async ({ widget, widgetId }) => ({
        source,
        definition: widget ?? getStoredDefinition(widgetId),
      }),
    });
  };
}

/** A dashboard of one widget. `beforeQuery` may throw. */
export function renderWidget(definition, { rows, beforeQuery, ...options } = {}) {
  const handleQuery = createQueryHandler({ definitions: [definition], rows });
  const answerQuery = (request) => {
    beforeQuery?.(request);
    return handleQuery(request);
  };
  return renderDashboard([definition], [], { answerQuery, ...options });
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl(name);
}

export function listControlLabels(role, name) {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}
