import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { WidgetDefinition } from '@core/widgets/widgets';

import { useStoredImage } from '@/hooks/use-stored-image';
import { radius } from '@/theme/tokens';

import { THUMBNAIL_HEIGHT } from '../../portal/thumbnail-layout';
import { ThumbnailPlaceholder } from '../../portal/thumbnail-placeholder';

export function ImageThumbnail({ widget }: { widget: WidgetDefinition }) {
  const imageUrl = widget.imageUrl ?? '';
  const read = useStoredImage(imageUrl);
  if (!read.data) return <ThumbnailPlaceholder read={read} />;
  return (
    <Image source={read.data} recyclingKey={imageUrl} alt="" cachePolicy="memory" style={styles.image} />
  );
}

const styles = StyleSheet.create({ image: { height: THUMBNAIL_HEIGHT, borderRadius: radius.small } });
