import {
  type CrosstabCell,
  type CrosstabResult,
  isChangeCalculation,
  type Operands,
  type ResultColumn,
} from '@core/queries/crosstab';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import { describeMeasure } from '@core/wording/measure-description';
import { DEFAULT_CURRENCY, NO_VALUE, type NumberFormat } from '@core/wording/number-format';

import { getRangeName, getRangeNames } from '@core/wording/range-names';
import {
  type ChangeDescription,
  createValuePresenter,
  roundPoints,
  type Wording,
} from '@core/wording/value-presenter';

export interface CellText {
  text: string;
  tone?: ChangeDescription['tone'];
}

/** How a table writes its numbers: in full, compact, or compact and without their currency. */
export type Notation = 'exact' | 'short' | 'unitless';

const ALIGNED_PERCENT: NumberFormat = { style: 'percent', decimals: 1 };
/** A percentage below this would be printed as 0.0%. */
const MIN_ALIGNED_FRACTION = 0.0005;

export function hasPeriods({ dimensions, pivot }: CrosstabResult): boolean {
  return dimensions.concat(pivot?.dimension ?? []).some(({ grain }) => grain);
}

/** What the column shows of its metric, such as "vs Nov 2026". Periods have bases of their own, which a note names. */
function describeCalculation(
  result: CrosstabResult,
  column: ResultColumn,
  { t, formatters }: Wording,
): string {
  const { calculation, comparison, base = calculation, target, elapsedRange } = column;
  if (comparison && !hasPeriods(result)) {
    const isWholeSelection = comparison.basis === 'filter' && !comparison.partial;
    return t(
      isWholeSelection ? 'kpi.base' : 'kpi.ranges',
      getRangeNames(comparison, result.today, formatters),
    );
  }
  if (typeof base === 'object')
    return t('kpi.base', { previous: getRangeName(base, result.today, formatters) });
  const title = t(`calculations.${base === 'previous-year-weekdays' ? 'previous-year' : base}`, {
    ns: 'crosstabs',
    context: target?.kind === 'budget' ? 'budget' : undefined,
  });
  return elapsedRange ? t('toDate', { ns: 'crosstabs', title }) : title;
}

/** `peers` are values of the column that decide whether all of it is written in compact form. */
export function createColumnPresenter(
  result: CrosstabResult,
  index: number,
  entry: WidgetMeasure,
  peers: readonly number[],
  wording: Wording,
) {
  const { t, formatters } = wording;
  const column = result.columns[index]!;
  const { calculation } = column;
  const metric = result.metrics[column.metricIndex]!;
  const metricFormat = entry.format ?? metric.format ?? { style: 'number' };
  const isRate = metricFormat.style === 'percent';
  const isAligned = isRate && peers.some((peer) => Math.abs(peer) >= 0.01);
  const format = isAligned ? { ...ALIGNED_PERCENT, ...metricFormat } : metricFormat;
  const exactFormat = { ...format, exactDecimals: metric.exactDecimals };
  const goodDirection = entry.goodDirection ?? metric.goodDirection;
  const values = createValuePresenter({ format, exactFormat, goodDirection }, t, formatters);
  const measureName = describeMeasure(entry.measure, t);
  const title = calculation === 'value' ? measureName : describeCalculation(result, column, wording);

  function formatFraction(fraction: number): string {
    const magnitude = Math.abs(fraction);
    if (magnitude > 0 && magnitude < MIN_ALIGNED_FRACTION) return formatters.formatPercent(fraction);
    return formatters.formatPercent(fraction, magnitude >= 1 ? 0 : 1);
  }

  function formatDifference(value: number | null, { current, base }: Operands, isExact: boolean): CellText {
    const change = values.describeChange(current, base);
    if (!change) return { text: NO_VALUE, tone: 'muted' };
    // From a base of zero there is no percentage, only an amount.
    if (value === null)
      return { text: change.direction === 'flat' ? NO_VALUE : change.signedText, tone: change.tone };
    const magnitude = Math.abs(value);
    let text = isExact ? values.formatExact(magnitude) : values.formatMagnitude(value, peers);
    if (isChangeCalculation(calculation)) text = formatFraction(magnitude);
    if (isRate)
      text = isExact
        ? values.formatPoints(100 * value)
        : t('points', { ns: 'crosstabs', points: formatters.formatNumber(roundPoints(100 * value)) });
    return { text: { up: '+', down: '−', flat: '' }[change.direction] + text, tone: change.tone };
  }

  function formatWithUnit(cell: CrosstabCell, isExact: boolean): CellText {
    const value = cell.values[index] ?? null;
    const operands = cell.operands?.[index];
    if (operands) return formatDifference(value, operands, isExact);
    if (value === null) return { text: NO_VALUE, tone: 'muted' };
    if (calculation === 'share') return { text: formatFraction(value) };
    return { text: isExact ? values.formatExact(value) : values.formatShort(value, peers) };
  }

  const isFraction = calculation === 'share' || (isChangeCalculation(calculation) && !isRate);
  const currency =
    format.style === 'currency' && !isFraction ? (format.currency ?? DEFAULT_CURRENCY) : undefined;

  function formatCell(cell: CrosstabCell, notation: Notation = 'short'): CellText {
    const cellText = formatWithUnit(cell, notation === 'exact');
    if (notation !== 'unitless' || !currency) return cellText;
    return { ...cellText, text: formatters.removeCurrency(cellText.text, format) };
  }

  return {
    ...column,
    index,
    measureName,
    title,
    /** Complete without the columns beside it. */
    name:
      calculation === 'value'
        ? measureName
        : t('columnName', { ns: 'crosstabs', measure: measureName, title }),
    /** Of the numbers in `values`. */
    format: isFraction ? ALIGNED_PERCENT : exactFormat,
    /** Present if its numbers are amounts of money. */
    currency,
    formatCell,
    formatOperand: values.formatExact,
  };
}

export type ColumnPresenter = ReturnType<typeof createColumnPresenter>;
