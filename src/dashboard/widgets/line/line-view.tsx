import { useMemo } from 'react';

import { GroupsView } from '../../charts/groups-view';
import { ForecastFooter } from '../../forecast/forecast-footer';
import { addForecastPeriods } from '../../forecast/forecast-periods';
import type { SnapshotViewProps } from '../widget-module';

export function LineView({ snapshot, ...props }: SnapshotViewProps) {
  const result = useMemo(() => addForecastPeriods(snapshot.result), [snapshot.result]);
  const { display } = props;
  return (
    <>
      <GroupsView {...props} snapshot={{ ...snapshot, result }} mark="line" />
      <ForecastFooter snapshot={snapshot} isStatic={display === 'image' || display === 'table-image'} />
    </>
  );
}
