import type { ReadState } from '@/lib/read-state';
import { readImage } from '@/services/images';

import { useCachedFile } from './use-cached-file';

/** A local URI for a widget's `imageUrl` or a dashboard's `thumbnailUrl`. Once shown, it also opens offline. */
export function useStoredImage(imageUrl: string | null): ReadState<string> {
  return useCachedFile(imageUrl, async () => ({ base64: await readImage(imageUrl), mimeType: 'image/webp' }));
}
