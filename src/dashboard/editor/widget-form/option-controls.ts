import type { WidgetOptions } from '@core/widgets';

import { FormField } from '@/components/ui/form-field';
import type { ChoiceProps } from '@/components/ui/option-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';

import type { DefinitionControlsProps } from './field-select';

/** The props of a group of controls in the "More" section. */
export interface OptionControlsProps extends Omit<DefinitionControlsProps, 'onChange'> {
  applicableOptions: ReadonlySet<keyof WidgetOptions>;
  onOptionsChange: (changes: WidgetOptions) => void;
}

export function SegmentedField<const Value>(props: ChoiceProps<Value> & { label: string }) {
  return (
    <FormField label={props.label}>
      <SegmentedControl {...props} />
    </FormField>
  );
}
