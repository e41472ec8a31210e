import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFontScale } from '@/theme/font-scale';
import { iconSize } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { FormField, type FormFieldProps, useInputBoxStyles } from './form-field';
import { type ChoiceProps, OptionSheet } from './option-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectProps<Value> extends FormFieldProps, ChoiceProps<Value> {
  placeholder?: string;
  isDisabled?: boolean;
}

export function Select<const Value>({
  options,
  value,
  onChange,
  placeholder,
  isDisabled,
  ...fieldProps
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useInputBoxStyles();
  const fontScale = useFontScale();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder ?? t('choose');
  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        aria-expanded={isOpen}
        feedback="highlight"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        {selectedOption?.icon && <selectedOption.icon size={iconSize.list} color={colors.mutedText} />}
        <Text
          variant="bodyLarge"
          tone={selectedOption ? 'default' : 'muted'}
          numberOfLines={Math.ceil(fontScale)}
          style={styles.value}
        >
          {text}
        </Text>
        <IconChevronDown size={iconSize.list} color={colors.mutedText} />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}
