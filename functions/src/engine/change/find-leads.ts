import type { Field } from '@core/datasets/fields';
import { greatest, least, max, min } from 'd3-array';

import { getQuotientParts } from '../metrics/metric';
import { getCriticalScore } from '../statistics';
import type { Steps } from '../steps';
import { listAspects } from './aspects';
import type { ChangeQuery } from './contributions';
import { type Candidate, gatherEvidence } from './gather-evidence';
import { createScorer, type FieldEvidence, type GroupScore } from './score-groups';
import { findPlainMeasure } from './typical-rows';
import { measureMovement, type Movement, poolEstimates } from './usual-movement';

/** The group of one field that explains the change best. */
export interface Lead extends Pick<FieldEvidence, 'totals' | 'hasFixedRows'> {
  field: Field;
  group: number;
  /** The fraction of the change that would vanish if the group had moved like the others. */
  explainedFraction: number;
  /** Whether it moved more than chance explains, given how many groups were tried, and enough to matter. */
  isCause: boolean;
  /** Whether it explains most of the change, and better than a move of all groups does, even if chance might too. */
  isLikely: boolean;
  /** The standard score of its move, before allowing for the number of groups. */
  moveScore: number;
  /** Orders causes among themselves, and the other leads among themselves. */
  rank: number;
}

export interface LeadSearchResult {
  leads: Lead[];
  isChangeUnusual: boolean | null;
}

/** Split among the aspects and fields, and within a field among its groups. */
const SIGNIFICANCE_LEVEL = 0.05;
/** A median, an extreme or a distinct count is far from normal, and needs a higher score unless the whole moved. */
const NON_NORMAL_SCORE_FACTOR = 1.5;
/** A cause that stands out in another way must still have moved the metric between the periods by this score. */
const MIN_METRIC_SCORE = 1;
/** A sum or average of skewed rows has heavier tails than its row count and its typical row, which are tested too. */
const SKEWED_SCORE_FACTOR = 1.2;
const MIN_EXPLAINED_FRACTION = 0.2;
/** A group with fewer randomly arriving rows in both periods together can cause only an unusual change. */
const MIN_RANDOM_ROW_COUNT = 8;
/** Small groups get conservative scores, so only a field with more groups needs a multiple-testing penalty. */
const MAX_UNPENALIZED_GROUP_COUNT = 8;
const MIN_UNUSUAL_CHANGE_SCORE = 2.5;
const LIKELY = { explainedFraction: 0.6, score: 2.3 };

/** It must stand out from the other groups, or explain the data far better than a move of all groups does. */
function isSignificant({ own, excess, change }: GroupScore, criticalScore: number): boolean {
  return own > criticalScore && (excess > criticalScore || own ** 2 - change ** 2 > criticalScore ** 2 / 1.5);
}

function getExplainedFraction({ excesses, contributions, change }: Movement, group: number): number {
  const otherShare = 1 - contributions.expectedShares[group]!;
  return (otherShare > 0 ? excesses[group]! / otherShare : contributions.values[group]!) / change || 0;
}

/** Ranks groups where nothing shows their usual movement: high for a small one that holds much of the change. */
function getConcentration(movement: Movement, group: number): number {
  const fraction = Math.min(Math.max(getExplainedFraction(movement, group), 0), 1);
  return fraction ** 4 * (1 / movement.varianceShares[group]! - 1);
}

/** What all groups of one field are judged by. */
interface Criteria {
  candidate: Candidate;
  /** The movement of the metric itself, which is the first aspect. */
  movement: Movement;
  isChangeUnusual: boolean | null;
  /** Whether a group has rows in both periods. False for a month's name, which would fit any change. */
  spansPeriods: boolean;
  criticalScore: number;
  /** By aspect: how many times `criticalScore` it needs. */
  scoreFactors: number[];
}

