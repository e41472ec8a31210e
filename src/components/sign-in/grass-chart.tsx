import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

const BLADE_WIDTH = 22;
const BLADE_SPACING = 30;
/** Repeated over a rising trend, like a season in a series. */
const HEIGHT_FACTORS = [0.78, 0.96, 0.7, 0.88, 1, 0.8, 0.92];
const ROWS = [
  { offset: -BLADE_SPACING / 2, scale: 1, opacity: 0.22, firstFactorIndex: 3 },
  { offset: 0, scale: 0.78, opacity: 1, firstFactorIndex: 0 },
];

function getBladePath(left: number, top: number, bottom: number): string {
  const right = left + BLADE_WIDTH;
  const curveStart = Math.min(bottom, top + 2 * BLADE_WIDTH);
  return `M${left} ${bottom}V${curveStart}Q${left} ${top + BLADE_WIDTH / 2} ${right} ${top}V${bottom}Z`;
}

/** A decorative bar chart, drawn as blades of grass across the width of the window. */
export function GrassChart({ height }: { height: number }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const bladeCount = Math.ceil(width / BLADE_SPACING) + 1;
  return (
    <Svg aria-hidden width={width} height={height}>
      {ROWS.map(({ offset, scale, opacity, firstFactorIndex }) => {
        const bladePaths = Array.from({ length: bladeCount }, (_, index) => {
          const trend = 0.35 + (0.65 * index) / bladeCount;
          const factor = HEIGHT_FACTORS[(index + firstFactorIndex) % HEIGHT_FACTORS.length] ?? 1;
          return getBladePath(offset + index * BLADE_SPACING, height * (1 - scale * trend * factor), height);
        });
        return <Path key={offset} d={bladePaths.join('')} fill={colors.brand} opacity={opacity} />;
      })}
    </Svg>
  );
}
