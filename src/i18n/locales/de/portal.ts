export const portal = {
  emptyTitle: 'Keine veröffentlichten Dashboards',
  emptyMessageForBuilders: 'Erstellen Sie ein Dashboard und veröffentlichen Sie es hier für Ihr Team.',
  emptyMessageForViewers: 'Dashboards erscheinen hier, sobald Ihr Team sie veröffentlicht.',
  createDashboard: 'Dashboard erstellen',
  search: 'Dashboards suchen',
  closeSearch: 'Suche schließen',
  noMatches: 'Kein Dashboard hat „{{searchText}}“ im Titel.',
  noWidgets: 'Noch keine Widgets',
};
