import IconPlus from '@tabler/icons-react-native/IconPlus';
import { range, sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { spacing, typography } from '@/theme/tokens';
import { useIsPrinted, useTheme } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import { fitTwoLines } from '@/utils/fit-text';
import { estimateTextWidth } from '@/utils/text-width';
import { getSpokenLabel } from './spoken-label';
import { SWATCH_SIZE, Swatch, type SwatchStyle } from './swatch';
import { useUnscaledWidth } from './use-unscaled-width';

const { fontSize: FONT_SIZE } = typography.caption;
/** What an item takes beside its label. */
const ITEM_INSETS = SWATCH_SIZE + 2 * spacing.xs;
const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 72;

interface LegendItem extends SwatchStyle {
  key: string;
  label: string;
  isVisible: boolean;
}

interface ChartLegendProps {
  items: readonly LegendItem[];
  onToggle: (key: string) => void;
}

function fitLabel(label: string, columnWidth: number): string {
  return fitTwoLines(label, columnWidth - ITEM_INSETS, FONT_SIZE);
}

/** Null if `labels` fit one line of `width`. */
function countColumns(labels: readonly string[], width: number): number | null {
  if (sum(labels, (label) => estimateTextWidth(label, FONT_SIZE) + ITEM_INSETS) <= width) return null;
  const fitsWhole = (columnCount: number) =>
    labels.every((label) => fitLabel(label, width / columnCount).replace('\n', ' ') === label);
  const fittingCount =
    range(Math.floor(width / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT, -1).find(fitsWhole) ?? MIN_COLUMN_COUNT;
  const rowCount = Math.ceil(labels.length / fittingCount);
  return Math.ceil(labels.length / rowCount);
}

/** One centred line of switches, or else aligned columns of them. */
export function ChartLegend({ items, onToggle }: ChartLegendProps) {
  const { colors } = useTheme();
  const isPrinted = useIsPrinted();
  const width = useUnscaledWidth();
  const columnCount = countColumns(
    items.map(({ label }) => label),
    width,
  );
  const texts = items.map(({ label }) =>
    columnCount === null ? label : fitLabel(label, width / columnCount),
  );
  return (
    <View style={[styles.legend, columnCount === null && styles.singleLine]}>
      {items.map(({ key, label, isVisible, color, symbol, dash }, index) => (
        <Touchable
          key={key}
          role="checkbox"
          aria-label={getSpokenLabel(texts[index]!, label)}
          aria-checked={isVisible}
          onPress={() => onToggle(key)}
          style={[
            styles.item,
            isPrinted && styles.printedItem,
            columnCount !== null && { width: `${Math.floor(100 / columnCount)}%` },
          ]}
        >
          {isVisible ? (
            <Swatch color={color} symbol={symbol} dash={dash} />
          ) : (
            <IconPlus size={SWATCH_SIZE} color={colors.mutedText} />
          )}
          <ChartText
            variant="caption"
            tone={isVisible ? 'default' : 'muted'}
            numberOfLines={2}
            style={styles.label}
          >
            {texts[index]}
          </ChartText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  singleLine: { justifyContent: 'center', columnGap: spacing.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
  printedItem: { minHeight: 24 },
  label: { flexShrink: 1 },
});
