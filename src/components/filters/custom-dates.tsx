import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateFacet } from '@core/api/facets';
import { formatIsoDate, parseIsoDate } from '@core/time/calendar';

import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';

import { createRangeSelection, getRangeBounds, isReversedRange, type SelectionProps } from './selections';

/** A first and a last day, either of which may stay open. */
export function CustomDates({
  facet,
  selection,
  onChange,
}: SelectionProps & { facet: Pick<DateFacet, 'name' | 'type' | 'extent'> }) {
  const { t } = useTranslation('filters');
  const { formatDateRange } = useFormatters();
  // After a drill into an hour the bounds carry a time, which a date field does not accept.
  const [from = null, to = null] = getRangeBounds(selection).map((bound) =>
    bound === null ? null : formatIsoDate(parseIsoDate(String(bound))),
  );

  return (
    <View style={styles.container}>
      <FieldRow>
        <DateField
          label={t('range.from')}
          value={from}
          onChange={(date) => {
            onChange(createRangeSelection(facet, date, to));
          }}
        />
        <DateField
          label={t('range.to')}
          value={to}
          min={from ?? undefined}
          error={selection && isReversedRange(selection) ? t('dates.beforeFrom') : undefined}
          onChange={(date) => {
            onChange(createRangeSelection(facet, from, date));
          }}
        />
      </FieldRow>
      {facet.extent && (
        <Text variant="caption" tone="muted">
          {t('dates.extent', { range: formatDateRange(facet.extent) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xs },
});
