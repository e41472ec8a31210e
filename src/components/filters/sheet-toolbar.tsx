import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconSortAscendingLetters from '@tabler/icons-react-native/IconSortAscendingLetters';
import IconSortDescending from '@tabler/icons-react-native/IconSortDescending';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FacetContext, FacetsResult } from '@core/api/facets';
import type { MetricReference } from '@core/queries/filters';
import { countsAllRows, isSameMetric } from '@core/queries/metric-filters';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { spacing } from '@/theme/tokens';

/** With fewer fields, scrolling is quicker than searching. */
const MIN_SEARCHABLE_FIELDS = 6;

/** Which figures stand beside the values, and in which order. */
export type FigureSettings = Pick<FacetContext, 'metric' | 'order'>;

interface SheetToolbarProps {
  result: FacetsResult | undefined;
  settings: FigureSettings;
  onSettingsChange: (settings: FigureSettings) => void;
  /** Given on every page but the overview. */
  onShowOverview: (() => void) | undefined;
  onFindField: () => void;
}

/** Navigation, metric and order, in the footer where a thumb reaches them. It makes room for the keyboard. */
export function SheetToolbar({
  result,
  settings,
  onSettingsChange,
  onShowOverview,
  onFindField,
}: SheetToolbarProps) {
  const { t } = useTranslation(['sheet', 'filters']);
  const { describeMetric } = useFilterDescriber();
  const [isChoosingMetric, setIsChoosingMetric] = useState(false);
  if (useIsKeyboardVisible()) return null;

  const { fields = [], metrics = [], metric } = result ?? {};
  const references = metrics.map(({ reference }) => reference);
  const options: Option<MetricReference | 'rows'>[] = [
    ...references
      .filter((reference) => !countsAllRows(reference))
      .map((value) => ({ value, label: describeMetric(value) })),
    { value: 'rows', label: t('figures.rows') },
  ];
  const shownOption =
    options.find(({ value }) => value !== 'rows' && metric && isSameMetric(value, metric.reference)) ??
    options.at(-1)!;
  const isByName = settings.order === 'name';

  return (
    <View style={styles.toolbar}>
      <ChipRow role="group" label={t('toolbar')}>
        {onShowOverview ? (
          <Chip icon={IconArrowLeft} label={t('overview')} onPress={onShowOverview} />
        ) : (
          fields.length >= MIN_SEARCHABLE_FIELDS && (
            <Chip icon={IconSearch} label={t('filters:fields.find')} onPress={onFindField} />
          )
        )}
        {options.length > 1 && (
          <Chip
            hasChevron
            icon={IconChartBar}
            label={shownOption.label}
            accessibilityLabel={t('figures.shown', { metric: shownOption.label })}
            onPress={() => setIsChoosingMetric(true)}
          />
        )}
        <Chip
          icon={isByName ? IconSortAscendingLetters : IconSortDescending}
          label={t(isByName ? 'order.name' : 'order.largest')}
          accessibilityLabel={t('order.label', { order: t(isByName ? 'order.name' : 'order.largest') })}
          onPress={() => onSettingsChange({ ...settings, order: isByName ? 'largest' : 'name' })}
        />
      </ChipRow>
      <OptionSheet
        isOpen={isChoosingMetric}
        onClose={() => setIsChoosingMetric(false)}
        title={t('figures.title')}
        options={options}
        value={shownOption.value}
        onChange={(value) => onSettingsChange({ ...settings, metric: value })}
      />
    </View>
  );
}

// A chip's touch target is taller than its pill, and stands in for the footer's padding.
const styles = StyleSheet.create({ toolbar: { marginTop: -spacing.sm, marginBottom: -spacing.xs } });
