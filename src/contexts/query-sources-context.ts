import type { Dashboard } from '@core/dashboards/dashboards';
import { createContext } from 'react';

/** What the answers of `aggregate` depend on in the active workspace. A change repeats the affected queries. */
export interface QuerySources {
  /** By dataset id. */
  datasetVersions: ReadonlyMap<string, number>;
  /** By dataset id: the datasets that it looks up directly. */
  lookupDatasetIds: ReadonlyMap<string, readonly string[]>;
  /** They decide which fields and rows a viewer's queries cover. */
  publishedDashboards: readonly Dashboard[];
}

/** Undefined until the device cache or the server has supplied the sources. */
export const QuerySourcesContext = createContext<QuerySources | undefined>(undefined);
