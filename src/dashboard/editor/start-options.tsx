import { proposeWidgets } from '../proposals/dashboard-proposal';
import { useNavigation } from '@react-navigation/native';
import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import IconWand from '@tabler/icons-react-native/IconWand';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useDatasets } from '@/hooks/use-datasets';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { createDocumentId } from '@/lib/firebase';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { proposeBudgetWidgets } from '../targets/budget-proposal';
import type { DraftState } from './use-dashboard-draft';
import { useDatasetOptions } from './use-dataset-options';

interface StartOptionsProps {
  draft: DraftState;
  /** The dataset whose proposal fills the draft as soon as its profile arrives. It is then reset to null. */
  datasetId: string | null;
  /** A metric of that dataset. The proposal then holds it against its budget. */
  budgetMetric?: string;
  onDatasetChange: (datasetId: string | null) => void;
}

/** What the editor shows while it has no widgets. */
export function StartOptions({ draft, datasetId, budgetMetric, onDatasetChange }: StartOptionsProps) {
  const { t } = useTranslation(['editor', 'metrics']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const datasetOptions = useDatasetOptions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const datasets = useDatasets().data;
  const dataset = datasets?.find(({ id }) => id === datasetId);
  const profileRead = useDatasetProfile(datasetId);
  // The device's copy of a profile may predate the dataset's rows.
  const profile = profileRead.isFetching ? undefined : profileRead.data;

  const applyProposal = useEffectEvent(() => {
    if (!dataset || !profile) return;
    const widgets = budgetMetric
      ? proposeBudgetWidgets(dataset, budgetMetric, datasets ?? [])
      : proposeWidgets(profile);
    // The listener has not delivered the metric's new budget yet.
    if (!widgets) return;
    draft.setWidgets(widgets.map((definition) => ({ ...definition, key: createDocumentId() })));
    draft.suggestTitle(
      budgetMetric
        ? t('metrics:budget.dashboardTitle', { metric: budgetMetric })
        : t('proposalTitle', { dataset: dataset.name }),
    );
    onDatasetChange(null);
  });
  useEffect(() => applyProposal(), [dataset, profile]);

  const hasNoDatasets = datasetOptions?.length === 0;
  const isProposing = datasetId !== null && !profileRead.error;
  return (
    <View style={styles.frame}>
      <EmptyState
        icon={IconLayoutDashboard}
        title={t('start.title')}
        message={t(hasNoDatasets ? 'noDatasets.message' : 'start.message')}
      >
        {hasNoDatasets ? (
          <Button label={t('noDatasets.action')} onPress={() => navigation.navigate('Datasets')} />
        ) : (
          <Button
            label={t('start.fromDataset')}
            icon={IconWand}
            isBusy={isProposing}
            isDisabled={isOffline}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </EmptyState>
      {datasetId !== null && profileRead.error && (
        <ErrorState isCompact title={getErrorMessage(profileRead.error)} onRetry={profileRead.retry} />
      )}
      <OptionSheet
        isOpen={isPickerOpen}
        title={t('start.fromDataset')}
        options={datasetOptions ?? []}
        value={null}
        onChange={onDatasetChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.sheet,
  },
}));
