// Text that the app's font covers becomes real text. No bundled font covers every script, so the device draws the
// rest as it does on screen, with its own fonts, joining and direction, and the PDF gets a picture of that.
import { colorString, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
import { max, pairs, sum } from 'd3-array';
import DataLoader from 'dataloader';

import { PRINT_THEME } from '@/theme/themes';

import { type Box, createImageBand, embedPicture } from './pdf-boxes';
import { LINE_HEIGHT_FACTOR, type Paragraph, PARAGRAPH_BLEED, type Picture, type TextStyle } from './report';
import { wrapText } from './wrap-text';

export interface TextResources {
  fontFiles: { regular: ArrayBuffer; bold: ArrayBuffer };
  /** The paragraphs in one column as wide as the widest, with a break above each but the first. */
  drawParagraphs: (paragraphs: readonly Paragraph[]) => Promise<Picture>;
}

export interface Typesetter {
  /** The width of one line. An estimate where the font lacks a character. */
  measureText: (text: string, style: TextStyle) => number;
  layOutText: (text: string, style: TextStyle, width: number) => Promise<Box>;
}

/** In em. Generous, so that a column is wide enough for Chinese and for emoji. */
const UNKNOWN_CHARACTER_WIDTH = 1.1;
/** From the top of a line, in em. */
const BASELINE_OFFSET = 1.04;
const MAX_PARAGRAPHS_PER_PICTURE = 80;
/** The library does not position a combining mark over its letter. */
const COMBINING_MARK = /\p{M}/u;

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Cc}+/gu, ' ')
    .replaceAll('\u2060', '');
}

async function embedFont(document: PDFDocument, file: ArrayBuffer) {
  // Without contextual alternates, each character has one glyph and one width.
  const font: PDFFont = await document.embedFont(file, { features: { calt: false, ccmp: false } });
  const codePoints = new Set(font.getCharacterSet());
  const hasCharacter = (character: string) => codePoints.has(character.codePointAt(0)!);
  const widths = new Map<string, number>();

  function getCharacterWidth(character: string): number {
    if (!hasCharacter(character)) return UNKNOWN_CHARACTER_WIDTH;
    if (!widths.has(character)) widths.set(character, font.widthOfTextAtSize(character, 1));
    return widths.get(character)!;
  }

  return { font, hasCharacter, getCharacterWidth };
}

function createParagraphLoader(document: PDFDocument, { drawParagraphs }: TextResources) {
  async function loadBoxes(paragraphs: readonly Paragraph[]): Promise<Box[]> {
    const picture = await drawParagraphs(paragraphs);
    const image = await embedPicture(document, picture);
    const width = max(paragraphs, (paragraph) => paragraph.width)!;
    return pairs([0, ...picture.breaks, 1]).map((bounds): Box => {
      const band = createImageBand(image, width, bounds);
      return {
        height: band.height - 2 * PARAGRAPH_BLEED,
        draw: (page, left, top) => band.draw(page, left, top - PARAGRAPH_BLEED),
      };
    });
  }
  return new DataLoader(loadBoxes, {
    maxBatchSize: MAX_PARAGRAPHS_PER_PICTURE,
    cacheKeyFn: (paragraph) => JSON.stringify(paragraph),
  });
}

export async function createTypesetter(document: PDFDocument, resources: TextResources): Promise<Typesetter> {
  document.registerFontkit(fontkit);
  const regular = await embedFont(document, resources.fontFiles.regular);
  const bold = await embedFont(document, resources.fontFiles.bold);
  const paragraphLoader = createParagraphLoader(document, resources);

  function measureText(text: string, { fontSize, isBold }: TextStyle): number {
    return fontSize * sum(normalizeText(text), (isBold ? bold : regular).getCharacterWidth);
  }

  async function layOutText(rawText: string, style: TextStyle, width: number): Promise<Box> {
    const { fontSize: size, isBold, isRightAligned, tone = 'default' } = style;
    const { font, hasCharacter } = isBold ? bold : regular;
    const text = normalizeText(rawText);
    if (COMBINING_MARK.test(text) || !Array.from(text).every(hasCharacter))
      return paragraphLoader.load({ ...style, text, width });

    const lines = wrapText(text, width, (line) => measureText(line, style));
    const color = colorString(PRINT_THEME.colors[tone === 'default' ? 'text' : (`${tone}Text` as const)]).rgb;
    return {
      height: lines.length * size * LINE_HEIGHT_FACTOR,
      draw: (page, left, top) =>
        lines.forEach((line, index) => {
          const x = isRightAligned ? left + width - measureText(line, style) : left;
          const y = page.getHeight() - top - size * (index * LINE_HEIGHT_FACTOR + BASELINE_OFFSET);
          page.drawText(line, { x, y, font, size, color });
        }),
    };
  }

  return { measureText, layOutText };
}
