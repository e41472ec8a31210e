import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MixAndRate } from '@core/api/analysis';

import { Text } from '@/components/ui/text';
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
  return (
    <View style={styles.summary}>
      {EFFECT_NAMES.map((name) => (
        <View key={name} accessible style={styles.effect}>
          <Text variant="small" style={styles.label}>
            {t(`change.effects.${name}`, { field: fieldName })}
          </Text>
          <Text variant="small" weight="semibold" isTabular>
            {presenter.formatDifference(effects[name], [effects.rate, effects.mix])}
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
  effect: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
}));
