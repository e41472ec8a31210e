import { cumsum, range, sum } from 'd3-array';

import type { CrosstabRow } from '@core/queries/crosstab';

import { spacing, typography } from '@/theme/tokens';
import { estimateMaxTextWidth, estimateTextWidth } from '@/utils/text-width';

import type { ColumnPresenter, Notation } from '../column-presenter';
import type { CrosstabPresenter } from '../crosstab-presenter';

export const CELL_PADDING = spacing.md;
/** The space before a label for its disclosure arrow, and the indent of an inner group. */
export const LABEL_INDENT = 16;
const SORT_ICON_WIDTH = 16;
const MIN_COLUMN_WIDTH = 52;
const MAX_TITLE_WIDTH = 130;
const LABEL_LIMITS = { minWidth: 84, maxFraction: 0.42 };
/** Labels wrap if that brings this many columns into view. */
const MIN_VISIBLE_COLUMN_COUNT = 3;
/** Of the room that a heading needs beyond its numbers, it keeps at least this share. */
const MIN_HEADING_SCALE = 0.3;
/** Formatting is slow on Hermes, so a large pivot is measured on about this many cells of each column. */
const MEASURED_CELL_COUNT = 150;

export interface GridLayout {
  tableWidth: number;
  labelWidth: number;
  /** The columns leave too little room for the labels' longest word. */
  breaksWords: boolean;
  /** Of one block's columns. All blocks are alike. */
  columnWidths: number[];
  blockWidth: number;
  /** The columns of all blocks that are in view at once. */
  visibleCount: number;
  isScrollable: boolean;
  /** The latest periods and the total are in view first. */
  startsAtEnd: boolean;
  notation: Notation;
}

interface LayoutOptions {
  tableWidth: number;
  fontScale: number;
  notation: Notation;
  /** Cuts headings short to bring `MIN_VISIBLE_COLUMN_COUNT` columns into view. */
  shortensHeadings?: boolean;
}

/** A column's own title suffices if it is plain which metric it belongs to. */
export function getColumnHeading({ columns, result }: CrosstabPresenter, column: ColumnPresenter): string {
  const siblings = columns.filter(({ metricIndex }) => metricIndex === column.metricIndex);
  const isOnlyCompared = columns.every((other) => other.calculation === 'value' || siblings.includes(other));
  const heading =
    result.metrics.length === 1 || (isOnlyCompared && siblings[0]?.calculation === 'value')
      ? column.title
      : column.name;
  // The no-break spaces of a date would keep a heading from wrapping.
  return heading.replace(/\s/g, ' ');
}

/** The narrowest width at which `text` takes two lines at most. */
function estimateWrappedWidth(text: string, fontSize: number): number {
  const words = text.split(' ');
  return Math.min(
    ...range(words.length).map((index) =>
      estimateMaxTextWidth([words.slice(0, index).join(' '), words.slice(index).join(' ')], fontSize),
    ),
  );
}

/** For each column, its width for its numbers alone, with the heading on two lines, and with the heading on one. */
function measureColumns(
  presenter: CrosstabPresenter,
  rows: readonly CrosstabRow[],
  { fontScale, notation }: LayoutOptions,
) {
  const { result, blocks, columns } = presenter;
  const cells = rows.flatMap((row) => blocks.map(({ getCell }) => getCell(row)));
  const stride = Math.ceil(cells.length / MEASURED_CELL_COUNT);
  const measuredCells = [result.total, ...cells.filter((_cell, index) => index % stride === 0)];
  const headingSize = typography.caption.fontSize * fontScale;
  const blockNameWidth = Math.max(
    ...blocks.map(({ shortName }) =>
      result.pivot?.dimension.grain
        ? estimateTextWidth(shortName, headingSize)
        : estimateWrappedWidth(shortName, headingSize),
    ),
  );

  return columns.map((column) => {
    const texts = measuredCells.map((cell) => column.formatCell(cell, notation).text);
    const textWidth = estimateMaxTextWidth(texts, typography.small.fontSize * fontScale) + spacing.xs;
    const heading = result.pivot && columns.length === 1 ? '' : getColumnHeading(presenter, column);
    const getWidth = (headingWidth: number) => {
      const titleWidth = Math.max(headingWidth + SORT_ICON_WIDTH, blockNameWidth / columns.length);
      return Math.max(
        MIN_COLUMN_WIDTH,
        CELL_PADDING + Math.max(textWidth, Math.min(titleWidth, MAX_TITLE_WIDTH)),
      );
    };
    return {
      numbersOnly: getWidth(0),
      wrapped: getWidth(estimateWrappedWidth(heading, headingSize)),
      unwrapped: getWidth(estimateTextWidth(heading, headingSize)),
    };
  });
}

