export const captions = {
  noFilters: 'Sin filtros',
  period: '{{field}}: {{dates}}',
  periodName: 'periodo',
  notApplied: 'Sin filtrar por {{fields}}',
  dataTime: 'Datos del {{time}}',
  updated: 'Actualizado: {{time}}',
  outdated: 'Datos desactualizados: {{time}}',
  someOutdated: 'Algunos widgets muestran datos desactualizados',
};
