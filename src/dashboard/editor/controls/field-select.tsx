import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { type Field, findField } from '@core/datasets/fields';
import { getWidgetTraits, type WidgetDefinition } from '@core/widgets/widgets';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import type { FormFieldProps } from '@/components/ui/form-field';
import type { Option } from '@/components/ui/option-sheet';
import { Select } from '@/components/ui/select';

/** The props of a group of controls that edit a definition. */
export interface DefinitionControlsProps {
  definition: WidgetDefinition;
  fields: readonly FieldProfile[];
  onChange: (definition: WidgetDefinition) => void;
}

/** The fields that the definition's type can group by, those of the best type first. */
export function listDimensionChoices({
  definition,
  fields,
}: Omit<DefinitionControlsProps, 'onChange'>): FieldProfile[] {
  return getWidgetTraits(definition.type).dimensionTypes.flatMap((type) =>
    fields.filter((field) => field.type === type),
  );
}

interface FieldSelectProps extends FormFieldProps {
  fields: readonly Field[];
  value: string | null | undefined;
  /** Adds a first option that stands for no field. */
  noneLabel?: string;
  /** Not called when the current value is chosen again. */
  onChange: (name: string | null) => void;
}

export function FieldSelect({ fields, value, noneLabel, onChange, ...fieldProps }: FieldSelectProps) {
  const selectedName = value ? findField(fields, value)?.name : null;
  const options: Option<string | null>[] = [
    ...(noneLabel ? [{ value: null, label: noneLabel }] : []),
    ...fields
      .filter(({ name, isHidden }) => !isHidden || name === selectedName)
      .map(({ name, type }) => ({ value: name, label: name, icon: FIELD_TYPE_ICONS[type] })),
  ];
  return (
    <Select
      {...fieldProps}
      options={options}
      value={selectedName}
      onChange={(name) => {
        if (name !== selectedName) onChange(name);
      }}
    />
  );
}
