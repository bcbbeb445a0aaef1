/** In diagram units, with y pointing down. One unit is about one point when the diagram fits a phone. */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const UP: Point = { x: 0, y: -1 };
export const DOWN: Point = { x: 0, y: 1 };
export const LEFT: Point = { x: -1, y: 0 };
export const RIGHT: Point = { x: 1, y: 0 };

export function movePoint({ x, y }: Point, direction: Point, distance: number): Point {
  return { x: x + direction.x * distance, y: y + direction.y * distance };
}

export function movePointToward(point: Point, target: Point, distance: number): Point {
  const offset = { x: target.x - point.x, y: target.y - point.y };
  return movePoint(point, offset, distance / Math.hypot(offset.x, offset.y));
}

export function getBoundingBox(points: readonly Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Returns the top left and bottom right corners. */
export function getBoxCorners({ left, top, right, bottom }: Box): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function getBoxSize({ left, top, right, bottom }: Box): { width: number; height: number } {
  return { width: right - left, height: bottom - top };
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.top < second.bottom && second.top < first.bottom && first.left < second.right && second.left < first.right
  );
}

/** Returns 0 for a point inside the box. */
export function getDistanceToBox({ x, y }: Point, { left, top, right, bottom }: Box): number {
  return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
}
