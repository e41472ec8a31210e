export const captions = {
  noFilters: 'Sin filtros',
  period: '{{field}}: {{dates}}',
  periodName: 'periodo',
  notApplied: 'Sin filtrar por {{fields}}',
  restriction: {
    only: 'Solo {{rows}}',
    ownRows: 'filas propias',
    noRows: 'Sin filas compartidas',
    partial: 'Hay datos ocultos',
  },
  dataTime: 'Datos del {{time}}',
  updated: 'Actualizado: {{time}}',
  outdated: 'Sin actualizar desde: {{time}}',
  someOutdated: 'Algunos widgets muestran datos desactualizados',
};
