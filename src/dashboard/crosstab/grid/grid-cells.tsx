import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { DrillTarget } from '../../charts/drill-target';
import { DetailsPopover } from '../../details/details-popover';
import { type CellPosition, describeCell, getCellName } from '../cell-details';
import type { ColumnPresenter } from '../column-presenter';
import type { Block, CrosstabPresenter } from '../crosstab-presenter';
import type { Shader } from '../shading';
import type { CellActions } from '../use-cell-actions';
import type { RowLine } from '../use-table-lines';
import { CELL_PADDING, type GridLayout, LABEL_INDENT } from './grid-layout';

export interface CellProps {
  presenter: CrosstabPresenter;
  layout: GridLayout;
  actions: CellActions;
  line: RowLine;
}

interface CellTooltipProps extends Pick<CellProps, 'presenter' | 'actions'> {
  position: CellPosition;
  onClose: () => void;
}

function CellTooltip({ presenter, actions, position, onClose }: CellTooltipProps) {
  return (
    <DetailsPopover
      details={describeCell(presenter, position, actions.listActions(position))}
      onClose={onClose}
    />
  );
}

/** The total, and a subtotal while its inner groups are shown. */
function getWeight({ row, disclosure }: RowLine) {
  return row.labels.length === 0 || disclosure?.isExpanded ? 'semibold' : undefined;
}

/** Expands an outer group, or else opens the row's tooltip. */
export const LabelCell = memo(function LabelCell({ layout, line, ...props }: CellProps) {
  const { presenter, actions } = props;
  const { row, disclosure } = line;
  const { colors } = useTheme();
  const [isSelected, setIsSelected] = useState(false);
  const block = presenter.blocks.at(-1)!;
  const Chevron = disclosure?.isExpanded ? IconChevronDown : IconChevronRight;
  const isIndented = !disclosure && row.labels.length > 0 && presenter.result.dimensions.length > 1;

  return (
    <View role="rowheader" style={[styles.cell, { width: layout.labelWidth }]}>
      <DrillTarget
        aria-label={presenter.listRowNames(row).join(', ')}
        aria-expanded={disclosure?.isExpanded}
        feedback="highlight"
        onPress={disclosure?.onToggle ?? (() => setIsSelected(true))}
        onLongPress={actions.getDrill(row, block)}
        style={[styles.target, styles.label, isIndented && styles.indented]}
      >
        {disclosure && <Chevron size={LABEL_INDENT} color={colors.mutedText} style={styles.chevron} />}
        <ChartText
          variant="small"
          weight={getWeight(line)}
          tone={row.labels.at(-1) === null ? 'muted' : 'default'}
          numberOfLines={2}
          style={styles.fill}
        >
          {presenter.listRowNames(row, 'short').at(-1)}
        </ChartText>
      </DrillTarget>
      {isSelected && (
        <CellTooltip
          {...props}
          position={{ row, block, column: presenter.columns[0]! }}
          onClose={() => setIsSelected(false)}
        />
      )}
    </View>
  );
});

interface BlockCellProps extends CellProps {
  block: Block;
  shader?: Shader;
}

function renderNumber(
  { text, tone }: ReturnType<ColumnPresenter['formatCell']>,
  line: RowLine,
  isShaded: boolean,
) {
  return (
    <ChartText
      variant="small"
      weight={getWeight(line)}
      // Green or red text would lack contrast on a tint.
      tone={isShaded ? 'default' : tone}
      align="right"
      isTabular
      numberOfLines={1}
      style={styles.number}
    >
      {text}
    </ChartText>
  );
}

/** Looks like `BlockCell`, without its buttons. */
export const StaticBlockCell = memo(function StaticBlockCell(props: BlockCellProps) {
  const { presenter, layout, line, block, shader } = props;
  return presenter.columns.map(({ index, formatCell }) => {
    const content = formatCell(block.getCell(line.row), layout.notation);
    const backgroundColor = shader?.(line.row, block, index);
    return (
      <View
        key={index}
        role="cell"
        style={[styles.staticCell, { width: layout.columnWidths[index], backgroundColor }]}
      >
        {renderNumber(content, line, Boolean(backgroundColor))}
      </View>
    );
  });
});

/** The numbers of one row under one block. */
export const BlockCell = memo(function BlockCell({ layout, line, block, shader, ...props }: BlockCellProps) {
  const { presenter, actions } = props;
  const { row } = line;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const cellName = getCellName(presenter, row, block);
  const onDrill = actions.getDrill(row, block);

  return (
    <View style={styles.cell}>
      {presenter.columns.map((column) => {
        const { index, name, formatCell } = column;
        const content = formatCell(block.getCell(row), layout.notation);
        const backgroundColor = shader?.(row, block, index);
        return (
          <View
            key={index}
            role="cell"
            style={[styles.cell, { width: layout.columnWidths[index], backgroundColor }]}
          >
            <DrillTarget
              aria-label={`${cellName}: ${name} ${content.text}`}
              feedback="highlight"
              onPress={() => setSelectedIndex(index)}
              onLongPress={onDrill}
              style={styles.target}
            >
              {renderNumber(content, line, Boolean(backgroundColor))}
            </DrillTarget>
            {selectedIndex === index && (
              <CellTooltip
                {...props}
                position={{ row, block, column }}
                onClose={() => setSelectedIndex(null)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexDirection: 'row' },
  staticCell: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  label: { paddingLeft: CELL_PADDING, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  indented: { paddingLeft: CELL_PADDING + LABEL_INDENT },
  chevron: { marginLeft: -spacing.xs, marginRight: spacing.xs },
  fill: { flex: 1 },
  number: { flex: 1, paddingRight: CELL_PADDING },
});
