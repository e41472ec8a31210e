import type { CrosstabResult, CrosstabRow } from '@core/queries/crosstab';
import type { Filter } from '@core/queries/filters';
import { type Grain, GRAINS } from '@core/time/calendar';

import type { ValueAction } from '../details/value-details';
import { useMarkActions } from '../hooks/use-mark-actions';
import type { WidgetControls, WidgetSnapshot } from '../widget-actions';
import { getCellFilters } from './cell-details';
import type { Block } from './crosstab-presenter';

export interface CellActions {
  /** Undefined if the reader cannot drill into the cell. */
  getDrill: (row: CrosstabRow, block: Block) => (() => void) | undefined;
  listActions: (row: CrosstabRow, block: Block) => ValueAction[];
}

/** A drill into a period moves the table's only date dimension to the next finer grain, as it does a chart's. */
function getFinerGrain({ dimensions, pivot }: CrosstabResult, filters: readonly Filter[]): Grain | undefined {
  const [grain, otherGrain] = dimensions
    .concat(pivot?.dimension ?? [])
    .flatMap((dimension) => dimension.grain ?? []);
  const selectsPeriod = filters.some(({ op, values }) => op === 'between' && values[0] !== null);
  return grain && !otherGrain && selectsPeriod ? GRAINS[GRAINS.indexOf(grain) - 1] : undefined;
}

export function useCellActions(
  snapshot: WidgetSnapshot<CrosstabResult>,
  controls: WidgetControls | undefined,
): CellActions {
  const { result } = snapshot;
  const getMarkActions = useMarkActions(snapshot, controls);

  function getActions(row: CrosstabRow, { header, getCell }: Block) {
    const drillFilters = getCellFilters(result, row, header);
    return getMarkActions({
      hasRows: getCell(row).rowCount > 0,
      group: header,
      drillFilters,
      drillGrain: getFinerGrain(result, drillFilters),
    });
  }

  return {
    getDrill: (row, block) => getActions(row, block).onDrill,
    listActions: (row, block) => getActions(row, block).actions,
  };
}
