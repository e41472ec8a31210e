// A question is an unsaved widget. Each function returns the question with one part changed.
import { findField } from '@core/datasets/fields';
import type { NamedMetric } from '@core/metrics/metrics';
import type { Filter } from '@core/queries/filters';
import type { TimeGrain } from '@core/time/date-time';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';
import { toMeasureProperties } from '@core/widgets/widget-measures';
import {
  getWidgetTraits,
  mergeOptions,
  showsMeasure,
  type WidgetDefinition,
  widgetDefinitionSchema,
} from '@core/widgets/widgets';

import { getFilterSignature } from '@/utils/filter-signature';

import { setMeasure } from '../crosstab/form/crosstab-edits';
import { changeDimension } from '../editor/controls/chart-edits';
import { changeType } from '../editor/widget-form/change-type';
import { listHeadlineMeasures } from '../proposals/headline-measures';
import { createChart, type DatasetProfile } from '../proposals/widget-defaults';
import { createDefaultBar } from '../widgets/bar/bar-defaults';

export function changeLeadMeasure(question: WidgetDefinition, entry: WidgetMeasure): WidgetDefinition {
  if (question.options.measures) return setMeasure(question, 0, entry);
  // Retention can only count customers.
  if (!showsMeasure(question))
    return changeLeadMeasure(widgetDefinitionSchema.parse({ ...question, type: 'line' }), entry);
  const { options, ...properties } = toMeasureProperties(entry);
  return mergeOptions(
    { ...question, ...properties },
    { ...options, transform: undefined, seriesLayout: undefined, target: undefined },
  );
}

export function createFirstQuestion(
  profile: DatasetProfile,
  metrics: readonly NamedMetric[],
): WidgetDefinition {
  return changeLeadMeasure(createDefaultBar(profile), listHeadlineMeasures(profile.fields, metrics)[0]);
}

/** A chart becomes the type that suits the field: a line for a date, and a KPI for none. A table stays one. */
export function changeGrouping(
  question: WidgetDefinition,
  fieldName: string | null,
  { datasetId, fields }: DatasetProfile,
): WidgetDefinition {
  const dimension = findField(fields, fieldName ?? '');
  if (!dimension) return changeType(question, createChart('kpi', datasetId, {}), fields);
  const chart = createChart(dimension.type === 'date' ? 'line' : 'bar', datasetId, { dimension });
  const converted =
    question.options.measures && getWidgetTraits(question.type).dimensionTypes.includes(dimension.type)
      ? question
      : changeType(question, chart, fields);
  return changeDimension(mergeOptions(converted, { grain: undefined }), dimension.name, fields);
}

/** A drill becomes part of the question, so it is kept when the answer is added to a dashboard. */
export function addDrillFilters(
  question: WidgetDefinition,
  filters: readonly Filter[],
  grain?: TimeGrain,
): WidgetDefinition {
  const localFilters = [...question.localFilters, ...filters].map((filter): Filter => ({
    ...filter,
    scope: 'local',
  }));
  const distinctFilters = new Map(localFilters.map((filter) => [getFilterSignature(filter), filter]));
  return mergeOptions({ ...question, localFilters: [...distinctFilters.values()] }, grain ? { grain } : {});
}
