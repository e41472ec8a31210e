import { cumsum, max, sum } from 'd3-array';

import { PRINT_THEME } from '@/theme/themes';

import type { Section } from './paginate';
import { type Box, createFill, createSpace, overlayBoxes, stackBoxes } from './pdf-boxes';
import type { ReportTable } from './report';
import type { Typesetter } from './typesetter';

type Row = Omit<ReportTable['rows'][number], 'level'> & {
  level?: ReportTable['rows'][number]['level'] | 'header';
};

interface Column {
  index: number;
  isNumeric: boolean;
  /** Before left-aligned text that follows right-aligned numbers. */
  gutter: number;
  /** With its padding and gutter. */
  width: number;
}

/** A table that is a little too wide gets smaller type before it is divided. */
const FONT_SIZES = { max: 8.5, min: 6.5 };
/** In em. A wider text wraps. */
const CELL = { sidePadding: 0.55, verticalPadding: 0.35, indent: 1, maxTextWidth: 24, maxLabelWidth: 16 };
const RULE_THICKNESS = 0.5;

function isBoldRow({ level }: Row): boolean {
  return level !== undefined && level !== 'inner';
}

function getIndent({ level }: Row, columnIndex: number): number {
  return level === 'inner' && columnIndex === 0 ? CELL.indent : 0;
}

/** Widths are in em. A header wraps between its words. */
function measureColumns({ columns, rows }: ReportTable, { measureText }: Typesetter): Column[] {
  return columns.map(({ name, isNumeric }, index) => {
    const cellWidth = max(
      rows,
      (row) =>
        getIndent(row, index) + measureText(row.cells[index]!.text, { fontSize: 1, isBold: isBoldRow(row) }),
    );
    const headerWidth = max(name.split(' '), (word) => measureText(word, { fontSize: 1, isBold: true }))!;
    const maxWidth = index === 0 ? CELL.maxLabelWidth : CELL.maxTextWidth;
    const gutter = !isNumeric && columns[index - 1]?.isNumeric ? CELL.indent : 0;
    const width = Math.min(Math.max(cellWidth ?? 0, headerWidth), maxWidth) + 2 * CELL.sidePadding + gutter;
    return { index, isNumeric, gutter, width };
  });
}

/** Divides the columns into bands of similar width, each of which repeats the first column. */
function splitIntoBands([first, ...others]: Column[], width: number): Column[][] {
  const freeWidth = width - first!.width;
  const totalWidth = sum(others, (column) => column.width);
  const evenWidth = totalWidth / Math.ceil(totalWidth / freeWidth);
  const bands: Column[][] = [[]];
  for (const column of others) {
    const usedWidth = sum(bands.at(-1)!, (used) => used.width);
    if (usedWidth >= evenWidth || usedWidth + column.width > freeWidth) bands.push([]);
    bands.at(-1)!.push(column);
  }
  return bands.map((band) => [first!, ...band]);
}

/** `columns` are stretched to `width`. */
async function layOutRow(
  row: Row,
  columns: Column[],
  { width, fontSize }: { width: number; fontSize: number },
  typesetter: Typesetter,
) {
  const stretch = width / sum(columns, (column) => column.width);
  const ends = cumsum(columns, (column) => stretch * column.width);
  const padding = createSpace(CELL.verticalPadding * fontSize);
  const cells = columns.map(async ({ index, isNumeric, gutter, width: columnWidth }, position) => {
    const { text, tone } = row.cells[index]!;
    const inset = fontSize * (CELL.sidePadding + gutter + getIndent(row, index));
    const style = { fontSize, tone, isBold: isBoldRow(row), isRightAligned: isNumeric };
    const box = await typesetter.layOutText(
      text,
      style,
      stretch * columnWidth - inset - fontSize * CELL.sidePadding,
    );
    return { box: stackBoxes([padding, box, padding]), offset: (ends[position - 1] ?? 0) + inset };
  });
  const content = overlayBoxes(await Promise.all(cells));
  const { surface, rule } = PRINT_THEME.colors;
  const isFilled = row.level === 'header' || row.level === 'total';
  const layers = isFilled ? [createFill(width, content.height, surface), content] : [content];
  return stackBoxes([
    overlayBoxes(layers.map((box) => ({ box, offset: 0 }))),
    createFill(width, RULE_THICKNESS, rule),
  ]);
}

/** One section for each band of columns. Its head is the table's header row. */
export function layOutTable(
  table: ReportTable,
  width: number,
  typesetter: Typesetter,
): Promise<Section<Box>[]> {
  const columns = measureColumns(table, typesetter);
  const fittingSize = Math.min(width / sum(columns, (column) => column.width), FONT_SIZES.max);
  const fitsWhole = fittingSize >= FONT_SIZES.min;
  const fontSize = fitsWhole ? fittingSize : FONT_SIZES.max;
  const header: Row = {
    level: 'header',
    cells: table.columns.map(({ name }) => ({ text: name, tone: 'muted' })),
  };
  const sections = (fitsWhole ? [columns] : splitIntoBands(columns, width / fontSize)).map(async (band) => {
    const [head, ...rows] = await Promise.all(
      [header, ...table.rows].map((row) => layOutRow(row, band, { width, fontSize }, typesetter)),
    );
    return { head: head!, rows };
  });
  return Promise.all(sections);
}
