import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/i18n/use-formatters';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';
import type { Field } from '@core/datasets/fields';

import type { CellParser } from './cell-parser';
import type { CellAddress, GridRow } from './grid-rows';

export const ROW_HEIGHT = MIN_TOUCH_SIZE;
export const ROW_NUMBER_WIDTH = 38;
const MAX_FONT_SCALE = 1.4;

interface ColumnProps {
  fields: Field[];
  columnWidth: number;
}

export function GridHeader({ fields, columnWidth }: ColumnProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.row, styles.header]}>
      <View style={[styles.cell, styles.rowNumber]} />
      {fields.map(({ name, type }, columnIndex) => {
        const TypeIcon = FIELD_TYPE_ICONS[type];
        return (
          <View key={columnIndex} style={[styles.cell, { width: columnWidth }]}>
            <TypeIcon size={14} color={colors.mutedText} />
            <Text
              variant="caption"
              weight="bold"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.text}
            >
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface GridRowViewProps extends ColumnProps {
  row: GridRow;
  rowIndex: number;
  activeColumnIndex: number | null;
  parseCell: CellParser;
  onSelectCell: (cell: CellAddress) => void;
}

/** A cell shows the value that will be stored, so a misread number or date is visible before saving. */
export const GridRowView = memo(function GridRowView({
  fields,
  columnWidth,
  row,
  rowIndex,
  activeColumnIndex,
  parseCell,
  onSelectCell,
}: GridRowViewProps) {
  const { t } = useTranslation('datasets');
  const { formatCell } = useFormatters();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.cell, styles.rowNumber]}>
        <Text
          variant="micro"
          tone={activeColumnIndex === null ? 'muted' : 'brand'}
          align="center"
          isTabular
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {rowIndex + 1}
        </Text>
      </View>
      {fields.map(({ name, type }, columnIndex) => {
        const typedText = row[columnIndex] ?? '';
        const value = parseCell(typedText, type);
        const text = value === undefined || value === null ? typedText : formatCell(value, type, name);
        const isActive = columnIndex === activeColumnIndex;
        const hasError = value === undefined && !isActive;
        const labelParts = [
          t('grid.cell', { row: rowIndex + 1, field: name }),
          text,
          hasError && t('grid.invalid'),
        ];
        return (
          <Touchable
            key={columnIndex}
            aria-label={labelParts.filter(Boolean).join(': ')}
            feedback="highlight"
            onPress={() => onSelectCell({ rowIndex, columnIndex })}
            style={[
              styles.cell,
              { width: columnWidth },
              hasError && styles.invalid,
              isActive && styles.active,
            ]}
          >
            {hasError && <IconAlertCircle size={14} color={colors.dangerText} />}
            <Text
              variant="small"
              tone={hasError ? 'danger' : 'default'}
              align={type === 'number' ? 'right' : 'left'}
              isTabular={type === 'number'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.text}
            >
              {text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', height: ROW_HEIGHT, backgroundColor: colors.card },
  header: { height: 36, backgroundColor: colors.surface },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  rowNumber: { width: ROW_NUMBER_WIDTH, paddingHorizontal: 0, backgroundColor: colors.surface },
  active: { backgroundColor: colors.brandTint, boxShadow: `inset 0 0 0 2px ${colors.success}` },
  invalid: { backgroundColor: colors.dangerTint },
  text: { flex: 1 },
}));
