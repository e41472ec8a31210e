import IconCircleOff from '@tabler/icons-react-native/IconCircleOff';

import type { ChartResult } from '@core/queries/results';

import { EmptyState } from '@/components/ui/empty-state';

import { describeMissingTarget } from '@core/wording/target-wording';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import type { WidgetSnapshot } from '../widget-actions';

/** False when the measure is blank in every row. */
export function hasValues({ total, groups }: ChartResult): boolean {
  return total !== null || groups.some((group) => group.value !== null && group.rowCount > 0);
}

export function NoValues({ snapshot: { widget, result } }: { snapshot: WidgetSnapshot<ChartResult> }) {
  const presenter = useWidgetPresenter(widget, result);
  const { t } = presenter;
  const metricMessage =
    (result.targetNotes && describeMissingTarget(presenter)) ??
    t('noValue', { ns: 'metrics', name: widget.options.metric });
  const plainMessage =
    widget.aggregation === 'ratio'
      ? t('states.noRatioHint', { measure: widget.measure, denominator: widget.options.denominator })
      : t('states.noValuesHint', { measure: widget.measure, count: result.rowCount });
  return (
    <EmptyState
      isCompact
      tone="neutral"
      icon={IconCircleOff}
      title={t('states.noValues')}
      message={widget.options.metric ? metricMessage : plainMessage}
    />
  );
}
