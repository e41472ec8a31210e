import IconArrowDownRight from '@tabler/icons-react-native/IconArrowDownRight';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconArrowUpRight from '@tabler/icons-react-native/IconArrowUpRight';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import type { ChangeDescription } from '@core/wording/widget-presenter';

const ARROWS = { up: IconArrowUpRight, down: IconArrowDownRight, flat: IconArrowRight };

/** The arrow gives the direction; the colour says whether that is good. */
export function ChangeIndicator({ change }: { change: ChangeDescription }) {
  const { colors } = useTheme();
  const Arrow = ARROWS[change.direction];
  return (
    <View accessible role="img" aria-label={change.signedText} style={styles.change}>
      <Arrow size={14} strokeWidth={2.5} color={colors[`${change.tone}Text`]} />
      <ChartText variant="small" weight="semibold" tone={change.tone} style={styles.text}>
        {change.text}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
