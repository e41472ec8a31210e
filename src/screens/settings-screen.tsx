import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconUserCircle from '@tabler/icons-react-native/IconUserCircle';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/screen';
import { CacheCard } from '@/components/settings/cache-card';
import { DisplayCard } from '@/components/settings/display-card';
import { PolicyLinks } from '@/components/settings/policy-links';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useSession } from '@/contexts/session-context';
import { useWrite } from '@/hooks/use-write';
import type { ScreenProps } from '@/lib/routes';
import { signOutUser } from '@/services/session';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { email } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useWrite(signOutUser);

  return (
    <Screen title={t('title')} width="form">
      <Card isPadded={false}>
        <ListRows>
          <ListRow
            icon={IconUserCircle}
            title={t('account')}
            subtitle={email}
            hasChevron
            onPress={() => navigation.navigate('Account')}
          />
          <ListRow
            icon={IconLogout}
            title={t('signOut')}
            isDestructive
            onPress={() => setIsConfirming(true)}
          />
        </ListRows>
      </Card>
      <DisplayCard />
      <CacheCard />
      <PolicyLinks />
      <Text variant="caption" tone="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version })} · {t('privacy')}
      </Text>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('signOutTitle')}
        message={t('signOutMessage')}
        confirmLabel={t('signOut')}
        isDestructive
        isBusy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
