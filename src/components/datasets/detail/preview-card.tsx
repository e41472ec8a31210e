import { useNavigation } from '@react-navigation/native';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconTable from '@tabler/icons-react-native/IconTable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowExportButton } from '@/components/export/row-export-button';
import { QueryBoundary } from '@/components/screen/query-boundary';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { DataTable } from '@/components/table/data-table';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRows } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Pager } from '@/components/ui/pager';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRowPreview } from '@/hooks/use-row-preview';
import { spacing } from '@/theme/tokens';
import { isExemptFromRules } from '@core/access/row-rules';
import { ROWS_PER_PAGE } from '@core/common/limits';
import { countRowDocuments, type Dataset } from '@core/datasets/datasets';

const MAX_INLINE_ROWS = 10;

export function PreviewCard({ dataset, isEditable }: { dataset: Dataset; isEditable: boolean }) {
  const { t } = useTranslation(['datasets', 'loads', 'sharing']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const canReadDocuments = isExemptFromRules(useWorkspace(), dataset);
  const Rows = canReadDocuments ? PagedRows : RestrictedRows;
  const shownCount = canReadDocuments ? countRowDocuments(dataset) : dataset.rowCount;
  const findButton = isEditable && (
    <IconButton
      icon={IconSearch}
      label={t('loads:find.title')}
      isDisabled={isOffline}
      onPress={() => navigation.navigate('DatasetRows', { datasetId: dataset.id, mode: 'find' })}
    />
  );
  return (
    <Card
      title={t('preview.title')}
      description={
        shownCount < dataset.rowCount ? t('loads:preview.partial', { shown: shownCount }) : undefined
      }
      headerAction={
        dataset.rowCount > 0 && (
          <View style={styles.actions}>
            {findButton}
            <RowExportButton
              icon={IconDownload}
              label={t('sharing:downloadDataset')}
              fileTitle={dataset.name}
              request={{ kind: 'rows', datasetId: dataset.id }}
              rowCount={dataset.rowCount}
            />
          </View>
        )
      }
      isPadded={false}
    >
      {dataset.rowCount === 0 ? (
        <EmptyState
          isCompact
          icon={IconTable}
          title={t('preview.emptyTitle')}
          message={t('preview.emptyMessage')}
        />
      ) : (
        <Rows dataset={dataset} />
      )}
    </Card>
  );
}

/** Row rules close the row documents, so the server pages the analyst's rows. */
function RestrictedRows({ dataset: { id, rowCount } }: { dataset: Dataset }) {
  const [pageIndex, setPageIndex] = useState(0);
  const query = useDatasetQuery<'rows'>({ kind: 'rows', datasetId: id, pageIndex }, { datasetIds: [id] });
  const isInline = rowCount <= MAX_INLINE_ROWS;
  return (
    <ListRows>
      <QueryBoundary query={query} style={!isInline && styles.table}>
        {({ table }) => <DataTable columns={table.columns} rows={table.rows} isInline={isInline} />}
      </QueryBoundary>
      {rowCount > ROWS_PER_PAGE && (
        <Pager
          pageIndex={query.data?.table.pageIndex ?? pageIndex}
          rowCount={rowCount}
          onPageChange={setPageIndex}
        />
      )}
    </ListRows>
  );
}

function PagedRows({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation(['datasets', 'loads']);
  const { page, pageIndex, setPageIndex, syncedRowCount, isSyncing, hasFailed } = useRowPreview(dataset);
  const isInline = dataset.rowCount <= MAX_INLINE_ROWS;
  const progressText = t('preview.syncing', { synced: syncedRowCount, total: countRowDocuments(dataset) });
  return (
    <ListRows>
      {isSyncing && hasFailed && (
        <Notice
          tone="warning"
          message={t('loads:preview.failed', { synced: syncedRowCount })}
          style={styles.failure}
        />
      )}
      {isSyncing && !hasFailed && (
        <View style={styles.progress}>
          <Text variant="small" tone="muted">
            {progressText}
          </Text>
          <ProgressBar fraction={syncedRowCount / countRowDocuments(dataset)} label={t('preview.title')} />
        </View>
      )}
      {(syncedRowCount > 0 || !isSyncing) && (
        <View style={!isInline && styles.table}>
          <ReadBoundary read={page} isCompact>
            {(rows) => <DataTable columns={dataset.fields} rows={rows} isInline={isInline} />}
          </ReadBoundary>
        </View>
      )}
      {syncedRowCount > ROWS_PER_PAGE && (
        <Pager pageIndex={pageIndex} rowCount={syncedRowCount} onPageChange={setPageIndex} />
      )}
    </ListRows>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  progress: { gap: spacing.sm, padding: spacing.lg },
  failure: { margin: spacing.lg },
  table: { height: 380 },
});
