import { Fragment } from 'react';
import { Line, Path, Text } from 'react-native-svg';

import { fontFamily } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { getY, type PlotLayout, TICK_LABEL_GAP } from './plot-layout';

const TICK_LENGTH = 4;

export function getPlotTextProps(fontSize: number, color: string, family: string = fontFamily.regular) {
  // A browser draws the SVG of a shared image without the page's fonts.
  return { fontSize, fontFamily: `${family}, sans-serif`, fill: color };
}

export function PlotAxes({ layout }: { layout: PlotLayout }) {
  const { colors } = useTheme();
  const { frame, fontSize, valueTicks, axisLabels } = layout;
  const baselineY = frame.height - frame.padding.bottom;
  const textProps = getPlotTextProps(fontSize, colors.mutedText);
  return (
    <>
      {valueTicks.map(({ value, text }) => {
        const y = getY(frame, value);
        return (
          <Fragment key={value}>
            <Line
              x1={frame.padding.left}
              x2={frame.width}
              y1={y}
              y2={y}
              stroke={value === 0 ? colors.chartMuted : colors.rule}
            />
            <Text
              {...textProps}
              x={frame.padding.left - TICK_LABEL_GAP}
              y={y + fontSize / 3}
              textAnchor="end"
            >
              {text}
            </Text>
          </Fragment>
        );
      })}
      <Path
        d={axisLabels.map(({ tickX }) => `M${tickX} ${baselineY}v${TICK_LENGTH}`).join('')}
        stroke={colors.chartMuted}
      />
      {axisLabels.map(({ text, x }) => (
        <Text key={x} {...textProps} x={x} y={frame.height - fontSize / 2} textAnchor="middle">
          {text}
        </Text>
      ))}
    </>
  );
}
