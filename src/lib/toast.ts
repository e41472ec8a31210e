import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { playHaptic } from './haptics';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;

interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  /** A button such as Undo. */
  action?: { label: string; onPress: () => void };
}

export interface ToastCardProps extends ToastOptions {
  message: string;
}

let visibleMessage: string | null = null;

/** A message that is already on screen is not repeated, unless it brings a new action. */
export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  if (message === visibleMessage && !action) return;
  if (tone !== 'info') playHaptic(tone);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'card',
    // The library lifts a toast above the keyboard only on iOS, and an edge-to-edge window is not resized.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    props: { message, tone, action } satisfies ToastCardProps,
    visibilityTime: action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onShow: () => {
      visibleMessage = message;
    },
    onHide: clearVisibleMessage,
  });
}

export function clearVisibleMessage(): void {
  visibleMessage = null;
}
