import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrosstabResult, CrosstabRow } from '@core/queries/crosstab';
import type { Filter } from '@core/queries/filters';
import { type Grain, GRAINS } from '@core/time/calendar';

import { useIsOffline } from '@/hooks/use-is-offline';

import type { ValueAction } from '../details/value-details';
import { canFilterBy, hasBreakdownField } from '../open-fields';
import { WidgetActionsContext, type WidgetControls, type WidgetSnapshot } from '../widget-actions';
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

/** Break down and See rows go by the table's first measure. */
export function useCellActions(
  snapshot: WidgetSnapshot<CrosstabResult>,
  controls: WidgetControls | undefined,
): CellActions {
  const { result } = snapshot;
  const { t } = useTranslation('charts');
  const { breakDown, showRows } = use(WidgetActionsContext);
  const isDisabled = useIsOffline();

  /** Null if the cell has no rows, or one of its fields is closed to the reader. */
  function selectCell(row: CrosstabRow, { header, getCell }: Block): Filter[] | null {
    const filters = getCellFilters(result, row, header);
    return getCell(row).rowCount > 0 && filters.every(({ field }) => canFilterBy(result, field))
      ? filters
      : null;
  }

  const getDrill: CellActions['getDrill'] = (row, block) => {
    const filters = selectCell(row, block);
    return controls && filters?.length
      ? () => controls.addDrill(filters, result, getFinerGrain(result, filters))
      : undefined;
  };

  const listActions: CellActions['listActions'] = (row, block) => {
    const groupFilters = selectCell(row, block);
    if (!groupFilters) return [];
    const selection = { ...snapshot, group: block.header ?? null, groupFilters };
    const onDrill = getDrill(row, block);
    const actions: ValueAction[] = onDrill
      ? [{ label: t('actions.drillDown'), icon: IconZoomIn, onPress: onDrill }]
      : [];
    if (breakDown && hasBreakdownField(result, groupFilters)) {
      actions.push({
        label: t('actions.breakDown'),
        icon: IconArrowsSplit,
        isDisabled,
        onPress: () => breakDown(selection),
      });
    }
    if (showRows)
      actions.push({
        label: t('actions.showRows'),
        icon: IconListDetails,
        isDisabled,
        onPress: () => showRows(selection),
      });
    return actions;
  };

  return { getDrill, listActions };
}
