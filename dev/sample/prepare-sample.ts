import { getDatabase, parseDocument } from '@server/platform/firebase';
import { z } from 'zod';

import { signInOverHttp } from '../client/sign-in';
import { createSampleWorkspace } from './create-workspace';
import { getToday, loadOrders, orderHistorySchema } from './order-history';

export const SAMPLE_EMAILS = {
  admin: 'admin@tallgrass.example',
  analyst: 'analyst@tallgrass.example',
  viewer: 'viewer@tallgrass.example',
  eastManager: 'east@tallgrass.example',
};

const sampleStateSchema = z.object({
  datasetId: z.string(),
  timeZone: z.string(),
  history: orderHistorySchema,
});

/** Creates the sample workspace on the first run, and extends its orders to today on later ones. */
export async function prepareSample(): Promise<void> {
  // Kept in Firestore, so that it is saved and restored together with the data that it describes.
  const stateRef = getDatabase().doc('devSample/state');
  const snapshot = await stateRef.get();
  if (!snapshot.exists) {
    console.log('Loading the sample workspace (first run only)…');
    const admin = await signInOverHttp(SAMPLE_EMAILS.admin);
    const analyst = await signInOverHttp(SAMPLE_EMAILS.analyst);
    const viewer = await signInOverHttp(SAMPLE_EMAILS.viewer);
    const eastManager = await signInOverHttp(SAMPLE_EMAILS.eastManager);
    await stateRef.set(await createSampleWorkspace({ admin, analyst, viewer, eastManager }));
    return;
  }

  const { datasetId, timeZone, history } = parseDocument(sampleStateSchema, snapshot);
  const today = getToday(timeZone);
  if (today <= history.extendToDate) return;
  console.log(`Adding sample orders up to ${today}…`);
  try {
    const analyst = await signInOverHttp(SAMPLE_EMAILS.analyst);
    await stateRef.update({ history: await loadOrders(analyst, datasetId, today, history) });
  } catch (error) {
    // A developer may have deleted the dataset or demoted its owner, which must not prevent a start.
    console.warn(`The sample orders were not extended. ${String(error)}`);
  }
}
