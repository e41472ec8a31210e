import type { z } from 'zod';

import type { globalFilterSchema } from '@/schemas/global-filter';
import { getMemberId } from '@core/workspaces/workspaces';

import { commitWrite } from '@/lib/commit-write';
import { getDocumentRef } from '@/lib/firebase';

let lastWrite = Promise.resolve();

/** Writes run one at a time, because concurrent transactions may commit in any order. */
export function saveGlobalFilter(globalFilter: z.infer<typeof globalFilterSchema>): Promise<void> {
  const id = getMemberId(globalFilter.workspaceId, globalFilter.userId);
  const write = () =>
    commitWrite((transaction) => {
      transaction.set(getDocumentRef('globalFilters', id), globalFilter);
    });
  lastWrite = lastWrite.then(write, write);
  return lastWrite;
}
