import { StackActions, useNavigation } from '@react-navigation/native';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import type { DashboardContent } from '@/hooks/use-dashboard';
import type { ReadState } from '@/lib/read-state';

interface DashboardBoundaryProps {
  read: ReadState<DashboardContent | null>;
  /** False while the stored global filter loads. A query before that would show unfiltered numbers. */
  isViewReady: boolean;
  children: (content: DashboardContent) => ReactNode;
}

/** Draws a dashboard's content, or why there is none: loading, offline, or withdrawn while it was open. */
export function DashboardBoundary({ read, isViewReady, children }: DashboardBoundaryProps) {
  const { t } = useTranslation('charts');
  const navigation = useNavigation();

  function renderContent(content: DashboardContent | null) {
    if (content) return isViewReady ? children(content) : <Spinner isCentered size="large" />;
    return (
      <EmptyState
        tone="neutral"
        icon={IconEyeOff}
        title={t('dashboard.unavailable')}
        message={t('dashboard.unavailableHint')}
      >
        <Button
          label={t('dashboard.toPortal')}
          onPress={() => navigation.dispatch(StackActions.popTo('Portal'))}
        />
      </EmptyState>
    );
  }

  return <ReadBoundary read={read}>{renderContent}</ReadBoundary>;
}
