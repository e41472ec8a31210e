import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';

import {
  MAIL_FREQUENCIES,
  type MailSchedule,
  mailScheduleSchema,
  MAX_MAIL_DAY_OF_MONTH,
} from '@core/mail/mail-settings';
import { formatIsoDateTime, SECONDS_PER_HOUR } from '@core/time/date-time';

import { FieldRow } from '@/components/ui/field-row';
import { Select } from '@/components/ui/select';
import { useFormatters } from '@/i18n/use-formatters';

const HOURS = range(24);
const WEEKDAYS = range(7);
const DAYS_OF_MONTH = range(1, MAX_MAIL_DAY_OF_MONTH + 1);

interface ScheduleFieldsProps {
  schedule: MailSchedule | null;
  onChange: (schedule: MailSchedule | null) => void;
  isDisabled: boolean;
}

export function ScheduleFields({ schedule, onChange, isDisabled }: ScheduleFieldsProps) {
  const { t } = useTranslation('alerts');
  const { formatWeekday, formatPeriod } = useFormatters();
  const formatHour = (hour: number) => formatPeriod(formatIsoDateTime(hour * SECONDS_PER_HOUR), 'hour');
  return (
    <>
      <Select
        label={t('mail.frequency')}
        options={(['never', ...MAIL_FREQUENCIES] as const).map((value) => ({
          value,
          label: t(`mail.frequencies.${value}`),
        }))}
        value={schedule?.frequency ?? 'never'}
        onChange={(frequency) =>
          onChange(frequency === 'never' ? null : mailScheduleSchema.parse({ ...schedule, frequency }))
        }
        isDisabled={isDisabled}
      />
      {schedule && (
        <FieldRow>
          {schedule.frequency === 'weekly' && (
            <Select
              label={t('mail.day')}
              options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'long') }))}
              value={schedule.weekday}
              onChange={(weekday) => onChange({ ...schedule, weekday })}
              isDisabled={isDisabled}
            />
          )}
          {schedule.frequency === 'monthly' && (
            <Select
              label={t('mail.day')}
              options={DAYS_OF_MONTH.map((value) => ({ value, label: String(value) }))}
              value={schedule.dayOfMonth}
              onChange={(dayOfMonth) => onChange({ ...schedule, dayOfMonth })}
              isDisabled={isDisabled}
            />
          )}
          <Select
            label={t('mail.time')}
            options={HOURS.map((value) => ({ value, label: formatHour(value) }))}
            value={schedule.hour}
            onChange={(hour) => onChange({ ...schedule, hour })}
            isDisabled={isDisabled}
          />
        </FieldRow>
      )}
    </>
  );
}
