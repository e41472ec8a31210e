import { z } from 'zod';

export const valueFormatSchema = z.object({
  /** `percent` shows the fraction 0.25 as 25%. */
  style: z.enum(['number', 'currency', 'percent']),
  /** ISO 4217 code. */
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
  decimals: z.int().min(0).max(6).optional(),
});
export type ValueFormat = z.infer<typeof valueFormatSchema>;
