// Words a trend. It knows nothing of screens, so a chart and a mail say the same.
import type { TFunction } from 'i18next';

import type { Group } from '@core/queries/results';
import type { DateRange, Grain, IsoDate } from '@core/time/calendar';
import type { Stretch, Trend } from '@core/trend/trend';
import type { Sentence } from '@core/wording/sentence';

interface TrendSubject {
  trend: Trend;
  grain: Grain;
  /** In date order. */
  periods: readonly Group[];
  /** The names of a split's series. */
  seriesNames?: readonly string[];
  /** Whether the series are drawn as shares of their period. */
  isMix?: boolean;
}

interface TrendWording {
  t: TFunction<'trends'>;
  /** An actual value. */
  formatValue: (value: number | null) => string;
  /** An estimate, to few digits, and compact if any of its `peers` is. */
  formatLevel: (value: number, peers?: number[]) => string;
  /** Two estimates, to as many digits as show their difference. */
  formatLevelPair: (before: number, after: number) => [string, string];
  /** The size of an estimated change. */
  formatSlope: (magnitude: number) => string;
  formatShare: (fraction: number) => string;
  formatPeriod: (label: IsoDate) => string;
  formatRange: (range: DateRange) => string;
}

type Context = TrendSubject & TrendWording;

/** A fraction of the level. */
const MAX_LEVEL_DEVIATION = 0.15;

function formatSince({ t, grain, formatPeriod }: Context, label: IsoDate): string {
  return t(grain === 'day' || grain === 'week' ? 'since.date' : 'since.period', {
    period: formatPeriod(label),
  });
}

function formatWhen({ t, grain, formatPeriod }: Context, label: IsoDate): string {
  return t(`when.${grain}`, { period: formatPeriod(label) });
}

function formatLevels(
  { t, isMix, formatShare, formatLevelPair }: Context,
  ...levels: [number, number]
): string {
  const [before, after] = isMix ? levels.map(formatShare) : formatLevelPair(...levels);
  return t('levels', { before, after });
}

/** The clause that says what came before the stretch, unless that goes without saying. */
function describeOnset(context: Context, { onset, slope }: Stretch): string | null {
  const { t } = context;
  if (onset?.kind === 'step' && slope !== 0) {
    const levels = formatLevels(context, onset.levelBefore, onset.levelAfter);
    return t(onset.levelAfter > onset.levelBefore ? 'context.stepUp' : 'context.stepDown', { levels });
  }
  if (onset?.kind !== 'turn' || onset.slopeBefore === 0) return null;
  if (slope * onset.slopeBefore <= 0) return t(onset.slopeBefore > 0 ? 'context.rise' : 'context.fall');
  return t(slope / onset.slopeBefore > 1 ? 'context.faster' : 'context.slower');
}

/** Whether most complete periods from `from` on lie close enough to `level` for a reader to call them level. */
function staysNearLevel(periods: readonly Group[], from: IsoDate, level: number): boolean {
  const stretch = periods.filter(({ label, partial }) => !partial && label !== null && label >= from);
  const near = stretch.filter(
    ({ value }) => Math.abs((value ?? level) - level) <= MAX_LEVEL_DEVIATION * Math.abs(level),
  );
  return near.length > stretch.length / 2;
}

/** Without a full stop. */
function describeMovement(context: Context, { from, slope, onset, isSeasonAdjusted }: Stretch): Sentence {
  const { t, trend, grain, periods } = context;
  const since = formatSince(context, from);
  if (slope !== 0) {
    const rate = t(`rate.${grain}`, { amount: context.formatSlope(Math.abs(slope)) });
    const direction = slope > 0 ? 'rising' : 'falling';
    const spansChart = !onset && periods.some(({ label }) => label === from);
    return {
      text: spansChart ? t(direction, { rate }) : t(`${direction}Since`, { rate, since }),
      emphasis: rate,
    };
  }
  if (onset?.kind === 'step') {
    const levels = formatLevels(context, onset.levelBefore, onset.levelAfter);
    const key = onset.levelAfter > onset.levelBefore ? 'steppedUp' : 'steppedDown';
    return { text: t(key, { levels, when: formatWhen(context, from) }), emphasis: levels };
  }
  const level = trend.fitted.filter((fitted) => fitted !== null).at(-1) ?? 0;
  // The chart swings with the season, and may be nowhere near the level without it.
  if (isSeasonAdjusted || !staysNearLevel(periods, from, level))
    return { text: t('unclearSince', { since }) };
  const value = context.formatLevel(level);
  return { text: t('level', { value, since }), emphasis: value };
}

