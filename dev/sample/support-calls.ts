import type { Field } from '@core/datasets/fields';
import type { IsoDate } from '@core/time/calendar';
import type { IsoDateTime } from '@core/time/date-time';
import { randomLcg } from 'd3-random';

import type { Session, WidgetInput } from '../client/session';
import { generateEvents, type WeeklyRhythm } from './event-times';

const CALL_FIELDS: Field[] = [
  { name: 'Called at', type: 'datetime' },
  { name: 'Topic', type: 'text' },
  { name: 'Minutes', type: 'number' },
];

const RHYTHM: WeeklyRhythm = {
  dayCount: 70,
  firstHour: 8,
  eventsPerHour: [2, 5, 7, 6, 3, 4, 6, 5, 3, 2],
  weekdayFactors: [1.4, 1.1, 1, 0.95, 0.85, 0.5, 0.3],
};
const TOPICS = ['Late delivery', 'Damaged item', 'Invoice', 'Refund', 'Sizing', 'Warranty', 'Password'];

const WIDGETS: WidgetInput[] = [
  { type: 'bar', title: 'Calls by hour', dimension: 'Called at', options: { grain: 'hour' } },
  { type: 'bar', title: 'Calls by weekday', dimension: 'Weekday' },
  { type: 'bar', title: 'Minutes by team', dimension: 'Team', measure: 'Minutes', aggregation: 'sum' },
];

/** The calls of the ten weeks before `today`, as rows in the order of `CALL_FIELDS`. */
function generateCalls(today: IsoDate) {
  const random = randomLcg(7);
  const createCall = (time: IsoDateTime) => [
    time,
    TOPICS[Math.floor(random() ** 1.5 * TOPICS.length)],
    2 + Math.floor(random() * 12),
  ];
  return generateEvents(RHYTHM, today, random, createCall);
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
