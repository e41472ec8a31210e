import { runWidget } from '@test/engine/support/run-widget';
import { describe, expect, it } from 'vitest';

import { findCellChange } from '@/dashboard/crosstab/cell-change';
import { describeCell, getCellFilters } from '@/dashboard/crosstab/cell-details';
import { listNotes } from '@/dashboard/crosstab/crosstab-notes';
import { listOuterRows } from '@/dashboard/crosstab/crosstab-presenter';
import { toExportTable } from '@/dashboard/crosstab/export-table';
import { layOutGrid } from '@/dashboard/crosstab/grid/grid-layout';
import { createShader } from '@/dashboard/crosstab/shading';
import { LIGHT_THEME } from '@/theme/themes';

import { AMOUNT, AUGUST, BY_MONTH, MARGIN, presentCrosstab, SALES } from './present-crosstab';

const CHANGE = { ...AMOUNT, calculations: ['previous-period'] };

const formatColumn = ({ columns, result }) => result.rows.map((row) => columns[0].formatCell(row));
const layOut = (presenter, tableWidth) =>
  layOutGrid(presenter, listOuterRows(presenter.result), { tableWidth, fontScale: 1, prefersExact: false });
const getFirstPosition = ({ result, blocks, columns }, columnIndex = 0) => ({
  row: result.rows[0],
  block: blocks[0],
  column: columns[columnIndex],
});

describe('a change column', () => {
  it('names its base', () => {
    expect(presentCrosstab({ measures: [CHANGE] }, AUGUST).columns[0].title).toMatch(/^vs\sJul\s2026$/);
  });

  it('names both periods if the values beside it cover more', () => {
    expect(presentCrosstab({ measures: [CHANGE] }).columns[0].title).toMatch(/^Aug\s2026 vs\sJul\s2026$/);
  });

  it('has a sign as well as a colour', () => {
    expect(formatColumn(presentCrosstab({ measures: [CHANGE] }, AUGUST))).toEqual([
      { text: '+10.0%', tone: 'brand' },
      { text: '−20.0%', tone: 'danger' },
    ]);
  });

  it('follows the good direction', () => {
    const presenter = presentCrosstab({ measures: [{ ...CHANGE, goodDirection: 'down' }] }, AUGUST);
    expect(formatColumn(presenter).map(({ tone }) => tone)).toEqual(['danger', 'brand']);
  });

  it('is in points for a rate', () => {
    const presenter = presentCrosstab(
      { measures: [{ ...MARGIN, calculations: ['previous-period'] }] },
      AUGUST,
    );
    expect(formatColumn(presenter)[0].text).toMatch(/^\+10\spp$/);
  });

  it('says when it has no base', () => {
    const presenter = presentCrosstab({ measures: [{ ...AMOUNT, calculations: ['previous-year'] }] }, AUGUST);
    expect(listNotes(presenter)).toEqual(['vs prior year: nothing to compare with']);
  });

  it('shows both of its values in the tooltip', () => {
    const presenter = presentCrosstab({ measures: [CHANGE] }, AUGUST);
    const { rows } = describeCell(presenter, getFirstPosition(presenter), []);
    expect(rows.slice(0, 2).map(({ valueText }) => valueText)).toEqual(['$341,000', '$310,000']);
  });
});

it('leads a tooltip with the tapped column', () => {
  const presenter = presentCrosstab({ measures: [AMOUNT, MARGIN] }, AUGUST);
  expect(describeCell(presenter, getFirstPosition(presenter, 1), [])).toMatchObject({
    title: 'North · Profit ÷ amount',
    valueText: '40.0%',
  });
});

