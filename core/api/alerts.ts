import { z } from 'zod';

import { alertConditionSchema, alertSpanSchema, type AlertSubject } from '../alerts/alerts';
import { idSchema } from '../common/primitives';
import { mailLanguageSchema, mailScheduleSchema } from '../mail/mail-settings';
import type { ChartTarget } from '../metrics/targets';
import { filterListSchema } from '../queries/filters';
import type { ResultHeader } from '../queries/results';
import type { DateRange } from '../time/calendar';
import type { ContractTable } from './contract';

/** A stored KPI or line. `span` takes the place of the dates that `filters` select. */
const alertSourceSchema = z.object({
  widgetId: idSchema,
  filters: filterListSchema.default([]),
  span: alertSpanSchema,
});
export type AlertSource = z.infer<typeof alertSourceSchema>;

/** The values that an alert would judge. For whoever may read the widget. */
export const alertRequestSchema = alertSourceSchema.extend({ kind: z.literal('alert') });

export interface Measurement {
  /** The whole period. Null for the total of all dates. */
  range: DateRange | null;
  /** Only a sum is measured before all rows of its period have arrived. */
  isUnfinished: boolean;
  value: number;
  target?: number;
  /** Present once enough of an unfinished period has passed to judge it. */
  pace?: ChartTarget['pace'];
  /** Present if the period is unusual. */
  usualValue?: number;
}

export interface AlertResult extends ResultHeader {
  subject: AlertSubject;
  /** Whether a target applies to the caller's rows under these filters. */
  hasTarget: boolean;
  /** Whether unusual periods are marked, or will be once there is enough history. */
  marksUnusual: boolean;
  /** In date order. */
  measurements: Measurement[];
}

export const ALERT_CALLABLES = {
  /** Creates the caller's alert `alertId` from `source`. Without `source`, it changes that alert's condition. */
  saveAlert: {
    input: mailLanguageSchema.extend({
      workspaceId: idSchema,
      alertId: idSchema,
      condition: alertConditionSchema,
      source: alertSourceSchema.nullish(),
    }),
    output: z.void(),
  },
  /** The caller's own. An omitted setting stays, and a null `schedule` ends the subscription. */
  saveMailSettings: {
    input: mailLanguageSchema.extend({
      workspaceId: idSchema,
      schedule: mailScheduleSchema.nullish(),
      mailsLoadNotices: z.boolean().optional(),
    }),
    output: z.void(),
  },
} satisfies ContractTable;
