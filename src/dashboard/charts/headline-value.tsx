import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { typography } from '@/theme/tokens';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { estimateTextWidth } from '@/utils/text-width';

interface HeadlineValueProps {
  text: string;
  maxFontSize?: number;
}

/** A large number that shrinks to its parent's width, so that no digit is ever cut off. */
export function HeadlineValue({ text, maxFontSize = typography.display.fontSize }: HeadlineValueProps) {
  const { width, layoutProps } = useLayoutSize();
  const fullSize = maxFontSize * useChartFontScale();
  const fitFactor = width > 0 ? Math.min(1, width / estimateTextWidth(text, fullSize)) : 1;
  return (
    <View {...layoutProps}>
      <Text
        variant="display"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: fullSize * fitFactor, lineHeight: Math.round(fullSize * 1.2) }}
      >
        {text}
      </Text>
    </View>
  );
}
