import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSheetState } from '@/hooks/use-sheet-state';
import { useFormatters } from '@/i18n/use-formatters';
import { findRows } from '@/services/datasets';
import { spacing } from '@/theme/tokens';
import type { FoundRow } from '@core/api/rows';
import { MAX_CELL_LENGTH } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';

import { RowSheet } from './row-sheet';
import { parseSearchTerms } from './search-terms';

const SEARCH_DELAY_MS = 400;
const TITLE_CELL_COUNT = 2;
const MAX_LISTED_CELLS = 8;
const SKELETON = [0, 1, 2, 3].map((index) => <Skeleton key={index} height={64} />);

function useFoundRows({ id: datasetId, version }: Dataset, searchText: string) {
  const terms = parseSearchTerms(useDebounce(searchText, SEARCH_DELAY_MS)[0], useFormatters());
  return useInfiniteQuery({
    queryKey: ['found-rows', datasetId, version, terms],
    queryFn: ({ pageParam }) => findRows({ datasetId, terms, beforePosition: pageParam }),
    initialPageParam: null as number | null,
    getNextPageParam: ({ rows, hasMore }) => (hasMore ? rows.at(-1)?.position : null),
    gcTime: 0,
  });
}

/** Searches a dataset of any size on the server, and opens a row to correct or delete it. */
export function RowFinder({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation(['loads', 'common']);
  const { formatCell } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [searchText, setSearchText] = useState('');
  const query = useFoundRows(dataset, searchText);
  const rowSheet = useSheetState<FoundRow>();
  const rows = query.data?.pages.flatMap((page) => page.rows);

  function renderRow(row: FoundRow) {
    const texts = dataset.fields.flatMap(({ name, type }, index) => {
      const cell = row.cells[index] ?? null;
      // A number alone does not say what it is.
      return cell === null
        ? []
        : [type === 'number' ? `${name} ${formatCell(cell, type, name)}` : formatCell(cell, type)];
    });
    return (
      <ListRow
        key={row.position}
        title={texts.slice(0, TITLE_CELL_COUNT).join(' · ') || t('common:blank')}
        subtitle={texts.slice(TITLE_CELL_COUNT, MAX_LISTED_CELLS).join(' · ')}
        hasChevron
        onPress={() => rowSheet.open(row)}
      />
    );
  }

  const toolbar = (
    <SearchField
      placeholder={t('find.placeholder')}
      value={searchText}
      maxLength={MAX_CELL_LENGTH}
      onChangeText={setSearchText}
      style={styles.search}
    />
  );

  return (
    <>
      <Screen title={t('find.title')} width="form" toolbar={toolbar}>
        <OfflineNotice />
        {!rows && query.isFetching && SKELETON}
        {rows?.length === 0 && (
          <EmptyState icon={IconSearchOff} title={t('common:noMatches')} message={t('find.noMatches')} />
        )}
        {rows && rows.length > 0 && (
          <>
            <Text variant="small" tone="muted">
              {t('find.latest')}
            </Text>
            <Card isPadded={false}>
              <ListRows>{rows.map(renderRow)}</ListRows>
            </Card>
          </>
        )}
        {query.error && !query.isFetching ? (
          <ErrorState
            isCompact={rows !== undefined}
            message={getErrorMessage(query.error)}
            onRetry={() => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
          />
        ) : (
          query.hasNextPage && (
            <Button
              label={t('find.more')}
              variant="outline"
              isBusy={query.isFetching}
              onPress={() => void query.fetchNextPage()}
            />
          )
        )}
      </Screen>
      {rowSheet.subject && (
        <RowSheet key={rowSheet.key} {...rowSheet.control} dataset={dataset} row={rowSheet.subject} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