describe('the change to explain', () => {
  const findChange = (presenter, position = getFirstPosition(presenter)) =>
    findCellChange(presenter, position);

  it('has the ranges of the change column of the tapped metric', () => {
    const presenter = presentCrosstab(
      { measures: [{ ...AMOUNT, calculations: ['value', 'previous-period'] }] },
      AUGUST,
    );
    expect(findChange(presenter).ranges.previous).toMatchObject({ from: '2026-07-01', to: '2026-07-31' });
  });

  it('has the ranges of the cell in an unfinished period', () => {
    const presenter = presentCrosstab({ measures: [CHANGE], columnDimension: BY_MONTH });
    const position = { ...getFirstPosition(presenter), block: presenter.blocks[2] };
    expect(findChange(presenter, position).ranges.previous).toEqual({ from: '2026-08-01', to: '2026-08-10' });
  });

  it('has no ranges without a change column', () => {
    expect(findChange(presentCrosstab({}, AUGUST))).toEqual({ dateField: 'day' });
  });

  it('is absent in a cell without a base', () => {
    expect(findChange(presentCrosstab({ measures: [CHANGE], columnDimension: BY_MONTH }))).toBeUndefined();
  });
});

describe('a pivot', () => {
  const presenter = presentCrosstab({ innerDimension: { field: 'store' }, columnDimension: BY_MONTH });
  const { result, blocks } = presenter;

  it('marks a partial period', () => {
    expect(blocks.map(({ shortName }) => shortName.endsWith('*'))).toEqual([false, false, true, false]);
  });

  it('selects exactly the rows of each cell', () => {
    const cells = [...result.rows, result.total].flatMap((row) => blocks.map((block) => ({ row, block })));
    const selectedCounts = cells.map(
      ({ row, block }) =>
        runWidget(SALES, { type: 'kpi' }, { filters: getCellFilters(result, row, block.header) }).rowCount,
    );
    expect(selectedCounts).toEqual(cells.map(({ row, block }) => block.getCell(row).rowCount));
  });

  it('exports numbers, with "Total" in place of the label of a subtotal', () => {
    const { rows } = toExportTable(presenter, [...result.rows.slice(0, 2), result.total]);
    expect(rows).toEqual([
      ['North', 'Total', 310_000, 341_000, 110_000, 761_000],
      ['North', 'Harbour', 310_000, 341_000, 110_000, 761_000],
      ['Total', null, 465_000, 465_000, 150_000, 1_080_000],
    ]);
  });

  it('says how many columns it merges', () => {
    const byDay = presentCrosstab({ columnDimension: { field: 'day', grain: 'day' } });
    expect(listNotes(byDay)).toEqual(['“Earlier” combines 23 columns']);
  });

  it('shows only whole columns when it scrolls', () => {
    const { isScrollable, labelWidth, blockWidth } = layOut(presenter, 286);
    const visibleCount = (286 - labelWidth) / blockWidth;
    expect(isScrollable).toBe(true);
    expect(visibleCount).toBeCloseTo(Math.round(visibleCount));
  });
});

describe.each(['en', 'de', 'es'])('the tile of a 390-point phone in %s', (language) => {
  const createAmount = (aggregation) => ({ ...AMOUNT, measure: { field: 'amount', aggregation } });

  it.each([
    ['a value, its change and a rate', [{ ...AMOUNT, calculations: ['value', 'previous-period'] }, MARGIN]],
    ['three amounts', ['sum', 'avg', 'max'].map(createAmount)],
    ['two changes with long headings', [AMOUNT, CHANGE, { ...MARGIN, calculations: ['previous-year'] }]],
  ])('fits a label and %s', (_description, measures) => {
    const presenter = presentCrosstab({ innerDimension: { field: 'store' }, measures }, [], language);
    expect(layOut(presenter, 356).isScrollable).toBe(false);
  });
});

it.each([
  ['en', '761k'],
  ['de', '761\u00a0Tsd.'],
  ['es', '761\u00a0mil'],
])('writes an amount without its currency in %s', (language, expected) => {
  const { columns, result } = presentCrosstab({}, [], language);
  expect(columns[0].formatCell(result.rows[0], 'unitless').text).toBe(expected);
});

it('shades the value of a pivot’s cell, and not the change beside it', () => {
  const measures = [{ ...AMOUNT, calculations: ['value', 'previous-period'] }];
  const presenter = presentCrosstab({ measures, columnDimension: BY_MONTH });
  const { row, block } = getFirstPosition(presenter);
  const getCellColor = createShader(presenter, presenter.result.rows, LIGHT_THEME, 'blue');

  expect([getCellColor(row, block, 0), getCellColor(row, block, 1)]).toEqual([expect.any(String), undefined]);
});
