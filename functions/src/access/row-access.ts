import { findLimitingRules, usesOwnEmail } from '@core/access/row-rules';
import { listFieldRenames, listFields } from '@core/datasets/datasets';
import { createNameMapper, mapFilterFields } from '@core/datasets/field-references';
import { type Field, findField, findFieldById } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import type { Calendar } from '@core/time/calendar';
import { canModify, type Reader } from '@core/workspaces/permissions';

import { compileCalculatedField } from '../datasets/fields/derived-fields';
import type { LinkedDataset } from '../datasets/lookups/linked-dataset';
import { compileCallerFilters, type Predicate } from '../engine/predicates';

export interface RowReader extends Reader {
  /** Undefined if the account has no verified address. */
  email: string | undefined;
  /** Someone who may not learn `email` views as this reader. */
  isEmailHidden?: boolean;
}

interface CompiledRule {
  /** With the fields' current names. */
  filters: Filter[];
  predicates: Predicate[];
}

/** One member's part of a dataset: the rows that pass all predicates of at least one rule. */
export interface RowLimit {
  rules: CompiledRule[];
  email?: string;
  isEmailHidden?: boolean;
}

/** Lists the limits on a dataset that has `fields`. A row is visible if it is within all of them. */
export type RowAccess = (linked: LinkedDataset, fields: readonly Field[]) => RowLimit[];

/** Ignores row rules, also those of looked-up datasets. */
export const ALL_ROWS: RowAccess = () => [];

/** Gives no row of a dataset that has rules. */
export const OPEN_ROWS: RowAccess = ({ dataset }) => (dataset.rowRules ? [{ rules: [] }] : []);

function concatenateLists(lists: readonly (Field[] | null)[]): Field[] | null {
  return lists.every((list) => list !== null) ? lists.flat() : null;
}

/**
 * The looked-up fields that `field` is or uses, and that are blank for `reader` where the source's row is hidden.
 * Null if no rule can rely on `field` for this reader: they can edit its source, or the source calculates it from
 * such blanks.
 */
function listMaskedFields(linked: LinkedDataset, field: Field, reader: Reader): Field[] | null {
  const { dataset, sources } = linked;
  const calculatedField = findField(dataset.calculatedFields, field.name);
  if (calculatedField) {
    const { inputs } = compileCalculatedField(dataset, calculatedField);
    return concatenateLists(inputs.map((input) => listMaskedFields(linked, input, reader)));
  }
  const lookup = dataset.lookups.find(({ fields }) => findField(fields, field.name));
  if (!lookup) return [];

  const source = sources.get(lookup.datasetId)!;
  if (canModify(reader, source.dataset)) return null;
  const sourceField = findFieldById(
    listFields(source.dataset),
    findField(lookup.fields, field.name)!.sourceFieldId,
  )!;
  const maskedInSource = listMaskedFields(source, sourceField, reader);
  if (!maskedInSource || (maskedInSource.length > 0 && 'formula' in sourceField)) return null;

  const isMasked = maskedInSource.length > 0 || findLimitingRules(reader, source.dataset) !== null;
  const matchField = findFieldById(listFields(dataset), lookup.matchFieldId)!;
  return concatenateLists([isMasked ? [field] : [], listMaskedFields(linked, matchField, reader)]);
}

function hasEditableOrLimitedSource({ sources }: LinkedDataset, reader: Reader): boolean {
  return [...sources.values()].some(
    (source) =>
      canModify(reader, source.dataset) ||
      findLimitingRules(reader, source.dataset) !== null ||
      hasEditableOrLimitedSource(source, reader),
  );
}

/** The names of the fields on which a rule admits no row to `reader`. */
export function listUnusableFields(linked: LinkedDataset, reader: Reader): string[] {
  if (canModify(reader, linked.dataset) || !hasEditableOrLimitedSource(linked, reader)) return [];
  return listFields(linked.dataset)
    .filter((field) => listMaskedFields(linked, field, reader) === null)
    .map(({ name }) => name);
}

/** The rows that all of `readers` may see. */
export function createRowAccess(
  readers: readonly [RowReader, ...RowReader[]],
  calendar: Calendar,
): RowAccess {
  return (linked, fields) => {
    /** Null for a rule that cannot apply as it was meant, which therefore shows no row. */
    function compileRule(storedFilters: Filter[], reader: RowReader): CompiledRule | null {
      const filters = mapFilterFields(storedFilters, createNameMapper(listFieldRenames(linked.dataset)));
      const { predicates, notApplied } = compileCallerFilters(filters, fields, calendar);
      const maskedFields = concatenateLists(
        predicates.map(({ field }) => listMaskedFields(linked, field, reader)),
      );
      if (notApplied.length > 0 || !maskedFields || (!reader.email && filters.some(usesOwnEmail)))
        return null;
      // A masked value reads as blank, and a blank passes a filter such as "not South".
      const blankExclusions = maskedFields.map((field): Predicate => ({
        field,
        op: 'in',
        values: [null],
        isExcluded: true,
      }));
      return { filters, predicates: [...predicates, ...blankExclusions] };
    }

    return readers.flatMap((reader) => {
      const rules = findLimitingRules(reader, linked.dataset);
      if (!rules) return [];
      return {
        rules: rules.flatMap(({ filters }) => compileRule(filters, reader) ?? []),
        email: reader.email,
        isEmailHidden: reader.isEmailHidden,
      };
    });
  };
}
