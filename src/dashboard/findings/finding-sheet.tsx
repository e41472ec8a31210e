import { useNavigation } from '@react-navigation/native';
import IconBell from '@tabler/icons-react-native/IconBell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';
import {
  type Finding,
  getFindingDashboard,
  isMetricFinding,
  type MetricFinding,
} from '@core/findings/findings';

import { ResultCaption } from '@/components/captions/result-caption';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useChoiceWrite, usePortalChoices } from '@/hooks/use-portal-choices';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme/tokens';

import { createFindingPresenter } from '@core/wording/finding-wording';
import { AxisChart } from '../charts/axis-chart';
import { InitialMarkContext } from '../charts/chart-cursor';
import { encodeView } from '../share/view-links';
import { listPeriodsUntil } from './finding-row';
import { FindingSummary } from './finding-summary';
import { createFindingView } from './finding-view';
import { useFindingText } from './use-finding-text';

/** The finding's own series, since a dashboard may show its metric only for another period, or in a table. */
function FindingChart({ finding, title }: { finding: MetricFinding; title: string }) {
  const presenter = createFindingPresenter(finding, useTranslation().i18n, useFormatters());
  return (
    <View>
      <View style={styles.chart}>
        <InitialMarkContext value={listPeriodsUntil(finding).length - 1}>
          <AxisChart presenter={presenter} title={title} mark="line" accent="blue" getActions={() => []} />
        </InitialMarkContext>
      </View>
      <ResultCaption result={finding.chart} variant="full" />
    </View>
  );
}

interface FindingSheetProps extends SheetControl {
  finding: Finding;
  dashboards: readonly Dashboard[] | undefined;
}

export function FindingSheet({ finding, dashboards, ...control }: FindingSheetProps) {
  const { t } = useTranslation(['portal', 'common']);
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const { viewedMember, calendar } = useWorkspace();
  const isOffline = useIsOffline();
  const text = useFindingText(finding);
  const dashboard = getFindingDashboard(finding, usePortalChoices().favoriteIds);
  const dismissal = useChoiceWrite('dismissedKeys');

  function dismissFinding(): void {
    const items = finding.dismissalKeys;
    const action = { label: t('common:undo'), onPress: () => dismissal.mutate({ items, isListed: false }) };
    const onSuccess = () => {
      control.onClose();
      showToast(t('findings.dismissed'), { tone: 'info', action });
    };
    dismissal.mutate({ items, isListed: true }, { onSuccess });
  }

  function openDashboard(): void {
    const publishedDashboard = dashboards?.find(({ id }) => id === dashboard.id);
    const view = isMetricFinding(finding)
      ? encodeView(createFindingView(finding, publishedDashboard, calendar))
      : undefined;
    control.onClose();
    navigation.navigate('Dashboard', { dashboardId: dashboard.id, view });
  }

  return (
    <Sheet
      {...control}
      icon={IconBell}
      title={text.name}
      subtitle={isMetricFinding(finding) ? `${text.period} · ${dashboard.title}` : text.period}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('findings.dismiss')}
            isBusy={dismissal.isPending}
            isDisabled={isOffline || Boolean(viewedMember)}
            onPress={dismissFinding}
          />
          <Button label={t('findings.openDashboard')} onPress={openDashboard} />
        </ButtonRow>
      }
    >
      <FindingSummary text={text} />
      {isMetricFinding(finding) ? (
        <FindingChart finding={finding} title={text.name} />
      ) : (
        <Text variant="small" tone="muted">
          {t('findings.overdueHint', { time: formatTimestamp(finding.lastLoadAt) })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 340, marginHorizontal: -spacing.md, marginTop: -spacing.md },
});
