import { create } from 'zustand';

import type { DataFile } from './data-files';

/** A file on its way to the import screen. It cannot be a route parameter, because those must be serializable. */
export const usePickedFileStore = create<{ file: DataFile | null }>(() => ({ file: null }));
