/** A field of a 1,000-row dataset without blanks. */
export function createProfile(name, type, overrides = {}) {
  const range = type === 'number' ? { min: 1, max: 90_000 } : { min: null, max: null };
  return {
    name,
    type,
    blankCount: 0,
    valueCount: 1000,
    distinctCount: type === 'text' ? 5 : 300,
    decimalPlaces: 0,
    ...range,
    ...overrides,
  };
}

export const ORDERS_PROFILE = {
  datasetId: 'orders',
  anonymousCategories: ['Region'],
  fields: [
    createProfile('Order ID', 'number', { distinctCount: 1000 }),
    createProfile('Customer', 'text', { distinctCount: 990 }),
    createProfile('Postcode', 'number'),
    createProfile('Product', 'text', { distinctCount: 120 }),
    createProfile('Region', 'text'),
    createProfile('Unit price', 'number'),
    createProfile('Amount', 'number'),
    createProfile('Day', 'date'),
  ],
};
