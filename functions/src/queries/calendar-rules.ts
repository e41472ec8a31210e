// `updateWorkspace` writes to every membership when the calendar changes. A workspace that was read after the caller's
// membership was last written therefore has the current calendar, which saves each call a read.
import { type Member, type Workspace, workspaceSchema } from '@core/workspaces/workspaces';

import { createSharedCache } from '../memory/shared-cache';
import { parseDocument } from '../platform/firebase';
import { getWorkspaceRef } from '../platform/membership';
import { limitReadDuration } from '../platform/read-timeout';
import { getUpdateTime } from './document-reader';

type CalendarRules = Pick<Workspace, 'timeZone' | 'weekStart' | 'fiscalYearStartMonth'>;

/** By workspace id. Times are from `Timestamp.valueOf`, whose strings sort in time order. */
const knownRules = createSharedCache<{ rules: CalendarRules; readTime: string }>();

/** `member` must come from a `DocumentReader`. */
export async function readCalendarRules(member: Member): Promise<CalendarRules> {
  const known = knownRules.get(member.workspaceId);
  if (known && known.readTime > getUpdateTime(member).valueOf()) return known.rules;
  const snapshot = await limitReadDuration(getWorkspaceRef(member.workspaceId).get());
  const { timeZone, weekStart, fiscalYearStartMonth } = parseDocument(workspaceSchema, snapshot);
  const rules = { timeZone, weekStart, fiscalYearStartMonth };
  knownRules.set(member.workspaceId, { rules, readTime: snapshot.readTime.valueOf() });
  return rules;
}
