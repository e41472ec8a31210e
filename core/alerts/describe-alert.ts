// Words alerts and load notices. It knows nothing of screens, so the app and a mail say the same.
import type { TFunction } from 'i18next';

import type { Language } from '../common/languages';
import type { IsoDate } from '../time/calendar';
import { describeMeasure } from '../wording/measure-description';
import { getRangeName } from '../wording/range-names';
import { createValuePresenter, type Wording } from '../wording/value-presenter';
import type { Alert, AlertSpan, AlertSubject, Reading } from './alerts';
import { describeRefusal } from './describe-refusal';
import type { LoadNotice } from './load-notices';

export interface ReadingText {
  /** "Dec 2026", "Jan 2027 so far" */
  period: string;
  valueText: string;
  /** "Below $1.2M". Null unless the reading meets the condition. */
  verdict: string | null;
  tone: 'brand' | 'danger';
}

type AlertRule = Pick<Alert, 'subject' | 'condition'>;

const ESTIMATE_DIGIT_COUNT = 3;

export function getSubjectName({ title, measure }: AlertSubject, t: TFunction<'charts'>): string {
  return title.trim() || describeMeasure(measure, t);
}

/** "Revenue below $1,200,000" */
export function describeRule({ subject, condition }: AlertRule, { t, formatters }: Wording): string {
  const threshold =
    'threshold' in condition ? formatters.formatThreshold(condition.threshold, subject.format) : '';
  return t(`rules.${condition.kind}`, { ns: 'alerts', name: getSubjectName(subject, t), threshold });
}

/** "Each month", "Rolling 30 days" */
export function describeSpan(span: AlertSpan, t: TFunction<'charts'>): string {
  if (!span) return t('spans.all', { ns: 'alerts' });
  return t(`spans.${span.unit}`, { ns: 'alerts', count: span.count });
}

export function describeReading(
  { range, isUnfinished, value, base, side }: Reading,
  { subject, condition }: AlertRule,
  today: IsoDate,
  { t, formatters }: Wording,
): ReadingText {
  const { format, goodDirection } = subject;
  const { formatApart, formatShort } = createValuePresenter({ format, exactFormat: format }, t, formatters);
  const [valueText, baseText] =
    condition.kind === 'unusual' || side === null
      ? [formatShort(value), formatShort(Number(base.toPrecision(ESTIMATE_DIGIT_COUNT)))]
      : formatApart(value, base);
  const rangeName = range ? getRangeName(range, today, formatters) : describeSpan(null, t);
  const targetKey = isUnfinished ? 'pace' : 'target';
  const baseKeys = {
    above: 'threshold',
    below: 'threshold',
    'behind-target': targetKey,
    unusual: 'usual',
  } as const;
  return {
    period: isUnfinished ? t('soFar', { ns: 'alerts', period: rangeName }) : rangeName,
    valueText,
    verdict: side && t(`verdicts.${baseKeys[condition.kind]}.${side}`, { ns: 'alerts', base: baseText }),
    tone: (side === 'above') === (goodDirection === 'up') ? 'brand' : 'danger',
  };
}

export function describeLoadNotice(
  { datasetName, refusal }: LoadNotice,
  language: Language,
  t: TFunction<'charts'>,
) {
  return {
    title: t(refusal ? 'notices.refused' : 'notices.missing', { ns: 'alerts', name: datasetName }),
    cause: refusal ? describeRefusal(refusal, language) : t('notices.missingHint', { ns: 'alerts' }),
  };
}
