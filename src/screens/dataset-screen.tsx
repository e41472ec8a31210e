import { useTranslation } from 'react-i18next';

import { AccessCard } from '@/components/access/access-card';
import { DatasetBoundary } from '@/components/datasets/dataset-boundary';
import { DatasetMenu } from '@/components/datasets/detail/dataset-menu';
import { KeyCard } from '@/components/datasets/detail/key-card';
import { LoadHistoryCard } from '@/components/datasets/detail/load-history-card';
import { LoaderCard } from '@/components/datasets/detail/loader-card';
import { PreviewCard } from '@/components/datasets/detail/preview-card';
import { SizeNotice } from '@/components/datasets/detail/size-notice';
import { SummaryCard } from '@/components/datasets/detail/summary-card';
import { FieldsCard } from '@/components/datasets/fields/fields-card';
import { CalculatedFieldsCard } from '@/components/datasets/formulas/calculated-fields-card';
import { LookupsCard } from '@/components/datasets/lookups/lookups-card';
import { MetricsCard } from '@/components/metrics/metrics-card';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useWorkspace } from '@/contexts/workspace-context';
import { useWidgetTitle } from '@/dashboard/hooks/use-widget-title';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ScreenProps } from '@/lib/routes';
import { isExemptFromRules } from '@core/access/row-rules';
import { canModify } from '@core/workspaces/permissions';

export function DatasetScreen({ route, navigation }: ScreenProps<'Dataset'>) {
  const { datasetId } = route.params;
  const { t } = useTranslation(['datasets', 'explore']);
  const actor = useWorkspace();
  const isOffline = useIsOffline();
  const getWidgetTitle = useWidgetTitle();

  const footer = (
    <>
      <OfflineNotice />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('explore:title')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Explore', { datasetId })}
        />
        <Button
          label={t('detail.buildDashboard')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Editor', { datasetId })}
        />
      </ButtonRow>
    </>
  );

  return (
    <DatasetBoundary datasetId={datasetId}>
      {(dataset) => {
        const isEditable = canModify(actor, dataset);
        return (
          <Screen
            title={dataset.name}
            headerAction={isEditable && <DatasetMenu dataset={dataset} />}
            footer={footer}
            canRefresh
          >
            <SummaryCard dataset={dataset} isEditable={isEditable} />
            <SizeNotice dataset={dataset} />
            <AccessCard dataset={dataset} isEditable={isEditable} />
            <MetricsCard
              dataset={dataset}
              isEditable={isEditable}
              getWidgetTitle={getWidgetTitle}
              onBudgetLinked={(link) =>
                navigation.navigate('Editor', { datasetId: link.datasetId, budgetMetric: link.metric })
              }
            />
            <FieldsCard dataset={dataset} isEditable={isEditable} getWidgetTitle={getWidgetTitle} />
            <KeyCard dataset={dataset} isEditable={isEditable} />
            <CalculatedFieldsCard dataset={dataset} isEditable={isEditable} getWidgetTitle={getWidgetTitle} />
            <LookupsCard dataset={dataset} isEditable={isEditable} getWidgetTitle={getWidgetTitle} />
            <PreviewCard dataset={dataset} isEditable={isEditable} />
            {isExemptFromRules(actor, dataset) && (
              <LoadHistoryCard dataset={dataset} isEditable={isEditable} />
            )}
            {isEditable && <LoaderCard dataset={dataset} />}
          </Screen>
        );
      }}
    </DatasetBoundary>
  );
}
