import { type ComponentProps, useRef } from 'react';
import { Platform } from 'react-native';

import { Touchable } from '@/components/ui/touchable';

interface DrillTargetProps extends Omit<ComponentProps<typeof Touchable>, 'onLongPress'> {
  onLongPress?: () => void;
}

/**
 * A control that its own long press may replace. In a browser the handler waits for the release and
 * cancels it, since the release would otherwise click whatever has appeared under the finger.
 */
export function DrillTarget({ onLongPress, ...props }: DrillTargetProps) {
  const isHeldRef = useRef(false);
  if (Platform.OS !== 'web' || !onLongPress) return <Touchable {...props} onLongPress={onLongPress} />;

  return (
    <Touchable
      {...props}
      onLongPress={() => {
        isHeldRef.current = true;
      }}
      onPressOut={(event) => {
        if (!isHeldRef.current) return;
        isHeldRef.current = false;
        if (event.cancelable) event.preventDefault();
        onLongPress();
      }}
    />
  );
}
