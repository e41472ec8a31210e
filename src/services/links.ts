import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { getFunctionUrl } from '@/lib/firebase';

/** Chat and mail apps open only web addresses, so a phone's link goes through the server's page that opens the app. */
export function createDashboardLink(dashboardId: string, encodedView: string): string {
  const path = `dashboards/${dashboardId}`;
  if (Platform.OS === 'web') return createURL(path, { queryParams: { view: encodedView } });
  return `${getFunctionUrl('mailLink')}?open=${encodeURIComponent(`${path}?view=${encodedView}`)}`;
}
