import type { TFunction } from 'i18next';

import type { ChangeResult, Contributor } from '@core/api/analysis';
import { getChange } from '@core/trend/change';

import { getRangeNames } from '@/dashboard/details/range-names';
import { getMeasureLabel } from '@/dashboard/measure-label';
import type { WidgetPresenter } from '@/dashboard/widget-presenter';

/** A share closer than this to 0 or 1 would round to "0%" or "100%". */
const SHARE_MARGIN = 0.01;
/** The contributions to a quotient's change are rounded, so a share of 1 may be off by this much. */
const SHARE_TOLERANCE = 1e-9;

/** `share` is a contribution divided by the whole change. */
function classifyShare(share: number) {
  if (share < 0) return 'against';
  if (Math.abs(share - 1) < SHARE_TOLERANCE) return 'all';
  if (share > 1) return 'exceeds';
  if (share > 1 - SHARE_MARGIN) return 'nearlyAll';
  return share < SHARE_MARGIN ? 'nearlyNone' : 'part';
}

/** Words and formats a change. `measure` presents the widget's plain measure. */
export function createChangePresenter(
  result: ChangeResult,
  measure: WidgetPresenter,
  t: TFunction<'analysis'>,
) {
  const { change, method } = result;
  const { formatters } = measure;
  const periodNames = getRangeNames(result, result.today, formatters);
  const measureLabel = getMeasureLabel(measure.widget, measure.t);

  /** Signed, and in points for a rate. `peers` are the differences shown beside it. */
  function formatDifference(difference: number | null, peers: readonly (number | null)[] = []): string {
    if (difference === null) return measure.formatShort(null);
    const magnitude =
      measure.format.style === 'percent'
        ? measure.formatPoints(difference * 100)
        : measure.formatMagnitude(difference, peers);
    if (difference === 0) return magnitude;
    return (difference > 0 ? '+' : '−') + magnitude;
  }

  function formatContributor({ label, otherCount }: Contributor): string {
    return otherCount === undefined
      ? measure.formatCategory({ label }, null)
      : t('change.other', { groupCount: otherCount });
  }

  /** The contribution or, for a measure that does not add up, the group's own change. */
  function getBarValue({ contribution, current, previous }: Contributor): number | null {
    return contribution ?? getChange(current, previous)?.difference ?? null;
  }

  /** One sentence on the part that `contributor` had in the change, or on why none can be stated. */
  function describeContribution(contributor: Contributor): string {
    if (change === null) {
      return t('change.missingPeriod', {
        period: periodNames[result.current.value === null ? 'current' : 'previous'],
      });
    }
    const { contribution } = contributor;
    if (method === 'none' || contribution === null) return t('change.notAdditive', { measure: measureLabel });

    const group = formatContributor(contributor);
    const amount = formatDifference(contribution);
    if (contribution === 0) return t('change.noEffect', { group });
    if (change === 0) return t('change.cancelled', { group, amount });
    const share = contribution / change;
    return t(`change.${change > 0 ? 'rise' : 'fall'}.${classifyShare(share)}`, {
      group,
      amount,
      share: formatters.formatPercent(share, 0),
    });
  }

  return {
    result,
    measure,
    periodNames,
    caption: t('change.periods', { measure: measure.widget.title.trim() || measureLabel, ...periodNames }),
    formatDifference,
    formatContributor,
    getBarValue,
    describeContribution,
  };
}

export type ChangePresenter = ReturnType<typeof createChangePresenter>;
