import { z } from 'zod';

import { idSchema } from '../common/primitives';

/** Below Firestore's 1 MiB per document. */
const IMAGE_PART_BASE64_LENGTH = 900_000;
export const MAX_IMAGE_PARTS = 8;

/**
 * `dashboards/{dashboardId}/images/{imageId}_{partIndex}`. The content is text, not `Bytes`: Firestore's React
 * Native build decodes those with one function argument per byte, which overflows Hermes's stack near 128 kB.
 */
export const imagePartSchema = z
  .object({
    imageId: idSchema,
    partIndex: z.int().min(0),
    partCount: z.int().min(1).max(MAX_IMAGE_PARTS),
    base64: z.string().min(1).max(IMAGE_PART_BASE64_LENGTH),
  })
  .refine((part) => part.partIndex < part.partCount, 'partIndex must be less than partCount');
export type ImagePart = z.infer<typeof imagePartSchema>;

/** Stored content never changes: replacing a picture creates a new `imageId`. */
export interface ImageLocation {
  dashboardId: string;
  imageId: string;
  partCount: number;
}

const IMAGE_URL_PATTERN = /^dashboards\/([\w-]+)\/images\/([\w-]+)\?parts=([1-9])$/;

export function formatImageUrl({ dashboardId, imageId, partCount }: ImageLocation): string {
  return `dashboards/${dashboardId}/images/${imageId}?parts=${partCount}`;
}

/** Null for any other address, so that a widget cannot make the app contact an outside host. */
export function parseImageUrl(imageUrl: string | null): ImageLocation | null {
  const [, dashboardId, imageId, partCount] = IMAGE_URL_PATTERN.exec(imageUrl ?? '') ?? [];
  return dashboardId && imageId ? { dashboardId, imageId, partCount: Number(partCount) } : null;
}

export function getImagePartPath(dashboardId: string, imageId: string, partIndex: number): string {
  return `dashboards/${dashboardId}/images/${imageId}_${partIndex}`;
}

export function getImagePartPaths({ dashboardId, imageId, partCount }: ImageLocation): string[] {
  return Array.from({ length: partCount }, (_, partIndex) =>
    getImagePartPath(dashboardId, imageId, partIndex),
  );
}

export function countImageParts(base64: string): number {
  return Math.ceil(base64.length / IMAGE_PART_BASE64_LENGTH);
}

export function splitImage(imageId: string, base64: string): ImagePart[] {
  const partCount = countImageParts(base64);
  return Array.from({ length: partCount }, (_, partIndex) => ({
    imageId,
    partIndex,
    partCount,
    base64: base64.slice(partIndex * IMAGE_PART_BASE64_LENGTH, (partIndex + 1) * IMAGE_PART_BASE64_LENGTH),
  }));
}
