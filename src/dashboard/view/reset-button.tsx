import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { areBoundsEqual } from '@core/queries/date-filters';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWorkspace } from '@/contexts/workspace-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { getReportingPeriod } from './period-changes';
import type { DashboardView } from './use-dashboard-view';
import { differsFromDefault } from './view-defaults';

/** Why a view is not the author's: the reader changed it, or the portal's period replaces the default one. */
type Deviation = 'own' | 'portal';

/** Null for the author's view. */
export function useViewDeviation(view: DashboardView, content: DashboardContent): Deviation | null {
  const { calendar } = useWorkspace();
  const isOwnView = differsFromDefault(
    view.state,
    view.defaultFilters,
    content.widgets.map(({ key }) => key),
  );
  const defaultPeriod = getReportingPeriod(content.dashboard.defaultView.filters, calendar);
  const period = getReportingPeriod(view.filters, calendar);
  const isPeriodReplaced = defaultPeriod !== null && !(period && areBoundsEqual(period, defaultPeriod));
  if (isOwnView) return 'own';
  return isPeriodReplaced ? 'portal' : null;
}

/** Says that the view is not the author's, and returns to it. */
export function ResetButton({ view, deviation }: { view: DashboardView; deviation: Deviation }) {
  const { t } = useTranslation('period');
  const styles = useStyles();
  const isOwnView = deviation === 'own';
  return (
    <Touchable
      accessibilityHint={t(isOwnView ? 'view.resetHint' : 'view.useDefaultHint')}
      onPress={isOwnView ? view.reset : view.restoreDefaultPeriod}
      style={styles.button}
    >
      <View style={styles.status}>
        <View style={styles.dot} />
        <Text variant="micro" tone="muted">
          {t(isOwnView ? 'view.own' : 'view.portal')}
        </Text>
      </View>
      <Text variant="small" weight="semibold" tone="brand">
        {t(isOwnView ? 'view.reset' : 'view.useDefault')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'flex-end', paddingHorizontal: spacing.xxs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.warning },
}));
