import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Field } from '@core/datasets/fields';
import { GRAINS } from '@core/time/calendar';
import type { RelativeRange } from '@core/time/relative-range';

import { SegmentedField } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/theme/tokens';

import { NumberInput } from './number-input';
import { createRelativeSelection } from './selections';
import { useResolvedDates } from './use-resolved-dates';

export const DEFAULT_LAST_PERIODS: RelativeRange = { unit: 'month', count: 3, end: 'previous-period' };

interface LastPeriodsProps {
  field: Field;
  range: RelativeRange;
  onChange: (range: RelativeRange) => void;
}

/** Edits "the last N days, weeks, months, quarters or years". */
export function LastPeriods({ field, range, onChange }: LastPeriodsProps) {
  const { t } = useTranslation(['filters', 'common']);
  const dates = useResolvedDates()(createRelativeSelection(field, range));
  return (
    <View style={styles.form}>
      <NumberInput
        label={t('dates.periodCount')}
        keyboardType="number-pad"
        maxLength={3}
        value={range.count}
        hint={dates}
        error={dates === undefined ? t('dates.periodCountError') : undefined}
        onChange={(count) => {
          onChange({ ...range, count: count ?? NaN });
        }}
      />
      <SegmentedField
        label={t('dates.periodUnit')}
        options={GRAINS.map((grain) => ({ value: grain, label: t(`common:grain.${grain}`) }))}
        value={range.unit}
        onChange={(unit) => {
          onChange({ ...range, unit });
        }}
      />
      <SwitchRow
        label={t(`dates.includeCurrent.${range.unit}`)}
        value={range.end !== 'previous-period'}
        onChange={(isIncluded) => {
          onChange({ ...range, end: isIncluded ? 'today' : 'previous-period' });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
