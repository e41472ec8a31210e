import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block shaped like the content to come. Reanimated keeps it still under reduced motion. */
export function Skeleton({ width = '100%', height, style }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius.control, backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}
