import IconCircleOff from '@tabler/icons-react-native/IconCircleOff';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import type { WaterfallResult, WaterfallStep } from '@core/queries/waterfall';

import { EmptyState } from '@/components/ui/empty-state';
import type { Size } from '@/lib/size';
import type { AccentName, Theme } from '@/theme/themes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import type { MetricPresenter } from '@core/wording/metric-presenter';
import { ChartFrame, ChartNotes } from '../../charts/chart-frame';
import { ChartTable, isTableDisplay } from '../../charts/chart-table';
import { MarkRow } from '../../charts/mark-row';
import { getSpokenLabel } from '../../charts/spoken-label';
import { ThumbnailCanvas } from '../../charts/thumbnail-canvas';
import { TrackLine, useTrackColumns } from '../../charts/track-line';
import { useMarkActions } from '../../hooks/use-mark-actions';
import { useWording } from '../../hooks/use-wording';
import { ThumbnailLayout } from '../../portal/thumbnail-layout';
import type { SnapshotViewProps, ThumbnailProps } from '../widget-module';
import { layOutWaterfall, type WaterfallBar } from './waterfall-layout';
import { createWaterfallPresenter } from './waterfall-presenter';

/** How far from the track's edge a cut total has its break, as a fraction. */
const BREAK_OFFSET = 0.08;

function getTone(metric: MetricPresenter, { current, base }: WaterfallStep) {
  return metric.describeChange(current, base)!.tone;
}

/** `step` is undefined for a total. */
function getBarColor(
  metric: MetricPresenter,
  step: WaterfallStep | undefined,
  accent: AccentName,
  { colors, accents }: Theme,
): string {
  return step
    ? { brand: colors.success, danger: colors.dangerText, muted: colors.chartMuted }[getTone(metric, step)]
    : accents[accent].base;
}

interface StepTrackProps {
  bar: WaterfallBar;
  color: string;
  hasBreak: boolean;
  /** For a track under its texts. */
  isCompact: boolean;
  /** The levels at which a line joins it to the bars above and below. */
  links: { above?: number; below?: number };
}

function StepTrack({
  bar: { from, to },
  color,
  hasBreak,
  isCompact,
  links: { above, below },
}: StepTrackProps) {
  const styles = useStyles();
  const toLeft = (fraction: number) => ({ left: `${100 * fraction}%` as const });
  return (
    <View style={[styles.track, isCompact && styles.compactTrack]}>
      {above !== undefined && <View style={[styles.link, styles.upperLink, toLeft(above)]} />}
      {below !== undefined && <View style={[styles.link, styles.lowerLink, toLeft(below)]} />}
      <View
        testID="bar"
        style={[
          styles.bar,
          toLeft(Math.min(from, to)),
          { width: `${100 * Math.abs(to - from)}%`, backgroundColor: color },
        ]}
      />
      {hasBreak && <View style={[styles.breakMark, toLeft(from + Math.sign(to - from) * BREAK_OFFSET)]} />}
    </View>
  );
}

export function WaterfallView({ snapshot, accent, display, controls }: SnapshotViewProps<WaterfallResult>) {
  const { total, steps } = snapshot.result;
  const theme = useTheme();
  const wording = useWording();
  const { t } = wording;
  const presenter = createWaterfallPresenter(snapshot.widget, snapshot.result, wording);
  const { metric, names, formatTotal } = presenter;
  const getActions = useMarkActions(snapshot, controls);
  const labels = [names.previous, ...steps.map(presenter.getName), names.current];
  const valueTexts = total
    ? [
        formatTotal(total.base),
        ...steps.map((step) => presenter.formatDifference(step)),
        formatTotal(total.current),
      ]
    : [];
  const columns = useTrackColumns(labels, valueTexts, { canStack: true });

  if (!total)
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon={IconCircleOff}
        title={t('waterfall.noBase', { ns: 'plots' })}
        message={presenter.describeMissingBase()}
      />
    );
  if (isTableDisplay(display)) return <ChartTable display={display} table={presenter.getTable()} />;

  const { bars, isCut } = layOutWaterfall(total, steps);
  return (
    <ChartFrame isFullBleed sentence={presenter.summarize(total)}>
      {bars.map((bar, index) => {
        const step = steps[index - 1];
        const { onDrill, actions } = getActions(presenter.selectStep(step));
        const title = step ? presenter.getName(step) : t('total', { ns: 'crosstabs' });
        return (
          <MarkRow
            key={index}
            spokenLabel={getSpokenLabel(`${columns.labels[index]}: ${valueTexts[index]}`, labels[index]!)}
            // The actions lead to the current rows, which the first bar does not stand for.
            getDetails={() => ({
              ...presenter.describeValues(title, step ?? total),
              actions: index === 0 ? [] : actions,
            })}
            onDrill={onDrill}
          >
            <TrackLine
              columns={columns}
              label={columns.labels[index]}
              valueText={valueTexts[index]}
              valueTone={step && getTone(metric, step)}
              isTotal={!step}
            >
              <StepTrack
                bar={bar}
                color={getBarColor(metric, step, accent, theme)}
                hasBreak={isCut && !step}
                isCompact={columns.isStacked}
                links={
                  steps.length > 0 ? { above: bars[index - 1]?.to, below: bars[index + 1] && bar.to } : {}
                }
              />
            </TrackLine>
          </MarkRow>
        );
      })}
      <ChartNotes notes={[isCut && t('waterfall.cut', { ns: 'plots' }), ...presenter.notes]} />
    </ChartFrame>
  );
}

export function WaterfallThumbnail({ widget, result, accent }: ThumbnailProps<WaterfallResult>) {
  const { total, steps } = result;
  const theme = useTheme();
  const wording = useWording();
  const { t, formatters } = wording;
  const { metric, names, formatDifference } = createWaterfallPresenter(widget, result, wording);
  const bars = total ? layOutWaterfall(total, steps).bars : [];
  const headline = total
    ? { label: `${metric.name} ${t('kpi.base', names)}`, valueText: formatDifference(total) }
    : { label: t('waterfall.noBase', { ns: 'plots' }), valueText: formatters.formatValue(null) };

  const renderMarks = ({ width, height }: Size) =>
    bars.map(({ from, to }, index) => (
      <Rect
        key={index}
        x={((index + 0.15) * width) / bars.length}
        y={(1 - Math.max(from, to)) * height}
        width={(0.7 * width) / bars.length}
        height={Math.max(1, Math.abs(to - from) * height)}
        rx={1.5}
        fill={getBarColor(metric, steps[index - 1], accent, theme)}
      />
    ));

  return (
    <ThumbnailLayout headline={{ ...headline, change: null }} rowCount={result.rowCount}>
      <ThumbnailCanvas renderMarks={renderMarks} />
    </ThumbnailLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { justifyContent: 'center', height: MIN_TOUCH_SIZE, paddingVertical: 10 },
  compactTrack: { height: 22, paddingVertical: spacing.xs },
  bar: { flex: 1, minWidth: 2, borderRadius: 2 },
  link: {
    position: 'absolute',
    width: 1,
    height: '50%',
    marginLeft: -0.5,
    backgroundColor: colors.borderStrong,
  },
  upperLink: { top: 0 },
  lowerLink: { bottom: 0 },
  breakMark: {
    position: 'absolute',
    width: 4,
    height: '75%',
    backgroundColor: colors.card,
    transform: [{ rotate: '20deg' }],
  },
}));
