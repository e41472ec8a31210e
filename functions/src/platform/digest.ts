import { hash } from 'node:crypto';

/** SHA-256 in base64url, which is also a valid document id. */
export function computeDigest(content: string | Buffer): string {
  return hash('sha256', content, 'base64url');
}
