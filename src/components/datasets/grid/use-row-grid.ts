import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { MAX_EDITABLE_ROWS } from '@core/common/limits';
import type { CellValue, Field } from '@core/datasets/fields';
import type { PastedCells } from '@core/datasets/file-reading';

import { createCellExamples, createCellParser } from './cell-parser';
import { type CellAddress, type GridRow, isFilledRow, parseGridRows, removeItem } from './grid-rows';

export type RowGridState = ReturnType<typeof useRowGrid>;

export function useRowGrid(fields: Field[], storedRows: CellValue[][] = []) {
  const { t } = useTranslation(['datasets', 'common']);
  // Fixed for the grid's lifetime: after a change of language, a typed 1.250 must not become 1250.
  const [formatters] = useState(useFormatters());
  const parseCell = useMemo(() => createCellParser(formatters), [formatters]);
  const toGridRow = (values: CellValue[]): GridRow =>
    values.map((value) => (typeof value === 'string' ? value : formatters.formatNumberInput(value)));
  const [initialRows] = useState(() => storedRows.map(toGridRow));
  const [rows, setRows] = useState(initialRows);
  const [activeCell, selectCell] = useState<CellAddress | null>(null);
  const filledRowCount = rows.filter(isFilledRow).length;

  /** Pasted rows go below the filled ones, so they never overwrite typed text. */
  function addPastedRows(pasted: PastedCells) {
    if (filledRowCount + pasted.rows.length > MAX_EDITABLE_ROWS) {
      return showToast(t('grid.tooManyRows', { limit: MAX_EDITABLE_ROWS }), { tone: 'error' });
    }
    setRows((currentRows) => [...currentRows.filter(isFilledRow), ...pasted.rows.map(toGridRow)]);
    selectCell(null);
    if (pasted.skippedColumns.length > 0) {
      showToast(t('grid.columnsSkipped', { count: pasted.skippedColumns.length }), { tone: 'info' });
    } else {
      showToast(t('grid.pasted', { count: pasted.rows.length }));
    }
  }

  function deleteRow(rowIndex: number) {
    const row = rows[rowIndex];
    setRows(removeItem(rows, rowIndex));
    selectCell(null);
    if (!row || !isFilledRow(row)) return;
    const restoreRow = () => {
      selectCell(null);
      setRows((currentRows) => [...currentRows.slice(0, rowIndex), row, ...currentRows.slice(rowIndex)]);
    };
    showToast(t('grid.rowDeleted', { row: rowIndex + 1 }), {
      action: { label: t('common:undo'), onPress: restoreRow },
    });
  }

  /** Calls `onValid` with the rows to save, or selects the first invalid cell. */
  function submitRows(onValid: (values: CellValue[][]) => void) {
    const result = parseGridRows(rows, fields, parseCell);
    if ('values' in result) onValid(result.values);
    else selectCell(result.invalidCell);
  }

  const examples = createCellExamples(formatters);
  const hasChanges = initialRows.length === 0 ? filledRowCount > 0 : rows !== initialRows;
  return {
    fields,
    rows,
    setRows,
    filledRowCount,
    hasChanges,
    activeCell,
    selectCell,
    parseCell,
    formatters,
    examples,
    addPastedRows,
    deleteRow,
    submitRows,
  };
}
