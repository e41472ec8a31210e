import { getMovingAverage, MOVING_AVERAGE_WINDOWS } from '@/utils/moving-average';
import { type TimeSeries, toPoints } from '@/utils/points';
import { getShownStretch } from '../charts/describe-trend';

import type { AccentName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import type { WidgetPresenter } from '@core/wording/widget-presenter';
import type { ChartMark } from '../charts/chart-props';
import { type LegendStore, useLegendState } from '../charts/legend-state';
import type { Stroke } from '../charts/marks';
import { isInGap } from '../charts/trend-summary';
import { getPreviousLabel } from '../details/value-details';
import { getAxisGroups } from '../groups';

/** A secondary line that helps to read the main series. */
interface GuideLine extends Stroke {
  key: string;
  label: string;
  values: TimeSeries;
  isVisible: boolean;
}

/** The trend, moving average and prior period of a single series over time, with the legend's state. */
export function useGuideLines(
  presenter: WidgetPresenter,
  mark: ChartMark,
  accent: AccentName,
  legend: LegendStore | undefined,
) {
  const { widget, result, t } = presenter;
  const { timeline, trend, split } = result;
  const { colors, accents } = useTheme();
  const [{ guideLineVisibility: visibility }, setLegendState] = useLegendState(legend);
  const groups = getAxisGroups(result);
  const lines: Omit<GuideLine, 'isVisible'>[] = [];

  if (
    timeline &&
    timeline.grain !== 'hour' &&
    trend &&
    !split &&
    mark === 'line' &&
    widget.options.transform !== 'running-total'
  ) {
    const { grain, weekdayCount } = timeline;
    const windowLength = (grain === 'day' ? weekdayCount : undefined) ?? MOVING_AVERAGE_WINDOWS[grain];
    const completeValues = groups.map((group) =>
      group.partial || isInGap(group, trend) ? null : group.value,
    );
    lines.push(
      {
        key: 'trend',
        label: t('legend.trend'),
        color: accents[accent].base,
        width: 1.25,
        dash: '4 4',
        values: getShownStretch({ trend, periods: groups }) ? trend.fitted : [],
      },
      {
        key: 'average',
        label: t(`legend.average.${grain}`, { windowLength }),
        color: colors.text,
        width: 1.5,
        values: getMovingAverage(completeValues, windowLength),
      },
    );
  }
  if (timeline && !split) {
    // The base of a partial period would read as a dip, and one with an extra day as a peak.
    const values = groups.map((group) =>
      group.partial || group.hasLongerBase ? null : (group.previous ?? null),
    );
    lines.push({
      key: 'previous',
      label: getPreviousLabel(presenter),
      color: colors.chartMuted,
      width: 1.25,
      values,
    });
  }

  return {
    guideLines: lines
      .filter((line) => toPoints(line.values).length > 1)
      .map((line): GuideLine => ({ ...line, isVisible: visibility[line.key] ?? false })),
    toggleGuideLine: (key: string) =>
      setLegendState({ guideLineVisibility: { ...visibility, [key]: !visibility[key] } }),
  };
}
