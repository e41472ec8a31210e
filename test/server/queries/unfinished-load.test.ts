import { listDates } from '@test/engine/support/dated-rows';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { afterEach, expect, test, vi } from 'vitest';

const FIELDS = [
  { name: 'day', type: 'date' },
  { name: 'amount', type: 'number' },
];
/** 10 March has one of its three rows. */
const ROWS = listDates('2026-03-01', '2026-03-10')
  .flatMap((day) => Array(3).fill({ day, amount: 100 }))
  .slice(0, -2);

afterEach(() => void vi.useRealTimers());

test.each([
  ['in the morning', '2026-03-10T10:00+13:00', true],
  ['after closing', '2026-03-10T21:00+13:00', undefined],
])(
  'yesterday in the workspace’s zone, loaded %s (%s), has partial %s',
  async (_description, loadTime, expected) => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(loadTime), shouldAdvanceTime: true });
    const { admin, workspaceId } = await createTeam();
    await admin.call('updateWorkspace', { workspaceId, timeZone: 'Pacific/Auckland' });
    const datasetId = await createDataset(admin, workspaceId, { fields: FIELDS, rows: ROWS });
    vi.setSystemTime('2026-03-11T08:00+13:00');

    const widget = { type: 'line', datasetId, dimension: 'day', measure: 'amount', aggregation: 'sum' };
    const { today, groups } = await admin.call('aggregate', { widget });

    expect([today, groups.at(-1).partial]).toEqual(['2026-03-11', expected]);
  },
);
