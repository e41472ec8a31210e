import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ValueFormat } from '@core/datasets/value-format';
import type { SummaryResult } from '@core/queries/results';

import { useFormulaPreview } from '@/components/datasets/formulas/use-formula-preview';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { DatasetQueryState } from '@/hooks/use-dataset-query';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/i18n/use-formatters';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

/** The formula's value over all rows, asked for once typing pauses. */
export function useMetricPreview(datasetId: string, formula: string) {
  return useFormulaPreview<'query'>(datasetId, formula, (checked) => ({
    kind: 'query',
    datasetId,
    metrics: [checked],
  }));
}

interface LiveValueProps {
  label: string;
  /** Null while the formula does not work. */
  query: DatasetQueryState<SummaryResult> | null;
  format: ValueFormat | null;
}

export function LiveValue({ label, query, format }: LiveValueProps) {
  const styles = useStyles();
  const { t } = useTranslation(['metrics', 'common']);
  const { formatValue } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const result = query?.data;

  function getCaption(): string {
    if (!query) return t('previewHint');
    if (result) return `${label} · ${t('common:rowCount', { count: result.rowCount })}`;
    return query.status === 'loading' ? t('common:loading') : getErrorMessage(query.error);
  }

  return (
    <View style={styles.frame}>
      <View
        accessible
        aria-live="polite"
        aria-busy={query?.isStale}
        style={[styles.texts, query?.isStale && styles.stale]}
      >
        <Text testID="live-value" variant="heading" tone={result ? 'default' : 'muted'} isTabular>
          {formatValue(result?.totals[0] ?? null, format ?? result?.metrics[0]?.format)}
        </Text>
        <Text variant="caption" tone="muted">
          {getCaption()}
        </Text>
      </View>
      {query?.error && <Button label={t('common:retry')} variant="link" size="small" onPress={query.retry} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  stale: { opacity: 0.5 },
}));
