import { listInputs } from '../formulas/expression';
import { hasTargetTerm, type Metric } from '../metrics/metric';
import { listTermFields } from '../metrics/terms';
import type { TargetUse } from './align-targets';
import { getTargetKey } from './budget';

/** Adds to `use` the distinct targets that `metrics` read, and the fields of the conditions around them. */
export function createTargetUse(metrics: readonly Metric[], use: Omit<TargetUse, 'targets'>): TargetUse {
  if (!metrics.some(({ expression }) => hasTargetTerm(expression))) return { targets: [], ...use };
  const terms = metrics
    .flatMap(({ expression }) => listInputs(expression))
    .filter((term) => term.name === 'target');
  return {
    ...use,
    targets: [...new Map(terms.map(({ target }) => [getTargetKey(target), target])).values()],
    otherFields: [...use.otherFields, ...terms.flatMap(listTermFields)],
  };
}