/** `scores` is by aspect. */
function judgeGroup(criteria: Criteria, group: number, scores: GroupScore[]): Lead {
  const { candidate, movement, isChangeUnusual, spansPeriods, criticalScore, scoreFactors } = criteria;
  const { field, groups, totals, hasFixedRows } = candidate;
  const { own, change, statistic } = greatest(scores, (score) => score.own)!;
  const explainedFraction = getExplainedFraction(movement, group);
  // Where the overall change is noise, its direction says nothing against a group that moved the other way.
  const weight = spansPeriods
    ? Math.min(isChangeUnusual ? explainedFraction : Math.abs(explainedFraction), 1)
    : 0;
  const rowCount = totals.previous.rowCounts[group]! + totals.current.rowCounts[group]!;
  const isTooSparse = isChangeUnusual === false && rowCount < MIN_RANDOM_ROW_COUNT && !hasFixedRows(group);
  const isCause =
    !isTooSparse &&
    weight >= MIN_EXPLAINED_FRACTION &&
    scores[0]!.difference > MIN_METRIC_SCORE &&
    scores.some((score, aspect) => isSignificant(score, criticalScore * scoreFactors[aspect]!));
  const isLikely = weight > LIKELY.explainedFraction && own ** 2 - change ** 2 > LIKELY.score ** 2;
  const moveScore = max(scores, (score, aspect) => score.move / scoreFactors[aspect]!)!;

  function getRank(): number {
    if (isChangeUnusual === null && !isCause) return getConcentration(movement, group);
    const evidence = isCause ? own * statistic * (isChangeUnusual ? weight : 1) : moveScore ** 2;
    return (
      (weight > 0 ? evidence : 0) - 2 * Math.log(Math.max(1, groups.length / MAX_UNPENALIZED_GROUP_COUNT))
    );
  }

  return {
    field,
    totals,
    group,
    hasFixedRows,
    explainedFraction,
    isCause,
    isLikely,
    moveScore,
    rank: getRank(),
  };
}

function compareLeads(left: Lead, right: Lead): number {
  return (
    Number(right.isCause) - Number(left.isCause) ||
    right.rank - left.rank ||
    right.explainedFraction - left.explainedFraction ||
    0
  );
}

/**
 * The lead of each field that splits the rows, best first, and whether the overall change is unusual (null if
 * there is nothing to judge it by). `searchCount` is the number of such searches that might have been made.
 */
export function* findLeads(
  query: ChangeQuery,
  fields: readonly Field[],
  searchCount = 1,
): Steps<LeadSearchResult> {
  const candidates: Candidate[] = [];
  for (const field of fields) {
    const candidate = gatherEvidence(query, field);
    if (candidate) candidates.push(candidate);
    yield;
  }
  const aspects = listAspects(query.metric).map((aspect) => {
    const movements = candidates.map((candidate) => measureMovement(candidate, aspect));
    const pooled = poolEstimates(movements.map((movement) => movement.pooled));
    const scorers = candidates.map((candidate, order) =>
      createScorer(candidate, aspect, movements[order]!, pooled),
    );
    return { movements, scorers };
  });
  yield;
  // One row moves the extreme of half the groups of a field that has two, but a broad change shows in every field.
  const changeScore = min(aspects[0]!.scorers, (scorer) => scorer.changeScore);
  const isNearNormal = query.metric.isAdditive || getQuotientParts(query.metric) !== null;
  const minChangeScore = MIN_UNUSUAL_CHANGE_SCORE * (isNearNormal ? 1 : NON_NORMAL_SCORE_FACTOR);
  const isChangeUnusual = changeScore === undefined ? null : changeScore > minChangeScore;
  const scoreFactor = isNearNormal || isChangeUnusual ? 1 : NON_NORMAL_SCORE_FACTOR;
  const skewFactor = findPlainMeasure(query.metric) ? SKEWED_SCORE_FACTOR : 1;
  // The other aspects are parts of the first, so each counts as half a test.
  const aspectCount = (aspects.length + 1) / 2;

  const leads = candidates.map((candidate, order) => {
    const { groups, totals } = candidate;
    const testCount = searchCount * aspectCount * candidates.length * groups.length;
    const criteria: Criteria = {
      candidate,
      movement: aspects[0]!.movements[order]!,
      isChangeUnusual,
      spansPeriods: groups.some(
        (group) => totals.previous.rowCounts[group]! * totals.current.rowCounts[group]! > 0,
      ),
      criticalScore: scoreFactor * getCriticalScore(SIGNIFICANCE_LEVEL / testCount),
      scoreFactors: aspects.map((_aspect, index) => (index === 0 ? skewFactor : 1)),
    };
    const listScores = (group: number) => aspects.map(({ scorers }) => scorers[order]!.scoreGroup(group));
    return least(
      groups.map((group) => judgeGroup(criteria, group, listScores(group))),
      compareLeads,
    )!;
  });
  return { leads: leads.sort(compareLeads), isChangeUnusual };
}
