import { max, median, sort, sum } from 'd3-array';

import type { QueryRequest } from '@core/api/queries';
import { MAX_GROUPS } from '@core/common/limits';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { isNamedLikeIdentifier, isNamedLikePerson } from '@core/datasets/field-roles';
import type { ProfileResult, SummaryResult } from '@core/queries/results';

import { findIdentifierField, hasMeaning } from './field-meanings';
import { rankFields } from './field-ranking';
import type { HeadlineMeasure } from './headline-measures';
import { MAX_DEFAULT_BAR_COUNT } from './widget-defaults';

export type SummaryReader = (
  request: QueryRequest<'query'>,
) => Promise<Pick<SummaryResult, 'rows' | 'totals' | 'groupCount' | 'today'>>;
export type Summary = Awaited<ReturnType<SummaryReader>>;

const MAX_CANDIDATE_COUNT = 16;
const MAX_BREAKDOWN_COUNT = 3;
const MIN_ROWS_PER_GROUP = 2;
/** An id with this many rows for each value names a product or a store, and not a document with its lines. */
const MIN_ROWS_PER_ENTITY = 20;
/** Longer labels are descriptions, which no bar has room for. */
const MAX_LABEL_LENGTH = 40;
/** Below this, a field's groups hardly differ. It is then shown only if its name asks for it, or no other is. */
const MIN_SCORE = 0.08;
const SCORE_WEIGHTS = { unevenness: 0.5, segmentName: 0.15, groupCount: 0.06 };
/** A field with this share of its rows in one group says little about the rest. */
const MAX_DOMINANT_SHARE = 0.9;
/** Captures the operand of a formula that is one sum, closing sum or average. It allows one level of brackets inside. */
const SINGLE_AGGREGATE = /^(?:closing\()?(?:sum|avg)\(((?:[^()]|\([^()]*\))*)\)+$/;

/** The measure and the row count and, if the measure has a value in each row, its count, mean and mean square. */
function listStatistics({ formula }: HeadlineMeasure): string[] {
  const operand = SINGLE_AGGREGATE.exec(formula)?.[1];
  return [
    formula,
    'count()',
    ...(operand ? [`count(${operand})`, `avg(${operand})`, `avg((${operand}) * (${operand}))`] : []),
  ];
}

/** The share of the variance between rows that the groups explain beyond chance: ω² of an analysis of variance. */
function getExplainedShare({ rows, totals }: Summary): number {
  const [count = 0, mean = 0, meanSquare = 0] = totals.slice(2).map((total) => total ?? 0);
  const totalSquares = count * (meanSquare - mean ** 2);
  if (totalSquares <= 0 || count <= rows.length) return 0;
  const groupSquares = sum(
    rows,
    ({ values: [, , groupCount, groupMean] }) => (groupCount ?? 0) * ((groupMean ?? mean) - mean) ** 2,
  );
  const noise = (totalSquares - groupSquares) / (count - rows.length);
  return Math.max(0, (groupSquares - (rows.length - 1) * noise) / (totalSquares + noise));
}

/** The share of the total that would have to move for all groups to be equal. */
function getUnevenness({ rows, totals: [total], groupCount }: Summary): number {
  return total
    ? Math.min(
        1,
        sum(rows, ({ values }) => Math.max(0, (values[0] ?? 0) / total - 1 / groupCount)),
      )
    : 0;
}

function scoreBreakdown(field: FieldProfile, summary: Summary, { isAdditive }: HeadlineMeasure): number {
  const rowCount = field.valueCount + field.blankCount;
  const dominantShare = (max(summary.rows, ({ values }) => values[1]) ?? 0) / rowCount;
  const labelLength = median(summary.rows, ({ labels }) => labels[0]?.length) ?? 0;
  if (dominantShare > MAX_DOMINANT_SHARE || labelLength > MAX_LABEL_LENGTH) return 0;
  const score =
    Math.sqrt(getExplainedShare(summary)) +
    (isAdditive ? SCORE_WEIGHTS.unevenness * getUnevenness(summary) : 0) +
    (hasMeaning(field, 'segment') ? SCORE_WEIGHTS.segmentName : 0) -
    SCORE_WEIGHTS.groupCount * Math.max(0, Math.log(summary.groupCount / MAX_DEFAULT_BAR_COUNT));
  return score * (field.valueCount / rowCount) ** 2;
}

/** Categories that name no person, single record or period. */
function listCandidates({
  fields,
  anonymousCategories,
}: Pick<ProfileResult, 'fields' | 'anonymousCategories'>): FieldProfile[] {
  const isAnonymous = (field: FieldProfile) => anonymousCategories.includes(field.name);
  const namesPeople = (field: FieldProfile) =>
    (isNamedLikePerson(field) || field === findIdentifierField(fields, 'customer')) && !isAnonymous(field);
  const namesRecords = (field: FieldProfile) =>
    hasMeaning(field, 'order') ||
    (field.valueCount < MIN_ROWS_PER_GROUP * field.distinctCount && !isAnonymous(field)) ||
    (isNamedLikeIdentifier(field) &&
      field.distinctCount > Math.max(MAX_GROUPS, field.valueCount / MIN_ROWS_PER_ENTITY));
  const hasDate = fields.some(({ type }) => type === 'date');
  return rankFields(fields)
    .categories.filter(
      (field) => !namesPeople(field) && !namesRecords(field) && !(hasDate && hasMeaning(field, 'period')),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** The categories that separate `measure` most, best first. At most one has a long tail, and it comes last. */
export async function findBreakdowns(
  profile: Pick<ProfileResult, 'datasetId' | 'fields' | 'anonymousCategories'>,
  measure: HeadlineMeasure,
  readSummary: SummaryReader,
): Promise<FieldProfile[]> {
  const { datasetId } = profile;
  const metrics = listStatistics(measure);
  const scored = await Promise.all(
    listCandidates(profile).map(async (field) => {
      const summary = await readSummary({
        kind: 'query',
        datasetId,
        dimensions: [{ field: field.name }],
        metrics,
      });
      // Two fields with equal groups, such as a branch and its city, say the same.
      return {
        field,
        score: scoreBreakdown(field, summary, measure),
        groupsKey: JSON.stringify(summary.rows.map(({ values }) => values)),
      };
    }),
  );
  const fields = sort(scored, ({ score }) => -score)
    .filter(({ groupsKey }, index, all) => all.findIndex((other) => other.groupsKey === groupsKey) === index)
    .filter(({ score }, index) => score >= MIN_SCORE || index === 0)
    .map(({ field }) => field);
  const longTails = fields.filter(({ distinctCount }) => distinctCount > MAX_DEFAULT_BAR_COUNT);
  const others = fields.filter((field) => !longTails.includes(field)).slice(0, MAX_BREAKDOWN_COUNT);
  return [...others, ...sort(longTails, isNamedLikeIdentifier).slice(0, 1)];
}
