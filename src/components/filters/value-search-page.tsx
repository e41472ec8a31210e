import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_LENGTH, type TextFacet } from '@core/api/facets';
import { MAX_VALUES_PER_FILTER } from '@core/common/limits';
import { foldSearchText } from '@core/common/search-text';

import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import type { FacetQuery } from '@/hooks/use-facets';
import { useValueSearch } from '@/hooks/use-value-search';

import { createValueSelection, getPickedValues, omitSelection, type SelectionProps } from './selections';
import { ValueControls } from './value-controls';
import { ValueList } from './value-list';
import { pinValues } from './value-rows';

interface ValueSearchPageProps extends SelectionProps {
  facet: TextFacet;
  query: FacetQuery;
  isSearchFocused: boolean;
}

/** Every value of a text field, searched and paged on the server. */
export function ValueSearchPage({ facet, query, isSearchFocused, ...selectionProps }: ValueSearchPageProps) {
  const { t } = useTranslation(['filters', 'common']);
  const { selection, onChange } = selectionProps;
  const [searchText, setSearchText] = useState('');
  const valueSearch = useValueSearch(omitSelection(query, facet), { field: facet.name }, searchText);
  const { search, values, matchCount, isCurrent } = valueSearch;

  // Picks move to the top when the list is replaced anyway, never under the finger.
  const pickedValues = getPickedValues(selection);
  const [pinned, setPinned] = useState({ search, values: pickedValues });
  if (pinned.search !== search) setPinned({ search, values: search === '' ? pickedValues : [] });

  // The blank has no text for the server to search, so it is pinned and found by its label.
  const isBlankListed =
    facet.pinnedValues.some(({ value }) => value === null) &&
    foldSearchText(t('common:blank')).includes(foldSearchText(search));
  const picksWithMatches = new Set([...pickedValues, ...values.map(({ value }) => value)]);
  const canSelectMatches =
    search !== '' &&
    isCurrent &&
    values.length === matchCount &&
    picksWithMatches.size > pickedValues.length + 1 &&
    picksWithMatches.size <= MAX_VALUES_PER_FILTER;

  return (
    <>
      <ValueList
        field={facet}
        valueSearch={valueSearch}
        rows={pinValues([...pinned.values, ...(isBlankListed ? [null] : [])], values, facet.pinnedValues)}
        emptyMessage={t('values.noMatches', { search })}
        {...selectionProps}
      />
      <ValueControls
        field={facet}
        hasModeSwitch
        status={
          canSelectMatches ? (
            <Button
              variant="link"
              size="small"
              label={t('values.selectMatches', { count: matchCount })}
              onPress={() => {
                onChange(createValueSelection(facet, [...picksWithMatches], selection?.exclude));
              }}
            />
          ) : (
            t('values.picked', { picked: pickedValues.length, total: facet.valueCount })
          )
        }
        {...selectionProps}
      >
        <SearchField
          autoFocus={isSearchFocused}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('values.search', { count: facet.valueCount })}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ValueControls>
    </>
  );
}
