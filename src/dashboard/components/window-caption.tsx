import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { StyleSheet, View } from 'react-native';

import type { ResultHeader } from '@core/queries/results';

import { ChartText } from '@/components/ui/chart-text';
import { useFormatters } from '@/i18n/use-formatters';
import { iconSize, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { getWindowName } from '@core/wording/window-name';

/** Names the dates of a widget that does not cover the dashboard's period. */
export function WindowCaption({ result }: { result: ResultHeader }) {
  const { colors } = useTheme();
  const name = getWindowName(result, useFormatters());
  if (!name) return null;
  return (
    <View style={styles.caption}>
      <IconCalendar size={iconSize.badge} color={colors.mutedText} />
      <ChartText variant="caption" tone="muted" style={styles.name}>
        {name}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  name: { flexShrink: 1 },
});
