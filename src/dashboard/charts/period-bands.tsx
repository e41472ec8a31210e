import { Fragment } from 'react';
import { Rect, Text } from 'react-native-svg';

import type { WidgetPresenter } from '@core/wording/widget-presenter';

import { applyOpacity } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';
import { estimateTextWidth } from '@/utils/text-width';

import { isForecastOnly } from '../forecast/forecast-periods';
import { getAxisGroups } from '../groups';
import { getPlotTextProps } from './plot-axes';
import { getX, type PlotFrame } from './plot-layout';
import { overlapsGap } from './trend-summary';

interface PeriodBandsProps {
  frame: PlotFrame;
  fontSize: number;
  presenter: WidgetPresenter;
}

/** By period: why it stands apart from the series, or null. */
function listBandLabels({ result, t }: WidgetPresenter): (string | null)[] {
  return getAxisGroups(result).map((group) => {
    if (isForecastOnly(group)) return null;
    if (group.future) return t('details.upcoming');
    return overlapsGap(group, result) ? t('details.gap') : null;
  });
}

/** Shades gaps and the periods after today, and names them where the name fits. */
export function PeriodBands({ frame, fontSize, presenter }: PeriodBandsProps) {
  const labels = listBandLabels(presenter);
  const { colors } = useTheme();
  const { top, bottom } = frame.padding;
  return labels.map((label, start) => {
    if (label === null || label === labels[start - 1]) return null;
    const end = [...labels, null].findIndex((other, index) => index > start && other !== label);
    const x = getX(frame, start - 0.5);
    const width = getX(frame, end - 0.5) - x;
    return (
      <Fragment key={start}>
        <Rect
          testID="period-band"
          x={x}
          y={top}
          width={width}
          height={frame.height - top - bottom}
          fill={applyOpacity(colors.chartMuted, 0.2)}
        />
        {estimateTextWidth(label, fontSize) < width && (
          <Text
            {...getPlotTextProps(fontSize, colors.mutedText)}
            x={x + width / 2}
            y={top + 1.3 * fontSize}
            textAnchor="middle"
          >
            {label}
          </Text>
        )}
      </Fragment>
    );
  });
}
