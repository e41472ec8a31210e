import { LOOPBACK_HOST } from '@dev/stack/addresses';
import { PORTS } from '@dev/stack/environment';
import { getDatabase } from '@server/platform/firebase';
import { Timestamp } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  where,
} from 'firebase/firestore/lite';
import { expect } from 'vitest';

function reviveValue(_key, value) {
  if (value?.$base64 !== undefined) return Buffer.from(value.$base64, 'base64');
  return value?.$epochMs === undefined ? value : Timestamp.fromMillis(value.$epochMs);
}

export async function restoreDocuments(documentsByPath) {
  const batch = getDatabase().batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(getDatabase().doc(path), JSON.parse(JSON.stringify(data), reviveValue));
  }
  await batch.commit();
}

/** Reads as the app does: under the security rules, and through a document's schema. */
export function createAppReader(userId) {
  const firestore = getFirestore(initializeApp({ projectId: getDatabase().projectId }, userId));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, {
    mockUserToken: { sub: userId, email_verified: true },
  });
  const parseSnapshot = (schema, snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id });
  return {
    readDocument: async (schema, path) => parseSnapshot(schema, await getDoc(doc(firestore, path))),
    async readList(schema, collectionPath, valuesByField) {
      const constraints = Object.entries(valuesByField).map(([field, value]) => where(field, '==', value));
      const { docs } = await getDocs(query(collection(firestore, collectionPath), ...constraints));
      return docs.map((snapshot) => parseSnapshot(schema, snapshot));
    },
  };
}

/** The values of a result that no release may change. Comparisons and empty periods follow each release's rules. */
export function extractValues({ total, rowCount, notApplied, groups, split, table }) {
  if (table) return { rowCount, notApplied, rows: table.rows };
  return {
    total,
    rowCount,
    notApplied,
    groups: groups
      .filter((group) => group.rowCount > 0)
      .map((group) => [group.label, group.value, group.rowCount]),
    series: split?.series.map(({ label, values }) => [label, ...values]),
  };
}

/** Lets each number in `values` differ in its last bits, which depend on the order of a division. */
export function allowRounding(values) {
  return JSON.parse(JSON.stringify(values), (_key, value) =>
    typeof value === 'number' ? expect.closeTo(value, 9) : value,
  );
}
