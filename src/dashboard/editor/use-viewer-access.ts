import { proposeViewerFields } from '@core/dashboards/viewer-fields';
import { listFields } from '@core/datasets/datasets';

import { useDatasetQueries } from '@/hooks/use-dataset-query';
import { useDatasets } from '@/hooks/use-datasets';

import type { DraftState } from './use-dashboard-draft';

/** For each dataset of the draft, the fields that it opens to viewers: the author's list, or else the proposal. */
export function useViewerAccess(draft: DraftState, isEnabled: boolean) {
  const datasetsRead = useDatasets();
  const getWidgets = (id: string) => draft.widgets.filter(({ datasetId }) => datasetId === id);
  const datasets = datasetsRead.data?.filter(({ id }) => getWidgets(id).length > 0) ?? [];
  const profileReads = useDatasetQueries<'profile'>(
    datasets.map(({ id }) => ({ request: { kind: 'profile', datasetId: id }, datasetIds: [id], isEnabled })),
  );

  const entries = datasets.map((dataset, index) => {
    const profileRead = profileReads[index]!;
    const fields = listFields(dataset);
    const widgets = getWidgets(dataset.id);
    const proposedNames =
      profileRead.data && proposeViewerFields(fields, widgets, profileRead.data.anonymousCategories);
    return {
      dataset,
      fields,
      widgets,
      profileRead,
      proposedNames,
      openNames: draft.viewerFields[dataset.id] ?? proposedNames,
    };
  });
  const lists = entries.flatMap(({ dataset, openNames }) =>
    openNames ? [[dataset.id, openNames] as const] : [],
  );
  const isComplete = datasetsRead.data !== undefined && lists.length === entries.length;
  return {
    datasetsRead,
    entries,
    /** What to store. Null until every dataset has a list. */
    viewerFields: isComplete ? { ...draft.viewerFields, ...Object.fromEntries(lists) } : null,
  };
}

export type DatasetAccess = ReturnType<typeof useViewerAccess>['entries'][number];
