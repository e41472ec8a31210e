import type { TFunction } from 'i18next';

import type { Field } from '@core/datasets/fields';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { Group, ChartResult } from '@core/queries/results';
import { type DateRange, parseIsoDate } from '@core/time/calendar';
import { type Direction, getChange } from '@core/trend/change';
import type { ValueFormat } from '@core/widgets/widgets';

import type { NumberFormat } from '@/i18n/number-format';
import type { Formatters } from '@/i18n/use-formatters';

import { addMetricDescription, type MeasureDefinition } from './measure-label';

export interface ChangeDescription {
  direction: Direction;
  tone: 'brand' | 'danger' | 'muted';
  /** Without a sign where the arrow gives it: "14.1%", "2.3 points". */
  text: string;
  /** With its sign, for where there is no arrow: "+14.1%". */
  signedText: string;
}

export const PERCENT_FORMAT: ValueFormat = { style: 'percent' };
const NUMBER_FORMAT: ValueFormat = { style: 'number' };
const MAX_SHORT_TEXT_LENGTH = 7;
/** What `formatApart` tries in turn: significant digits of the compact form, then decimal places of the full one. */
const FINER_PRECISIONS = { digitCounts: [4, 5], decimals: [0, 1, 2, 3, 4, 5, 6] };

/** Words and formats the labels, values and changes of one result, so that every view of it agrees. */
export function createWidgetPresenter(
  definition: MeasureDefinition,
  result: ChartResult,
  t: TFunction<'charts'>,
  formatters: Formatters,
) {
  const widget = addMetricDescription(definition, result.metric);
  const { transform, goodDirection = 'up' } = widget.options;
  const isShare = transform === 'share-of-total';
  const format = isShare ? PERCENT_FORMAT : (widget.options.format ?? result.format ?? NUMBER_FORMAT);
  const hasMeasurePrecision =
    result.metric?.isAdditive ?? AGGREGATION_TRAITS[widget.aggregation].precision === 'measure';
  const exactFormat: NumberFormat = hasMeasurePrecision
    ? { ...format, exactDecimals: result.decimalPlaces }
    : format;

  function formatCategory({ label, other }: Pick<Group, 'label' | 'other'>, field: Field | null): string {
    if (other) return t('other', { ns: 'common' });
    if (label === null) return t('blank', { ns: 'common' });
    if (field?.type === 'date') return formatters.formatDate(label);
    // Whole numbers that label a group are mostly years and ids, which take no thousands separator.
    if (field?.type === 'number' && !Number.isInteger(Number(label)))
      return formatters.formatNumber(Number(label));
    return label;
  }

  function formatOtherDates(chartedRange: DateRange, otherRange: DateRange): string {
    const { from, to } = chartedRange;
    if (otherRange.to < from) return t('other.before', { date: formatters.formatDate(from) });
    if (otherRange.from > to) return t('other.after', { date: formatters.formatDate(to) });
    return t('other.outside', { range: formatters.formatDateRange(chartedRange) });
  }

  function formatGroupLabel(group: Group, length: 'short' | 'long' = 'long'): string {
    if (group.bin) {
      const formatEdge = (edge: number) => formatters.formatCell(edge, 'number', result.dimension?.name);
      const from = formatEdge(group.bin.from);
      return length === 'short' ? from : t('bin', { from, to: formatEdge(group.bin.to) });
    }
    if (result.dimension?.type === 'date' && group.label === null) return t('noDate');
    if (result.timeline && group.label !== null && !group.other) {
      const { grain, range } = result.timeline;
      const needsDay =
        grain === 'hour' && length === 'short' && parseIsoDate(range.from) !== parseIsoDate(range.to);
      return needsDay
        ? formatters.formatDayAndTime(group.label)
        : formatters.formatPeriod(group.label, grain, length);
    }
    if (group.other && result.timeline?.otherRange) {
      return formatOtherDates(result.timeline.range, result.timeline.otherRange);
    }
    return formatCategory(group, result.dimension);
  }

  function formatPoints(points: number): string {
    const magnitude = Math.abs(points);
    const count = Number(magnitude < 1 ? magnitude.toPrecision(2) : magnitude.toFixed(1));
    return t('change.points', { count, points: formatters.formatNumber(count) });
  }

  /** Without the format's decimal places if they would round `difference` to zero, as in "−0.0". */
  function getDifferenceFormat(difference: number): ValueFormat {
    const isRoundedAway =
      difference !== 0 && formatters.formatValue(difference, format) === formatters.formatValue(0, format);
    return isRoundedAway ? { ...format, decimals: undefined } : format;
  }

  function describeChange(current: Group['previous'], previous: Group['previous']): ChangeDescription | null {
    const change = getChange(current, previous, { isRate: format.style === 'percent' });
    if (!change) return null;
    const { direction, difference, fraction, points } = change;
    if (direction === 'flat') {
      return { direction, tone: 'muted', text: t('change.flat'), signedText: t('change.flat') };
    }
    let text = formatters.formatCompact(Math.abs(difference), getDifferenceFormat(difference));
    if (points !== null) text = formatPoints(points);
    if (fraction !== null)
      text = formatters.formatPercent(Math.abs(fraction), Math.abs(fraction) >= 1 ? 0 : undefined);
    const signedText = (direction === 'up' ? '+' : '−') + text;
    // Without its sign, a bare amount would read as the value itself.
    const isAmount = points === null && fraction === null;
    return {
      direction,
      tone: direction === goodDirection ? 'brand' : 'danger',
      text: isAmount ? signedText : text,
      signedText,
    };
  }

  /** Decimal places that the author chose do not count, or choosing them would hide them. */
  function isShort(value: number | null): boolean {
    const measuredFormat = format.decimals === undefined ? format : { ...format, decimals: 0 };
    return formatters.formatValue(value, measuredFormat).length <= MAX_SHORT_TEXT_LENGTH;
  }

  /** In full while `value` and all its `peers` are short, otherwise compact: "48,310", but "$4.01M". */
  function formatShort(
    value: number | null,
    peers: readonly (number | null)[] = [],
    valueFormat = format,
  ): string {
    return [...peers, value].every(isShort)
      ? formatters.formatValue(value, valueFormat)
      : formatters.formatCompact(value, valueFormat);
  }

  /** The size of `difference` without its sign. `peers` are the differences shown beside it. */
  function formatMagnitude(difference: number, peers: readonly (number | null)[] = []): string {
    const magnitudes = peers.map((peer) => Math.abs(peer ?? 0));
    return formatShort(Math.abs(difference), magnitudes, getDifferenceFormat(difference));
  }

  /** Both values in short form, with more digits if it takes those to tell them apart. */
  function formatApart(first: number, second: number): [string, string] {
    const formatWithPeer = (value: number) => formatShort(value, [first, second]);
    const candidates = [
      formatWithPeer,
      ...FINER_PRECISIONS.digitCounts.map(
        (digitCount) => (value: number) => formatters.formatCompact(value, format, digitCount),
      ),
      ...FINER_PRECISIONS.decimals.map(
        (decimals) => (value: number) => formatters.formatValue(value, { ...format, decimals }),
      ),
    ];
    const formatOne =
      candidates.find((candidate) => candidate(first) !== candidate(second)) ?? formatWithPeer;
    return [formatOne(first), formatOne(second)];
  }

  return {
    widget,
    result,
    t,
    formatters,
    format,
    exactFormat,
    formatExact: (value: number | null) => formatters.formatValue(value, exactFormat),
    formatShort,
    formatMagnitude,
    formatApart,
    formatPoints,
    formatCategory,
    formatGroupLabel,
    describeChange,
  };
}

export type WidgetPresenter = ReturnType<typeof createWidgetPresenter>;
