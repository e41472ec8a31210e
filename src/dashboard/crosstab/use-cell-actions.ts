import type { CrosstabResult, CrosstabRow } from '@core/queries/crosstab';
import type { Filter } from '@core/queries/filters';
import { type Grain, GRAINS } from '@core/time/calendar';

import type { ValueAction } from '../details/value-details';
import { type MarkSelection, useMarkActions } from '../hooks/use-mark-actions';
import type { WidgetControls, WidgetSnapshot } from '../widget-actions';
import { findCellChange } from './cell-change';
import { type CellPosition, getCellFilters } from './cell-details';
import type { Block, CrosstabPresenter } from './crosstab-presenter';

export interface CellActions {
  /** Undefined if the reader cannot drill into the cell. */
  getDrill: (row: CrosstabRow, block: Block) => (() => void) | undefined;
  listActions: (position: CellPosition) => ValueAction[];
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
  presenter: CrosstabPresenter,
  snapshot: WidgetSnapshot<CrosstabResult>,
  controls: WidgetControls | undefined,
): CellActions {
  const { result } = snapshot;
  const getMarkActions = useMarkActions(snapshot, controls);

  function selectCell(row: CrosstabRow, { header, getCell }: Block): MarkSelection {
    const drillFilters = getCellFilters(result, row, header);
    return {
      hasRows: getCell(row).rowCount > 0,
      group: header,
      drillFilters,
      drillGrain: getFinerGrain(result, drillFilters),
    };
  }

  return {
    getDrill: (row, block) => getMarkActions(selectCell(row, block)).onDrill,
    listActions: (position) =>
      getMarkActions({
        ...selectCell(position.row, position.block),
        metricIndex: position.column.metricIndex,
        change: findCellChange(presenter, position),
      }).actions,
  };
}
