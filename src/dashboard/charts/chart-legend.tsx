import IconPlus from '@tabler/icons-react-native/IconPlus';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { fitText } from '@/utils/fit-text';
import { SWATCH_SIZE, Swatch, type SwatchStyle } from './swatch';

const MAX_ITEM_WIDTH = 168;
const MAX_LABEL_WIDTH = MAX_ITEM_WIDTH - SWATCH_SIZE - spacing.xs;

interface LegendItem extends SwatchStyle {
  key: string;
  label: string;
  isVisible: boolean;
}

interface ChartLegendProps {
  items: readonly LegendItem[];
  onToggle: (key: string) => void;
}

export function ChartLegend({ items, onToggle }: ChartLegendProps) {
  const { colors } = useTheme();
  const maxWidth = MAX_ITEM_WIDTH * useChartFontScale();
  return (
    <View style={styles.legend}>
      {items.map(({ key, label, isVisible, color, symbol, dash }) => (
        <Touchable
          key={key}
          role="checkbox"
          aria-label={label}
          aria-checked={isVisible}
          onPress={() => onToggle(key)}
          style={[styles.item, { maxWidth }]}
        >
          {isVisible ? (
            <Swatch color={color} symbol={symbol} dash={dash} />
          ) : (
            <IconPlus size={SWATCH_SIZE} color={colors.mutedText} />
          )}
          <ChartText
            variant="caption"
            tone={isVisible ? 'default' : 'muted'}
            numberOfLines={1}
            style={styles.label}
          >
            {fitText(label, MAX_LABEL_WIDTH, typography.caption.fontSize)}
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
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
