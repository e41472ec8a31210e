import { MS_PER_MINUTE } from '@core/time/calendar';
import { findZoneName } from '@core/time/header-zone';
import { timeZoneSchema } from '@core/time/time-zone';
import { LRUCache } from 'lru-cache';

/** Gives a zone's offset from UTC in minutes at a wall-clock time, which is passed as if it were UTC. */
export type Zone = (wallClockMs: number) => number;

/** Clocks change on a quarter of an hour, so all instants of such an interval have one offset. */
const ZONE_INTERVAL_MS = 15 * MS_PER_MINUTE;

const OFFSET = /^(?:Z|UTC|GMT)? ?([+-])([01]?\d)(?::?([0-5]\d))?(?![\d:])/i;
const ZONE_ID = /^[A-Z][a-z]+(\/[\w+-]+)+$/;
/** CST is that of RFC 5322. IST is missing because it names three zones. */
const HOURS_BY_ABBREVIATION = new Map(
  Object.entries({
    Z: 0,
    UTC: 0,
    GMT: 0,
    WET: 0,
    WEST: 1,
    BST: 1,
    CET: 1,
    MEZ: 1,
    CEST: 2,
    MESZ: 2,
    EET: 2,
    SAST: 2,
    EEST: 3,
    MSK: 3,
    SGT: 8,
    HKT: 8,
    AWST: 8,
    JST: 9,
    KST: 9,
    AEST: 10,
    AEDT: 11,
    NZST: 12,
    NZDT: 13,
    BRT: -3,
    EDT: -4,
    EST: -5,
    CDT: -5,
    CST: -6,
    MDT: -6,
    MST: -7,
    PDT: -7,
    PST: -8,
    AKDT: -8,
    AKST: -9,
    HST: -10,
  }),
);
const IDS_BY_ABBREVIATION = new Map(
  Object.entries({
    ET: 'America/New_York',
    CT: 'America/Chicago',
    MT: 'America/Denver',
    PT: 'America/Los_Angeles',
  }),
);

function parseOffset(text: string): number | undefined {
  const [, sign, hours, minutes = '0'] = OFFSET.exec(text) ?? [];
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const namedHours = HOURS_BY_ABBREVIATION.get(text.toUpperCase());
  return namedHours === undefined ? undefined : namedHours * 60;
}

/** Returns a function that gives the offset of `timeZone` from UTC at an instant, in whole minutes. */
export function createOffsetReader(timeZone: string): (epochMs: number) => number {
  const offsetFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  const offsets = new LRUCache<number, number>({
    max: 40_000,
    memoMethod: (intervalIndex) =>
      parseOffset(/[+-]\d\d:\d\d/.exec(offsetFormat.format(intervalIndex * ZONE_INTERVAL_MS))?.[0] ?? '') ??
      0,
  });
  return (epochMs) => offsets.memo(Math.floor(epochMs / ZONE_INTERVAL_MS));
}

function createNamedZone(timeZone: string): Zone {
  const getOffsetAt = createOffsetReader(timeZone);
  // The second look-up corrects the first within hours of a clock change.
  return (wallClockMs) => getOffsetAt(wallClockMs - getOffsetAt(wallClockMs) * MS_PER_MINUTE);
}

/** Reads an offset, an abbreviation or an IANA name, in brackets or not. */
export function parseZone(text: string): Zone | undefined {
  const name = text.replace(/^[([](.*)[)\]]$/, '$1');
  const offset = parseOffset(name);
  if (offset !== undefined) return () => offset;
  const zoneId = IDS_BY_ABBREVIATION.get(name) ?? name;
  return ZONE_ID.test(zoneId) && timeZoneSchema.safeParse(zoneId).success
    ? createNamedZone(zoneId)
    : undefined;
}

export function findHeaderZone(headerText: string): Zone | undefined {
  const name = findZoneName(headerText);
  return name === undefined ? undefined : parseZone(name);
}
