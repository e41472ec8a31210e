import type { Icon } from '@tabler/icons-react-native';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { iconSize } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { FormField, type FormFieldProps, useInputBoxStyles } from './form-field';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends FormFieldProps, Omit<TextInputProps, 'style'> {
  icon?: Icon;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon: LeadingIcon,
  trailing,
  isDisabled,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useInputBoxStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {LeadingIcon && <LeadingIcon size={iconSize.list} color={colors.mutedText} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FormField>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown while the value is invalid, in place of the schema's untranslated message. */
  invalidMessage?: string;
}

/** A `TextField` bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  error,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error ? (invalidMessage ?? fieldState.error.message) : error}
    />
  );
}
