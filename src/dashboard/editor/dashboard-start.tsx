import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftWidget } from '@core/dashboards/dashboard-writes';
import { isPeriodFilter } from '@core/queries/period-filters';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { canModify } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasets } from '@/hooks/use-datasets';
import { createDocumentId } from '@/lib/firebase';

import { type DatasetAnalysis, proposeWidgets } from '../proposals/dashboard-proposal';
import { useDatasetAnalysis } from '../proposals/use-dataset-analysis';
import { proposeBudgetWidgets } from '../targets/budget-proposal';
import { StartOptions } from './start-options';
import { SuggestedMetricsCard } from './suggested-metrics-card';
import type { DraftState } from './use-dashboard-draft';

export interface ProposalRequest {
  /** An empty draft is filled with the proposal for this dataset. */
  datasetId?: string;
  /** A metric of that dataset. The proposal then holds it against its budget. */
  budgetMetric?: string;
}

/** The ways to fill an empty draft and, until the author edits a proposal's widgets, the metrics suggested for it. */
export function DashboardStart({ draft, ...initialRequest }: ProposalRequest & { draft: DraftState }) {
  const { t } = useTranslation(['editor', 'metrics']);
  const actor = useWorkspace();
  const [{ datasetId, budgetMetric }, setRequest] = useState<ProposalRequest>(initialRequest);
  const [offer, setOffer] = useState<{ analysis: DatasetAnalysis; widgets: DraftWidget[] }>();
  const isEmpty = draft.widgets.length === 0;
  const datasets = useDatasets().data;
  const dataset = isEmpty ? datasets?.find(({ id }) => id === datasetId) : undefined;
  const {
    data: analysis,
    error,
    isFetching,
    refetch,
  } = useDatasetAnalysis(budgetMetric ? undefined : dataset);

  function setDefinitions(definitions: WidgetDefinition[]): DraftWidget[] {
    const widgets = definitions.map((definition) => ({ ...definition, key: createDocumentId() }));
    draft.setWidgets(widgets);
    setRequest({});
    return widgets;
  }

  const applyProposal = useEffectEvent(() => {
    if (dataset && budgetMetric) {
      const definitions = proposeBudgetWidgets(dataset, budgetMetric, datasets ?? []);
      // The listener has not delivered the metric's new budget yet.
      if (!definitions) return;
      setDefinitions(definitions);
      draft.suggestTitle(t('metrics:budget.dashboardTitle', { metric: budgetMetric }));
    } else if (dataset && analysis) {
      const widgets = setDefinitions(proposeWidgets(analysis));
      draft.suggestTitle(t('proposalTitle', { dataset: dataset.name }));
      const { filters } = draft.defaultView;
      if (analysis.period && !filters.some(isPeriodFilter))
        draft.setDefaultView({ ...draft.defaultView, filters: [analysis.period.filter, ...filters] });
      if (analysis.suggestions.length > 0 && canModify(actor, dataset)) setOffer({ analysis, widgets });
    }
  });
  useEffect(() => applyProposal(), [dataset, analysis]);

  if (isEmpty) {
    const failure = isFetching ? null : error;
    return (
      <StartOptions
        isProposing={datasetId !== undefined && !failure}
        error={failure}
        onRetry={() => void refetch()}
        onSelectDataset={(id) => setRequest({ datasetId: id })}
      />
    );
  }
  if (offer?.widgets !== draft.widgets) return null;
  return (
    <SuggestedMetricsCard
      datasetId={offer.analysis.datasetId}
      suggestions={offer.analysis.suggestions}
      onAdded={(metrics) => setDefinitions(proposeWidgets(offer.analysis, metrics))}
      onDismiss={() => setOffer(undefined)}
    />
  );
}
