import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';
import type { Finding } from '@core/findings/findings';

import { AccentIcon } from '@/components/ui/accent-icon';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';
import { useFormatters } from '@/i18n/use-formatters';
import { PinnedFontScale } from '@/theme/font-scale';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { FindingRow } from './finding-row';
import { FindingSheet } from './finding-sheet';
import { useFindings } from './use-findings';

const APPEARANCES = {
  title: { icon: IconBell, accent: 'amber' },
  quiet: { icon: IconCircleCheck, accent: 'emerald' },
  loading: { icon: IconBell, accent: 'sky' },
  failed: { icon: IconAlertTriangle, accent: 'amber' },
} as const;

type FindingsState = ReturnType<typeof useFindings>;

function getHeadingKey({ read, findings }: FindingsState): keyof typeof APPEARANCES {
  if (findings.length > 0) return 'title';
  if (read.error) return 'failed';
  return read.data ? 'quiet' : 'loading';
}

function Heading(state: FindingsState) {
  const { data, error, fetchedAt, retry } = state.read;
  const { t } = useTranslation('portal');
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const isOld = useIsOffline() || error !== null;
  const headingKey = getHeadingKey(state);
  return (
    <View style={[styles.heading, headingKey === 'title' && styles.filledHeading]}>
      <AccentIcon {...APPEARANCES[headingKey]} />
      <View style={styles.texts}>
        <Text role="heading" weight={headingKey === 'title' ? 'semibold' : 'medium'} style={styles.text}>
          {t(`findings.${headingKey}`)}
        </Text>
        {data && fetchedAt !== undefined && headingKey !== 'failed' && (
          <Text variant="caption" tone={isOld ? 'warning' : 'muted'} style={styles.text}>
            {isOld
              ? t('findings.checkedAt', { time: formatTime(fetchedAt) })
              : data.metricCount > 0 && t('findings.metricCount', { count: data.metricCount })}
          </Text>
        )}
      </View>
      {headingKey === 'failed' && (
        <Button variant="link" size="small" label={t('findings.retry')} onPress={retry} />
      )}
    </View>
  );
}

/** "Needs a look". It is one line unless there is a finding, and absent if no metric has recent data. */
export function FindingsSection({ dashboards }: { dashboards: readonly Dashboard[] | undefined }) {
  const styles = useStyles();
  const { read, findings } = useFindings(dashboards);
  const sheet = useSheetState<Finding>();
  const hasNothingToSay =
    read.status === 'offline' || (read.data?.metricCount === 0 && findings.length === 0);
  return (
    <>
      {!hasNothingToSay && (
        <View style={styles.section}>
          <PinnedFontScale>
            <Heading read={read} findings={findings} />
          </PinnedFontScale>
          {findings.map((finding) => (
            <FindingRow key={finding.dismissalKeys[0]} finding={finding} onPress={sheet.open} />
          ))}
        </View>
      )}
      {sheet.subject && (
        <FindingSheet key={sheet.key} {...sheet.control} finding={sheet.subject} dashboards={dashboards} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  section: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  filledHeading: { backgroundColor: colors.surface },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
