import type { ContractTable } from './contract';

export const ANALYSIS_CALLABLES = {} satisfies ContractTable;
