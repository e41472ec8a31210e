import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

/** The first tap puts the largest, the latest or "A" on top; the next reverses it. */
function getNextDirection(column: Field, direction: RowSort['direction'] | undefined): RowSort['direction'] {
  if (direction) return direction === 'asc' ? 'desc' : 'asc';
  return column.type === 'text' ? 'asc' : 'desc';
}

export function HeaderCell({
  column,
  width,
  sort,
  onSortChange,
}: SortProps & { column: Field; width?: number }) {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const direction = sort && getFieldKey(sort.field) === getFieldKey(column.name) ? sort.direction : undefined;
  const SortIcon = direction && SORT_ICONS[direction];
  const style = [styles.content, column.type === 'number' && styles.numberContent];
  const content = (
    <>
      <ChartText
        variant="caption"
        weight="semibold"
        tone={direction ? 'brand' : 'muted'}
        numberOfLines={2}
        style={styles.name}
      >
        {column.name}
      </ChartText>
      {SortIcon && <SortIcon size={14} color={colors.brandText} />}
    </>
  );

  return (
    <View role="columnheader" style={{ width }}>
      {onSortChange ? (
        <Touchable
          aria-label={t(`table.sort.${direction ?? 'none'}`, { column: column.name })}
          feedback="highlight"
          onPress={() => onSortChange({ field: column.name, direction: getNextDirection(column, direction) })}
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
