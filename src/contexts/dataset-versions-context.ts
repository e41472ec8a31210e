import { createContext } from 'react';

/** The version of each dataset of the open workspace, by id. Undefined until the first answer. */
export const DatasetVersionsContext = createContext<ReadonlyMap<string, number> | undefined>(new Map());
