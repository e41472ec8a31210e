import { memo } from 'react';

import { isMetricFinding, type Finding, type MetricFinding } from '@core/findings/findings';

import { ChartText } from '@/components/ui/chart-text';
import { Touchable } from '@/components/ui/touchable';
import { useResultDescription } from '@/hooks/use-result-description';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { Sparkline } from '../charts/sparkline';
import { getAxisGroups } from '../groups';
import { FindingSummary } from './finding-summary';
import { useFindingText } from './use-finding-text';

const SPARKLINE_LENGTH = 13;

/** The chart's periods up to the one that the finding is about. */
export function listPeriodsUntil({ chart, current }: MetricFinding) {
  return getAxisGroups(chart).filter(({ label }) => label !== null && label <= current.from);
}

/** The rows that the number covers, unless those are all rows. The finding names its own days. */
function Coverage({ finding: { chart } }: { finding: MetricFinding }) {
  const applied = chart.applied.filter(({ type }) => type !== 'date');
  const { restriction, filters, notApplied } = useResultDescription()({ ...chart, applied });
  const text = [(applied.length > 0 || restriction) && filters, notApplied].filter(Boolean).join(' · ');
  return text ? (
    <ChartText variant="caption" tone={notApplied ? 'warning' : 'muted'}>
      {text}
    </ChartText>
  ) : null;
}

interface FindingRowProps {
  finding: Finding;
  onPress: (finding: Finding) => void;
}

export const FindingRow = memo(function FindingRow({ finding, onPress }: FindingRowProps) {
  const styles = useStyles();
  const text = useFindingText(finding);
  const periods = isMetricFinding(finding) ? listPeriodsUntil(finding).slice(-SPARKLINE_LENGTH) : [];
  return (
    <Touchable feedback="highlight" onPress={() => onPress(finding)} style={styles.row}>
      <FindingSummary text={text} label={`${text.name} · ${text.period}`}>
        {periods.length > 0 && (
          <Sparkline
            groups={periods}
            endTone={periods.at(-1)?.partial ? undefined : (text.change?.tone ?? 'warning')}
            style={styles.sparkline}
          />
        )}
      </FindingSummary>
      {isMetricFinding(finding) && <Coverage finding={finding} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  sparkline: { width: '25%', maxWidth: 140, height: 40 },
}));
