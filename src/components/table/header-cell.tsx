import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Field, getFieldKey } from '@core/datasets/fields';
import type { RowSort } from '@core/widgets/widgets';

import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import { CELL_PADDING } from './table-layout';

export interface SortProps {
  sort?: RowSort;
  /** Without it, headers are plain text. */
  onSortChange?: (sort: RowSort) => void;
}

const SORT_ICONS = { asc: IconArrowUp, desc: IconArrowDown };

type SortDirection = RowSort['direction'];

interface SortableHeaderProps {
  title: string;
  spokenTitle?: string;
  /** Set if the table is ordered by this column. */
  direction: SortDirection | undefined;
  /** What the first tap orders by; the next reverses it. */
  firstDirection: SortDirection;
  /** Without it, the header is plain text. */
  onDirectionChange?: (direction: SortDirection) => void;
  isNumeric?: boolean;
  width?: number;
  style?: StyleProp<ViewStyle>;
}

export function SortableHeader(props: SortableHeaderProps) {
  const {
    title,
    spokenTitle = title,
    direction,
    firstDirection,
    onDirectionChange,
    isNumeric,
    width,
  } = props;
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const reversedDirection = direction === 'asc' ? 'desc' : 'asc';
  const SortIcon = direction && SORT_ICONS[direction];
  const style = [styles.content, isNumeric && styles.numberContent, props.style];
  const content = (
    <>
      <ChartText
        variant="caption"
        weight="semibold"
        tone={direction ? 'brand' : 'muted'}
        align={isNumeric ? 'right' : undefined}
        numberOfLines={2}
        style={styles.name}
      >
        {title}
      </ChartText>
      {SortIcon && <SortIcon size={14} color={colors.brandText} />}
    </>
  );

  return (
    <View role="columnheader" style={{ width }}>
      {onDirectionChange ? (
        <Touchable
          aria-label={t(`table.sort.${direction ?? 'none'}`, { column: spokenTitle })}
          feedback="highlight"
          onPress={() => onDirectionChange(direction ? reversedDirection : firstDirection)}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

/** The first tap puts the largest, the latest or "A" on top. */
export function HeaderCell({
  column,
  width,
  sort,
  onSortChange,
}: SortProps & { column: Field; width?: number }) {
  return (
    <SortableHeader
      title={column.name}
      direction={sort && getFieldKey(sort.field) === getFieldKey(column.name) ? sort.direction : undefined}
      firstDirection={column.type === 'text' ? 'asc' : 'desc'}
      onDirectionChange={onSortChange && ((direction) => onSortChange({ field: column.name, direction }))}
      isNumeric={column.type === 'number'}
      width={width}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CELL_PADDING,
  },
  numberContent: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
});
