import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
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
import { Touchable } from '@/components/ui/touchable';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { PinnedFontScale, useIsNarrowLayout } from '@/theme/font-scale';
import { iconSize, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ChipGroup } from './chip-group';
import { DateOverlapNotices } from './date-overlap-notices';
import { DatePresetChips } from './date-preset-chips';
import { DateTimeline } from './date-timeline';
import { FilterChips } from './filter-chips';
import { useFieldMatcher } from './main-dates';
import { NumberRange } from './number-range';
import { SelectionRow } from './selection-row';
import { hasInlineControl, isValidSelection, type SelectionProps } from './selections';
import { TopValues } from './top-values';
import { useIsTextLarge } from './use-is-text-large';
import { useResolvedDates } from './use-resolved-dates';
import { ValueChips } from './value-chips';
import { ValueModeSwitch } from './value-mode-switch';

const TOP_VALUE_COUNT = 4;

interface ControlProps extends SelectionProps {
  facet: Facet;
}

function FieldControl({ facet, onOpenPage, ...props }: ControlProps & Pick<FieldSectionProps, 'onOpenPage'>) {
  const { t } = useTranslation('filters');
  const isTextLarge = useIsTextLarge();
  const openPage = () => onOpenPage(facet, false);
  if (props.selection && !hasInlineControl(facet, props.selection)) {
    return (
      <View style={styles.fullBleed}>
        <SelectionRow selection={props.selection} onPress={openPage} />
      </View>
    );
  }
  if (facet.type === 'date') {
    return (
      <>
        <DateTimeline facet={facet} {...props} />
        <DatePresetChips facet={facet} onShowAll={openPage} {...props} />
      </>
    );
  }
  if (facet.type === 'number') return <NumberRange facet={facet} {...props} />;
  if (facet.valueCount === 0) return <Text tone="muted">{t('fields.allBlank')}</Text>;
  const hasFewValues = facet.valueCount <= MAX_FACET_VALUES;
  if (hasFewValues && !isTextLarge) return <ValueChips facet={facet} {...props} />;
  return (
    <View style={styles.fullBleed}>
      <TopValues
        facet={facet}
        rowCount={hasFewValues ? MAX_FACET_VALUES : TOP_VALUE_COUNT}
        onSearch={() => onOpenPage(facet, true)}
        {...props}
      />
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
  onSelect: (field: Field, selection: Filter | undefined) => void;
  onRemove: (filter: Filter) => void;
  onOpenPage: (field: Field, isSearchFocused: boolean) => void;
}

/** One field of the filter sheet. Memoised, so that a tap redraws only its own section. */
export const FieldSection = memo(function FieldSection({
  facet,
  selection,
  inherited,
  onSelect,
  onRemove,
  onOpenPage,
}: FieldSectionProps) {
  const { t } = useTranslation(['filters', 'common', 'sheet']);
  const { colors } = useTheme();
  const name = useFilterDescriber().describeField(facet.name);
  const isNarrowLayout = useIsNarrowLayout();
  const TypeIcon = FIELD_TYPE_ICONS[facet.type];
  const onChange = (nextSelection?: Filter) => {
    onSelect(facet, nextSelection);
  };
  const isOnField = useFieldMatcher();
  const inheritedOnField = inherited.filter((filter) => isOnField(filter, facet));
  const summary = <SelectionSummary facet={facet} selection={selection} onChange={onChange} />;

  return (
    <View role="group" aria-label={name}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('sheet:openField', { field: name })}
          onPress={() => onOpenPage(facet, false)}
          style={styles.title}
        >
          <TypeIcon size={18} color={colors.text} />
          <Text role="heading" weight="semibold" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <IconChevronRight size={iconSize.button} color={colors.mutedText} />
        </Touchable>
        {!isNarrowLayout && summary}
        {selection && (
          <IconButton
            icon={IconX}
            size={iconSize.button}
            color={colors.mutedText}
            label={t('common:clearField', { label: name })}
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
      <ChipGroup>
        <FilterChips filters={inheritedOnField} onRemove={onRemove} />
      </ChipGroup>
      <FieldControl facet={facet} selection={selection} onChange={onChange} onOpenPage={onOpenPage} />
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
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm, marginRight: 'auto' },
  name: { flexShrink: 1, marginRight: -spacing.xs, paddingVertical: spacing.sm },
  summary: { flex: 1, minWidth: '35%', paddingVertical: spacing.sm },
  placeholder: { flex: 1 },
  clear: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  overlap: { marginTop: spacing.xs },
  fullBleed: { marginHorizontal: -spacing.lg },
});
