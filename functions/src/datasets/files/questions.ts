import { DomainError, type ErrorParameters, formatErrorMessage } from '@core/errors/domain-error';
import { type FileQuestion, READ_OPTION_CHOICES } from '@core/datasets/file-reading';

import { formatRawCell, type RawCell } from './row-source';

const MAX_QUOTED_LENGTH = 60;

export function describeCell(rowNumber: number, columnName: string, cell: RawCell): ErrorParameters {
  return { row: rowNumber, column: columnName, value: formatRawCell(cell).slice(0, MAX_QUOTED_LENGTH) };
}

/** For callers that cannot be asked: refuses the input, naming the cause and the option that settles it. */
export function requireNoQuestions([question]: FileQuestion[]): void {
  if (!question) return;
  const { option, reason, parameters } = question;
  const settings = READ_OPTION_CHOICES[option].map((choice) => `${option}=${choice}`).join(' or ');
  const cause = formatErrorMessage(reason, parameters, 'en');
  throw new DomainError('readOptionRequired', { ...parameters, option, cause, settings });
}
