export const explore = {
  title: 'Erkunden',
  measure: 'Anzeigen',
  dimension: 'Gruppieren nach',
  byDimension: 'nach {{dimension}}',
  noDimension: 'Insgesamt',
  options: 'Optionen',
  addToDashboard: 'Ins Dashboard',
};
