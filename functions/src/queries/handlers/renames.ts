import type { ParsedQueryRequest } from '@core/api/queries';
import type { FieldRename } from '@core/datasets/field-references';
import { getFieldKey } from '@core/datasets/fields';
import type { RenamesResult } from '@core/queries/results';
import { getWidgetFieldNames } from '@core/widgets/widget-fields';
import { group } from 'd3-array';

import type { DataSource } from '../data-source';
import type { QueryContext } from '../query-context';

/** A viewer learns the names of the open fields, and of those that the dashboard's widgets and defaults refer to. */
async function listKnownRenames({
  renames,
  canBuild,
  defaultFilters,
  getOpenFields,
  readWidgets,
}: DataSource): Promise<FieldRename[]> {
  if (canBuild) return renames;
  const [openFields, widgets] = await Promise.all([getOpenFields(), readWidgets()]);
  const knownKeys = new Set(
    [
      ...openFields.map(({ name }) => name),
      ...defaultFilters.map(({ field }) => field.name),
      ...widgets.flatMap(getWidgetFieldNames),
    ].map(getFieldKey),
  );
  return renames.filter(({ name }) => knownKeys.has(getFieldKey(name)));
}

export async function queryRenames(
  { workspaceId, datasetIds }: ParsedQueryRequest<'renames'>,
  context: QueryContext,
): Promise<RenamesResult> {
  const sources = await context.authorizeDatasets(workspaceId, datasetIds);
  const datasets = Array.from(group(sources, ({ stamp }) => stamp.datasetId).values(), async (ofDataset) => {
    const renames = (await Promise.all(ofDataset.map(listKnownRenames))).flat();
    return {
      ...ofDataset[0]!.stamp,
      renames: [...new Map(renames.map((rename) => [rename.id, rename])).values()],
    };
  });
  return { datasets: await Promise.all(datasets) };
}
