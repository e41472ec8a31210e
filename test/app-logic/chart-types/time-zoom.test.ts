import { ISO_CALENDAR, parseIsoDate } from '@core/time/calendar';
import { expect, it } from 'vitest';

import { scaleZoom, shiftZoom, toZoomFilter } from '@/dashboard/zoom/time-zoom';

const WHOLE = { from: parseIsoDate('2024-01-01'), to: parseIsoDate('2025-12-31'), grain: 'month' };

function zoomIn(scale, focusDate, minGrain = 'day') {
  return scaleZoom(
    { ...WHOLE, whole: WHOLE, field: 'day', minGrain },
    scale,
    parseIsoDate(focusDate),
    ISO_CALENDAR,
  );
}

it.each([
  [2, 'month'],
  [4, 'week'],
  [30, 'day'],
])('two years zoomed %i times are shown by %s', (scale, grain) => {
  expect(zoomIn(scale, '2025-01-01').grain).toBe(grain);
});

it('goes no finer than the data', () => {
  expect(zoomIn(30, '2025-01-01', 'month').grain).toBe('month');
});

it('keeps the day between the fingers in view', () => {
  expect(toZoomFilter(zoomIn(73, '2025-12-31')).values).toEqual(['2025-12-22', '2025-12-31']);
});

it('ends once the whole is in view again', () => {
  expect(scaleZoom(zoomIn(2, '2025-01-01'), 0.4, WHOLE.to, ISO_CALENDAR)).toBeNull();
});

it('moves by half the view', () => {
  expect(toZoomFilter(shiftZoom(zoomIn(73, '2025-12-31'), -1, ISO_CALENDAR)).values).toEqual([
    '2025-12-17',
    '2025-12-26',
  ]);
});

it('does not move past the end of the data', () => {
  const zoom = zoomIn(73, '2025-12-31');
  expect(shiftZoom(zoom, 1, ISO_CALENDAR)).toEqual(zoom);
});
