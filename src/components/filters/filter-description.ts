import type { TFunction } from 'i18next';

import { type DateRange, formatIsoDate, getPeriodEnd, getPeriodStart, parseIsoDate } from '@core/calendar';
import type { CellValue } from '@core/fields';
import type { Filter } from '@core/filters';
import type { RelativeRange } from '@core/relative-range';

import type { Formatters } from '@/i18n/use-formatters';

import { findDatePreset } from './date-preset-names';

const MAX_NAMED_VALUES = 2;
/** Periods that have a name of their own, such as "March 2026". None depends on the week start. */
const NAMED_GRAINS = ['month', 'quarter', 'year'] as const;

export function createFilterDescriber(t: TFunction<['filters', 'common']>, formatters: Formatters) {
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
    const firstDay = parseIsoDate(range.from);
    const grain = NAMED_GRAINS.find(
      (candidate) =>
        getPeriodStart(firstDay, candidate, 'monday') === firstDay &&
        formatIsoDate(getPeriodEnd(firstDay, candidate, 'monday')) === range.to,
    );
    return grain ? formatters.formatPeriod(range.from, grain, 'long') : formatters.formatDateRange(range);
  }

  function describeValue(value: CellValue, { type = 'text' }: Pick<Filter, 'type'> = {}): string {
    return value === null || value === '' ? t('common:blank') : formatters.formatCell(value, type);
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

  function describeValueList(filter: Filter): string {
    if (filter.values.length === 0) return t('description.nothing');
    const namedValues = filter.values.slice(0, MAX_NAMED_VALUES);
    const values = namedValues.map((value) => describeValue(value, filter)).join(', ');
    const count = filter.values.length - namedValues.length;
    return count > 0 ? t('description.more', { values, count }) : values;
  }

  /** "North, South +2" */
  function describeCondition(filter: Filter): string {
    const condition = filter.op === 'between' ? describeRange(filter) : describeValueList(filter);
    return filter.exclude ? t('description.not', { condition }) : condition;
  }

  /** "Region: North, South +2" */
  function describeFilter(filter: Filter): string {
    return t('description.field', { field: filter.field, condition: describeCondition(filter) });
  }

  function describeFilterList(filters: readonly Filter[]): string {
    return filters.length === 0 ? t('none') : filters.map(describeFilter).join(' · ');
  }

  return { describeValue, describeCondition, describeFilter, describeFilterList };
}
