import type { ContractTable } from './contract';

export const SIGN_IN_CALLABLES = {} satisfies ContractTable;
