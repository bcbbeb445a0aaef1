import { colors } from '@/components/theme';

import type { Point } from '../figure';
import { drawCircle, drawLine, drawRect, getOutline } from '../svg';

export const WIRE_WIDTH = 1.3;

export function drawBus(path: string, color: string): string {
  return drawLine(path, color, 3.2);
}

export function drawJunction(center: Point, color: string): string {
  return drawCircle(center, 2.3, color);
}

export function drawClosedBreaker([x, y]: Point, color: string): string {
  return drawRect([x - 5.5, y - 5.5, 11, 11], color, { rx: 2 });
}

export function drawOpenBreaker([x, y]: Point): string {
  return drawRect([x - 5, y - 5, 10, 10], colors.surface, { rx: 2, ...getOutline(colors.deviceOpen, WIRE_WIDTH) });
}
