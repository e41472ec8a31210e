import type { Query } from 'firebase-admin/firestore';

import { getDatabase } from './firebase';

const PAGE_SIZE = 400;

/** Deletes every document that `query` matches, but not their subcollections. */
export async function deleteDocuments(query: Query): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = getDatabase().batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.commit();
  }
}
