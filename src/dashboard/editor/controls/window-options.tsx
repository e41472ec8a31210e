import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { type Grain, GRAINS, type Interval } from '@core/time/calendar';
import { listOptionKeys, mergeOptions } from '@core/widgets/widgets';

import { FieldRow } from '@/components/ui/field-row';
import { Select } from '@/components/ui/select';

import type { DefinitionControlsProps } from './field-select';

const TO_DATE_UNITS = ['month', 'quarter', 'year'] as const;
const CHOICES = ['period', ...TO_DATE_UNITS, 'last'] as const;
/** Thirteen months reach back to the same month of last year. */
const DEFAULT_LAST_PERIODS: Interval = { unit: 'month', count: 13 };
const PERIOD_COUNTS: Record<Grain, number[]> = {
  day: [2, 3, 7, 10, 14, 21, 28, 30, 45, 60, 90, 180, 365],
  week: [2, 3, 4, 6, 8, 10, 12, 13, 16, 20, 26, 52],
  month: [2, 3, 4, 6, 9, 12, 13, 15, 18, 24, 25, 36],
  quarter: [2, 3, 4, 5, 6, 8, 9, 12, 16, 20],
  year: [2, 3, 4, 5, 10, 20],
};

type Choice = (typeof CHOICES)[number];

function getChoice(window: Interval | undefined): Choice {
  if (!window) return 'period';
  return TO_DATE_UNITS.find((unit) => unit === window.unit && window.count === 1) ?? 'last';
}

function createWindow(choice: Choice): Interval | undefined {
  if (choice === 'period') return undefined;
  return choice === 'last' ? DEFAULT_LAST_PERIODS : { unit: choice, count: 1 };
}

/** The dates that a widget covers. It stays on offer without a date field, so that a window can be removed. */
export function WindowOptions({ definition, fields, onChange }: DefinitionControlsProps) {
  const { t } = useTranslation(['period', 'filters', 'common']);
  const { window } = definition.options;
  const isApplicable =
    listOptionKeys(definition.type).includes('window') && fields.some(({ type }) => type === 'date');
  if (!isApplicable && !window) return null;
  const setWindow = (nextWindow: Interval | undefined) =>
    onChange(mergeOptions(definition, { window: nextWindow }));

  return (
    <>
      <Select
        label={t('window.label')}
        hint={window && t('window.hint')}
        options={CHOICES.map((value) => ({ value, label: t(`window.choices.${value}`) }))}
        value={getChoice(window)}
        onChange={(choice) => setWindow(createWindow(choice))}
      />
      {window && getChoice(window) === 'last' && (
        <FieldRow>
          <Select
            label={t('filters:dates.periodCount')}
            options={sort(new Set([...PERIOD_COUNTS[window.unit], window.count])).map((value) => ({
              value,
              label: String(value),
            }))}
            value={window.count}
            onChange={(count) => setWindow({ ...window, count })}
          />
          <Select
            label={t('filters:dates.periodUnit')}
            options={GRAINS.map((value) => ({ value, label: t(`common:grain.${value}`) }))}
            value={window.unit}
            onChange={(unit) => setWindow({ ...window, unit })}
          />
        </FieldRow>
      )}
    </>
  );
}
