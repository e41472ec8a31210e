import { createTable } from '../support/run-widget';
import { createFacetDataset, runFacets } from './run-facets';

export const STAFF = createTable(
  { name: 'text', team: 'text', site: 'text', salary: 'number', hired: 'date' },
  [
    ['Ada', 'Sales', 'North', 10, '2024-03-05'],
    ['Ben', 'Sales', 'North', 20, '2024-03-01'],
    ['Cy', 'Sales', 'South', 30, '2024-01-01'],
    ['Di', 'Legal', 'South', 40, null],
    ['Ed', 'Board', 'West', 900, '2001-01-01'],
  ],
);
export const staff = createFacetDataset(STAFF);

export function createColumnDataset(type, cells, name = 'field') {
  return createFacetDataset(
    createTable(
      { [name]: type },
      cells.map((cell) => [cell]),
    ),
  );
}

export async function getFacet(type, cells, request) {
  return (await runFacets([createColumnDataset(type, cells)], request)).facets.field;
}
