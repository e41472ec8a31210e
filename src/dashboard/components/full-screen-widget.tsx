import IconTable from '@tabler/icons-react-native/IconTable';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getWidgetTraits, type Widget } from '@core/widgets/widgets';

import { NotAppliedBadge } from '@/components/filters/not-applied-badge';
import { Card } from '@/components/ui/card';
import { ChartText } from '@/components/ui/chart-text';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useResultDescription } from '@/hooks/use-result-description';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { TimeZoomContext } from '../charts/pinch-layers';
import type { WidgetPage } from '../hooks/use-widget-read';
import type { DashboardView } from '../view/use-dashboard-view';
import { getQueryModule } from '../widgets/widget-modules';
import { useZoomedRead } from '../zoom/use-zoomed-read';
import { ZoomBar } from '../zoom/zoom-bar';
import { useIsPhoneLandscape } from './rotate-button';
import { WidgetBody } from './widget-body';
import { WidgetMenu } from './widget-menu';

interface FullScreenWidgetProps {
  widget: Widget;
  view: DashboardView;
  /** The page and the row order that the tile showed. */
  initialPage: Partial<WidgetPage>;
  mode: 'chart' | 'table';
  onModeChange: (mode: 'chart' | 'table') => void;
}

export function FullScreenWidget({ widget, view, initialPage, mode, onModeChange }: FullScreenWidgetProps) {
  const styles = useStyles();
  const { t } = useTranslation('charts');
  const { read, controls, zoomControls } = useZoomedRead(widget, view, initialPage);
  const isLandscape = useIsPhoneLandscape();
  const describeResult = useResultDescription();
  const { snapshot } = read;
  const { icon, Summary } = getQueryModule(widget);
  const { isTabular } = getWidgetTraits(widget.type);
  const display = isTabular ? 'table' : mode;
  // A table cannot be pinched, but must say if it shows only the zoomed days.
  const zoomBar = (display === 'chart' || Boolean(zoomControls.zoom)) && <ZoomBar {...zoomControls} />;
  const body = (
    <View style={[styles.body, display === 'table' && styles.tableBody]}>
      <TimeZoomContext value={zoomControls.scaleBy}>
        <WidgetBody read={read} display={display} controls={controls} />
      </TimeZoomContext>
    </View>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.toolbar}>
        {!isTabular && (
          <SegmentedControl
            size="compact"
            label={t('fullScreen.mode')}
            options={[
              { value: 'chart', label: t('fullScreen.chart'), icon },
              { value: 'table', label: t('types.table.name'), icon: IconTable },
            ]}
            value={mode}
            onChange={onModeChange}
          />
        )}
        {snapshot && Summary && <Summary result={snapshot.result} />}
        {snapshot && isLandscape && (
          <ChartText variant="caption" tone="muted" numberOfLines={2} style={styles.filters}>
            {describeResult(snapshot.result).filters}
          </ChartText>
        )}
        {isLandscape && zoomBar}
        {snapshot && (
          <View style={styles.actions}>
            <NotAppliedBadge notApplied={snapshot.result.notApplied} filters={snapshot.filters} />
            <WidgetMenu snapshot={snapshot} display={display} controls={controls} />
          </View>
        )}
      </View>
      {!isLandscape && zoomBar}
      {display === 'table' ? (
        body
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          {body}
        </ScrollView>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  filters: { flex: 1, paddingHorizontal: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  tableBody: { flexShrink: 1, flexBasis: 0 },
  body: { flexGrow: 1, backgroundColor: colors.card },
}));
