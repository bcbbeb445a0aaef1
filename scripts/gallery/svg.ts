import { colors, fonts } from '@/components/theme';

import type { Point } from './figure';

type Attributes = Record<string, string | number>;
type Rect = readonly [x: number, y: number, width: number, height: number];

export const textStyles = {
  title: { 'font-family': fonts.semibold, 'font-size': 13, fill: colors.textPrimary },
  label: { 'font-family': fonts.medium, 'font-size': 12, fill: colors.textPrimary },
  note: { 'font-family': fonts.regular, 'font-size': 11.5, fill: colors.textSecondary },
  tag: { 'font-family': fonts.mono, 'font-size': 11, fill: colors.textSecondary },
} satisfies Record<string, Attributes>;

export function createElement(name: string, attributes: Attributes, children: readonly string[] = []): string {
  const attributeList = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${attributeList.join(' ')}>${children.join('')}</${name}>`;
}

export function drawGroup(attributes: Attributes, children: readonly string[]): string {
  return createElement('g', attributes, children);
}

/** Draws `children` around a new origin. A positive `rotationDeg` is clockwise. */
export function drawAt([x, y]: Point, children: readonly string[], rotationDeg = 0): string {
  return drawGroup({ transform: `translate(${x} ${y}) rotate(${rotationDeg})` }, children);
}

export function drawLine(path: string, color: string, width: number, attributes?: Attributes): string {
  return createElement('path', { d: path, fill: 'none', stroke: color, 'stroke-width': width, ...attributes });
}

export function drawDashedLine(path: string, color: string, width: number): string {
  return drawLine(path, color, width, { 'stroke-dasharray': '3 3', 'stroke-linecap': 'butt' });
}

export function drawArrow(path: string, color: string, width: number): string {
  return drawLine(path, color, width, { 'marker-end': 'url(#arrowhead)' });
}

export function drawShape(path: string, fill: string, attributes?: Attributes): string {
  return createElement('path', { d: path, fill, ...attributes });
}

export function drawRect([x, y, width, height]: Rect, fill: string, attributes?: Attributes): string {
  return createElement('rect', { x, y, width, height, fill, ...attributes });
}

export function drawCircle([cx, cy]: Point, radius: number, fill: string, attributes?: Attributes): string {
  return createElement('circle', { cx, cy, r: radius, fill, ...attributes });
}

/** Centers the first line on the point, unless `style` sets `text-anchor`. */
export function drawText([x, y]: Point, text: string, style: Attributes): string {
  const lines = text.split('\n').map((line, index) => {
    return createElement('tspan', { x, dy: index === 0 ? '0.35em' : '1.2em' }, [line]);
  });
  return createElement('text', { y, 'text-anchor': 'middle', stroke: 'none', ...style }, lines);
}

export function getOutline(color: string, width: number): Attributes {
  return { stroke: color, 'stroke-width': width };
}

/** Defines a gradient of evenly spaced colors, to be used as the paint `url(#id)`. */
export function defineGradient(id: string, axis: 'x' | 'y', stopColors: readonly string[]): string {
  const stops = stopColors.map((color, index) =>
    createElement('stop', { offset: index / (stopColors.length - 1), 'stop-color': color }),
  );
  return createElement('linearGradient', { id, x2: axis === 'x' ? 1 : 0, y2: axis === 'y' ? 1 : 0 }, stops);
}

export const ARROWHEAD_MARKER = createElement(
  'marker',
  { id: 'arrowhead', refX: 3.4, refY: 2, markerWidth: 4.6, markerHeight: 4, orient: 'auto-start-reverse' },
  [drawShape('M0 0 L4.6 2 L0 4 Z', 'context-stroke')],
);
