import { randomUUID } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { getKeyFields, listFields } from '@core/datasets/datasets';
import { type DatasetField, findFieldById } from '@core/datasets/fields';
import { type Lookup, MAX_LOOKUPS_PER_DATASET } from '@core/datasets/lookups';
import { DomainError } from '@core/errors/domain-error';
import { canModify } from '@core/workspaces/permissions';
import type { Transaction } from 'firebase-admin/firestore';

import type { Caller } from '../../platform/callable';
import { requireMember } from '../../platform/membership';
import { writeNextVersion } from '../dataset-access';
import { changeFields, requireDatasetField, reserveFieldId } from '../fields/change-fields';
import { findFreeName } from '../fields/field-lists';
import { findStoredKeyError, resolveKey } from '../rows/dataset-key';
import { applyDatasetChanges, type DatasetChanges, findDataset, type StoredDataset } from '../stored-dataset';
import { linkDataset } from './linked-dataset';
import { checkLookupChain, readDatasets } from './lookup-graph';

type SaveInput = ParsedInput<'saveLookup'>;

/** Leaves at least half of a field's name beside the dataset's. */
const MAX_QUALIFIER_LENGTH = 16;

/** The caller cannot tell a missing dataset from one of another workspace. */
function requireSource(
  source: StoredDataset | null | undefined,
  { workspaceId }: StoredDataset,
): StoredDataset {
  if (source?.workspaceId !== workspaceId || source.archivedAt !== null)
    throw new DomainError('datasetNotFound');
  return source;
}

function requireLookup({ lookups }: StoredDataset, lookupId: string): Lookup {
  const lookup = lookups.find(({ id }) => id === lookupId);
  if (!lookup) throw new DomainError('lookupNotFound');
  return lookup;
}

function upsertLookup({ lookups }: StoredDataset, lookup: Lookup): DatasetChanges {
  const index = lookups.findIndex(({ id }) => id === lookup.id);
  return { lookups: index === -1 ? [...lookups, lookup] : lookups.with(index, lookup) };
}

/** `lookup` with a further field for each of `sourceFields` that it lacks. */
function addFields(
  dataset: StoredDataset,
  lookup: Lookup,
  sourceFields: DatasetField[],
  sourceName: string,
): Lookup {
  const fields = [...lookup.fields];
  const qualifier = sourceName.slice(0, MAX_QUALIFIER_LENGTH).toWellFormed().trim();
  for (const { id: sourceFieldId, name: sourceFieldName, type } of sourceFields) {
    if (fields.some((field) => field.sourceFieldId === sourceFieldId)) continue;
    const current = applyDatasetChanges(dataset, upsertLookup(dataset, { ...lookup, fields }));
    const name = findFreeName(current, sourceFieldName, qualifier);
    fields.push({ id: reserveFieldId(current, name), name, type, sourceFieldId });
  }
  return { ...lookup, fields };
}

async function planLookup(dataset: StoredDataset, input: SaveInput): Promise<DatasetChanges> {
  const { dataset: source } = await linkDataset(
    requireSource(await findDataset(input.lookupDatasetId), dataset),
  );
  const matchFieldId = requireDatasetField(dataset, input.field).id;
  const ofSource = dataset.lookups.filter(({ datasetId }) => datasetId === source.id);
  const replaced = input.lookupId
    ? requireLookup({ ...dataset, lookups: ofSource }, input.lookupId)
    : ofSource.find((lookup) => lookup.matchFieldId === matchFieldId);
  if (!replaced && dataset.lookups.length >= MAX_LOOKUPS_PER_DATASET) {
    throw new DomainError('lookupLimit', { limit: MAX_LOOKUPS_PER_DATASET });
  }
  const sourceFields = input.fields.map((name) => requireDatasetField(source, name));
  // A removed field breaks its widgets for good, so only a caller who names the lookup removes any.
  const keptSourceFields = input.lookupId ? sourceFields : listFields(source);
  const lookup = {
    id: replaced?.id ?? randomUUID(),
    matchFieldId,
    datasetId: source.id,
    keyFieldId: resolveKey(source, [input.lookupField])[0]!,
    fields:
      replaced?.fields.filter(({ sourceFieldId }) => findFieldById(keptSourceFields, sourceFieldId)) ?? [],
  };
  return upsertLookup(dataset, addFields(dataset, lookup, sourceFields, source.name));
}

/** Makes `lookupField` the key of `source` if that has none, and throws if it has another. */
async function ensureKey(
  transaction: Transaction,
  source: StoredDataset,
  lookupField: string,
  userId: string,
): Promise<void> {
  const key = resolveKey(source, [lookupField]);
  if (source.key.length === 1 && source.key[0] === key[0]) return;
  if (source.key.length > 0) {
    const keyNames = getKeyFields(source).map(({ name }) => name);
    throw new DomainError('lookupFieldNotKey', { dataset: source.name, key: keyNames.join(' + ') });
  }
  const member = await requireMember(source.workspaceId, userId, 'build', transaction);
  if (!canModify(member, source)) throw new DomainError('lookupNeedsKey', { dataset: source.name });
  const error = await findStoredKeyError({ ...source, key });
  if (error) throw error;
  writeNextVersion(transaction, source, { key });
}

export function saveLookup(input: SaveInput, { userId }: Caller): Promise<void> {
  return changeFields(
    input.datasetId,
    userId,
    (dataset) => planLookup(dataset, input),
    async (transaction, dataset) => {
      const source = requireSource((await readDatasets(transaction, [input.lookupDatasetId]))[0], dataset);
      await checkLookupChain(transaction, dataset, source);
      await ensureKey(transaction, source, input.lookupField, userId);
    },
  );
}

export function removeLookup(
  { datasetId, lookupId }: ParsedInput<'removeLookup'>,
  { userId }: Caller,
): Promise<void> {
  return changeFields(datasetId, userId, (dataset) => {
    const removed = requireLookup(dataset, lookupId);
    return { lookups: dataset.lookups.filter((lookup) => lookup !== removed) };
  });
}
