export const explore = {
  title: 'Explorar',
  measure: 'Mostrar',
  dimension: 'Agrupar por',
  byDimension: 'por {{dimension}}',
  noDimension: 'En total',
  options: 'Opciones',
  addToDashboard: 'Añadir a un panel',
};
