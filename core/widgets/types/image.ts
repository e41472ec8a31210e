import { z } from 'zod';

import { MAX_CAPTION_LENGTH } from '../../common/limits';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const imageSchema = createDefinitionSchema(
  'image',
  z.object({ caption: z.string().max(MAX_CAPTION_LENGTH) }),
);

export const IMAGE_TRAITS: WidgetTraits = {
  content: 'static',
  dimensionTypes: [],
  isSequential: false,
  defaultComparison: 'none',
};
