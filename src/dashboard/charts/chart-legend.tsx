import IconPlus from '@tabler/icons-react-native/IconPlus';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ChartText } from './chart-text';
import { SWATCH_SIZE, Swatch, type SwatchStyle } from './swatch';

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
  return (
    <View style={styles.legend}>
      {items.map(({ key, label, isVisible, color, symbol, dash }) => (
        <Touchable
          key={key}
          role="checkbox"
          aria-checked={isVisible}
          onPress={() => onToggle(key)}
          style={styles.item}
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
            {label}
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
    paddingVertical: spacing.sm,
  },
  // The margin keeps wrapped lines close although each touch target is 44 points high.
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: 180,
    marginVertical: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
