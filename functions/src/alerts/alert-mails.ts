import { getAccessKey, type Reading } from '@core/alerts/alerts';
import {
  describeLoadNotice,
  describeReading,
  describeRule,
  getSubjectName,
} from '@core/alerts/describe-alert';
import { loadNoticeSchema } from '@core/alerts/load-notices';
import { formatErrorMessage } from '@core/errors/domain-error';
import { canModify } from '@core/workspaces/permissions';

import { findDataset } from '../datasets/stored-dataset';
import { skipIfBroken } from '../findings/skip-if-broken';
import type { Entry, MailContent } from '../mail/mail-content';
import type { MailRequest } from '../mail/outbox';
import { createResultDescriber, type Recipient } from '../mail/recipient';
import { parseDocument } from '../platform/firebase';
import { getLoadNoticeCollection } from './load-notices';
import { evaluateAlert, findAlert } from './stored-alerts';
import { withdrawUndoneCrossings } from './undone-crossings';

/** Null if the alert is gone, or what it found was undone or is hidden from the recipient by now. */
export async function composeAlertMail(
  request: MailRequest<'alert'>,
  recipient: Recipient,
): Promise<MailContent | null> {
  const { member, workspace, context, wording, messages } = recipient;
  const alert = await findAlert(request.alertId);
  const evaluation = alert && (await skipIfBroken(evaluateAlert(alert, context)));
  if (!alert || !evaluation) return null;
  const { result, source, readings, properties } = evaluation;
  // The crossings may rest on rows that are hidden from the recipient by now.
  const crossings =
    request.accessKey === getAccessKey(member)
      ? await withdrawUndoneCrossings(request, alert, evaluation)
      : readings.slice(-1).filter(({ side }) => side);
  if (crossings.length === 0) return null;

  const rule = { subject: result.subject, condition: alert.condition };
  const section = {
    title: properties.dashboardTitle,
    path: `alerts/${alert.id}?dashboardId=${alert.dashboardId}`,
  };
  const stop = { topic: 'alert', alertId: alert.id } as const;
  if (!workspace.mailShowsFigures) {
    const title = messages.formatAlertTitle(getSubjectName(result.subject, wording.t));
    return { title, sections: [{ ...section, entries: [], notes: [messages.figuresHidden] }], stop };
  }

  function describeCrossing(crossing: Reading): Entry {
    const { period, valueText, verdict, tone } = describeReading(crossing, rule, result.today, wording);
    const label = `${getSubjectName(result.subject, wording.t)} · ${period}`;
    return { label, valueText, lines: [{ highlight: { text: verdict ?? '', tone } }] };
  }
  const entries = crossings.map(describeCrossing);
  const isWarning = entries.some(({ lines }) => lines[0]?.highlight?.tone === 'danger');
  const { filters, dataTime } = (await createResultDescriber(recipient, [source]))(result);
  return {
    title: describeRule(rule, wording),
    sections: [{ ...section, isWarning, entries, notes: [filters, dataTime] }],
    stop,
  };
}

/** Null if the alert is gone or has resumed. */
export async function composePausedAlertMail(
  { alertId }: MailRequest<'paused-alert'>,
  recipient: Recipient,
): Promise<MailContent | null> {
  const { settings, wording, messages } = recipient;
  const alert = await findAlert(alertId);
  if (!alert?.problem) return null;
  const text = formatErrorMessage(alert.problem.reason, alert.problem.parameters, settings.language);
  const subjectName = getSubjectName(alert.subject, wording.t);
  return {
    title: messages.formatPausedTitle(subjectName),
    sections: [
      {
        title: alert.dashboardTitle || subjectName,
        path: `alerts/${alertId}`,
        isWarning: true,
        entries: [{ lines: [{ text }] }],
        notes: [messages.pausedHint],
      },
    ],
    stop: { topic: 'alert', alertId },
  };
}

/** Null if the recipient has turned these off, or is no longer responsible for the dataset. */
export async function composeLoadNoticeMail(
  { noticeId }: MailRequest<'load-notice'>,
  { member, workspace, settings, wording, messages }: Recipient,
): Promise<MailContent | null> {
  const snapshot = await getLoadNoticeCollection().doc(noticeId).get();
  if (!snapshot.exists || !settings.mailsLoadNotices) return null;
  const notice = parseDocument(loadNoticeSchema, snapshot);
  const dataset = await findDataset(notice.datasetId);
  if (!dataset || !canModify(member, dataset)) return null;

  const { title, cause } = describeLoadNotice(notice, settings.language, wording.t);
  // A refusal can quote cells of the file.
  const text = notice.refusal && !workspace.mailShowsFigures ? messages.causeHidden : cause;
  const dataTime = wording.t('dataTime', {
    ns: 'captions',
    time: wording.formatTimestamp(dataset.updatedAt),
  });
  return {
    title,
    sections: [
      {
        title: dataset.name,
        path: `datasets/${dataset.id}`,
        isWarning: true,
        entries: [{ lines: [{ text }] }],
        notes: [dataTime],
      },
    ],
    stop: { topic: 'loads' },
  };
}
