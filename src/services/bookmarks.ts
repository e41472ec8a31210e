import { sort } from 'd3-array';
import { Timestamp, type Transaction } from 'firebase/firestore';

import { MAX_BOOKMARKS_PER_DASHBOARD } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';

import { commitWrite } from '@/lib/commit-write';
import { getDocumentRef } from '@/lib/firebase';
import { type Bookmark, bookmarkSchema, getBookmarkId } from '@/schemas/bookmarks';

const newBookmarkSchema = bookmarkSchema.omit({ id: true });
export type NewBookmark = Omit<Bookmark, 'id'>;

/** The slot that is known to hold `bookmark`, then the slots believed to be free, then the rest. */
function listCandidateIds(bookmark: NewBookmark, knownBookmarks: readonly Bookmark[]): string[] {
  const keysById = new Map(knownBookmarks.map(({ id, key }) => [id, key]));
  const slotIds = Array.from({ length: MAX_BOOKMARKS_PER_DASHBOARD }, (_, slot) =>
    getBookmarkId(bookmark.dashboardId, bookmark.userId, slot),
  );
  return sort(
    slotIds,
    (id) => keysById.get(id) !== bookmark.key,
    (id) => keysById.has(id),
  );
}

/** Stores `bookmark` in a free slot. Repeating the call with the same `key` stores nothing more. */
export function createBookmark(bookmark: NewBookmark, knownBookmarks: readonly Bookmark[]): Promise<void> {
  return commitWrite(async (transaction) => {
    for (const id of listCandidateIds(bookmark, knownBookmarks)) {
      // Another device may have taken or freed a slot since this one last heard of it.
      const snapshot = await transaction.get(getDocumentRef('bookmarks', id));
      if (snapshot.get('key') === bookmark.key) return;
      if (snapshot.data()) continue;
      transaction.set(snapshot.ref, {
        ...newBookmarkSchema.parse(bookmark),
        createdAt: Timestamp.fromMillis(bookmark.createdAt),
      });
      return;
    }
    throw new DomainError('tooManyBookmarks', { limit: MAX_BOOKMARKS_PER_DASHBOARD });
  });
}

/** A slot is reused after a deletion, so only the key shows that it still holds `bookmark`. */
async function findBookmarkRef(transaction: Transaction, bookmark: Bookmark) {
  const snapshot = await transaction.get(getDocumentRef('bookmarks', bookmark.id));
  return snapshot.get('key') === bookmark.key ? snapshot.ref : null;
}

export function renameBookmark(bookmark: Bookmark, name: string): Promise<void> {
  return commitWrite(async (transaction) => {
    const bookmarkRef = await findBookmarkRef(transaction, bookmark);
    if (!bookmarkRef) throw new DomainError('bookmarkNotFound');
    transaction.update(bookmarkRef, { name });
  });
}

/** Succeeds if `bookmark` was already deleted. */
export function deleteBookmark(bookmark: Bookmark): Promise<void> {
  return commitWrite(async (transaction) => {
    const bookmarkRef = await findBookmarkRef(transaction, bookmark);
    if (bookmarkRef) transaction.delete(bookmarkRef);
  });
}
