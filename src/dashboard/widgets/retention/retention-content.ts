import { range, sum } from 'd3-array';

import type { Cohort, RetentionResult } from '@core/queries/retention';
import type { Sentence } from '@core/wording/sentence';

import { createLabelFilter } from '@/utils/group-filters';

import type { Wording } from '@core/wording/value-presenter';
import type { ChartTableContent } from '../../charts/chart-table';
import type { HeatCell, HeatContent } from '../../charts/heat/heat-layout';
import type { MarkSelection } from '../../hooks/use-mark-actions';

interface RetentionCell extends HeatCell {
  cohort: Cohort;
  /** Periods since the cohort's own. */
  offset: number;
  /** The period in which its customers were counted. */
  period: Cohort;
}

const RATE_FORMAT = { style: 'percent', decimals: 1 } as const;

function getRate({ counts }: Cohort, offset: number): number | null {
  const count = counts[offset];
  return count === undefined || !counts[0] ? null : count / counts[0];
}

/** The first column holds each cohort's size. It and the partial periods take no part in the scale. */
export function createRetentionContent(
  { cohorts, dimensions: [{ grain }] }: RetentionResult,
  maxOffset: number,
  { formatters, t }: Wording,
): HeatContent<RetentionCell> {
  const cells = cohorts.flatMap((cohort, row) =>
    cohort.counts.slice(0, cohort.counts[0] ? maxOffset + 1 : 1).map((count, offset): RetentionCell => {
      const period = cohorts[row + offset]!;
      const rate = getRate(cohort, offset);
      return {
        row,
        column: offset,
        cohort,
        offset,
        period,
        isPartial: period.partial,
        value: offset === 0 || period.partial ? null : rate,
        text:
          offset === 0
            ? formatters.formatCompact(count, undefined, count < 10_000 && count >= 1_000 ? 2 : 3)
            : formatters.formatPercent(rate, 0),
      };
    }),
  );
  return {
    cells,
    rowLabels: cohorts.map(({ label }) => formatters.formatPeriod(label, grain)),
    columnLabels: [
      t('retention.size', { ns: 'plots' }),
      ...range(1, Math.min(cohorts.length, maxOffset + 1)).map(String),
    ],
    columnCycleLength: 1,
    hasLabelsAbove: true,
  };
}

/** The share of new customers who returned in the next period, over the cohorts for which both are complete. */
export function getReturnRate({ cohorts }: RetentionResult): number | null {
  const complete = cohorts.filter(
    (cohort, index) => !cohort.partial && cohorts[index + 1] && !cohorts[index + 1]!.partial,
  );
  const customerCount = sum(complete, ({ counts }) => counts[0]);
  return customerCount > 0 ? sum(complete, ({ counts }) => counts[1]) / customerCount : null;
}

export function summarizeRetention(result: RetentionResult, { t, formatters }: Wording): Sentence {
  const rate = getReturnRate(result);
  if (rate === null) return { text: t('retention.tooShort', { ns: 'plots' }) };
  const emphasis = formatters.formatPercent(rate);
  return {
    text: t(`retention.returned.${result.dimensions[0].grain}`, { ns: 'plots', rate: emphasis }),
    emphasis,
  };
}

export function describeRetentionCell(
  { dimensions: [{ grain }] }: RetentionResult,
  { cohort, offset, period }: RetentionCell,
  { t, formatters }: Wording,
) {
  const countText = formatters.formatCount(cohort.counts[offset]!);
  const details = {
    title: t('retention.cohort', {
      ns: 'plots',
      period: formatters.formatPeriod(cohort.label, grain, 'long'),
    }),
    note: period.partial && t('details.partial'),
  };
  if (offset === 0) return { ...details, valueText: countText, rows: [] };
  const valueText = t('retention.countOf', {
    ns: 'plots',
    part: countText,
    whole: formatters.formatCount(cohort.counts[0]!),
  });
  return {
    ...details,
    title: `${details.title}, +${offset}`,
    valueText: formatters.formatPercent(getRate(cohort, offset)),
    rows: [{ label: formatters.formatPeriod(period.label, grain), valueText }],
  };
}

/** Without a cohort field no filter can select a cohort, so a drill-down goes to the cell's period. */
export function selectRetentionCell(
  { dimensions: [dimension], cohortField }: RetentionResult,
  { cohort, offset, period }: RetentionCell,
): MarkSelection {
  const hasRows = cohort.counts[offset]! > 0;
  const periodFilters = [createLabelFilter(dimension, period, [])];
  if (!cohortField) return { hasRows, drillFilters: periodFilters, furtherFilters: null };
  return {
    hasRows,
    drillFilters: [createLabelFilter({ ...dimension, ...cohortField }, cohort, [])],
    furtherFilters: periodFilters,
  };
}

/** With `isExport`, periods stay ISO dates. */
export function getRetentionTable(
  { cohorts, dimensions: [{ name, grain }] }: RetentionResult,
  { t, formatters }: Wording,
  isExport = false,
): ChartTableContent {
  const offsets = range(1, cohorts.length);
  const getName = ({ label, partial }: Cohort) => {
    const period = formatters.formatPeriod(label, grain, 'long');
    return partial ? t('table.partialLabel', { label: period }) : period;
  };
  return {
    columns: [
      { name, type: isExport ? 'date' : 'text' },
      { name: t('retention.size', { ns: 'plots' }), type: 'number', format: { style: 'number' } },
      ...offsets.map((offset) => ({
        name: `${t(`grain.${grain}`, { ns: 'common' })} ${offset}`,
        type: 'number' as const,
        format: RATE_FORMAT,
      })),
    ],
    // A rate so far would read as a fall, and a table cannot mark a single cell.
    rows: cohorts.map((cohort, row) => [
      isExport ? cohort.label : getName(cohort),
      cohort.counts[0]!,
      ...offsets.map((offset) => (cohorts[row + offset]?.partial ? null : getRate(cohort, offset))),
    ]),
  };
}
