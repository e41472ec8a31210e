import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';
import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { ResultCaption } from '@/components/captions/result-caption';
import { NotAppliedBadge } from '@/components/filters/not-applied-badge';
import { Button } from '@/components/ui/button';
import { type DatasetQuery, useDatasetQuery } from '@/hooks/use-dataset-query';
import { useFreshness } from '@/hooks/use-freshness';
import { isTransientError } from '@/lib/errors';
import { radius, spacing } from '@/theme/tokens';

import { RefreshFailure } from '../components/widget-states';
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
  const freshness = useFreshness()(read);
  const { data: result, error } = read;

  if (!result) {
    const canRetry = error !== null && read.status !== 'offline' && isTransientError(error);
    return (
      <CardFrame
        dashboard={dashboard}
        action={canRetry && <Button label={t('retry')} variant="link" size="small" onPress={read.retry} />}
      >
        <ThumbnailPlaceholder read={read} />
      </CardFrame>
    );
  }

  const isBeingReplaced = read.isStale || freshness === 'renewing';
  return (
    <CardFrame
      dashboard={dashboard}
      action={
        result.notApplied.length > 0 && <NotAppliedBadge notApplied={result.notApplied} filters={filters} />
      }
      caption={<ResultCaption result={result} variant="card" freshness={freshness} />}
      notice={read.hasRefreshFailed && <RefreshFailure read={read} style={styles.failure} />}
    >
      <View aria-busy={isBeingReplaced} style={isBeingReplaced && styles.dimmed}>
        <Thumbnail widget={leadWidget} result={result} accent={accent} />
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.4 },
  failure: {
    marginHorizontal: spacing.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
