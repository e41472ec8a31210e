import { useState } from 'react';

import { getTrendValue, type TrendAnalysis } from '@core/trend/analyze-trend';
import { getMovingAverage, MOVING_AVERAGE_WINDOWS } from '@core/trend/moving-average';
import { type TimeSeries, toPoints } from '@core/trend/points';

import type { AccentName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import type { Stroke } from '../charts/marks';
import { getWholePeriodValues } from '../charts/trend-summary';
import { getPreviousLabel } from '../details/value-details';
import { getAxisGroups } from '../groups';
import type { WidgetPresenter } from '../widget-presenter';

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
  analysis: TrendAnalysis | null,
  accent: AccentName,
) {
  const { result, t } = presenter;
  const { colors, accents } = useTheme();
  const [visibility, setVisibility] = useState<Record<string, boolean>>({ trend: true, previous: true });
  const groups = getAxisGroups(result);
  const lines: Omit<GuideLine, 'isVisible'>[] = [];

  if (analysis && result.timeline) {
    const { grain } = result.timeline;
    const windowLength = MOVING_AVERAGE_WINDOWS[grain];
    lines.push(
      {
        key: 'trend',
        label: t('legend.trend'),
        color: accents[accent].base,
        width: 1.25,
        dash: '4 4',
        values: groups.map((group, index) => (group.partial ? null : getTrendValue(analysis.pattern, index))),
      },
      {
        key: 'average',
        label: t(`legend.average.${grain}`, { windowLength }),
        color: colors.text,
        width: 1.5,
        values: getMovingAverage(getWholePeriodValues(groups), windowLength),
      },
    );
  }
  if (result.timeline && !result.split) {
    // The like-for-like part of a prior period would dip with the partial period that it matches.
    const values = groups.map((group) => (group.partial ? null : (group.previous ?? null)));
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
    toggleGuideLine: (key: string) => setVisibility({ ...visibility, [key]: !visibility[key] }),
  };
}
