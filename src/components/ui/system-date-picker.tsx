import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/use-theme';
import { formatIsoDate, type IsoDate } from '@core/time/calendar';
import { getDeviceDay } from '@core/wording/date-formatters';

import { Button } from './button';
import { Sheet } from './sheet';

interface SystemDatePickerProps {
  isOpen: boolean;
  title: string;
  value: IsoDate | null;
  min?: IsoDate;
  max?: IsoDate;
  onPick: (value: IsoDate) => void;
  onClose: () => void;
}

/** The picker works in the device's zone. Noon exists on every day, unlike midnight under daylight saving. */
function toDeviceNoon(isoDate: IsoDate): Date {
  return new Date(`${isoDate}T12:00:00`);
}

/** iOS shows the nearest allowed day in place of one out of range, but reports no change. */
function clampDate(date: IsoDate, min: IsoDate | undefined, max: IsoDate | undefined): IsoDate {
  if (min !== undefined && date < min) return min;
  return max !== undefined && date > max ? max : date;
}

/** Android's date dialog, or the iOS calendar in a sheet. */
export function SystemDatePicker({ isOpen, title, value, min, max, onPick, onClose }: SystemDatePickerProps) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { colors, isDark } = useTheme();
  const [today] = useState(() => formatIsoDate(getDeviceDay(Date.now())));
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  const pickerProps = {
    value: draftDate ?? toDeviceNoon(clampDate(value ?? max ?? min ?? today, min, max)),
    minimumDate: min === undefined ? undefined : toDeviceNoon(min),
    maximumDate: max === undefined ? undefined : toDeviceNoon(max),
  };

  function closePicker() {
    setDraftDate(null);
    onClose();
  }

  function pickDate(date: Date) {
    closePicker();
    onPick(formatIsoDate(getDeviceDay(date.getTime())));
  }

  // The component form of Android's dialog would reset the selection on every render.
  const openAndroidDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, date) => pickDate(date),
      onDismiss: closePicker,
    });
  });
  useEffect(() => {
    if (isOpen && Platform.OS === 'android') openAndroidDialog();
  }, [isOpen]);

  return (
    <Sheet
      isOpen={isOpen && Platform.OS === 'ios'}
      onClose={closePicker}
      title={title}
      footer={<Button label={t('done')} onPress={() => pickDate(pickerProps.value)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={locale}
        accentColor={colors.brandText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setDraftDate(date)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
