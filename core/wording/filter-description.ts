import type { TFunction } from 'i18next';

import { truncateText } from '../common/truncate-text';
import type { CellValue } from '../datasets/fields';
import { type DateBounds, hasNoDays } from '../queries/date-filters';
import type { Filter, MetricCondition, MetricDefinition } from '../queries/filters';
import { PERIOD_FIELD } from '../queries/period-filters';
import type { AppliedFilter } from '../queries/results';
import { type DateRange } from '../time/calendar';
import { findDatePreset } from '../time/date-presets';
import type { RelativeRange } from '../time/relative-range';
import type { Formatters } from './formatters';
import { describeMeasure } from './measure-description';

const MAX_NAMED_VALUES = 2;
const MAX_NAMED_FILTERS = 3;
const MAX_VALUE_LENGTH = 40;

export function createFilterDescriber(
  t: TFunction<['filters', 'common']>,
  formatters: Formatters,
  maxNamedValues = MAX_NAMED_VALUES,
) {
  function describeRelativeRange(range: RelativeRange): string {
    const preset = findDatePreset(range);
    if (preset) return t(`dates.presets.${preset}`);
    const periods = t(`dates.last.${range.unit}`, { count: range.count });
    const includesToday = range.end !== 'previous-period';
    // By convention "last 7 days" includes today, while "last 3 months" means whole months.
    if (range.unit === 'day') return includesToday ? periods : t('dates.beforeToday', { periods });
    return includesToday ? t('dates.toDate', { periods }) : periods;
  }

  function describeDateRange(range: DateRange): string {
    return formatters.formatWholeMonths(range, 'long') ?? formatters.formatDateRange(range);
  }

  function describeValue(value: CellValue, { type = 'text', field }: Partial<Filter> = {}): string {
    return value === null || value === '' ? t('common:blank') : formatters.formatCell(value, type, field);
  }

  function describeRange(filter: Filter): string {
    if (filter.relative) return describeRelativeRange(filter.relative);
    const [from = null, to = null] = filter.values;
    if (from === null && to === null) return t('description.anyValue');
    if (to === null) return t('description.from', { bound: describeValue(from, filter) });
    if (from === null) {
      const bound = describeValue(to, filter);
      return t(filter.type === 'date' ? 'description.until' : 'description.upTo', { bound });
    }
    if (filter.type === 'date') return describeDateRange({ from: String(from), to: String(to) });
    return [...new Set([from, to])].map((bound) => describeValue(bound, filter)).join(' – ');
  }

  /** "Jan 3 – Jan 9, 2027", "from Jan 3, 2027" */
  function describeDateBounds({ from, to }: DateBounds): string {
    if (hasNoDays({ from, to })) return t('description.noDays');
    if (from !== null && to !== null) return formatters.formatDateRange({ from, to });
    return describeRange({ field: '', type: 'date', op: 'between', values: [from, to] });
  }

  function appendRemainder(values: string, count: number): string {
    return count > 0 ? t('description.more', { values, count }) : values;
  }

  function describeValueList(filter: Filter & Pick<AppliedFilter, 'omittedCount'>): string {
    if (filter.values.length === 0) return t('description.nothing');
    const labels = filter.values
      .slice(0, maxNamedValues)
      .map((value) => truncateText(describeValue(value, filter), MAX_VALUE_LENGTH));
    return appendRemainder(
      labels.join(', '),
      filter.values.length + (filter.omittedCount ?? 0) - labels.length,
    );
  }

  function appendMetricFilters(subject: string, { filters = [] }: MetricDefinition): string {
    if (filters.length === 0) return subject;
    return t('description.narrowed', { subject, filters: describeFilterList(filters) });
  }

  /** "Revenue", "Amount (Stage: Won)" */
  function describeMetric(metric: MetricDefinition): string {
    return appendMetricFilters(describeMeasure(metric.measure, t), metric);
  }

  /** "top 20 by Revenue" */
  function describeMetricCondition({ kind, value, metric }: MetricCondition): string {
    if (kind === 'inactive') return appendMetricFilters(t('description.inactive', { count: value }), metric);
    const threshold = formatters.formatThreshold(value, metric.format);
    return t(`description.${kind}`, { count: value, threshold, metric: describeMetric(metric) });
  }

  function describeOperands(filter: Filter): string {
    if (filter.condition) return describeMetricCondition(filter.condition);
    return filter.op === 'between' ? describeRange(filter) : describeValueList(filter);
  }

  /** "North, South +2" */
  function describeCondition(filter: Filter): string {
    const condition = describeOperands(filter);
    if (filter.op === 'contains')
      return t(filter.exclude ? 'description.notContains' : 'description.contains', { text: condition });
    return filter.exclude ? t('description.not', { condition }) : condition;
  }

  function describeField(name: string): string {
    return name === PERIOD_FIELD.name ? t('common:period.name') : name;
  }

  /** "Region: North, South +2" */
  function describeFilter(filter: Filter): string {
    return t('description.field', {
      field: describeField(filter.field),
      condition: describeCondition(filter),
    });
  }

  function describeFilterList(filters: readonly Filter[]): string {
    if (filters.length === 0) return t('none');
    const descriptions = filters.slice(0, MAX_NAMED_FILTERS).map(describeFilter);
    return appendRemainder(descriptions.join(' · '), filters.length - descriptions.length);
  }

  return {
    describeField,
    describeValue,
    describeDateBounds,
    describeMetric,
    describeCondition,
    describeFilter,
    describeFilterList,
  };
}
