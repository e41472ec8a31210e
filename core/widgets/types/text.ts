import { z } from 'zod';

import { createDefinitionSchema } from '../type-contract';

export const MAX_NOTE_LENGTH = 600;

/** `title` is its heading. */
export const textSchema = createDefinitionSchema('text', z.object({ note: z.string().max(MAX_NOTE_LENGTH) }));
