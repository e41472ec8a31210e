// A rule names fields, so a change of what those fields are changes who sees which rows.
import { isDeepStrictEqual } from 'node:util';

import { findLimitingRules, type RowRule } from '@core/access/row-rules';
import { listFields } from '@core/datasets/datasets';
import { listInputIds } from '@core/datasets/field-dependencies';
import { findFieldById, getBaseType } from '@core/datasets/fields';
import { memberSchema } from '@core/workspaces/workspaces';
import type { Transaction } from 'firebase-admin/firestore';

import { writeNextVersion } from '../datasets/dataset-access';
import { linkDataset, type LinkedDataset } from '../datasets/lookups/linked-dataset';
import { readAllDependentDatasets, readDatasets } from '../datasets/lookups/lookup-graph';
import { findDataset, type StoredDataset } from '../datasets/stored-dataset';
import { writeAccessChange } from '../groups/group-documents';
import { parseDocument } from '../platform/firebase';
import { queryByWorkspace } from '../workspaces/member-documents';

interface FieldDefinition {
  type: string;
  /** How a calculated or looked-up field gets its values. */
  derivation: unknown[];
}

interface RuleChanges {
  dataset: StoredDataset;
  redefinedRules: RowRule[];
  retypedRules: RowRule[];
}

/** By dataset and field id: the fields that `rule` tests, and all that those are derived from. */
function indexDefinitions(root: LinkedDataset, rule: RowRule): Map<string, FieldDefinition> {
  const definitions = new Map<string, FieldDefinition>();
  function addField(linked: LinkedDataset, fieldId: string): void {
    const { dataset, sources } = linked;
    const field = findFieldById(listFields(dataset), fieldId);
    const key = `${dataset.id}/${field?.id}`;
    if (!field || definitions.has(key)) return;
    const calculated = findFieldById(dataset.calculatedFields, fieldId);
    const inputIds = listInputIds(dataset, fieldId);
    definitions.set(key, {
      type: getBaseType(field.type),
      derivation: [inputIds, calculated?.formula, calculated?.valueGroups ?? null],
    });
    for (const inputId of inputIds) addField(linked, inputId);
    for (const { datasetId, keyFieldId, fields } of dataset.lookups) {
      const lookedUp = findFieldById(fields, fieldId);
      for (const id of lookedUp ? [keyFieldId, lookedUp.sourceFieldId] : [])
        addField(sources.get(datasetId)!, id);
    }
  }
  for (const { field } of rule.filters) addField(root, field);
  return definitions;
}

/** What becomes of the rules of `dataset` once it, or a dataset that it looks up, is `changed`. */
async function compareRules(dataset: StoredDataset, changed: StoredDataset): Promise<RuleChanges> {
  const readChangedDataset = async (id: string) => (id === changed.id ? changed : findDataset(id));
  const [previous, next] = await Promise.all([
    linkDataset(dataset),
    linkDataset(dataset.id === changed.id ? changed : dataset, readChangedDataset),
  ]);
  const changes: RuleChanges = { dataset, redefinedRules: [], retypedRules: [] };
  for (const rule of dataset.rowRules ?? []) {
    const [before, after] = [indexDefinitions(previous, rule), indexDefinitions(next, rule)];
    if (!isDeepStrictEqual(before, after)) changes.redefinedRules.push(rule);
    if ([...before].some(([key, { type }]) => type !== (after.get(key)?.type ?? type)))
      changes.retypedRules.push(rule);
  }
  return changes;
}

/**
 * Reads what changing `dataset` into `changed` does to row rules, and returns the function that writes the effects:
 * the members concerned drop their cached data, and a retype suspends the rules of datasets that look the field up.
 */
export async function prepareRuleUpdates(
  transaction: Transaction,
  dataset: StoredDataset,
  changed: StoredDataset,
): Promise<() => void> {
  const dependentIds = (await readAllDependentDatasets(dataset)).flatMap(({ id, rowRules }) =>
    rowRules ? id : [],
  );
  const dependents = await readDatasets(transaction, [...new Set(dependentIds)]);
  const ruledDatasets = [dataset, ...dependents].filter(({ rowRules }) => rowRules);
  const changes = await Promise.all(ruledDatasets.map((ruled) => compareRules(ruled, changed)));
  const snapshots = changes.some(({ redefinedRules }) => redefinedRules.length > 0)
    ? (await transaction.get(queryByWorkspace('members', dataset.workspaceId))).docs
    : [];
  const affectedMembers = snapshots
    .map((snapshot) => parseDocument(memberSchema, snapshot))
    .filter((member) =>
      changes.some(({ dataset: ruled, redefinedRules }) =>
        findLimitingRules(member, ruled)?.some((rule) => redefinedRules.includes(rule)),
      ),
    );

  return () => {
    for (const member of affectedMembers) writeAccessChange(transaction, member);
    for (const { dataset: ruled, retypedRules } of changes) {
      // `writeNextVersion` suspends the changed dataset's own rules.
      if (ruled === dataset || !ruled.rowRules || retypedRules.length === 0) continue;
      const rowRules = ruled.rowRules.map((rule) =>
        retypedRules.includes(rule) ? { ...rule, isSuspended: true } : rule,
      );
      writeNextVersion(transaction, ruled, { rowRules });
    }
  };
}
