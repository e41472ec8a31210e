import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowsResult } from '@core/queries/results';

import { Button } from '@/components/ui/button';
import { Pager } from '@/components/ui/pager';
import { useIsOffline } from '@/hooks/use-is-offline';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { DataTable } from '@/components/table/data-table';
import { ChartText } from '@/components/ui/chart-text';

import type { ResultViewProps } from '../widget-module';

const TILE_ROW_COUNT = 5;

/** The column count is the cue that a table scrolls sideways when no column happens to be cut off. */
export function TableSize({ result: { rowCount, table } }: { result: RowsResult }) {
  const columnCount = table.columns.length;
  const { t } = useTranslation('charts');
  return (
    <ChartText variant="caption" tone="muted">
      {t('rowCount', { ns: 'common', count: rowCount })} · {t('table.columnCount', { count: columnCount })}
    </ChartText>
  );
}

export function TableView({
  snapshot,
  display,
  controls,
  onPageChange,
  onRowSortChange,
}: ResultViewProps<RowsResult>) {
  const { widget, result, rowSort } = snapshot;
  const { table: page, rowCount } = result;
  const isFullScreen = display !== 'tile';
  const openFullScreen = controls?.openFullScreen;
  const styles = useStyles();
  const { t } = useTranslation('charts');
  const isOffline = useIsOffline();
  const rows = useMemo(
    () => (isFullScreen ? page.rows : page.rows.slice(0, TILE_ROW_COUNT)),
    [page, isFullScreen],
  );

  return (
    <>
      <DataTable
        columns={page.columns}
        rows={rows}
        isInline={!isFullScreen}
        sort={rowSort ?? widget.options.rowSort}
        onSortChange={isOffline ? undefined : onRowSortChange}
      />
      {isFullScreen ? (
        <View style={styles.rule}>
          <Pager
            pageIndex={page.pageIndex}
            rowCount={rowCount}
            isDisabled={isOffline}
            onPageChange={onPageChange}
          />
        </View>
      ) : (
        <View style={[styles.rule, styles.tileFooter]}>
          <TableSize result={result} />
          {openFullScreen && (
            <Button
              variant="link"
              size="small"
              icon={IconArrowsMaximize}
              label={t('table.open')}
              onPress={() => openFullScreen('table')}
            />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { borderTopWidth: 1, borderColor: colors.rule },
  tileFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 32,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
}));
