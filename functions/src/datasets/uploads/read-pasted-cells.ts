import type { ParsedInput } from '@core/api/callables';

import type { Caller } from '../../platform/callable';
import { requireMember } from '../../platform/membership';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { readTimeZone } from '../loads/load-target';

const PASTE_LIMIT: RateLimit = { name: 'readPastedCells', maxCount: 600, windowMinutes: 60 };

export async function readPastedCells(
  { workspaceId, text, fields, ...choices }: ParsedInput<'readPastedCells'>,
  { userId }: Caller,
) {
  await requireMember(workspaceId, userId, 'build');
  await consumeRateLimit(PASTE_LIMIT, userId);
  const { readPastedText } = await import('../files/pasted-cells');
  return readPastedText(text, {
    ...choices,
    fields: fields ?? undefined,
    timeZone: await readTimeZone(workspaceId),
  });
}
