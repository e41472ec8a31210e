import { GroupsView } from '../../charts/groups-view';
import { ForecastFrame } from '../../forecast/forecast-frame';
import type { SnapshotViewProps } from '../widget-module';

export function LineView(props: SnapshotViewProps) {
  return (
    <ForecastFrame
      {...props}
      renderChart={(snapshot) => <GroupsView {...props} snapshot={snapshot} mark="line" />}
    />
  );
}
