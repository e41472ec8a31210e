import { z } from 'zod';

import { type ErrorReason, isErrorReason } from './domain-error';

/** A `DomainError` in a document. A reason that this release does not know reads as a fault. */
export const storedErrorSchema = z.object({
  reason: z.custom<ErrorReason>(isErrorReason).catch('serverFault'),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});
