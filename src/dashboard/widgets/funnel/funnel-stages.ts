import { fsum, max } from 'd3-array';

import { removeFloatResidue } from '@core/common/float-residue';
import type { CrosstabResult } from '@core/queries/crosstab';
import type { WidgetOptions } from '@core/widgets/widgets';

interface StageValue {
  /** The dimension's values that it counts, its own first. Empty for a stage that is a measure. */
  labels: string[];
  metricIndex: number;
  value: number | null;
  rowCount: number;
}

export interface Stage extends StageValue {
  /** Of the stage before. Null for the first, and unless it lies between nothing and all of that. */
  conversion: number | null;
  /** As `conversion`, of the first stage. */
  totalConversion: number | null;
  /** Of its bar, as a fraction of the widest. */
  width: number;
}

export interface Funnel {
  stages: Stage[];
  isCumulative: boolean;
  /** False if the stages are averages, rates or extremes, of which none is a part of another. */
  hasConversions: boolean;
  /** Nothing gives the stages an order, so they run from the largest. */
  isOrderedBySize: boolean;
  /** The dimension's values that have rows and are no stage, the blanks included. */
  omittedCount: number;
}

function getConversion(value: number | null, base: number | null | undefined): number | null {
  return value !== null && base && value >= 0 && value <= base ? value / base : null;
}

function listValueStages(
  { rows, groupCount }: CrosstabResult,
  chosenLabels: string[] | undefined,
  emptyValue: number | null,
): StageValue[] {
  const labels = chosenLabels ?? rows.flatMap((row) => row.labels[0] ?? []);
  // A stage that the result lacks has no rows, unless the result is only the first page.
  const missingValue = rows.length === groupCount ? emptyValue : null;
  return labels.map((label) => {
    const row = rows.find((candidate) => candidate.labels[0] === label);
    return {
      labels: [label],
      metricIndex: 0,
      value: row ? (row.values[0] ?? null) : missingValue,
      rowCount: row?.rowCount ?? 0,
    };
  });
}

function addLaterStages(stage: StageValue, index: number, stages: StageValue[]): StageValue {
  const reached = stages.slice(index);
  return {
    ...stage,
    labels: reached.flatMap(({ labels }) => labels),
    value: removeFloatResidue(fsum(reached, ({ value }) => value)),
    rowCount: fsum(reached, ({ rowCount }) => rowCount),
  };
}

export function createFunnel(
  result: CrosstabResult,
  options: Pick<WidgetOptions, 'stages' | 'isCumulative'>,
): Funnel {
  const { total, groupCount, metrics } = result;
  const [dimension] = result.dimensions;
  const hasConversions = metrics.every(({ isAdditive, isExtensive }) => isAdditive || isExtensive);
  const ownValues = dimension
    ? listValueStages(result, options.stages, hasConversions ? 0 : null)
    : total.values.map((value, metricIndex) => ({
        labels: [],
        metricIndex,
        value,
        rowCount: total.rowCount,
      }));
  const isCumulative = dimension !== undefined && options.isCumulative === true && metrics[0]!.isAdditive;
  const values = isCumulative ? ownValues.map(addLaterStages) : ownValues;
  const maxValue = max(values, ({ value }) => value) ?? 0;
  const bases = hasConversions ? values : [];

  return {
    stages: values.map((stage, index) => ({
      ...stage,
      conversion: getConversion(stage.value, bases[index - 1]?.value),
      totalConversion: index === 0 ? null : getConversion(stage.value, bases[0]?.value),
      width: maxValue > 0 ? Math.max(stage.value ?? 0, 0) / maxValue : 0,
    })),
    isCumulative,
    hasConversions,
    isOrderedBySize: dimension?.hasOwnOrder === false && !options.stages && values.length > 1,
    omittedCount: dimension ? groupCount - ownValues.filter(({ rowCount }) => rowCount > 0).length : 0,
  };
}
