import type { CalculatedField } from '@core/datasets/datasets';
import type { Field } from '@core/datasets/fields';
import type { EpochDay } from '@core/time/calendar';
import { getCalendar } from '@core/time/time-zone';
import { type Workspace, workspaceSchema } from '@core/workspaces/workspaces';

import { compileCalculatedField } from '../datasets/fields/derived-fields';
import { getLookupVersions, type LinkedDataset } from '../datasets/lookups/linked-dataset';
import type { StoredDataset } from '../datasets/stored-dataset';
import { calculateColumn } from '../engine/formulas/formula-columns';
import { containsCall, parseFormula } from '../engine/formulas/syntax';
import type { Steps } from '../engine/steps';
import type { Column, Table } from '../engine/table';
import { createSharedCache } from '../memory/shared-cache';
import { parseDocument } from '../platform/firebase';
import { getWorkspaceRef } from '../platform/membership';

/** By dataset version, because a workspace keeps its time zone for as long as it has rows. */
const workspaces = createSharedCache<Workspace>();

async function readToday({ id, version, workspaceId }: StoredDataset): Promise<EpochDay> {
  const workspace = await workspaces.getOrLoad(`${id}/${version}`, async () =>
    parseDocument(workspaceSchema, await getWorkspaceRef(workspaceId).get()),
  );
  return getCalendar(workspace, Date.now()).today;
}

/** The fields that `field` is calculated from, and how. Its column replaces those of earlier versions and days. */
export async function prepareCalculation(
  linked: LinkedDataset,
  field: CalculatedField,
): Promise<{ inputs: Field[]; computeColumn: (table: Table) => Steps<Column> }> {
  const { dataset } = linked;
  const today = containsCall(parseFormula(field.formula), ['today']) ? await readToday(dataset) : undefined;
  const formula = compileCalculatedField(dataset, field, today);
  const owner = {
    id: `${dataset.id}/${field.id}`,
    version: JSON.stringify([dataset.version, getLookupVersions(linked), today]),
  };
  return { inputs: formula.inputs, computeColumn: (table) => calculateColumn(table, formula, owner) };
}
