import { isNamedLikeIdentifier } from './field-roles';
import { type Field, isDateType } from './fields';

/** In fewer rows, a field is too often unique by chance to count without an identifier's name. */
const MIN_UNNAMED_ROW_COUNT = 10;

interface ValueCounts {
  distinctCount: number;
  decimalPlaces: number;
  /** `distinctCount` is then only an upper bound. */
  isFreeText?: boolean;
}

/**
 * The fields that have another value in each of `rowCount` rows and look like an identifier: by their name,
 * or by being text in the first column. `countValues` is called for those only.
 */
export function listKeyCandidates<T extends Field>(
  fields: readonly T[],
  rowCount: number,
  countValues: (field: T) => ValueCounts | undefined,
): T[] {
  const namedFields = fields.filter((field) => !isDateType(field.type) && isNamedLikeIdentifier(field));
  const firstFields = fields
    .slice(0, 1)
    .filter(({ type }) => type === 'text' && rowCount >= MIN_UNNAMED_ROW_COUNT);
  return [...new Set([...namedFields, ...firstFields])].filter((field) => {
    const counts = countValues(field);
    return (
      rowCount > 0 && counts?.distinctCount === rowCount && counts.decimalPlaces === 0 && !counts.isFreeText
    );
  });
}
