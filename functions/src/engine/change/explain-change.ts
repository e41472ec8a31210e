import type { ChangeBreakdown, ChangeResult, Contributor } from '@core/api/analysis';
import type { Field } from '@core/datasets/fields';
import { OTHER_LABEL } from '@core/queries/results';
import { fsum } from 'd3-array';

import { type Aggregate, aggregateRows, toResultValue } from '../aggregate';
import { roundToPlaces } from '../decimals';
import { decodeLabel, groupAll, groupByValue, groupSeparately } from '../dictionary';
import { mergeSums } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import { getExactPlaces, getQuotientParts } from '../metrics/metric';
import type { Steps } from '../steps';
import { getColumn, type Grouping } from '../table';
import { fillBlankTargets } from '../targets/additive-targets';
import { listAspects } from './aspects';
import {
  type ChangeQuery,
  computeGroupTotals,
  computeRowShares,
  type Contributions,
  type GroupTotals,
  mapPeriods,
  type Periods,
} from './contributions';
import { findLeads, type Lead, type LeadSearchResult } from './find-leads';
import { findPair } from './find-pair';

type Method = ChangeResult['method'];
type Judgement = Pick<ChangeResult, 'verdict' | 'cause' | 'pair'>;

interface ChangeExplanation extends Pick<
  ChangeResult,
  'change' | 'method' | 'breakdowns' | 'verdict' | 'cause' | 'pair'
> {
  totals: Periods<number | null>;
}

/** The remainder included. */
const MAX_CONTRIBUTORS = 7;
const MAX_BREAKDOWNS = 10;
/** A lead that is not named as a cause precedes larger contributors only if it reaches one of these. */
const MIN_LEADING = { explainedFraction: 0.5, moveScore: 3 };
/** Of a quotient's change; more would show the residue of subtracting two close values. */
const SIGNIFICANT_DIGITS = 13;

interface Explanation extends ChangeQuery {
  method: Method;
  /** Differences are rounded to these decimal places. */
  places: number;
}

function readPeriods(query: ChangeQuery, aggregates: Periods<Aggregate>): Periods<(number | null)[]> {
  const emptyValue = query.metric.isAdditive ? 0 : null;
  return mapPeriods(aggregates, (aggregate) =>
    Array.from(aggregate.computeValues(), (value) => toResultValue(value) ?? emptyValue),
  );
}

function roundDifference(difference: number, places: number): number {
  return roundToPlaces(difference, places) + 0;
}

function splitEffects(contribution: number, rate: number, places: number) {
  return { mix: roundDifference(contribution - rate, places), rate: roundDifference(rate, places) };
}

function computeContributions({ metric }: ChangeQuery, totals: Periods<GroupTotals>): Contributions {
  return listAspects(metric)[0].computeContributions(totals);
}

/** The figures of each group of `target`, which merges the groups of `totals`. */
function describeGroups(
  explanation: Explanation,
  totals: Periods<GroupTotals>,
  target: Grouping,
): Omit<Contributor, 'label'>[] {
  const { method, places } = explanation;
  const { previous, current } = readPeriods(
    explanation,
    mapPeriods(totals, ({ aggregate }) => aggregate.merge(target)),
  );
  const { values, rateEffects } = computeContributions(explanation, totals);
  const rates = method === 'mix-rate' && rateEffects && mergeSums(new Float64Array(rateEffects), target);
  return Array.from(mergeSums(new Float64Array(values), target), (contribution, index) => ({
    previous: previous[index]!,
    current: current[index]!,
    contribution: method === 'none' ? null : roundDifference(contribution, places),
    ...(rates && { effects: splitEffects(contribution, rates[index]!, places) }),
  }));
}

function listContributors(
  explanation: Explanation,
  lead: Lead,
  cause: ChangeResult['cause'],
): ChangeBreakdown {
  const { table, method, places } = explanation;
  const { field, totals } = lead;
  const { values, rateEffects } = computeContributions(explanation, totals);
  const rowShares = computeRowShares(totals);
  const isLeadFirst =
    lead.isCause ||
    field.name === cause?.field ||
    lead.explainedFraction >= MIN_LEADING.explainedFraction ||
    lead.moveScore >= MIN_LEADING.moveScore;
  const getRank = (group: number) =>
    isLeadFirst && group === lead.group ? Number.MAX_VALUE : Math.abs(values[group]!) || 0;
  const ranked = listAllRows(values.length)
    .filter((group) => rowShares[group]! > 0 || Math.abs(values[group]!) > 0)
    .sort((left, right) => getRank(right) - getRank(left));
  const named = ranked.length > MAX_CONTRIBUTORS ? ranked.subarray(0, MAX_CONTRIBUTORS - 1) : ranked;

  const codes = new Uint32Array(values.length).fill(named.length);
  named.forEach((group, index) => (codes[group] = index));
  const figures = describeGroups(explanation, totals, { codes, groupCount: named.length + 1 });

  const headers: Pick<Contributor, 'label' | 'otherCount'>[] = Array.from(named, (group) => ({
    label: decodeLabel(getColumn(table, field), group),
  }));
  if (ranked.length > named.length)
    headers.push({ label: OTHER_LABEL, otherCount: ranked.length - named.length });
  return {
    field: { name: field.name, type: field.type },
    contributors: headers.map((header, index) => ({ ...header, ...figures[index]! })),
    ...(method === 'mix-rate' &&
      rateEffects && { effects: splitEffects(fsum(values), fsum(rateEffects), places) }),
  };
}