/** The width of the label column at which no label wraps, and that at which no word is broken. */
function measureLabels(
  { result, listRowNames }: CrosstabPresenter,
  rows: readonly CrosstabRow[],
  fontScale: number,
) {
  const fontSize = typography.small.fontSize * fontScale;
  const labels = [...rows, result.total].map((row) => listRowNames(row, 'short').at(-1) ?? '');
  const indent = result.dimensions.length > 1 ? LABEL_INDENT : 0;
  const headingWidth = estimateWrappedWidth(result.dimensions[0]?.name ?? '', fontSize) + SORT_ICON_WIDTH;
  const getWidth = (texts: string[]) =>
    Math.max(estimateMaxTextWidth(texts, fontSize) + indent, headingWidth) + CELL_PADDING + spacing.sm;
  return {
    fullLabelWidth: getWidth(labels),
    wordWidth: getWidth(labels.flatMap((label) => label.split(' '))),
  };
}

function fitHeadings(measured: ReturnType<typeof measureColumns>, availableWidth: number): number[] {
  const leading = measured.slice(0, MIN_VISIBLE_COLUMN_COUNT);
  const spareWidth = availableWidth - sum(leading, ({ numbersOnly }) => numbersOnly);
  const headingWidth = sum(leading, ({ numbersOnly, wrapped }) => wrapped - numbersOnly);
  const scale = spareWidth < headingWidth ? Math.max(MIN_HEADING_SCALE, spareWidth / headingWidth) : 1;
  return measured.map(({ numbersOnly, wrapped }) =>
    Math.floor(numbersOnly + scale * (wrapped - numbersOnly)),
  );
}

/** Widths at which the columns in view are whole: a number that is cut off would read as another number. */
function computeLayout(
  presenter: CrosstabPresenter,
  rows: readonly CrosstabRow[],
  options: LayoutOptions,
): GridLayout {
  const { tableWidth, fontScale, notation, shortensHeadings } = options;
  const { blocks, result } = presenter;
  const { fullLabelWidth, wordWidth } = measureLabels(presenter, rows, fontScale);
  const usualLabelWidth = Math.min(fullLabelWidth, LABEL_LIMITS.maxFraction * tableWidth);
  const wrappedLabelWidth = Math.min(wordWidth, usualLabelWidth);
  const minLabelWidth = Math.min(fullLabelWidth, LABEL_LIMITS.minWidth * fontScale);
  const measured = measureColumns(presenter, rows, options);
  const fitsUnwrapped =
    usualLabelWidth + blocks.length * sum(measured, ({ unwrapped }) => unwrapped) <= tableWidth;
  const widths = fitsUnwrapped
    ? measured.map(({ unwrapped }) => unwrapped)
    : fitHeadings(measured, shortensHeadings ? tableWidth - minLabelWidth : Infinity);

  const startsAtEnd = result.pivot?.dimension.grain !== undefined;
  const allWidths = blocks.flatMap(() => widths);
  const ends = [...cumsum(startsAtEnd ? allWidths.reverse() : allWidths)];
  const countFitting = (labelWidth: number) => ends.filter((end) => labelWidth + end <= tableWidth).length;
  const isScrollable = countFitting(minLabelWidth) < ends.length;
  const visibleCount = isScrollable
    ? Math.max(
        1,
        countFitting(usualLabelWidth),
        Math.min(countFitting(Math.max(minLabelWidth, wrappedLabelWidth)), MIN_VISIBLE_COLUMN_COUNT),
      )
    : ends.length;
  const visibleWidth = ends[visibleCount - 1]!;
  const labelWidth = Math.max(MIN_COLUMN_WIDTH, Math.min(fullLabelWidth, tableWidth - visibleWidth));
  const columnWidths = widths.map((width) => width * Math.max(1, (tableWidth - labelWidth) / visibleWidth));
  return {
    tableWidth,
    labelWidth,
    breaksWords: labelWidth < wrappedLabelWidth,
    columnWidths,
    blockWidth: sum(columnWidths),
    visibleCount,
    isScrollable,
    startsAtEnd,
    notation,
  };
}

/** Exact numbers only if all columns then fit. To show three, it gives up the currency signs and the ends of headings. */
export function layOutGrid(
  presenter: CrosstabPresenter,
  rows: readonly CrosstabRow[],
  { prefersExact, ...size }: Pick<LayoutOptions, 'tableWidth' | 'fontScale'> & { prefersExact: boolean },
): GridLayout {
  const exact = prefersExact ? computeLayout(presenter, rows, { ...size, notation: 'exact' }) : null;
  if (exact && !exact.isScrollable) return exact;
  const short = computeLayout(presenter, rows, { ...size, notation: 'short' });
  const showsEnough = !short.isScrollable || short.visibleCount >= MIN_VISIBLE_COLUMN_COUNT;
  if (showsEnough && !short.breaksWords) return short;
  const notation = presenter.currency ? 'unitless' : 'short';
  const tight = computeLayout(presenter, rows, { ...size, notation, shortensHeadings: true });
  return short.breaksWords || tight.visibleCount > short.visibleCount ? tight : short;
}
