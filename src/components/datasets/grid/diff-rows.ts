import type { RowCorrection } from '@core/api/rows';
import type { CellValue } from '@core/datasets/fields';

/** The corrections, deletions and additions that turn `storedRows` into `editedRows`. Other rows are not named. */
export function diffRows(storedRows: readonly CellValue[][], editedRows: readonly CellValue[][]) {
  // By row content: how many more times it occurs among the remaining edited rows than the remaining stored ones.
  const surpluses = new Map<string, number>();
  const getSurplus = (row: CellValue[]) => surpluses.get(JSON.stringify(row)) ?? 0;
  const addSurplus = (row: CellValue[], count: number) =>
    surpluses.set(JSON.stringify(row), getSurplus(row) + count);
  for (const row of editedRows) addSurplus(row, 1);
  for (const row of storedRows) addSurplus(row, -1);

  const corrections: RowCorrection[] = [];
  let editedIndex = 0;
  storedRows.forEach((original, position) => {
    const edited = editedRows[editedIndex];
    if (JSON.stringify(edited) === JSON.stringify(original)) {
      editedIndex++;
      return;
    }
    const cells = edited && (getSurplus(edited) > 0 || getSurplus(original) >= 0) ? edited : null;
    corrections.push({ position, original, cells });
    addSurplus(original, 1);
    if (!cells) return;
    addSurplus(cells, -1);
    editedIndex++;
  });
  return { corrections, addedRows: editedRows.slice(editedIndex) };
}
