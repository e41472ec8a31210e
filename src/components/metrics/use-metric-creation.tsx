import { canModify } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasets } from '@/hooks/use-datasets';
import { useSheetState } from '@/hooks/use-sheet-state';

import { type MetricSeed, MetricSheet } from './metric-sheet';

interface MetricRequest {
  datasetId: string | null;
  seed: MetricSeed;
  onSaved: (name: string) => void;
}

/** Defines a metric from anywhere outside its dataset's screen. Render `metricSheet`. */
export function useMetricCreation() {
  const actor = useWorkspace();
  const datasets = useDatasets().data;
  const sheet = useSheetState<MetricRequest>();
  const findDataset = (datasetId: string | null | undefined) => datasets?.find(({ id }) => id === datasetId);
  const dataset = findDataset(sheet.subject?.datasetId);

  return {
    canCreateMetric: (datasetId: string | null) => {
      const candidate = findDataset(datasetId);
      return candidate !== undefined && canModify(actor, candidate);
    },
    createMetric: sheet.open,
    metricSheet: sheet.subject && dataset && (
      <MetricSheet
        key={sheet.key}
        {...sheet.control}
        dataset={dataset}
        seed={sheet.subject.seed}
        onSaved={sheet.subject.onSaved}
      />
    ),
  };
}
