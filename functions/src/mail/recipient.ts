import { type Caption, describeResult } from '@core/captions/describe-result';
import { MAX_APPLIED_VALUES, type ResultHeader } from '@core/queries/results';
import { createFilterDescriber } from '@core/wording/filter-description';
import { type Member, memberSchema, type Workspace, workspaceSchema } from '@core/workspaces/workspaces';

import { findMailAddress } from '../platform/accounts';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getMemberRef, getWorkspaceRef } from '../platform/membership';
import type { DataSource } from '../queries/data-source';
import { describeRestriction } from '../queries/handlers/access';
import { createQueryContext, type QueryContext } from '../queries/query-context';
import { ensureMailSettings, type StoredMailSettings } from './mail-settings';
import { createMailWording } from './mail-wording';
import { MAIL_MESSAGES, type MailMessages } from './messages';
import type { MemberKey } from './outbox';

/** A member as they are at the moment of sending. A mail reads data only through `context`. */
export interface Recipient {
  email: string;
  member: Member;
  workspace: Workspace;
  settings: StoredMailSettings;
  context: QueryContext;
  wording: ReturnType<typeof createMailWording>;
  messages: MailMessages;
}

/** Null if the membership has ended, or the account is deleted or disabled. */
export async function findRecipient({ workspaceId, userId }: MemberKey): Promise<Recipient | null> {
  const [memberSnapshot, workspaceSnapshot] = await getDatabase().getAll(
    getMemberRef(workspaceId, userId),
    getWorkspaceRef(workspaceId),
  );
  if (!memberSnapshot?.exists || !workspaceSnapshot?.exists) return null;
  const email = await findMailAddress(userId);
  if (!email) return null;
  const workspace = parseDocument(workspaceSchema, workspaceSnapshot);
  const settings = await ensureMailSettings({ workspaceId, userId });
  return {
    email,
    member: parseDocument(memberSchema, memberSnapshot),
    workspace,
    settings,
    context: createQueryContext({ userId, email }),
    wording: createMailWording(settings, workspace),
    messages: MAIL_MESSAGES[settings.language],
  };
}

/** Returns `describeResult` for results from `sources`, with the recipient's row rules. */
export async function createResultDescriber(
  { wording }: Recipient,
  sources: readonly DataSource[],
): Promise<(result: ResultHeader) => Caption> {
  const restrictions = await Promise.all(sources.map(describeRestriction));
  const captionWording = {
    ...createFilterDescriber(
      wording.translator.getFixedT<['filters', 'common']>(null, ['filters', 'common']),
      wording.formatters,
      MAX_APPLIED_VALUES,
    ),
    t: wording.translator.getFixedT(null, 'captions'),
    restrictions: new Map(restrictions.map((restriction) => [restriction.datasetId, restriction])),
    formatTimestamp: wording.formatTimestamp,
  };
  return (result) => describeResult(result, captionWording);
}
