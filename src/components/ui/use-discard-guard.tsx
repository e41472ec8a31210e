import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardDialog } from './discard-dialog';

/**
 * Asks before the screen is left with unsaved input. Render `discardDialog`, and call `releaseGuard` before
 * navigating away after a save. While `onStepBack` is given, Back calls it and stays on the screen.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onStepBack?: () => void) {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isReleasedRef.current) navigation.dispatch(action);
    else if (onStepBack && ['GO_BACK', 'POP'].includes(action.type)) onStepBack();
    else setBlockedAction(action);
  });

  function releaseGuard() {
    isReleasedRef.current = true;
  }

  const discardDialog = blockedAction && (
    <DiscardDialog
      isOpen
      onCancel={() => setBlockedAction(null)}
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardDialog, releaseGuard };
}
