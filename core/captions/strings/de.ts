export const captions = {
  noFilters: 'Keine Filter',
  period: '{{field}}: {{dates}}',
  periodName: 'Zeitraum',
  notApplied: 'Nicht gefiltert nach {{fields}}',
  restriction: {
    only: 'Nur {{rows}}',
    ownRows: 'eigene Zeilen',
    noRows: 'Keine Zeilen freigegeben',
    partial: 'Teils ausgeblendet',
  },
  dataTime: 'Datenstand: {{time}}',
  updated: 'Aktualisiert: {{time}}',
  outdated: 'Veraltet, Datenstand: {{time}}',
  someOutdated: 'Einige Widgets zeigen veraltete Daten',
};
