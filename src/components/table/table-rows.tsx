import { Text } from 'react-native';

import type { Field } from '@core/datasets/fields';

import { fontFamily, typography } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { MAX_CHART_FONT_SCALE } from '@/hooks/use-chart-font-scale';
import { CELL_PADDING } from './table-layout';
import { PinnedView, TableRow } from './table-scroll-view';

interface TableRowsProps {
  /** The columns to mount, from the first. */
  columns: readonly Field[];
  widths: readonly number[];
  cellTexts: readonly string[][];
  maxLineCount: number;
}

export function TableRows({ columns, widths, cellTexts, maxLineCount }: TableRowsProps) {
  const styles = useStyles();

  return cellTexts.map((texts, rowIndex) => {
    const fillStyle = rowIndex % 2 === 0 ? styles.evenRow : styles.oddRow;
    // A page has thousands of cells, so they are bare text nodes without hooks.
    const [firstCell, ...otherCells] = columns.map((column, index) => (
      <Text
        key={index}
        role="cell"
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={[
          styles.cell,
          index === 0 && styles.firstCell,
          column.type === 'number' && styles.numberCell,
          { width: widths[index] },
        ]}
      >
        {texts[index]}
      </Text>
    ));
    return (
      <TableRow key={rowIndex} style={fillStyle}>
        <PinnedView style={[styles.pinned, fillStyle]}>{firstCell}</PinnedView>
        {otherCells}
      </TableRow>
    );
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  evenRow: { backgroundColor: colors.card },
  oddRow: { backgroundColor: colors.surface },
  pinned: { marginRight: -1, borderRightWidth: 1, borderColor: colors.rule },
  cell: {
    ...typography.small,
    alignSelf: 'flex-start',
    marginVertical: 9,
    paddingHorizontal: CELL_PADDING,
    color: colors.text,
    textAlign: 'left',
  },
  firstCell: { fontFamily: fontFamily.medium },
  numberCell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
