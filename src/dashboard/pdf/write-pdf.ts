import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

import { PRINT_THEME } from '@/theme/themes';

import { groupIntoRows, layOutBlocks, type LayoutContext } from './block-sections';
import { paginate, type Section } from './paginate';
import { type Box, createFill, createSpace, overlayBoxes, stackBoxes } from './pdf-boxes';
import type { Report, TextStyle } from './report';
import { createTypesetter, type TextResources } from './typesetter';

interface PdfOptions extends TextResources {
  paper: 'A4' | 'Letter';
  locale: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
  /** Awaited between steps, so that it can redraw the screen, or throw to cancel. */
  onProgress: (fraction: number) => Promise<void>;
}

const MARGINS = { side: 40, top: 40, bottom: 52 };
const FOOTER = { distance: 38, pageNumberWidth: 90 };
/** Laying out takes this share of the time, and drawing the pages the rest. */
const LAYOUT_SHARE = 0.85;

async function layOutHeading(report: Report, { layOutText, width }: LayoutContext): Promise<Section<Box>> {
  const lines: [string | null, TextStyle][] = [
    [report.workspaceName, { fontSize: 9.5, tone: 'muted' }],
    [report.title, { fontSize: 22, isBold: true }],
    [report.period, { fontSize: 13, isBold: true, tone: 'brand' }],
    [report.restriction, { fontSize: 11, isBold: true, tone: 'warning' }],
  ];
  const [titles, captions] = await Promise.all([
    Promise.all(lines.flatMap(([text, style]) => (text ? [layOutText(text, style, width)] : []))),
    Promise.all(report.captions.map((text) => layOutText(text, { fontSize: 9, tone: 'muted' }, width))),
  ]);
  const stripe = createFill(width, 3, PRINT_THEME.colors.brand);
  return {
    head: stackBoxes([stripe, createSpace(12), ...titles, createSpace(4)]),
    rows: [stackBoxes(captions)],
  };
}

/** A page that is passed on alone still says what it covers. */
async function layOutFooter(report: Report, pageNumberText: string, { layOutText, width }: LayoutContext) {
  const style = { fontSize: 7.5, tone: 'muted' } as const;
  const offset = width - FOOTER.pageNumberWidth;
  const text = [report.restriction, report.title, report.period].filter(Boolean).join(' · ');
  return overlayBoxes([
    { box: await layOutText(text, style, offset), offset: 0 },
    {
      box: await layOutText(pageNumberText, { ...style, isRightAligned: true }, FOOTER.pageNumberWidth),
      offset,
    },
  ]);
}

export async function writePdf(report: Report, options: PdfOptions): Promise<Uint8Array<ArrayBuffer>> {
  const { paper, locale, formatPageNumber, onProgress } = options;
  const [pageWidth, pageHeight] = PageSizes[paper];
  const document = await PDFDocument.create();
  document.setTitle(report.title);
  document.setLanguage(locale);
  document.setCreator('Tallgrass');
  const context: LayoutContext = {
    ...(await createTypesetter(document, options)),
    document,
    width: pageWidth - 2 * MARGINS.side,
    height: pageHeight - MARGINS.top - MARGINS.bottom,
  };

  const sections = [await layOutHeading(report, context)];
  const rows = groupIntoRows(report.blocks);
  for (const [index, blocks] of rows.entries()) {
    await onProgress((LAYOUT_SHARE * index) / rows.length);
    sections.push(...(await layOutBlocks(blocks, context)));
  }

  const pages = paginate(sections, context.height);
  for (const [index, placements] of pages.entries()) {
    const page = document.addPage([pageWidth, pageHeight]);
    for (const { item, top } of placements) item.draw(page, MARGINS.side, MARGINS.top + top);
    const footer = await layOutFooter(report, formatPageNumber(index + 1, pages.length), context);
    footer.draw(page, MARGINS.side, pageHeight - FOOTER.distance);
    await onProgress(LAYOUT_SHARE + ((1 - LAYOUT_SHARE) * (index + 1)) / pages.length);
  }
  return new Uint8Array(await document.save());
}
