import { sort } from 'd3-array';

import type { Filter } from '@core/queries/filters';
import type { WaterfallResult, WaterfallStep, WaterfallValues } from '@core/queries/waterfall';
import { getChange } from '@core/trend/change';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import type { WidgetDefinition } from '@core/widgets/widgets';
import type { Sentence } from '@core/wording/sentence';

import { createLabelFilter } from '@/utils/group-filters';

import { createMetricPresenter } from '@core/wording/metric-presenter';
import { getRangeName, getRangeNames } from '@core/wording/range-names';
import { describeMissingTarget, getTargetNoun } from '@core/wording/target-wording';
import { formatCategoryLabel, type Wording } from '@core/wording/value-presenter';
import { removeCellResidue } from '../../charts/chart-export';
import type { ChartTableContent } from '../../charts/chart-table';
import type { MarkSelection } from '../../hooks/use-mark-actions';

function getDifference({ current, base }: WaterfallValues): number {
  return getChange(current, base)!.difference;
}

function listBaseNotes(
  { comparison, target, currentDays, today }: WaterfallResult,
  { t, formatters }: Wording,
) {
  const notes = [
    comparison?.partial
      ? t('kpi.partialNote')
      : comparison?.dayCounts && t('kpi.lengthNote', comparison.dayCounts),
    target && currentDays && getRangeName(currentDays, today, formatters),
    target?.isProrated && t('notes.prorated', { ns: 'metrics' }),
  ];
  return notes.flatMap((note) => (note ? note.replace(/\.$/, '') : []));
}

/** Words and formats one waterfall, so that its bars, tooltips, table and file agree. */
export function createWaterfallPresenter(
  widget: WidgetDefinition,
  result: WaterfallResult,
  wording: Wording,
) {
  const { t, formatters } = wording;
  const { total, steps, comparison, target, currentDays } = result;
  const [dimension] = result.dimensions;
  const metric = createMetricPresenter(listWidgetMeasures(widget)[0]!, result.metric, wording);
  const names = comparison
    ? getRangeNames(comparison, result.today, formatters)
    : { previous: getTargetNoun({ t, result: { target } }), current: t('actual', { ns: 'crosstabs' }) };
  const peers = total ? [total.base, total.current] : [];

  const getName = (step: WaterfallStep) => formatCategoryLabel(step, dimension, t, formatters);

  function formatDifference(values: WaterfallValues, isExact = false): string {
    const difference = getDifference(values);
    const amount = isExact
      ? metric.formatExact(Math.abs(difference))
      : metric.formatMagnitude(difference, peers);
    const sign = difference > 0 ? '+' : '−';
    return (
      (difference === 0 ? '' : sign) +
      (metric.format.style === 'percent' ? metric.formatPoints(100 * difference) : amount)
    );
  }

  function summarize(values: WaterfallValues): Sentence {
    const emphasis = formatDifference(values);
    const overall = t('waterfall.overall', {
      ns: 'plots',
      measure: metric.name,
      difference: emphasis,
      base: names.previous,
    });
    const getSize = (step: WaterfallStep) => Math.abs(getDifference(step));
    const [largest, next] = sort(
      steps.filter(({ other }) => !other),
      (step) => -getSize(step),
    );
    if (!largest || !next || getSize(largest) === getSize(next)) return { text: overall, emphasis };
    return {
      text: `${overall} ${t('waterfall.largest', { ns: 'plots', name: getName(largest), difference: formatDifference(largest) })}`,
      emphasis,
    };
  }

  function getTable(): ChartTableContent {
    const toRow = (name: string, values: WaterfallValues) =>
      [name, values.base, values.current, getDifference(values)].map(removeCellResidue);
    return {
      columns: [
        { name: dimension.name, type: 'text' },
        ...[names.previous, names.current, t('waterfall.difference', { ns: 'plots' })].map((name) => ({
          ...metric.column,
          name,
        })),
      ],
      rows: [
        ...steps.map((step) => toRow(getName(step), step)),
        ...(total ? [toRow(t('total', { ns: 'crosstabs' }), total)] : []),
      ],
    };
  }

  /** A drill-down keeps the dashboard's period, and so the base. Rows and breakdowns are of the current days. */
  function selectStep(step: WaterfallStep | undefined): MarkSelection {
    const furtherFilters: Filter[] = currentDays
      ? [
          {
            field: currentDays.field,
            type: 'date',
            op: 'between',
            values: [currentDays.from, currentDays.to],
            scope: 'drill',
          },
        ]
      : [];
    if (!step) return { hasRows: true, drillFilters: [], furtherFilters };
    return {
      hasRows: step.rowCount > 0,
      group: step,
      drillFilters: [createLabelFilter(dimension, step, steps)],
      furtherFilters,
    };
  }

  return {
    metric,
    names,
    getName,
    getTable,
    formatDifference,
    summarize,
    selectStep,
    formatTotal: (value: number) => metric.formatShort(value, peers),
    notes: [
      steps.length === 0 &&
        peers.some((value) => value !== 0) &&
        t('waterfall.notAdditive', { ns: 'plots', measure: metric.name, dimension: dimension.name }),
      ...listBaseNotes(result, wording),
    ],
    /** Why `total` is null. */
    describeMissingBase: () =>
      (target &&
        (target.value === null || target.missingFields.length > 0) &&
        describeMissingTarget({ t, result: { target: { ...target, value: null } } })) ||
      t('waterfall.noBaseHint', { ns: 'plots' }),
    describeValues: (title: string, values: WaterfallValues) => ({
      title,
      valueText: formatDifference(values, true),
      rows: [
        { label: names.previous, valueText: metric.formatExact(values.base) },
        { label: names.current, valueText: metric.formatExact(values.current) },
        {
          label: t('waterfall.difference', { ns: 'plots' }),
          change: metric.describeChange(values.current, values.base),
        },
      ],
    }),
  };
}
