export const images = {
  openFullScreen: '{{title}} im Vollbild öffnen',
  notCached: 'Gehen Sie online, um dieses Bild zu laden',
  scale: '{{scale}}×',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  gestureHint: 'Mit zwei Fingern zoomen · Zum Schließen nach unten wischen',
  resetHint: 'Zum Zurücksetzen doppeltippen',
  choose: 'Bild auswählen',
  replace: 'Bild ersetzen',
  emptyTitle: 'Noch kein Bild',
  privacy: 'Nur wer dieses Dashboard öffnen kann, sieht es. Standort und Kameradaten werden entfernt.',
  caption: 'Bildunterschrift',
  captionHint: 'Optional. Screenreader beschreiben damit das Bild.',
  permissionDenied:
    'Tallgrass braucht Zugriff auf Ihre Fotos, um ein Bild hinzuzufügen. Erlauben Sie ihn in den Systemeinstellungen und versuchen Sie es erneut.',
  openSettings: 'Einstellungen öffnen',
};
