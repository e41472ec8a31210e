import { DomainError } from '@core/errors/domain-error';
import { getAuth } from 'firebase-admin/auth';

import { getAdminApp } from './firebase';

/** The most identifiers that `getUsers` accepts. */
const MAX_USERS_PER_LOOKUP = 100;

/** An ID token stays valid for up to an hour after its account is deleted or disabled. */
export async function requireAccount(userId: string): Promise<void> {
  const [user] = (await getAuth(getAdminApp()).getUsers([{ uid: userId }])).users;
  if (!user || user.disabled) throw new DomainError('signInRequired');
}

/** E-mail addresses by user id. An account without a verified address is left out. */
export async function readVerifiedEmails(userIds: readonly string[]): Promise<Record<string, string>> {
  const emails: Record<string, string> = {};
  for (let start = 0; start < userIds.length; start += MAX_USERS_PER_LOOKUP) {
    const identifiers = userIds.slice(start, start + MAX_USERS_PER_LOOKUP).map((uid) => ({ uid }));
    const { users } = await getAuth(getAdminApp()).getUsers(identifiers);
    for (const { uid, email, emailVerified } of users) if (email && emailVerified) emails[uid] = email;
  }
  return emails;
}

/** Null unless the account is enabled and its address is verified. */
export async function findMailAddress(userId: string): Promise<string | null> {
  const [user] = (await getAuth(getAdminApp()).getUsers([{ uid: userId }])).users;
  return user?.email && user.emailVerified && !user.disabled ? user.email : null;
}
