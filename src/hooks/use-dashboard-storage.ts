import { createNameConverter } from '@core/dashboards/dashboard-fields';
import type { SaveRequest, StoredDashboard } from '@core/dashboards/dashboard-writes';
import type { RenamesByDataset } from '@core/datasets/field-references';

import { useWorkspace } from '@/contexts/workspace-context';
import { fetchStoredDashboard, saveDashboard } from '@/services/dashboards';
import { fetchFieldRenames } from '@/services/field-renames';

import { useRenamedDatasets } from './use-workspace-renames';

/** Reads and writes whole dashboards, with the fields under the names that the server knows at that moment. */
export function useDashboardStorage() {
  const { workspaceId, userId } = useWorkspace();
  const renamedDatasets = useRenamedDatasets();

  async function fetchRenames(widgets: readonly { datasetId: string | null }[]): Promise<RenamesByDataset> {
    const datasetIds = (renamedDatasets ?? [])
      .map(({ id }) => id)
      .filter((id) => widgets.some(({ datasetId }) => datasetId === id));
    return new Map(await fetchFieldRenames(workspaceId, datasetIds));
  }

  return {
    isReady: renamedDatasets !== undefined,
    fetchDashboard: async (dashboardId: string): Promise<StoredDashboard> => {
      const { dashboard, widgets } = await fetchStoredDashboard(dashboardId);
      const { convertDashboard, convertWidget } = createNameConverter(await fetchRenames(widgets));
      return { dashboard: convertDashboard(dashboard), widgets: widgets.map(convertWidget) };
    },
    saveDashboard: async (request: SaveRequest, onCommit?: (stored: StoredDashboard) => void) =>
      saveDashboard(request, { userId, renames: await fetchRenames(request.draft.widgets) }, onCommit),
  };
}
