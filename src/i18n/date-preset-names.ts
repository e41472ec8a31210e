import type { DatePresetName } from '@core/time/date-presets';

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
