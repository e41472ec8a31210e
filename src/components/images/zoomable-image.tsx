import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@/hooks/use-layout-size';

import { useZoomGesture } from './use-zoom-gesture';
import { fitSize } from './zoom-geometry';

interface ZoomableImageProps {
  uri: string;
  description: string;
  /** Receives the scale, rounded to one decimal place. */
  onScaleChange: (scale: number) => void;
  onDismiss: () => void;
}

/** Fills the screen. */
export function ZoomableImage({ uri, description, onScaleChange, onDismiss }: ZoomableImageProps) {
  const { t } = useTranslation('images');
  const frame = useSafeAreaFrame();
  const { layoutProps, ...size } = useLayoutSize();
  const viewport = size.width > 0 ? size : frame;
  const [aspectRatio, setAspectRatio] = useState(viewport.width / viewport.height);
  const { gesture, imageStyle, scale, adjustScale } = useZoomGesture(
    fitSize(aspectRatio, viewport),
    viewport,
    onDismiss,
  );

  useAnimatedReaction(
    () => Math.round(scale.get() * 10) / 10,
    (roundedScale, previousScale) => {
      if (roundedScale !== previousScale) scheduleOnRN(onScaleChange, roundedScale);
    },
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={description}
        accessibilityActions={[
          { name: 'zoomIn', label: t('zoomIn') },
          { name: 'zoomOut', label: t('zoomOut') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => adjustScale(nativeEvent.actionName === 'zoomIn' ? 1 : -1)}
        {...layoutProps}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.content, imageStyle]}>
          <Image
            source={uri}
            accessibilityLabel=""
            contentFit="contain"
            cachePolicy="none"
            // By default the image is decoded at the size of its view, which blurs when zoomed.
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });
