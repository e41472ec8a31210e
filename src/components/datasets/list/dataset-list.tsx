import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRows } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { useNow } from '@/hooks/use-now';
import { filterBySearch } from '@/utils/search';
import type { Dataset } from '@core/datasets/datasets';

import { DatasetRow } from './dataset-row';

const MAX_DATASETS_WITHOUT_SEARCH = 7;

export function DatasetList({ datasets }: { datasets: Dataset[] }) {
  const { t } = useTranslation(['datasets', 'common']);
  const nowMs = useNow();
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(datasets, searchText, ({ name }) => name);
  return (
    <>
      {(datasets.length > MAX_DATASETS_WITHOUT_SEARCH || searchText !== '') && (
        <SearchField placeholder={t('list.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <EmptyState
          isCompact
          icon={IconSearchOff}
          title={t('common:noMatches')}
          message={t('list.noMatches')}
        />
      ) : (
        <Card isPadded={false}>
          <ListRows>
            {matches.map((dataset) => (
              <DatasetRow key={dataset.id} dataset={dataset} nowMs={nowMs} />
            ))}
          </ListRows>
        </Card>
      )}
    </>
  );
}
