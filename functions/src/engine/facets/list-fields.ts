import { sort } from 'd3-array';

import { type FilterableField, getFacetKey, SUGGESTED_FIELD_COUNT } from '@core/api/facets';
import type { ParsedQueryRequest } from '@core/api/queries';
import { isNamedLikeIdentifier } from '@core/datasets/field-roles';
import { type Field, type FieldType, getFieldKey } from '@core/datasets/fields';
import { PERIOD_FIELD } from '@core/queries/period-filters';
import { getWidgetFieldNames } from '@core/widgets/widget-fields';

import { type FacetDataset, indexOpenFields } from './facet-dataset';

const TYPE_ORDER: readonly FieldType[] = ['date', 'text', 'number'];
const RANKS = ['period', 'charted', 'used', 'unused', 'usedNumber', 'unusedNumber', 'identifier'] as const;
/**
 * The columns, over all datasets, that a request loads without being asked to. It keeps those of a portal over
 * dozens of datasets in the cache. A number, with its bins, takes the memory of several categories.
 */
const MAX_SUGGESTED_COLUMNS = 400;
const NUMBER_COLUMN_WEIGHT = 8;

/** The fields of one name and type. */
interface Candidate extends Field {
  uses: { dataset: FacetDataset; field: Field }[];
}

interface FieldList {
  suggestedFields: FilterableField[];
  otherFields: FilterableField[];
  isCharted: (field: Field) => boolean;
}

function toFieldKeys(names: readonly (string | null | undefined)[]): Set<string> {
  return new Set([...new Set(names)].filter((name) => typeof name === 'string').map(getFieldKey));
}

/** What the widgets group by, and the main date, on which they compare periods by default. */
function getChartedFieldNames({ mainDate, widgets }: FacetDataset) {
  return [
    mainDate?.name,
    ...widgets.flatMap(({ dimension, options }) => [
      dimension,
      options.splitBy,
      options.innerDimension?.field,
      options.columnDimension?.field,
      options.dateField,
    ]),
  ];
}

/** A hidden field is listed only while one of the request's `selections` is on it. */
function listCandidates(
  datasets: readonly FacetDataset[],
  request: ParsedQueryRequest<'facets'>,
): Candidate[] {
  const selectedKeys = toFieldKeys(request.selections.map(({ field }) => field));
  const periodKey = getFacetKey(PERIOD_FIELD);
  const candidates = new Map<string, Candidate>();
  for (const dataset of datasets) {
    for (const [key, field] of indexOpenFields(dataset)) {
      const isListed =
        key === periodKey
          ? request.includePeriod
          : !field.isHidden || selectedKeys.has(getFieldKey(field.name));
      if (!isListed) continue;
      const { name, type } = key === periodKey ? PERIOD_FIELD : field;
      if (!candidates.has(key)) candidates.set(key, { name, type, uses: [] });
      candidates.get(key)!.uses.push({ dataset, field });
    }
  }
  return [...candidates.values()];
}

async function pickSuggested(candidates: readonly Candidate[], hasPeriod: boolean): Promise<Candidate[]> {
  const suggested: Candidate[] = [];
  let columnCount = 0;
  for (const candidate of candidates) {
    if (suggested.length === SUGGESTED_FIELD_COUNT) break;
    const { name, type, uses } = candidate;
    const weight = uses.length * (type === 'number' ? NUMBER_COLUMN_WEIGHT : 1);
    if (suggested.length > 0 && columnCount + weight > MAX_SUGGESTED_COLUMNS) continue;
    if (
      hasPeriod &&
      name !== PERIOD_FIELD.name &&
      uses.every(({ dataset, field }) => dataset.mainDate?.name === field.name)
    )
      continue;
    const freeTexts = await Promise.all(uses.map(({ dataset, field }) => dataset.findFreeText(field)));
    if (freeTexts.some(Boolean)) continue;
    suggested.push(candidate);
    columnCount += weight;
  }
  return suggested;
}

/** In the order of `RANKS`. Within each: dates, text, numbers, and those that most datasets have. */
export async function listFilterableFields(
  datasets: readonly FacetDataset[],
  request: ParsedQueryRequest<'facets'>,
): Promise<FieldList> {
  const chartedKeys = toFieldKeys(datasets.flatMap(getChartedFieldNames));
  const usedKeys = toFieldKeys(datasets.flatMap(({ widgets }) => widgets.flatMap(getWidgetFieldNames)));
  const isCharted = ({ name }: Field) => chartedKeys.has(getFieldKey(name));

  function getRank(field: Field): (typeof RANKS)[number] {
    if (field.name === PERIOD_FIELD.name) return 'period';
    if (isCharted(field)) return 'charted';
    if (field.type !== 'date' && isNamedLikeIdentifier(field)) return 'identifier';
    const usage = usedKeys.has(getFieldKey(field.name)) ? 'used' : 'unused';
    return field.type === 'number' ? `${usage}Number` : usage;
  }

  function describeCandidate({ name, type, uses }: Candidate): FilterableField {
    const isMainDate = uses.some(({ dataset, field }) => dataset.mainDate?.name === field.name);
    const datasetIds = uses.map(({ dataset }) => dataset.stamp.datasetId);
    return {
      name,
      type,
      datasetCount: uses.length,
      ...(request.includePeriod && isMainDate && { isMainDate }),
      ...(request.metric && { datasetIds }),
    };
  }

  const candidates = sort(
    listCandidates(datasets, request),
    (candidate) => RANKS.indexOf(getRank(candidate)),
    ({ type }) => TYPE_ORDER.indexOf(type),
    ({ uses }) => -uses.length,
  );
  const suggested = request.includeSuggested ? await pickSuggested(candidates, request.includePeriod) : [];
  return {
    suggestedFields: suggested.map(describeCandidate),
    otherFields: candidates.filter((candidate) => !suggested.includes(candidate)).map(describeCandidate),
    isCharted,
  };
}
