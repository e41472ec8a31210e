import { useNavigation } from '@react-navigation/native';
import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';

import { hasPermission } from '@core/workspaces/permissions';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';

export function EmptyPortal() {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const canBuild = hasPermission(useWorkspace().role, 'build');
  const isOffline = useIsOffline();
  return (
    <EmptyState
      icon={IconLayoutDashboard}
      title={t('emptyTitle')}
      message={t(canBuild ? 'emptyMessageForBuilders' : 'emptyMessageForViewers')}
    >
      {canBuild && (
        <Button
          label={t('createDashboard')}
          icon={IconPlus}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Editor')}
        />
      )}
    </EmptyState>
  );
}
