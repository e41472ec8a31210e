import { extent } from 'd3-array';
import Svg, { Path, Rect } from 'react-native-svg';

import { applyOpacity } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export const TIMELINE_HEIGHT = 64;
const VERTICAL_PADDING = 4;
const MAX_GAP = 2;
/** An empty period is drawn as a dash on the baseline. */
const MIN_BAR_HEIGHT = 1;

interface TimelineBarsProps {
  width: number;
  values: readonly number[];
  /** The first and last index of the bars within the range. */
  selectedIndexes: readonly [number, number] | null;
  /** The bars from this index on have not ended, and are drawn faintly. */
  firstOpenIndex: number;
}

/** One bar per period. Bars of one colour are a single path, so that a drag redraws a few nodes only. */
export function TimelineBars({ width, values, selectedIndexes, firstOpenIndex }: TimelineBarsProps) {
  const { colors } = useTheme();
  const [min = 0, max = 0] = extent([0, ...values]);
  const plotHeight = TIMELINE_HEIGHT - 2 * VERTICAL_PADDING;
  const getY = (value: number) =>
    VERTICAL_PADDING + plotHeight * (max === min ? 1 : (max - value) / (max - min));
  const step = width / values.length;
  const gap = Math.min(MAX_GAP, step / 4);
  const [first, last] = selectedIndexes ?? [0, values.length - 1];

  const pathsByColor = new Map<string, string>();
  values.forEach((value, index) => {
    const isSelected = first <= index && index <= last;
    const opacity = (isSelected ? 0.65 : 0.45) * (index < firstOpenIndex ? 1 : 0.5);
    const color = applyOpacity(isSelected ? colors.success : colors.chartMuted, opacity);
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value) - getY(0)));
    const bar = `M${index * step + gap / 2},${getY(0)}v${value < 0 ? height : -height}h${step - gap}V${getY(0)}Z`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + bar);
  });

  return (
    <Svg width={width} height={TIMELINE_HEIGHT}>
      {selectedIndexes && (
        <Rect
          x={first * step + 0.5}
          y={0.5}
          width={Math.max(1, (last - first + 1) * step - 1)}
          height={TIMELINE_HEIGHT - 1}
          rx={radius.small}
          fill={colors.brandTint}
          stroke={colors.brand}
        />
      )}
      {Array.from(pathsByColor, ([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
