import type { TFunction } from 'i18next';

import { removeFloatResidue } from '@core/common/float-residue';
import type { CellValue } from '@core/datasets/fields';
import type { ChartResult, Group } from '@core/queries/results';

import type { Formatters } from '@/i18n/use-formatters';
import type { ExportColumn, ExportTable } from '@/lib/spreadsheets/spreadsheet';

import { createWidgetPresenter, type WidgetPresenter } from '@core/wording/widget-presenter';
import { addForecastPeriods } from '../forecast/forecast-periods';
import { getResultTable } from '../result-table';
import type { WidgetSnapshot } from '../widget-actions';
import type { DataExport } from '../widgets/widget-module';

/** Dates stay ISO text and numbers stay numbers, so that a spreadsheet can sort and chart them. */
function getLabelCell(presenter: WidgetPresenter, group: Group): CellValue {
  if (group.label === null || group.other || group.bin) return presenter.formatGroupLabel(group);
  return presenter.result.dimension?.type === 'number' ? Number(group.label) : group.label;
}

export function removeCellResidue(cell: CellValue): CellValue {
  return typeof cell === 'number' && !Number.isInteger(cell) ? removeFloatResidue(cell) : cell;
}

/** What "Show as table" shows: one row per group. */
export function getChartExportTable(
  snapshot: WidgetSnapshot<ChartResult>,
  t: TFunction<'charts'>,
  formatters: Formatters,
): ExportTable {
  const result = addForecastPeriods(snapshot.result);
  const { groups, dimension } = result;
  const presenter = createWidgetPresenter(snapshot.widget, result, t, formatters);
  const table = getResultTable(presenter);
  const hasPartialPeriod = groups.some(({ partial }) => partial);
  const columns: ExportColumn[] = dimension ? [dimension, ...table.columns.slice(1)] : table.columns;
  return {
    columns: hasPartialPeriod ? [...columns, { name: t('details.partial') }] : columns,
    rows: groups.map((group, index) => {
      const cells = table.rows[index]!.map(removeCellResidue);
      if (dimension) cells[0] = getLabelCell(presenter, group);
      return hasPartialPeriod ? [...cells, group.partial ? 1 : 0] : cells;
    }),
  };
}

export const CHART_EXPORT: DataExport<ChartResult> = { source: 'result', getTable: getChartExportTable };
