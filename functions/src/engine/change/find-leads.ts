import type { Field } from '@core/datasets/fields';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import { greatest, least, max, min, sum } from 'd3-array';

import { groupByValue } from '../dictionary';
import { getNumberColumn } from '../formulas/formula-columns';
import { listAllRows } from '../kernels/filter-rows';
import { getQuotientParts, listRowTerms } from '../metrics/metric';
import { scanExtremes } from '../scans';
import type { Selection } from '../selection';
import { getCriticalScore } from '../statistics';
import type { Steps } from '../steps';
import { getColumn, type Grouping } from '../table';
import { listAspects } from './aspects';
import {
  type ChangeQuery,
  computeGroupTotals,
  computeRowShares,
  type GroupTotals,
  mapPeriods,
} from './contributions';
import { createScorer, type FieldEvidence, type GroupScore } from './score-groups';
import { findPlainMeasure } from './typical-rows';
import { type FieldHistory, measureMovement, type Movement, poolEstimates } from './usual-movement';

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
/** In both periods together. Fewer rows that come at random are a cause only of an unusual change. */
const MIN_RANDOM_ROW_COUNT = 8;
const MIN_UNUSUAL_CHANGE_SCORE = 2.5;
const LIKELY = { explainedFraction: 0.6, score: 2.3 };

/** With one row per store and day, say, the rows of `group` are a fixed grid and their values are all that can move. */
function createGridTest({ totals, references }: FieldHistory): (group: number) => boolean {
  const periods = [totals.previous, totals.current, ...references.flat()];
  const rowTotals = periods.map(({ rowCounts }) => sum(rowCounts));
  return (group) =>
    periods.every(
      ({ rowCounts }, position) =>
        rowCounts[group]! * rowTotals[0]! === periods[0]!.rowCounts[group]! * rowTotals[position]!,
    );
}

function measureLargestRows(query: ChangeQuery, grouping: Grouping): Float64Array {
  const { expression } = query.metric;
  const [term] = expression.kind === 'input' ? listRowTerms(expression) : [];
  const measure = term && AGGREGATION_TRAITS[term.name].precision !== 'integer' ? term.operands[0] : null;
  if (!measure) return new Float64Array(grouping.groupCount);

  const { previous, current } = mapPeriods(query.selections, (selection) => {
    const { min, max } = scanExtremes(selection, grouping, getNumberColumn(query.table, measure));
    return max.map((largest, group) => Math.max(largest, -min[group]!, 0) || 0);
  });
  return current.map((size, group) => Math.abs(size - previous[group]!));
}

/** Empty if fewer than two groups of `field` have rows. */
function gatherEvidence(
  query: ChangeQuery,
  field: Field,
): (FieldEvidence & { field: Field; groups: number[] })[] {
  const grouping = groupByValue(getColumn(query.table, field));
  // The references, the history and the previous period mostly are the same selections.
  const totalsByIdentity = new Map<object, GroupTotals>();
  function getTotals(selection: Selection): GroupTotals {
    const groupTotals =
      totalsByIdentity.get(selection.identity) ?? computeGroupTotals(query, selection, grouping);
    totalsByIdentity.set(selection.identity, groupTotals);
    return groupTotals;
  }
  const totals = mapPeriods(query.selections, getTotals);
  const rowShares = computeRowShares(totals);
  const groups = [...listAllRows(grouping.groupCount)].filter((group) => rowShares[group]! > 0);
  if (groups.length < 2) return [];
  const history: FieldHistory = {
    totals,
    references: query.references.map((chain) => chain.map(getTotals)),
    history: query.history.map(getTotals),
    lengthRatio: query.lengthRatio,
  };
  return [
    {
      field,
      groups,
      ...history,
      hasFixedRows: createGridTest(history),
      largestRowChanges: measureLargestRows(query, grouping),
    },
  ];
}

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
  const candidates: ReturnType<typeof gatherEvidence> = [];
  for (const field of fields) {
    candidates.push(...gatherEvidence(query, field));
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

  const leads = candidates.map(({ field, groups, totals, hasFixedRows }, order) => {
    const testCount = searchCount * aspectCount * candidates.length * groups.length;
    const criticalScore = scoreFactor * getCriticalScore(SIGNIFICANCE_LEVEL / testCount);
    // A field that only names the periods, such as a month, fits any change.
    const spansPeriods = groups.some(
      (group) => totals.previous.rowCounts[group]! * totals.current.rowCounts[group]! > 0,
    );
    const judgeGroup = (group: number): Lead => {
      const scores = aspects.map(({ scorers }) => scorers[order]!.scoreGroup(group));
      const { own, change, statistic } = greatest(scores, (score) => score.own)!;
      const explainedFraction = getExplainedFraction(aspects[0]!.movements[order]!, group);
      // Where the overall change is noise, its direction says nothing against a group that moved the other way.
      const weight = Math.min(isChangeUnusual ? explainedFraction : Math.abs(explainedFraction), 1);
      const rowCount = totals.previous.rowCounts[group]! + totals.current.rowCounts[group]!;
      const isTooSparse =
        isChangeUnusual === false && rowCount < MIN_RANDOM_ROW_COUNT && !hasFixedRows(group);
      const isRelevant = spansPeriods && !isTooSparse && weight >= MIN_EXPLAINED_FRACTION;
      const steadyScore = max(
        scores,
        (score, aspectIndex) => score.own / (aspectIndex === 0 ? skewFactor : 1),
      )!;
      const isCause =
        isRelevant &&
        scores[0]!.difference > MIN_METRIC_SCORE &&
        scores.some((score, aspectIndex) =>
          isSignificant(score, criticalScore * (aspectIndex === 0 ? skewFactor : 1)),
        );
      const isLikely =
        spansPeriods &&
        explainedFraction > LIKELY.explainedFraction &&
        own ** 2 - change ** 2 > LIKELY.score ** 2;
      const evidence = isCause ? own * statistic * (isChangeUnusual ? weight : 1) : steadyScore ** 2;
      const rank =
        isChangeUnusual === null && !isCause
          ? getConcentration(aspects[0]!.movements[order]!, group)
          : (spansPeriods && weight > 0 ? evidence : 0) - 2 * Math.log(groups.length);
      return { field, totals, group, hasFixedRows, explainedFraction, isCause, isLikely, rank };
    };
    return least(groups.map(judgeGroup), compareLeads)!;
  });
  return { leads: leads.sort(compareLeads), isChangeUnusual };
}
