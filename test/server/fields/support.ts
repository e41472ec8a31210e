import { createDashboard, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';
import { serveHttpFunction, server } from '@test/support/server';

import { setUpDataset } from '../datasets/support';

/** `setUpDataset`, by default over `SMALL_ORDERS`, with shorthands for dashboards, queries and files. */
export async function setUpOrders(rows = SMALL_ORDERS.rows, options = { fields: SMALL_ORDERS.fields }) {
  const fixture = await setUpDataset(rows, options);
  const { analyst, workspaceId, datasetId, call } = fixture;

  /** Publishes a bar of amount by region. Returns a function that queries it as the viewer. */
  async function publishWidget(overrides = {}, viewerFields?) {
    const { widgetIds } = await createDashboard(analyst, workspaceId, {
      widgets: [createWidgetDefinition(datasetId, overrides)],
      ...(viewerFields && { viewerFields: { [datasetId]: viewerFields } }),
    });
    return (filters = []) => fixture.viewer.call('aggregate', { widgetId: widgetIds[0], filters });
  }

  /** Each group as its labels and then its values. */
  async function queryGroups(fieldNames, ...metrics) {
    const dimensions = fieldNames.map((field) => ({ field }));
    const result = await call('aggregate', { kind: 'query', dimensions, metrics });
    return result.rows.map(({ labels, values }) => [...labels, ...values]);
  }

  async function postCsv(lines, parameters = '') {
    const { key } = await call('createLoaderKey');
    const response = await fetch(
      `${await serveHttpFunction(server.load)}?datasetId=${datasetId}${parameters}`,
      {
        method: 'POST',
        headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'text/csv' },
        body: lines.join('\n'),
      },
    );
    return response.json();
  }

  return {
    ...fixture,
    publishWidget,
    queryGroups,
    postCsv,
    saveField: (name, changes = {}) => call('saveField', { name, ...changes }),
  };
}

export function getGroups({ groups }) {
  return Object.fromEntries(groups.map(({ label, value }) => [label, value]));
}
