import IconTable from '@tabler/icons-react-native/IconTable';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Widget } from '@core/widgets/widgets';

import { NotAppliedBadge } from '@/components/filters/not-applied-badge';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { DashboardView } from '../view/use-dashboard-view';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useWidgetControls } from '../hooks/use-widget-controls';
import { useWidgetRead, type WidgetPage } from '../hooks/use-widget-read';
import { getReaderOptions } from '../widget-query';
import { getQueryModule } from '../widgets/widget-modules';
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
  const read = useWidgetRead(widget, view.filters, getReaderOptions(widget, view), initialPage);
  const controls = useWidgetControls(view, widget.key);
  const { snapshot } = read;
  const { icon, isTabular, Summary } = getQueryModule(widget);
  const display = isTabular ? 'table' : mode;
  const body = (
    <View style={[styles.body, display === 'table' && styles.tableBody]}>
      <WidgetBody read={read} display={display} controls={controls} />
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
        {snapshot && (
          <View style={styles.actions}>
            <NotAppliedBadge notApplied={snapshot.result.notApplied} filters={snapshot.filters} />
            <WidgetMenu snapshot={snapshot} display={display} controls={controls} />
          </View>
        )}
      </View>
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
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  tableBody: { flexShrink: 1, flexBasis: 0 },
  body: { flexGrow: 1, backgroundColor: colors.card },
}));
