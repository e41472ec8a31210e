import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/ui/chart-text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/theme/tokens';

import { HeadlineValue } from '@/dashboard/charts/headline-value';
import { Sparkline } from '@/dashboard/charts/sparkline';
import { DetailsPopover } from '@/dashboard/details/details-popover';
import { describeTotal } from '@/dashboard/details/value-details';
import { describeKpi } from '@core/wording/describe-kpi';
import { describeOutlook } from '@core/wording/kpi-outlook';
import { useValueActions } from '../../hooks/use-value-actions';
import { useWidgetPresenter } from '../../hooks/use-widget-presenter';
import type { SnapshotViewProps } from '../widget-module';
import { KpiComparisons, listSpokenComparisons } from './kpi-comparisons';
import { OutlookLines } from './outlook-lines';

const FULL_SCREEN_FONT_SIZE = 44;
/** Two points would only repeat the change. */
const MIN_SPARKLINE_LENGTH = 3;

/** The number with its change and target. A tap opens its details and actions. */
export function KpiValue({ snapshot, title, display, controls }: SnapshotViewProps) {
  const { widget, result } = snapshot;
  const { sparkline, total } = result;
  const presenter = useWidgetPresenter(widget, result);
  const getActions = useValueActions({ snapshot, display, controls });
  const isFullScreen = display !== 'tile';
  const [isSelected, setIsSelected] = useState(false);
  const { shortText, rangeName, targetCaption, ...comparisons } = describeKpi(presenter);
  const outlook =
    snapshot.missingForecast?.reason === 'failed'
      ? { notes: [presenter.t('failed', { ns: 'forecast' })] }
      : describeOutlook(presenter);
  const valueText = isFullScreen ? presenter.formatExact(total) : shortText;
  const spokenParts = [
    `${title}: ${valueText}`,
    rangeName,
    ...listSpokenComparisons(comparisons),
    targetCaption,
    outlook?.heading?.text,
    ...(outlook?.notes ?? []),
  ];

  return (
    <View style={!isFullScreen && styles.grow}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        feedback="highlight"
        onPress={() => setIsSelected(true)}
        style={styles.kpi}
      >
        <HeadlineValue text={valueText} maxFontSize={isFullScreen ? FULL_SCREEN_FONT_SIZE : undefined} />
        {rangeName && (
          <ChartText variant="caption" tone="muted">
            {rangeName}
          </ChartText>
        )}
        <KpiComparisons {...comparisons} />
        {targetCaption && (
          <ChartText variant="micro" weight="regular" tone="muted" style={styles.targetCaption}>
            {targetCaption}
          </ChartText>
        )}
        {outlook && <OutlookLines outlook={outlook} />}
        {sparkline && sparkline.groups.length >= MIN_SPARKLINE_LENGTH && !isFullScreen && (
          <View style={styles.sparklineSlot}>
            <Sparkline
              groups={sparkline.groups}
              endTone={sparkline.isTrailing ? comparisons.statement?.change.tone : undefined}
              style={styles.sparkline}
            />
          </View>
        )}
      </Touchable>
      {isSelected && (
        <DetailsPopover
          details={describeTotal(presenter, getActions(null))}
          onClose={() => setIsSelected(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  kpi: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: spacing.md, paddingVertical: 10 },
  targetCaption: { marginTop: spacing.sm },
  sparklineSlot: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 6 },
  sparkline: { height: 32 },
});
