import { getFieldKey } from '@core/fields';
import type { Filter } from '@core/filters';

/** Equal for filters of equal meaning and scope, whatever the order of their keys or picked values. */
export function getFilterSignature({ field, type, op, values, relative, exclude, scope }: Filter): string {
  const operands = values.map((value) => JSON.stringify(value));
  return JSON.stringify([
    scope ?? 'global',
    getFieldKey(field),
    type,
    op === 'between' ? { between: operands } : operands.sort(),
    relative && [relative.unit, relative.count, relative.end],
    exclude ?? false,
  ]);
}
