import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ImagePlaceholder } from '@/components/images/image-placeholder';
import { MIN_SCALE } from '@/components/images/zoom-geometry';
import { ZoomableImage } from '@/components/images/zoomable-image';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useStoredImage } from '@/hooks/use-stored-image';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/lib/routes';
import { applyOpacity } from '@/theme/themes';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

export function ImageViewerScreen({ route, navigation }: ScreenProps<'ImageViewer'>) {
  const { imageUrl, title, caption } = route.params;
  const { t } = useTranslation(['images', 'common']);
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const read = useStoredImage(imageUrl);
  const [scale, setScale] = useState(MIN_SCALE);
  const isZoomed = scale > MIN_SCALE;
  const closeViewer = () => navigation.goBack();

  return (
    <View style={styles.screen}>
      {read.data ? (
        <ZoomableImage
          uri={read.data}
          description={caption ?? title}
          onScaleChange={setScale}
          onDismiss={closeViewer}
        />
      ) : (
        <ImagePlaceholder read={read} />
      )}
      <SafeAreaView edges={['top', 'left', 'right']} style={[styles.bar, styles.topBar]}>
        <Text role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <View>
          <Badge label={t('scale', { scale: formatNumber(scale) })} />
        </View>
        <IconButton icon={IconX} variant="round" label={t('common:close')} onPress={closeViewer} />
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={[styles.bar, styles.bottomBar]}>
        {caption && !isZoomed ? <Text align="center">{caption}</Text> : null}
        <Text variant="caption" tone="muted" align="center">
          {t(isZoomed ? 'resetHint' : 'gestureHint')}
        </Text>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.page },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: applyOpacity(colors.card, 0.92) },
  topBar: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  bottomBar: { bottom: 0, gap: spacing.xs, padding: spacing.lg, pointerEvents: 'none' },
}));
