import { DATE_PRESET_NAMES, DATE_PRESETS, type DatePresetName } from '@core/time/date-presets';
import type { RelativeRange } from '@core/time/relative-range';

/** The presets that are one tap away. */
export const COMMON_DATE_PRESETS: readonly DatePresetName[] = [
  'last7Days',
  'last30Days',
  'last90Days',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'yearToDate',
];

export function findDatePreset(range: RelativeRange | undefined): DatePresetName | undefined {
  return DATE_PRESET_NAMES.find((name) => {
    const { unit, count, end } = DATE_PRESETS[name];
    return unit === range?.unit && count === range.count && end === range.end;
  });
}
