import { transformPoint } from '../geometry/shape-builder';
import type { ViewHint } from '../model-types';
import { getPlacementMatrix, type Placement } from '../placement';
import { CROSS_ROAD, FENCE } from '../site-plan';
import { bracedSpan, gateSpan, lineSpan, signSpan, SPAN_LENGTH, type Span } from './fence-spans';

const SPANS_PER_SIGN = 5;

export const FENCE_VIEW_HINT: ViewHint = {
  direction: { azimuthDeg: 72, elevationDeg: 12 },
  focusBounds: {
    min: [CROSS_ROAD.centerX, 0, FENCE.halfWidth - 0.3],
    max: [CROSS_ROAD.centerX + SPAN_LENGTH.gate / 2 + SPAN_LENGTH.line, 2.6, FENCE.halfWidth + 0.4],
  },
};

/** Fills a whole number of meters with line spans, and closes the remainder with braced spans. */
function selectSpans(length: number): Span[] {
  if (length % SPAN_LENGTH.line !== 0) return [...selectSpans(length - SPAN_LENGTH.braced), bracedSpan];
  return Array.from({ length: length / SPAN_LENGTH.line }, (_, index) =>
    index % SPANS_PER_SIGN === 0 ? signSpan : lineSpan,
  );
}

interface FenceSide extends Pick<Placement, 'position' | 'rotationDeg'> {
  length: number;
  /** Distance from `position` to the center of the side's gate, if it has one. */
  gateOffset?: number;
}

function placeSide({ length, gateOffset, ...start }: FenceSide): Placement[] {
  const gateHalfWidth = SPAN_LENGTH.gate / 2;
  const spans =
    gateOffset === undefined
      ? selectSpans(length)
      : [...selectSpans(gateOffset - gateHalfWidth), gateSpan, ...selectSpans(length - gateOffset - gateHalfWidth)];
  const placements: Placement[] = [];
  let offset = 0;
  for (const span of spans) {
    const placement = { ...start, prototype: span.prototype, tags: { main: 'FENCE-1' } };
    placements.push({ ...placement, position: transformPoint([offset, 0, 0], getPlacementMatrix(placement)) });
    offset += span.length;
  }
  return placements;
}

export function placeFence(): Placement[] {
  const { minX, maxX, halfWidth } = FENCE;
  const sides: FenceSide[] = [
    { position: [minX, 0, halfWidth], rotationDeg: 0, length: maxX - minX, gateOffset: CROSS_ROAD.centerX - minX },
    { position: [maxX, 0, halfWidth], rotationDeg: 90, length: 2 * halfWidth },
    { position: [maxX, 0, -halfWidth], rotationDeg: 180, length: maxX - minX, gateOffset: maxX - CROSS_ROAD.centerX },
    { position: [minX, 0, -halfWidth], rotationDeg: 270, length: 2 * halfWidth, gateOffset: halfWidth },
  ];
  return sides.flatMap(placeSide);
}
