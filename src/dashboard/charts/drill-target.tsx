import { type ComponentProps, useRef } from 'react';
import { Platform } from 'react-native';

import { Touchable } from '@/components/ui/touchable';

interface DrillTargetProps extends Omit<ComponentProps<typeof Touchable>, 'onLongPress'> {
  onLongPress?: () => void;
}

/**
 * A control that its own long press may remove. In a browser the handler waits for the release: the
 * `touchend` of a removed element never reaches react-native-web, which then ignores the next gesture.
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
      onPressOut={() => {
        if (isHeldRef.current) onLongPress();
        isHeldRef.current = false;
      }}
    />
  );
}
