import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';

import { Text } from '@/components/ui/text';
import { useGlobalFilters } from '@/hooks/use-global-filters';
import { useStoredImage } from '@/hooks/use-stored-image';
import { radius } from '@/theme/tokens';

import { CardFrame, THUMBNAIL_HEIGHT } from './card-frame';
import { getCardQuery } from './card-query';
import { ChartCard } from './chart-card';
import { ThumbnailPlaceholder } from './thumbnail-placeholder';

function ImageThumbnail({ imageUrl }: { imageUrl: string }) {
  const read = useStoredImage(imageUrl);
  if (!read.data) return <ThumbnailPlaceholder read={read} />;
  return (
    <Image source={read.data} recyclingKey={imageUrl} alt="" cachePolicy="memory" style={styles.image} />
  );
}

/** A dashboard's card. Its thumbnail is the first widget, drawn live under the global filter. */
export function DashboardCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('portal');
  const { isReady, filters } = useGlobalFilters();
  const { leadWidget, thumbnailUrl } = dashboard;
  const query = getCardQuery(dashboard, filters);

  if (query && leadWidget) {
    return (
      <ChartCard
        dashboard={dashboard}
        leadWidget={leadWidget}
        filters={filters}
        query={{ ...query, isEnabled: isReady }}
      />
    );
  }
  return (
    <CardFrame dashboard={dashboard}>
      {thumbnailUrl ? (
        <ImageThumbnail imageUrl={thumbnailUrl} />
      ) : (
        <Text tone="muted" align="center">
          {t('noWidgets')}
        </Text>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({ image: { height: THUMBNAIL_HEIGHT, borderRadius: radius.small } });
