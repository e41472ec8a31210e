import {
  countImageParts,
  formatImageUrl,
  getImagePartPaths,
  type ImagePart,
  MAX_IMAGE_PARTS,
  parseImageUrl,
} from '@core/dashboards/dashboard-images';
import { DomainError } from '@core/errors/domain-error';
import { doc, getDocFromServer } from 'firebase/firestore';

import { callServer } from '@/lib/call-server';
import { createDocumentId, getFirebase } from '@/lib/firebase';
import { sendWithRetries } from '@/lib/send-with-retries';
import { runWithTimeout } from '@/lib/timeout';

/** One part is 900 kB on the wire, which a slow mobile connection does not carry within the default timeout. */
const PART_TIMEOUT_MS = 60_000;

/** The base64 content of the images that were picked in an open editor, by image URL. */
const stagedImages = new Map<string, string>();

/** Holds `base64` in memory, and returns the URL under which a save of the dashboard will store it. */
export function stageImage(dashboardId: string, base64: string): string {
  const partCount = countImageParts(base64);
  if (partCount > MAX_IMAGE_PARTS) throw new DomainError('imageTooLarge');
  const imageUrl = formatImageUrl({ dashboardId, imageId: createDocumentId(), partCount });
  stagedImages.set(imageUrl, base64);
  return imageUrl;
}

export function releaseStagedImages(dashboardId: string): void {
  for (const imageUrl of stagedImages.keys()) {
    if (parseImageUrl(imageUrl)?.dashboardId === dashboardId) stagedImages.delete(imageUrl);
  }
}

async function downloadImagePart(path: string): Promise<string> {
  const base64: unknown = (await getDocFromServer(doc(getFirebase().firestore, path))).get('base64');
  if (typeof base64 !== 'string') throw new DomainError('imageNotFound');
  return base64;
}

/** In sequence, so that the timeout detects a stalled download and other reads can pass between the parts. */
async function downloadImageParts(paths: string[]): Promise<string> {
  let base64 = '';
  for (const path of paths) base64 += await runWithTimeout(() => downloadImagePart(path), PART_TIMEOUT_MS);
  return base64;
}

/** The content of a staged or stored image, in base64. */
export async function readImage(imageUrl: string | null): Promise<string> {
  const location = parseImageUrl(imageUrl);
  if (!location) throw new DomainError('imageNotFound');
  const staged = stagedImages.get(formatImageUrl(location));
  return staged ?? downloadImageParts(getImagePartPaths(location));
}

export function uploadImagePart(dashboardId: string, part: ImagePart): Promise<void> {
  return sendWithRetries(() =>
    callServer('saveImagePart', { dashboardId, part }, { timeoutMs: PART_TIMEOUT_MS }),
  );
}
