import type { z } from 'zod';

import { ACCESS_CALLABLES } from './access';
import { ALERT_CALLABLES } from './alerts';
import { ANALYSIS_CALLABLES } from './analysis';
import { DASHBOARD_CALLABLES } from './dashboards';
import { DATASET_CALLABLES } from './datasets';
import { FIELD_CALLABLES } from './fields';
import { METRIC_CALLABLES } from './metrics';
import { QUERY_CALLABLES } from './queries';
import { ROW_CALLABLES } from './rows';
import { SIGN_IN_CALLABLES } from './sign-in';
import { UPLOAD_CALLABLES } from './uploads';
import { WORKSPACE_CALLABLES } from './workspaces';

/** Every callable function by name. App and server both take their types from this table. */
export const CALLABLES = {
  ...ACCESS_CALLABLES,
  ...ALERT_CALLABLES,
  ...ANALYSIS_CALLABLES,
  ...DASHBOARD_CALLABLES,
  ...DATASET_CALLABLES,
  ...METRIC_CALLABLES,
  ...FIELD_CALLABLES,
  ...QUERY_CALLABLES,
  ...ROW_CALLABLES,
  ...SIGN_IN_CALLABLES,
  ...UPLOAD_CALLABLES,
  ...WORKSPACE_CALLABLES,
};

export type CallableName = keyof typeof CALLABLES;
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLES)[Name]['input']>;
export type ParsedInput<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['output']>;
