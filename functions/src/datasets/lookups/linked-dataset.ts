import { listFields } from '@core/datasets/datasets';
import { listLookupDatasetIds, MAX_LOOKUP_DEPTH } from '@core/datasets/lookups';

import { dropBrokenFields, resolveLookup } from '../fields/derived-fields';
import { applyDatasetChanges, findDataset, type StoredDataset } from '../stored-dataset';

/** A dataset together with those that it looks up. */
export interface LinkedDataset {
  /** A field whose source is gone counts as deleted here, until that source is restored. Never store it. */
  dataset: StoredDataset;
  /** By dataset id. Archived datasets are included, and supply no fields. */
  sources: ReadonlyMap<string, LinkedDataset>;
}

function resolveLookups(dataset: StoredDataset, sources: LinkedDataset['sources']): StoredDataset {
  const lookups = dataset.lookups.map((lookup) => {
    const source = sources.get(lookup.datasetId)?.dataset;
    return resolveLookup(lookup, source?.archivedAt === null ? listFields(source) : []);
  });
  return dropBrokenFields(applyDatasetChanges(dataset, { lookups }));
}

/** Reads the datasets that `dataset` looks up, and theirs. */
export async function linkDataset(
  dataset: StoredDataset,
  readDataset: (datasetId: string) => Promise<StoredDataset | null> = findDataset,
  depth = 0,
): Promise<LinkedDataset> {
  const sources = new Map<string, LinkedDataset>();
  if (dataset.lookups.length === 0) return { dataset, sources };
  // `saveLookup` allows no cycle, but documents that are read one after another may still show one.
  const sourceIds = depth < MAX_LOOKUP_DEPTH ? listLookupDatasetIds(dataset) : [];
  await Promise.all(
    sourceIds.map(async (id) => {
      const source = await readDataset(id);
      if (source?.workspaceId === dataset.workspaceId)
        sources.set(id, await linkDataset(source, readDataset, depth + 1));
    }),
  );
  return { dataset: resolveLookups(dataset, sources), sources };
}

/** The version of every dataset that `linked` looks up, directly or through another, by dataset id. */
export function getLookupVersions({ sources }: LinkedDataset): Record<string, number> {
  const versions: Record<string, number> = {};
  for (const [id, source] of sources)
    Object.assign(versions, { [id]: source.dataset.version }, getLookupVersions(source));
  return versions;
}
