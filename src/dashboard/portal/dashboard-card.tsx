import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@core/dashboards/dashboards';
import { isSupported } from '@core/widgets/stored-widgets';

import { Text } from '@/components/ui/text';
import { useGlobalFilters } from '@/hooks/use-global-filters';

import { listDefaultFilters } from '@core/dashboards/default-filters';
import { WIDGET_MODULES } from '../widgets/widget-modules';
import { CardFrame } from './card-frame';
import { getCardQuery } from './card-query';
import { ChartCard } from './chart-card';

function MessageCard({ dashboard, message }: { dashboard: Dashboard; message: string }) {
  return (
    <CardFrame dashboard={dashboard}>
      <Text tone="muted" align="center">
        {message}
      </Text>
    </CardFrame>
  );
}

/** A dashboard's card. Its thumbnail is the lead widget, drawn live under the global filter. */
export function DashboardCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation(['portal', 'charts']);
  const { isReady, filters } = useGlobalFilters();
  const { leadWidget } = dashboard;
  if (!leadWidget) return <MessageCard dashboard={dashboard} message={t('noWidgets')} />;
  if (!isSupported(leadWidget)) {
    return <MessageCard dashboard={dashboard} message={t('charts:unsupported.update')} />;
  }

  const widgetModule = WIDGET_MODULES[leadWidget.type];
  if (widgetModule.kind === 'static') {
    return (
      <CardFrame dashboard={dashboard}>
        <widgetModule.Thumbnail widget={leadWidget} />
      </CardFrame>
    );
  }

  const query = getCardQuery(dashboard, filters);
  if (!query) return <MessageCard dashboard={dashboard} message={t('noWidgets')} />;
  return (
    <ChartCard
      dashboard={dashboard}
      leadWidget={leadWidget}
      filters={[...filters, ...listDefaultFilters(dashboard, filters)]}
      query={{ ...query, isEnabled: isReady }}
    />
  );
}
