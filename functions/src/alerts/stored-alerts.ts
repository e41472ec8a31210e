import { alertSchema } from '@core/alerts/alerts';
import { listReadings } from '@core/alerts/readings';
import type { Dashboard } from '@core/dashboards/dashboards';
import { createIdMapper, type RenamesByDataset } from '@core/datasets/field-references';
import { DomainError } from '@core/errors/domain-error';
import { mapMeasure } from '@core/metrics/metric-references';
import { restoreFilters } from '@core/queries/pinned-filters';
import type { CollectionReference } from 'firebase-admin/firestore';
import { hash } from 'ohash';
import { z } from 'zod';

import { getDatabase, parseDocument } from '../platform/firebase';
import type { DataSource } from '../queries/data-source';
import type { QueryContext } from '../queries/query-context';
import { authorizeAlertQuery } from './alert-query';
import { measureAlert } from './measure-alert';

export const storedAlertSchema = alertSchema.extend({
  /** Identifies the dataset and measure that the condition was chosen for, under any name. */
  measureKey: z.string(),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

type AlertDefinition = Pick<StoredAlert, 'dashboardId' | 'widgetKey' | 'filters' | 'span' | 'condition'> &
  Partial<Pick<StoredAlert, 'measureKey'>>;

export function getAlertCollection(): CollectionReference {
  return getDatabase().collection('alerts');
}

export async function findAlert(alertId: string): Promise<StoredAlert | null> {
  const snapshot = await getAlertCollection().doc(alertId).get();
  return snapshot.exists ? parseDocument(storedAlertSchema, snapshot) : null;
}

export function getRenames(sources: readonly DataSource[]): RenamesByDataset {
  return new Map(sources.map(({ stamp, renames }) => [stamp.datasetId, renames]));
}

/** Firestore refuses a property whose value is undefined. */
export function omitUndefined<Value extends object>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** A widget keeps its key when it is moved, and may get another id. */
async function findWidgetId({ id, widgetIds }: Dashboard, widgetKey: string): Promise<string> {
  const { docs } = await getDatabase()
    .collection('widgets')
    .where('dashboardId', '==', id)
    .where('key', '==', widgetKey)
    .select()
    .get();
  const widget = docs.find((snapshot) => widgetIds.includes(snapshot.id));
  if (!widget) throw new DomainError('widgetNotFound');
  return widget.id;
}

/** Judges an alert with the access of `context`. Throws a `DomainError` that says why it cannot be judged. */
export async function evaluateAlert(alert: AlertDefinition, context: QueryContext) {
  const { span, condition } = alert;
  const { dashboard, sources } = await context.authorizeDashboard(alert.dashboardId);
  if (dashboard.state === 'archived') throw new DomainError('dashboardDeleted');
  const widgetId = await findWidgetId(dashboard, alert.widgetKey);
  const filters = restoreFilters(alert.filters, getRenames(sources), dashboard.datasetIds);
  const alertQuery = await authorizeAlertQuery({ widgetId, filters, span }, context);
  const result = await measureAlert(alertQuery);

  const { datasetId, lookupVersions = {}, subject, applied } = result;
  const measureKey = hash([
    datasetId,
    mapMeasure(subject.measure, createIdMapper(alertQuery.source.renames)),
  ]);
  if (alert.measureKey && alert.measureKey !== measureKey) throw new DomainError('alertWidgetChanged');
  if (condition.kind === 'behind-target' && !result.hasTarget) throw new DomainError('alertNeedsTarget');
  if (condition.kind === 'unusual' && !result.marksUnusual) throw new DomainError('alertNeedsSeries');
  return {
    result,
    source: alertQuery.source,
    readings: listReadings(result, condition),
    /** What each check refreshes in the alert's document. */
    properties: omitUndefined({
      dashboardTitle: dashboard.title,
      datasetId,
      // A load of any of these makes the alert due.
      datasetIds: [datasetId, ...Object.keys(lookupVersions)],
      measureKey,
      subject,
      applied,
      problem: null,
      checkedAt: Date.now(),
    }),
  };
}
