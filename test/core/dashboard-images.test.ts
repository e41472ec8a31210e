import { formatImageUrl, parseImageUrl, splitImage } from '@core/dashboards/dashboard-images';
import { describe, expect, it } from 'vitest';

describe('parseImageUrl', () => {
  it('inverts formatImageUrl', () => {
    const location = { dashboardId: 'sales', imageId: 'a-1', partCount: 3 };
    expect(parseImageUrl(formatImageUrl(location))).toEqual(location);
  });

  it.each([null, 'https://example.com/photo.jpg', 'dashboards/a/images/../b?parts=1'])(
    'rejects %s',
    (imageUrl) => {
      expect(parseImageUrl(imageUrl)).toBeNull();
    },
  );
});

describe('splitImage', () => {
  const image = Buffer.alloc(1_500_000, 'pattern').toString('base64');
  const parts = splitImage('photo', image).map(({ base64 }) => base64);

  it('keeps every part below the document size limit', () => {
    expect(parts.map((base64) => base64.length)).toEqual([900_000, 900_000, 200_000]);
  });

  it('gives parts that concatenate to the image', () => {
    expect(parts.join('')).toBe(image);
  });
});
