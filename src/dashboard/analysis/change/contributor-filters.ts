import { getGroupFilters } from '@/utils/group-filters';
import type { ChangeBreakdown, ChangeResult, Contributor } from '@core/api/analysis';
import { getFieldKey } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { mapFilterMetric } from '@core/queries/metric-filters';
import { isPeriodFilter } from '@core/queries/period-filters';
import type { Group } from '@core/queries/results';
import { mergeOptions } from '@core/widgets/widgets';

import type { RowSelection } from '@/dashboard/widget-actions';

import { getWidgetRowScope, type RowScope } from '../rows/row-scope';

const PERIODS = ['previous', 'current'] as const;

export function toGroup({ label, otherCount, current }: Contributor): Group {
  return { label, value: current, rowCount: 0, ...(otherCount !== undefined && { other: true }) };
}

export function getContributorFilters(
  { field, contributors }: ChangeBreakdown,
  contributor: Contributor,
): Filter[] {
  return getGroupFilters({ dimension: field, groups: contributors.map(toGroup) }, toGroup(contributor));
}

/** Makes the metric filters among `filters` pick the values that they picked while `dateRanges` applied. */
function narrowMetricFilters(filters: readonly Filter[], dateRanges: readonly Filter[]): Filter[] {
  return filters.map((filter) =>
    filter.condition?.kind === 'inactive'
      ? filter
      : mapFilterMetric(filter, (metric) => ({
          ...metric,
          ids: undefined,
          filters: [...(metric.filters ?? []), ...dateRanges],
        })),
  );
}

/**
 * The rows behind a change. As on the server, each period replaces the date ranges of the view and of the
 * widget itself, which would otherwise hide the earlier period.
 */
export function getChangeRowScope(
  { widget, filters, groupFilters, metricIndex }: RowSelection,
  change: Pick<ChangeResult, 'dateField' | 'periodField' | 'previous' | 'current'>,
  periodNames: Record<(typeof PERIODS)[number], string>,
  contributorFilters: readonly Filter[],
): RowScope {
  const isRetained = ({ field, op, exclude }: Filter) =>
    op !== 'between' || exclude === true || getFieldKey(field) !== getFieldKey(change.dateField);
  const isOnMainDate = change.dateField === change.periodField;
  const undatedWidget = isOnMainDate ? mergeOptions(widget, { window: undefined }) : widget;
  const viewFilters = [...filters, ...groupFilters].map((filter) =>
    isOnMainDate && isPeriodFilter(filter) ? { ...filter, field: change.dateField } : filter,
  );
  const viewRanges = viewFilters.filter((filter) => !isRetained(filter) && filter.scope !== 'drill');
  const ownRanges = [...viewRanges, ...widget.localFilters.filter((filter) => !isRetained(filter))];
  const localFilters = narrowMetricFilters(widget.localFilters.filter(isRetained), ownRanges);
  const rowFilters = [
    ...narrowMetricFilters(viewFilters.filter(isRetained), viewRanges),
    ...contributorFilters,
  ];
  return {
    ...getWidgetRowScope({ ...undatedWidget, localFilters }, rowFilters, metricIndex),
    periods: PERIODS.map((period) => ({
      name: periodNames[period],
      filter: {
        field: change.dateField,
        type: 'date',
        op: 'between',
        values: [change[period].from, change[period].to],
        scope: 'drill',
      },
    })),
  };
}
