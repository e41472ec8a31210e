import type { RelativeRange } from './relative-range';

/** The relative ranges that the date control offers and the server counts, in display order. */
export const DATE_PRESETS = {
  today: { unit: 'day', count: 1, end: 'today' },
  yesterday: { unit: 'day', count: 1, end: 'previous-period' },
  last7Days: { unit: 'day', count: 7, end: 'today' },
  last30Days: { unit: 'day', count: 30, end: 'today' },
  last90Days: { unit: 'day', count: 90, end: 'today' },
  thisWeek: { unit: 'week', count: 1, end: 'current-period' },
  lastWeek: { unit: 'week', count: 1, end: 'previous-period' },
  thisMonth: { unit: 'month', count: 1, end: 'current-period' },
  lastMonth: { unit: 'month', count: 1, end: 'previous-period' },
  thisQuarter: { unit: 'quarter', count: 1, end: 'current-period' },
  lastQuarter: { unit: 'quarter', count: 1, end: 'previous-period' },
  yearToDate: { unit: 'year', count: 1, end: 'today' },
  thisYear: { unit: 'year', count: 1, end: 'current-period' },
  lastYear: { unit: 'year', count: 1, end: 'previous-period' },
} as const satisfies Record<string, RelativeRange>;

export type DatePresetName = keyof typeof DATE_PRESETS;
export const DATE_PRESET_NAMES = Object.keys(DATE_PRESETS) as DatePresetName[];

export function findDatePreset(range: RelativeRange | undefined): DatePresetName | undefined {
  return DATE_PRESET_NAMES.find((name) => {
    const { unit, count, end } = DATE_PRESETS[name];
    return unit === range?.unit && count === range.count && end === range.end;
  });
}
