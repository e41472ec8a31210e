import { FlashList } from '@shopify/flash-list';
import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Field } from '@core/datasets/fields';

import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { ValueSearch } from '@/hooks/use-value-search';
import { spacing } from '@/theme/tokens';

import { ReadFailure } from './read-failure';
import type { SelectionProps } from './selections';
import { FacetMetricContext } from './use-figure-labels';
import { ValueRow } from './value-row';
import { getMaxMagnitude, type ValueRowData } from './value-rows';

interface ValueListProps extends Partial<SelectionProps> {
  field: Field;
  valueSearch: ValueSearch;
  /** Default: the values of `valueSearch`. */
  rows?: ValueRowData[];
  header?: ReactElement;
  emptyMessage?: string;
}

/** The values that a search found, which loads more as it scrolls. With `onChange` they can be picked. */
export function ValueList({
  valueSearch,
  rows = valueSearch.values,
  header,
  emptyMessage,
  ...rowProps
}: ValueListProps) {
  const { t } = useTranslation(['filters', 'common']);
  const { search, metric, isCurrent, isTruncated, lastPage, loadNextPage } = valueSearch;
  const maxMagnitude = getMaxMagnitude(rows);
  return (
    <FacetMetricContext value={metric}>
      <FlashList
        key={search}
        data={rows}
        // Without checkboxes, a keyboard could not reach the list to scroll it.
        tabIndex={rowProps.onChange ? undefined : 0}
        keyExtractor={(row) => JSON.stringify(row.value)}
        renderItem={({ item }) => <ValueRow row={item} maxMagnitude={maxMagnitude} {...rowProps} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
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
                message={emptyMessage}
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
    </FacetMetricContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  footer: { padding: spacing.lg },
});
