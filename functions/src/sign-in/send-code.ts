import type { SignInQuery } from '@core/api/sign-in';
import { DomainError } from '@core/errors/domain-error';
import * as logger from 'firebase-functions/logger';

import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { CODE_VALIDITY_MINUTES, generateCode, storeCode } from './codes';
import type { Mailer } from './mailer';
import { MESSAGES } from './messages';

const HOURLY_ADDRESS_LIMIT: RateLimit = { name: 'signInHourly', maxCount: 10, windowMinutes: 60 };
/** With five guesses per code, this caps the guesses at one address to 150 a day. */
const DAILY_ADDRESS_LIMIT: RateLimit = { name: 'signInDaily', maxCount: 30, windowMinutes: 24 * 60 };
/** High enough for an office that shares one IP address. */
const CLIENT_LIMIT: RateLimit = { name: 'signInClient', maxCount: 50, windowMinutes: 10 };

interface CodeRequest {
  email: string;
  query: SignInQuery;
  clientIp: string | undefined;
}

/** Never looks the account up, so the outcome is the same for known and unknown addresses. */
export async function sendCode(mailer: Mailer, { email, query, clientIp }: CodeRequest): Promise<void> {
  if (clientIp) await consumeRateLimit(CLIENT_LIMIT, clientIp);
  await consumeRateLimit(HOURLY_ADDRESS_LIMIT, email);
  await consumeRateLimit(DAILY_ADDRESS_LIMIT, email);

  const code = generateCode();
  const messages = MESSAGES[query.language];
  try {
    await mailer.send({
      to: email,
      subject: messages.mailSubject,
      text: messages.formatMailText(code, CODE_VALIDITY_MINUTES),
    });
  } catch (error) {
    // A mail server's reply can quote the recipient and the message.
    const cause = String(error).replaceAll(code, '<code>').replaceAll(email, '<address>');
    logger.error('The sign-in mail was not sent', { cause });
    throw new DomainError('signInMailFailed');
  }
  // Stored last, so that a failed second mail leaves the first code valid.
  await storeCode({ email, codeChallenge: query.codeChallenge }, code);
}
