import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { createTable, runWidget } from '@test/engine/support/run-widget';
import { range } from 'd3-array';
import { describe, expect, it, vi } from 'vitest';

import { readCrosstabTable } from '@/dashboard/pdf/report-tables';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';

vi.mock('@/services/dataset-queries', () => ({}));

describe('a summary table of more than 2,000 rows', () => {
  function printTable() {
    const table = createTable(
      { product: 'text', amount: 'number' },
      range(2_001).map((index) => [`P${index}`, 2]),
    );
    const widget = widgetDefinitionSchema.parse({
      type: 'summary',
      datasetId: 'orders',
      dimension: 'product',
      options: { measures: [{ measure: { field: 'amount', aggregation: 'sum' } }] },
    });
    const result = { applied: [], today: '2026-03-11', ...runWidget(table, widget) };
    const wording = { t: i18n.getFixedT('en', 'charts'), formatters: getFormatters('en') };
    return readCrosstabTable({}, { widget, result }, wording);
  }

  it('says how many of its rows are printed', async () => {
    const { rows, notes } = await printTable();
    expect(notes.at(-1)).toContain(`Only ${rows.length - 1} of 2,001 rows`);
  });

  it('keeps the total of all rows', async () => {
    expect((await printTable()).rows.at(-1)).toMatchObject({
      level: 'total',
      cells: [{}, { text: '4,002' }],
    });
  });
});
