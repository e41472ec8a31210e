import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { HeadlineValue } from '../charts/headline-value';
import { Sparkline } from '../charts/sparkline';
import { ChangeLine } from '../details/change-line';
import { DetailsPopover } from '../details/details-popover';
import { describeTotal } from '../details/value-details';
import { useWidgetTitle } from '../hooks/use-widget-title';
import { WIDGET_CATALOG } from '../widget-catalog';
import { ComparedRanges, describeComparedRanges } from './compared-ranges';
import { getTargetProgress, KpiTarget } from './kpi-target';
import type { WidgetViewProps } from './widget-view-props';

const FULL_SCREEN_FONT_SIZE = 44;

export function KpiView({ presenter, isFullScreen = false, getActions }: WidgetViewProps) {
  const { widget, result, t } = presenter;
  const { comparison, sparkline, total } = result;
  const title = useWidgetTitle()(widget);
  const color = useTheme().accents[WIDGET_CATALOG.kpi.accent].base;
  const [isSelected, setIsSelected] = useState(false);
  const change = presenter.describeChange(comparison?.current.value, comparison?.previous.value);
  const progress = getTargetProgress(presenter);
  const valueText = isFullScreen ? presenter.formatExact(total) : presenter.formatShort(total);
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