function describeStretch(context: Context): Sentence {
  const { t, trend, periods } = context;
  if (!trend.stretch) return { text: t('tooShort') };
  const values = new Set(periods.filter(({ partial }) => !partial).map(({ value }) => value));
  if (values.size === 1) {
    const value = context.formatValue([...values][0] ?? null);
    return { text: t('constant', { value }), emphasis: value };
  }

  const stretch = getShownStretch(context);
  if (!stretch) return { text: t(trend.stretch.isSeasonAdjusted ? 'seasonal' : 'unclear') };
  const { text, emphasis } = describeMovement(context, stretch);
  const clauses = [text, describeOnset(context, stretch), stretch.isSeasonAdjusted && t('context.season')];
  return { text: `${clauses.filter(Boolean).join(', ')}.`, emphasis };
}

/** The latest stretch without a turn or step that lies before the chart. Null if that leaves a plain level. */
export function getShownStretch({ trend: { stretch }, periods }: Pick<TrendSubject, 'trend' | 'periods'>) {
  if (!stretch) return null;
  const onset = periods.findIndex(({ label }) => label === stretch.from) > 0 ? stretch.onset : undefined;
  return onset || stretch.slope !== 0 ? { ...stretch, onset } : null;
}

/** Null unless the last complete period is unusual. */
function describeLatestPeriod(context: Context): Sentence | null {
  const { t, trend, periods } = context;
  const latestFirst = periods.filter(({ partial }) => !partial).reverse();
  const { label = null, value = null } = latestFirst[0] ?? {};
  const usualValue = label === null ? undefined : trend.usualValues[trend.unusual.indexOf(label)];
  if (label === null || value === null || usualValue === undefined) return null;
  const emphasis = context.formatValue(value);
  const runLength = latestFirst.findIndex((period) => !trend.unusual.includes(period.label ?? ''));
  const firstLabel = latestFirst[runLength - 1]?.label ?? label;
  const when = firstLabel === label ? formatWhen(context, label) : formatSince(context, firstLabel);
  const parts = { when, value: emphasis, usual: context.formatLevel(usualValue, [value]) };
  return { text: t(value > usualValue ? 'latestHigh' : 'latestLow', parts), emphasis };
}

function describeGaps({ t, trend: { gaps }, formatRange }: Context): string | null {
  const gap = gaps.at(-1);
  return gap ? t(gaps.length > 1 ? 'gaps' : 'gap', { range: formatRange(gap), gapCount: gaps.length }) : null;
}

function describeDataEnd({ t, trend: { dataEnd }, formatRange }: Context): string | null {
  return dataEnd ? t('dataEnd', { date: formatRange({ from: dataEnd, to: dataEnd }) }) : null;
}

function describeMover(context: Context): Sentence | null {
  const { t, trend, seriesNames, isMix } = context;
  if (!trend.mover) return null;
  const { seriesIndex, from, valueBefore, valueAfter } = trend.mover;
  const levels = formatLevels(context, valueBefore, valueAfter);
  const shareKey = valueAfter > valueBefore ? 'shareRose' : 'shareFell';
  const parts = { series: seriesNames?.[seriesIndex] ?? '', levels, since: formatSince(context, from) };
  return { text: t(isMix ? shareKey : 'mover', parts), emphasis: levels };
}

/** In order of importance. */
function listSentences(context: Context): (Sentence | null)[] {
  const { t, trend, grain, seriesNames, isMix } = context;
  if (isMix && trend.stretch) return [describeMover(context) ?? { text: t('steadyMix') }];

  const stretch = describeStretch(context);
  const latest = describeLatestPeriod(context);
  const lead = latest ?? stretch;
  if (seriesNames && seriesNames.length > 1)
    return [{ ...lead, text: t('overall', { sentence: lead.text }) }, describeMover(context)];
  const count = trend.unusual.length;
  return [
    lead,
    latest && getShownStretch(context) && { text: t('earlier', { sentence: stretch.text }) },
    count > (latest ? 1 : 0) ? { text: t(`unusual.${grain}`, { count }) } : null,
  ];
}

/** Leads with the latest stretch, or with the last period if that is unusual. */
export function describeTrend(subject: TrendSubject, wording: TrendWording): Sentence {
  const context = { ...subject, ...wording };
  const gapText = describeGaps(context);
  if (gapText && !subject.trend.stretch) return { text: gapText };
  const sentences = listSentences(context);
  const texts = [...sentences.map((sentence) => sentence?.text), gapText, describeDataEnd(context)];
  return { text: texts.filter(Boolean).join(' '), emphasis: sentences[0]?.emphasis };
}
