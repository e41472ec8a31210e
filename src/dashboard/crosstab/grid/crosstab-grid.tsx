import { cumsum, range } from 'd3-array';
import { useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PinnedView, TableRow, TableScrollView } from '@/components/table/table-scroll-view';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { type TableLine, toRowLine } from '../use-table-lines';
import { BlockHeader, type HeaderProps, LabelHeader } from './grid-header';
import { PagingRow } from './paging-row';
import { PinnedLabel } from './pinned-label';
import { RowCells, type RowCellsProps } from './row-cells';
import { useBlockWindow } from './use-block-window';

interface CrosstabGridProps extends HeaderProps, Pick<RowCellsProps, 'actions' | 'shader'> {
  lines: readonly TableLine[];
  /** As tall as its rows. Otherwise they scroll between the header and the total. */
  isInline: boolean;
}

/** Rows between a pinned header and a pinned total, with pinned labels. */
export function CrosstabGrid({ lines, shader, actions, isInline, ...headerProps }: CrosstabGridProps) {
  const { presenter, layout } = headerProps;
  const { blocks, result } = presenter;
  const { tableWidth, labelWidth, blockWidth, columnWidths, startsAtEnd } = layout;
  const styles = useStyles();
  const contentWidth = labelWidth + blocks.length * blockWidth;
  const columnEnds = [...cumsum(blocks.flatMap(() => columnWidths))];

  const { blockWindow, trackOffset } = useBlockWindow(
    { presenter, lines },
    {
      blockCount: blocks.length,
      blockWidth,
      cellsPerBlock: lines.length * columnWidths.length,
      viewportWidth: tableWidth - labelWidth,
    },
    startsAtEnd,
  );
  // The lines beyond the first screen mount in a background render.
  const screenLineCount = Math.ceil(useWindowDimensions().height / MIN_TOUCH_SIZE);
  const mountedLineCount = useDeferredValue(Infinity, isInline ? Infinity : screenLineCount);
  const rowProps = { presenter, layout, actions, shader, blockWindow };

  const header = (
    <TableRow style={styles.header}>
      <PinnedLabel layout={layout}>
        <LabelHeader {...headerProps} />
      </PinnedLabel>
      <View style={[styles.blocks, { marginLeft: blockWindow.start * blockWidth }]}>
        {range(blockWindow.start, blockWindow.end).map((index) => (
          <BlockHeader key={index} {...headerProps} block={blocks[index]!} />
        ))}
      </View>
    </TableRow>
  );

  return (
    <View role="table" style={!isInline && styles.shrinking}>
      <TableScrollView
        contentWidth={contentWidth}
        isInline={isInline}
        firstRowKey={lines[0]?.key}
        startsAtEnd={startsAtEnd}
        snapToOffsets={columnEnds.filter((offset) => offset < contentWidth - tableWidth)}
        onOffsetChange={trackOffset}
        header={header}
        footer={
          <TableRow style={styles.total}>
            <RowCells {...rowProps} line={toRowLine(result.total)} />
          </TableRow>
        }
      >
        {lines.slice(0, mountedLineCount).map((line, index) => (
          <TableRow key={line.key} style={index > 0 && styles.ruled}>
            {line.kind === 'paging' ? (
              <PinnedView role="cell" style={{ width: tableWidth }}>
                <PagingRow line={line} />
              </PinnedView>
            ) : (
              <RowCells {...rowProps} line={line} />
            )}
          </TableRow>
        ))}
      </TableScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shrinking: { flexGrow: 0, flexShrink: 1 },
  blocks: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  header: { borderBottomWidth: 1, borderColor: colors.rule, backgroundColor: colors.card },
  total: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
