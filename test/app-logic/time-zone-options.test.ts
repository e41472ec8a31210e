import { expect, test } from 'vitest';

import { listTimeZoneOptions } from '@/components/workspaces/time-zone-options';

test.each([
  ['en', 'Germany · Berlin, Hamburg, Munich, Köln'],
  ['de', 'Deutschland · Berlin, Hamburg, Munich, Köln'],
  ['es', 'Alemania · Berlin, Hamburg, Munich, Köln'],
])('a zone is described in "%s" by its country and cities', (language, expected) => {
  expect(
    listTimeZoneOptions('UTC', language).find(({ value }) => value === 'Europe/Berlin').description,
  ).toBe(expected);
});

test.each(['UTC', 'Europe/Berlin', 'Asia/Calcutta'])('the current zone %s is listed once', (zone) => {
  expect(listTimeZoneOptions(zone, 'en').filter(({ value }) => value === zone)).toHaveLength(1);
});
