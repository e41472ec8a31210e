import { useMemo } from 'react';

import { GroupsView } from '../../charts/groups-view';
import { hasValues, NoValues } from '../../charts/no-values';
import type { SnapshotViewProps } from '../widget-module';
import { getKpiHistory } from './kpi-history';
import { KpiValue } from './kpi-value';

/** Outside the tile, the sparkline grows into a chart or table of its own. */
export function KpiView(props: SnapshotViewProps) {
  const { snapshot, display } = props;
  const history = useMemo(() => getKpiHistory(snapshot.result), [snapshot.result]);
  if (!hasValues(snapshot.result)) return <NoValues snapshot={snapshot} />;

  const showsGroups =
    display === 'table' || display === 'table-image' || (display !== 'tile' && history !== null);
  return (
    <>
      <KpiValue {...props} />
      {showsGroups && (
        <GroupsView {...props} snapshot={{ ...snapshot, result: history ?? snapshot.result }} mark="line" />
      )}
    </>
  );
}
