import { getFieldKey } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { getMetricKey } from '@core/queries/metric-filters';

import { getFilterScope } from './filter-scope';

/** Equal for filters of equal meaning and scope, whatever the order of their keys or picked values. */
export function getFilterSignature(filter: Filter): string {
  const { field, type, op, values, relative, condition, exclude = false } = filter;
  const operands = values.map((value) => JSON.stringify(value));
  return JSON.stringify([
    getFilterScope(filter),
    getFieldKey(field),
    type,
    op === 'eq' ? 'in' : op,
    op === 'between' ? operands : operands.sort(),
    condition && [
      condition.kind,
      condition.value,
      condition.metric.datasetId,
      getMetricKey(condition.metric),
    ],
    relative && [relative.unit, relative.count, relative.end],
    exclude,
  ]);
}

/** Equal for lists of equal filters in any order. */
export function getFilterListSignature(filters: readonly Filter[]): string {
  return filters.map(getFilterSignature).sort().join();
}
