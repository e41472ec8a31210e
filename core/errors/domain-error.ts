import type { Language } from '../common/languages';
import { ACCESS_ERRORS } from './access-errors';
import { ALERT_ERRORS } from './alert-errors';
import { ANALYSIS_ERRORS } from './analysis-errors';
import { COMMON_ERRORS } from './common-errors';
import { CONNECTION_ERRORS } from './connection-errors';
import { DASHBOARD_ERRORS } from './dashboard-errors';
import { DATASET_ERRORS } from './dataset-errors';
import type { ErrorCode } from './error-table';
import { FIELD_ERRORS } from './field-errors';
import { FILE_ERRORS } from './file-errors';
import { FILTER_ERRORS } from './filter-errors';
import { LOAD_ERRORS } from './load-errors';
import { METRIC_ERRORS } from './metric-errors';
import { QUERY_ERRORS } from './query-errors';
import { SIGN_IN_ERRORS } from './sign-in-errors';
import { WORKSPACE_ERRORS } from './workspace-errors';

const ERRORS = {
  ...ACCESS_ERRORS,
  ...ALERT_ERRORS,
  ...ANALYSIS_ERRORS,
  ...COMMON_ERRORS,
  ...CONNECTION_ERRORS,
  ...DASHBOARD_ERRORS,
  ...DATASET_ERRORS,
  ...FIELD_ERRORS,
  ...FILE_ERRORS,
  ...FILTER_ERRORS,
  ...LOAD_ERRORS,
  ...METRIC_ERRORS,
  ...QUERY_ERRORS,
  ...SIGN_IN_ERRORS,
  ...WORKSPACE_ERRORS,
};

export type ErrorReason = keyof typeof ERRORS;
export type ErrorParameters = Record<string, string | number>;

/** An error as it travels to a caller. The app words it in the user's language from `reason`. */
export interface SerializedError {
  code: ErrorCode;
  message: string;
  reason: ErrorReason;
  parameters: ErrorParameters;
}

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(ERRORS, value);
}

export function formatErrorMessage(
  reason: ErrorReason,
  parameters: ErrorParameters,
  language: Language,
): string {
  return ERRORS[reason][language].replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => {
    const value = parameters[name] ?? '';
    return typeof value === 'number' ? value.toLocaleString(language) : value;
  });
}

/** A refusal whose cause the caller can act on. Any other exception is reported as an internal fault. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly reason: ErrorReason;
  readonly parameters: ErrorParameters;

  constructor(reason: ErrorReason, parameters: ErrorParameters = {}) {
    super(formatErrorMessage(reason, parameters, 'en'));
    this.code = ERRORS[reason].code;
    this.reason = reason;
    this.parameters = parameters;
  }

  serialize(): SerializedError {
    return { code: this.code, message: this.message, reason: this.reason, parameters: this.parameters };
  }
}
