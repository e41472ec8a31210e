import { ChartText } from '@/components/ui/chart-text';

import { getComparedNames } from '@core/wording/change-statement';
import type { WidgetPresenter } from '@core/wording/widget-presenter';

/** "Jun 1–10 vs May 1–10". */
export function ComparedRanges({ presenter, prefix }: { presenter: WidgetPresenter; prefix: string }) {
  const names = getComparedNames(presenter);
  return (
    <ChartText variant="micro" weight="regular" tone="muted">
      {prefix}
      {names && presenter.t('kpi.ranges', names)}
    </ChartText>
  );
}
