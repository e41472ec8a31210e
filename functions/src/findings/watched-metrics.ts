import type { Dashboard } from '@core/dashboards/dashboards';
import { type Field, findField } from '@core/datasets/fields';
import type { FindingSubject } from '@core/findings/findings';
import { formatMeasure, isPlainMeasure } from '@core/metrics/measures';
import type { GoodDirection, NamedMetric } from '@core/metrics/metrics';
import { type Filter, isMetricFilter } from '@core/queries/filters';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import {
  getComparison,
  listDimensionNames,
  showsMeasure,
  type WidgetDefinition,
} from '@core/widgets/widgets';
import { group, sort } from 'd3-array';
import { hash } from 'ohash';

import { checkWidgetTarget } from '../access/target-limits';
import type { DateField } from '../engine/charts/date-scope';
import { hasType } from '../engine/table';
import type { DataSource } from '../queries/data-source';
import { skipIfBroken } from './skip-if-broken';

export interface AuthorizedDashboard {
  dashboard: Dashboard;
  sources: DataSource[];
}

/** A number that dashboards show, and that the caller could follow over time on one of them. */
export interface WatchedMetric {
  /** Equal for the same formula on the same rows and date, whatever it is called. */
  key: string;
  subject: FindingSubject;
  formula: string;
  named: NamedMetric | undefined;
  goodDirection: GoodDirection;
  /** A KPI's own target, if it is for the latest complete period. */
  widgetTarget: number | undefined;
  source: DataSource;
  openFields: Field[];
  dateField: DateField;
  ownFilters: Filter[];
  /** The dashboard's default filters, except those on dates. */
  defaultFilters: Filter[];
  dashboards: Dashboard[];
}

function findDateField({ options, dimension }: WidgetDefinition, { fields, mainDate }: DataSource) {
  return [options.dateField, dimension, mainDate?.name]
    .flatMap((name) => (name ? (findField(fields, name) ?? []) : []))
    .find((field) => hasType(field, 'date'));
}

/** The title of a KPI or of a plain chart over time names its measure. Any other also names its groups. */
function getMeasureTitle(widget: WidgetDefinition, dateField: DateField): string {
  const isPlain = listDimensionNames(widget).every((name) => findField([dateField], name));
  const { window, transform } = widget.options;
  return showsMeasure(widget) && isPlain && !window && !transform ? widget.title : '';
}

/** Under any date range, or without a comparison, the author may have meant the target for another span. */
function getWidgetTarget(widget: WidgetDefinition, source: DataSource, dateField: DateField) {
  if (checkWidgetTarget(widget, source).omitsWidgetTarget) return undefined;
  const hasDateRange =
    widget.options.window !== undefined ||
    widget.localFilters.some(({ field }) => findField([dateField], field)) ||
    source.defaultFilters.some(({ field }) => field.type === 'date');
  return hasDateRange || getComparison(widget) === 'none' ? undefined : widget.options.target;
}

async function listWidgetUses(
  widget: WidgetDefinition,
  source: DataSource,
  dashboard: Dashboard,
): Promise<WatchedMetric[]> {
  const openFields = await source.getOpenFields();
  const dateField = findDateField(widget, source);
  const ownFilters = widget.localFilters;
  // The values that pass a metric filter depend on the period, so its rows form no series.
  if (!dateField || !findField(openFields, dateField.name) || ownFilters.some(isMetricFilter)) return [];

  const defaultFilters = source.defaultFilters
    .filter(({ field }) => field.type !== 'date')
    .map(({ filter }): Filter => ({ ...filter, scope: 'local' }));
  return listWidgetMeasures(widget).map(({ measure, format, goodDirection }) => {
    const formula = formatMeasure(measure);
    const named = isPlainMeasure(measure) ? undefined : findField(source.metrics, measure.metric);
    const title = named ? '' : getMeasureTitle(widget, dateField);
    return {
      key: hash([
        source.stamp.datasetId,
        named?.formula ?? formula,
        dateField.name,
        ownFilters,
        defaultFilters,
      ]),
      subject: { title, measure, ...(format && { format }), ...(goodDirection && { goodDirection }) },
      formula,
      named,
      goodDirection: goodDirection ?? named?.goodDirection ?? 'up',
      widgetTarget: getWidgetTarget(widget, source, dateField),
      source,
      openFields,
      dateField,
      ownFilters,
      defaultFilters,
      dashboards: [dashboard],
    };
  });
}

async function listSourceUses(source: DataSource, dashboard: Dashboard): Promise<WatchedMetric[]> {
  const widgets = await source.readWidgets();
  const uses = await Promise.all(
    widgets.map((widget) => skipIfBroken(listWidgetUses(widget, source, dashboard))),
  );
  return uses.flatMap((ofWidget) => ofWidget ?? []);
}

/** The use through which most can be said of the metric, with the dashboards of all `uses`. */
function mergeUses(uses: readonly WatchedMetric[], filters: readonly Filter[]): WatchedMetric {
  const ranked = sort(
    uses,
    ({ openFields }) => filters.filter(({ field }) => !findField(openFields, field)).length,
    ({ named, widgetTarget }) => !named?.target && widgetTarget === undefined,
    ({ named, subject }) => !named && !subject.title,
    ({ openFields }) => -openFields.length,
  );
  return { ...ranked[0]!, dashboards: [...new Set(ranked.flatMap(({ dashboards }) => dashboards))] };
}

/** The distinct metrics of `dashboards`: those of favourites first, then those on the most dashboards. */
export async function listWatchedMetrics(
  dashboards: readonly AuthorizedDashboard[],
  { filters, favoriteIds }: { filters: readonly Filter[]; favoriteIds: readonly string[] },
): Promise<WatchedMetric[]> {
  const uses = await Promise.all(
    dashboards.flatMap(({ dashboard, sources }) =>
      sources.map((source) => listSourceUses(source, dashboard)),
    ),
  );
  return sort(
    Array.from(group(uses.flat(), ({ key }) => key).values(), (ofMetric) => mergeUses(ofMetric, filters)),
    (metric) => !metric.dashboards.some(({ id }) => favoriteIds.includes(id)),
    (metric) => -metric.dashboards.length,
  );
}
