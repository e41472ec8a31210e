import type { Language } from '@core/common/languages';
import { idSchema } from '@core/common/primitives';
import { MAX_LINK_LENGTH } from '@core/portal/links';
import { z } from 'zod';

import { STOP_TOPICS } from './mail-content';

/** The screens that mail and shared links open. Empty is the portal. */
const APP_PATH =
  /^(dashboards\/[\w-]+(\?view=[\w-]+)?|datasets\/[\w-]+|alerts\/[\w-]+(\?dashboardId=[\w-]+)?)?$/;

const stopLinkSchema = z.object({
  stop: z.enum(STOP_TOPICS),
  token: z.string().regex(/^[\w-]{1,100}$/),
  alertId: idSchema.optional(),
});
export type StopLink = z.infer<typeof stopLinkSchema>;

/** The query of the function `mailLink`. A link that opens the app names nobody, so it cannot track a reader. */
export const linkSchema = z.union([
  z.object({ open: z.string().max(MAX_LINK_LENGTH).regex(APP_PATH) }),
  stopLinkSchema,
]);

export function buildLinkUrl(
  functionUrl: string,
  link: z.infer<typeof linkSchema>,
  language: Language,
): string {
  return `${functionUrl}?${new URLSearchParams({ ...link, language }).toString()}`;
}
