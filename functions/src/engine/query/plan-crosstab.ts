import { isChangeCalculation, isTargetCalculation } from '@core/queries/crosstab';
import type { Query } from '@core/queries/query';

import type { ChartQuery } from '../charts/chart-query';
import { computeCrosstab, type CrosstabData } from '../crosstab/compute-crosstab';
import { createCube } from '../crosstab/cube';
import { Memo } from '../memo';
import { compileMetric } from '../metrics/compile-metric';
import { hasType, requireField } from '../table';
import { createTargetUse } from '../targets/target-use';
import type { QueryScope, ShapePlan } from './plan';
import { bindChartTarget } from './plan-chart';

/** A target is bound only if a column shows it, so that no other table reads a budget. */
function bindMetrics(
  { metrics, columns }: Query<'crosstab'>,
  scope: QueryScope,
): Pick<ChartQuery, 'metric' | 'target'>[] {
  return metrics.map((formula, index) => {
    const metric = compileMetric(formula, scope);
    const showsTarget = columns.some(
      ({ metricIndex, calculation }) => metricIndex === index && isTargetCalculation(calculation),
    );
    return { metric, target: showsTarget ? bindChartTarget(metric) : undefined };
  });
}

export function planCrosstab(query: Query<'crosstab'>, scope: QueryScope): ShapePlan<CrosstabData> {
  const { pivot, columns } = query;
  const dimensions = (pivot ? [...query.dimensions, pivot] : query.dimensions).map(({ field, grain }) => ({
    field: requireField(scope.fields, field),
    grain,
  }));
  const dimensionFields = dimensions.map(({ field }) => field);
  const metrics = bindMetrics(query, scope);
  const hasChanges = columns.some(({ calculation }) => isChangeCalculation(calculation));
  const dateCandidates = hasChanges ? dimensionFields.concat(scope.mainDate ?? []) : [];
  const dateField = dateCandidates.find((field) => hasType(field, 'date')) ?? null;
  const otherFields = dateField ? [dateField] : [];
  // A reader's order may name a column that the author has since removed.
  const order = (query.order?.columnIndex ?? 0) < columns.length ? query.order : undefined;

  return {
    inputs: [...dimensionFields, ...otherFields, ...metrics.flatMap(({ metric }) => metric.inputs)],
    targetUse: createTargetUse(
      metrics.flatMap(({ metric, target }) => (target ? [metric, target.metric] : [metric])),
      // Other takes only values that are shown, so never the rows of a budget that lacks the pivot's field.
      { dimensions: dimensionFields, otherFields, mergesValues: false },
    ),
    metrics: metrics.map(({ metric }) => metric),
    sortedFields: dimensionFields,
    compute: (filtered) => {
      const metricQueries = metrics.map((bound): ChartQuery => ({
        ...filtered,
        ...bound,
        calendar: scope.calendar,
        options: { comparison: 'none' },
        pageIndex: 0,
        memo: new Memo(),
      }));
      return computeCrosstab(createCube(metricQueries[0]!, dimensions, dateField), metricQueries, {
        ...query,
        order,
      });
    },
  };
}
