import { fsum } from 'd3-array';

import type { Contributions } from './contributions';

/**
 * The group that best explains the change, with a score that is comparable between dimensions.
 *
 * A large group contributes much to any change, so only its excess over the expected share counts. The
 * score is that excess squared over its sampling variance, which favours the smallest group that holds the
 * cause, times the squared fraction of the change that it explains, which discounts rare outliers.
 */
export function findLeadGroup({ values, expectedShares }: Contributions, rowShares: Float64Array) {
  const change = fsum(values);
  let lead: { group: number | null; score: number } = { group: null, score: 0 };
  for (let group = 0; group < values.length; group++) {
    const variance = rowShares[group]! * (1 - rowShares[group]!);
    const excess = values[group]! - expectedShares[group]! * change;
    if (variance === 0 || excess * change < 0) continue;
    const explainedFraction = Math.min(1, Math.abs(excess / ((1 - expectedShares[group]!) * change)));
    const score = (excess * explainedFraction) ** 2 / variance;
    if (score > lead.score) lead = { group, score };
  }
  return lead;
}
