import type { ChangeBreakdown, ChangeResult, Contributor } from '@core/api/analysis';
import type { Field } from '@core/datasets/fields';
import { OTHER_LABEL } from '@core/queries/results';
import { fsum } from 'd3-array';

import { type Aggregate, toResultValue } from '../aggregate';
import { roundToPlaces } from '../decimals';
import { decodeLabel, groupAll, groupByValue } from '../dictionary';
import { mergeSums } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import { getExactPlaces, getQuotientParts } from '../metrics/metric';
import { getColumn, type Grouping } from '../table';
import {
  aggregatePeriods,
  type ChangeQuery,
  computeAdditiveContributions,
  computeQuotientContributions,
  computeRowShares,
  type Contributions,
  estimateContributions,
  mapPeriods,
  type Periods,
} from './contributions';
import { findLeadGroup } from './find-lead';

type Method = ChangeResult['method'];

/** The remainder included. */
const MAX_CONTRIBUTORS = 7;
const MAX_BREAKDOWNS = 10;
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

function computeContributions(explanation: Explanation, grouping: Grouping): Contributions {
  if (explanation.method === 'none') return estimateContributions(aggregatePeriods(explanation, grouping));
  const parts = getQuotientParts(explanation.metric);
  return parts
    ? computeQuotientContributions(explanation, grouping, parts)
    : computeAdditiveContributions(explanation, grouping);
}

function scoreDimension(explanation: Explanation, field: Field) {
  const grouping = groupByValue(getColumn(explanation.table, field));
  const contributions = computeContributions(explanation, grouping);
  const aggregates = aggregatePeriods(explanation, grouping);
  const rowShares = computeRowShares(aggregates);
  const groups = listAllRows(grouping.groupCount).filter((group) => rowShares[group]! > 0);
  return { field, aggregates, contributions, groups, lead: findLeadGroup(contributions, rowShares) };
}

function listContributors(
  explanation: Explanation,
  dimension: ReturnType<typeof scoreDimension>,
): ChangeBreakdown {
  const { table, method, places } = explanation;
  const { field, aggregates, contributions, groups, lead } = dimension;
  const getRank = (group: number) =>
    group === lead.group ? Number.MAX_VALUE : Math.abs(contributions.values[group]!);
  const ranked = groups.toSorted((left, right) => getRank(right) - getRank(left));
  const named = ranked.length > MAX_CONTRIBUTORS ? ranked.subarray(0, MAX_CONTRIBUTORS - 1) : ranked;

  const codes = new Uint32Array(contributions.values.length).fill(named.length);
  named.forEach((group, index) => (codes[group] = index));
  const target = { codes, groupCount: named.length + 1 };
  const values = readPeriods(
    explanation,
    mapPeriods(aggregates, (aggregate) => aggregate.merge(target)),
  );
  const merged = mergeSums(contributions.values, target);
  const rates = contributions.rateEffects && mergeSums(contributions.rateEffects, target);

  const headers: Pick<Contributor, 'label' | 'otherCount'>[] = Array.from(named, (group) => ({
    label: decodeLabel(getColumn(table, field), group),
  }));
  if (ranked.length > named.length)
    headers.push({ label: OTHER_LABEL, otherCount: ranked.length - named.length });
  return {
    field: { name: field.name, type: field.type },
    contributors: headers.map((header, index) => ({
      ...header,
      previous: values.previous[index]!,
      current: values.current[index]!,
      contribution: method === 'none' ? null : roundDifference(merged[index]!, places),
      ...(rates && { effects: splitEffects(merged[index]!, rates[index]!, places) }),
    })),
    ...(rates && { effects: splitEffects(fsum(merged), fsum(rates), places) }),
  };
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

/** Splits the change in the metric between two selections by each of `dimensions`, best explanation first. */
export function explainChange(query: ChangeQuery, dimensions: readonly Field[]) {
  const overall = readPeriods(query, aggregatePeriods(query, groupAll(query.table.rowCount)));
  const totals = mapPeriods(overall, ([total = null]) => total);
  const explanation = { ...query, method: chooseMethod(query, totals), places: choosePlaces(query, totals) };
  const breakdowns = dimensions
    .map((field) => scoreDimension(explanation, field))
    .filter(({ groups }) => groups.length > 1)
    .sort((left, right) => right.lead.score - left.lead.score || left.groups.length - right.groups.length)
    .slice(0, MAX_BREAKDOWNS)
    .map((dimension) => listContributors(explanation, dimension));
  const { previous, current } = totals;
  const change =
    previous === null || current === null ? null : roundDifference(current - previous, explanation.places);
  return { totals, change, method: explanation.method, breakdowns };
}
