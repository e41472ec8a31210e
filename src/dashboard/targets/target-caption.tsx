import { StyleSheet } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { spacing } from '@/theme/tokens';

import { getTargetCaption } from '@core/wording/target-wording';
import type { WidgetPresenter } from '@core/wording/widget-presenter';

export function TargetCaption({ presenter }: { presenter: WidgetPresenter }) {
  const caption = getTargetCaption(presenter);
  if (!caption) return null;
  return (
    <ChartText variant="micro" weight="regular" tone="muted" align="center" style={styles.caption}>
      {caption}
    </ChartText>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm } });
