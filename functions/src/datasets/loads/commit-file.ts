import type { LoadResult } from '@core/api/datasets';
import type { ReadOptions } from '@core/datasets/file-reading';

import { commitLoad, type LoadRequest } from './commit-load';
import type { LoadTarget } from './load-target';

export async function commitFile(
  target: LoadTarget,
  { bytes, contentType, options }: { bytes: Buffer; contentType: string; options: ReadOptions },
  request: Omit<LoadRequest, 'rows'>,
): Promise<LoadResult> {
  // Imported on use, which keeps the file parsers out of every other function's cold start.
  const { readTable } = await import('../files/read-table');
  const { dataset, timeZone } = target;
  const rows = await readTable(bytes, { contentType, fields: dataset.fields, timeZone, options });
  return commitLoad(target, { ...request, rows, overlap: options.overlap });
}
