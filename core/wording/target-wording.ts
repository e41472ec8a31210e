import type { ChartResult, Group } from '../queries/results';
import type { DateRange } from '../time/calendar';
import { getRangeName } from './range-names';
import { getSeriesLayout } from './series-layout';
import type { WidgetPresenter } from './widget-presenter';

/** Removes the float residue of a quotient, so that an exact 100% is not taken for a miss. */
const SIGNIFICANT_DIGITS = 12;

interface TargetSubject extends Pick<WidgetPresenter, 't'> {
  result: Partial<Pick<ChartResult, 'target' | 'targetNotes' | 'total'>>;
}

export function getNounKey({ result }: TargetSubject): 'budget' | 'target' {
  return result.target?.kind === 'budget' ? 'budget' : 'target';
}

/** "Budget" or "Target". */
export function getTargetNoun(presenter: TargetSubject): string {
  return presenter.t(`nouns.${getNounKey(presenter)}`, { ns: 'metrics' });
}

export function isTargetMet({ widget }: WidgetPresenter, actual: number, target: number): boolean {
  return widget.options.goodDirection === 'down' ? actual <= target : actual >= target;
}

/** With its sign: "−$80k", "+2.1 points". */
export function formatGap(presenter: WidgetPresenter, actual: number, target: number): string {
  const gap = actual - target;
  const size =
    presenter.format.style === 'percent'
      ? presenter.formatPoints(100 * gap)
      : presenter.formatMagnitude(gap, [target]);
  return gap === 0 ? size : (gap > 0 ? '+' : '−') + size;
}

/** "94% of budget". Null for a rate, and unless both values are positive. A miss never rounds up to 100%. */
function describeShare(presenter: WidgetPresenter, actual: number, target: number): string | null {
  if (presenter.format.style === 'percent' || actual < 0 || target <= 0) return null;
  const percentage = Number(((100 * actual) / target).toPrecision(SIGNIFICANT_DIGITS));
  const share = presenter.formatters.formatPercent(
    Math.min(Math.round(percentage), percentage < 100 ? 99 : Infinity) / 100,
    0,
  );
  return presenter.t(`share.${getNounKey(presenter)}`, { ns: 'metrics', share });
}

/** "94% of budget, −$80k", or "−2.1 points vs target 95%" where a share would mislead. */
export function describeProgress(presenter: WidgetPresenter, actual: number, target: number): string {
  const share = describeShare(presenter, actual, target);
  const gap = formatGap(presenter, actual, target);
  if (share) return actual === target ? share : `${share}, ${gap}`;
  return presenter.t(`against.${getNounKey(presenter)}`, {
    ns: 'metrics',
    gap,
    target: presenter.formatShort(target),
  });
}

/** "$470k to go". */
export function formatRemainder(presenter: WidgetPresenter, actual: number, target: number): string {
  const { goodDirection = 'up' } = presenter.widget.options;
  const amount = presenter.formatMagnitude(target - actual, [target]);
  return presenter.t(`remaining.${goodDirection}`, { ns: 'metrics', amount });
}

/** For an unfinished sum below its target: "24% of budget, $470k to go". */
export function describeRemainder(presenter: WidgetPresenter, actual: number, target: number): string {
  return [describeShare(presenter, actual, target), formatRemainder(presenter, actual, target)]
    .filter(Boolean)
    .join(', ');
}

/** The value that a group's target stands against. A sum without rows is 0. */
export function getGroupActual({ result }: WidgetPresenter, { value, target }: Group): number | null {
  if (target?.actual !== undefined) return target.actual;
  return value ?? (result.metric?.isAdditive && !result.timeline ? 0 : null);
}

/** Why the metric's target does not apply to this result. Null if it does, or the metric has none. */
export function describeMissingTarget(presenter: TargetSubject): string | null {
  const { result, t } = presenter;
  const notes = result.target ?? result.targetNotes;
  if (!notes || (result.target ? result.target.value : result.total) !== null) return null;
  const { isUnavailable, missingFields } = notes;
  if (isUnavailable) return t('notes.unavailable', { ns: 'metrics' });
  return missingFields.length > 0
    ? t(`notes.missing.${getNounKey(presenter)}`, { ns: 'metrics', fields: missingFields.join(', ') })
    : t(`notes.none.${getNounKey(presenter)}`, { ns: 'metrics' });
}

/** What a chart must say of its targets: why there are none, which days they cover, or that they are shares. */
export function getTargetCaption(presenter: WidgetPresenter): string | null {
  const { result, formatters, t } = presenter;
  const { timeline, groups, today } = result;
  const target = result.target ?? result.targetNotes;
  const missingText = describeMissingTarget(presenter);
  if (!target || missingText) return missingText;
  const noun = getTargetNoun(presenter);
  const proration = t('notes.prorated', { ns: 'metrics' });
  if (timeline) return groups.some((group) => group.target?.isProrated) ? `${noun} · ${proration}` : null;
  if (!target.range) return null;
  const days = t('notes.range', {
    ns: 'metrics',
    noun,
    range: getRangeName(target.range, today, formatters),
  });
  return target.isProrated ? `${days} · ${proration}` : days;
}

/** A ranked bar's target: its tick, if the bar covers the same days, and its caption. */
export function describeBarTarget(
  presenter: WidgetPresenter,
  group: Group,
): { target?: number; targetText?: string } {
  if (!group.target) return {};
  const { value } = group.target;
  const actual = getGroupActual(presenter, group);
  const { split, target } = presenter.result;
  const describeStanding =
    target?.isUnfinished && actual !== null && actual < value ? describeRemainder : describeProgress;
  const isComparable =
    group.target.actual === undefined && (!split || getSeriesLayout(presenter.widget) === 'stacked');
  return {
    target: isComparable ? value : undefined,
    targetText: actual === null ? undefined : describeStanding(presenter, actual, value),
  };
}

/** The rows of a tooltip. `range` names the target's days where they are not those of the tooltip's value. */
export function listTargetRows(
  presenter: WidgetPresenter,
  actual: number | null,
  target: { value: number | null; isProrated?: boolean } | undefined,
  range?: DateRange,
) {
  if (typeof target?.value !== 'number') return [];
  const { result, formatters, t, formatExact } = presenter;
  const noun = [getTargetNoun(presenter), range && getRangeName(range, result.today, formatters)]
    .filter(Boolean)
    .join(' ');
  return [
    {
      label: target.isProrated ? t('proratedLabel', { ns: 'metrics', noun }) : noun,
      valueText: formatExact(target.value),
    },
    ...(actual === null
      ? []
      : [{ label: t('gap', { ns: 'metrics' }), valueText: formatGap(presenter, actual, target.value) }]),
  ];
}
