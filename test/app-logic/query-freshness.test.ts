import { expect, it } from 'vitest';

import { createPeriodFilter } from '@core/queries/period-filters';
import { DATE_PRESETS } from '@core/time/date-presets';

import { listUsedViewerFields } from '@/hooks/query-freshness';

const DASHBOARDS = [{ widgetIds: ['sales_0'], viewerFields: { orders: ['Region', 'Day'] } }];

it.each([
  ['an unfiltered widget', {}, []],
  ['a breakdown', { breakdownBy: 'REGION' }, [['region']]],
  ['a period', { filters: [createPeriodFilter(DATE_PRESETS.lastMonth)] }, [['day', 'region']]],
  ['a change', { kind: 'change' }, [['day', 'region']]],
])('the cache key of %s holds the open fields that can decide its answer', (_name, overrides, expected) => {
  const request = { kind: 'widget', widgetId: 'sales_0', ...overrides };
  expect(listUsedViewerFields(request, ['orders'], DASHBOARDS)).toEqual(expected);
});
