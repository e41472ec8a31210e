import type { ParsedInput } from '@core/api/callables';
import { DomainError } from '@core/errors/domain-error';
import { workspaceSchema } from '@core/workspaces/workspaces';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getWorkspaceRef, requireMember } from '../platform/membership';
import { queryByWorkspace } from './member-documents';

async function hasRows(transaction: Transaction, workspaceId: string): Promise<boolean> {
  const datasets = await transaction.get(queryByWorkspace('datasets', workspaceId).select('rowCount'));
  return datasets.docs.some((dataset) => dataset.get('rowCount') !== 0);
}

/** Queries read the workspace again only after a write to the caller's membership. */
async function raiseCalendarVersions(transaction: Transaction, workspaceId: string): Promise<void> {
  const members = await transaction.get(queryByWorkspace('members', workspaceId).select());
  for (const { ref } of members.docs) transaction.update(ref, { calendarVersion: FieldValue.increment(1) });
}

export async function updateWorkspace(input: ParsedInput<'updateWorkspace'>, caller: Caller) {
  const { workspaceId } = input;
  await getDatabase().runTransaction(async (transaction) => {
    await requireMember(workspaceId, caller.userId, 'administer', transaction);
    const workspace = parseDocument(workspaceSchema, await transaction.get(getWorkspaceRef(workspaceId)));
    const {
      name = workspace.name,
      timeZone = workspace.timeZone,
      weekStart = workspace.weekStart,
      fiscalYearStartMonth = workspace.fiscalYearStartMonth,
      mailShowsFigures = workspace.mailShowsFigures,
    } = input;
    // Times were converted to days at load, so a new zone would mix two calendars in one dataset.
    if (timeZone !== workspace.timeZone && (await hasRows(transaction, workspaceId))) {
      throw new DomainError('timeZoneFixed');
    }
    const changesCalendar =
      timeZone !== workspace.timeZone ||
      weekStart !== workspace.weekStart ||
      fiscalYearStartMonth !== workspace.fiscalYearStartMonth;
    if (changesCalendar) await raiseCalendarVersions(transaction, workspaceId);
    transaction.update(getWorkspaceRef(workspaceId), {
      name,
      timeZone,
      weekStart,
      fiscalYearStartMonth,
      mailShowsFigures,
    });
  });
}
