import { mailer, server } from '@test/support/server';
import { startSmtpServer } from '@test/support/smtp-server';
import { range, sum } from 'd3-array';
import { Query } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';

import { KPI, runSchedule, setTime, setUpSales, setUpSchedule } from '../alerts/support';

setUpSchedule();

const SHORT_TIMEOUTS = { greetingTimeout: 500, socketTimeout: 500 };

async function setUpSubscription(options) {
  const sales = await setUpSales(options);
  await sales.subscribe();
  const smtp = await startSmtpServer();
  mailer.send.mockImplementation(smtp.createMailer().send);
  return { ...sales, smtp };
}

/** Runs the schedule while the mail server has `faults`. */
async function runWithFaults(smtp, faults, time) {
  smtp.faults = faults;
  mailer.send.mockImplementationOnce(smtp.createMailer({}, SHORT_TIMEOUTS).send);
  await runSchedule(time);
  smtp.faults = {};
}

const getHeader = ({ headers }, name) => headers.find(({ key }) => key === name)?.value;

test.each([
  { connect: 421 },
  { auth: 535 },
  { recipient: 550 },
  { data: 451 },
  { connect: 'hang' },
  { recipient: 'hang' },
  { data: 'hang' },
])('after the fault %j the mail arrives exactly once', async (faults) => {
  const { smtp, viewer } = await setUpSubscription();
  await runWithFaults(smtp, faults, '06-10T07:00');
  expect(smtp.mails).toEqual([]);

  await runSchedule('06-10T07:10');
  await runSchedule('06-10T09:00');
  expect(smtp.mails).toMatchObject([{ recipients: [viewer.email] }]);
});

test('a mail that was stored but not confirmed is repeated under the same Message-ID', async () => {
  const { smtp } = await setUpSubscription();
  smtp.faults = { confirmation: 421 };
  await runSchedule('06-10T07:00');
  smtp.faults = {};
  await runSchedule('06-10T07:10');
  const [first, second] = smtp.mails.map(({ messageId }) => messageId);

  expect(first).toMatch(/^<[\w-]+@mail\.example>$/);
  expect(second).toBe(first);
});

test('concurrent runs send one copy', async () => {
  const { smtp } = await setUpSubscription();
  setTime('06-10T07:00');
  await Promise.all(range(3).map(() => server.sendDueMail.run({})));

  expect(smtp.mails).toHaveLength(1);
});

test('after an outage of days one mail arrives, with the access of that moment', async () => {
  const { smtp, limitViewerToNorth } = await setUpSubscription();
  for (const time of ['06-10T07:00', '06-11T07:00']) await runWithFaults(smtp, { connect: 421 }, time);
  await limitViewerToNorth();
  await runSchedule('06-11T12:00');

  expect(smtp.mails).toMatchObject([{ text: expect.stringContaining('Revenue · All dates: 6,060') }]);
});

test('a mail has the headers for stopping it with one click', async () => {
  const { smtp } = await setUpSubscription();
  const [{ stopUrl }] = await runSchedule('06-10T07:00');

  expect(getHeader(smtp.mails[0], 'list-unsubscribe')).toBe(`<${stopUrl}>`);
  expect(getHeader(smtp.mails[0], 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
});

test("users' text stays text in the HTML and the headers", async () => {
  const { smtp, viewer } = await setUpSubscription({
    workspace: { name: '東京 =?utf-8?q?x?=\r\nBcc: other@mail.example' },
    dashboard: { title: '<img src=x> & "Co"' },
    widgets: [{ ...KPI, title: '</div><a href="x">{{name}} $t(blank)' }],
  });
  await runSchedule('06-10T07:00');
  const [mail] = smtp.mails;

  expect(mail.subject).toBe('Your daily numbers · 東京 = ?utf-8?q?x?= Bcc: other@mail.example');
  expect(mail.recipients).toEqual([viewer.email]);
  expect(mail.html).toContain('&lt;img src=x&gt; &amp; &quot;Co&quot;');
  expect(mail.html).toContain('&lt;/div&gt;&lt;a href=&quot;x&quot;&gt;{{name}} $t(blank)');
  expect(mail.html).not.toMatch(/<img|<a href="x"/);
});

test('a run with nothing due reads no alert, subscription or dataset', async () => {
  const { createAlert } = await setUpSubscription();
  await createAlert({ kind: 'below', threshold: 0 });
  await runSchedule('06-10T07:00');
  const getQuery = vi.spyOn(Query.prototype, 'get');
  onTestFinished(() => getQuery.mockRestore());
  await runSchedule('06-10T08:00');

  expect(getQuery).toHaveBeenCalledTimes(7);
  expect(sum(getQuery.mock.settledResults, ({ value }) => value.size)).toBe(0);
});
