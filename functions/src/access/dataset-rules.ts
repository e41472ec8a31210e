import { isDeepStrictEqual } from 'node:util';

import { EVERYONE } from '@core/access/groups';
import { findLimitingRules, type RowRule, usesOwnEmail } from '@core/access/row-rules';
import { ACCESS_CALLABLES } from '@core/api/access';
import type { CallableOutput, ParsedInput } from '@core/api/callables';
import { MEBIBYTE } from '@core/common/limits';
import { createIdMapper } from '@core/datasets/field-references';
import { DomainError } from '@core/errors/domain-error';
import type { Filter } from '@core/queries/filters';
import type { Calendar } from '@core/time/calendar';
import { getCalendar } from '@core/time/time-zone';
import { memberSchema, workspaceSchema } from '@core/workspaces/workspaces';

import { changeDataset, requireModifiableDataset } from '../datasets/dataset-access';
import { linkDataset } from '../datasets/lookups/linked-dataset';
import type { StoredDataset } from '../datasets/stored-dataset';
import { compileFilter } from '../engine/predicates';
import { requireGroups, writeAccessChange } from '../groups/group-documents';
import type { Caller } from '../platform/callable';
import { parseDocument } from '../platform/firebase';
import { getWorkspaceRef } from '../platform/membership';
import { createTableProvider, type TableProvider } from '../queries/table-provider';
import { queryByWorkspace } from '../workspaces/member-documents';
import { enableAccessLimits } from './enable-access-limits';
import { listUnusableFields } from './row-access';

/** The rules are part of the dataset's document, which every query reads and which holds 1 MiB. */
const MAX_RULE_BYTES = MEBIBYTE / 4;

/** With its field's id and type, so that it follows a rename but stops applying after a deletion or retype. */
function toStoredFilter(filter: Filter, { fields, renames }: TableProvider, calendar: Calendar): Filter {
  const { op, values, relative, exclude } = filter;
  const predicate = compileFilter(filter, fields, calendar);
  if (!predicate || (usesOwnEmail(filter) && predicate.op !== 'in')) {
    throw new DomainError('ruleNotApplicable', { field: filter.field });
  }
  const { name, type } = predicate.field;
  return {
    field: createIdMapper(renames)(name),
    type,
    op,
    values,
    ...(relative && { relative }),
    ...(exclude && { exclude }),
  };
}

async function toStoredRules(rules: readonly RowRule[], dataset: StoredDataset): Promise<RowRule[]> {
  if (Buffer.byteLength(JSON.stringify(rules)) > MAX_RULE_BYTES) throw new DomainError('rulesTooLarge');
  const provider = createTableProvider(await linkDataset(dataset));
  const workspace = parseDocument(workspaceSchema, await getWorkspaceRef(dataset.workspaceId).get());
  const calendar = getCalendar(workspace, Date.now());
  return rules.map(({ groupId, filters }) => ({
    groupId,
    filters: filters.map((filter) => toStoredFilter(filter, provider, calendar)),
  }));
}

export async function setDatasetAccess(
  { datasetId, rules }: ParsedInput<'setDatasetAccess'>,
  { userId }: Caller,
): Promise<void> {
  const { workspaceId } = await requireModifiableDataset(datasetId, userId);
  if (rules) await enableAccessLimits(workspaceId);
  await changeDataset(datasetId, userId, async (dataset, transaction) => {
    const rowRules = rules && (await toStoredRules(rules, dataset));
    const groupIds = rules?.map(({ groupId }) => groupId).filter((id) => id !== EVERYONE) ?? [];
    await requireGroups(transaction, workspaceId, groupIds);

    const { docs } = await transaction.get(queryByWorkspace('members', workspaceId));
    for (const member of docs.map((snapshot) => parseDocument(memberSchema, snapshot))) {
      const nextRules = findLimitingRules(member, { ...dataset, rowRules });
      if (!isDeepStrictEqual(findLimitingRules(member, dataset), nextRules))
        writeAccessChange(transaction, member);
    }
    return { rowRules };
  });
}

export async function listDatasetMembers(
  { datasetId }: ParsedInput<'listDatasetMembers'>,
  { userId }: Caller,
): Promise<CallableOutput<'listDatasetMembers'>> {
  const linked = await linkDataset(await requireModifiableDataset(datasetId, userId));
  const { docs } = await queryByWorkspace('members', linked.dataset.workspaceId).get();
  const members = docs.map((snapshot) => {
    const member = parseDocument(memberSchema, snapshot);
    const unusableFields = listUnusableFields(linked, member);
    return { ...member, ...(unusableFields.length > 0 && { unusableFields }) };
  });
  return ACCESS_CALLABLES.listDatasetMembers.output.parse({ members });
}
