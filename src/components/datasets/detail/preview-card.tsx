import IconTable from '@tabler/icons-react-native/IconTable';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRows } from '@/components/ui/list-row';
import { Pager } from '@/components/ui/pager';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { DataTable } from '@/components/table/data-table';
import { useRowPreview } from '@/hooks/use-row-preview';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { spacing } from '@/theme/tokens';
import type { Dataset } from '@core/datasets/datasets';
import { ROWS_PER_PAGE } from '@core/common/limits';

const MAX_INLINE_ROWS = 10;

export function PreviewCard({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation('datasets');
  return (
    <Card title={t('preview.title')} isPadded={false}>
      {dataset.rowCount === 0 ? (
        <EmptyState
          isCompact
          icon={IconTable}
          title={t('preview.emptyTitle')}
          message={t('preview.emptyMessage')}
        />
      ) : (
        <PagedRows dataset={dataset} />
      )}
    </Card>
  );
}

function PagedRows({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation('datasets');
  const { page, pageIndex, setPageIndex, syncedRowCount, isSyncing } = useRowPreview(dataset);
  const isInline = dataset.rowCount <= MAX_INLINE_ROWS;
  const progressText = t('preview.syncing', { synced: syncedRowCount, total: dataset.rowCount });
  return (
    <ListRows>
      {isSyncing && (
        <View style={styles.progress}>
          <Text variant="small" tone="muted">
            {progressText}
          </Text>
          <ProgressBar fraction={syncedRowCount / dataset.rowCount} label={t('preview.title')} />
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
  progress: { gap: spacing.sm, padding: spacing.lg },
  table: { height: 380 },
});
