import { type ComponentProps, useRef } from 'react';
import { Platform } from 'react-native';

import { Touchable } from '@/components/ui/touchable';

/** The delay before `onDrillIntent`. A touch that starts a scroll has moved by then. */
export const HOLD_DURATION_MS = 150;

interface DrillTargetProps extends Omit<ComponentProps<typeof Touchable>, 'onLongPress'> {
  onLongPress?: () => void;
  /** Called early in a long press. */
  onDrillIntent?: () => void;
}

/**
 * A control that its own long press may replace. In a browser the handler waits for the release and
 * cancels it, since the release would otherwise click whatever has appeared under the finger.
 */
export function DrillTarget({ onLongPress, onDrillIntent, ...props }: DrillTargetProps) {
  const isHeldRef = useRef(false);
  const holdTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const markHeld = () => {
    isHeldRef.current = true;
  };

  return (
    <Touchable
      {...props}
      onPressIn={() => {
        if (onDrillIntent) holdTimerRef.current = setTimeout(onDrillIntent, HOLD_DURATION_MS);
      }}
      onLongPress={onLongPress && Platform.OS === 'web' ? markHeld : onLongPress}
      onPressOut={(event) => {
        clearTimeout(holdTimerRef.current);
        if (!isHeldRef.current) return;
        isHeldRef.current = false;
        event.preventDefault();
        onLongPress?.();
      }}
    />
  );
}
