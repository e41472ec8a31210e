import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Text } from './text';

const PRODUCT_NAME = 'Tallgrass';

/** The shapes of assets/icon.svg, in a 100 × 100 box. */
const BLADE_PATHS = [
  'M3 96V84C3 66 11 53 24 46C21 58 20 70 20 84V96Z',
  'M27 96V69C27 51 35 38 48 31C45 43 44 55 44 69V96Z',
  'M51 96V54C51 36 59 23 72 16C69 28 68 40 68 54V96Z',
  'M75 96V38C75 20 83 7 96 0C93 12 92 24 92 38V96Z',
];

export function Wordmark({ size = 'large' }: { size?: 'small' | 'large' }) {
  const { colors, isDark } = useTheme();
  const markSize = size === 'large' ? 40 : 20;
  return (
    <View accessible role="img" aria-label={PRODUCT_NAME} style={styles.wordmark}>
      <Svg width={markSize} height={markSize} viewBox="0 0 100 100" style={{ marginBottom: markSize / 3 }}>
        {BLADE_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={isDark ? colors.success : colors.brand}
            opacity={0.4 + index * 0.2}
          />
        ))}
      </Svg>
      <Text variant={size === 'large' ? 'display' : 'subheading'} weight="bold" allowFontScaling={false}>
        {PRODUCT_NAME}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
