import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueryRequest } from '@core/api/queries';
import { ROWS_PER_PAGE } from '@core/common/limits';
import type { RowsResult } from '@core/queries/results';

import { TableImage } from '@/components/table/table-image';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';

import type { WidgetSnapshot } from '../../widget-actions';
import { getWidgetQuery } from '../../widget-query';
import type { SnapshotViewProps } from '../widget-module';

const IMAGE_ROW_COUNT = 10;

export function getTableRequest({
  widget,
  filters,
  rowSort,
}: WidgetSnapshot<RowsResult>): QueryRequest<'widget'> {
  return { ...getWidgetQuery(widget, filters), rowSort };
}

/** The first rows of the page on screen. */
export function TableExcerpt({ snapshot }: SnapshotViewProps<RowsResult>) {
  const { table: page, rowCount } = snapshot.result;
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const rows = page.rows.slice(0, IMAGE_ROW_COUNT);
  const offset = page.pageIndex * ROWS_PER_PAGE;
  return (
    <>
      <TableImage
        columns={page.columns}
        rows={rows}
        sort={snapshot.rowSort ?? snapshot.widget.options.rowSort}
      />
      <Text variant="caption" tone="muted" style={styles.rowRange}>
        {t('pager.range', {
          first: formatCount(offset + 1),
          last: formatCount(offset + rows.length),
          total: formatCount(rowCount),
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  rowRange: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
