import type { Field } from '@core/datasets/fields';
import IconCheck from '@tabler/icons-react-native/IconCheck';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { ChipGroup } from '@/components/filters/chip-group';
import { Chip } from '@/components/ui/chip';

interface FieldChipsProps {
  fields: readonly Field[];
  selectedNames: string[];
  /** A newly selected name comes last. */
  onChange: (names: string[]) => void;
}

export function FieldChips({ fields, selectedNames, onChange }: FieldChipsProps) {
  return (
    <ChipGroup>
      {fields
        .filter(({ name, isHidden }) => !isHidden || selectedNames.includes(name))
        .map(({ name, type }) => {
          const isSelected = selectedNames.includes(name);
          const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              icon={isSelected ? IconCheck : FIELD_TYPE_ICONS[type]}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? otherNames : [...otherNames, name])}
            />
          );
        })}
    </ChipGroup>
  );
}
