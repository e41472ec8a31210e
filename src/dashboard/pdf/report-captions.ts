import { least } from 'd3-array';

import type { Caption } from '@core/captions/describe-result';
import { isDateRangeFilter } from '@core/queries/date-filters';
import type { ResultHeader } from '@core/queries/results';

import type { Report, ReportText } from './report';

interface ReportCaptions extends Pick<Report, 'restriction' | 'period' | 'captions'> {
  /** Whatever is true of `result` and differs from the heading. */
  listDifferences: (result: ResultHeader) => ReportText[];
}

/** What the heading says of all widgets. It is read from their results, since a filter may not have applied. */
export function describeReport(
  results: readonly ResultHeader[],
  describeResult: (result: ResultHeader) => Caption,
): ReportCaptions {
  const reference = least(
    results.map((result) => ({
      ...result,
      applied: result.applied.filter(({ isOwn, window }) => !isOwn && !window),
    })),
    ({ applied }) => -applied.length,
  );
  if (!reference) return { restriction: null, period: null, captions: [], listDifferences: () => [] };

  const common = describeResult(reference);
  const restrictions = new Set(results.flatMap((result) => describeResult(result).restriction ?? []));
  const isAllSaid =
    reference.applied.every(isDateRangeFilter) && (common.period ?? common.restriction) !== null;
  return {
    restriction: [...restrictions].join(' · ') || null,
    period: common.period,
    captions: isAllSaid ? [common.dataTime] : [common.filters, common.dataTime],
    listDifferences: (result) => {
      const { filters, dataTime, notApplied } = describeResult(result);
      return [
        ...(filters === common.filters ? [] : [{ text: filters }]),
        ...(dataTime === common.dataTime ? [] : [{ text: dataTime }]),
        ...(notApplied ? [{ text: notApplied, tone: 'warning' as const }] : []),
      ];
    },
  };
}
