import { LANGUAGES } from '@core/common/languages';
import {
  type EpochDay,
  getDateParts,
  getMonthNumber,
  getPeriodStart,
  ISO_CALENDAR,
  type Grain,
  MS_PER_DAY,
  toEpochDay,
} from '@core/time/calendar';
import {
  type EpochSecond,
  getSecondOfDay,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  toEpochSecond,
} from '@core/time/date-time';
import { range } from 'd3-array';

import { addValues, divideValues } from './kernels';
import { computeTexts, readNumber, readText } from './map-rows';
import { createVector, type Operation, type ValueType, type Vector } from './vectors';

const FIRST_MONDAY = toEpochDay(1970, 1, 5);

/** Calendar arithmetic is slow and days repeat, so `convert` runs once for each. */
function mapDays({ values }: Vector, convert: (day: EpochDay) => number): Vector {
  const resultsByDay = new Map<EpochDay, number>();
  const results = new Float64Array(values.length);
  for (let row = 0; row < values.length; row++) {
    let result = resultsByDay.get(values[row]!);
    if (result === undefined) resultsByDay.set(values[row]!, (result = convert(values[row]!)));
    results[row] = result;
  }
  return createVector(results);
}

function subtractVectors(left: Vector, right: Vector): Float64Array {
  return addValues(left.values, right.values, -1, 0);
}

function measureDuration(from: Vector, to: Vector, unitSeconds: number): Vector {
  return createVector(divideValues(subtractVectors(to, from), Float64Array.of(unitSeconds)), Infinity);
}

function addDaysToTimes(times: Vector, days: Vector, sign: number): Vector {
  return createVector(addValues(times.values, days.values.map(toEpochSecond), sign, 0));
}

function getMonth(day: EpochDay): number {
  return getDateParts(day).month;
}

/** 1 for Monday to 7 for Sunday in every workspace, so that a formula keeps its meaning if the week start changes. */
function getIsoWeekday(day: EpochDay): number {
  return day - getPeriodStart(day, 'week', ISO_CALENDAR) + 1;
}

function defineDayFunction(name: string, type: ValueType, convert: (day: EpochDay) => number): Operation {
  return {
    signatures: { date: type },
    example: `${name}([ordered])`,
    evaluate: (days) => mapDays(days, convert),
  };
}

function definePeriodStart(grain: Exclude<Grain, 'day' | 'week'>): Operation {
  return defineDayFunction(`startof${grain}`, 'date', (day) => getPeriodStart(day, grain, ISO_CALENDAR));
}

function defineTimeFunction(
  name: string,
  type: ValueType,
  convert: (time: EpochSecond) => number,
): Operation {
  return {
    signatures: { datetime: type },
    example: `${name}([date and time])`,
    evaluate: ({ values }) => createVector(values.map((time) => Math.floor(convert(time)))),
  };
}

/** `getNumber` numbers a day from 1, and `namedDays` has one day for each number. The default language is English. */
function defineNames(
  name: string,
  part: 'month' | 'weekday',
  namedDays: EpochDay[],
  getNumber: (day: EpochDay) => number,
): Operation {
  function formatName(number: number, languageText: string): string {
    const day = namedDays[number - 1];
    const language = LANGUAGES.find((code) => code === languageText.toLowerCase());
    if (day === undefined || !language) return '';
    return new Date(day * MS_PER_DAY).toLocaleDateString(language, { [part]: 'long', timeZone: 'UTC' });
  }
  return {
    signatures: { date: 'text', 'date,text': 'text' },
    example: `${name}([ordered], "en")`,
    evaluate(days, languages?: Vector) {
      const numbers = mapDays(days, getNumber);
      return computeTexts(languages ? [numbers, languages] : [numbers], (row) =>
        formatName(readNumber(numbers, row), languages ? readText(languages, row) : 'en'),
      );
    },
  };
}

export const DATE_FUNCTIONS: Record<string, Operation> = {
  year: defineDayFunction('year', 'number', (day) => getDateParts(day).year),
  quarter: defineDayFunction('quarter', 'number', (day) => Math.ceil(getMonth(day) / 3)),
  month: defineDayFunction('month', 'number', getMonth),
  day: defineDayFunction('day', 'number', (day) => getDateParts(day).dayOfMonth),
  weekday: defineDayFunction('weekday', 'number', getIsoWeekday),
  hour: defineTimeFunction('hour', 'number', (time) => getSecondOfDay(time) / SECONDS_PER_HOUR),
  minute: defineTimeFunction(
    'minute',
    'number',
    (time) => (getSecondOfDay(time) % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE,
  ),
  date: { signatures: { date: 'date' }, example: 'date([date and time])', evaluate: (days) => days },
  monthname: defineNames(
    'monthname',
    'month',
    range(1, 13).map((month) => toEpochDay(1970, month, 1)),
    getMonth,
  ),
  weekdayname: defineNames('weekdayname', 'weekday', range(FIRST_MONDAY, FIRST_MONDAY + 7), getIsoWeekday),
  startofmonth: definePeriodStart('month'),
  startofquarter: definePeriodStart('quarter'),
  startofyear: definePeriodStart('year'),
  months: {
    signatures: { 'date,date': 'number' },
    example: 'months([first order], [ordered])',
    evaluate: (from, to) =>
      createVector(subtractVectors(mapDays(to, getMonthNumber), mapDays(from, getMonthNumber))),
  },
  hours: {
    signatures: { 'datetime,datetime': 'number' },
    example: 'hours([opened at], [closed at])',
    evaluate: (from, to) => measureDuration(from, to, SECONDS_PER_HOUR),
  },
};

/** Applied to a time wherever an operation needs a date. */
export const DAY_OF_TIME = defineTimeFunction('date', 'date', (time) => time / SECONDS_PER_DAY);

function defineOverload(operandTypes: string, type: ValueType, evaluate: Operation['evaluate']): Operation {
  return { signatures: { [operandTypes]: type }, example: '[closed at] - [opened at]', evaluate };
}

/** As in a spreadsheet, times are moved by days and differ by days, with a fraction. */
export const TIME_OPERATORS = new Map<string, Operation[]>([
  [
    '+',
    [
      defineOverload('datetime,number', 'datetime', (times, days) => addDaysToTimes(times, days, 1)),
      defineOverload('number,datetime', 'datetime', (days, times) => addDaysToTimes(times, days, 1)),
    ],
  ],
  [
    '-',
    [
      defineOverload('datetime,number', 'datetime', (times, days) => addDaysToTimes(times, days, -1)),
      defineOverload('datetime,datetime', 'number', (to, from) => measureDuration(from, to, SECONDS_PER_DAY)),
    ],
  ],
]);
