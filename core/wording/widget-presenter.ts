import type { TFunction } from 'i18next';

import type { Field } from '../datasets/fields';
import { AGGREGATION_TRAITS } from '../queries/aggregations';
import type { Group, ChartResult } from '../queries/results';
import { type DateRange, parseIsoDate } from '../time/calendar';
import { toMeasureProperties } from '../widgets/widget-measures';
import type { ValueFormat } from '../widgets/widgets';
import type { Formatters } from './formatters';
import { addMetricDescription, type MeasureDefinition } from './measure-label';
import { createMetricPresenter } from './metric-presenter';
import type { NumberFormat } from './number-format';
import { createValuePresenter, formatCategoryLabel } from './value-presenter';

export type { ChangeDescription } from './value-presenter';

export const PERCENT_FORMAT: ValueFormat = { style: 'percent' };
const NUMBER_FORMAT: ValueFormat = { style: 'number' };

/** The values of a chart with several measures are those of its first. */
function selectLeadMeasure(definition: MeasureDefinition): MeasureDefinition {
  const [entry] = definition.options.measures ?? [];
  if (!entry) return definition;
  const { options, ...properties } = toMeasureProperties(entry);
  return { ...definition, ...properties, options: { ...definition.options, ...options } };
}

/** Words and formats the labels, values and changes of one result, so that every view of it agrees. */
export function createWidgetPresenter(
  definition: MeasureDefinition,
  result: ChartResult,
  t: TFunction<'charts'>,
  formatters: Formatters,
) {
  const widget = addMetricDescription(selectLeadMeasure(definition), result.metric);
  const { transform, goodDirection } = widget.options;
  const isShare = transform === 'share-of-total';
  const format = isShare ? PERCENT_FORMAT : (widget.options.format ?? result.format ?? NUMBER_FORMAT);
  const hasMeasurePrecision =
    result.metric?.isAdditive ?? AGGREGATION_TRAITS[widget.aggregation].precision === 'measure';
  const exactFormat: NumberFormat = hasMeasurePrecision
    ? { ...format, exactDecimals: result.decimalPlaces }
    : format;

  const otherMetrics = (widget.options.measures ?? [])
    .slice(1)
    .map((entry, index) => createMetricPresenter(entry, result.otherMetrics![index]!, { t, formatters }));

  const formatCategory = (group: Pick<Group, 'label' | 'other'>, field: Field | null) =>
    formatCategoryLabel(group, field, t, formatters);

  function formatOtherDates(chartedRange: DateRange, otherRange: DateRange): string {
    const { from, to } = chartedRange;
    if (otherRange.to < from) return t('other.before', { date: formatters.formatDate(from) });
    if (otherRange.from > to) return t('other.after', { date: formatters.formatDate(to) });
    return t('other.outside', { range: formatters.formatDateRange(chartedRange) });
  }

  function formatGroupLabel(group: Group, length: 'short' | 'long' = 'long'): string {
    if (group.bin) {
      const formatEdge = (edge: number) => formatters.formatCell(edge, 'number', result.dimension?.name);
      const from = formatEdge(group.bin.from);
      return length === 'short' ? from : t('bin', { from, to: formatEdge(group.bin.to) });
    }
    if (result.dimension?.type === 'date' && group.label === null) return t('noDate');
    if (result.timeline && group.label !== null && !group.other) {
      const { grain, range } = result.timeline;
      const needsDay =
        grain === 'hour' && length === 'short' && parseIsoDate(range.from) !== parseIsoDate(range.to);
      return needsDay
        ? formatters.formatDayAndTime(group.label)
        : formatters.formatPeriod(group.label, grain, length);
    }
    if (group.other && result.timeline?.otherRange) {
      return formatOtherDates(result.timeline.range, result.timeline.otherRange);
    }
    return formatCategory(group, result.dimension);
  }

  return {
    widget,
    result,
    t,
    formatters,
    format,
    exactFormat,
    ...createValuePresenter({ format, exactFormat, goodDirection }, t, formatters),
    otherMetrics,
    formatCategory,
    formatGroupLabel,
  };
}

export type WidgetPresenter = ReturnType<typeof createWidgetPresenter>;
