import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { ChartText } from '@/components/ui/chart-text';
import { STATUS_TONES, type TargetProgress } from '@core/wording/target-progress';

/** A bullet bar: the fill is the value, the tick is the target, and a thin one marks the pace. */
export function KpiTarget({ progress }: { progress: TargetProgress }) {
  const { value, target, status, text, notes = [], onPaceValue } = progress;
  const styles = useStyles();
  const scaleEnd = Math.max(value, target);
  return (
    <View style={styles.target}>
      {value >= 0 && target > 0 && (
        <View style={styles.track}>
          <View style={[styles.fill, styles[status], { width: `${(100 * value) / scaleEnd}%` }]} />
          <View style={[styles.tick, { left: `${(100 * target) / scaleEnd}%` }]} />
          {onPaceValue !== undefined && (
            <View style={[styles.tick, styles.paceTick, { left: `${(100 * onPaceValue) / scaleEnd}%` }]} />
          )}
        </View>
      )}
      <ChartText variant="micro" tone={STATUS_TONES[status]}>
        {text}
      </ChartText>
      {notes.map((note) => (
        <ChartText key={note} variant="micro" weight="regular" tone="muted" style={styles.note}>
          {note}
        </ChartText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { gap: 5, marginTop: spacing.sm },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill },
  fill: { height: '100%', borderRadius: radius.pill },
  missed: { backgroundColor: colors.warning },
  open: { backgroundColor: colors.chartMuted },
  met: { backgroundColor: colors.success },
  tick: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -2, backgroundColor: colors.text },
  paceTick: { width: 1, marginLeft: -1 },
  note: { marginTop: -spacing.xs },
}));
