import { isEqual } from 'ohash';

import { getRangeNames } from './range-names';
import type { ChangeDescription, WidgetPresenter } from './widget-presenter';

/** A change under a headline value, with its base named. */
export interface ChangeStatement {
  /** The compared period with its own value, if the headline covers more than that period. */
  period: { name: string; valueText: string } | null;
  change: ChangeDescription;
  /** "vs Nov 2026", or "Jun 1–10 vs May 1–10" where nothing else names the compared days. */
  baseText: string;
}

/** With "ggü." before it, a longer name would not fit one line of a half-width tile at 320 points. */
const MAX_UNBROKEN_LENGTH = 14;

function preventLineBreaks(name: string): string {
  return name.length <= MAX_UNBROKEN_LENGTH ? name.replaceAll(' ', '\u00a0').replace('–', '–\u2060') : name;
}

/** The names of the compared ranges, or null when the result has no comparison. */
export function getComparedNames({ result: { comparison, today }, formatters }: WidgetPresenter) {
  if (!comparison) return null;
  const { current, previous } = getRangeNames(comparison, today, formatters);
  return { current: preventLineBreaks(current), previous: preventLineBreaks(previous) };
}

/** `values` default to the total and its comparison. Null if there is no change to state. */
export function stateChange(
  presenter: WidgetPresenter,
  values?: { headline: number | null; current: number | null; previous: number | null },
): ChangeStatement | null {
  const { result, t } = presenter;
  const { comparison } = result;
  const names = getComparedNames(presenter);
  if (!comparison || !names || result.comparisonChoice === 'target') return null;
  const { headline, current, previous } = values ?? {
    headline: result.total,
    current: comparison.current.value,
    previous: comparison.previous.value,
  };
  const change = presenter.describeChange(current, previous);
  if (!change) return null;
  const hasOwnLine = comparison.basis === 'latest-month' || current !== headline;
  return {
    period: hasOwnLine ? { name: names.current, valueText: presenter.formatShort(current) } : null,
    change,
    baseText: t(comparison.partial && !hasOwnLine ? 'kpi.ranges' : 'kpi.base', names),
  };
}

/** The change from the year before, which stands under that of `stateChange` and does not repeat its days. */
export function stateYearChange(presenter: WidgetPresenter): ChangeStatement | null {
  const { result, t } = presenter;
  const { comparison, yearComparison } = result;
  const yearPresenter = { ...presenter, result: { ...result, comparison: yearComparison } };
  const statement = stateChange(yearPresenter);
  const names = getComparedNames(yearPresenter);
  if (!statement || !names || !stateChange(presenter)) return statement;
  const hasSameDays = isEqual(comparison?.current, yearComparison?.current);
  return { ...statement, period: null, baseText: t(hasSameDays ? 'kpi.base' : 'kpi.ranges', names) };
}

/** For a screen reader or a mail: "Dec 2026: 83.8k, −29% vs Nov 2026". */
export function formatChangeStatement({ period, change, baseText }: ChangeStatement): string {
  return `${period ? `${period.name}: ${period.valueText}, ` : ''}${change.signedText} ${baseText}`;
}
