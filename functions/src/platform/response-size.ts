import { MEBIBYTE } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';

/** Cloud Functions fails a response above 32 MB, which the emulator lets pass. The rest is left for charts. */
const MAX_ROW_MEBIBYTES = 24;

/** Returns a function that adds `rows` to the size of one response, or throws if they no longer fit. */
export function createResponseSizeCheck(): (rows: readonly object[]) => void {
  let remainingBytes = MAX_ROW_MEBIBYTES * MEBIBYTE;
  return (rows) => {
    const byteCount = Buffer.byteLength(JSON.stringify(rows));
    if (byteCount > remainingBytes)
      throw new DomainError('responseTooLarge', { megabytes: MAX_ROW_MEBIBYTES });
    remainingBytes -= byteCount;
  };
}
