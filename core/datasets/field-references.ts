// Documents refer to a field by its permanent id. Everything else uses its current name: callables, the engine
// and the app. Whatever stores a reference converts it with an id mapper, and back with a name mapper.
import { z } from 'zod';

import type { Filter } from '../queries/filters';
import { appendSuffix, findField, findFieldById } from './fields';
import { formatFieldReference } from './formulas';

/** A field whose name is not its id. Any other id is its field's name. */
export const fieldRenameSchema = z.object({
  id: z.string(),
  name: z.string(),
  isDeleted: z.literal(true).optional(),
});
export type FieldRename = z.infer<typeof fieldRenameSchema>;

/** By dataset id. A dataset without renames may be absent. */
export type RenamesByDataset = ReadonlyMap<string, readonly FieldRename[]>;

export type FieldMapper = (reference: string) => string;

type NamedField = Pick<FieldRename, 'id' | 'name'>;

/** The deleted field's name, marked if one of `fields` has taken it, so that it resolves to none of them. */
function getUnusedName(fields: readonly NamedField[], { name }: NamedField): string {
  let unusedName = name;
  for (let mark = ' ✕'; findField(fields, unusedName); mark += '✕') unusedName = appendSuffix(name, mark);
  return unusedName;
}

export function listRenames(
  fields: readonly NamedField[],
  deletedFields: readonly NamedField[],
): FieldRename[] {
  return [
    ...fields.map(({ id, name }): FieldRename => ({ id, name })),
    ...deletedFields.map((field): FieldRename => ({
      id: field.id,
      name: getUnusedName(fields, field),
      isDeleted: true,
    })),
  ].filter(({ id, name }) => id !== name);
}

/** From a stored id to the field's current name. */
export function createNameMapper(renames: readonly FieldRename[] = []): FieldMapper {
  return (id) => findFieldById(renames, id)?.name ?? id;
}

/** From a field's current name to the id to store. */
export function createIdMapper(renames: readonly FieldRename[] = []): FieldMapper {
  return (name) => findField(renames, name)?.id ?? name;
}

/** A text literal, in which brackets mean nothing, or else a field reference. */
export const FORMULA_TOKENS = /["“”„«][^"“”»]*["“”»]|['‘’‚][^'‘’]*['‘’]|\[((?:[^\]]|\]\])*)\]/g;

export function mapFormulaFields(formula: string, mapField: FieldMapper): string {
  return formula.replace(FORMULA_TOKENS, (token, reference: string | undefined) =>
    reference === undefined ? token : formatFieldReference(mapField(reference.replaceAll(']]', ']'))),
  );
}

/** For filters that belong to one dataset. Those that span datasets are pinned instead: see `pinFilters`. */
export function mapFilterFields(filters: readonly Filter[], mapField: FieldMapper): Filter[] {
  return filters.map((filter) => ({ ...filter, field: mapField(filter.field) }));
}

/** The references that `mapFields` finds in `subject`, possibly repeated. */
export function listReferences<Subject>(
  subject: Subject,
  mapFields: (subject: Subject, mapField: FieldMapper) => unknown,
): string[] {
  const references: string[] = [];
  mapFields(subject, (reference) => {
    references.push(reference);
    return reference;
  });
  return references;
}
