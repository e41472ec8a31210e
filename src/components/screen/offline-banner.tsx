import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useOldestFetchTime } from '@/contexts/data-age-context';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';
import { iconSize, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

export function OfflineBanner() {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const now = useNow();
  const fetchedAt = useOldestFetchTime();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <IconCloudOff size={iconSize.button} color={colors.warningText} />
      <Text variant="small" weight="medium" tone="warning" maxFontSizeMultiplier={1.5} style={styles.text}>
        {fetchedAt === undefined
          ? t('offline.title')
          : t('offline.banner', { time: formatTime(fetchedAt, now) })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
}));
