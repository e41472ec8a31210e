import { EmptyPortal } from '@/components/portal/empty-portal';
import { ListRow } from '@/components/ui/list-row';
import { useWorkspace } from '@/contexts/workspace-context';
import { usePublishedDashboards } from '@/hooks/use-published-dashboards';
import { ReadBoundary } from '@/navigation/read-boundary';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

export function PortalScreen({ navigation }: ScreenProps<'Portal'>) {
  const { workspace } = useWorkspace();
  return (
    <Screen title={workspace.name}>
      <ReadBoundary read={usePublishedDashboards()}>
        {(dashboards) =>
          dashboards.length === 0 ? (
            <EmptyPortal />
          ) : (
            dashboards.map(({ id, title }) => (
              <ListRow
                key={id}
                title={title}
                onPress={() => navigation.navigate('Dashboard', { dashboardId: id })}
              />
            ))
          )
        }
      </ReadBoundary>
    </Screen>
  );
}
