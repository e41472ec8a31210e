import IconCircleOff from '@tabler/icons-react-native/IconCircleOff';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CrosstabResult } from '@core/queries/crosstab';

import { ChartText } from '@/components/ui/chart-text';
import { EmptyState } from '@/components/ui/empty-state';
import type { Size } from '@/lib/size';
import { applyOpacity } from '@/theme/themes';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { toBoxPath } from '../../charts/boxes';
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
import { createFunnelPresenter } from './funnel-presenter';

const MAX_TILE_STAGES = 10;

/** The pale band from one centred bar to the next. The widths are fractions. */
function Neck({ topWidth, bottomWidth, color }: { topWidth: number; bottomWidth: number; color: string }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-1 0 2 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={`M${-topWidth} 0H${topWidth}L${bottomWidth} 1H${-bottomWidth}z`}
        fill={applyOpacity(color, 0.16)}
      />
    </Svg>
  );
}

export function FunnelView({ snapshot, accent, display, controls }: SnapshotViewProps<CrosstabResult>) {
  const wording = useWording();
  const { t, formatters } = wording;
  const color = useTheme().accents[accent].base;
  const presenter = createFunnelPresenter(snapshot.widget, snapshot.result, wording);
  const { getName, formatValue } = presenter;
  const stages = presenter.stages.slice(0, display === 'tile' ? MAX_TILE_STAGES : undefined);
  const columns = useTrackColumns(stages.map(getName), stages.map(formatValue));
  const getActions = useMarkActions(snapshot, controls);

  if (stages.length === 0)
    return (
      <EmptyState isCompact tone="neutral" icon={IconCircleOff} title={t('funnel.empty', { ns: 'plots' })} />
    );
  if (isTableDisplay(display)) return <ChartTable display={display} table={presenter.getTable()} />;

  const excerptNote =
    stages.length < presenter.stages.length &&
    t('excerpt', { ns: 'plots', shownCount: stages.length, groupCount: presenter.stages.length });
  return (
    <ChartFrame isFullBleed sentence={presenter.sentence}>
      <View style={styles.stages}>
        {stages.map((stage, index) => {
          const label = columns.labels[index];
          const previous = stages[index - 1];
          const rateText =
            stage.conversion === null
              ? ''
              : t('funnel.conversion', { ns: 'plots', rate: formatters.formatPercent(stage.conversion) });
          const isWeakest = stage === presenter.weakestStage;
          const { onDrill, actions } = getActions(presenter.selectStage(stage));
          return (
            <MarkRow
              key={index}
              spokenLabel={getSpokenLabel(
                [rateText, `${label}: ${formatValue(stage)}`].filter(Boolean).join(', '),
                getName(stage),
              )}
              getDetails={() => ({ ...presenter.describeStage(stage), actions })}
              onDrill={onDrill}
              style={styles.stage}
            >
              {previous && (
                <TrackLine columns={columns}>
                  <View style={styles.neck}>
                    <Neck topWidth={previous.width} bottomWidth={stage.width} color={color} />
                    <ChartText
                      variant="micro"
                      weight={isWeakest ? 'semibold' : undefined}
                      tone={isWeakest ? 'warning' : undefined}
                      align="center"
                      style={styles.rate}
                    >
                      {rateText}
                    </ChartText>
                  </View>
                </TrackLine>
              )}
              <TrackLine columns={columns} label={label} valueText={formatValue(stage)}>
                <View
                  testID="bar"
                  style={[styles.bar, { width: `${100 * stage.width}%`, backgroundColor: color }]}
                />
              </TrackLine>
            </MarkRow>
          );
        })}
      </View>
      <ChartNotes notes={[excerptNote, ...presenter.notes]} />
    </ChartFrame>
  );
}

export function FunnelThumbnail({ widget, result, accent }: ThumbnailProps<CrosstabResult>) {
  const wording = useWording();
  const color = useTheme().accents[accent].base;
  const { stages, getName, formatValue } = createFunnelPresenter(widget, result, wording);
  const last = stages.at(-1);
  const headline = {
    label: last ? getName(last) : widget.title,
    valueText: last ? formatValue(last) : wording.formatters.formatValue(null),
    change: null,
  };

  function renderMarks({ width, height }: Size) {
    const rowHeight = height / stages.length;
    const boxes = stages.map((stage, index) => ({
      x: (width * (1 - stage.width)) / 2,
      y: index * rowHeight,
      width: width * stage.width,
      height: 0.8 * rowHeight,
    }));
    return <Path d={toBoxPath(boxes, 2)} fill={color} />;
  }

  return (
    <ThumbnailLayout headline={headline} rowCount={result.rowCount}>
      <ThumbnailCanvas renderMarks={renderMarks} />
    </ThumbnailLayout>
  );
}

const styles = StyleSheet.create({
  stages: { marginBottom: spacing.sm },
  stage: { justifyContent: 'flex-end' },
  neck: { justifyContent: 'center', minHeight: 22 },
  // The columns beside a neck are empty, so its text may be wider than the track.
  rate: { position: 'absolute', left: -spacing.xl, right: -spacing.xl },
  bar: { flexGrow: 1, alignSelf: 'center', minWidth: 2, minHeight: 26, borderRadius: 3 },
});
