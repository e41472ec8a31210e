import { type RelativeRange, relativeRangeSchema, resolveRelativeRange } from '@core/time/relative-range';

import { useWorkspace } from '@/contexts/workspace-context';
import { useFormatters } from '@/i18n/use-formatters';

/** Returns a function that words the dates for which a relative range stands today, if the range is valid. */
export function useResolvedDates(): (range: RelativeRange) => string | undefined {
  const { calendar } = useWorkspace();
  const { formatDateRange } = useFormatters();
  return (range) =>
    relativeRangeSchema.safeParse(range).success
      ? formatDateRange(resolveRelativeRange(range, calendar))
      : undefined;
}
