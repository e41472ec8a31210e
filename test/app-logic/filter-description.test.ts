import { expect, it } from 'vitest';

import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';
import { createFilterDescriber } from '@core/wording/filter-description';

function describeCondition(filter, language = 'en') {
  const t = i18n.getFixedT(language, ['filters', 'common']);
  return createFilterDescriber(t, getFormatters(language)).describeCondition({
    op: 'between',
    values: [],
    ...filter,
  });
}

const REVENUE = { measure: { metric: 'Revenue' }, format: { style: 'currency', decimals: 0 } };
const MARGIN = { measure: { metric: 'Margin' }, format: { style: 'percent' } };
const WON = { ...REVENUE, filters: [{ field: 'Stage', op: 'in', values: ['Won'] }] };

it.each([
  [{ op: 'contains', values: ['tent'], exclude: true }, 'does not contain “tent”'],
  [{ condition: { kind: 'top', value: 20, metric: WON } }, 'top 20 by Revenue (Stage: Won)'],
  [{ condition: { kind: 'above', value: 9_999.5, metric: REVENUE } }, 'Revenue over $9,999.5'],
  [{ condition: { kind: 'below', value: 0.07, metric: MARGIN } }, 'Margin under 7%'],
  [{ condition: { kind: 'inactive', value: 90, metric: REVENUE } }, 'no rows in the last 90 days'],
  [{ op: 'in', values: ['North', null, 'South', 'West'] }, 'North, (Blank) +2'],
  [{ op: 'in', values: ['North'], exclude: true }, 'not North'],
  [{ op: 'in', values: ['{{count}}', '$t(title)', 'x'], exclude: true }, 'not {{count}}, $t(title) +1'],
  [{ op: 'in', values: ['x'.repeat(1_000)] }, `${'x'.repeat(22)}…${'x'.repeat(17)}`],
  [{ type: 'number', values: [0, 1_500] }, '0 – 1,500'],
  [{ type: 'number', values: [null, 0] }, 'up to 0'],
  [{ type: 'date', values: ['2026-02-01', '2026-02-28'] }, 'February 2026'],
  [{ type: 'date', values: ['2026-04-01', '2026-06-30'] }, 'Q2 2026'],
  [{ relative: { unit: 'year', count: 1, end: 'today' } }, 'Year to date'],
  [{ relative: { unit: 'week', count: 13, end: 'previous-period' } }, 'Last 13 weeks'],
  [{ relative: { unit: 'month', count: 3, end: 'today' } }, 'Last 3 months to date'],
  [{ relative: { unit: 'day', count: 7, end: 'previous-period' } }, 'Last 7 days before today'],
])('describes case %#', (filter, expected) => {
  expect(describeCondition(filter)).toBe(expected);
});

it("uses the user's language and number format", () => {
  expect(describeCondition({ type: 'number', values: [1_234.5, null] }, 'de')).toBe('ab 1.234,5');
});
