import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** In place of Reanimated's `useReducedMotion`, which would evaluate that library before the first screen. */
export const useIsMotionReduced = create(() => false);

/** Follows the system's setting for as long as the app runs. */
export function watchReducedMotion(): void {
  const setIsReduced = (isReduced: boolean) => useIsMotionReduced.setState(isReduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
}
