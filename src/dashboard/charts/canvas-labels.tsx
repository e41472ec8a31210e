import { Text } from 'react-native-svg';

import { fontFamily } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import type { CanvasLabel } from './boxes';
import { getPlotTextProps } from './plot-axes';

interface CanvasLabelsProps {
  labels: readonly (CanvasLabel & { color?: string })[];
  fontSize: number;
}

export function CanvasLabels({ labels, fontSize }: CanvasLabelsProps) {
  const { colors } = useTheme();
  return labels.map(
    (
      { text, x, y, anchor, rotation, isStrong, color = isStrong ? colors.text : colors.mutedText },
      index,
    ) => (
      <Text
        key={index}
        {...getPlotTextProps(fontSize, color, fontFamily[isStrong ? 'semibold' : 'regular'])}
        x={x}
        y={y}
        textAnchor={anchor}
        transform={rotation === undefined ? undefined : `rotate(${rotation} ${x} ${y})`}
      >
        {text}
      </Text>
    ),
  );
}
