import { GroupsView } from '../../charts/groups-view';
import type { SnapshotViewProps } from '../widget-module';

export function LineView(props: SnapshotViewProps) {
  return <GroupsView {...props} mark="line" />;
}
