import { z } from 'zod';

import { LANGUAGES } from '../common/languages';
import { timestampSchema } from '../common/primitives';

export const MAIL_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
/** The last day that every month has. */
export const MAX_MAIL_DAY_OF_MONTH = 28;

function isLocale(locale: string): boolean {
  try {
    return Intl.getCanonicalLocales(locale).length === 1;
  } catch {
    return false;
  }
}

/** On the workspace's clock. */
export const mailScheduleSchema = z.object({
  frequency: z.enum(MAIL_FREQUENCIES),
  hour: z.int().min(0).max(23).default(7),
  /** For `weekly`. 0 is Monday. */
  weekday: z.int().min(0).max(6).default(0),
  /** For `monthly`. */
  dayOfMonth: z.int().min(1).max(MAX_MAIL_DAY_OF_MONTH).default(1),
});
export type MailSchedule = z.infer<typeof mailScheduleSchema>;

export const mailLanguageSchema = z.object({
  language: z.enum(LANGUAGES),
  /** A regional variant of `language`, such as en-GB. */
  locale: z.string().max(100).refine(isLocale, 'Expected a BCP 47 language tag such as en-GB'),
});

/** `mailSettings/{workspaceId}_{userId}`. Only the server writes it, and only its member reads it. */
export const mailSettingsSchema = mailLanguageSchema.extend({
  /** Of the subscription to the member's favourites. Null without one. */
  schedule: mailScheduleSchema.nullable(),
  /** When the subscription's next mail is sent. */
  dueAt: timestampSchema.nullable(),
  mailsLoadNotices: z.boolean(),
});
export type MailSettings = z.infer<typeof mailSettingsSchema>;

export const DEFAULT_MAIL_SETTINGS: MailSettings = {
  language: 'en',
  locale: 'en',
  schedule: null,
  dueAt: null,
  mailsLoadNotices: true,
};
