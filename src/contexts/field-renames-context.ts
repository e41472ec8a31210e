import type { RenamesByDataset } from '@core/datasets/field-references';
import { createContext, use } from 'react';

export const NO_RENAMES: RenamesByDataset = new Map();

export const FieldRenamesContext = createContext({
  renames: NO_RENAMES,
  portalDatasetIds: [] as readonly string[],
});

/** The active workspace's renamed fields, as far as the member may know them. */
export function useFieldRenames(): RenamesByDataset {
  return use(FieldRenamesContext).renames;
}

/** The datasets of the published dashboards, after whose fields the global filter is named. */
export function usePortalDatasetIds(): readonly string[] {
  return use(FieldRenamesContext).portalDatasetIds;
}
