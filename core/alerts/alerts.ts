import { z } from 'zod';

import { MAX_MAGNITUDE } from '../common/limits';
import { idSchema, timestampSchema } from '../common/primitives';
import { valueFormatSchema } from '../datasets/value-format';
import { storedErrorSchema } from '../errors/stored-error';
import { measureSchema } from '../metrics/measures';
import { filterListSchema } from '../queries/filters';
import type { AppliedFilter } from '../queries/results';
import { dateRangeSchema, intervalSchema } from '../time/calendar';
import type { Member } from '../workspaces/workspaces';

export const MAX_ALERTS_PER_MEMBER = 50;
export const MAX_ALERT_EVENTS = 20;

export const alertConditionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['above', 'below']),
    threshold: z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE),
  }),
  z.object({ kind: z.enum(['behind-target', 'unusual']) }),
]);
export type AlertCondition = z.infer<typeof alertConditionSchema>;

/** The length of the periods that an alert judges. Null for the total of all dates. */
export const alertSpanSchema = intervalSchema.nullable().default(null);
export type AlertSpan = z.infer<typeof alertSpanSchema>;

const alertSubjectSchema = z.object({
  /** A KPI's title. If it is empty, the measure's name stands in. */
  title: z.string(),
  measure: measureSchema,
  format: valueFormatSchema,
  goodDirection: z.enum(['up', 'down']),
});
export type AlertSubject = z.infer<typeof alertSubjectSchema>;

/** One period's value, judged by an alert's condition. */
export const readingSchema = z.object({
  /** Null for the total of all dates. */
  range: dateRangeSchema.nullable(),
  isUnfinished: z.boolean(),
  value: z.number(),
  /** The threshold, the target or the usual value. */
  base: z.number(),
  /** Where `value` lies from `base`. Null unless that meets the condition. */
  side: z.enum(['above', 'below']).nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

/** `alerts/{id}`. Only the server writes it; its user reads and deletes it. Names are those of the last check. */
export const alertSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  userId: z.string(),
  dashboardId: idSchema,
  dashboardTitle: z.string(),
  widgetKey: z.string(),
  datasetId: idSchema,
  subject: alertSubjectSchema,
  /** The reader's filters, pinned to their fields. */
  filters: filterListSchema,
  applied: z.array(z.custom<AppliedFilter>()),
  span: alertSpanSchema,
  condition: alertConditionSchema,
  /** Null until a period can be judged. */
  latest: readingSchema.nullable(),
  /** The crossings, latest first. */
  events: z.array(readingSchema.extend({ firedAt: z.number() })),
  /** `getAccessKey` of its user when `latest` and `events` were computed. */
  accessKey: z.string(),
  /** Why the alert is paused. */
  problem: storedErrorSchema.nullable(),
  /** Earlier events were judged by another threshold. */
  savedAt: timestampSchema,
  checkedAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;

/** Replaces the figures of an alert whose user may no longer see their rows. */
export const NO_FIGURES: Pick<Alert, 'latest' | 'events'> = { latest: null, events: [] };

/** Changes whenever the rows that a member may see can have changed. */
export function getAccessKey({ role, accessVersion }: Member): string {
  return `${role}/${accessVersion}`;
}
