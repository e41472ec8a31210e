import { cumsum } from 'd3-array';
import { type ReactNode, useRef } from 'react';
import { Animated, ScrollView, View } from 'react-native';

import { usePinnedScroll } from '@/components/table/use-pinned-scroll';
import { createThemedStyles } from '@/theme/use-theme';

import type { Block } from '../crosstab-presenter';
import type { Shader } from '../shading';
import { type RowLine, type TableLine, toRowLine } from '../use-table-lines';
import { BlockCell, type CellProps, LabelCell, StaticBlockCell } from './grid-cells';
import { BlockHeader, type HeaderProps, LabelHeader } from './grid-header';
import { PagingRow } from './paging-row';
import { useBlockWindows } from './use-block-windows';

interface CrosstabGridProps extends HeaderProps, Pick<CellProps, 'actions'> {
  lines: readonly TableLine[];
  shader?: Shader;
  /** As tall as its rows. Otherwise they scroll between the header and the total. */
  isInline: boolean;
}

/** Rows between a pinned header and a pinned total, with pinned labels. */
export function CrosstabGrid({ lines, shader, actions, isInline, ...headerProps }: CrosstabGridProps) {
  const { presenter, layout } = headerProps;
  const { blocks, result } = presenter;
  const { tableWidth, labelWidth, blockWidth, columnWidths, isScrollable, startsAtEnd } = layout;
  const styles = useStyles();
  const contentWidth = labelWidth + blocks.length * blockWidth;
  const maxOffset = Math.max(0, contentWidth - tableWidth);

  const { mounted, pressable, trackOffset } = useBlockWindows(
    {
      blockCount: blocks.length,
      blockWidth,
      cellsPerBlock: lines.length * columnWidths.length,
      viewportWidth: tableWidth - labelWidth,
    },
    startsAtEnd,
  );
  const { bodyProps, verticalScrollRef, pinnedStyle, followingStyle } = usePinnedScroll(
    lines[0]?.key,
    trackOffset,
  );

  const horizontalScrollRef = useRef<ScrollView>(null);
  const alignedWidthRef = useRef(0);
  /** Not for a change of height alone, as when a group expands. */
  function scrollToStartPosition(width: number) {
    if (startsAtEnd && width !== alignedWidthRef.current)
      horizontalScrollRef.current?.scrollToEnd({ animated: false });
    alignedWidthRef.current = width;
  }

  const cellProps = { presenter, layout, actions };
  const labelStyle = [styles.label, isScrollable && styles.divided];
  const blocksStyle = [styles.blocks, { marginLeft: mounted.start * blockWidth }];
  const renderBlocks = (renderBlock: (block: Block, blockIndex: number) => ReactNode) =>
    blocks.slice(mounted.start, mounted.end).map((block, index) => renderBlock(block, mounted.start + index));
  const renderCells = (line: RowLine) =>
    renderBlocks((block, index) => {
      const Cell = pressable.start <= index && index < pressable.end ? BlockCell : StaticBlockCell;
      return <Cell key={index} {...cellProps} line={line} block={block} shader={shader} />;
    });
  const totalLine = toRowLine(result.total);

  const body = (
    <Animated.ScrollView
      {...bodyProps}
      ref={horizontalScrollRef}
      scrollEnabled={isScrollable}
      snapToOffsets={[...cumsum(blocks.flatMap(() => columnWidths))].filter((offset) => offset < maxOffset)}
      decelerationRate="fast"
      onContentSizeChange={scrollToStartPosition}
    >
      <View style={{ width: contentWidth }}>
        {lines.map((line, index) => (
          <View key={line.key} role="row" style={[styles.row, index > 0 && styles.ruled]}>
            {line.kind === 'paging' ? (
              <Animated.View role="cell" style={[pinnedStyle, { width: tableWidth }]}>
                <PagingRow line={line} />
              </Animated.View>
            ) : (
              <>
                <Animated.View style={[labelStyle, pinnedStyle]}>
                  <LabelCell {...cellProps} line={line} />
                </Animated.View>
                <View style={blocksStyle}>{renderCells(line)}</View>
              </>
            )}
          </View>
        ))}
      </View>
    </Animated.ScrollView>
  );

  return (
    <View role="table" style={!isInline && styles.shrinking}>
      <View role="row" style={[styles.row, styles.header]}>
        <View style={labelStyle}>
          <LabelHeader {...headerProps} />
        </View>
        <Animated.View style={[blocksStyle, followingStyle]}>
          {renderBlocks((block, key) => (
            <BlockHeader key={key} {...headerProps} block={block} />
          ))}
        </Animated.View>
      </View>
      {isInline ? (
        body
      ) : (
        <ScrollView ref={verticalScrollRef} nestedScrollEnabled style={styles.shrinking}>
          {body}
        </ScrollView>
      )}
      <View role="row" style={[styles.row, styles.total, styles.totalFill]}>
        <View style={[labelStyle, styles.totalFill]}>
          <LabelCell {...cellProps} line={totalLine} />
        </View>
        <Animated.View style={[blocksStyle, followingStyle]}>{renderCells(totalLine)}</Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shrinking: { flexGrow: 0, flexShrink: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  header: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.rule },
  total: { overflow: 'hidden', borderTopWidth: 1, borderColor: colors.border },
  totalFill: { backgroundColor: colors.surface },
  label: { zIndex: 1, flexDirection: 'row', backgroundColor: colors.card },
  divided: { marginRight: -1, borderRightWidth: 1, borderColor: colors.rule },
  blocks: { flexDirection: 'row' },
}));
