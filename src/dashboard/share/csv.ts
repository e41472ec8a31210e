import Papa from 'papaparse';

import type { CellValue, Field } from '@core/datasets/fields';
import { removeFloatResidue } from '@core/common/float-residue';
import type { Group } from '@core/queries/results';

import { getResultTable } from '../result-table';
import type { WidgetPresenter } from '../widget-presenter';
import type { SharedFile } from '@/services/shared-files';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses text that has a line break, and a sign that follows spaces. */
const FORMULA_START = /^(?:[\t\r]|[\s"]*[=+\-@＝＋－＠])/;
/**
 * A spreadsheet that expects another separator, as German and Spanish Excel do, ignores our quotation marks.
 * It starts a new cell at that separator or at a line break inside our text.
 */
const EMBEDDED_FORMULA_START = /[;|\t\r\n](?=[\s"]*[=+\-@＝＋－＠])/g;

interface CsvTable {
  columns: readonly Pick<Field, 'name'>[];
  rows: readonly CellValue[][];
}

function formatCsvRow(row: readonly CellValue[]): string {
  const cells = row.map((cell) =>
    typeof cell === 'string' ? cell.replace(EMBEDDED_FORMULA_START, "$&'") : cell,
  );
  // Read as one cell, `-1,5+A1` is a formula in German Excel, and `-1,"5+A1"` is not.
  const startsWithSign = typeof row[0] === 'number' && row[0] < 0;
  return Papa.unparse([cells], {
    escapeFormulae: FORMULA_START,
    quotes: (cell) => startsWithSign && typeof cell === 'string',
  });
}

/** Text and headers that a spreadsheet would run get an apostrophe. Numbers never do. */
export function createCsvFile(title: string, { columns, rows }: CsvTable): SharedFile {
  const csv = [columns.map(({ name }) => name), ...rows].map(formatCsvRow).join('\r\n');
  return { title, extension: 'csv', bytes: new TextEncoder().encode(BYTE_ORDER_MARK + csv) };
}

/** Dates stay ISO text and numbers stay numbers, so that a spreadsheet can sort and chart them. */
function getLabelCell(presenter: WidgetPresenter, group: Group): CellValue {
  if (group.label === null || group.other || group.bin) return presenter.formatGroupLabel(group);
  return presenter.result.dimension?.type === 'number' ? Number(group.label) : group.label;
}

function removeCellResidue(cell: CellValue): CellValue {
  return typeof cell === 'number' && !Number.isInteger(cell) ? removeFloatResidue(cell) : cell;
}

/** The numbers of a KPI, line or bar widget. */
export function getChartCsvTable(presenter: WidgetPresenter): CsvTable {
  const { groups, dimension } = presenter.result;
  const { columns, rows } = getResultTable(presenter);
  const hasPartialPeriod = groups.some(({ partial }) => partial);
  return {
    columns: hasPartialPeriod ? [...columns, { name: presenter.t('details.partial') }] : columns,
    rows: groups.map((group, index) => {
      const cells = rows[index]!.map(removeCellResidue);
      if (dimension) cells[0] = getLabelCell(presenter, group);
      return hasPartialPeriod ? [...cells, group.partial ? 1 : 0] : cells;
    }),
  };
}
