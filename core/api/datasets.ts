import type { ContractTable } from './contract';

export const DATASET_CALLABLES = {} satisfies ContractTable;
