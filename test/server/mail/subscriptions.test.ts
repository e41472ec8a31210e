import { createPeriodFilter } from '@core/queries/period-filters';
import { DATE_PRESETS } from '@core/time/date-presets';
import { getNextScheduledTime } from '@server/mail/schedule';
import { getDatabase } from '@server/platform/firebase';
import { serveHttpFunction, server } from '@test/support/server';
import { describe, expect, test } from 'vitest';

import {
  createRows,
  ENGLISH,
  KPI,
  NORTH,
  readAlert,
  runSchedule,
  setUpSales,
  setUpSchedule,
} from '../alerts/support';

setUpSchedule();

const REVIEW = {
  metric: { name: 'Sales', formula: 'sum([amount])', target: { value: 4000, period: 'month' } },
  widgets: [{ type: 'kpi', options: { metric: 'Sales' } }],
  dashboard: { title: 'Review', defaultView: { filters: [createPeriodFilter(DATE_PRESETS.lastMonth)] } },
};

async function requestLink(url, init) {
  return fetch((await serveHttpFunction(server.mailLink)) + new URL(url).search, init);
}

describe('the schedule', () => {
  test.each([
    ['Asia/Kathmandu', { frequency: 'daily', hour: 7 }, '2026-06-10T01:15Z', '2026-06-11T01:15Z'],
    [
      'Pacific/Auckland',
      { frequency: 'weekly', weekday: 0, hour: 7 },
      '2026-06-10T00:00Z',
      '2026-06-14T19:00Z',
    ],
    [
      'America/Los_Angeles',
      { frequency: 'monthly', dayOfMonth: 1, hour: 23 },
      '2026-12-02T06:00Z',
      '2026-12-02T07:00Z',
    ],
    ['Europe/Berlin', { frequency: 'daily', hour: 2 }, '2026-03-28T12:00Z', '2026-03-29T01:00Z'],
    ['Europe/Berlin', { frequency: 'daily', hour: 2 }, '2026-10-25T00:00Z', '2026-10-26T01:00Z'],
    ['America/Santiago', { frequency: 'daily', hour: 0 }, '2026-09-05T12:00Z', '2026-09-06T04:00Z'],
  ])('in %s, %j after %s is next due at %s', (timeZone, schedule, after, expected) => {
    expect(new Date(getNextScheduledTime(schedule, timeZone, Date.parse(after)))).toEqual(new Date(expected));
  });

  test("a weekly mail is sent once, on Monday at seven by the workspace's clock", async () => {
    await (
      await setUpSales({ workspace: { timeZone: 'America/New_York' } })
    ).subscribe({ frequency: 'weekly' });
    const mailCounts = [];
    for (const time of ['06-15T10:50', '06-15T11:00', '06-15T11:10', '06-16T11:00', '06-22T11:00'])
      mailCounts.push((await runSchedule(time)).length);

    expect(mailCounts).toEqual([0, 1, 0, 0, 1]);
  });

  test('a change of language keeps the schedule', async () => {
    const { subscribe, viewer, workspaceId } = await setUpSales();
    await subscribe();
    await viewer.call('saveMailSettings', { workspaceId, language: 'es', locale: 'es-MX' });

    expect(await runSchedule('06-10T07:00')).toMatchObject([{ subject: 'Tus cifras del día · Sales Ops' }]);
  });
});

