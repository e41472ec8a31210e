// Words a finding. It knows nothing of screens, so the portal and a mail say the same.
import type { TFunction } from 'i18next';

import type { Measure } from '../metrics/measures';
import type { DateRange, Grain, IsoDate } from '../time/calendar';
import type { Direction } from '../trend/change';
import type { Sentence } from '../wording/sentence';
import {
  type Finding,
  type FindingSubject,
  isMetricFinding,
  isTargetEvent,
  type MetricFinding,
  type OverdueFinding,
} from './findings';

interface ChangeText {
  direction: Direction;
  tone: 'brand' | 'danger' | 'muted';
  text: string;
  signedText: string;
}

/** In the format of one finding's metric. */
interface ValueWording {
  formatShort: (value: number) => string;
  formatMagnitude: (difference: number, peers: number[]) => string;
  describeChange: (current: number, previous: number) => ChangeText | null;
}

export interface FindingWording {
  t: TFunction<'findings'>;
  describeMeasure: (measure: Measure) => string;
  formatRange: (range: DateRange, today: IsoDate) => string;
  formatPeriod: (label: IsoDate, grain: Grain) => string;
  formatPercent: (fraction: number, decimals: number) => string;
  getValueWording: (finding: MetricFinding) => ValueWording;
}

export interface FindingText {
  /** "On time" */
  name: string;
  /** "Dec 21–27" */
  period: string;
  valueText: string;
  /** Of a movement, with its base: "vs Dec 14–20". */
  change: (ChangeText & { baseText: string }) | null;
  /** In place of `change`: "6% under budget". */
  warning: string | null;
  /** What happened, then its cause, which is the emphasis. */
  sentence: Sentence;
  /** Names the other metrics that show the same event. */
  related: string | null;
}

type Wording = FindingWording & ValueWording;

/** "Lowest in 3 weeks" would make an unusual value sound ordinary. */
const MIN_EXTREME_COUNT = 8;
const MAX_RELATED_NAMES = 3;
/** A larger share would be written as 100% or more. */
const MAX_PARTIAL_SHARE = 0.995;
const ESTIMATE_DIGIT_COUNT = 3;

function getSide({ current, base }: MetricFinding): 'up' | 'down' {
  return current.value > base.value ? 'up' : 'down';
}

function getSubjectName({ title, measure }: FindingSubject, wording: FindingWording): string {
  return title || wording.describeMeasure(measure);
}

function describeEvent(finding: MetricFinding, { t, formatShort, formatPeriod }: Wording): string {
  const { event, grain, since, base } = finding;
  const side = getSide(finding);
  if (isTargetEvent(event)) {
    const key = event.kind === 'target-missed' ? 'missed' : 'atRisk';
    return t(`${key}.${event.isBudget ? 'budget' : 'target'}`, { target: formatShort(base.value) });
  }
  if (event.kind === 'unusual') {
    const usual = formatShort(Number(event.usualValue.toPrecision(ESTIMATE_DIGIT_COUNT)));
    return event.extremeCount >= MIN_EXTREME_COUNT
      ? t(`extreme.${side}`, { span: t(`span.${grain}`, { periodCount: event.extremeCount }) })
      : t(`unusual.${side}`, { usual });
  }
  const period = formatPeriod(since, grain);
  return t(`${event.kind}.${side}`, {
    since: t(grain === 'week' ? 'since.week' : 'since.period', { period }),
  });
}

function describeCause(finding: MetricFinding, wording: Wording): Sentence | null {
  const { t, formatMagnitude, formatPercent } = wording;
  const { cause, event, current, base } = finding;
  if (!cause) return null;
  const side = getSide(finding);
  const label = cause.label ?? t('cause.blank');
  const group = t('cause.group', { field: cause.field, label });
  if (isTargetEvent(event)) {
    const amount = formatMagnitude(cause.difference, [base.value]);
    return { text: t(`cause.gap.${side}`, { group, amount }), emphasis: label };
  }
  const share = cause.difference / (current.value - base.value);
  const text =
    share < MAX_PARTIAL_SHARE
      ? t(`cause.share.${side}`, { group, share: formatPercent(share, 0) })
      : t(`cause.whole.${side}`, { group });
  return { text, emphasis: label };
}

function describeRelated({ subject, relatedSubjects }: MetricFinding, wording: Wording): string | null {
  const [, ...names] = new Set([subject, ...relatedSubjects].map((other) => getSubjectName(other, wording)));
  if (names.length === 0) return null;
  const parts = {
    names: names.slice(0, MAX_RELATED_NAMES).join(', '),
    otherCount: names.length - MAX_RELATED_NAMES,
  };
  return wording.t(parts.otherCount > 0 ? 'relatedAndMore' : 'related', parts);
}

function describeDeviation(
  finding: MetricFinding,
  wording: Wording,
): Pick<FindingText, 'change' | 'warning'> {
  const { t, describeChange, formatRange } = wording;
  const { event, current, base, chart } = finding;
  const change = describeChange(current.value, base.value);
  if (change && isTargetEvent(event)) {
    const noun = event.isBudget ? 'budget' : 'target';
    return { change: null, warning: t(`gap.${noun}.${getSide(finding)}`, { gap: change.text }) };
  }
  const baseText = base.range
    ? t('base.range', { range: formatRange(base.range, chart.today) })
    : t('base.usual');
  return { change: change && { ...change, baseText }, warning: null };
}

function describeMetricFinding(finding: MetricFinding, wording: Wording): FindingText {
  const eventText = describeEvent(finding, wording);
  const cause = describeCause(finding, wording);
  return {
    name: getSubjectName(finding.subject, wording),
    period: wording.formatRange(finding.current, finding.chart.today),
    valueText: wording.formatShort(finding.current.value),
    ...describeDeviation(finding, wording),
    sentence: cause ? { ...cause, text: `${eventText} ${cause.text}` } : { text: eventText },
    related: describeRelated(finding, wording),
  };
}

function describeOverdueLoad(finding: OverdueFinding, { t }: FindingWording): FindingText {
  const { dashboards, elapsedDayCount, usualDayCount } = finding;
  return {
    name: dashboards[0]!.title,
    period: t('overdue.period'),
    valueText: t('overdue.age', { count: elapsedDayCount }),
    change: null,
    warning: t('overdue.warning'),
    sentence: { text: t('overdue.rhythm', { count: usualDayCount }) },
    related: dashboards.length > 1 ? t('overdue.others', { count: dashboards.length - 1 }) : null,
  };
}

export function describeFinding(finding: Finding, wording: FindingWording): FindingText {
  return isMetricFinding(finding)
    ? describeMetricFinding(finding, { ...wording, ...wording.getValueWording(finding), t: wording.t })
    : describeOverdueLoad(finding, wording);
}
