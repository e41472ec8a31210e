import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { createDailyRows, createTable, filterBetween, runWidget } from '@test/engine/support/run-widget';

import { createCrosstabPresenter } from '@/dashboard/crosstab/crosstab-presenter';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';

const TODAY = '2026-09-15';
const DOLLARS = { style: 'currency', currency: 'USD', decimals: 0 };

/** From July to August, North's daily amount rises by a tenth and South's falls by a fifth. */
export const SALES = createTable(
  { day: 'date', amount: 'number', profit: 'number', region: 'text', store: 'text' },
  [
    ...createDailyRows('2026-07-01', 31, 10_000).map((row) => [...row, 3000, 'North', 'Harbour']),
    ...createDailyRows('2026-08-01', 41, 11_000).map((row) => [...row, 4400, 'North', 'Harbour']),
    ...createDailyRows('2026-07-01', 31, 5000).map((row) => [...row, 1000, 'South', 'Market']),
    ...createDailyRows('2026-08-01', 41, 4000).map((row) => [...row, 1000, 'South', null]),
  ],
);
export const AUGUST = [filterBetween('day', '2026-08-01', '2026-08-31')];
export const AMOUNT = { measure: { field: 'amount', aggregation: 'sum' }, format: DOLLARS };
export const MARGIN = {
  measure: { field: 'profit', aggregation: 'ratio', denominator: 'amount' },
  format: { style: 'percent' },
};
export const BY_MONTH = { field: 'day', grain: 'month' };

/** A summary table of `SALES` by region, or a pivot if `options` has a `columnDimension`. */
export function presentCrosstab(options, filters = [], language = 'en') {
  const type = options.columnDimension ? 'pivot' : 'summary';
  const widget = widgetDefinitionSchema.parse({
    type,
    datasetId: 'sales',
    dimension: 'region',
    options: { measures: [AMOUNT], ...options },
  });
  const result = { ...runWidget(SALES, widget, { filters, today: TODAY }), today: TODAY, periodField: 'day' };
  return createCrosstabPresenter(widget, result, {
    t: i18n.getFixedT(language, 'charts'),
    formatters: getFormatters(language),
  });
}
