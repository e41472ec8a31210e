import { memo } from 'react';
import { View } from 'react-native';

import type { CrosstabOrder } from '@core/queries/crosstab';
import { getGroupKey } from '@core/queries/group-key';

import { SortableHeader } from '@/components/table/header-cell';
import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { Block, CrosstabPresenter } from '../crosstab-presenter';
import { CELL_PADDING, getColumnHeading, type GridLayout } from './grid-layout';

export interface HeaderProps {
  presenter: CrosstabPresenter;
  layout: GridLayout;
  /** Without it, headers are plain text. */
  onOrderChange?: (order: CrosstabOrder) => void;
}

/** The props that show and change the order by `key`. */
function getSortProps(
  { presenter: { result }, onOrderChange }: HeaderProps,
  key: Omit<CrosstabOrder, 'direction'>,
) {
  const defaultOrder: CrosstabOrder = result.dimensions[0]?.hasOwnOrder
    ? { direction: 'asc' }
    : { columnIndex: 0, direction: 'desc' };
  const { columnIndex, headerKey, direction } = result.order ?? defaultOrder;
  const isHeaderShown = result.pivot?.headers.some((header) => getGroupKey(header) === headerKey);
  const isSorted =
    columnIndex === key.columnIndex && (isHeaderShown ? headerKey : undefined) === key.headerKey;
  return {
    direction: isSorted ? direction : undefined,
    onDirectionChange:
      onOrderChange && ((next: CrosstabOrder['direction']) => onOrderChange({ ...key, direction: next })),
  };
}

export function LabelHeader(props: HeaderProps) {
  const { presenter, layout } = props;
  const styles = useStyles();
  const [dimension] = presenter.result.dimensions;
  return (
    <SortableHeader
      {...getSortProps(props, {})}
      title={dimension?.name ?? ''}
      firstDirection={dimension?.grain ? 'desc' : 'asc'}
      width={layout.labelWidth}
      style={styles.label}
    />
  );
}

export const BlockHeader = memo(function BlockHeader({ block, ...props }: HeaderProps & { block: Block }) {
  const { presenter, layout } = props;
  const styles = useStyles();
  const isTiered = block.name !== '' && presenter.columns.length > 1;
  const headerKey = block.header && getGroupKey(block.header);
  return (
    <View style={{ width: layout.blockWidth }}>
      {isTiered && (
        <ChartText variant="caption" weight="semibold" align="right" numberOfLines={1} style={styles.tier}>
          {block.shortName}
        </ChartText>
      )}
      <View style={styles.columns}>
        {presenter.columns.map((column) => (
          <SortableHeader
            key={column.index}
            {...getSortProps(props, { columnIndex: column.index, ...(headerKey && { headerKey }) })}
            title={block.name && !isTiered ? block.shortName : getColumnHeading(presenter, column)}
            spokenTitle={block.name ? `${block.shortName}, ${column.name}` : column.name}
            firstDirection="desc"
            isNumeric
            width={layout.columnWidths[column.index]}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  label: { paddingRight: 0 },
  tier: {
    marginLeft: spacing.xs,
    marginRight: CELL_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  columns: { flexGrow: 1, flexDirection: 'row' },
  column: { paddingLeft: 0 },
}));
