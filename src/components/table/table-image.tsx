import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CellValue } from '@core/datasets/fields';
import type { RowSort } from '@core/widgets/widgets';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing, typography } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { DataTable } from './data-table';
import { formatRows, type TableColumn } from './format-rows';
import { getColumnWidths, splitIntoBands } from './table-layout';

/** Of all bands together, headers included. A taller image is unreadable in a chat. */
const MAX_LINE_COUNT = 55;

interface TableImageProps {
  columns: readonly TableColumn[];
  rows: readonly CellValue[][];
  sort?: RowSort;
}

/** A table that cannot scroll: columns that do not fit continue below, and any left out are named. */
export function TableImage({ columns, rows, sort }: TableImageProps) {
  const styles = useStyles();
  const { t } = useTranslation('sharing');
  const formatters = useFormatters();
  const fontSize = typography.small.fontSize * useChartFontScale();
  const windowWidth = useWindowDimensions().width;
  const { width, layoutProps } = useLayoutSize();
  const tableWidth = width || windowWidth;
  const widths = getColumnWidths(columns, formatRows(columns, rows, formatters), tableWidth, fontSize);
  const maxBandCount = Math.max(1, Math.floor(MAX_LINE_COUNT / (rows.length + 1)));
  const bands = splitIntoBands(widths, tableWidth).slice(0, maxBandCount);
  const omittedColumns = columns.slice(Math.max(...bands.flat()) + 1);

  return (
    <View {...layoutProps}>
      {bands.map((columnIndexes, bandIndex) => (
        <View key={bandIndex} style={bandIndex > 0 && styles.continuation}>
          <DataTable
            isInline
            isStatic
            columns={columnIndexes.map((index) => columns[index]!)}
            rows={rows.map((row) => columnIndexes.map((index) => row[index] ?? null))}
            sort={sort}
          />
        </View>
      ))}
      {omittedColumns.length > 0 && (
        <ChartText variant="caption" tone="warning" numberOfLines={3} style={styles.omission}>
          {t('omittedColumns', {
            count: omittedColumns.length,
            names: omittedColumns.map(({ name }) => name).join(', '),
          })}
        </ChartText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  continuation: { borderTopWidth: 2, borderColor: colors.border },
  omission: { paddingHorizontal: spacing.md, paddingVertical: 6, backgroundColor: colors.warningTint },
}));
