import type { z } from 'zod';

/** A callable's input, validated on the server, and the type of its output. */
interface CallableContract {
  input: z.ZodType;
  output: z.ZodType;
}

export type ContractTable = Record<string, CallableContract>;
