import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useMaxFontSizeMultiplier } from '@/theme/font-scale';
import { PRINT_THEME } from '@/theme/themes';
import { fontFamily, type FontWeight, type TextVariant, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const COLOR_ROLE_BY_TONE = {
  default: 'text',
  muted: 'mutedText',
  brand: 'brandText',
  danger: 'dangerText',
  warning: 'warningText',
  onSolid: 'onSolid',
} as const;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: keyof typeof COLOR_ROLE_BY_TONE;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for numbers in columns. */
  isTabular?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  const maxFontSizeMultiplier = useMaxFontSizeMultiplier(typography[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[variant],
        { color: theme.colors[COLOR_ROLE_BY_TONE[tone]] },
        weight && { fontFamily: fontFamily[weight] },
        align && { textAlign: align },
        // A browser's picture of a view draws proportional digits, which would overrun the box of tabular ones.
        isTabular && theme !== PRINT_THEME && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
