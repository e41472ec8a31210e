import { inspect } from 'node:util';

import { extractTicket } from '@dev/client/sign-in';
import { getDatabase } from '@server/platform/firebase';
import { createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam, mailer, serveHttpFunction, server } from '@test/support/server';
import * as logger from 'firebase-functions/logger';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { interceptSegmentWrite, runJobs, throwLockTimeout } from './datasets/support';
import { openCodeStep, redeemTicket } from './sign-in/support';

vi.mock('firebase-functions/logger');

const LEVELS = ['debug', 'log', 'info', 'warn', 'error'];
const ROW_VALUE = 'Confidential customer';

let logFunctions;

beforeEach(() => {
  logFunctions = [logger.write, ...LEVELS.flatMap((level) => [logger[level], vi.spyOn(console, level)])];
  for (const logFunction of logFunctions) logFunction.mockClear();
});

function readLog() {
  const entries = logFunctions.flatMap((logFunction) => logFunction.mock.calls);
  return inspect(entries, { depth: null, maxArrayLength: null, maxStringLength: null });
}

function expectLogWithout(secrets) {
  expect(secrets.filter((secret) => readLog().includes(secret))).toEqual([]);
}

function throwFault() {
  throw new Error('Simulated fault');
}

describe('the log holds no code, ticket or address', () => {
  test('after a wrong code and a sign-in', async () => {
    const { email, code, wrongCode, codeVerifier, submitCode } = await openCodeStep();
    await submitCode(wrongCode);
    const ticket = extractTicket(await submitCode(code));
    const { emailLink } = await redeemTicket({ ticket, codeVerifier });
    const linkCode = new URL(emailLink).searchParams.get('oobCode');
    expectLogWithout([email, code, wrongCode, ticket, codeVerifier, linkCode]);
  });

  test('after a mail server’s refusal that quotes the mail', async () => {
    mailer.send.mockImplementationOnce(({ to, text }) => Promise.reject(new Error(`550 ${to}: ${text}`)));
    const { email, code } = await openCodeStep();
    expect(readLog()).toContain('The sign-in mail was not sent');
    expectLogWithout([email, code]);
  });
});

describe('the log holds no loader key or row value', () => {
  let analyst;
  let datasetId;
  let key;

  beforeEach(async () => {
    const team = await createTeam();
    analyst = team.analyst;
    datasetId = await createDataset(analyst, team.workspaceId);
    ({ key } = await analyst.call('createLoaderKey', { datasetId }));
  });

  async function postRow(amount = '1') {
    const response = await fetch(`${await serveHttpFunction(server.load)}?datasetId=${datasetId}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'text/csv' },
      body: `region,amount,day\n${ROW_VALUE},${amount},2026-07-01\n`,
    });
    return response.status;
  }

  test('after a load and its job', async () => {
    expect(await postRow()).toBe(200);
    await runJobs(datasetId);
    expectLogWithout([key, ROW_VALUE]);
  });

  test('after a refusal that quotes a cell', async () => {
    expect(await postRow(ROW_VALUE)).toBe(400);
    expectLogWithout([key, ROW_VALUE]);
  });

  test('after a request with a mistyped key', async () => {
    key = key.slice(0, -1);
    expect(await postRow()).toBe(401);
    expectLogWithout([key, ROW_VALUE]);
  });

  test.each([
    ['Simulated fault', throwFault],
    ['Transaction lock timeout', throwLockTimeout],
  ])('after a load that fails with "%s"', async (message, throwError) => {
    interceptSegmentWrite(throwError);
    await postRow();
    expect(readLog()).toContain(message);
    expectLogWithout([key, ROW_VALUE]);
  });

  test('after a fault in a query that filters by the value', async () => {
    const filters = [{ field: 'region', op: 'in', values: [ROW_VALUE] }];
    vi.spyOn(getDatabase(), 'getAll').mockRejectedValueOnce(new Error('Simulated fault'));
    await analyst.call('aggregate', { requests: [{ widget: createWidgetDefinition(datasetId), filters }] });
    expect(readLog()).toContain('Simulated fault');
    expectLogWithout([ROW_VALUE]);
  });
});
