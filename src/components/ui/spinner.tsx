import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { BusyIndicator } from './busy-indicator';

interface SpinnerProps {
  size?: 'small' | 'large';
  /** Takes the free space of its parent and sits in the middle of it. */
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ size = 'small', isCentered, style }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BusyIndicator
      aria-label={t('loading')}
      size={size}
      color={colors.brandText}
      style={[isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, padding: spacing.xl } });
