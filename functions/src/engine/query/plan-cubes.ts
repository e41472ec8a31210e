// The plans of the shapes that read a crosstab's cube in a way of their own.
import { findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { Query } from '@core/queries/query';
import type { FilteredResult } from '@core/queries/results';
import type { RetentionResult } from '@core/queries/retention';

import type { ChartQuery } from '../charts/chart-query';
import { createCube } from '../crosstab/cube';
import { describeDimension } from '../crosstab/pivot';
import { Memo } from '../memo';
import { compileMetric } from '../metrics/compile-metric';
import type { Metric } from '../metrics/metric';
import { computeCohorts } from '../retention/compute-cohorts';
import { computeScatter, type ScatterData } from '../scatter/compute-scatter';
import { hasType, requireField } from '../table';
import { createTargetUse } from '../targets/target-use';
import { computeWaterfall, type WaterfallData } from '../waterfall/compute-waterfall';
import type { FilteredTable, QueryScope, ShapePlan } from './plan';
import { bindChartTarget } from './plan-chart';

export type RetentionData = Omit<RetentionResult, keyof FilteredResult>;

function bindQuery(filtered: FilteredTable, metric: Metric, { calendar }: QueryScope): ChartQuery {
  return { ...filtered, metric, calendar, options: { comparison: 'none' }, pageIndex: 0, memo: new Memo() };
}

export function planScatter(
  { dimensions: [dimension], metrics, openFields }: Query<'scatter'>,
  scope: QueryScope,
): ShapePlan<ScatterData> {
  const field = requireField(scope.fields, dimension.field);
  const [x, y] = [compileMetric(metrics[0], scope), compileMetric(metrics[1], scope)];
  return {
    inputs: [field, ...x.inputs, ...y.inputs],
    targetUse: createTargetUse([x, y], { dimensions: [field], otherFields: [], mergesValues: false }),
    metrics: [x, y],
    compute: (filtered) =>
      computeScatter(createCube(bindQuery(filtered, x, scope), [{ ...dimension, field }], null), x, y, {
        listsBinLabels: openFields?.includes(field.name) ?? true,
      }),
  };
}

export function planWaterfall(query: Query<'waterfall'>, scope: QueryScope): ShapePlan<WaterfallData> {
  const field = requireField(scope.fields, query.dimensions[0].field);
  if (field.type === 'date') throw new DomainError('dimensionMissing');
  const metric = compileMetric(query.metrics[0], scope);
  const target = query.prefersTarget ? bindChartTarget(metric) : undefined;
  const dateField = scope.mainDate && hasType(scope.mainDate, 'date') ? scope.mainDate : null;
  const otherFields = dateField ? [dateField] : [];
  return {
    inputs: [field, ...otherFields, ...metric.inputs],
    targetUse: createTargetUse(target ? [metric, target.metric] : [metric], {
      dimensions: [field],
      otherFields,
      mergesValues: true,
    }),
    metrics: [metric],
    sortedFields: [field],
    compute(filtered) {
      const cubeQuery = {
        ...bindQuery(filtered, metric, scope),
        target,
        options: { comparison: query.base },
      };
      return computeWaterfall(createCube(cubeQuery, [{ field }], dateField), query.topCount);
    },
  };
}

export function planRetention(query: Query<'retention'>, scope: QueryScope): ShapePlan<RetentionData> {
  const [dimension] = query.dimensions;
  const customerField = requireField(scope.fields, query.customerField);
  const dateField = requireField(scope.fields, dimension.field);
  if (dateField.type !== 'date') throw new DomainError('dateFieldNotDate', { field: dateField.name });
  const cohortField = findField(scope.fields, query.cohortField ?? '');
  const metric = compileMetric(query.metrics[0], scope);
  return {
    inputs: [customerField, dateField],
    compute(filtered) {
      const cube = createCube(
        bindQuery(filtered, metric, scope),
        [{ field: customerField }, { ...dimension, field: dateField }],
        null,
      );
      const periods = cube.dimensions[1]!;
      return {
        dimensions: [{ ...describeDimension(periods), grain: periods.grain! }],
        ...(cohortField?.type === 'date' && { cohortField }),
        cohorts: computeCohorts(cube),
      };
    },
  };
}
