import type { AggregateName } from '@core/queries/aggregations';

import type { AggregateFunction } from './aggregate-function';
import { AVERAGE } from './average';
import { COUNT } from './count';
import { DISTINCT } from './distinct';
import { MAXIMUM, MINIMUM } from './extremes';
import { MEDIAN, PERCENTILE } from './percentile';
import { RATIO } from './ratio';
import { SUM } from './sum';

export const AGGREGATE_FUNCTIONS: Record<AggregateName, AggregateFunction> = {
  sum: SUM,
  count: COUNT,
  distinct: DISTINCT,
  avg: AVERAGE,
  min: MINIMUM,
  max: MAXIMUM,
  median: MEDIAN,
  percentile: PERCENTILE,
  ratio: RATIO,
};

export function isAggregateName(name: string): name is AggregateName {
  return Object.hasOwn(AGGREGATE_FUNCTIONS, name);
}
