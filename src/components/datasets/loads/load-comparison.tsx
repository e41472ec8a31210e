import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import type { LoadPreview } from '@core/datasets/loads';

const FIGURES = ['addedRowCount', 'changedRowCount', 'unchangedRowCount'] as const;

/** A file's new, changed and already loaded rows. It reaches the edges of the padded card around it. */
export function LoadComparison({
  preview: { comparison, keyFieldNames, dateRange },
}: {
  preview: LoadPreview;
}) {
  const { t } = useTranslation('loads');
  const { formatNumber, formatDateRange } = useFormatters();
  const styles = useStyles();
  const isByKey = keyFieldNames.length > 0;
  const matchText = isByKey
    ? t('review.matchedByKey', { fields: keyFieldNames.join(' + ') })
    : t('review.matchedByValues');
  // Without a key, a changed row cannot be told from a new one.
  const figures = FIGURES.filter((name) => isByKey || name !== 'changedRowCount');
  return (
    <View style={styles.comparison}>
      <View style={styles.figures}>
        {figures.map((name) => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="title" isTabular>
              {formatNumber(comparison[name])}
            </Text>
            <Text variant="small" tone="muted">
              {t(`review.${name}`, { count: comparison[name] })}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="muted" style={styles.caption}>
        {dateRange ? `${matchText} · ${formatDateRange(dateRange)}` : matchText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  comparison: { marginHorizontal: -spacing.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
  caption: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
