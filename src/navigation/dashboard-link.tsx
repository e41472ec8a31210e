import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import IconLinkOff from '@tabler/icons-react-native/IconLinkOff';
import { type PropsWithChildren, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { idSchema } from '@core/common/primitives';
import { dashboardSchema } from '@core/dashboards/dashboards';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QuerySourcesContext } from '@/contexts/query-sources-context';
import { useSession } from '@/contexts/session-context';
import { useLiveDocument } from '@/hooks/use-live-read';
import { useMemberships } from '@/hooks/use-memberships';
import { getAccountScope } from '@/lib/cache/scopes';
import { selectWorkspace, useSessionStore } from '@/stores/session-store';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';

const dashboardLocationSchema = dashboardSchema.pick({ workspaceId: true });

function UnavailableLink() {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={IconLinkOff}
      tone="neutral"
      title={t('link.unavailableTitle')}
      message={t('link.unavailableMessage')}
    >
      <Button
        label={t('link.openWorkspaces')}
        onPress={() => navigation.reset({ routes: [{ name: 'WorkspacePicker' }] })}
      />
    </EmptyState>
  );
}

/** A link that waited for sign-in is restored as the only route, from which Back would leave the app. */
function usePortalAsBackTarget(isEnabled: boolean): void {
  const navigation = useNavigation();
  const isOnlyRoute = useNavigationState(({ routes }) => routes.length === 1);
  useEffect(() => {
    if (!isEnabled || !isOnlyRoute) return;
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        index: routes.length,
        routes: [
          { name: 'Portal' },
          ...routes.map(({ key, name, params, path }) => ({ key, name, params, path })),
        ],
      }),
    );
  }, [isEnabled, isOnlyRoute, navigation]);
}

/** Selects the workspace of a linked dashboard, then draws the screen. */
export function DashboardLink({ dashboardId, children }: PropsWithChildren<{ dashboardId: string }>) {
  const { t } = useTranslation('shell');
  const { userId } = useSession();
  const scope = getAccountScope(userId);
  const memberships = useMemberships(userId);
  const selectedId = useSessionStore((state) => state.selection?.workspaceId);
  const isInPortal =
    use(QuerySourcesContext)?.publishedDashboards.some(({ id }) => id === dashboardId) ?? false;
  const [isResolved, setIsResolved] = useState(isInPortal);
  usePortalAsBackTarget(isResolved);
  const isValidId = idSchema.safeParse(dashboardId).success;
  const read = useLiveDocument(
    isValidId && !isResolved
      ? { collection: 'dashboards', id: dashboardId, schema: dashboardLocationSchema, scope }
      : null,
  );
  // The device's copy of the location may have outlived the membership.
  const linkedId = memberships.data?.find(
    (member) => member.workspaceId === read.data?.workspaceId,
  )?.workspaceId;
  const isLoading = read.status === 'loading' || memberships.status === 'loading';

  useEffect(() => {
    if (linkedId && linkedId !== selectedId) selectWorkspace(linkedId);
  }, [linkedId, selectedId]);

  // If the look-up finds nothing, the screen itself opens the device's copy or says what is wrong.
  const canOpen = !isLoading && selectedId !== undefined && (linkedId ?? selectedId) === selectedId;
  if (canOpen && !isResolved) setIsResolved(true);

  if (isResolved) return children;
  return (
    <Screen title={t('appName')}>
      {isValidId ? (
        <ReadBoundary read={read}>{() => !isLoading && !linkedId && <UnavailableLink />}</ReadBoundary>
      ) : (
        <UnavailableLink />
      )}
    </Screen>
  );
}
