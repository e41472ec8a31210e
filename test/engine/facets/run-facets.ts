import { facetsRequestSchema, valuesRequestSchema } from '@core/api/facets';
import { parseIsoDate } from '@core/time/calendar';
import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { answerFacetsRequest, answerValuesRequest } from '@server/engine/facets/answer-requests';
import { createScanCache } from '@server/engine/memoize';
import { compileOwnFilters } from '@server/engine/predicates';
import { runInTimeSlice } from '@server/platform/time-slices';

import { createFilterSource } from '../support/filter-source';

export const TODAY = '2024-03-05';

const calendar = { today: parseIsoDate(TODAY), weekStart: 'monday' };
const source = { dashboardId: 'dashboard' };

/** Each of `grants` is `{fieldNames, rowScope}`, with a filter list per widget; by default all is open. */
export function createFacetDataset(table, { grants = [{}], freeTextNames = [], ...options } = {}) {
  const { datasetId = 'orders', widgets = [] } = options;
  const createSource = (openNames) => createFilterSource(table, { ...options, openNames, today: TODAY });
  return {
    ...createSource(grants[0].fieldNames),
    widgets: widgets.map((widget) => widgetDefinitionSchema.parse({ datasetId, ...widget })),
    grants: grants.map(({ fieldNames, rowScope = [[]] }) => ({
      source: createSource(fieldNames),
      fields: table.fields.filter(({ name }) => fieldNames?.includes(name) ?? true),
      rowScope: rowScope.map((filters) => compileOwnFilters(filters, table.fields, calendar)),
    })),
    findFreeText: async ({ name }) => (freeTextNames.includes(name) ? {} : null),
  };
}

function createRuntime() {
  return { scans: createScanCache(), runInTimeSlice };
}

/** The result of a `facets` request, with `facets` keyed by field name. */
export async function runFacets(datasets, request = {}) {
  const parsed = facetsRequestSchema.parse({ kind: 'facets', source, includeSuggested: true, ...request });
  const result = await answerFacetsRequest(parsed, datasets, createRuntime());
  return { ...result, facets: Object.fromEntries(result.facets.map((facet) => [facet.name, facet])) };
}

export function runValues(datasets, request) {
  return answerValuesRequest(
    valuesRequestSchema.parse({ kind: 'values', source, ...request }),
    datasets,
    createRuntime(),
  );
}

export function listCounts({ values }) {
  return values.map(({ value, count }) => [value, count]);
}
