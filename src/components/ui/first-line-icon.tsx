import type { Icon } from '@tabler/icons-react-native';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/theme/font-scale';
import { type TextVariant, typography } from '@/theme/tokens';

interface FirstLineIconProps {
  icon: Icon;
  color: string;
  /** Of the text beside the icon. */
  variant?: TextVariant;
}

/** An icon that stays centred on the first line of a wrapping text at any text size. */
export function FirstLineIcon({ icon: LineIcon, color, variant = 'body' }: FirstLineIconProps) {
  const { lineHeight } = typography[variant];
  return (
    <View style={[styles.line, { height: lineHeight * useFontScale() }]}>
      <LineIcon size={lineHeight} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
