import { GroupsView } from '../../charts/groups-view';
import type { SnapshotViewProps } from '../widget-module';

export function BarView(props: SnapshotViewProps) {
  return <GroupsView {...props} mark="bar" />;
}
