import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { moveLongTablesToAppendix } from '@/dashboard/pdf/appendix';
import { i18n } from '@/i18n/i18n';

const createRow = (text, level) => ({ level, cells: [{ text }] });
const createRows = (count, level) => range(count).map((index) => createRow(`P${index}`, level));

function arrangeBlocks(rows) {
  const blocks = [
    { title: 'Products', captions: [], table: { columns: [], rows, notes: [] } },
    { title: 'Trend', captions: [] },
  ];
  return moveLongTablesToAppendix(blocks, i18n.getFixedT('en', 'charts'));
}

describe('moveLongTablesToAppendix', () => {
  it('adds no appendix for a table of 80 rows', () => {
    expect(arrangeBlocks(createRows(80)).map(({ title }) => title)).toEqual(['Products', 'Trend']);
  });

  it('prints every row of a longer table after the other widgets', () => {
    const rows = createRows(81);
    expect(arrangeBlocks(rows).slice(1)).toMatchObject([
      { title: 'Trend' },
      { title: 'Appendix' },
      { title: 'Products', table: { rows, notes: [] } },
    ]);
  });

  it('leaves the first rows in place, with a reference to the appendix', () => {
    expect(arrangeBlocks(createRows(81))[0].table).toMatchObject({
      rows: createRows(12).map(({ cells }) => ({ cells })),
      notes: ['Excerpt. The whole table is in the appendix.'],
    });
  });

  it('leaves the outer groups and the total of a nested table in place', () => {
    const rows = ['Tents', 'Boots'].flatMap((name) => [
      createRow(name, 'subtotal'),
      ...createRows(50, 'inner'),
    ]);
    const [{ table }] = arrangeBlocks([...rows, createRow('Total', 'total')]);
    expect(table.rows.map(({ cells }) => cells[0].text)).toEqual(['Tents', 'Boots', 'Total']);
  });
});
