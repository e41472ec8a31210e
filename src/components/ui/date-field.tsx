import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useFormatters } from '@/i18n/use-formatters';
import { fontFamily, iconSize, MIN_TOUCH_SIZE, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import type { IsoDate } from '@core/time/calendar';

import { FormField, type FormFieldProps, useInputBoxStyles } from './form-field';
import { IconButton } from './icon-button';
import { SystemDatePicker } from './system-date-picker';
import { Text } from './text';
import { Touchable } from './touchable';

interface DateFieldProps extends FormFieldProps {
  value: IsoDate | null;
  onChange: (value: IsoDate | null) => void;
  min?: IsoDate;
  max?: IsoDate;
  isDisabled?: boolean;
}

export function DateField(props: DateFieldProps) {
  const styles = useInputBoxStyles();
  return (
    <FormField {...props}>
      <View style={[styles.box, Boolean(props.error) && styles.invalid]}>
        {Platform.OS === 'web' ? <BrowserDateInput {...props} /> : <PhoneDateInput {...props} />}
      </View>
    </FormField>
  );
}

function PhoneDateInput({ label, value, onChange, min, max, isDisabled }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useInputBoxStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value === null ? t('pickDate') : formatDate(value);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        isDisabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
        style={styles.value}
      >
        <Text
          variant="bodyLarge"
          tone={value === null ? 'muted' : 'default'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Text>
      </Touchable>
      {value === null ? (
        <IconCalendar size={iconSize.list} color={colors.mutedText} />
      ) : (
        <IconButton
          icon={IconX}
          size={iconSize.button}
          label={t('clearField', { label })}
          isDisabled={isDisabled}
          onPress={() => onChange(null)}
          style={styles.trailing}
        />
      )}
      <SystemDatePicker
        isOpen={isPickerOpen}
        title={label}
        value={value}
        min={min}
        max={max}
        onPick={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function BrowserDateInput({ label, value, onChange, min, max = '9999-12-31', isDisabled }: DateFieldProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max}
      disabled={isDisabled}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        flex: 1,
        minWidth: 0,
        height: MIN_TOUCH_SIZE,
        padding: 0,
        border: 0,
        outline: 0,
        background: 'none',
        color: value === null ? colors.mutedText : colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: fontFamily.regular,
        fontSize: typography.bodyLarge.fontSize,
      }}
    />
  );
}
