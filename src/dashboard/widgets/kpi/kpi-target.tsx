import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import type { WidgetPresenter } from '@/dashboard/widget-presenter';

interface TargetProgress {
  value: number;
  target: number;
  isMet: boolean;
  /** `value` with enough digits to differ from the target in `text`. */
  valueText: string;
  text: string;
}

export function getTargetProgress(presenter: WidgetPresenter): TargetProgress | null {
  const { widget, result, t } = presenter;
  const { target, goodDirection = 'up' } = widget.options;
  const value = result.total;
  if (target === undefined || value === null) return null;
  const isMet = goodDirection === 'up' ? value >= target : value <= target;
  const missedKey = value < target ? 'kpi.belowTarget' : 'kpi.aboveTarget';
  const [valueText, targetText] = presenter.formatApart(value, target);
  return {
    value,
    target,
    isMet,
    valueText,
    text: t(isMet ? 'kpi.targetMet' : missedKey, { target: targetText }),
  };
}

/** A bullet bar: the fill is the value, the tick is the target. */
export function KpiTarget({ progress: { value, target, isMet, text } }: { progress: TargetProgress }) {
  const styles = useStyles();
  const scaleEnd = Math.max(value, target);
  return (
    <View style={styles.target}>
      {value >= 0 && target > 0 && (
        <View style={styles.track}>
          <View style={[styles.fill, isMet && styles.metFill, { width: `${(100 * value) / scaleEnd}%` }]} />
          <View style={[styles.tick, { left: `${(100 * target) / scaleEnd}%` }]} />
        </View>
      )}
      <ChartText variant="micro" tone={isMet ? 'brand' : 'warning'}>
        {text}
      </ChartText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { gap: 5, marginTop: spacing.sm },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.warning },
  metFill: { backgroundColor: colors.success },
  tick: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -2, backgroundColor: colors.text },
}));
