import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Zooms by `scale` around the period at `groupIndex`. Null wherever a chart cannot be zoomed. */
export const TimeZoomContext = createContext<((scale: number, groupIndex: number) => void) | null>(null);

const PINCHED_AXES_OPACITY = 0.25;

interface PinchLayersProps {
  axes: ReactNode;
  marks: ReactNode;
  /** Called on release. `x` lay between the fingers when the pinch began. */
  onPinch: (scale: number, x: number) => void;
  /** The touch surface. */
  children: ReactNode;
}

/** Stretches the marks under two fingers, on the UI thread. The axes fade meanwhile, since they no longer match. */
export function PinchLayers({ axes, marks, onPinch, children }: PinchLayersProps) {
  const scale = useSharedValue(1);
  const focalX = useSharedValue(0);
  const pinch = Gesture.Pinch()
    .onStart((event) => focalX.set(event.focalX))
    .onUpdate((event) => scale.set(event.scale))
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onPinch, scale.get(), focalX.get());
    })
    .onFinalize(() => scale.set(1))
    .withTestId('time-zoom');

  const axesStyle = useAnimatedStyle(() => ({ opacity: scale.get() === 1 ? 1 : PINCHED_AXES_OPACITY }));
  const marksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: focalX.get() * (1 - scale.get()) }, { scaleX: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View style={styles.layers}>
        <Animated.View style={[styles.layer, axesStyle]}>{axes}</Animated.View>
        <Animated.View style={[styles.layer, marksStyle]}>{marks}</Animated.View>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left', pointerEvents: 'none' },
});
