import { type SignInQuery, signInQuerySchema } from '@core/api/sign-in';
import { DomainError } from '@core/errors/domain-error';
import type { HttpsFunction, Request } from 'firebase-functions/v2/https';
import { z } from 'zod';

import type { Mailer } from '../mail/mailer';
import { getHttpStatus, toDomainError } from '../platform/errors';
import { CODE_LENGTH, consumeCode, normalizeCode } from './codes';
import { consumeLongCode } from './long-codes';
import { getSecurityHeaders, type PageState, renderPage } from './page';
import { sendCode } from './send-code';
import { issueTicket } from './tickets';

export interface PageDependencies {
  mailer: Mailer;
  /** The exact addresses that may receive a ticket. */
  returnUrls: readonly string[];
}

type Response = Parameters<HttpsFunction>[1];

const MAX_EMAIL_LENGTH = 254;
const MAX_FORM_VALUE_LENGTH = 1_000;

const appearanceSchema = signInQuerySchema.pick({ language: true, colorScheme: true });
const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
const formValueSchema = z.string().max(MAX_FORM_VALUE_LENGTH).catch('');
const formSchema = z
  .object({
    intent: z.enum(['edit', 'send', 'resend', 'verify']),
    email: formValueSchema,
    code: formValueSchema,
    isLongCode: z.stringbool().catch(false),
  })
  .catch({ intent: 'edit', email: '', code: '', isLongCode: false });

function sendPage(response: Response, state: PageState): void {
  const status = state.error ? getHttpStatus(state.error) : 200;
  response.status(status).type('html').send(renderPage(state));
}

function parseEmail(text: string): string {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new DomainError('signInEmailInvalid');
  return email;
}

/** Google's front end appends the address that it sees. Earlier entries are the client's own claims. */
function getClientIp(request: Request): string | undefined {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim();
}

async function handleForm(mailer: Mailer, query: SignInQuery, request: Request, response: Response) {
  const { intent, ...fields } = formSchema.parse(request.method === 'POST' ? request.body : null);
  if (intent === 'edit') return sendPage(response, { ...query, ...fields, step: 'email' });
  try {
    const email = parseEmail(fields.email);
    if (intent === 'verify') {
      const guess = normalizeCode(fields.code);
      if (guess.length > CODE_LENGTH) await consumeLongCode(email, guess);
      else await consumeCode({ email, codeChallenge: query.codeChallenge }, guess);
      response.redirect(303, `${query.returnUrl}?ticket=${await issueTicket(email, query.codeChallenge)}`);
    } else {
      const delivery = await sendCode(mailer, { email, query, clientIp: getClientIp(request) });
      sendPage(response, {
        ...query,
        email,
        step: 'code',
        isLongCode: delivery !== 'shortCode',
        isResent: intent === 'resend' && delivery !== 'earlierLongCode',
      });
    }
  } catch (error) {
    const step = intent === 'send' ? 'email' : 'code';
    sendPage(response, { ...query, ...fields, step, error: toDomainError(error) });
  }
}

export async function handlePageRequest(
  { mailer, returnUrls }: PageDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const { data: query } = signInQuerySchema.safeParse(request.query);
  if (query && returnUrls.includes(query.returnUrl)) {
    response.set(getSecurityHeaders(query.returnUrl));
    await handleForm(mailer, query, request, response);
  } else {
    response.set(getSecurityHeaders());
    const error = new DomainError('signInLinkInvalid');
    sendPage(response, { ...appearanceSchema.parse(request.query), step: 'refusal', error });
  }
}
