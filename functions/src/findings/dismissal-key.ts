import { computeDigest } from '../platform/digest';

const KEY_LENGTH = 16;

/** A digest, so that the member's document holds no name or value of the data. */
export function createDismissalKey(...parts: (string | number)[]): string {
  return computeDigest(JSON.stringify(parts)).slice(0, KEY_LENGTH);
}
