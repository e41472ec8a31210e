import { FlashList } from '@shopify/flash-list';
import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFacetKey } from '@core/api/facets';
import { foldSearchText } from '@core/common/search-text';
import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { PinnedFontScale } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { filterBySearch } from '@/utils/search';

import { findSelection } from './selections';

interface FieldSearchPageProps {
  fields: readonly Field[];
  selections: readonly Filter[];
  isSortedByName: boolean;
  onPick: (field: Field) => void;
}

/** Every filterable field, searched by name. */
export function FieldSearchPage({ fields, selections, isSortedByName, onPick }: FieldSearchPageProps) {
  const { t } = useTranslation(['filters', 'common']);
  const { describeField, describeCondition } = useFilterDescriber();
  const [searchText, setSearchText] = useState('');
  const getName = ({ name }: Field) => describeField(name);
  const orderedFields = isSortedByName ? sort(fields, (field) => foldSearchText(getName(field))) : fields;

  return (
    <>
      <FlashList
        data={filterBySearch(orderedFields, searchText, getName)}
        keyExtractor={getFacetKey}
        renderItem={({ item: field }) => {
          const selection = findSelection(selections, field);
          return (
            <ListRow
              hasChevron
              icon={FIELD_TYPE_ICONS[field.type]}
              title={getName(field)}
              value={selection && describeCondition(selection)}
              onPress={() => {
                onPick(field);
              }}
            />
          );
        }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState isCompact icon={IconSearchOff} tone="neutral" title={t('common:noMatches')} />
        }
      />
      <PinnedFontScale>
        <SearchField
          placeholder={t('fields.search', { count: fields.length })}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      </PinnedFontScale>
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg, marginVertical: spacing.md } });
