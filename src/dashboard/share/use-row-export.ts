import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';

import type { QueryRequest } from '@core/api/queries';
import { MAX_REQUESTS_PER_CALL, ROWS_PER_PAGE } from '@core/common/limits';

import { showToast } from '@/lib/toast';
import { queryDataset } from '@/services/dataset-queries';

import { createCsvFile } from './csv';
import { useShare } from './use-share';

/** As many pages as one call answers. */
export const MAX_EXPORTED_ROWS = MAX_REQUESTS_PER_CALL * ROWS_PER_PAGE;

type PagedRequest = QueryRequest<'widget' | 'rows'>;

async function fetchRows(request: PagedRequest) {
  const fetchPage = async (pageIndex: number) => {
    const result = await queryDataset<'widget' | 'rows'>({ ...request, pageIndex });
    const table = 'table' in result ? result.table : undefined;
    if (!table) throw new Error(`The result of a "${request.kind}" export request has no table`);
    return { ...result, table };
  };
  const firstPage = await fetchPage(0);
  const { rowCount, datasetVersion, table } = firstPage;
  const pageCount = Math.ceil(Math.min(rowCount, MAX_EXPORTED_ROWS) / ROWS_PER_PAGE);
  const pages = [firstPage, ...(await Promise.all(range(1, pageCount).map(fetchPage)))];
  if (pages.some((page) => page.datasetVersion !== datasetVersion)) {
    throw new Error(`datasetVersion changed from ${datasetVersion} between the pages of an export`);
  }
  return { rowCount, columns: table.columns, rows: pages.flatMap((page) => page.table.rows) };
}

/** Shares the rows of a table widget or of See rows as CSV, and says so if there are more than the file holds. */
export function useRowExport() {
  const { t } = useTranslation('analysis');
  return useShare(async ({ title, request }: { title: string; request: PagedRequest }) => {
    const { rowCount, ...table } = await fetchRows(request);
    if (rowCount <= MAX_EXPORTED_ROWS) return createCsvFile(title, table);
    const counts = { limit: MAX_EXPORTED_ROWS, rowCount };
    showToast(t('share.rowLimit', counts), { tone: 'info' });
    return createCsvFile(t('share.truncatedTitle', { title, ...counts }), table);
  });
}
