import type { WidgetOptions } from '@core/widgets/widgets';

import type { DefinitionControlsProps } from './field-select';

/** The props of a group of controls in the "More" section. */
export interface OptionControlsProps extends Omit<DefinitionControlsProps, 'onChange'> {
  applicableOptions: ReadonlySet<keyof WidgetOptions>;
  onOptionsChange: (changes: WidgetOptions) => void;
}