describe('the content', () => {
  test('has the number, its change with the base, its target and what it covers', async () => {
    await (await setUpSales(REVIEW)).subscribe();

    expect((await runSchedule('06-10T07:00'))[0].text).toContain(
      'Review\nSales: 3,100\n  +3.3% vs Apr 2026\n  78% of target, −900\nday: May 1 – May 31, 2026\nData as of Jun 10, 2026, 3:00 AM',
    );
  });

  test('says where an unfinished month is heading', async () => {
    const dashboard = { defaultView: { filters: [createPeriodFilter(DATE_PRESETS.thisMonth)] } };
    await (await setUpSales({ ...REVIEW, dashboard })).subscribe();

    expect((await runSchedule('06-10T07:00'))[0].text).toContain('Heading for 3,000, likely below target');
  });

  test('has the total of the first chart if there is no KPI', async () => {
    const widgets = [{ ...KPI, type: 'line', dimension: 'day', options: { transform: 'running-total' } }];
    await (await setUpSales({ widgets, dashboard: REVIEW.dashboard })).subscribe();

    expect((await runSchedule('06-10T07:00'))[0].text).toContain('Amount: 3,100\n  +3.3% vs Apr 2026');
  });

  test('leads with the findings', async () => {
    await (await setUpSales(REVIEW)).subscribe();

    expect((await runSchedule('06-10T07:00'))[0].text).toMatch(
      /\n\nNeeds a look\nSales · .*\n {2}.* below target\n/,
    );
  });

  test("is in the member's language, with times on the workspace's clock", async () => {
    const { subscribe } = await setUpSales({ ...REVIEW, workspace: { timeZone: 'Europe/Berlin' } });
    await subscribe({ frequency: 'daily' }, { language: 'de', locale: 'de-DE' });

    expect((await runSchedule('06-10T05:00'))[0].text).toMatch(
      /Sales: 3\.100\n {2}\+3,3 %[^]*10\. Juni 2026, 0?5:00/,
    );
  });

  test('obeys and names the row rules of that moment', async () => {
    const { subscribe, limitViewerToNorth } = await setUpSales({ dashboard: REVIEW.dashboard });
    await subscribe();
    await limitViewerToNorth();

    expect((await runSchedule('06-10T07:00'))[0].text).toMatch(/Revenue: 1,860\n.*\nNorth only/);
  });

  test('does not judge a restricted member’s part by the target of all rows', async () => {
    const widgets = [{ ...KPI, options: { target: 3000 } }];
    const { subscribe, limitViewerToNorth } = await setUpSales({ widgets, dashboard: REVIEW.dashboard });
    await subscribe();
    expect((await runSchedule('06-10T07:00'))[0].text).toContain('3,000');

    await limitViewerToNorth();
    expect((await runSchedule('06-11T07:00'))[0].text).not.toContain('3,000');
  });

  test('applies the global filter, except its fixed dates', async () => {
    const { subscribe, viewer, workspaceId } = await setUpSales({ dashboard: REVIEW.dashboard });
    const filters = [NORTH, createPeriodFilter({ from: '2026-03-01', to: '2026-03-02' })];
    await getDatabase().doc(`globalFilters/${workspaceId}_${viewer.userId}`).set({ filters });
    await subscribe();

    expect((await runSchedule('06-10T07:00'))[0].text).toMatch(/Revenue: 1,860\n.*\n.*region: North/);
  });

  test('says which number is broken, and still has the others', async () => {
    const widgets = [
      { type: 'kpi', title: 'Regions', measure: 'region', aggregation: 'distinct' },
      { type: 'kpi', aggregation: 'count' },
    ];
    const { subscribe, analyst, datasetId } = await setUpSales({ widgets });
    await subscribe();
    await analyst.call('deleteField', { datasetId, name: 'region' });

    expect((await runSchedule('06-10T07:00'))[0].text).toMatch(
      /Regions\n {2}This number cannot be shown.*\nRows · All dates: 202/,
    );
  });

  test('is not sent once no favourite is published to the member', async () => {
    const { subscribe, admin, workspaceId, changeDashboard } = await setUpSales();
    await subscribe();
    await changeDashboard({
      audience: [(await admin.call('saveGroup', { workspaceId, name: 'Board', userIds: [] })).groupId],
    });

    expect(await runSchedule('06-10T07:00')).toEqual([]);
  });

  test('has no digit but the date while an admin keeps figures out', async () => {
    const { subscribe, createAlert, loadRows, admin, workspaceId } = await setUpSales(REVIEW);
    await subscribe();
    await createAlert({ kind: 'below', threshold: 80 });
    await admin.call('updateWorkspace', { workspaceId, mailShowsFigures: false });
    await loadRows('06-11T02:00', createRows('06-10', '06-10', { North: 1 }));
    const mails = await runSchedule('06-11T07:00');

    expect(mails).toHaveLength(2);
    for (const { subject, text, html } of mails)
      expect(
        `${subject} ${text} ${html}`.replace(/<style>[^]*<\/style>|<[^>]*>|https:\S+|Jun 11, 2026/g, ''),
      ).not.toMatch(/\d/);
  });
});

describe('the links', () => {
  test('the link back is a web page that leads into the app', async () => {
    const { subscribe, dashboardId } = await setUpSales();
    await subscribe();
    const [url] = (await runSchedule('06-10T07:00'))[0].text.match(/https:\S+open=dash\S+/);

    expect(await (await requestLink(url)).text()).toContain(`href="tallgrass://dashboards/${dashboardId}"`);
  });

  test.each(['open=sign-in%3Fticket%3Dx', 'open=dashboards/%22%3E', 'stop=favorites&token=unknown', ''])(
    '?%s is refused',
    async (query) => {
      expect((await requestLink(`https://functions.example/?${query}`, { method: 'POST' })).status).toBe(404);
    },
  );

  test("a scanner's GET of the stop link changes nothing", async () => {
    await (await setUpSales()).subscribe();
    const response = await requestLink((await runSchedule('06-10T07:00'))[0].stopUrl);

    expect(await response.text()).toContain('<form method="post">');
    expect(await runSchedule('06-11T07:00')).toHaveLength(1);
  });

  test('a one-click POST ends the subscription', async () => {
    await (await setUpSales()).subscribe();
    const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
    await requestLink((await runSchedule('06-10T07:00'))[0].stopUrl, { method: 'POST', body });

    expect(await runSchedule('06-11T07:00')).toEqual([]);
  });

  test("an alert's stop link deletes that alert, and nobody else's", async () => {
    const { createAlert, loadRows, analyst } = await setUpSales();
    const alertId = await createAlert({ kind: 'below', threshold: 80 });
    const otherId = await createAlert({ kind: 'below', threshold: 0 }, {}, analyst);
    await loadRows('06-11T02:00', createRows('06-10', '06-10', { North: 1 }));
    const [{ stopUrl }] = await runSchedule('06-11T02:10');
    for (const url of [stopUrl, stopUrl.replace(alertId, otherId)])
      await requestLink(url, { method: 'POST' });

    expect([await readAlert(alertId), await readAlert(otherId)]).toEqual([undefined, expect.anything()]);
  });

  test('the app ends a subscription with a null schedule', async () => {
    const { subscribe, viewer, workspaceId } = await setUpSales();
    await subscribe();
    await viewer.call('saveMailSettings', { ...ENGLISH, workspaceId, schedule: null });

    expect(await runSchedule('06-10T07:00')).toEqual([]);
  });
});
