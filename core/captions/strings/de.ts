export const captions = {
  noFilters: 'Keine Filter',
  period: '{{field}}: {{dates}}',
  periodName: 'Zeitraum',
  notApplied: 'Nicht gefiltert nach {{fields}}',
  dataTime: 'Datenstand: {{time}}',
  updated: 'Aktualisiert: {{time}}',
  outdated: 'Veraltet, Datenstand: {{time}}',
  someOutdated: 'Einige Widgets zeigen veraltete Daten',
};
