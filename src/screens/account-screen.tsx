import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '@/components/account/display-name-form';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useSession } from '@/contexts/session-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useMemberships } from '@/hooks/use-memberships';
import { useWrite } from '@/hooks/use-write';
import { deleteAccount } from '@/services/account';
import { signOutUser } from '@/services/session';

export function AccountScreen() {
  const { t } = useTranslation(['teams', 'common']);
  const { userId, email } = useSession();
  // The name is stored on memberships, so a user without one has none to edit.
  const displayName = useMemberships(userId).data?.[0]?.displayName;
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useWrite(() => deleteAccount({}), { onSuccess: signOutUser });
  const closeDialog = () => setIsConfirming(false);

  return (
    <Screen title={t('account.title')} width="form">
      <OfflineNotice />
      <Card>
        <FormField label={t('account.email')}>
          <Text variant="bodyLarge">{email}</Text>
        </FormField>
        {displayName !== undefined && <DisplayNameForm displayName={displayName} />}
      </Card>
      <Card isPadded={false}>
        <ListRow
          icon={IconTrash}
          title={t('account.delete')}
          isDestructive
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onError: closeDialog })}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
