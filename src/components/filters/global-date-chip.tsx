import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { greatest } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFacet, getFacetKey } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Popover } from '@/components/ui/popover';
import { Text } from '@/components/ui/text';
import { type FacetQuery, useFacets } from '@/hooks/use-facets';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { spacing } from '@/theme/tokens';

import { ChipGroup } from './chip-group';
import { DatePresetList } from './date-preset-list';
import { COMMON_DATE_PRESETS } from '@/i18n/date-preset-names';
import { MissingFacet } from './field-page';
import { findSelection, type SelectionProps } from './selections';

/** One fewer than in the sheet, so that the row which leads to the others fits in the pop-up. */
const MENU_PRESETS = COMMON_DATE_PRESETS.filter((name) => name !== 'lastMonth');

interface GlobalDateChipProps extends SelectionProps {
  query: FacetQuery;
  onOpenSheet: (field: Field) => void;
}

function DateMenu({ query, selection, onChange, onOpenSheet }: GlobalDateChipProps) {
  const { t } = useTranslation('filters');
  const [chosenField, setChosenField] = useState<Field | undefined>(
    selection && { name: selection.field, type: 'date' },
  );
  const otherSelections = query.selections.filter((filter) => filter !== selection);
  const read = useFacets(
    { ...query, selections: otherSelections },
    { fields: chosenField ? [chosenField] : [], includeSuggested: true },
  );
  const dateFields = (read.data?.fields ?? []).filter(
    (candidate) => candidate.type === 'date' && !findSelection(otherSelections, candidate),
  );
  const field = chosenField ?? greatest(dateFields, ({ datasetCount }) => datasetCount);
  if (!field && !read.data) return <MissingFacet read={read} />;
  if (!field)
    return <EmptyState isCompact icon={IconCalendar} tone="neutral" title={t('global.noDateFields')} />;

  const facet = findFacet(read.data?.facets ?? [], field);
  return (
    <ListRows>
      <View style={styles.fieldChoice}>
        <Text variant="caption" tone="muted">
          {dateFields.length > 1 ? t('global.dateField') : field.name}
        </Text>
        {dateFields.length > 1 && (
          <ChipGroup>
            {dateFields.map((dateField) => (
              <Chip
                key={dateField.name}
                role="radio"
                label={dateField.name}
                isSelected={getFacetKey(dateField) === getFacetKey(field)}
                onPress={() => {
                  setChosenField(dateField);
                  if (selection) onChange({ ...selection, field: dateField.name });
                }}
              />
            ))}
          </ChipGroup>
        )}
      </View>
      <View>
        <ListRow
          title={t('global.allDates')}
          isSelected={!selection}
          onPress={() => {
            onChange(undefined);
          }}
        />
        <DatePresetList
          facet={facet?.type === 'date' ? facet : { name: field.name, type: 'date' }}
          presets={MENU_PRESETS}
          selection={selection}
          onChange={onChange}
        />
      </View>
      <ListRow
        hasChevron
        title={t('dates.moreRanges')}
        onPress={() => {
          onOpenSheet(field);
        }}
      />
    </ListRows>
  );
}

/** The portal's date range. A choice in its pop-up applies at once. */
export function GlobalDateChip({ query, selection, onChange, onOpenSheet }: GlobalDateChipProps) {
  const { t } = useTranslation('filters');
  const { describeCondition } = useFilterDescriber();
  const [isOpen, setIsOpen] = useState(false);
  const condition = selection ? describeCondition(selection) : t('global.allDates');

  return (
    <Popover
      width={344}
      isPadded={false}
      isOpen={isOpen}
      onClose={() => {
        setIsOpen(false);
      }}
      anchor={
        <Chip
          hasChevron
          icon={IconCalendar}
          label={condition}
          accessibilityLabel={t('description.field', { field: t('dates.range'), condition })}
          isSelected={selection !== undefined}
          onPress={() => {
            setIsOpen(true);
          }}
        />
      }
    >
      <DateMenu
        query={query}
        selection={selection}
        onChange={(nextSelection) => {
          setIsOpen(false);
          onChange(nextSelection);
        }}
        onOpenSheet={(field) => {
          setIsOpen(false);
          onOpenSheet(field);
        }}
      />
    </Popover>
  );
}

const styles = StyleSheet.create({
  fieldChoice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
