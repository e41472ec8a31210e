import type { Size } from '@/lib/size';

/** Measured from the centre of the viewport. */
interface Point {
  x: number;
  y: number;
}

/** The image is scaled about its centre, which is then placed at `x`, `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const MIN_SCALE = 1;
const MAX_SCALE = 5;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The largest size with the given aspect ratio that fits in `viewport`. */
export function fitSize(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** How far the image can move before an edge enters the viewport: 0 along an axis that it does not fill. */
export function getMaxOffset(scale: number, image: Size, viewport: Size): Point {
  'worklet';
  return {
    x: Math.max(0, (image.width * scale - viewport.width) / 2),
    y: Math.max(0, (image.height * scale - viewport.height) / 2),
  };
}

export function clampToEdges({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const max = getMaxOffset(scale, image, viewport);
  return { scale, x: clampValue(x, -max.x, max.x), y: clampValue(y, -max.y, max.y) };
}

/** Multiplies the scale by `factor`, within its limits, while the image point under `focus` stays in place. */
export function scaleAboutPoint(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: focus.x - (focus.x - zoom.x) * ratio, y: focus.y - (focus.y - zoom.y) * ratio };
}
