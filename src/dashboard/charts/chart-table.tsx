import type { CellValue } from '@core/datasets/fields';

import { DataTable } from '@/components/table/data-table';
import type { TableColumn } from '@/components/table/format-rows';
import { TableImage } from '@/components/table/table-image';

import type { WidgetDisplay } from '../widgets/widget-module';

export interface ChartTableContent {
  columns: TableColumn[];
  rows: CellValue[][];
}

export function isTableDisplay(display: WidgetDisplay): boolean {
  return display === 'table' || display === 'table-image';
}

/** A chart's numbers, on screen or in a shared picture. */
export function ChartTable({ display, table }: { display: WidgetDisplay; table: ChartTableContent }) {
  return display === 'table' ? <DataTable {...table} /> : <TableImage {...table} />;
}
