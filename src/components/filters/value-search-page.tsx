import { FlashList } from '@shopify/flash-list';
import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SEARCH_LENGTH, type TextFacet } from '@core/api/facets';
import { MAX_VALUES_PER_FILTER } from '@core/common/limits';
import { foldSearchText } from '@core/common/search-text';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { FacetQuery } from '@/hooks/use-facets';
import { useValueSearch } from '@/hooks/use-value-search';
import { PinnedFontScale } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { ReadFailure } from './read-failure';
import { createValueSelection, getPickedValues, isFilterOnField, type SelectionProps } from './selections';
import { ValueModeSwitch } from './value-mode-switch';
import { ValueRow } from './value-row';
import { getMaxCount, pinValues } from './value-rows';

interface ValueSearchPageProps extends SelectionProps {
  facet: TextFacet;
  query: FacetQuery;
  isSearchFocused: boolean;
}

/** Every value of a text field, searched and paged on the server. */
export function ValueSearchPage({
  facet,
  query,
  isSearchFocused,
  selection,
  onChange,
}: ValueSearchPageProps) {
  const { t } = useTranslation(['filters', 'common']);
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  // The field's own selection changes no count, so leaving it out spares a request per tap.
  const selections = query.selections.filter((filter) => !isFilterOnField(filter, facet));
  const { search, values, matchCount, isCurrent, isTruncated, lastPage, loadNextPage } = useValueSearch(
    { ...query, selections },
    facet.name,
    searchText,
  );

  // Picks move to the top when the list is replaced anyway, never under the finger.
  const pickedValues = getPickedValues(selection);
  const [pinned, setPinned] = useState({ search, values: pickedValues });
  if (pinned.search !== search) setPinned({ search, values: search === '' ? pickedValues : [] });

  // The blank has no text for the server to search, so it is pinned and found by its label.
  const isBlankListed =
    facet.pinnedValues.some(({ value }) => value === null) &&
    foldSearchText(t('common:blank')).includes(foldSearchText(search));
  const rows = pinValues([...pinned.values, ...(isBlankListed ? [null] : [])], values, facet.pinnedValues);
  const maxCount = getMaxCount(rows);
  const picksWithMatches = new Set([...pickedValues, ...values.map(({ value }) => value)]);
  const canSelectMatches =
    search !== '' &&
    isCurrent &&
    values.length === matchCount &&
    picksWithMatches.size > pickedValues.length + 1 &&
    picksWithMatches.size <= MAX_VALUES_PER_FILTER;

  return (
    <>
      <PinnedFontScale>
        <View style={styles.toolbar}>
          <SearchField
            autoFocus={isSearchFocused}
            maxLength={MAX_SEARCH_LENGTH}
            placeholder={t('values.search', { count: facet.valueCount })}
            value={searchText}
            onChangeText={setSearchText}
          />
          <View style={styles.statusRow}>
            <View style={styles.status}>
              {canSelectMatches ? (
                <Button
                  variant="link"
                  size="small"
                  label={t('values.selectMatches', { count: matchCount })}
                  onPress={() => {
                    onChange(createValueSelection(facet, [...picksWithMatches], selection?.exclude));
                  }}
                />
              ) : (
                <Text variant="small" tone="muted" aria-live="polite">
                  {t('values.picked', { picked: pickedValues.length, total: facet.valueCount })}
                </Text>
              )}
            </View>
            <ValueModeSwitch field={facet} selection={selection} onChange={onChange} />
          </View>
        </View>
      </PinnedFontScale>
      <FlashList
        key={search}
        data={rows}
        keyExtractor={(row) => JSON.stringify(row.value)}
        renderItem={({ item }) => (
          <ValueRow {...item} field={facet} maxCount={maxCount} selection={selection} onChange={onChange} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          <View style={styles.footer}>
            {lastPage.status === 'loading' && <Spinner />}
            <ReadFailure read={lastPage} />
            {isCurrent && rows.length === 0 && (
              <EmptyState
                isCompact
                icon={IconSearchOff}
                tone="neutral"
                title={t('common:noMatches')}
                message={t('values.noMatches', { search })}
              />
            )}
            {isTruncated && (
              <Text variant="small" tone="muted" align="center">
                {t('values.searchForMore')}
              </Text>
            )}
          </View>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xxs },
  status: { flex: 1, alignItems: 'flex-start' },
  footer: { padding: spacing.lg },
}));
