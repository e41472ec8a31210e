import { describe, expect, it } from 'vitest';

import { clampToEdges, fitSize, scaleAboutPoint } from '@/components/images/zoom-geometry';

const VIEWPORT = { width: 400, height: 800 };
const IMAGE = { width: 400, height: 200 };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

describe('fitSize', () => {
  it.each([
    [2, IMAGE],
    [0.25, { width: 200, height: 800 }],
  ])('fits the aspect ratio %d', (aspectRatio, expected) => {
    expect(fitSize(aspectRatio, VIEWPORT)).toEqual(expected);
  });
});

describe('scaleAboutPoint', () => {
  it('keeps the image point under the fingers in place', () => {
    const { scale, x, y } = scaleAboutPoint(UNZOOMED, 3, { x: 100, y: -40 });
    expect([x + 100 * scale, y - 40 * scale]).toEqual([100, -40]);
  });

  it('neither grows nor drifts beyond 5×', () => {
    const zoom = { scale: 5, x: 30, y: 10 };
    expect(scaleAboutPoint(zoom, 2, { x: 100, y: 100 })).toEqual(zoom);
  });

  it('does not shrink below 1×', () => {
    expect(scaleAboutPoint(UNZOOMED, 0.5, { x: 0, y: 0 }).scale).toBe(1);
  });
});

describe('clampToEdges', () => {
  const clamped = clampToEdges({ scale: 2, x: 900, y: 900 }, IMAGE, VIEWPORT);

  it("stops where the image's edge meets the viewport's", () => {
    expect(clamped.x).toBe(200);
  });

  it('centres the image along an axis that it does not fill', () => {
    expect(clamped.y).toBe(0);
  });
});
