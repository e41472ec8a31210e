import { formatImageUrl, parseImageUrl, splitImage } from '@core/dashboard-images';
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
  const image = Buffer.alloc(2_000_000, 'pattern');
  const parts = splitImage('photo', image.toString('base64')).map(({ base64 }) =>
    Buffer.from(base64, 'base64'),
  );

  it('keeps every part below the document size limit', () => {
    expect(parts.map((bytes) => bytes.length)).toEqual([900_000, 900_000, 200_000]);
  });

  it('gives parts whose base64 concatenates to the image', () => {
    const base64 = parts.map((bytes) => bytes.toString('base64')).join('');
    expect(Buffer.from(base64, 'base64').equals(image)).toBe(true);
  });
});
