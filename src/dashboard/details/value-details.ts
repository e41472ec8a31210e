import type { Icon } from '@tabler/icons-react-native';

import type { Group } from '@core/queries/results';
import { parseIsoDate } from '@core/time/calendar';

import { getMeasureLabel, isRowCount } from '@core/wording/measure-label';
import { getRangeName, getRangeNames } from '@core/wording/range-names';
import { getSeriesLayout } from '@core/wording/series-layout';
import { getGroupActual, listTargetRows } from '@core/wording/target-wording';
import type { ChangeDescription, WidgetPresenter } from '@core/wording/widget-presenter';
import { type ChartSeries, getBarSegments } from '../charts/chart-series';
import type { SwatchStyle } from '../charts/swatch';
import { isInGap, overlapsGap } from '../charts/trend-summary';
import { addForecastDetails } from '../forecast/forecast-wording';
import { getComparedValue } from '../groups';
import { getPeriodStep } from './period-step';

export interface ValueAction {
  label: string;
  icon: Icon;
  isDisabled?: boolean;
  onPress: () => void;
  /** Starts loading what `onPress` would show. */
  prefetch?: () => void;
}

export function prefetchActions(actions: readonly ValueAction[]): void {
  for (const { prefetch } of actions) prefetch?.();
}

interface DetailRow {
  label: string;
  valueText?: string;
  change?: ChangeDescription | null;
  swatch?: SwatchStyle;
}

/** The content of a tooltip. */
export interface ValueDetails {
  title: string;
  valueText: string;
  /** A caution about the value: unfinished, missing or unusual. */
  note?: string;
  rows: DetailRow[];
  actions: ValueAction[];
}

/** 52 weeks, up to a leap year. */
const YEAR_SHIFT_DAYS = { min: 364, max: 366 };

/** Names the base of a chart of periods: a year earlier, or else its dates. */
export function getPreviousLabel({ result, formatters, t }: WidgetPresenter): string {
  const { groups, timeline, today } = result;
  const { label, previousRange } = groups.filter((group) => group.previousRange).at(-1) ?? {};
  if (!label || !previousRange || !timeline?.previousRange) return '';
  const shiftDays = parseIsoDate(label) - parseIsoDate(previousRange.from);
  return shiftDays >= YEAR_SHIFT_DAYS.min && shiftDays <= YEAR_SHIFT_DAYS.max
    ? t('legend.previousYear')
    : getRangeName(timeline.previousRange, today, formatters);
}

function getPeriodNote({ result, t }: WidgetPresenter, group: Group): string | undefined {
  const { trend } = result;
  if (group.future) return t('details.future');
  if (isInGap(group, trend)) return t('details.gap');
  if (group.partial || overlapsGap(group, result)) return t('details.partial');
  const usualValue = trend?.usualValues[trend.unusual.indexOf(group.label ?? '')];
  if (usualValue === undefined || group.value === null) return undefined;
  return t(group.value > usualValue ? 'details.unusuallyHigh' : 'details.unusuallyLow');
}

function getRangeRows(
  presenter: WidgetPresenter,
  current: number | null,
  previous: Group['previous'],
): DetailRow[] {
  const { result, formatters, t } = presenter;
  if (!result.comparison || previous === undefined) return [];
  const names = getRangeNames(result.comparison, result.today, formatters);
  const change = presenter.describeChange(current, previous);
  return [
    { label: names.current, valueText: presenter.formatExact(current) },
    { label: names.previous, valueText: presenter.formatExact(previous) },
    ...(change ? [{ label: t('details.change'), change }] : []),
  ];
}

function getPeriodRows(presenter: WidgetPresenter, group: Group): DetailRow[] {
  const { widget, result, t } = presenter;
  const rows: DetailRow[] = [];
  const previousGroup = getPeriodStep(result, group)?.previousGroup;
  const change = presenter.describeChange(group.value, previousGroup?.value);
  if (previousGroup && change && widget.options.transform !== 'running-total') {
    rows.push({
      label: t('details.against', { period: presenter.formatGroupLabel(previousGroup, 'short') }),
      change,
    });
  }
  if (typeof group.previous === 'number' && group.previousRange && !result.split) {
    const label = getRangeName(group.previousRange, result.today, presenter.formatters);
    rows.push({ label, valueText: presenter.formatShort(group.previous) });
  }
  return rows;
}

function getCategoryRows(presenter: WidgetPresenter, group: Group): DetailRow[] {
  const { formatters, t } = presenter;
  return [
    ...getRangeRows(presenter, getComparedValue(group), group.previous),
    ...(group.share === undefined
      ? []
      : [{ label: t('details.share'), valueText: formatters.formatPercent(group.share) }]),
    ...(isRowCount(presenter.widget)
      ? []
      : [{ label: t('measures.rows'), valueText: formatters.formatCount(group.rowCount) }]),
  ];
}

function getSeriesRows(
  presenter: WidgetPresenter,
  group: Group,
  seriesList: readonly ChartSeries[],
): DetailRow[] {
  const { widget, result, formatters } = presenter;
  if (!result.split) return [];
  const index = result.groups.indexOf(group);
  const shares = getSeriesLayout(widget) === 'percent' ? getBarSegments(seriesList, index, 'percent') : [];
  return seriesList
    .filter((series) => series.isVisible)
    .map(({ key, label, color, symbol, values }) => {
      const share = shares.find((segment) => segment.key === key);
      return {
        label: share ? `${formatters.formatPercent(share.to - share.from, 0)} ${label}` : label,
        swatch: { color, symbol },
        valueText: presenter.formatExact(values[index] ?? null),
      };
    });
}

export function describeGroup(
  presenter: WidgetPresenter,
  group: Group,
  seriesList: readonly ChartSeries[],
  actions: ValueAction[],
): ValueDetails {
  const isPeriod = presenter.result.timeline && !group.other && group.label !== null;
  return addForecastDetails(presenter, group, {
    title: presenter.formatGroupLabel(group),
    valueText: presenter.formatExact(group.value),
    note: getPeriodNote(presenter, group),
    rows: [
      ...listTargetRows(presenter, getGroupActual(presenter, group), group.target),
      ...(isPeriod ? getPeriodRows(presenter, group) : getCategoryRows(presenter, group)),
      ...getSeriesRows(presenter, group, seriesList),
    ],
    actions,
  });
}

export function describeTotal(presenter: WidgetPresenter, actions: ValueAction[]): ValueDetails {
  const { widget, result, formatters, t } = presenter;
  const { comparison, yearComparison, target, total, rowCount } = result;
  return {
    title: getMeasureLabel(widget, t),
    valueText: presenter.formatExact(total),
    note: comparison?.partial
      ? t('kpi.partialNote')
      : comparison?.dayCounts && t('kpi.lengthNote', comparison.dayCounts),
    rows: [
      ...getRangeRows(presenter, comparison?.current.value ?? null, comparison?.previous.value),
      ...(yearComparison
        ? [
            {
              label: getRangeName(yearComparison.previous, result.today, formatters),
              valueText: presenter.formatExact(yearComparison.previous.value),
            },
          ]
        : []),
      ...listTargetRows(
        presenter,
        target?.actual ?? null,
        target,
        target?.hasUncoveredRows ? target.range : undefined,
      ),
      { label: t('measures.rows'), valueText: formatters.formatCount(rowCount) },
    ],
    actions,
  };
}
