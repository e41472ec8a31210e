import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_LENGTH, type TextFacet } from '@core/api/facets';

import { SearchField } from '@/components/ui/search-field';
import type { FacetQuery } from '@/hooks/use-facets';
import { useValueSearch } from '@/hooks/use-value-search';

import { type SelectionProps, setExclusion } from './selections';
import { ValueControls } from './value-controls';
import { ValueList } from './value-list';

interface ContainsPageProps extends SelectionProps {
  facet: TextFacet;
  query: FacetQuery;
}

/** Keeps the values that contain a text, also those of later loads. */
export function ContainsPage({ facet, query, ...selectionProps }: ContainsPageProps) {
  const { t } = useTranslation('sheet');
  const { selection, onChange } = selectionProps;
  const valueSearch = useValueSearch(query, { field: facet.name, onlySelected: true });

  function changeText(text: string) {
    const filter = { field: facet.name, type: facet.type, op: 'contains' as const, values: [text] };
    onChange(text === '' ? undefined : setExclusion(filter, selection?.exclude));
  }

  return (
    <>
      <ValueList field={facet} valueSearch={valueSearch} emptyMessage={t('contains.noMatches')} />
      <ValueControls
        field={facet}
        hasModeSwitch={selection !== undefined}
        status={valueSearch.isCurrent && t('keptValues', { count: valueSearch.matchCount })}
        {...selectionProps}
      >
        <SearchField
          autoFocus={!selection}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('contains.label', { field: facet.name })}
          value={String(selection?.values[0] ?? '')}
          onChangeText={changeText}
        />
      </ValueControls>
    </>
  );
}
