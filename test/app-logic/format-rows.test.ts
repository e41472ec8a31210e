import { formatRows } from '@/components/table/format-rows';
import { createNumberFormatters } from '@core/wording/number-format';
import { expect, test } from 'vitest';

test.each([
  ['Year', [2025, 2026], ['2025', '2026']],
  ['Budget year', [2026], ['2026']],
  ['Founded', [1898, 2004], ['1898', '2004']],
  ['Order', [100_013], ['100013']],
  ['Customer ID', [48_310], ['48310']],
  ['Orders', [2026, 100_013], ['2,026', '100,013']],
  ['Weight', [1950, 3504], ['1,950', '3,504']],
  ['Amount', [12.5, 1200.25], ['12.50', '1,200.25']],
  ['Margin', [0.775070290534208, 0.5], ['0.7751', '0.5']],
])('the column %s writes %j as %j', (name, values, expected) => {
  const rows = values.map((value) => [value]);
  expect(formatRows([{ name, type: 'number' }], rows, createNumberFormatters('en')).flat()).toEqual(expected);
});
