import type { Theme } from '@/theme/themes';

import type { MeasureDefinition } from '@core/wording/measure-label';

/** The colour of a bar below zero: a loss, unless lower values are good. */
export function getNegativeColor({ options }: MeasureDefinition, { colors }: Theme): string {
  return options.goodDirection === 'down' ? colors.success : colors.dangerText;
}
