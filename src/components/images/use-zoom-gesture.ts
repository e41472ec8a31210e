import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/lib/size';

import { clampToEdges, getMaxOffset, MIN_SCALE, scaleAboutPoint, type Zoom } from './zoom-geometry';

const DISMISS_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;

/** Pinch, pan, double-tap to reset and swipe down to dismiss, for an image of size `image` at 1×. */
export function useZoomGesture(image: Size, viewport: Size, onDismiss: () => void) {
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dismissOffset = useSharedValue(0);
  const canDismiss = useSharedValue(false);

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
  }

  function setZoom(zoom: Zoom) {
    'worklet';
    const clamped = clampToEdges(zoom, image, viewport);
    scale.set(clamped.scale);
    offsetX.set(clamped.x);
    offsetY.set(clamped.y);
  }

  const pinch = Gesture.Pinch()
    .withTestId('image-pinch')
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      canDismiss.set(false);
      const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
      setZoom(scaleAboutPoint(getZoom(), scaleChange, focus));
    });

  const pan = Gesture.Pan()
    .withTestId('image-pan')
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      canDismiss.set(numberOfPointers === 1 && scale.get() === MIN_SCALE);
    })
    .onChange(({ changeX, changeY, translationY }) => {
      const zoom = getZoom();
      if (canDismiss.get()) dismissOffset.set(Math.max(0, translationY));
      else setZoom({ scale: zoom.scale, x: zoom.x + changeX, y: zoom.y + changeY });
    })
    .onEnd(({ translationY, velocityX, velocityY }, isCompleted) => {
      const projectedDistance = translationY + velocityY * FLICK_PROJECTION_SECONDS;
      if (isCompleted && canDismiss.get() && projectedDistance > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
        return;
      }
      const max = getMaxOffset(scale.get(), image, viewport);
      dismissOffset.set(withTiming(0));
      if (max.x > 0) offsetX.set(withDecay({ velocity: velocityX, clamp: [-max.x, max.x] }));
      if (max.y > 0) offsetY.set(withDecay({ velocity: velocityY, clamp: [-max.y, max.y] }));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('image-double-tap')
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(MIN_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const imageStyle = useAnimatedStyle(() => ({
    opacity: 1 - dismissOffset.get() / viewport.height,
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() + dismissOffset.get() },
      { scale: scale.get() },
    ],
  }));

  /** For screen readers, whose users cannot pinch. */
  function adjustScale(step: number) {
    const zoom = getZoom();
    setZoom(scaleAboutPoint(zoom, (zoom.scale + step) / zoom.scale, { x: 0, y: 0 }));
  }

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap),
    imageStyle,
    scale,
    adjustScale,
  };
}
