import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';

/** The environment variables that app.config.ts copies into `extra`. */
const PAGES = [
  { name: 'privacyPolicy', variable: 'PRIVACY_POLICY_URL' },
  { name: 'accountDeletion', variable: 'ACCOUNT_DELETION_URL' },
] as const;

/** Those of the organisation's own web pages whose address this build has. */
export function listPolicyPages() {
  return PAGES.flatMap(({ name, variable }) => {
    const url: unknown = Constants.expoConfig?.extra?.[variable];
    return typeof url === 'string' ? [{ name, open: () => void openBrowserAsync(url) }] : [];
  });
}
