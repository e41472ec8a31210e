import IconX from '@tabler/icons-react-native/IconX';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Facet, MAX_FACET_VALUES } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import { isDateRangeFilter } from '@core/queries/date-filters';
import type { Filter } from '@core/queries/filters';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { PinnedFontScale, useIsNarrowLayout } from '@/theme/font-scale';
import { iconSize, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ChipGroup } from './chip-group';
import { DateOverlapNotices } from './date-overlap-notices';
import { DatePresetChips } from './date-preset-chips';
import { FilterChips } from './filter-chips';
import { NumberRange } from './number-range';
import { isFilterOnField, isValidSelection, type SelectionProps } from './selections';
import { TopValues } from './top-values';
import { useResolvedDates } from './use-resolved-dates';
import { ValueChips } from './value-chips';
import { ValueModeSwitch } from './value-mode-switch';

const TOP_VALUE_COUNT = 4;

interface ControlProps extends SelectionProps {
  facet: Facet;
}

function FieldControl({ facet, onOpenPage, ...props }: ControlProps & { onOpenPage: () => void }) {
  const { t } = useTranslation('filters');
  if (facet.type === 'date') return <DatePresetChips facet={facet} onShowAll={onOpenPage} {...props} />;
  if (facet.type === 'number') return <NumberRange facet={facet} {...props} />;
  if (facet.valueCount === 0) return <Text tone="muted">{t('fields.allBlank')}</Text>;
  if (facet.valueCount <= MAX_FACET_VALUES) return <ValueChips facet={facet} {...props} />;
  return (
    <View style={styles.fullBleed}>
      <TopValues facet={facet} rowCount={TOP_VALUE_COUNT} onSearch={onOpenPage} {...props} />
    </View>
  );
}

function SelectionSummary({ facet, selection, onChange }: ControlProps) {
  const { describeCondition } = useFilterDescriber();
  const getResolvedDates = useResolvedDates();
  if (!selection || !isValidSelection(selection)) return null;
  if (facet.type === 'text')
    return <ValueModeSwitch field={facet} selection={selection} onChange={onChange} />;
  return (
    <PinnedFontScale>
      <Text variant="small" tone="muted" align="right" style={styles.summary}>
        {selection.relative || isDateRangeFilter(selection)
          ? getResolvedDates(selection)
          : describeCondition(selection)}
      </Text>
    </PinnedFontScale>
  );
}

interface FieldSectionProps {
  facet: Facet;
  selection: Filter | undefined;
  /** The filters of other scopes. Those on this field are shown, since they explain its counts. */
  inherited: readonly Filter[];
  /** Some of the datasets in view lack the field. */
  isPartial: boolean;
  onSelect: (field: Field, selection: Filter | undefined) => void;
  onRemove: (filter: Filter) => void;
  onOpenPage: (field: Field) => void;
}

/** One field of the filter sheet. Memoised, so that a slider drag redraws only its own section. */
export const FieldSection = memo(function FieldSection({
  facet,
  selection,
  inherited,
  isPartial,
  onSelect,
  onRemove,
  onOpenPage,
}: FieldSectionProps) {
  const { t } = useTranslation(['filters', 'common']);
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const TypeIcon = FIELD_TYPE_ICONS[facet.type];
  const onChange = (nextSelection?: Filter) => {
    onSelect(facet, nextSelection);
  };
  const inheritedOnField = inherited.filter((filter) => isFilterOnField(filter, facet));
  const summary = <SelectionSummary facet={facet} selection={selection} onChange={onChange} />;

  return (
    <View role="group" aria-label={facet.name}>
      <View style={styles.header}>
        <TypeIcon size={18} color={colors.text} />
        <Text role="heading" weight="semibold" numberOfLines={2} style={styles.name}>
          {facet.name}
        </Text>
        {!isNarrowLayout && summary}
        {selection && (
          <IconButton
            icon={IconX}
            size={iconSize.button}
            color={colors.mutedText}
            label={t('common:clearField', { label: facet.name })}
            onPress={onChange}
            style={styles.clear}
          />
        )}
      </View>
      {isNarrowLayout && (
        <View style={styles.summaryLine}>
          {selection ? (
            summary
          ) : (
            <Text variant="small" tone="muted" style={styles.placeholder}>
              {t('description.anyValue')}
            </Text>
          )}
        </View>
      )}
      {isPartial && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {t('fields.partial')}
        </Text>
      )}
      <ChipGroup>
        <FilterChips filters={inheritedOnField} onRemove={onRemove} />
      </ChipGroup>
      <FieldControl
        facet={facet}
        selection={selection}
        onChange={onChange}
        onOpenPage={() => {
          onOpenPage(facet);
        }}
      />
      {selection && (
        <DateOverlapNotices
          filters={[...inheritedOnField, selection]}
          onRemove={onRemove}
          style={styles.overlap}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  // Its height is reserved, so that the first selection moves no chip or slider from under the finger.
  summaryLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1, marginRight: 'auto', paddingVertical: spacing.sm },
  summary: { flex: 1, minWidth: '35%', paddingVertical: spacing.sm },
  placeholder: { flex: 1 },
  clear: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  note: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  overlap: { marginTop: spacing.xs },
  fullBleed: { marginHorizontal: -spacing.lg },
});
