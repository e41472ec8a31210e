import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets and dialogs, lowest first. */
const useLayerIds = create<string[]>(() => []);

/**
 * The `importantForAccessibility` of a layer, or of the screens when `layerId` is omitted. Android has no
 * `aria-modal`, so whatever lies under a sheet or dialog must hide itself from TalkBack.
 */
export function useLayerImportance(layerId?: string) {
  const isCovered = useLayerIds((ids) => ids.length > 0 && ids.at(-1) !== layerId);
  return isCovered ? 'no-hide-descendants' : 'auto';
}

/** Covers the layers below while `isOpen`, and returns this layer's id. */
export function useModalLayer(isOpen: boolean): string {
  const layerId = useId();
  useEffect(() => {
    if (!isOpen) return;
    useLayerIds.setState((ids) => [...ids, layerId], true);
    Keyboard.dismiss();
    return () => {
      useLayerIds.setState((ids) => ids.filter((id) => id !== layerId), true);
      Keyboard.dismiss();
    };
  }, [isOpen, layerId]);
  return layerId;
}
