import type { Field } from '@core/datasets/fields';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { Chip } from '@/components/ui/chip';
import { Select } from '@/components/ui/select';

import { ChipRow } from '@/components/ui/chip-row';

const MAX_CHIP_COUNT = 12;

interface FieldPickerProps {
  label: string;
  fields: readonly Field[];
  fieldName: string;
  onChange: (fieldName: string) => void;
}

/** Chips for a few fields, a searchable list for many. */
export function FieldPicker({ label, fields, fieldName, onChange }: FieldPickerProps) {
  if (fields.length > MAX_CHIP_COUNT) {
    const options = fields.map(({ name, type }) => ({
      value: name,
      label: name,
      icon: FIELD_TYPE_ICONS[type],
    }));
    return <Select label={label} isLabelHidden options={options} value={fieldName} onChange={onChange} />;
  }
  return (
    <ChipRow role="radiogroup" label={label}>
      {fields.map(({ name }) => (
        <Chip
          key={name}
          role="radio"
          label={name}
          isSelected={name === fieldName}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}
