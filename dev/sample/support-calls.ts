import type { Field } from '@core/datasets/fields';
import { getPeriodStart, ISO_CALENDAR, type IsoDate, parseIsoDate } from '@core/time/calendar';
import { formatIsoDateTime, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@core/time/date-time';
import { range } from 'd3-array';
import { randomLcg, randomPoisson } from 'd3-random';

import type { Session, WidgetInput } from '../client/session';

const CALL_FIELDS: Field[] = [
  { name: 'Called at', type: 'datetime' },
  { name: 'Topic', type: 'text' },
  { name: 'Minutes', type: 'number' },
];

const HISTORY_DAYS = 70;
const OPENING_HOUR = 8;
/** From `OPENING_HOUR` on. */
const CALLS_PER_HOUR = [2, 5, 7, 6, 3, 4, 6, 5, 3, 2];
/** Monday first. */
const WEEKDAY_FACTORS = [1.4, 1.1, 1, 0.95, 0.85, 0.5, 0.3];
const TOPICS = ['Late delivery', 'Damaged item', 'Invoice', 'Refund', 'Sizing', 'Warranty', 'Password'];

const WIDGETS: WidgetInput[] = [
  { type: 'bar', title: 'Calls by hour', dimension: 'Called at', options: { grain: 'hour' } },
  { type: 'bar', title: 'Calls by weekday', dimension: 'Weekday' },
  { type: 'bar', title: 'Minutes by team', dimension: 'Team', measure: 'Minutes', aggregation: 'sum' },
];

/** The calls of the ten weeks before `today`, as rows in the order of `CALL_FIELDS`. */
function generateCalls(today: IsoDate) {
  const random = randomLcg(7);
  const createCounter = randomPoisson.source(random);
  const createCall = (hourStart: number) => [
    formatIsoDateTime(hourStart + Math.floor(random() * SECONDS_PER_HOUR)),
    TOPICS[Math.floor(random() ** 1.5 * TOPICS.length)],
    2 + Math.floor(random() * 12),
  ];
  return range(parseIsoDate(today) - HISTORY_DAYS, parseIsoDate(today)).flatMap((day) => {
    const weekdayFactor = WEEKDAY_FACTORS[day - getPeriodStart(day, 'week', ISO_CALENDAR)]!;
    return CALLS_PER_HOUR.flatMap((callCount, index) => {
      const hourStart = day * SECONDS_PER_DAY + (OPENING_HOUR + index) * SECONDS_PER_HOUR;
      return range(createCounter(callCount * weekdayFactor)()).map(() => createCall(hourStart));
    });
  });
}

export async function publishSupportCalls(owner: Session, workspaceId: string, today: IsoDate) {
  const title = 'Support calls';
  const rows = generateCalls(today);
  const { datasetId } = await owner.call('createDataset', {
    workspaceId,
    name: title,
    fields: CALL_FIELDS,
    rows,
  });
  await owner.call('saveCalculatedField', {
    datasetId,
    name: 'Weekday',
    formula: 'weekdayname([Called at])',
  });
  await owner.call('saveCalculatedField', { datasetId, name: 'Hour', formula: 'hour([Called at])' });
  const groups = [
    { name: 'Logistics', values: ['Late delivery', 'Damaged item'] },
    { name: 'Finance', values: ['Invoice', 'Refund'] },
  ];
  const valueGroups = { groups, otherName: 'Customer care' };
  await owner.call('saveCalculatedField', { datasetId, name: 'Team', formula: '[Topic]', valueGroups });
  const widgets = WIDGETS.map((widget) => ({ ...widget, datasetId }));
  const { dashboardId } = await owner.call('saveDashboard', {
    workspaceId,
    title,
    widgets,
    state: 'published',
  });
  return { datasetId, dashboardId };
}