function describePair(explanation: Explanation, outer: Lead, inner: Lead): ChangeResult['pair'] {
  const { table, selections } = explanation;
  const innerColumn = getColumn(table, inner.field);
  const innerCodes = groupByValue(innerColumn).codes;
  const codes = groupByValue(getColumn(table, outer.field)).codes.map((code, row) =>
    Number(code !== outer.group || innerCodes[row] !== inner.group),
  );
  const totals = mapPeriods(selections, (selection) =>
    computeGroupTotals(explanation, selection, { codes, groupCount: 2 }),
  );
  const [figures] = describeGroups(explanation, totals, groupSeparately(2));
  const { name, type } = inner.field;
  return { field: { name, type }, label: decodeLabel(innerColumn, inner.group), ...figures! };
}

function chooseMethod({ metric }: ChangeQuery, totals: Periods<number | null>): Method {
  if (metric.isAdditive) return 'additive';
  return getQuotientParts(metric) && totals.previous !== null && totals.current !== null
    ? 'mix-rate'
    : 'none';
}

function choosePlaces({ table, metric }: ChangeQuery, { previous, current }: Periods<number | null>): number {
  const exactPlaces = getExactPlaces(table, metric);
  if (Number.isFinite(exactPlaces)) return exactPlaces;
  const magnitude = Math.max(Math.abs(previous ?? 0), Math.abs(current ?? 0)) || 1;
  return Math.max(0, SIGNIFICANT_DIGITS - Math.ceil(Math.log10(magnitude)));
}

function* judgeChange(
  explanation: Explanation,
  { leads, isChangeUnusual }: LeadSearchResult,
): Steps<Judgement> {
  const { previous, current } = explanation.selections;
  const [lead] = leads;
  if (!lead || previous.rows.length === 0 || current.rows.length === 0)
    return { verdict: 'unknown', cause: null };
  const inner = yield* findPair(explanation, leads);
  if (lead.isCause || inner) {
    const label = decodeLabel(getColumn(explanation.table, lead.field), lead.group);
    const cause = { field: lead.field.name, label };
    return { verdict: 'cause', cause, ...(inner && { pair: describePair(explanation, lead, inner) }) };
  }
  if (isChangeUnusual === null || (isChangeUnusual && lead.isLikely))
    return { verdict: 'unknown', cause: null };
  return { verdict: isChangeUnusual ? 'broad' : 'usual', cause: null };
}

/** Splits the change in the metric between two selections by each of `dimensions`, best explanation first. */
export function* explainChange(query: ChangeQuery, dimensions: readonly Field[]): Steps<ChangeExplanation> {
  const { table, metric, selections } = query;
  const overall = readPeriods(
    query,
    mapPeriods(selections, (selection) => aggregateRows(table, selection, groupAll(table.rowCount), metric)),
  );
  const totals = mapPeriods(overall, ([total = null]) => total);
  const { previous, current } = totals;
  const groupQuery =
    previous === null || current === null ? query : { ...query, metric: fillBlankTargets(table, metric) };
  const explanation = {
    ...groupQuery,
    method: chooseMethod(groupQuery, totals),
    places: choosePlaces(query, totals),
  };
  const change =
    previous === null || current === null ? null : roundDifference(current - previous, explanation.places);
  const findings = yield* findLeads(groupQuery, dimensions);
  const judgement: Judgement =
    change === null ? { verdict: 'unknown', cause: null } : yield* judgeChange(explanation, findings);
  return {
    totals,
    change,
    method: explanation.method,
    breakdowns: findings.leads
      .slice(0, MAX_BREAKDOWNS)
      .map((lead) => listContributors(explanation, lead, judgement.cause)),
    ...judgement,
  };
}
