import { Timestamp, type Transaction } from 'firebase/firestore';

import { type Bookmark, bookmarkSchema, getBookmarkId } from '@/schemas/bookmarks';
import { DomainError } from '@core/errors/domain-error';
import { MAX_BOOKMARKS_PER_DASHBOARD } from '@core/common/limits';

import { commitWrite } from '@/lib/commit-write';
import { getDocumentRef } from '@/lib/firebase';

const newBookmarkSchema = bookmarkSchema.omit({ id: true });
export type NewBookmark = Omit<Bookmark, 'id'>;

/** Stores `bookmark` in a free slot. The slots of `knownIds` are tried last. */
export function createBookmark(bookmark: NewBookmark, knownIds: readonly string[]): Promise<void> {
  const slotIds = Array.from({ length: MAX_BOOKMARKS_PER_DASHBOARD }, (_, slot) =>
    getBookmarkId(bookmark.dashboardId, bookmark.userId, slot),
  );
  const candidateIds = [...slotIds.filter((id) => !knownIds.includes(id)), ...knownIds];
  return commitWrite(async (transaction) => {
    for (const id of candidateIds) {
      // Another device may have taken or freed a slot since this one last heard of it.
      const snapshot = await transaction.get(getDocumentRef('bookmarks', id));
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
async function requireBookmarkRef(transaction: Transaction, bookmark: Bookmark) {
  const snapshot = await transaction.get(getDocumentRef('bookmarks', bookmark.id));
  if (snapshot.get('key') !== bookmark.key) throw new DomainError('bookmarkNotFound');
  return snapshot.ref;
}

export function renameBookmark(bookmark: Bookmark, name: string): Promise<void> {
  return commitWrite(async (transaction) => {
    transaction.update(await requireBookmarkRef(transaction, bookmark), { name });
  });
}

export function deleteBookmark(bookmark: Bookmark): Promise<void> {
  return commitWrite(async (transaction) => {
    transaction.delete(await requireBookmarkRef(transaction, bookmark));
  });
}
