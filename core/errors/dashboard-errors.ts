import type { ErrorTable } from './error-table';

export const DASHBOARD_ERRORS = {} satisfies ErrorTable;
