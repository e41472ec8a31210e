import { type ComponentProps, useState } from 'react';

import { TextField } from '@/components/ui/text-field';
import { useFormatters } from '@/i18n/use-formatters';

interface NumberInputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  /** Null for an empty field, NaN for text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Keeps text as it was typed, such as "1." or "1,000", for as long as it stands for `value`. */
export function NumberInput({ value, onChange, ...fieldProps }: NumberInputProps) {
  const { parseNumber, formatNumberInput } = useFormatters();
  const [typedText, setTypedText] = useState('');
  const parseText = (text: string) => (text.trim() === '' ? null : (parseNumber(text) ?? NaN));
  const isTypedValue = Number.isNaN(value) || parseText(typedText) === value;

  return (
    <TextField
      {...fieldProps}
      enterKeyHint="done"
      value={isTypedValue ? typedText : formatNumberInput(value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseText(text));
      }}
    />
  );
}
