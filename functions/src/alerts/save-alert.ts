import { getAccessKey, MAX_ALERTS_PER_MEMBER } from '@core/alerts/alerts';
import type { AlertSource } from '@core/api/alerts';
import type { ParsedInput } from '@core/api/callables';
import { DomainError } from '@core/errors/domain-error';
import { pinFilters } from '@core/queries/pinned-filters';
import { widgetPlacementSchema } from '@core/widgets/widgets';
import { getMemberId } from '@core/workspaces/workspaces';

import { updateMailSettings } from '../mail/mail-settings';
import type { Caller } from '../platform/callable';
import { buildDueTime } from '../platform/due-work';
import { getDatabase, parseDocument } from '../platform/firebase';
import { requireMember } from '../platform/membership';
import { commitWithinQuota } from '../platform/quota';
import { createQueryContext, type QueryContext } from '../queries/query-context';
import { queryByUser } from '../workspaces/member-documents';
import { authorizeAlertQuery } from './alert-query';
import { getNextCheckTime } from './check-alert';
import { evaluateAlert, findAlert, getAlertCollection, getRenames, omitUndefined } from './stored-alerts';

/** The app lists all of a member's alerts, so each stays small. */
const MAX_FILTER_BYTES = 50_000;

async function resolveSource(workspaceId: string, source: AlertSource, context: QueryContext) {
  const { filters } = await authorizeAlertQuery(source, context);
  if (Buffer.byteLength(JSON.stringify(filters)) > MAX_FILTER_BYTES)
    throw new DomainError('alertFiltersTooLarge');
  const widgetSnapshot = await getDatabase().collection('widgets').doc(source.widgetId).get();
  const { dashboardId, key } = parseDocument(widgetPlacementSchema, widgetSnapshot);
  const { dashboard, sources } = await context.authorizeDashboard(dashboardId);
  if (dashboard.workspaceId !== workspaceId) throw new DomainError('widgetNotFound');
  return {
    dashboardId,
    widgetKey: key,
    span: source.span,
    filters: pinFilters(filters, getRenames(sources)),
  };
}

/** A condition that already holds does not fire: its user is looking at the number. */
export async function saveAlert(input: ParsedInput<'saveAlert'>, caller: Caller): Promise<void> {
  const { workspaceId, alertId, condition, language, locale } = input;
  const { userId } = caller;
  const accessKey = getAccessKey(await requireMember(workspaceId, userId, 'view'));
  const stored = await findAlert(alertId);
  if (stored && (stored.userId !== userId || stored.workspaceId !== workspaceId))
    throw new DomainError('alertNotFound');
  const context = createQueryContext(caller);
  const target = input.source ? await resolveSource(workspaceId, input.source, context) : stored;
  if (!target) throw new DomainError('alertNotFound');

  const { source, readings, properties } = await evaluateAlert({ ...target, condition }, context);
  const { dashboardId, widgetKey, span, filters } = target;
  const keepsEvents =
    !input.source && stored?.condition.kind === condition.kind && stored.accessKey === accessKey;
  const document = {
    ...omitUndefined({ workspaceId, userId, dashboardId, widgetKey, span, filters, condition }),
    ...properties,
    accessKey,
    latest: readings.at(-1) ?? null,
    ...(!keepsEvents && { events: [] }),
    savedAt: Date.now(),
    ...buildDueTime(getNextCheckTime(source.calendar.timeZone)),
  };
  const ownAlerts = queryByUser('alerts', userId).where('workspaceId', '==', workspaceId);
  const quota = {
    id: `alerts_${getMemberId(workspaceId, userId)}`,
    hasCapacity: async () =>
      stored !== null || (await ownAlerts.count().get()).data().count < MAX_ALERTS_PER_MEMBER,
    error: new DomainError('alertLimit', { limit: MAX_ALERTS_PER_MEMBER }),
  };
  await commitWithinQuota(quota, async (transaction) => {
    const current = await transaction.get(getAlertCollection().doc(alertId));
    if (current.exists ? current.get('userId') !== userId : !input.source)
      throw new DomainError('alertNotFound');
    await updateMailSettings(transaction, { workspaceId, userId }, { language, locale });
    transaction.set(current.ref, { ...current.data(), ...document });
  });
}
