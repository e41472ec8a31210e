import { range, sum } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { DetailsPopover } from '../../details/details-popover';
import { describeCell } from '../cell-details';
import type { CrosstabPresenter } from '../crosstab-presenter';
import type { Shader } from '../shading';
import type { CellActions } from '../use-cell-actions';
import type { RowLine } from '../use-table-lines';
import type { BlockWindow } from './block-window';
import { type CellIndexes, LabelCell, NumberCell } from './grid-cells';
import type { GridLayout } from './grid-layout';
import { PinnedLabel } from './pinned-label';

export interface RowCellsProps {
  presenter: CrosstabPresenter;
  layout: GridLayout;
  actions: CellActions;
  shader?: Shader;
  blockWindow: BlockWindow;
  line: RowLine;
}

/** A pinned label and the numbers in `blockWindow`, with the tooltip of the one that was tapped. */
export function RowCells({ presenter, layout, actions, shader, blockWindow, line }: RowCellsProps) {
  const { blocks, columns } = presenter;
  const { blockWidth, columnWidths } = layout;
  const { row, disclosure } = line;
  const [selection, setSelection] = useState<CellIndexes | 'label' | null>(null);
  /** The label stands for the row's own values. */
  const labelIndexes = { blockIndex: blocks.length - 1, columnIndex: 0 };

  const pressLabel = useLatestCallback(() => (disclosure ? disclosure.onToggle() : setSelection('label')));
  // Where the reader cannot drill down, a long press counts as a tap.
  const holdLabel = useLatestCallback(() => (actions.getDrill(row, blocks.at(-1)!) ?? pressLabel)());
  const holdNumber = useLatestCallback((cell: CellIndexes) => {
    const drill = actions.getDrill(row, blocks[cell.blockIndex]!);
    if (drill) drill();
    else setSelection(cell);
  });

  function renderTooltip({ blockIndex, columnIndex }: CellIndexes) {
    const [block, column] = [blocks[blockIndex], columns[columnIndex]];
    // A refresh may have removed either.
    if (!block || !column) return null;
    const position = { row, block, column };
    const details = describeCell(presenter, position, actions.listActions(position));
    return <DetailsPopover details={details} onClose={() => setSelection(null)} />;
  }

  function getCellBounds({ blockIndex, columnIndex }: CellIndexes) {
    const left = (blockIndex - blockWindow.start) * blockWidth + sum(columnWidths.slice(0, columnIndex));
    return { left, width: columnWidths[columnIndex] };
  }

  const cellProps = { presenter, row, isExpanded: disclosure?.isExpanded };
  return (
    <>
      <PinnedLabel role="rowheader" layout={layout} isTotal={row.labels.length === 0}>
        <LabelCell {...cellProps} onPress={pressLabel} onLongPress={holdLabel} />
        {selection === 'label' && renderTooltip(labelIndexes)}
      </PinnedLabel>
      <View role="cell" style={[styles.numbers, { marginLeft: blockWindow.start * blockWidth }]}>
        {range(blockWindow.start, blockWindow.end).map((blockIndex) =>
          columnWidths.map((width, columnIndex) => (
            <NumberCell
              key={`${blockIndex}:${columnIndex}`}
              {...cellProps}
              blockIndex={blockIndex}
              columnIndex={columnIndex}
              notation={layout.notation}
              width={width}
              backgroundColor={shader?.(row, blocks[blockIndex]!, columnIndex)}
              onPress={setSelection}
              onLongPress={holdNumber}
            />
          )),
        )}
        {selection && selection !== 'label' && (
          <View style={[styles.selection, getCellBounds(selection)]}>{renderTooltip(selection)}</View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row' },
  selection: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
