import type { Language } from '../common/languages';
import { type ErrorReason, formatErrorMessage, isErrorReason } from '../errors/domain-error';
import type { LoadNotice } from './load-notices';

const CAUSES_BY_REASON: Partial<Record<ErrorReason, ErrorReason>> = {
  loadOverlaps: 'fileRepeatsRows',
  sheetAmbiguous: 'severalSheetsFit',
};

/** Words a loader's refusal for the dataset's owner, without the query parameters that it names for the caller. */
export function describeRefusal(
  { reason, parameters }: NonNullable<LoadNotice['refusal']>,
  language: Language,
): string {
  const causeReason = CAUSES_BY_REASON[reason] ?? parameters.causeReason;
  if (!isErrorReason(causeReason)) return formatErrorMessage(reason, parameters, language);
  const cause = formatErrorMessage(causeReason, parameters, language);
  return formatErrorMessage('answerRequired', { cause }, language);
}
