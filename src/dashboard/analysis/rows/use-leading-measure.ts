import { type Dataset, listFields } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import { listMetrics } from '@core/metrics/dataset-metrics';
import { isPlainMeasure, type Measure, type PlainMeasure } from '@core/metrics/measures';

import { parseDefinition } from '@/components/metrics/metric-definition';
import { useDataset } from '@/hooks/use-datasets';

function resolveMeasure(measure: Measure, dataset: Dataset | null | undefined): PlainMeasure {
  if (isPlainMeasure(measure)) return measure;
  const metric = dataset && findField(listMetrics(dataset), measure.metric);
  if (!metric) return { field: null, aggregation: 'count' };
  return resolveMeasure(parseDefinition(metric.formula, listFields(dataset)).operand.measure, dataset);
}

/** `measure`, or the first that its named metric is made of. A typed formula counts as a row count. */
export function useLeadingMeasure(measure: Measure, datasetId: string): PlainMeasure {
  return resolveMeasure(measure, useDataset(datasetId).data);
}
