import { rankFields } from './field-ranking';
import { createChart, type DatasetProfile } from './widget-defaults';
import type { WidgetDefinition } from '@core/widgets/widgets';

/** With fewer categories than this, a histogram of the main measure is added. */
const MIN_BREAKDOWN_COUNT = 2;
const MAX_BREAKDOWN_COUNT = 3;
const MAX_MEASURE_KPI_COUNT = 3;
/** A histogram of fewer distinct values shows nothing that the KPI does not. */
const MIN_HISTOGRAM_VALUE_COUNT = 20;

/**
 * A first dashboard for a dataset: KPIs, a trend and the most telling breakdowns.
 * It has no table and no chart over an identifying field, so publishing it unread exposes no single row's values.
 */
export function proposeWidgets({ datasetId, fields }: DatasetProfile): WidgetDefinition[] {
  const { measures, timeAxes, categories } = rankFields(fields);
  const [measure] = measures;

  const kpis = measures
    .slice(0, MAX_MEASURE_KPI_COUNT)
    .map((field) => createChart('kpi', datasetId, { measure: field }));
  // KPIs are shown in pairs; the row count completes an odd one.
  if (kpis.length !== 2) kpis.push(createChart('kpi', datasetId, {}));

  const trends = timeAxes
    .slice(0, 1)
    .map((dimension) => createChart('line', datasetId, { measure, dimension }));

  const breakdowns = categories
    .slice(0, MAX_BREAKDOWN_COUNT)
    .map((dimension) => createChart('bar', datasetId, { measure, dimension }));
  if (
    measure &&
    measure.distinctCount >= MIN_HISTOGRAM_VALUE_COUNT &&
    breakdowns.length < MIN_BREAKDOWN_COUNT
  ) {
    breakdowns.push(createChart('bar', datasetId, { dimension: measure }));
  }

  return [...kpis, ...trends, ...breakdowns];
}
