import type { LoadChoice, LoadMode, LoadPreview, OverlapChoice, RowCounts } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';

function hasKey({ keyFieldNames, isKeyProposed }: LoadPreview): boolean {
  return keyFieldNames.length > 0 && !isKeyProposed;
}

/** Undefined if the server would refuse `choice`. */
export function getOutcomeCounts({ outcomes }: LoadPreview, choice: LoadChoice): RowCounts | undefined {
  const outcome = outcomes[choice];
  return 'error' in outcome ? undefined : outcome;
}

export function findRefusal({ outcomes }: LoadPreview, choice: LoadChoice): DomainError | undefined {
  const outcome = outcomes[choice];
  return 'error' in outcome ? new DomainError(outcome.error.reason, outcome.error.parameters) : undefined;
}

/** The choices that apply to this dataset and file, the safest first. */
export function listLoadChoices(preview: LoadPreview): LoadChoice[] {
  const { hasOverlap, keyFieldNames, dateRange } = preview;
  const canAppend = !hasKey(preview);
  const skippedRowCount = getOutcomeCounts(preview, 'append-new')?.unchangedRowCount ?? 0;
  const choices: (LoadChoice | false)[] = [
    canAppend && !hasOverlap && 'append',
    keyFieldNames.length > 0 && 'upsert',
    dateRange !== null && 'replace-dates',
    hasOverlap && skippedRowCount > 0 && 'append-new',
    canAppend && hasOverlap && 'append',
    'replace',
  ];
  return choices.filter((choice) => choice !== false);
}

/** Null if the person must choose: without a key, only they know what an overlap means. */
export function getDefaultChoice(preview: LoadPreview): LoadChoice | null {
  if (hasKey(preview)) return 'upsert';
  return preview.hasOverlap ? null : 'append';
}

/** `chosen` may date from another file, to which other choices applied. */
export function resolveChoice(preview: LoadPreview, chosen: LoadChoice | null): LoadChoice | null {
  if (chosen === null) return getDefaultChoice(preview);
  return listLoadChoices(preview).includes(chosen) ? chosen : null;
}

/** What `commitUpload` needs to load a file as `choice`. */
export function toLoadRequest(
  preview: LoadPreview | null,
  choice: LoadChoice,
): { mode: LoadMode; key?: string[]; overlap?: OverlapChoice } {
  if (choice === 'append-new') return { mode: 'append', overlap: 'skip' };
  // Without `overlap`, the server still refuses one that has arisen since the preview.
  if (choice === 'append' && preview?.hasOverlap) return { mode: choice, overlap: 'keep' };
  if (choice === 'upsert' && preview?.isKeyProposed) return { mode: choice, key: preview.keyFieldNames };
  return { mode: choice };
}
