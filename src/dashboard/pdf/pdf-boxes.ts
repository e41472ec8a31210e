import {
  BlendMode,
  clip,
  colorString,
  endPath,
  type PDFDocument,
  type PDFImage,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import { max, sum } from 'd3-array';

import type { Picture } from './report';

/** Content that no page break divides. `top` is measured down from the page's upper edge. */
export interface Box {
  height: number;
  draw: (page: PDFPage, left: number, top: number) => void;
}

export function createSpace(height: number): Box {
  return { height, draw: () => undefined };
}

export function createFill(width: number, height: number, hexColor: string): Box {
  const color = colorString(hexColor).rgb;
  return {
    height,
    draw: (page, x, top) =>
      page.drawRectangle({ x, y: page.getHeight() - top - height, width, height, color }),
  };
}

export function stackBoxes(boxes: readonly Box[]): Box {
  return {
    height: sum(boxes, ({ height }) => height),
    draw: (page, left, top) => {
      let offset = 0;
      for (const box of boxes) {
        box.draw(page, left, top + offset);
        offset += box.height;
      }
    },
  };
}

/** Boxes with a common top, each `offset` from the left. Later ones are drawn over earlier ones. */
export function overlayBoxes(layers: readonly { box: Box; offset: number }[]): Box {
  return {
    height: max(layers, ({ box }) => box.height) ?? 0,
    draw: (page, left, top) => layers.forEach(({ box, offset }) => box.draw(page, left + offset, top)),
  };
}

export function embedPicture(document: PDFDocument, { format, base64 }: Picture): Promise<PDFImage> {
  return format === 'jpg' ? document.embedJpg(base64) : document.embedPng(base64);
}

/** The band of `image` between two fractions of its height. Its white lets a fill under it show through. */
export function createImageBand(image: PDFImage, width: number, [start, end]: [number, number]): Box {
  const imageHeight = (width * image.height) / image.width;
  const height = (end - start) * imageHeight;
  return {
    height,
    draw: (page, x, top) => {
      const bottom = page.getHeight() - top - height;
      page.pushOperators(pushGraphicsState(), rectangle(x, bottom, width, height), clip(), endPath());
      const y = bottom - (1 - end) * imageHeight;
      page.drawImage(image, { x, y, width, height: imageHeight, blendMode: BlendMode.Multiply });
      page.pushOperators(popGraphicsState());
    },
  };
}
