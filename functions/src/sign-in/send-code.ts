import type { SignInQuery } from '@core/api/sign-in';
import { DomainError } from '@core/errors/domain-error';
import * as logger from 'firebase-functions/logger';

import type { Mailer } from '../mail/mailer';
import {
  consumeRateLimit,
  type RateLimit,
  resetRateLimit,
  tryConsumeRateLimit,
} from '../platform/rate-limit';
import { CODE_VALIDITY_MINUTES, generateCode, storeCode } from './codes';
import { generateLongCode, LONG_CODE_LIMIT, LONG_CODE_VALIDITY_MINUTES, storeLongCode } from './long-codes';
import { MESSAGES } from './messages';

const HOURLY_ADDRESS_LIMIT: RateLimit = { name: 'signInHourly', maxCount: 10, windowMinutes: 60 };
/** With five guesses per code, this caps the guesses at one address's six-digit codes to 150 a day. */
const DAILY_ADDRESS_LIMIT: RateLimit = { name: 'signInDaily', maxCount: 30, windowMinutes: 24 * 60 };
/** High enough for an office that shares one IP address. */
const CLIENT_LIMIT: RateLimit = { name: 'signInClient', maxCount: 50, windowMinutes: 10 };

interface CodeRequest {
  email: string;
  query: SignInQuery;
  clientIp: string | undefined;
}

/** `earlierLongCode`: no mail was sent, because a recent one holds a long code that is still valid. */
export type Delivery = 'shortCode' | 'longCode' | 'earlierLongCode';

async function mailCode(
  mailer: Mailer,
  { email, query }: CodeRequest,
  code: string,
  validityMinutes: number,
) {
  const messages = MESSAGES[query.language];
  try {
    await mailer.send({
      to: email,
      subject: messages.mailSubject,
      text: messages.formatMailText(code, validityMinutes),
    });
  } catch (error) {
    // A mail server's reply can quote the recipient and the message.
    const cause = String(error).replaceAll(code, '<code>').replaceAll(email, '<address>');
    logger.error('The sign-in mail was not sent', { cause });
    throw new DomainError('signInMailFailed');
  }
}

async function sendLongCode(mailer: Mailer, request: CodeRequest): Promise<Delivery> {
  if (!(await tryConsumeRateLimit(LONG_CODE_LIMIT, request.email))) return 'earlierLongCode';
  try {
    const code = generateLongCode();
    await mailCode(mailer, request, code, LONG_CODE_VALIDITY_MINUTES);
    await storeLongCode(request.email, code);
    return 'longCode';
  } catch (error) {
    await resetRateLimit(LONG_CODE_LIMIT, request.email);
    throw error;
  }
}

/** Never looks the account up, so the outcome is the same for known and unknown addresses. */
export async function sendCode(mailer: Mailer, request: CodeRequest): Promise<Delivery> {
  const { email, query, clientIp } = request;
  if (clientIp) await consumeRateLimit(CLIENT_LIMIT, clientIp);
  const isWithinLimits =
    (await tryConsumeRateLimit(HOURLY_ADDRESS_LIMIT, email)) &&
    (await tryConsumeRateLimit(DAILY_ADDRESS_LIMIT, email));
  if (!isWithinLimits) return sendLongCode(mailer, request);

  const code = generateCode();
  await mailCode(mailer, request, code, CODE_VALIDITY_MINUTES);
  // Stored last, so that a failed second mail leaves the first code valid.
  await storeCode({ email, codeChallenge: query.codeChallenge }, code);
  return 'shortCode';
}
