import { useState } from 'react';
import { z } from 'zod';

import { readRowPage } from '@/services/datasets';
import { ROWS_PER_PAGE } from '@core/common/limits';
import { countRowDocuments, type Dataset, rowProgressSchema } from '@core/datasets/datasets';

import { useCachedRead } from './use-cached-read';
import { useLiveDocument } from './use-live-read';

const pageSchema = z.union([z.string(), z.number(), z.null()]).array().array();

/** Pages through the row documents, which the server writes some time after a load commits. */
export function useRowPreview(dataset: Dataset) {
  const progress = useLiveDocument({
    collection: `datasets/${dataset.id}/progress`,
    id: 'rows',
    schema: rowProgressSchema,
  });
  const syncedRowCount = Math.min(progress.data?.syncedRowCount ?? 0, dataset.rowCount);

  const [requestedPageIndex, setPageIndex] = useState(0);
  const lastPageIndex = Math.max(0, Math.ceil(syncedRowCount / ROWS_PER_PAGE) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);

  const page = useCachedRead({
    // Cells that were read for other fields must not be shown under these.
    key: ['dataset-rows', dataset.id, dataset.fields.map(({ id, type }) => [id, type]), pageIndex],
    // A replacement can end at the same row count, so every change of the progress document counts.
    revision: [dataset.version, progress.fetchedAt],
    read: () => readRowPage(dataset, pageIndex, syncedRowCount),
    schema: pageSchema,
    isEnabled: syncedRowCount > 0,
  });

  const hasProgress = progress.data !== undefined;
  return {
    page: hasProgress ? page : { ...progress, data: undefined },
    pageIndex,
    setPageIndex,
    syncedRowCount,
    isSyncing: hasProgress && syncedRowCount < countRowDocuments(dataset),
    hasFailed: progress.data?.hasFailed ?? false,
  };
}
