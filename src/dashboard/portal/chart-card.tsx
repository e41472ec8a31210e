import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';
import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { NotAppliedBadge } from '@/components/filters/not-applied-badge';
import { Button } from '@/components/ui/button';
import { type DatasetQuery, useDatasetQuery } from '@/hooks/use-dataset-query';
import { isTransientError } from '@/lib/errors';

import { getQueryModule } from '../widgets/widget-modules';
import { CardFrame } from './card-frame';
import { ThumbnailPlaceholder } from './thumbnail-placeholder';

interface ChartCardProps {
  dashboard: Dashboard;
  leadWidget: WidgetDefinition;
  filters: Filter[];
  query: DatasetQuery<'widget'>;
}

export function ChartCard({
  dashboard,
  leadWidget,
  filters,
  query: { request, ...options },
}: ChartCardProps) {
  const { t } = useTranslation();
  const read = useDatasetQuery(request, options);
  const { Thumbnail, accent } = getQueryModule(leadWidget);

  function renderAction() {
    if (read.error && read.status !== 'offline' && isTransientError(read.error)) {
      return <Button label={t('retry')} variant="link" size="small" onPress={read.retry} />;
    }
    if (!read.data?.notApplied.length) return null;
    return <NotAppliedBadge notApplied={read.data.notApplied} filters={filters} />;
  }

  return (
    <CardFrame dashboard={dashboard} action={renderAction()}>
      {read.data ? (
        <View aria-busy={read.isStale} style={read.isStale && styles.stale}>
          <Thumbnail widget={leadWidget} result={read.data} accent={accent} />
        </View>
      ) : (
        <ThumbnailPlaceholder read={read} />
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.4 } });
