import { extent } from 'd3-array';

import type { CrosstabRow } from '@core/queries/crosstab';

import { type AccentName, applyOpacity, type Theme } from '@/theme/themes';

import type { Block, CrosstabPresenter } from './crosstab-presenter';

/** The darkest tint still leaves plain text a contrast of 4.5:1 in both themes. */
const OPACITY = { min: 0.04, max: 0.34 };

export type Shader = (row: CrosstabRow, block: Block, columnIndex: number) => string | undefined;

/**
 * Returns the background of a pivot cell. Each level of `rows` has its own scale, and totals and Other take no
 * part in it. A change or a variance is green or red by its size; any other number runs from lowest to highest.
 */
export function createShader(
  { blocks, columns }: CrosstabPresenter,
  rows: readonly CrosstabRow[],
  theme: Theme,
  accent: AccentName,
): Shader {
  const shadedBlocks = blocks.filter(({ header }) => header && !header.other);
  const getSize = (row: CrosstabRow, { getCell }: Block) => {
    const {
      values: [value = null],
      operands,
    } = getCell(row);
    return value !== null && operands?.[0] ? Math.abs(value) : value;
  };
  const getScale = (depth: number) =>
    extent(
      rows
        .filter(({ labels }) => labels.length === depth)
        .flatMap((row) => shadedBlocks.flatMap((block) => getSize(row, block) ?? [])),
    );
  const scales = [getScale(1), getScale(2)];
  const colors = { brand: theme.colors.success, danger: theme.colors.dangerText, muted: undefined };

  return (row, block, columnIndex) => {
    // The scale is that of the first column, and says nothing about the numbers beside it.
    if (columnIndex > 0) return undefined;
    const [min, max] = scales[row.labels.length - 1] ?? [];
    const size = getSize(row, block);
    if (size === null || min === undefined || max === undefined || !shadedBlocks.includes(block))
      return undefined;
    const cell = block.getCell(row);
    // Formatting is slow, and only a difference has a tone.
    const tone = cell.operands?.[0] && columns[0]!.formatCell(cell).tone;
    const color = tone ? colors[tone] : theme.accents[accent].base;
    const fraction = max > min ? (size - min) / (max - min) : 0;
    return color && applyOpacity(color, OPACITY.min + fraction * (OPACITY.max - OPACITY.min));
  };
}
