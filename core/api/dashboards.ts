import type { ContractTable } from './contract';

export const DASHBOARD_CALLABLES = {} satisfies ContractTable;
