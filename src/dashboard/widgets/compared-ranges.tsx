import { ChartText } from '../charts/chart-text';
import { getRangeNames } from '../details/range-names';
import type { WidgetPresenter } from '../widget-presenter';

/** "Jun 1–10 vs May 1–10", or null when the result has no comparison. */
export function describeComparedRanges({ result, formatters, t }: WidgetPresenter): string | null {
  const { comparison, today } = result;
  if (!comparison) return null;
  return t(
    comparison.partial ? 'kpi.partialRanges' : 'kpi.ranges',
    getRangeNames(comparison, today, formatters),
  );
}

export function ComparedRanges({ presenter }: { presenter: WidgetPresenter }) {
  return (
    <ChartText variant="micro" weight="regular" tone="muted">
      {describeComparedRanges(presenter)}
    </ChartText>
  );
}
