import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconShare from '@tabler/icons-react-native/IconShare';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { findField } from '@core/datasets/fields';
import type { PlainMeasure } from '@core/metrics/measures';
import { countsAllRows } from '@core/queries/metric-filters';
import type { RowsResult, TablePage } from '@core/queries/results';
import type { RowSort } from '@core/widgets/widgets';
import { createMetricPresenter } from '@core/wording/metric-presenter';

import { ResultCaption } from '@/components/captions/result-caption';
import { RowExportButton } from '@/components/export/row-export-button';
import { DataTable } from '@/components/table/data-table';
import { EmptyState } from '@/components/ui/empty-state';
import { Pager } from '@/components/ui/pager';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { useFreshness } from '@/hooks/use-freshness';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing, typography } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { QueryBoundary } from '@/components/screen/query-boundary';
import type { SheetControl } from '@/hooks/use-sheet-state';
import type { RowScope } from './row-scope';
import { useLeadingMeasure } from './use-leading-measure';

interface RowsView {
  periodIndex: number;
  rowSort?: RowSort;
  pageIndex: number;
}

/** The rows that weigh most on the number come first. */
function getInitialSort({ field, aggregation }: PlainMeasure): RowSort | undefined {
  return field === null ? undefined : { field, direction: aggregation === 'min' ? 'asc' : 'desc' };
}

/** Moves the column `measure` beside the pinned first column, where a phone shows it without scrolling. */
function promoteMeasureColumn({ columns, rows }: TablePage, measure: string | null) {
  const field = measure === null ? undefined : findField(columns, measure);
  const index = field ? columns.indexOf(field) : 0;
  if (index <= 1) return { columns, rows };
  const reorderCells = <Cell,>(cells: Cell[]) => [
    ...cells.slice(0, 1),
    ...cells.slice(index, index + 1),
    ...cells.slice(1, index),
    ...cells.slice(index + 1),
  ];
  return { columns: reorderCells(columns), rows: rows.map(reorderCells) };
}

function RowsTotal({ scope, result: { figure, rowCount } }: { scope: RowScope; result: RowsResult }) {
  const { t } = useTranslation('charts');
  const formatters = useFormatters();
  const { measure } = scope.figure;
  const texts: string[] = [t('rowCount', { ns: 'common', count: rowCount })];
  if (figure && rowCount > 0 && !countsAllRows({ measure })) {
    const { name, formatExact } = createMetricPresenter({ measure, format: scope.format }, figure.metric, {
      t,
      formatters,
    });
    texts.unshift(`${name}: ${formatExact(figure.value)}`);
  }
  return <Text variant="subheading">{texts.join(' · ')}</Text>;
}

export function RowsSheet({ scope, ...control }: SheetControl & { scope: RowScope }) {
  const { datasetId, figure, periods = [] } = scope;
  const styles = useStyles();
  const { t } = useTranslation(['analysis', 'sharing']);
  const isOffline = useIsOffline();
  const measure = useLeadingMeasure(figure.measure, datasetId);
  const [{ periodIndex, rowSort = getInitialSort(measure), pageIndex }, setView] = useState<RowsView>({
    periodIndex: periods.length - 1,
    pageIndex: 0,
  });
  const period = periods[periodIndex];
  const filters = period ? [...scope.filters, period.filter] : scope.filters;

  const options = { datasetIds: [datasetId], isEnabled: control.isOpen };
  const request = { kind: 'rows' as const, datasetId, figure, filters, rowSort };
  const query = useDatasetQuery<'rows'>({ ...request, pageIndex }, options);
  const freshness = useFreshness()(query);
  const table = useMemo(
    () => query.data && promoteMeasureColumn(query.data.table, measure.field),
    [query.data, measure.field],
  );

  const exportButton = (
    <RowExportButton
      icon={IconShare}
      label={t('sharing:shareRows')}
      fileTitle={t('rows.title')}
      request={request}
      rowCount={query.isStale ? 0 : (query.data?.rowCount ?? 0)}
    />
  );

  return (
    <Sheet
      {...control}
      isScrollable={false}
      icon={IconListDetails}
      title={t('rows.title')}
      headerAction={exportButton}
    >
      <View style={styles.summary}>
        {period && (
          <SegmentedControl
            label={t('rows.period')}
            options={periods.map(({ name }, index) => ({ value: index, label: name }))}
            value={periodIndex}
            onChange={(index) => setView({ periodIndex: index, rowSort, pageIndex: 0 })}
            style={styles.periods}
          />
        )}
        <View style={styles.total}>
          {query.data && !query.isStale && <RowsTotal scope={scope} result={query.data} />}
        </View>
        <ScrollView alwaysBounceVertical={false} style={styles.caption}>
          {query.data && <ResultCaption result={query.data} variant="full" freshness={freshness} />}
        </ScrollView>
      </View>
      <QueryBoundary query={query} style={styles.table}>
        {({ rowCount, table: page }) =>
          table && rowCount > 0 ? (
            <>
              <DataTable
                {...table}
                sort={rowSort}
                onSortChange={
                  isOffline ? undefined : (sort) => setView({ periodIndex, rowSort: sort, pageIndex: 0 })
                }
              />
              <View style={styles.pager}>
                <Pager
                  pageIndex={page.pageIndex}
                  rowCount={rowCount}
                  isDisabled={isOffline}
                  onPageChange={(index) => setView({ periodIndex, rowSort, pageIndex: index })}
                />
              </View>
            </>
          ) : (
            <EmptyState
              tone="neutral"
              icon={IconFilterOff}
              title={t('rows.empty')}
              message={t(period ? 'rows.emptyPeriodHint' : 'rows.emptyHint')}
            />
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  periods: { marginBottom: spacing.sm },
  total: { minHeight: typography.subheading.lineHeight },
  // Many filters scroll, so that they leave room for the table.
  caption: {
    flexGrow: 0,
    minHeight: 2 * typography.caption.lineHeight,
    maxHeight: 7 * typography.caption.lineHeight,
  },
  table: { flex: 1 },
  pager: { paddingHorizontal: spacing.xs, borderTopWidth: 1, borderColor: colors.rule },
}));
