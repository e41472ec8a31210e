import type { TFunction } from 'i18next';

import type { Field } from '../datasets/fields';
import type { GoodDirection } from '../metrics/metrics';
import type { Group } from '../queries/results';
import { type Direction, getChange } from '../trend/change';
import type { ValueFormat } from '../widgets/widgets';
import type { Formatters } from './formatters';
import type { NumberFormat } from './number-format';

export interface Wording {
  t: TFunction<'charts'>;
  formatters: Formatters;
}

export interface ChangeDescription {
  direction: Direction;
  tone: 'brand' | 'danger' | 'muted';
  /** Without a sign where the arrow gives it: "14.1%", "2.3 points". */
  text: string;
  /** With its sign, for where there is no arrow: "+14.1%". */
  signedText: string;
}

interface ValueStyle {
  format: ValueFormat;
  exactFormat: NumberFormat;
  goodDirection?: GoodDirection;
}

const MAX_SHORT_TEXT_LENGTH = 7;
/** What `formatApart` tries in turn: significant digits of the compact form, then decimal places of the full one. */
const FINER_PRECISIONS = { digitCounts: [4, 5], decimals: [0, 1, 2, 3, 4, 5, 6] };

export function formatCategoryLabel(
  { label, other }: Pick<Group, 'label' | 'other'>,
  field: Field | null,
  t: TFunction<'charts'>,
  formatters: Formatters,
): string {
  if (other) return t('other', { ns: 'common' });
  if (label === null) return t('blank', { ns: 'common' });
  if (field?.type === 'date') return formatters.formatDate(label);
  // Whole numbers that label a group are mostly years and ids, which take no thousands separator.
  if (field?.type === 'number' && !Number.isInteger(Number(label)))
    return formatters.formatNumber(Number(label));
  return label;
}

/** The size of a difference in percentage points, as it is printed. */
export function roundPoints(points: number): number {
  const magnitude = Math.abs(points);
  return Number(magnitude < 1 ? magnitude.toPrecision(2) : magnitude.toFixed(1));
}

/** Formats the values and changes of one measure. */
export function createValuePresenter(
  { format, exactFormat, goodDirection = 'up' }: ValueStyle,
  t: TFunction<'charts'>,
  formatters: Formatters,
) {
  function formatPoints(points: number): string {
    const count = roundPoints(points);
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
    formatExact: (value: number | null) => formatters.formatValue(value, exactFormat),
    formatShort,
    formatMagnitude,
    formatApart,
    formatPoints,
    describeChange,
  };
}
