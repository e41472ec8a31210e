import type { TFunction } from 'i18next';

import type { ChangeResult, Contributor } from '@core/api/analysis';
import type { Field } from '@core/datasets/fields';
import { getChange } from '@core/trend/change';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { createMetricPresenter } from '@core/wording/metric-presenter';
import { getRangeNames } from '@core/wording/range-names';
import { formatCategoryLabel, type Wording } from '@core/wording/value-presenter';

import type { ChangeSelection } from '@/dashboard/widget-actions';

import { getPlainMeasure } from '../derived-widgets';
import type { Focus } from './focus';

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

/** Words and formats a change. */
export function createChangePresenter(
  result: ChangeResult,
  { widget, metricIndex = 0 }: ChangeSelection,
  wording: Wording,
  t: TFunction<'analysis'>,
) {
  const { change, method } = result;
  const { formatters } = wording;
  const measure = createMetricPresenter(listWidgetMeasures(widget)[metricIndex]!, result.metric, wording);
  const periodNames = getRangeNames(result, result.today, formatters);
  const title = getPlainMeasure(widget, metricIndex).title.trim() || measure.name;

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

  /** A bare number would not read as a name, so a code takes its field's: "Store 102". */
  function formatContributor({ label, otherCount }: Contributor, field: Field): string {
    if (otherCount !== undefined) return t('change.other', { groupCount: otherCount });
    if (field.type === 'number' && label !== null) return t('change.code', { field: field.name, label });
    return formatCategoryLabel({ label }, null, wording.t, formatters);
  }

  function formatFocus({ breakdown, contributor, pair }: Focus): string {
    const name = formatContributor(contributor, breakdown.field);
    return pair ? t('change.pair', { inner: formatContributor(pair, pair.field), outer: name }) : name;
  }

  /** Whether the change, or the part of it in `focus`, is out of the ordinary. Null where nothing is known of it. */
  function describeVerdict(focus: Focus | undefined): string | null {
    const { verdict } = result;
    if (verdict === 'incomparable' || change === null) return null;
    if (verdict === 'cause') return focus?.isLead ? t('change.verdict.cause') : null;
    if (verdict === 'unknown') return focus?.isLead && method !== 'none' ? t('change.verdict.unknown') : null;
    return t(`change.verdict.${change === 0 ? 'unchanged' : verdict}`);
  }

  /** The contribution or, for a measure that does not add up, the group's own change. */
  function getBarValue({ contribution, current, previous }: Contributor): number | null {
    return contribution ?? getChange(current, previous)?.difference ?? null;
  }

  /** One sentence on the part that `focus` had in the change, or on why none can be stated. */
  function describeContribution(focus: Focus): string {
    if (change === null) {
      return t('change.missingPeriod', {
        period: periodNames[result.current.value === null ? 'current' : 'previous'],
      });
    }
    const contributor = focus.pair ?? focus.contributor;
    const { contribution } = contributor;
    const group = formatFocus(focus);
    if (contribution === null)
      return t('change.ownChange', { group, amount: formatDifference(getBarValue(contributor)) });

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
    caption: t('change.periods', { measure: title, ...periodNames }),
    formatDifference,
    formatContributor,
    formatFocus,
    describeVerdict,
    methodNote:
      method === 'none' && change !== null ? t('change.notAdditive', { measure: measure.name }) : null,
    getBarValue,
    describeContribution,
  };
}

export type ChangePresenter = ReturnType<typeof createChangePresenter>;
