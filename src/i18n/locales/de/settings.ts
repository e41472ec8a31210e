export const settings = {
  title: 'Einstellungen',
  account: 'Konto',
  display: 'Anzeige',
  language: 'Sprache',
  appearance: 'Darstellung',
  appearances: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  cache: {
    title: 'Cache-Größe',
    description:
      'Was Sie angesehen haben, bleibt auf diesem Gerät und öffnet sich auch offline. Ist der Cache voll, wird entfernt, was am längsten ungenutzt ist.',
    usage: '{{used}} von {{limit}} belegt',
    limit: 'Obergrenze',
    clear: 'Cache leeren',
    cleared: 'Cache geleert',
    offlineTitle: 'Cache offline leeren?',
    offlineMessage: 'Dashboards öffnen sich erst wieder, wenn Sie verbunden sind.',
  },
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutMessage: 'Die für die Offline-Nutzung gespeicherten Dashboards werden von diesem Gerät entfernt.',
  version: 'Version {{version}}',
  pages: { privacyPolicy: 'Datenschutz', accountDeletion: 'Kontolöschung' },
  privacy: 'Keine Nutzungsanalyse, kein Tracking',
};
