import { MAX_GROUPS } from '@core/common/limits';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { hasCodeValues } from '@core/datasets/code-fields';
import {
  type FieldRole,
  getFieldRole,
  hasYearValues,
  isNamedLikeIdentifier,
  isNamedLikeHeadlineMeasure,
} from '@core/datasets/field-roles';

import { findFieldMeaning, findIdentifierField, findRevenueField } from './field-meanings';

/** A bar chart reads best with about this many bars. */
const IDEAL_GROUP_COUNT = 6;

/** Each list is best first, and holds only fields with something to show. */
interface RankedFields {
  measures: FieldProfile[];
  /** Dates, then years and other calendar parts that are stored as numbers. */
  timeAxes: FieldProfile[];
  categories: FieldProfile[];
}

function getFillRate({ valueCount, blankCount }: FieldProfile): number {
  return valueCount / (valueCount + blankCount);
}

/** Scores are coarse, so that near ties keep the dataset's order: authors put important columns first. */
function sortByScore(fields: FieldProfile[], getScore: (field: FieldProfile) => number): FieldProfile[] {
  const getTotal = (field: FieldProfile) => getScore(field) + Math.round(3 * getFillRate(field));
  return [...fields].sort((left, right) => getTotal(right) - getTotal(left));
}

function scoreMeasure(field: FieldProfile): number {
  if (getFieldRole(field) === 'additive') return isNamedLikeHeadlineMeasure(field) ? 4 : 3;
  // A number with few distinct values is often a flag or a coded category.
  return Math.min(2, Math.floor(Math.log10(field.distinctCount)));
}

function scoreTimeAxis(field: FieldProfile): number {
  if (field.type === 'date') return 3;
  return hasYearValues(field) ? 1 : 0;
}

function scoreCategory(field: FieldProfile): number {
  const distance = Math.floor(Math.abs(Math.log(field.distinctCount / IDEAL_GROUP_COUNT)));
  return -distance - (isNamedLikeIdentifier(field) ? 2 : 0);
}

/** A number called "Store" holds the store's number, and so does a "Store ID" with few values. */
function getRankedRole(field: FieldProfile): FieldRole {
  const role = getFieldRole(field);
  const mayNameGroups =
    role === 'nonAdditive' || (role === 'identifier' && field.distinctCount <= MAX_GROUPS);
  return mayNameGroups && hasCodeValues(field) ? getFieldRole({ ...field, type: 'text' }) : role;
}

export function rankFields(fields: readonly FieldProfile[]): RankedFields {
  const selectFields = (minDistinctCount: number, ...roles: FieldRole[]) =>
    fields.filter(
      (field) =>
        !field.isHidden && field.distinctCount >= minDistinctCount && roles.includes(getRankedRole(field)),
    );
  const revenueField = findRevenueField(fields);
  const lineNumberField = findIdentifierField(fields, 'order') && findFieldMeaning(fields, 'lineNumber');
  return {
    measures: sortByScore(
      selectFields(1, 'additive', 'nonAdditive').filter(({ isLookedUp }) => !isLookedUp),
      (field) => scoreMeasure(field) + Number(field === revenueField),
    ),
    timeAxes: sortByScore(selectFields(2, 'date', 'calendarPart'), scoreTimeAxis),
    categories: sortByScore(
      selectFields(2, 'category').filter((field) => field !== lineNumberField),
      scoreCategory,
    ),
  };
}
