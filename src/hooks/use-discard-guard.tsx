import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

/**
 * Asks before the screen is left with unsaved input. Render `discardDialog`, and call `releaseGuard` before
 * navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isReleasedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function releaseGuard() {
    isReleasedRef.current = true;
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('discardChanges.keepEditing')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardDialog, releaseGuard };
}
