import { useIsFocused } from '@react-navigation/native';
import { hash } from 'ohash';
import { use, useMemo } from 'react';
import { z } from 'zod';

import type { FindingsResult } from '@core/api/portal';
import type { Dashboard } from '@core/dashboards/dashboards';
import { selectFindings } from '@core/findings/findings';

import { QuerySourcesContext } from '@/contexts/query-sources-context';
import { useWorkspace } from '@/contexts/workspace-context';
import { getSourceRevision } from '@/hooks/query-freshness';
import { useCachedRead } from '@/hooks/use-cached-read';
import { useGlobalFilters } from '@/hooks/use-global-filters';
import { usePortalChoices } from '@/hooks/use-portal-choices';
import { queryDataset } from '@/services/dataset-queries';

const resultOutlineSchema = z.looseObject({ findings: z.array(z.unknown()) });
const storedResultSchema = z.custom<FindingsResult>((value) => resultOutlineSchema.safeParse(value).success);

/** The findings to show for `dashboards`, which are undefined until the whole portal is known. */
export function useFindings(dashboards: readonly Dashboard[] | undefined) {
  const { workspaceId, calendar } = useWorkspace();
  const { isReady, filters } = useGlobalFilters();
  const { favoriteIds, dismissedKeys } = usePortalChoices();
  const sources = use(QuerySourcesContext);
  const isFocused = useIsFocused();
  const request = { kind: 'findings' as const, workspaceId, filters, favoriteIds, dismissedKeys };
  const datasetIds = dashboards?.flatMap((dashboard) => dashboard.datasetIds) ?? [];
  // A withdrawn dashboard or a closed field puts the earlier answers, which may name it, out of reach.
  const accessHash = useMemo(
    () => hash(Object.fromEntries(dashboards?.map(({ id, viewerFields }) => [id, viewerFields]) ?? [])),
    [dashboards],
  );

  const read = useCachedRead({
    key: ['findings', { source: { workspaceId } }, filters, accessHash],
    revision: [
      sources && getSourceRevision(request, datasetIds, sources),
      dashboards?.[0]?.updatedAt,
      calendar,
      favoriteIds,
      dismissedKeys,
    ],
    read: () => queryDataset(request),
    schema: storedResultSchema,
    isEnabled: isReady && dashboards !== undefined,
    // The portal stays mounted under every other screen.
    isPaused: !sources || !isFocused,
  });
  return { read, findings: selectFindings(read.data?.findings ?? [], request) };
}
