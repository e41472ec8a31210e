// Rows of `ORDER_FIELDS`, named after their order ids.
export const [A1, A2, A3] = [
  ['A-1', 10, '2026-06-01'],
  ['A-2', 20, '2026-06-02'],
  ['A-3', 30, '2026-06-03'],
];
export const CORRECTED_A2 = ['A-2', 25, '2026-06-02'];
export const A4 = ['A-4', 40, '2026-06-04'];
