import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { memo } from 'react';
import { Text } from 'react-native';

import type { CrosstabRow } from '@core/queries/crosstab';

import { ChartText } from '@/components/ui/chart-text';
import { MAX_CHART_FONT_SCALE } from '@/hooks/use-chart-font-scale';
import { fontFamily, spacing, typography } from '@/theme/tokens';
import { createThemedStyles, useIsPrinted, useTheme } from '@/theme/use-theme';

import { DrillTarget } from '../../charts/drill-target';
import { getCellName } from '../cell-details';
import type { Notation } from '../column-presenter';
import type { CrosstabPresenter } from '../crosstab-presenter';
import { CELL_PADDING, LABEL_INDENT } from './grid-layout';

/** The total, and a subtotal while its inner groups are shown. */
function isEmphasized(row: CrosstabRow, isExpanded = false): boolean {
  return row.labels.length === 0 || isExpanded;
}

/** Every prop keeps its identity between renders, so that a large grid renders only the cells that changed. */
interface CellProps {
  presenter: CrosstabPresenter;
  row: CrosstabRow;
  /** Undefined if the row has no inner groups. */
  isExpanded: boolean | undefined;
}

interface LabelCellProps extends CellProps {
  onPress: () => void;
  onLongPress: () => void;
}

export const LabelCell = memo(function LabelCell({
  presenter,
  row,
  isExpanded,
  ...handlers
}: LabelCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isGroup = isExpanded !== undefined;
  const Chevron = isExpanded ? IconChevronDown : IconChevronRight;
  const isIndented = !isGroup && row.labels.length > 0 && presenter.result.dimensions.length > 1;

  return (
    <DrillTarget
      {...handlers}
      aria-label={presenter.listRowNames(row).join(', ')}
      aria-expanded={isExpanded}
      feedback="highlight"
      style={[styles.label, isIndented && styles.indented]}
    >
      {isGroup && <Chevron size={LABEL_INDENT} color={colors.mutedText} style={styles.chevron} />}
      <ChartText
        variant="small"
        weight={isEmphasized(row, isExpanded) ? 'semibold' : undefined}
        tone={row.labels.at(-1) === null ? 'muted' : 'default'}
        numberOfLines={2}
        style={styles.fill}
      >
        {presenter.listRowNames(row, 'short').at(-1)}
      </ChartText>
    </DrillTarget>
  );
});

export interface CellIndexes {
  blockIndex: number;
  columnIndex: number;
}

interface NumberCellProps extends CellProps, CellIndexes {
  notation: Notation;
  width: number;
  backgroundColor: string | undefined;
  onPress: (cell: CellIndexes) => void;
  onLongPress: (cell: CellIndexes) => void;
}

export const NumberCell = memo(function NumberCell(props: NumberCellProps) {
  const { presenter, row, isExpanded, blockIndex, columnIndex, notation, width, backgroundColor } = props;
  const styles = useStyles();
  const isPrinted = useIsPrinted();
  const block = presenter.blocks[blockIndex]!;
  const { name, formatCell } = presenter.columns[columnIndex]!;
  const { text, tone } = formatCell(block.getCell(row), notation);

  return (
    <DrillTarget
      aria-label={`${getCellName(presenter, row, block)}: ${name} ${text}`}
      feedback="highlight"
      onPress={() => props.onPress({ blockIndex, columnIndex })}
      onLongPress={() => props.onLongPress({ blockIndex, columnIndex })}
      style={{ width, backgroundColor }}
    >
      {/* A grid has a thousand of these, so they are bare text nodes with static styles. */}
      <Text
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={[
          styles.number,
          isEmphasized(row, isExpanded) && styles.emphasized,
          // Green or red text would lack contrast on a tint.
          tone && !backgroundColor && styles[tone],
          // A browser's picture of a view draws proportional digits, which would overrun the box of tabular ones.
          !isPrinted && styles.tabular,
        ]}
      >
        {text}
      </Text>
    </DrillTarget>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CELL_PADDING,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  indented: { paddingLeft: CELL_PADDING + LABEL_INDENT },
  chevron: { marginLeft: -spacing.xs, marginRight: spacing.xs },
  fill: { flex: 1 },
  number: {
    ...typography.small,
    position: 'static',
    paddingRight: CELL_PADDING,
    color: colors.text,
    textAlign: 'right',
  },
  emphasized: { fontFamily: fontFamily.semibold },
  tabular: { fontVariant: ['tabular-nums'] },
  brand: { color: colors.brandText },
  danger: { color: colors.dangerText },
  muted: { color: colors.mutedText },
}));
