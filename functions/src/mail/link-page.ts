import { signInQuerySchema } from '@core/api/sign-in';
import { formatErrorMessage } from '@core/errors/domain-error';
import escapeHtml from 'escape-html';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { HttpsFunction, Request } from 'firebase-functions/v2/https';

import { findAlert, getAlertCollection } from '../alerts/stored-alerts';
import { getHttpStatus, toDomainError } from '../platform/errors';
import { getSecurityHeaders, renderDocument } from '../sign-in/page';
import { linkSchema, type StopLink } from './links';
import { getMailSettingsCollection, NO_SUBSCRIPTION } from './mail-settings';
import { MAIL_MESSAGES, type MailMessages } from './messages';

interface LinkPage {
  status: number;
  title: string;
  text: string;
  /** Markup. */
  control?: string;
}

async function stopMail(
  { stop: topic, alertId }: StopLink,
  settings: QueryDocumentSnapshot,
): Promise<unknown> {
  if (topic === 'favorites') return settings.ref.update(NO_SUBSCRIPTION);
  if (topic === 'loads') return settings.ref.update({ mailsLoadNotices: false });
  const alert = alertId ? await findAlert(alertId) : null;
  if (alert && alert.userId === settings.get('userId')) return getAlertCollection().doc(alert.id).delete();
}

async function processLink(request: Request, appUrl: string, messages: MailMessages): Promise<LinkPage> {
  const invalidPage = { status: 404, title: messages.invalidLink, text: messages.settingsHint };
  const { data: link } = linkSchema.safeParse(request.query);
  if (!link) return invalidPage;
  if ('open' in link) {
    const control = `<a class="primary" href="${escapeHtml(appUrl + link.open)}">${messages.openApp}</a>`;
    return { status: 200, title: messages.open, text: messages.openHint, control };
  }

  const [settings] = (await getMailSettingsCollection().where('stopToken', '==', link.token).limit(1).get())
    .docs;
  if (!settings) return invalidPage;
  // Mail scanners follow every link, so only a POST changes anything.
  if (request.method !== 'POST') {
    const title = messages.stopLabels[link.stop];
    const control = `<form method="post"><button class="primary">${title}</button></form>`;
    return { status: 200, title, text: messages.stopQuestions[link.stop], control };
  }
  await stopMail(link, settings);
  return { status: 200, title: messages.stopped, text: messages.settingsHint };
}

/** Serves the links of a mail. Mail apps follow only web addresses, so a page leads on to `appUrl`. */
export async function handleLinkRequest(
  appUrl: string,
  request: Request,
  response: Parameters<HttpsFunction>[1],
): Promise<void> {
  const language = signInQuerySchema.shape.language.parse(request.query.language);
  const messages = MAIL_MESSAGES[language];
  const {
    status,
    title,
    text,
    control = '',
  } = await processLink(request, appUrl, messages).catch((cause): LinkPage => {
    const error = toDomainError(cause);
    const message = formatErrorMessage(error.reason, error.parameters, language);
    return { status: getHttpStatus(error), title: message, text: messages.settingsHint };
  });
  const body = `<main><h1>${title}</h1><p>${text}</p>${control}</main>`;
  response
    .set(getSecurityHeaders(appUrl))
    .status(status)
    .type('html')
    .send(renderDocument({ language }, title, body));
}
