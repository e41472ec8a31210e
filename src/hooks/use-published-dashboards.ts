import { useMemo } from 'react';

import type { CatalogEntry } from '@core/api/portal';
import { createNameConverter } from '@core/dashboards/dashboard-fields';
import type { Dashboard } from '@core/dashboards/dashboards';
import { canReadDashboard } from '@core/workspaces/permissions';

import { useReportDataAge } from '@/contexts/data-age-context';
import { useFieldRenames } from '@/contexts/field-renames-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import type { ReadState } from '@/lib/read-state';

import type { LiveReadState } from './use-live-read';
import { LIVE_DASHBOARD_COUNT, useLatestDashboards, usePortalCatalog } from './use-portal-catalog';

export interface PublishedDashboardsRead extends LiveReadState<Dashboard[]> {
  /** Present while `data` holds only the latest dashboards of a larger portal: the read of the others. */
  remainderRead: ReadState<unknown> | null;
}

/** A catalog's dashboard that is recent enough to be among `latest`, and is not, has been unpublished. */
function addOlderDashboards(latest: Dashboard[], catalog: CatalogEntry[] = []): Dashboard[] {
  const latestIds = new Set(latest.map(({ id }) => id));
  const older = catalog
    .map(({ dashboard }) => dashboard)
    .filter(({ id, updatedAt }) => !latestIds.has(id) && updatedAt <= latest.at(-1)!.updatedAt);
  return [...latest, ...older.sort((first, second) => second.updatedAt - first.updatedAt)];
}

/** The portal's dashboards, last changed first. */
export function usePublishedDashboards(): PublishedDashboardsRead {
  const viewedMember = useOptionalWorkspace()?.viewedMember;
  const read = useLatestDashboards();
  useReportDataAge([read], 'listener');
  const hasOlder = read.data?.length === LIVE_DASHBOARD_COUNT;
  const catalogRead = usePortalCatalog(hasOlder);
  const renames = useFieldRenames();
  const dashboards = useMemo(
    () =>
      read.data &&
      addOlderDashboards(read.data, catalogRead.data)
        .filter((dashboard) => !viewedMember || canReadDashboard(viewedMember, dashboard))
        .map(createNameConverter(renames).convertDashboard),
    [read.data, catalogRead.data, viewedMember, renames],
  );
  return { ...read, data: dashboards, remainderRead: hasOlder && !catalogRead.data ? catalogRead : null };
}
