import { screen } from '@testing-library/react-native';

import { createInMemoryServer } from '@test/app/dashboard/in-memory-server';
import { createWidgetDocuments, renderDashboard } from '@test/app/dashboard/render-dashboard';
import { createTable } from '@test/engine/support/run-widget';
import { WEEKLY_FIELD_TYPES, WEEKLY_ROWS } from '@test/support/weekly-orders';

import { pressControl } from '../../components/datasets/support';

export function createQueryHandler({ definitions = [], rows = WEEKLY_ROWS } = {}) {
  return createInMemoryServer({
    table: createTable(WEEKLY_FIELD_TYPES, rows),
    widgets: createWidgetDocuments(definitions),
    today: '2026-06-15',
    dataUpdatedAt: Date.UTC(2026, 5, 15, 12),
  });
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
