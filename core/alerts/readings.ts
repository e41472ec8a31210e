import type { AlertResult, Measurement } from '../api/alerts';
import type { Alert, AlertCondition, AlertSubject, Reading } from './alerts';

type Side = NonNullable<Reading['side']>;

function compareValue({ range, isUnfinished, value }: Measurement, base: number, side: Side): Reading {
  const isMet = side === 'above' ? value > base : value < base;
  return { range, isUnfinished, value, base, side: isMet ? side : null };
}

/** An unfinished sum grows from zero, so it can have passed `limit`, but is never known to stay under it. */
function compareWithLimit(measurement: Measurement, limit: number, side: Side): Reading | null {
  const reading = compareValue(measurement, limit, side);
  return !measurement.isUnfinished || (reading.side === 'above' && limit >= 0) ? reading : null;
}

/** Null if the measurement allows no verdict. */
function judgeMeasurement(
  measurement: Measurement,
  condition: AlertCondition,
  { goodDirection }: AlertSubject,
): Reading | null {
  const { isUnfinished, value, target, pace, usualValue = value } = measurement;
  switch (condition.kind) {
    case 'above':
    case 'below':
      return compareWithLimit(measurement, condition.threshold, condition.kind);
    case 'behind-target': {
      const side = goodDirection === 'up' ? 'below' : 'above';
      if (pace) return compareValue({ ...measurement, value: pace.actual }, pace.value, side);
      return target === undefined ? null : compareWithLimit(measurement, target, side);
    }
    case 'unusual':
      return isUnfinished
        ? null
        : compareValue(measurement, usualValue, value > usualValue ? 'above' : 'below');
  }
}

/** In date order. */
export function listReadings(
  { measurements, subject }: Pick<AlertResult, 'measurements' | 'subject'>,
  condition: AlertCondition,
): Reading[] {
  return measurements.flatMap((measurement) => judgeMeasurement(measurement, condition, subject) ?? []);
}

/**
 * Those of `readings` since `latest` that meet the condition where the one before did not. A period crosses at most
 * once while it runs and once when it is complete, however often loads move it back and forth.
 */
export function findCrossings(
  readings: Reading[],
  { latest, events, savedAt }: Pick<Alert, 'latest' | 'events' | 'savedAt'>,
): Reading[] {
  const newReadings = latest?.range
    ? readings.filter(({ range }) => range!.from >= latest.range!.from)
    : readings.slice(-1);
  const hasFired = ({ range, isUnfinished }: Reading) =>
    range !== null &&
    events.some(
      (event) =>
        event.firedAt > savedAt && event.range?.from === range.from && event.isUnfinished === isUnfinished,
    );
  return newReadings.filter(
    (reading, index) =>
      reading.side !== null &&
      reading.side !== (newReadings[index - 1] ?? latest)?.side &&
      !hasFired(reading),
  );
}
