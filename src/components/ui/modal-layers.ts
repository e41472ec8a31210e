import { useEffect, useId } from 'react';
import { Keyboard, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets and dialogs, lowest first. */
const useLayerIds = create<string[]>(() => []);

/**
 * The props that hide a covered layer from screen readers, or the screens when `layerId` is omitted.
 * A native `View` ignores `aria-modal`.
 */
export function useLayerProps(layerId?: string): ViewProps {
  const isCovered = useLayerIds((ids) => ids.length > 0 && ids.at(-1) !== layerId);
  return {
    // A flattened view would be created when it is covered, which detaches and reattaches its children.
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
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
