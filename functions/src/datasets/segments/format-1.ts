import { buildTextColumn } from '../../engine/build-column';
import type { TextColumn } from '../../engine/table';
import { getLoadCollection } from '../stored-dataset';
import type { Run } from './manifest';

/** Format 1 stored no column of batch ids. Its load history records which positions each load filled. */
export async function readFormat1BatchIds(
  datasetId: string,
  rowCount: number,
  { lineageId, firstPosition }: NonNullable<Run['format1']>,
): Promise<TextColumn> {
  const loads = await getLoadCollection(datasetId)
    .where('lineageId', '==', lineageId)
    .where('endPosition', '>', firstPosition)
    .where('endPosition', '<=', firstPosition + rowCount)
    .get();
  const batchIds = new Array<string>(rowCount).fill('');
  for (const load of loads.docs) {
    const [start, end] = ['firstPosition', 'endPosition'].map(
      (name) => Number(load.get(name)) - firstPosition,
    );
    batchIds.fill(String(load.get('batchId')), start, end);
  }
  return buildTextColumn(batchIds);
}
