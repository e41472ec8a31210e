import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MixAndRate } from '@core/api/analysis';

import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { ChangePresenter } from './change-presenter';

const EFFECT_NAMES = ['rate', 'mix'] as const;

interface MixAndRateSummaryProps {
  presenter: ChangePresenter;
  fieldName: string;
  effects: MixAndRate;
}

/** The two parts of a change in an average or ratio. They add up to the change. */
export function MixAndRateSummary({ presenter, fieldName, effects }: MixAndRateSummaryProps) {
  const styles = useStyles();
  const { t } = useTranslation('analysis');
  const isNarrowLayout = useIsNarrowLayout();
  const lines = EFFECT_NAMES.map((name) => ({
    label: t(`change.effects.${name}`, { field: fieldName }),
    valueText: presenter.formatDifference(effects[name], [effects.rate, effects.mix]),
  }));
  return (
    <View style={styles.summary}>
      {lines.map(({ label, valueText }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${valueText}`}
          style={!isNarrowLayout && styles.row}
        >
          <Text variant="small" style={!isNarrowLayout && styles.label}>
            {label}
          </Text>
          <Text variant="small" weight="semibold" isTabular>
            {valueText}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="muted">
        {t('change.effects.note')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: 6, padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.surface },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
}));
