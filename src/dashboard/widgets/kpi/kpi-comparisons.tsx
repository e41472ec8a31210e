import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ChangeStatement, formatChangeStatement } from '@core/wording/change-statement';
import type { TargetProgress } from '@core/wording/target-progress';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { ChangeLine } from '../../details/change-line';
import { KpiTarget } from './kpi-target';

interface KpiComparisonsProps {
  statement: ChangeStatement | null;
  yearStatement?: ChangeStatement | null;
  progress?: TargetProgress | null;
  /** From `describeKpi`. */
  isTargetFirst?: boolean;
}

function PeriodSection({
  name,
  valueText,
  children,
}: {
  name: string;
  valueText: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <ChartText variant="caption" tone="muted">
          {name}
        </ChartText>
        <ChartText variant="subheading">{valueText}</ChartText>
      </View>
      {children}
    </View>
  );
}

/** The changes and the target below a headline value. Those of another period follow a divider and that period's value. */
export function KpiComparisons({ statement, yearStatement, progress, isTargetFirst }: KpiComparisonsProps) {
  const { isForLatestPeriod, ownPeriodName } = progress ?? {};
  const target = progress && <KpiTarget progress={progress} />;
  const period = (statement ?? yearStatement)?.period;
  const changes = (
    <>
      {statement && <ChangeLine statement={statement} />}
      {yearStatement && <ChangeLine statement={yearStatement} />}
    </>
  );
  return (
    <>
      {isTargetFirst && target}
      {period ? (
        <PeriodSection {...period}>
          {changes}
          {isForLatestPeriod && target}
        </PeriodSection>
      ) : (
        changes
      )}
      {progress && ownPeriodName ? (
        <PeriodSection name={ownPeriodName} valueText={progress.valueText}>
          {target}
        </PeriodSection>
      ) : (
        !isTargetFirst && !isForLatestPeriod && target
      )}
    </>
  );
}

/** The texts of `KpiComparisons` in its order, so that a screen reader names a target after the value that it is for. */
export function listSpokenComparisons({
  statement,
  yearStatement,
  progress,
  isTargetFirst,
}: KpiComparisonsProps): string[] {
  const changes = [statement, yearStatement].flatMap((each) => (each ? formatChangeStatement(each) : []));
  if (!progress) return changes;
  const { ownPeriodName, valueText, text, notes = [] } = progress;
  const target = [...(ownPeriodName ? [`${ownPeriodName}: ${valueText}`] : []), text, ...notes];
  return isTargetFirst ? [...target, ...changes] : [...changes, ...target];
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { marginTop: spacing.sm, paddingTop: 6, borderTopWidth: 1, borderColor: colors.border },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
}));
