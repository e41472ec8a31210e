import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert, Reading } from '@core/alerts/alerts';
import { describeReading, type ReadingText } from '@core/alerts/describe-alert';
import { formatIsoDate } from '@core/time/calendar';

import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { HeadlineValue } from '../charts/headline-value';
import { useWording } from '../hooks/use-wording';

type AlertRule = Pick<Alert, 'subject' | 'condition'>;

export function useReadingDescription(rule: AlertRule): (reading: Reading) => ReadingText {
  const wording = useWording();
  const today = formatIsoDate(useWorkspace().calendar.today);
  return (reading) => describeReading(reading, rule, today, wording);
}

interface ReadingPanelProps {
  rule: AlertRule;
  reading: Reading | null | undefined;
  /** Names the filters. */
  caption: string | null;
}

/** The latest value that an alert judges. */
export function ReadingPanel({ rule, reading, caption }: ReadingPanelProps) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const describe = useReadingDescription(rule);
  const text = reading && describe(reading);
  return (
    <View style={styles.panel}>
      <Text variant="small" tone="muted">
        {text ? text.period : t('waitingHint')}
      </Text>
      {text && <HeadlineValue text={text.valueText} />}
      {text?.verdict && (
        <Text variant="small" weight="semibold" tone={text.tone}>
          {text.verdict}
        </Text>
      )}
      {caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
}));
