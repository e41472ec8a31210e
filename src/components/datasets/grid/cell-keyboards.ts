import type { KeyboardTypeOptions } from 'react-native';

import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';
import type { FieldType } from '@core/datasets/fields';

export const CELL_KEYBOARDS: Record<FieldType, KeyboardTypeOptions> = {
  text: 'default',
  number: SIGNED_NUMBER_KEYBOARD,
  date: SIGNED_NUMBER_KEYBOARD,
  // Android's number pad has no colon.
  datetime: 'default',
};
