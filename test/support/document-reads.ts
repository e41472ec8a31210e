import { mock } from 'node:test';

import { sum } from 'd3-array';
import { DocumentReference, Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

/**
 * The reads that Firestore bills this process during `action`. A query is billed by its documents, and an aggregation
 * of up to 1,000 as one. `DocumentReference.get` calls `getAll`.
 */
export async function countDocumentReads(action: () => Promise<unknown>): Promise<number> {
  const getAll = mock.method(Firestore.prototype, 'getAll');
  const runQuery = mock.method(Query.prototype, 'get');
  const readInTransaction = mock.method(Transaction.prototype, 'get');
  const runAggregation = mock.method(Query.prototype, 'aggregate');
  await action().finally(() => mock.reset());

  const refs = getAll.mock.calls
    .flatMap((call) => call.arguments)
    .filter((parameter) => parameter instanceof DocumentReference);
  const results: unknown[] = await Promise.all(
    [...runQuery.mock.calls, ...readInTransaction.mock.calls].map(({ result }) => Promise.resolve(result)),
  );
  const queryReadCount = sum(results, (result) =>
    result instanceof QuerySnapshot ? Math.max(1, result.size) : 1,
  );
  return refs.length + runAggregation.mock.callCount() + queryReadCount;
}
