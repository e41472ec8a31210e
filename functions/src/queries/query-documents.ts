import { type Dashboard, dashboardSchema } from '@core/dashboards/dashboards';
import { DomainError } from '@core/errors/domain-error';
import type { Calendar } from '@core/time/calendar';
import { getCalendar } from '@core/time/time-zone';
import { getDashboardIdOfWidget, type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';
import { hasPermission } from '@core/workspaces/permissions';
import { type Member, memberSchema } from '@core/workspaces/workspaces';
import type { DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { RowReader } from '../access/row-access';
import { getDashboardCollection } from '../dashboards/dashboard-access';
import { getLookupVersions, linkDataset, type LinkedDataset } from '../datasets/lookups/linked-dataset';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../datasets/stored-dataset';
import { createSharedCache } from '../memory/shared-cache';
import { readVerifiedEmails } from '../platform/accounts';
import type { Caller } from '../platform/callable';
import { getDatabase } from '../platform/firebase';
import { authorizeMember, getMemberRef } from '../platform/membership';
import { readCalendarRules } from './calendar-rules';
import { createDocumentReader, type DocumentReader } from './document-reader';
import { createPublishedWidgetLoader, readPublishedDashboards } from './published-dashboards';

/** Whom a query is answered for. Without `email`, their verified address is looked up. */
export type QueryUser = Pick<Caller, 'userId'> & Partial<Caller>;

/** The member whom a query is answered for, then whoever views as them. It shows only what each of them may see. */
export type QueryReaders = [Member & RowReader, ...RowReader[]];

export interface QueryOptions {
  /** Who views as the user. */
  inspector?: Caller;
  readDocument?: DocumentReader;
}

export type ZonedCalendar = Calendar & { timeZone: string };

/** The documents that a widget, dashboard or dataset refers to. */
interface References {
  workspaceId: string;
  datasetIds: readonly string[];
}

/** The reads of one call. */
interface QueryDocuments {
  /** Throws unless all of them are members. */
  readReaders: (workspaceId: string) => Promise<QueryReaders>;
  /** Null unless the user is a member. */
  readCalendar: (workspaceId: string) => Promise<ZonedCalendar | null>;
  readDashboard: (dashboardId: string) => Promise<Dashboard | null>;
  listPublishedDashboardIds: (workspaceId: string) => Promise<string[]>;
  readDataset: (datasetId: string) => Promise<StoredDataset | null>;
  /** `dataset` with those that it looks up. */
  linkDataset: (dataset: StoredDataset) => Promise<LinkedDataset>;
  /** Undefined unless `dashboard` lists it. Not parsed, because owners write widgets directly and one may be invalid. */
  readWidget: (dashboard: Dashboard, widgetId: string) => Promise<DocumentData | undefined>;
  /** The valid ones, as they are stored. */
  readWidgets: (dashboard: Dashboard) => Promise<WidgetDefinition[]>;
  /** Starts reading what `targetId` referred to in an earlier call. */
  prefetchReferences: (targetId: string) => void;
  /** Starts reading `references`, and records them for `prefetchReferences`. */
  followReferences: (targetId: string, references: References) => void;
}

/**
 * Lets a call read a document and those that it refers to in one round trip instead of two.
 * It holds only ids and decides nothing: a stale entry costs a few unused reads.
 */
const knownReferences = createSharedCache<References>();

/** Likewise, by dataset id: the datasets that it looks up. */
const knownLookups = createSharedCache<string[]>();

/** Owners write widgets directly, so a stored one may be invalid. */
const storedWidgetSchema = z.looseObject({});

function memoizeById<Value, Id = string>(read: (id: Id) => Promise<Value>): (id: Id) => Promise<Value> {
  const reads = new Map<Id, Promise<Value>>();
  return (id) => {
    const pendingRead = reads.get(id) ?? read(id);
    reads.set(id, pendingRead);
    return pendingRead;
  };
}

export function createQueryDocuments(
  { userId, email }: QueryUser,
  { inspector, readDocument = createDocumentReader() }: QueryOptions = {},
): QueryDocuments {
  const readMember = (workspaceId: string, memberUserId: string) =>
    readDocument(memberSchema, getMemberRef(workspaceId, memberUserId));
  const readOwnMember = memoizeById((workspaceId: string) => readMember(workspaceId, userId));

  async function readReaders(workspaceId: string): Promise<QueryReaders> {
    const inspectors: RowReader[] = [];
    // First, so that only analysts and admins learn who is a member.
    if (inspector) {
      const member = authorizeMember(await readMember(workspaceId, inspector.userId), 'build');
      inspectors.push({ ...member, email: inspector.email });
    }
    const ownMember = await readOwnMember(workspaceId);
    if (inspector && !ownMember) throw new DomainError('memberNotFound');
    const member = authorizeMember(ownMember, 'view');
    const isEmailHidden = inspectors.some(
      (other) => other.userId !== userId && !hasPermission(other.role, 'administer'),
    );
    const verifiedEmail = email ?? (await readVerifiedEmails([userId]))[userId];
    return [{ ...member, email: verifiedEmail, isEmailHidden }, ...inspectors];
  }

  async function readCalendar(workspaceId: string): Promise<ZonedCalendar | null> {
    const member = await readOwnMember(workspaceId);
    if (!member) return null;
    const rules = await readCalendarRules(member);
    return { timeZone: rules.timeZone, ...getCalendar(rules, Date.now()) };
  }

  const listedDashboards = new Map<string, Dashboard>();

  async function listPublishedDashboardIds(workspaceId: string): Promise<string[]> {
    const dashboards = await readPublishedDashboards(workspaceId);
    for (const dashboard of dashboards) {
      // The server adds a missing list without raising the revision, so such a dashboard is read anew.
      if (dashboard.datasetIds.every((id) => dashboard.viewerFields[id]))
        listedDashboards.set(dashboard.id, dashboard);
    }
    return dashboards.map(({ id }) => id);
  }

  const loadPublishedWidget = createPublishedWidgetLoader();

  async function readWidget(dashboard: Dashboard, widgetId: string) {
    if (getDashboardIdOfWidget(widgetId) !== dashboard.id || !dashboard.widgetIds.includes(widgetId))
      return undefined;
    if (dashboard.state === 'published') return loadPublishedWidget(dashboard, widgetId);
    return (
      (await readDocument(storedWidgetSchema, getDatabase().collection('widgets').doc(widgetId))) ?? undefined
    );
  }

  async function readValidWidgets(dashboard: Dashboard): Promise<WidgetDefinition[]> {
    const widgets = await Promise.all(dashboard.widgetIds.map((widgetId) => readWidget(dashboard, widgetId)));
    return widgets.flatMap((widget) => widgetDefinitionSchema.safeParse(widget).data ?? []);
  }

  const readDataset = memoizeById((id: string) => readDocument(storedDatasetSchema, getDatasetRef(id)));
  // A failed read surfaces where its document is used.
  const prefetchMember = memoizeById((id: string) => Promise.allSettled([readOwnMember(id)]));
  const prefetchDataset = memoizeById((id: string) =>
    Promise.allSettled([id, ...(knownLookups.get(id) ?? [])].map(readDataset)),
  );

  function prefetch({ workspaceId, datasetIds }: References): void {
    void prefetchMember(workspaceId);
    for (const datasetId of datasetIds) void prefetchDataset(datasetId);
  }

  return {
    readReaders: memoizeById(readReaders),
    readCalendar: memoizeById(readCalendar),
    readDashboard: memoizeById(
      async (id) =>
        listedDashboards.get(id) ?? readDocument(dashboardSchema, getDashboardCollection().doc(id)),
    ),
    listPublishedDashboardIds: memoizeById(listPublishedDashboardIds),
    readDataset,
    linkDataset: memoizeById(async (dataset: StoredDataset) => {
      const linked = await linkDataset(dataset, readDataset);
      knownLookups.set(dataset.id, Object.keys(getLookupVersions(linked)));
      return linked;
    }),
    readWidget,
    readWidgets: memoizeById(readValidWidgets),
    prefetchReferences: (targetId) => {
      const references = knownReferences.get(targetId);
      if (references) prefetch(references);
    },
    followReferences: (targetId, references) => {
      knownReferences.set(targetId, references);
      prefetch(references);
    },
  };
}
