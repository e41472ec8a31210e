export const WEEKLY_FIELD_TYPES = {
  order: 'text',
  day: 'date',
  region: 'text',
  product: 'text',
  amount: 'number',
  cost: 'number',
};

/** The amount falls from 1,000 to 750: South −200, North −40, no region −20, West +10. */
export const WEEKLY_ROWS = [
  ['A-01', '2026-06-01', 'North', 'Tea', 150, 90],
  ['A-02', '2026-06-02', 'North', 'Jam', 150, 90],
  ['A-03', '2026-06-03', 'South', 'Tea', 300, 180],
  ['A-04', '2026-06-04', 'South', 'Jam', 200, 120],
  ['A-05', '2026-06-05', 'West', 'Tea', 90, 60],
  ['A-06', '2026-06-06', 'West', 'Jam', 90, 60],
  ['A-07', '2026-06-07', null, 'Jam', 20, 0],
  ['B-01', '2026-06-08', 'North', 'Tea', 130, 80],
  ['B-02', '2026-06-09', 'North', 'Jam', 130, 80],
  ['B-03', '2026-06-10', 'South', 'Tea', 160, 100],
  ['B-04', '2026-06-11', 'South', 'Jam', 140, 90],
  ['B-05', '2026-06-12', 'West', 'Tea', 95, 60],
  ['B-06', '2026-06-14', 'West', 'Jam', 95, 60],
];

const fields = Object.entries(WEEKLY_FIELD_TYPES).map(([name, type]) => ({ name, type }));

export const WEEKLY_ORDERS = {
  fields,
  rows: WEEKLY_ROWS.map((cells) => Object.fromEntries(fields.map(({ name }, index) => [name, cells[index]]))),
};

export const SECOND_WEEK_KPI = {
  type: 'kpi',
  title: 'Last week',
  dimension: null,
  localFilters: [{ field: 'day', type: 'date', op: 'between', values: ['2026-06-08', '2026-06-14'] }],
};
