import DataLoader from 'dataloader';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import { getDatabase } from './firebase';

const loader = new DataLoader<DocumentReference, DocumentSnapshot>((refs) => getDatabase().getAll(...refs), {
  cache: false,
});

/** As `ref.get()`, but reads that start together share one request, which costs more CPU time than a document does. */
export function readBatched(ref: DocumentReference): Promise<DocumentSnapshot> {
  return loader.load(ref);
}
