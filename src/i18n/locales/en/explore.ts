export const explore = {
  title: 'Explore',
  measure: 'Show',
  dimension: 'Group by',
  byDimension: 'by {{dimension}}',
  noDimension: 'In total',
  options: 'Options',
  addToDashboard: 'Add to dashboard',
};
