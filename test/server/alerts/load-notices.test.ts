import { getLoadCollection } from '@server/datasets/stored-dataset';
import { queryByUser } from '@server/workspaces/member-documents';
import { serveHttpFunction, server } from '@test/support/server';
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { createRows, ENGLISH, runSchedule, setUpSales, setUpSchedule } from './support';

setUpSchedule();

async function setUpLoader() {
  const sales = await setUpSales();
  const { analyst, datasetId } = sales;
  const { key, keyId } = await analyst.call('createLoaderKey', { datasetId });
  // Loads take their time from the emulator's clock, so the history is written here: 03:00 on twelve nights.
  const [firstLoad] = (await getLoadCollection(datasetId).get()).docs;
  const loadTimes = range(12).map((age) => new Date(Date.UTC(2026, 5, 10 - age, 3)));
  await Promise.all([
    firstLoad.ref.delete(),
    ...loadTimes.map((createdAt) => firstLoad.ref.parent.add({ ...firstLoad.data(), createdAt })),
  ]);
  const url = await serveHttpFunction(server.load);
  const postInvalidFile = (secret = key) =>
    fetch(`${url}?datasetId=${datasetId}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'text/csv' },
      body: 'region,amount,day\nNorth,twelve,2026-06-10',
    });
  return { ...sales, keyId, postInvalidFile };
}

describe('a refused load', () => {
  test('is mailed to the owner with its cause, once however often the loader retries', async () => {
    const { postInvalidFile, analyst } = await setUpLoader();
    expect([(await postInvalidFile()).status, (await postInvalidFile()).status]).toEqual([400, 400]);

    expect(await runSchedule('06-10T03:10')).toMatchObject([
      {
        to: analyst.email,
        subject: 'A load of “Orders” was refused · Sales Ops',
        text: expect.stringContaining('twelve'),
      },
    ]);
    expect(await runSchedule('06-11T09:00')).toEqual([]);
  });

  test('with an unknown key causes no mail', async () => {
    await (await setUpLoader()).postInvalidFile('unknown');

    expect(await runSchedule('06-10T03:10')).toEqual([]);
  });

  test('is mailed to the admins once the owner has left', async () => {
    const { postInvalidFile, admin, analyst, workspaceId, datasetId } = await setUpLoader();
    await admin.call('removeMember', { workspaceId, userId: analyst.userId });
    await postInvalidFile((await admin.call('createLoaderKey', { datasetId })).key);

    expect(await runSchedule('06-10T03:10')).toMatchObject([{ to: admin.email }]);
  });

  test('is no longer listed after a demotion', async () => {
    const { postInvalidFile, admin, analyst, workspaceId } = await setUpLoader();
    await postInvalidFile();
    await admin.call('setMemberRole', { workspaceId, userId: analyst.userId, role: 'viewer' });

    expect((await queryByUser('loadNotices', analyst.userId).get()).size).toBe(0);
  });

  test('quotes no cell while figures are off', async () => {
    const { postInvalidFile, admin, workspaceId } = await setUpLoader();
    await admin.call('updateWorkspace', { workspaceId, mailShowsFigures: false });
    await postInvalidFile();
    const [{ text, html }] = await runSchedule('06-10T03:10');

    expect(text + html).not.toContain('twelve');
  });

  test('is only listed for an owner who turned such mail off', async () => {
    const { postInvalidFile, analyst, workspaceId } = await setUpLoader();
    await analyst.call('saveMailSettings', { ...ENGLISH, workspaceId, mailsLoadNotices: false });
    await postInvalidFile();

    expect(await runSchedule('06-10T03:10')).toEqual([]);
    expect((await queryByUser('loadNotices', analyst.userId).get()).size).toBe(1);
  });
});

describe('a missing nightly load', () => {
  test('is mailed that morning, and once', async () => {
    const { analyst } = await setUpLoader();
    expect([...(await runSchedule('06-10T03:10')), ...(await runSchedule('06-11T06:00'))]).toEqual([]);

    expect(await runSchedule('06-11T07:10')).toMatchObject([
      { to: analyst.email, subject: 'A load of “Orders” is missing · Sales Ops' },
    ]);
    expect(await runSchedule('06-12T07:10')).toEqual([]);
  });

  test('is not reported after a late load', async () => {
    const { loadRows } = await setUpLoader();
    await runSchedule('06-10T03:10');
    await loadRows('06-11T07:05', createRows('06-10', '06-10'));

    expect(await runSchedule('06-11T07:10')).toEqual([]);
  });

  test('is not reported without a loader key', async () => {
    const { analyst, datasetId, keyId } = await setUpLoader();
    await runSchedule('06-10T03:10');
    await analyst.call('revokeLoaderKey', { datasetId, keyId });

    expect(await runSchedule('06-11T07:10')).toEqual([]);
  });
});
