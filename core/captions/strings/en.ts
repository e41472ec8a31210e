export const captions = {
  noFilters: 'No filters',
  period: '{{field}}: {{dates}}',
  periodName: 'period',
  notApplied: 'Not filtered by {{fields}}',
  restriction: {
    only: '{{rows}} only',
    ownRows: 'Own rows',
    noRows: 'No rows shared',
    partial: 'Some data hidden',
  },
  dataTime: 'Data as of {{time}}',
  updated: 'Updated {{time}}',
  outdated: 'Outdated: data as of {{time}}',
  someOutdated: 'Some widgets show outdated data',
};
