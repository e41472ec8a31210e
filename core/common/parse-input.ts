import type { z } from 'zod';

import { DomainError } from '../errors/domain-error';

/** Validates untrusted input. The error names the first invalid property and the violated constraint. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [detail = ''] = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  throw new DomainError('invalidInput', { detail });
}
