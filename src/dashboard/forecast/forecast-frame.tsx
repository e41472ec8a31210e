import { type ReactNode, useMemo } from 'react';

import type { SnapshotViewProps } from '../widgets/widget-module';
import { ForecastFooter } from './forecast-footer';
import { addForecastPeriods } from './forecast-periods';

interface ForecastFrameProps extends Pick<SnapshotViewProps, 'snapshot' | 'display'> {
  renderChart: (snapshot: SnapshotViewProps['snapshot']) => ReactNode;
}

/** A chart whose groups include the periods of its forecast, above the sentence on that forecast. */
export function ForecastFrame({ snapshot, display, renderChart }: ForecastFrameProps) {
  const result = useMemo(() => addForecastPeriods(snapshot.result), [snapshot.result]);
  return (
    <>
      {renderChart({ ...snapshot, result })}
      <ForecastFooter snapshot={snapshot} isStatic={display === 'image' || display === 'table-image'} />
    </>
  );
}
