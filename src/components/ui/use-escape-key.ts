import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Handles a browser's Escape key while `isEnabled`, unless a dialog or pop-up has consumed it. */
export function useEscapeKey(isEnabled: boolean, onEscape: () => void): void {
  const handleEscape = useEffectEvent(onEscape);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') return;
    const handleKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && !event.defaultPrevented) handleEscape();
    };
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [isEnabled]);
}
