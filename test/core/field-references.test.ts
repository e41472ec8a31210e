import { createIdConverter, createNameConverter } from '@core/dashboards/dashboard-fields';
import {
  createIdMapper,
  createNameMapper,
  listRenames,
  mapFormulaFields,
} from '@core/datasets/field-references';
import { pinFilters, resolveFilters, restoreFilters } from '@core/queries/pinned-filters';
import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { describe, expect, test } from 'vitest';

const REGION_AS_AREA = { id: 'Region', name: 'Area' };
const NEW_REGION = { id: 'Region~2', name: 'Region' };

test('a formula’s references are mapped, and its texts are not', () => {
  const mapField = (name) => `${name}]`;
  expect(mapFormulaFields(`if([a]]b] = "[a]", [it's], '[c]')`, mapField)).toBe(
    `if([a]]b]]] = "[a]", [it's]]], '[c]')`,
  );
});

test('a deleted field’s id maps to no field’s name, and back to itself', () => {
  const renames = listRenames([NEW_REGION], [{ id: 'Region', name: 'Region' }]);
  const name = createNameMapper(renames)('Region');
  expect([name, createIdMapper(renames)(name)]).toEqual(['Region ✕', 'Region']);
});

test('a dashboard is converted to names and back without loss', () => {
  const renames = new Map([['orders', [REGION_AS_AREA, NEW_REGION]]]);
  const createDraft = (first, second) => ({
    viewerFields: { orders: [first], stock: ['Region'] },
    widgets: [
      { type: 'bar', datasetId: 'orders', dimension: first, options: { splitBy: second } },
      {
        type: 'table',
        datasetId: 'orders',
        options: { columns: [second], rowSort: { field: first, direction: 'asc' } },
      },
      { type: 'bar', datasetId: 'stock', dimension: 'Region' },
    ].map((widget) => widgetDefinitionSchema.parse(widget)),
  });
  const [withIds, withNames] = [createDraft('Region', 'Region~2'), createDraft('Area', 'Region')];
  expect(createNameConverter(renames).convertDashboard(withIds)).toEqual(withNames);
  expect(createIdConverter(renames).convertDashboard(withNames)).toEqual(withIds);
});

describe('a filter that spans datasets', () => {
  /** Its label, and the fields that it applies to in `orders` and `stock`. Only `orders` has renames. */
  function storeAndApply(field, renamesWhenStored, renamesWhenRead) {
    const stored = pinFilters([{ field, op: 'in', values: [] }], new Map([['orders', renamesWhenStored]]));
    const filters = restoreFilters(stored, new Map([['orders', renamesWhenRead]]), ['orders', 'stock']);
    return [
      filters,
      resolveFilters(filters, 'orders', renamesWhenRead),
      resolveFilters(filters, 'stock', []),
    ].map(([filter]) => filter.field);
  }

  test.each([
    [
      'follows a rename, and stays on other datasets’ fields',
      'Region',
      [],
      [REGION_AS_AREA],
      ['Area', 'Area', 'Region'],
    ],
    [
      'ignores a new field with its old name',
      'Region',
      [],
      [REGION_AS_AREA, NEW_REGION],
      ['Area', 'Area', 'Region'],
    ],
    [
      'follows a second rename',
      'Area',
      [REGION_AS_AREA],
      [{ id: 'Region', name: 'Zone' }],
      ['Zone', 'Zone', 'Area'],
    ],
    ['follows a rename that is taken back', 'Area', [REGION_AS_AREA], [], ['Region', 'Region', 'Area']],
    [
      'skips a field that had lost the name before',
      'Region',
      [REGION_AS_AREA],
      [REGION_AS_AREA],
      ['Region', '', 'Region'],
    ],
    [
      'stays on the new field that it was set on',
      'Region',
      [REGION_AS_AREA, NEW_REGION],
      [REGION_AS_AREA, NEW_REGION],
      ['Region', 'Region', 'Region'],
    ],
    [
      'skips the successor of a deleted field',
      'Region',
      [],
      listRenames([NEW_REGION], [{ id: 'Region', name: 'Region' }]),
      ['Region', 'Region ✕', 'Region'],
    ],
  ])('%s', (_label, field, renamesWhenStored, renamesWhenRead, expectedNames) => {
    expect(storeAndApply(field, renamesWhenStored, renamesWhenRead)).toEqual(expectedNames);
  });
});
