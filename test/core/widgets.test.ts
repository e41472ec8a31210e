import { readFileSync } from 'node:fs';

import {
  getDefinitionHash,
  mergeOptions,
  WIDGET_TYPES,
  widgetDefinitionSchema,
  widgetSchema,
} from '@core/widgets/widgets';
import { describe, expect, it } from 'vitest';

const MEASURE_OPTIONS = {
  format: { style: 'currency', currency: 'USD', decimals: 2 },
  grain: 'week',
  comparison: 'previous-year',
  dateField: 'Day',
  goodDirection: 'down',
  denominator: 'Units',
};
const CHART_OPTIONS = {
  ...MEASURE_OPTIONS,
  sort: 'label',
  topCount: 5,
  transform: 'running-total',
  isBinned: true,
  splitBy: 'Channel',
};

describe('widgetDefinitionSchema', () => {
  it.each(WIDGET_TYPES)('gives a bare %s its defaults', (type) => {
    expect(widgetDefinitionSchema.parse({ type })).toMatchObject({ type, localFilters: [], options: {} });
  });

  it('drops the options of other types', () => {
    const options = { target: 5, splitBy: 'Region', caption: 'Map' };
    expect(widgetDefinitionSchema.parse({ type: 'kpi', options }).options).toStrictEqual({ target: 5 });
  });

  it('rejects an unknown type', () => {
    expect(widgetDefinitionSchema.safeParse({ type: 'pie' }).success).toBe(false);
  });

  it('has the types that the Firestore rules accept', () => {
    const [, typeList] = /widget\.type in \[([^\]]*)\]/.exec(readFileSync('firestore.rules', 'utf8'));
    expect(typeList.match(/[\w-]+/g).sort()).toEqual([...WIDGET_TYPES].sort());
  });
});

describe('widgetSchema', () => {
  it('reads the definition and the placement of a document', () => {
    const document = {
      id: 'sales_0',
      dashboardId: 'sales',
      key: 'a',
      order: 0,
      type: 'bar',
      measure: 'Amount',
    };
    expect(widgetSchema.parse(document)).toMatchObject(document);
  });
});

describe('mergeOptions', () => {
  const bar = widgetDefinitionSchema.parse({ type: 'bar', title: 'Sales', options: { topCount: 5 } });

  it('keeps the rest of the definition', () => {
    expect(mergeOptions(bar, { sort: 'label' })).toEqual({ ...bar, options: { sort: 'label', topCount: 5 } });
  });

  it('removes an option that is set to undefined', () => {
    expect(mergeOptions(bar, { topCount: undefined }).options).toStrictEqual({});
  });

  it('ignores an option of another type', () => {
    expect(mergeOptions(bar, { caption: 'Map' }).options).toStrictEqual({ topCount: 5 });
  });
});

// An installed app rejects every result whose hash differs from its own.
describe('getDefinitionHash', () => {
  it.each([
    ['line', CHART_OPTIONS, '7Vh7YyMORPIbTil8_kyBJksOifW5lv7gWwsJPU-HxCQ'],
    ['bar', { ...CHART_OPTIONS, seriesLayout: 'grouped' }, 'H66EVqZXWNhtKX38MYXrmFxNQX4iUPsjyd-ueE8Ku-A'],
    ['kpi', { ...MEASURE_OPTIONS, target: 100 }, '699QA6_1b8o8274Fbr77FUqNSlR-dIhoJtEKHJFEoQM'],
    [
      'table',
      { columns: ['Day'], rowSort: { field: 'Day', direction: 'asc' } },
      'khqCYXgT4XXqx3lJRFo2763kTRBAoNgfdFSAk2BfNyU',
    ],
    ['image', { caption: 'Map' }, '6EFfjcPSdRkbpLQUX4M-D4S7r467hjhzDb5KNU4xwPY'],
  ])('hashes a %s as release 1.1.1 does', (type, options, expected) => {
    expect(getDefinitionHash(widgetDefinitionSchema.parse({ type, options }))).toBe(expected);
  });
});
