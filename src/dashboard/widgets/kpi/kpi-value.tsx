import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { HeadlineValue } from '@/dashboard/charts/headline-value';
import { Sparkline } from '@/dashboard/charts/sparkline';
import { ChangeLine } from '@/dashboard/details/change-line';
import { DetailsPopover } from '@/dashboard/details/details-popover';
import { describeTotal } from '@/dashboard/details/value-details';
import { useValueActions } from '../../hooks/use-value-actions';
import { useWidgetPresenter } from '../../hooks/use-widget-presenter';
import { ComparedRanges, describeComparedRanges } from '@/dashboard/details/compared-ranges';
import { getTargetProgress, KpiTarget } from './kpi-target';
import type { SnapshotViewProps } from '../widget-module';

const FULL_SCREEN_FONT_SIZE = 44;

/** The number with its change and target. A tap opens its details and actions. */
export function KpiValue({ snapshot, title, accent, display, controls }: SnapshotViewProps) {
  const { widget, result } = snapshot;
  const { comparison, sparkline, total } = result;
  const presenter = useWidgetPresenter(widget, result);
  const { t } = presenter;
  const getActions = useValueActions({ snapshot, controls });
  const isFullScreen = display !== 'tile';
  const color = useTheme().accents[accent].base;
  const [isSelected, setIsSelected] = useState(false);
  const change = presenter.describeChange(comparison?.current.value, comparison?.previous.value);
  const progress = getTargetProgress(presenter);
  const valueText = isFullScreen
    ? presenter.formatExact(total)
    : (progress?.valueText ?? presenter.formatShort(total));
  const spokenParts = [
    `${title}: ${valueText}`,
    change?.signedText,
    change && comparison?.basis === 'latest-month' && t('kpi.latestMonth'),
    change && describeComparedRanges(presenter),
    progress?.text,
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
        {change && (
          <>
            <ChangeLine change={change} comparison={comparison} />
            <ComparedRanges presenter={presenter} />
          </>
        )}
        {progress && <KpiTarget progress={progress} />}
        {sparkline && sparkline.groups.length > 1 && !isFullScreen && (
          <View style={styles.sparklineSlot}>
            <Sparkline groups={sparkline.groups} color={color} style={styles.sparkline} />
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
  sparklineSlot: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 6 },
  sparkline: { height: 32 },
});
