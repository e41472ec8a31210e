import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { useIsMotionReduced } from '@/theme/reduced-motion';

/** The sizes of `ActivityIndicator`. */
const ICON_SIZES = { small: 20, large: 36 };

interface BusyIndicatorProps extends ViewProps {
  color: string;
  size?: keyof typeof ICON_SIZES;
}

/** The platform's activity indicator, or a still hourglass under reduced motion. */
export function BusyIndicator({ color, size = 'small', style, ...props }: BusyIndicatorProps) {
  const isMotionReduced = useIsMotionReduced();
  if (!isMotionReduced) return <ActivityIndicator color={color} size={size} style={style} {...props} />;
  return (
    <View accessible role="progressbar" style={[styles.centered, style]} {...props}>
      <IconHourglass color={color} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
