import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Size } from '@/lib/size';

import { THUMBNAIL_CHART_STYLE } from '../portal/thumbnail-layout';

export function ThumbnailCanvas({ renderMarks }: { renderMarks: (size: Size) => ReactNode }) {
  const { width, height, layoutProps } = useLayoutSize();
  return (
    <View aria-hidden {...layoutProps} style={THUMBNAIL_CHART_STYLE}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {renderMarks({ width, height })}
        </Svg>
      )}
    </View>
  );
}
