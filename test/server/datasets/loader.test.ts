import { gzipSync } from 'node:zlib';

import { MAX_REQUEST_BYTES } from '@core/common/limits';
import { addMember } from '@dev/client/session';
import { getLoaderKeysQuery } from '@server/datasets/loader/loader-keys';
import { computeDigest } from '@server/platform/digest';
import { getDatabase } from '@server/platform/firebase';
import { createDataset } from '@test/support/content';
import { serveHttpFunction, server } from '@test/support/server';
import { describe, expect, test } from 'vitest';

import { expectRefusal, interceptSegmentWrite, readAmounts, setUpAmounts, throwLockTimeout } from './support';

async function setUpLoader(amounts = []) {
  const fixture = await setUpAmounts(amounts);
  const { analyst, datasetId } = fixture;
  const { key, keyId } = await analyst.call('createLoaderKey', { datasetId, name: 'Nightly' });
  const url = await serveHttpFunction(server.load);
  async function postFile(body, query = {}, headers = {}) {
    const response = await fetch(`${url}?${new URLSearchParams({ datasetId, ...query })}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'text/csv', ...headers },
      body,
    });
    return { status: response.status, ...(await response.json()) };
  }
  return { ...fixture, key, keyId, url, postFile };
}

const CSV = 'amount\n1\n2\n';

describe('load', () => {
  test.each([
    ['CSV', CSV, {}],
    ['JSON rows', '[{"amount":1},{"amount":2}]', { 'Content-Type': 'application/json' }],
    ['a gzip file', gzipSync(CSV), { 'Content-Type': 'application/gzip' }],
    ['a gzip-encoded body', gzipSync(CSV), { 'Content-Encoding': 'gzip' }],
  ])('appends %s', async (_label, body, headers) => {
    const { datasetId, postFile } = await setUpLoader([7]);
    expect(await postFile(body, {}, headers)).toMatchObject({ status: 200, rowCount: 3 });
    expect(await readAmounts(datasetId)).toEqual([7, 1, 2]);
  });

  test('replaces every row with mode=replace', async () => {
    const { datasetId, postFile } = await setUpLoader([7]);
    await postFile(CSV, { mode: 'replace' });
    expect(await readAmounts(datasetId)).toEqual([1, 2]);
  });

  test.each(['amount\n', '[]', ''])('does not replace rows with the empty file %j', async (body) => {
    const { datasetId, postFile } = await setUpLoader([7]);
    expect((await postFile(body, { mode: 'replace' })).status).toBe(400);
    expect(await readAmounts(datasetId)).toEqual([7]);
  });

  test('answers lock contention with 503, which curl retries', async () => {
    const { postFile } = await setUpLoader();
    interceptSegmentWrite(throwLockTimeout);
    expect(await postFile(CSV)).toMatchObject({ status: 503, error: { reason: 'serverBusy' } });
  });

  test('recognises a repeated batch in another spelling', async () => {
    const { postFile } = await setUpLoader();
    await postFile(CSV, { batchId: 'monday' });
    expect(await postFile('AMOUNT\r\n1.0\r\n2.0', { batchId: 'monday' })).toMatchObject({
      rowCount: 2,
      duplicate: true,
    });
  });

  test('refuses an earlier file under a new batch id and names the option overlap', async () => {
    const { postFile } = await setUpLoader();
    await postFile(CSV, { batchId: 'monday' });
    expect(await postFile(CSV, { batchId: 'tuesday' })).toMatchObject({
      status: 400,
      error: { message: expect.stringContaining('overlap=skip'), parameters: { option: 'overlap' } },
    });
  });

  test('adds the rows of the latest load again with overlap=keep', async () => {
    const { postFile } = await setUpLoader();
    await postFile(CSV);
    expect(await postFile(CSV, { overlap: 'keep' })).toMatchObject({ rowCount: 4, duplicate: false });
  });

  test('updates by key with mode=upsert', async () => {
    const { analyst, datasetId, postFile } = await setUpLoader([2, 7]);
    await analyst.call('setDatasetKey', { datasetId, fields: ['amount'] });
    expect(await postFile(CSV, { mode: 'upsert' })).toMatchObject({
      rowCount: 3,
      addedRowCount: 1,
      unchangedRowCount: 1,
    });
  });

  test('reports the columns that it skipped', async () => {
    const { postFile } = await setUpLoader();
    expect((await postFile('amount,note\n1,a\n')).skippedColumns).toEqual(['note']);
  });

  test('refuses an ambiguous file and names the option that settles it', async () => {
    const { postFile } = await setUpLoader();
    expect(await postFile('amount\n"1,250"\n')).toMatchObject({
      status: 400,
      error: { message: expect.stringContaining('decimalMark') },
    });
  });

  test('takes read options from the query string', async () => {
    const { datasetId, postFile } = await setUpLoader();
    await postFile('amount\n"1,250"\n', { decimalMark: 'comma' });
    expect(await readAmounts(datasetId)).toEqual([1.25]);
  });

  test.each([
    { mod: 'replace' },
    { mode: 'merge' },
    { part: 1, parts: 2 },
    { batchId: 'a', part: 1 },
    { batchId: 'a', part: 3, parts: 2 },
  ])('refuses the query %j', async (query) => {
    const { postFile } = await setUpLoader();
    expect(await postFile(CSV, query)).toMatchObject({ status: 400, error: { reason: 'invalidInput' } });
  });

  test('refuses methods other than POST', async () => {
    const { url } = await setUpLoader();
    expect((await fetch(url)).status).toBe(405);
  });

  test('applies the request limit to what the framework has decompressed', async () => {
    const { postFile } = await setUpLoader();
    const body = gzipSync(Buffer.alloc(MAX_REQUEST_BYTES + 1, '1\n'));
    expect((await postFile(body, {}, { 'Content-Encoding': 'gzip' })).error.reason).toBe('requestTooLarge');
  });

  test('refuses the load after the 1,200th of an hour', async () => {
    const { datasetId, postFile } = await setUpLoader();
    await postFile(CSV);
    await getDatabase()
      .doc(`rateLimits/load_${computeDigest(datasetId)}`)
      .update({ count: 1199 });
    expect([(await postFile(CSV)).status, (await postFile(CSV)).status]).toEqual([200, 429]);
  });
});

describe('a file in parts', () => {
  async function setUpParts() {
    const { datasetId, postFile } = await setUpLoader();
    const postPart = (part, body) => postFile(body, { batchId: 'monday', part, parts: 3 });
    await postPart(1, 'amount\n1');
    return { datasetId, postPart };
  }

  test('adds no row before its last part', async () => {
    const { datasetId, postPart } = await setUpParts();
    expect(await postPart(2, '0\n2')).toEqual({ status: 202, part: 2, parts: 3 });
    expect(await readAmounts(datasetId)).toEqual([]);
  });

  test('is joined byte for byte, also within a value', async () => {
    const { datasetId, postPart } = await setUpParts();
    await postPart(2, '0\n2');
    await postPart(3, '0\n');
    expect(await readAmounts(datasetId)).toEqual([10, 20]);
  });

  test('is a duplicate when its last part is sent again', async () => {
    const { postPart } = await setUpParts();
    await postPart(2, '0\n2');
    await postPart(3, '0\n');
    expect(await postPart(3, '0\n')).toMatchObject({ status: 200, rowCount: 2, duplicate: true });
  });

  test('does not reuse a part of an earlier attempt', async () => {
    const { postPart } = await setUpParts();
    await postPart(2, '0\n2');
    await postPart(1, 'amount\n5');
    expect((await postPart(3, '0\n')).error.message).toContain('Part 2 of 3');
  });
});

describe('a loader key', () => {
  test('is not stored in readable form', async () => {
    const { datasetId, key } = await setUpLoader();
    const [stored] = (await getLoaderKeysQuery(datasetId).get()).docs;
    expect(JSON.stringify([stored.id, stored.data()])).not.toContain(key.slice(-8));
  });

  test('is listed with its suffix and last use', async () => {
    const { analyst, datasetId, key, keyId, postFile } = await setUpLoader();
    await postFile(CSV);
    expect((await analyst.call('listLoaderKeys', { datasetId })).keys).toEqual([
      {
        keyId,
        name: 'Nightly',
        suffix: key.slice(-4),
        createdAt: expect.any(Number),
        lastUsedAt: expect.any(Number),
      },
    ]);
  });

  test.each(['', 'Bearer tgl_unknown'])('is required: the header %j is refused', async (Authorization) => {
    const { postFile } = await setUpLoader();
    expect((await postFile(CSV, {}, { Authorization })).status).toBe(401);
  });

  test('does not open another dataset of its creator', async () => {
    const { analyst, workspaceId, postFile } = await setUpLoader();
    expect((await postFile(CSV, { datasetId: await createDataset(analyst, workspaceId) })).status).toBe(401);
  });

  test('stops a load in progress when it is revoked', async () => {
    const { admin, datasetId, keyId, postFile } = await setUpLoader();
    interceptSegmentWrite(() => admin.call('revokeLoaderKey', { datasetId, keyId }));
    expect((await postFile(CSV)).status).toBe(401);
  });

  test('cannot be revoked through another dataset', async () => {
    const { keyId, postFile } = await setUpLoader();
    const other = await setUpAmounts();
    await other.analyst.call('revokeLoaderKey', { datasetId: other.datasetId, keyId });
    expect((await postFile(CSV)).status).toBe(200);
  });

  test('cannot be created beyond 20 per dataset', async () => {
    const { analyst, datasetId } = await setUpAmounts();
    for (let count = 0; count < 20; count++) await analyst.call('createLoaderKey', { datasetId });
    await expectRefusal(analyst.call('createLoaderKey', { datasetId }), 'tooManyLoaderKeys');
  });
});

describe('a change to the membership of a key’s creator', () => {
  function setRole({ admin, analyst, workspaceId }, role) {
    return admin.call('setMemberRole', { workspaceId, userId: analyst.userId, role });
  }

  async function countKeys({ admin }, datasetId) {
    return (await admin.call('listLoaderKeys', { datasetId })).keys.length;
  }

  test.each(['setMemberRole', 'removeMember'])('revokes the key when %s takes the right', async (name) => {
    const loader = await setUpLoader();
    const { admin, analyst, workspaceId, datasetId } = loader;
    await admin.call(name, { workspaceId, userId: analyst.userId, role: 'viewer' });
    expect(await countKeys(loader, datasetId)).toBe(0);
  });

  test('does not restore the key with the role', async () => {
    const loader = await setUpLoader();
    await setRole(loader, 'viewer');
    await setRole(loader, 'analyst');
    expect((await loader.postFile(CSV)).status).toBe(401);
  });

  test('from admin to analyst revokes only the keys of other owners’ datasets', async () => {
    const loader = await setUpLoader();
    const otherDatasetId = await createDataset(loader.admin, loader.workspaceId);
    await setRole(loader, 'admin');
    for (const name of ['Nightly', 'Hourly']) {
      await loader.analyst.call('createLoaderKey', { datasetId: otherDatasetId, name });
    }
    await setRole(loader, 'analyst');
    expect(await countKeys(loader, otherDatasetId)).toBe(0);
    expect((await loader.postFile(CSV)).status).toBe(200);
  });

  test('in another workspace leaves the key valid', async () => {
    const { admin, analyst, postFile } = await setUpLoader();
    const { workspaceId } = await admin.call('createWorkspace', { name: 'Logistics' });
    await addMember(admin, workspaceId, analyst, 'analyst');
    await admin.call('removeMember', { workspaceId, userId: analyst.userId });
    expect((await postFile(CSV)).status).toBe(200);
  });
});
