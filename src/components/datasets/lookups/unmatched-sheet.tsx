import IconUnlink from '@tabler/icons-react-native/IconUnlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryBoundary } from '@/components/screen/query-boundary';
import { DataTable } from '@/components/table/data-table';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Pager } from '@/components/ui/pager';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { type SheetControl, useSheetState } from '@/hooks/use-sheet-state';
import type { CountedValue, LookupMatch } from '@core/api/fields';
import type { Dataset } from '@core/datasets/datasets';
import type { Filter } from '@core/queries/filters';

/** The rows that pass `filter`, page by page. */
function FilteredRows({ dataset, filter }: { dataset: Dataset; filter: Filter }) {
  const [pageIndex, setPageIndex] = useState(0);
  const query = useDatasetQuery<'rows'>(
    { kind: 'rows', datasetId: dataset.id, filters: [filter], pageIndex },
    { datasetIds: [dataset.id] },
  );
  return (
    <QueryBoundary query={query} style={styles.rows}>
      {(result) => (
        <>
          <DataTable columns={result.table.columns} rows={result.table.rows} />
          <Pager pageIndex={result.table.pageIndex} rowCount={result.rowCount} onPageChange={setPageIndex} />
        </>
      )}
    </QueryBoundary>
  );
}

interface UnmatchedSheetProps extends SheetControl {
  dataset: Dataset;
  sourceName: string;
  match: LookupMatch;
}

/** The values that the other dataset lacks. Each opens its rows. */
export function UnmatchedSheet({ dataset, sourceName, match, ...control }: UnmatchedSheetProps) {
  const { t } = useTranslation(['fields', 'common']);
  const rowsSheet = useSheetState<CountedValue>();
  const { field, unmatchedValues, unmatchedValueCount, unmatchedRowCount } = match;
  // A key is written as it is stored, without a thousands separator.
  const formatKey = ({ value }: CountedValue) => value?.toString() ?? t('common:blank');

  return (
    <>
      <Sheet
        {...control}
        icon={IconUnlink}
        title={t('lookups.unmatchedTitle')}
        subtitle={t('common:rowCount', { count: unmatchedRowCount })}
      >
        <Text tone="muted">{t('lookups.unmatchedHint', { field, dataset: sourceName })}</Text>
        <ListRows isFullBleed>
          {unmatchedValues.map((entry) => (
            <ListRow
              key={JSON.stringify(entry.value)}
              title={formatKey(entry)}
              value={t('common:rowCount', { count: entry.rowCount })}
              hasChevron
              onPress={() => rowsSheet.open(entry)}
            />
          ))}
        </ListRows>
        {unmatchedValueCount > unmatchedValues.length && (
          <Text variant="small" tone="muted">
            {t('moreValues', { count: unmatchedValueCount - unmatchedValues.length })}
          </Text>
        )}
      </Sheet>
      {rowsSheet.subject && (
        <Sheet
          {...rowsSheet.control}
          isScrollable={false}
          title={`${field}: ${formatKey(rowsSheet.subject)}`}
        >
          <FilteredRows dataset={dataset} filter={{ field, op: 'eq', values: [rowsSheet.subject.value] }} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 } });
