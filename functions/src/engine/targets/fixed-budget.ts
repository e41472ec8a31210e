import type { Field } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { FixedTarget } from '@core/metrics/targets';
import type { Calendar } from '@core/time/calendar';

import { buildDateColumn, buildNumberColumn } from '../build-column';
import { getOrEncode } from '../memoize';
import type { Range } from '../ranges';
import type { Column } from '../table';
import { getWholePeriod } from '../time/periods';
import { type Budget, compileBudget } from './budget';

/** Two hundred years. */
const MAX_SPAN_DAYS = 73_000;
const START_FIELD: Field = { name: 'start', type: 'date' };
const FIELDS: Field[] = [START_FIELD, { name: 'value', type: 'number' }];

/** A fixed target as a budget with one row for each period that touches `span`, or one undated row without it. */
export function createFixedBudget(target: FixedTarget, span: Range | null, calendar: Calendar): Budget {
  if (span && span.to - span.from > MAX_SPAN_DAYS) throw new DomainError('budgetTooLarge');
  const { value, period = 'month' } = target;
  const columns = getOrEncode(JSON.stringify(['fixed-budget', target, span, calendar]), [], () => {
    const starts = span || target.period ? [] : [NaN];
    for (let day = span?.from ?? 0; span && day <= span.to;) {
      const { from, to } = getWholePeriod(day, period, calendar);
      starts.push(from);
      day = to + 1;
    }
    return { start: buildDateColumn(starts), value: buildNumberColumn(starts.map(() => value)) };
  });
  const scope = { fields: FIELDS, mainDate: span && START_FIELD, metrics: [] };
  return {
    ...compileBudget(target.period ? 'sum([value])' : 'max([value])', scope),
    period,
    table: {
      rowCount: columns.value.values.length,
      fields: FIELDS,
      columns: new Map<string, Column>(Object.entries(columns)),
    },
  };
}
