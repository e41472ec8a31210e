import { getAuth } from 'firebase-admin/auth';
import { projectID } from 'firebase-functions/params';

import { getAdminApp } from '../platform/firebase';

/** A one-time Firebase credential for a proven address. The app parses the link and never opens it. */
export async function createEmailLink(email: string): Promise<string> {
  const auth = getAuth(getAdminApp());
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user?.emailVerified) {
    // Anyone can register someone else's address with a password. Verifying that account would let them in.
    if (user) await auth.deleteUser(user.uid);
    await auth.createUser({ email, emailVerified: true });
  }
  return auth.generateSignInWithEmailLink(email, {
    url: `https://${projectID.value()}.firebaseapp.com`,
    handleCodeInApp: true,
  });
}
