import { isDeepStrictEqual } from 'node:util';

import { findField } from '@core/datasets/fields';
import { formatMeasure } from '@core/metrics/measures';
import { type Filter, isRowFilter } from '@core/queries/filters';
import type { Query, QueryShape } from '@core/queries/query';
import type { Interval } from '@core/time/calendar';

import type { FilterSource } from '../metric-filters/bound-metric';
import { listWidgetMetrics } from '../metric-filters/widget-metrics';
import type { Predicate } from '../predicates';

/** An own filter such as "Year to date" on the field of the caller's period, and the window that it stands for. */
export function findToDateFilter(
  ownFilters: readonly Filter[],
  predicates: readonly Predicate[],
): { filter: Filter; window: Interval } | undefined {
  const period = predicates.find(({ isPeriod }) => isPeriod);
  if (!period) return undefined;
  const filter = ownFilters.find(
    ({ field, relative, exclude }) =>
      relative?.end === 'today' &&
      relative.count === 1 &&
      relative.unit !== 'day' &&
      !exclude &&
      findField([period.field], field),
  );
  return filter?.relative && { filter, window: { unit: filter.relative.unit, count: 1 } };
}

/** Whether a viewer can get the numbers of `query` under `filters` already, by filtering other widgets on open fields. */
async function isPublished(query: Query, filters: readonly Filter[], source: FilterSource): Promise<boolean> {
  if (query.shape !== 'chart') return false;
  const [openFields, widgets] = await Promise.all([source.getOpenFields(), source.readWidgets()]);
  const isOpen = ({ field }: { field: string }) => findField(openFields, field) !== undefined;
  const includesFilter = (list: readonly Filter[], filter: Filter) =>
    list.some((other) => isDeepStrictEqual(filter, other));
  const publishedFormulas = widgets
    .flatMap(listWidgetMetrics)
    .filter(
      ({ filters: publishedFilters = [] }) =>
        publishedFilters.every((filter) => includesFilter(filters, filter)) &&
        filters.every(
          (filter) => includesFilter(publishedFilters, filter) || (isRowFilter(filter) && isOpen(filter)),
        ),
    )
    .map(({ measure }) => formatMeasure(measure));
  return (
    query.dimensions.every(isOpen) && query.metrics.every((formula) => publishedFormulas.includes(formula))
  );
}

/**
 * `query` with a window in place of its own filter such as "Year to date", so that it follows the period into
 * earlier years. If that filter is what withholds those years' numbers from the caller, it stays.
 */
export async function liftToDateFilter<Shape extends QueryShape>(
  query: Query<Shape>,
  predicates: readonly Predicate[],
  source: FilterSource,
): Promise<Query<Shape>> {
  const toDate = query.window ? undefined : findToDateFilter(query.filters, predicates);
  if (!toDate) return query;
  const filters = query.filters.filter((filter) => filter !== toDate.filter);
  const canLift = source.canBuild || (await isPublished(query, filters, source));
  return canLift ? Object.assign({}, query, { filters, window: toDate.window }) : query;
}
