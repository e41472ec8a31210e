import { MS_PER_DAY } from '@core/time/calendar';
import * as logger from 'firebase-functions/logger';

import { composeAlertMail, composeLoadNoticeMail, composePausedAlertMail } from '../alerts/alert-mails';
import type { DueWork } from '../platform/due-work';
import { parseDocument } from '../platform/firebase';
import { composeFavoritesMail } from './favorites-mail';
import { buildLinkUrl } from './links';
import type { MailContent } from './mail-content';
import type { Mail, Mailer } from './mailer';
import { type MailRequest, queuedMailSchema } from './outbox';
import { findRecipient, type Recipient } from './recipient';
import { renderMail } from './render-mail';
import { getWallTime } from './schedule';

const MAX_WAITING_DAYS = 7;

export interface DeliveryDependencies {
  mailer: Mailer;
  /** The public address of the function `mailLink`. */
  getMailLinkUrl: () => string;
}

/** Null if there is nothing to send any more. */
function composeMail(request: MailRequest, recipient: Recipient): Promise<MailContent | null> {
  switch (request.kind) {
    case 'favorites':
      return composeFavoritesMail(recipient);
    case 'alert':
      return composeAlertMail(request, recipient);
    case 'paused-alert':
      return composePausedAlertMail(request, recipient);
    case 'load-notice':
      return composeLoadNoticeMail(request, recipient);
  }
}

function addressMail(
  content: MailContent,
  { email, workspace, settings, wording }: Recipient,
  linkUrl: string,
): Mail {
  const { language, stopToken: token } = settings;
  const { topic, alertId } = content.stop;
  const frame = {
    language,
    workspaceName: workspace.name,
    dateText: wording.formatters.formatPeriod(getWallTime(Date.now(), workspace.timeZone), 'day', 'long'),
    getOpenUrl: (path: string) => buildLinkUrl(linkUrl, { open: path }, language),
    stopUrl: buildLinkUrl(linkUrl, { stop: topic, token, ...(alertId && { alertId }) }, language),
  };
  return { to: email, ...renderMail(content, frame) };
}

/** Returns whether the mail server accepted it. */
async function trySend(mailer: Mailer, mail: Mail): Promise<boolean> {
  try {
    await mailer.send(mail);
    return true;
  } catch (error) {
    // A mail server's reply can quote the recipient.
    logger.error(`Mail ${mail.id} was not sent`, { cause: String(error).replaceAll(mail.to, '<address>') });
    return false;
  }
}

/**
 * One attempt at a mail of the outbox. It stays there after any refusal, since a misconfigured server answers with
 * the same permanent codes as an unknown mailbox.
 */
export async function deliverMail(
  { mailer, getMailLinkUrl }: DeliveryDependencies,
  work: DueWork,
): Promise<void> {
  const { mailId, request, createdAt, ...member } = parseDocument(queuedMailSchema, work.snapshot);
  if (work.attemptCount > 0 && Date.now() - createdAt > MAX_WAITING_DAYS * MS_PER_DAY) {
    logger.error(`Mail ${mailId} was abandoned after ${MAX_WAITING_DAYS} days`);
    await work.remove().commit();
    return;
  }
  const recipient = await findRecipient(member);
  const content = recipient && (await composeMail(request, recipient));
  const mail = recipient && content && { id: mailId, ...addressMail(content, recipient, getMailLinkUrl()) };
  if (!mail || (await trySend(mailer, mail))) await work.remove().commit();
}
