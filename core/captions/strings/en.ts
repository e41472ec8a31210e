export const captions = {
  noFilters: 'No filters',
  period: '{{field}}: {{dates}}',
  periodName: 'period',
  notApplied: 'Not filtered by {{fields}}',
  dataTime: 'Data as of {{time}}',
  updated: 'Updated {{time}}',
  outdated: 'Outdated: data as of {{time}}',
  someOutdated: 'Some widgets show outdated data',
};
