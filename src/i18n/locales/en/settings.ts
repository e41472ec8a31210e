export const settings = {
  title: 'Settings',
  account: 'Account',
  display: 'Display',
  language: 'Language',
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  cache: {
    title: 'Cache size',
    description:
      'What you have viewed stays on this device, so it opens offline. When the cache is full, what you used least recently is removed.',
    usage: '{{used}} of {{limit}} used',
    limit: 'Limit',
    clear: 'Clear cache',
    cleared: 'Cache cleared',
    offlineTitle: 'Clear the cache while offline?',
    offlineMessage: 'Dashboards will not open until you are connected again.',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'The dashboards saved on this device for offline use will be removed from it.',
  version: 'Version {{version}}',
  pages: { privacyPolicy: 'Privacy policy', accountDeletion: 'Account deletion' },
  privacy: 'No analytics, no tracking',
};
