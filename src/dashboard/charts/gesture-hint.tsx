import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ChartText } from '@/components/ui/chart-text';

export const GestureHint = memo(function GestureHint({ gesture }: { gesture: 'drill' | 'scrub' }) {
  const { t } = useTranslation('charts');
  return (
    <ChartText variant="caption" tone="muted" style={styles.hint}>
      {t(`hints.${gesture}`)}
    </ChartText>
  );
});

const styles = StyleSheet.create({
  hint: { flexShrink: 1, alignSelf: 'center', paddingVertical: spacing.xs },
});
