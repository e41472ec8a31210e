import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftWidget } from '@core/dashboards/dashboard-writes';
import type { Dataset } from '@core/datasets/datasets';
import type { Filter } from '@core/queries/filters';
import { isPeriodFilter } from '@core/queries/period-filters';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { canModify } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasets } from '@/hooks/use-datasets';
import { createDocumentId } from '@/lib/firebase';

import { type DatasetAnalysis, proposeWidgets } from '../proposals/dashboard-proposal';
import { useDatasetAnalysis } from '../proposals/use-dataset-analysis';
import { proposeBudgetWidgets } from '../targets/budget-proposal';
import { useBudgetPeriod } from '../targets/use-budget-period';
import { StartOptions } from './start-options';
import { SuggestedMetricsCard } from './suggested-metrics-card';
import type { DraftState } from './use-dashboard-draft';

export interface ProposalRequest {
  /** An empty draft is filled with the proposal for this dataset. */
  datasetId?: string;
  /** A metric of that dataset. The proposal then holds it against its budget. */
  budgetMetric?: string;
}

interface Proposal {
  definitions: WidgetDefinition[];
  period: Filter | null;
  /** Absent for a budget. */
  analysis?: DatasetAnalysis;
}

interface EmptyDraftProps extends ProposalRequest {
  onSelectDataset: (datasetId: string) => void;
  onProposed: (dataset: Dataset, proposal: Proposal) => void;
}

function EmptyDraft({ datasetId, budgetMetric, onSelectDataset, onProposed }: EmptyDraftProps) {
  const datasets = useDatasets().data ?? [];
  const dataset = datasets.find(({ id }) => id === datasetId);
  const analysisQuery = useDatasetAnalysis(budgetMetric ? undefined : dataset);
  const budgetPeriodQuery = useBudgetPeriod(dataset, budgetMetric);
  const { error, isFetching, refetch } = budgetMetric ? budgetPeriodQuery : analysisQuery;
  const analysis = analysisQuery.data;
  const budgetPeriod = budgetPeriodQuery.data;

  const reportProposal = useEffectEvent(() => {
    if (!dataset) return;
    if (analysis) {
      const period = analysis.period?.filter ?? null;
      onProposed(dataset, { definitions: proposeWidgets(analysis), period, analysis });
    } else if (budgetMetric && budgetPeriod !== undefined) {
      // There are none until the listener has delivered the metric's new budget.
      const definitions = proposeBudgetWidgets(dataset, budgetMetric, datasets);
      if (definitions) onProposed(dataset, { definitions, period: budgetPeriod });
    }
  });
  useEffect(() => reportProposal(), [dataset, analysis, budgetPeriod]);

  const failure = isFetching ? null : error;
  return (
    <StartOptions
      isProposing={datasetId !== undefined && !failure}
      error={failure}
      onRetry={() => void refetch()}
      onSelectDataset={onSelectDataset}
    />
  );
}

/** The ways to fill an empty draft and, until the author edits a proposal's widgets, the metrics suggested for it. */
export function DashboardStart({ draft, ...initialRequest }: ProposalRequest & { draft: DraftState }) {
  const { t } = useTranslation(['editor', 'metrics']);
  const actor = useWorkspace();
  const [request, setRequest] = useState<ProposalRequest>(initialRequest);
  const [offer, setOffer] = useState<{ analysis: DatasetAnalysis; widgets: DraftWidget[] }>();

  function setDefinitions(definitions: WidgetDefinition[]): DraftWidget[] {
    const widgets = definitions.map((definition) => ({ ...definition, key: createDocumentId() }));
    draft.setWidgets(widgets);
    return widgets;
  }

  const applyProposal: EmptyDraftProps['onProposed'] = (dataset, { definitions, period, analysis }) => {
    const widgets = setDefinitions(definitions);
    const { defaultView } = draft;
    setRequest({});
    draft.suggestTitle(
      request.budgetMetric
        ? t('metrics:budget.dashboardTitle', { metric: request.budgetMetric })
        : t('proposalTitle', { dataset: dataset.name }),
    );
    if (period && !defaultView.filters.some(isPeriodFilter)) {
      draft.setDefaultView({ ...defaultView, filters: [period, ...defaultView.filters] });
    }
    if (analysis?.suggestions.length && canModify(actor, dataset)) setOffer({ analysis, widgets });
  };

  if (draft.widgets.length === 0) {
    return (
      <EmptyDraft
        {...request}
        onSelectDataset={(datasetId) => setRequest({ datasetId })}
        onProposed={applyProposal}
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
