import { ChartText } from '@/components/ui/chart-text';
import { getRangeNames } from './range-names';
import type { WidgetPresenter } from '../widget-presenter';

/** A longer name would not fit one line of a half-width tile. */
const MAX_UNBROKEN_LENGTH = 16;

function preventLineBreaks(name: string): string {
  return name.length <= MAX_UNBROKEN_LENGTH ? name.replaceAll(' ', '\u00a0').replace('–', '–\u2060') : name;
}

/** "Jun 1–10 vs May 1–10", or null when the result has no comparison. */
export function describeComparedRanges({ result, formatters, t }: WidgetPresenter): string | null {
  const { comparison, today } = result;
  if (!comparison) return null;
  const { current, previous } = getRangeNames(comparison, today, formatters);
  const names = { current: preventLineBreaks(current), previous: preventLineBreaks(previous) };
  return t(comparison.partial ? 'kpi.partialRanges' : 'kpi.ranges', names);
}

export function ComparedRanges({ presenter, prefix }: { presenter: WidgetPresenter; prefix?: string }) {
  return (
    <ChartText variant="micro" weight="regular" tone="muted">
      {prefix}
      {describeComparedRanges(presenter)}
    </ChartText>
  );
}
