import { movePoint, type Point } from './geometry';

const COMMAND_PATTERN = /([a-z])([^a-z]*)/gi;
const ORIGIN: Point = { x: 0, y: 0 };

/** The origin of a shape and the unit vectors of its axes, each of which is horizontal or vertical. */
export interface ShapeTransform {
  position: Point;
  xAxis: Point;
  yAxis: Point;
}

export function transformPoint({ x, y }: Point, { position, xAxis, yAxis }: ShapeTransform): Point {
  return movePoint(movePoint(position, xAxis, x), yAxis, y);
}

/**
 * Applies a transform to SVG path data, so that shapes with different transforms can share one `Path`. In `path`, every
 * command has its own letter and single spaces between its numbers. M and L are the only absolute commands.
 */
export function transformPath(path: string, { position, xAxis, yAxis }: ShapeTransform): string {
  const isMirrored = xAxis.x * yAxis.y < xAxis.y * yAxis.x;

  function formatPoint(x: number, y: number, origin = ORIGIN): string {
    return `${origin.x + x * xAxis.x + y * yAxis.x} ${origin.y + x * xAxis.y + y * yAxis.y}`;
  }

  function formatArc([radiusX, radiusY, , largeArcFlag, sweepFlag, x, y]: number[]): string {
    const radii = xAxis.x === 0 ? `${radiusY} ${radiusX}` : `${radiusX} ${radiusY}`;
    return `a${radii} 0 ${largeArcFlag} ${isMirrored ? 1 - sweepFlag : sweepFlag} ${formatPoint(x, y)}`;
  }

  return path.replace(COMMAND_PATTERN, (_, command: string, parameters: string) => {
    const values = parameters.split(' ').map(Number);
    switch (command) {
      case 'M':
      case 'L':
        return command + formatPoint(values[0], values[1], position);
      case 'm':
      case 'l':
      case 't':
        return command + formatPoint(values[0], values[1]);
      case 'h':
        return `l${formatPoint(values[0], 0)}`;
      case 'v':
        return `l${formatPoint(0, values[0])}`;
      case 'q':
        return `q${formatPoint(values[0], values[1])} ${formatPoint(values[2], values[3])}`;
      case 'a':
        return formatArc(values);
      case 'z':
        return command;
      default:
        throw new Error(`Unsupported command "${command}" in path "${path}"`);
    }
  });
}
