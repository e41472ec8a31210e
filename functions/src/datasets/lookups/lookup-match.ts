import type { LookupMatch } from '@core/api/fields';
import { ROWS_PER_PAGE } from '@core/common/limits';
import { foldSearchText } from '@core/common/search-text';
import { isNamedLikeIdentifier, isNamedLikeQuantity, splitWords } from '@core/datasets/field-roles';
import { type Field, findField } from '@core/datasets/fields';
import { cross, disjoint, sort } from 'd3-array';

import { listAllRows } from '../../engine/kernels/filter-rows';
import { profileField } from '../../engine/profile';
import { getColumn, requireField } from '../../engine/table';
import { countRowsByValue, listFrequentValues } from '../../engine/value-counts';
import type { TableProvider } from '../../queries/table-provider';
import { NO_ROW } from '../segments/row-index';
import { matchKeys } from './lookup-columns';

/** Each one that is tried loads a column. */
const MAX_TRIED_KEYS = 6;
const MAX_TRIED_PAIRS = 24;
/** Without help from its names, a pair must match this share of the rows. */
const MIN_SCORE = 0.5;
const STEM_LENGTH = 4;

function toLetters(name: string): string {
  return foldSearchText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

/** A field that is called just "ID" is its own dataset's key, and refers to no other. */
function areNamesRelated(field: Field, keyField: Field): boolean {
  const [name, keyName] = [toLetters(field.name), toLetters(keyField.name)];
  return name !== 'id' && (name.includes(keyName) || keyName.includes(name));
}

/** What the names of a pair add to its share of matched rows. Small ids match many fields by chance. */
function scoreNames(field: Field, keyField: Field): number {
  if (!areNamesRelated(field, keyField)) return 0;
  return toLetters(field.name) === toLetters(keyField.name) ? 0.5 : 0.3;
}

function listStems({ name }: Field): string[] {
  const words = splitWords(name).split(' ');
  return words.filter((word) => word.length >= STEM_LENGTH).map((word) => word.slice(0, STEM_LENGTH));
}

/** Any small ids match a key that counts from 1, so the names must suggest the pair, as "Ship via" and "Shipper ID" do. */
async function mayMatchByChance(field: Field, source: TableProvider, keyField: Field): Promise<boolean> {
  if (keyField.type !== 'number' || areNamesRelated(field, keyField)) return false;
  const hasOtherCounterpart = findField(source.fields, field.name) !== undefined;
  if (!hasOtherCounterpart && !disjoint(listStems(field), listStems(keyField))) return false;
  return Number(profileField(await source.loadTable([keyField.name]), keyField).min) <= 1;
}

async function isUniqueField({ loadTable }: TableProvider, field: Field): Promise<boolean> {
  const table = await loadTable([field.name]);
  return profileField(table, field).distinctCount === table.rowCount;
}

async function computeMatch(
  provider: TableProvider,
  field: Field,
  source: TableProvider,
  keyField: Field,
): Promise<LookupMatch> {
  const column = getColumn(await provider.loadTable([field.name]), field);
  const keyRows = matchKeys(column, getColumn(await source.loadTable([keyField.name]), keyField));
  const unmatchedRows = listAllRows(keyRows.length).filter((row) => keyRows[row] === NO_ROW);
  const rowCounts = countRowsByValue(column, unmatchedRows);
  const codes = listAllRows(rowCounts.length).filter((code) => rowCounts[code]! > 0);
  return {
    field: field.name,
    lookupField: keyField.name,
    isUnique: await isUniqueField(source, keyField),
    rowCount: keyRows.length,
    unmatchedRowCount: unmatchedRows.length,
    unmatchedValueCount: codes.length,
    unmatchedValues: listFrequentValues(column, rowCounts, codes, ROWS_PER_PAGE),
  };
}

/** The unique ones of the first field, those named like an identifier, and those named like one of `fields`. */
async function listPossibleKeys(source: TableProvider, fields: readonly Field[]): Promise<Field[]> {
  const candidates = source.fields.filter(
    (keyField, index) =>
      !keyField.isLookedUp &&
      (index === 0 ||
        isNamedLikeIdentifier(keyField) ||
        fields.some(({ name }) => toLetters(name) === toLetters(keyField.name))),
  );
  const keyFields: Field[] = [];
  for (const field of candidates.slice(0, MAX_TRIED_KEYS))
    if (await isUniqueField(source, field)) keyFields.push(field);
  return keyFields;
}

/** How the rows of `provider` match those of `source`, on the given fields or else on the likeliest ones. */
export async function findLookupMatch(
  provider: TableProvider,
  source: TableProvider,
  given: { field?: string; lookupField?: string },
): Promise<LookupMatch | null> {
  const fields = given.field
    ? [requireField(provider.fields, given.field)]
    : provider.fields.filter((field) => field.type !== 'number' || !isNamedLikeQuantity(field));
  const keyFields = given.lookupField
    ? [requireField(source.fields, given.lookupField)]
    : await listPossibleKeys(source, fields);
  const pairs = sort(
    cross(fields, keyFields),
    ([field, keyField]) => !areNamesRelated(field, keyField),
    ([field, keyField]) => field.type !== keyField.type,
    ([, keyField]) => keyFields.indexOf(keyField),
  );

  let best = { match: null as LookupMatch | null, score: given.field && given.lookupField ? -1 : MIN_SCORE };
  for (const [field, keyField] of pairs.slice(0, MAX_TRIED_PAIRS)) {
    const nameScore = scoreNames(field, keyField);
    if (1 + nameScore <= best.score) continue;
    if (!given.field && (await mayMatchByChance(field, source, keyField))) continue;
    const match = await computeMatch(provider, field, source, keyField);
    const matchedShare = 1 - match.unmatchedRowCount / Math.max(1, match.rowCount);
    // Unrelated datasets share names such as "First name", and a few of their values.
    const isLikelyKey = keyField === keyFields[0] || isNamedLikeIdentifier(keyField);
    const score = isLikelyKey || matchedShare > MIN_SCORE ? matchedShare + nameScore : 0;
    if (score > best.score) best = { match, score };
  }
  return best.match;
}
