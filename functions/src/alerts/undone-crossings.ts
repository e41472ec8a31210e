// A mail can wait in the outbox while the load that caused its crossings is undone.
import type { Reading } from '@core/alerts/alerts';
import { loadSchema } from '@core/datasets/loads';
import { FieldValue } from 'firebase-admin/firestore';

import { getLoadCollection } from '../datasets/stored-dataset';
import type { MailRequest } from '../mail/outbox';
import { parseDocument } from '../platform/firebase';
import { limitReadDuration } from '../platform/read-timeout';
import type { DataSource } from '../queries/data-source';
import { getAlertCollection, type StoredAlert } from './stored-alerts';

const loadEntrySchema = loadSchema.pick({ undoneAt: true });

/** Whether the last load up to `datasetVersion` has been undone. */
async function isLoadUndone(datasetId: string, datasetVersion: number): Promise<boolean> {
  const history = getLoadCollection(datasetId)
    .where('version', '<=', datasetVersion)
    .orderBy('version', 'desc');
  const { docs } = await limitReadDuration(history.limit(1).get());
  return docs.some((snapshot) => parseDocument(loadEntrySchema, snapshot).undoneAt !== null);
}

function getPeriodStart({ range }: Reading): string {
  return range?.from ?? '';
}

function findSameCrossing(readings: readonly Reading[], crossing: Reading): Reading | undefined {
  return readings.find(
    (reading) => getPeriodStart(reading) === getPeriodStart(crossing) && reading.side === crossing.side,
  );
}

/** The crossings of `request` that no undo has revoked. The alert forgets the others, so a later load can fire them. */
export async function withdrawUndoneCrossings(
  { crossings, datasetVersion }: MailRequest<'alert'>,
  alert: StoredAlert,
  { source: { stamp }, readings }: { source: DataSource; readings: Reading[] },
): Promise<Reading[]> {
  const hasChanged = datasetVersion !== undefined && datasetVersion !== stamp.datasetVersion;
  if (!hasChanged || !(await isLoadUndone(stamp.datasetId, datasetVersion))) return crossings;

  const revoked = crossings.filter((crossing) => !findSameCrossing(readings, crossing));
  const revokedEvents = revoked.flatMap((crossing) => findSameCrossing(alert.events, crossing) ?? []);
  const earliestEvent = revokedEvents.at(-1);
  if (earliestEvent) {
    await getAlertCollection()
      .doc(alert.id)
      .update({
        events: FieldValue.arrayRemove(...revokedEvents),
        latest:
          readings.findLast((reading) => getPeriodStart(reading) <= getPeriodStart(earliestEvent)) ?? null,
      });
  }
  return crossings.flatMap((crossing) => findSameCrossing(readings, crossing) ?? []);
}
