import type { Size } from '@/components/use-layout-size';
import type { ScreenRect } from '@/features/scene/camera/viewport';
import { clamp } from '@/utils/math';

import type { DiagramLayout } from '../layout/diagram-layout';
import { expandBox, getBoundingBox, getBoxCorners, getBoxSize, type Point } from '../layout/geometry';
import { DIAGRAM_WIDTH } from '../layout/grid';

export const MAX_SCALE = 6;

/** How far the drawn tile extends beyond each edge of the view, in points. */
export const TILE_OVERSCAN = 160;

/** During a zoom, the tile's bitmap is stretched by at most this factor before it is redrawn. */
const MAX_TILE_STRETCH = 1.25;

const MAX_FRAMING_SCALE = 1.4;
/** In diagram units around the framed symbols. */
const FRAMING_MARGINS = { overview: 32, closeUp: 12 };

/** Maps a diagram point to the view point (`x`, `y`) + `scale` × point. */
export interface ViewTransform {
  x: number;
  y: number;
  scale: number;
}

/** The diagram's size in diagram units, and the uncovered part of the view in points. */
export interface ViewLimits {
  diagram: Size;
  frame: ScreenRect;
}

function getFittedScale({ width, height }: Size, frame: Size): number {
  'worklet';
  return Math.min(frame.width / width, frame.height / height);
}

/** Content that is shorter than the frame stays centered. Longer content always covers the frame. */
function getOffsetRange(frameStart: number, frameLength: number, contentLength: number): [number, number] {
  'worklet';
  const freeLength = frameLength - contentLength;
  return freeLength >= 0
    ? [frameStart + freeLength / 2, frameStart + freeLength / 2]
    : [frameStart + freeLength, frameStart];
}

export function getPanRanges(scale: number, { diagram, frame }: ViewLimits): Record<'x' | 'y', [number, number]> {
  'worklet';
  return {
    x: getOffsetRange(frame.x, frame.width, diagram.width * scale),
    y: getOffsetRange(frame.y, frame.height, diagram.height * scale),
  };
}

export function clampOffset({ x, y, scale }: ViewTransform, limits: ViewLimits): ViewTransform {
  'worklet';
  const ranges = getPanRanges(scale, limits);
  return { x: clamp(x, ranges.x[0], ranges.x[1]), y: clamp(y, ranges.y[0], ranges.y[1]), scale };
}

/** Multiplies the scale by `factor`, and keeps the diagram point under `focus` in position. */
export function zoomTransform(
  transform: ViewTransform,
  factor: number,
  focus: Point,
  limits: ViewLimits,
): ViewTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, getFittedScale(limits.diagram, limits.frame), MAX_SCALE);
  const ratio = scale / transform.scale;
  const x = focus.x - (focus.x - transform.x) * ratio;
  const y = focus.y - (focus.y - transform.y) * ratio;
  return clampOffset({ x, y, scale }, limits);
}

/**
 * Centers the symbols of `tags` in `frame`, or fits the whole diagram if it has none of them. Both halves of a portrait
 * diagram stay in view unless `isLegible` rejects that scale, so most framings differ only by a pan.
 */
export function getFramingTransform(
  layout: DiagramLayout,
  frame: ScreenRect,
  tags: readonly string[] = [],
  isLegible: (scale: number) => boolean = () => true,
): ViewTransform {
  const limits = { diagram: layout, frame };
  const fittedScale = getFittedScale(layout, frame);
  const corners = layout.symbols.filter(({ tag }) => tags.includes(tag)).flatMap(({ box }) => getBoxCorners(box));
  if (corners.length === 0) return clampOffset({ x: 0, y: 0, scale: fittedScale }, limits);

  const box = getBoundingBox(corners);
  const getBoxScale = (margin: number): number =>
    Math.min(getFittedScale(getBoxSize(expandBox(box, margin)), frame), MAX_FRAMING_SCALE);
  const overviewScale = Math.min(frame.width / DIAGRAM_WIDTH, getBoxScale(FRAMING_MARGINS.overview));
  const scale = Math.max(isLegible(overviewScale) ? overviewScale : getBoxScale(FRAMING_MARGINS.closeUp), fittedScale);
  const x = frame.x + (frame.width - (box.left + box.right) * scale) / 2;
  const y = frame.y + (frame.height - (box.top + box.bottom) * scale) / 2;
  return clampOffset({ x, y, scale }, limits);
}

/** Returns the part of the scaled diagram to rasterize, in points from the diagram's top left corner. */
export function getTileRect({ x, y, scale }: ViewTransform, diagram: Size, view: Size): ScreenRect {
  // A constant size lets a pan reuse the layout.
  const width = Math.ceil(Math.min(view.width + 2 * TILE_OVERSCAN, diagram.width * scale));
  const height = Math.ceil(Math.min(view.height + 2 * TILE_OVERSCAN, diagram.height * scale));
  return {
    x: clamp(Math.round(-x - TILE_OVERSCAN), 0, Math.ceil(diagram.width * scale) - width),
    y: clamp(Math.round(-y - TILE_OVERSCAN), 0, Math.ceil(diagram.height * scale) - height),
    width,
    height,
  };
}

/** Whether the tile that was drawn for `drawn` would look blurred, or is about to expose its edge, at `current`. */
export function isTileStale(current: ViewTransform, drawn: ViewTransform, isZooming: boolean): boolean {
  'worklet';
  const stretch = current.scale / drawn.scale;
  if (Math.max(stretch, 1 / stretch) > (isZooming ? MAX_TILE_STRETCH : 1)) return true;
  const panDistance = Math.max(Math.abs(current.x - drawn.x * stretch), Math.abs(current.y - drawn.y * stretch));
  return panDistance > TILE_OVERSCAN / 2;
}
