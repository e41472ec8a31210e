import type { PDFDocument } from '@cantoo/pdf-lib';
import { max, pairs, range } from 'd3-array';

import { PRINT_THEME } from '@/theme/themes';

import type { Section } from './paginate';
import {
  type Box,
  createFill,
  createImageBand,
  createSpace,
  embedPicture,
  overlayBoxes,
  stackBoxes,
} from './pdf-boxes';
import type { ReportBlock, ReportText } from './report';
import { layOutTable } from './table-sections';
import type { Typesetter } from './typesetter';

export interface LayoutContext extends Typesetter {
  document: PDFDocument;
  /** Of a page's content, in PDF points. */
  width: number;
  height: number;
}

const FONT_SIZES = { heading: 14, title: 11, text: 9.5, caption: 7.5 };
const MAX_BLOCKS_PER_ROW = 3;
const COLUMN_GAP = 14;
/** Of a page: the most that a picture takes in one piece, and the least that a piece of a divided one does. */
const PICTURE_SHARES = { max: 0.75, minBand: 0.08 };

/** Neighbouring compact blocks fill rows evenly. Any other block has a row of its own. */
export function groupIntoRows(blocks: readonly ReportBlock[]): ReportBlock[][] {
  const runs: ReportBlock[][] = [];
  for (const block of blocks) {
    if (block.isCompact && runs.at(-1)?.[0]?.isCompact) runs.at(-1)!.push(block);
    else runs.push([block]);
  }
  return runs.flatMap((run) => {
    const rowLength = Math.ceil(run.length / Math.ceil(run.length / MAX_BLOCKS_PER_ROW));
    return range(0, run.length, rowLength).map((start) => run.slice(start, start + rowLength));
  });
}

function layOutCaptions(
  captions: readonly ReportText[],
  { layOutText, width }: LayoutContext,
): Promise<Box[]> {
  return Promise.all(
    captions.map(({ text, tone = 'muted' }) =>
      layOutText(text, { fontSize: FONT_SIZES.caption, tone }, width),
    ),
  );
}

async function layOutHead({ title, captions }: ReportBlock, context: LayoutContext): Promise<Box> {
  const { layOutText, width } = context;
  const [titleBox, captionBoxes] = await Promise.all([
    layOutText(title, { fontSize: FONT_SIZES.title, isBold: true }, width),
    layOutCaptions(captions, context),
  ]);
  const rule = createFill(width, 0.75, PRINT_THEME.colors.border);
  return stackBoxes([rule, createSpace(6), titleBox, ...captionBoxes, createSpace(4)]);
}

/** A picture that is taller than a page is divided at its breaks, or else drawn smaller. */
async function layOutPicture({ drawPicture }: ReportBlock, { document, width, height }: LayoutContext) {
  if (!drawPicture) return [];
  const picture = await drawPicture(width);
  const image = await embedPicture(document, picture);
  const pageCount = (width * image.height) / image.width / height;
  const cuts = [0];
  for (const cut of pageCount > PICTURE_SHARES.max ? picture.breaks : []) {
    if ((cut - cuts.at(-1)!) * pageCount >= PICTURE_SHARES.minBand) cuts.push(cut);
  }
  const bands = pairs([...cuts, 1]);
  const scale = Math.min(1, PICTURE_SHARES.max / (pageCount * max(bands, ([start, end]) => end - start)!));
  return bands.map((bounds) => createImageBand(image, scale * width, bounds));
}

async function layOutCompactRow(blocks: ReportBlock[], context: LayoutContext): Promise<Section<Box>> {
  const step = (context.width + COLUMN_GAP) / Math.max(blocks.length, 2);
  const columnContext = { ...context, width: step - COLUMN_GAP };
  const heads = await Promise.all(blocks.map((block) => layOutHead(block, columnContext)));
  const pictures = await Promise.all(blocks.map((block) => layOutPicture(block, columnContext)));
  const placeSideBySide = (boxes: Box[]) =>
    overlayBoxes(boxes.map((box, index) => ({ box, offset: index * step })));
  return { head: placeSideBySide(heads), rows: [placeSideBySide(pictures.map(stackBoxes))] };
}

/** An author's heading and note between the widgets. */
async function layOutNote(
  { title, text }: ReportBlock,
  { layOutText, width }: LayoutContext,
): Promise<Section<Box>> {
  const lines = text ? text.split('\n') : [];
  return {
    head: title
      ? await layOutText(title, { fontSize: FONT_SIZES.heading, isBold: true }, width)
      : createSpace(0),
    rows: await Promise.all(lines.map((line) => layOutText(line, { fontSize: FONT_SIZES.text }, width))),
  };
}

/** `blocks` are one row of `groupIntoRows`. */
export async function layOutBlocks(blocks: ReportBlock[], context: LayoutContext): Promise<Section<Box>[]> {
  const block = blocks[0]!;
  if (block.isCompact) return [await layOutCompactRow(blocks, context)];
  if (block.text !== undefined) return [await layOutNote(block, context)];
  const head = await layOutHead(block, context);
  if (!block.table) return [{ head, continuation: head, rows: await layOutPicture(block, context) }];

  const notes = await layOutCaptions(
    block.table.notes.map((text) => ({ text })),
    context,
  );
  const bands = await layOutTable(block.table, context.width, context);
  return bands.map(({ head: headerRow, rows }) => {
    const bandHead = stackBoxes([head, createSpace(2), headerRow]);
    const ending = stackBoxes([...rows.slice(-1), createSpace(notes.length > 0 ? 4 : 0), ...notes]);
    return { head: bandHead, continuation: bandHead, rows: [...rows.slice(0, -1), ending] };
  });
}
