import type { CallableOptions } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { defineCallable } from '../platform/callable';
import { listBrokenWidgets } from './broken-widgets';
import { measureLegacyImageParts } from './measure-images';
import { purgeExpiredDashboards } from './purge-dashboards';
import { purgeUnusedImageParts } from './purge-images';
import { saveDashboard } from './save-dashboard';
import { saveImagePart } from './save-image-part';
import { setDashboardState } from './set-dashboard-state';

export function createDashboardFunctions(queryOptions: CallableOptions) {
  return {
    // Publishing reads a dataset's columns, to propose the fields open to viewers.
    saveDashboard: defineCallable('saveDashboard', saveDashboard, queryOptions),
    setDashboardState: defineCallable('setDashboardState', setDashboardState, queryOptions),
    saveImagePart: defineCallable('saveImagePart', saveImagePart),
    listBrokenWidgets: defineCallable('listBrokenWidgets', listBrokenWidgets),
    purgeDashboards: onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 540 }, async () => {
      await purgeExpiredDashboards(Date.now());
      await purgeUnusedImageParts(Date.now());
      await measureLegacyImageParts();
    }),
  };
}
