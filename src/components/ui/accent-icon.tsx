import type { Icon } from '@tabler/icons-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

interface AccentIconProps {
  icon: Icon;
  accent: AccentName;
  size?: 'small' | 'large';
}

/** An icon on a tinted square. */
export const AccentIcon = memo(function AccentIcon({ icon: Glyph, accent, size = 'small' }: AccentIconProps) {
  const { tint, text } = useTheme().accents[accent];
  return (
    <View style={[styles.square, styles[size], { backgroundColor: tint }]}>
      <Glyph size={size === 'small' ? 16 : 22} color={text} />
    </View>
  );
});

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 24, height: 24, borderRadius: 6 },
  large: { width: 40, height: 40, borderRadius: 10 },
});
