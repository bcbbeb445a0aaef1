import { sizes, spacing } from '@/components/theme';
import { clamp } from '@/utils/math';

import type { CameraView } from '../camera/camera-controller';
import { createProjection, projectPoint, type Projection } from '../camera/projection';
import type { ScreenPoint, ScreenRect } from '../camera/viewport';
import type { LabelCandidate } from './label-candidates';
import type { SceneLabel } from './scene-label';

const LABEL_GAP = spacing.xs;
const LEADER_LENGTH = spacing.lg;
/** The rows that a label tries, counted in label heights above its anchor. Negative rows lie below the anchor. */
const ROWS_BY_KIND: Record<SceneLabel['kind'], number[]> = {
  area: [0, -1],
  device: [0],
  pinned: [0, -1, 1, -2, 2, -3, 3],
};
const BELOW_FIRST_ROWS = [-1, 0];

export interface LabelPosition extends ScreenRect {
  id: string;
  tag: string;
  /** From the top left corner to the point that the label marks. */
  anchorOffset: ScreenPoint;
}

function containsScreenPoint(rect: ScreenRect, { x, y }: ScreenPoint, verticalMargin = 0): boolean {
  const isWithinWidth = x >= rect.x && x <= rect.x + rect.width;
  return isWithinWidth && y >= rect.y - verticalMargin && y <= rect.y + rect.height + verticalMargin;
}

function areOverlapping(a: ScreenRect, b: ScreenRect): boolean {
  const overlapsHorizontally = a.x < b.x + b.width + LABEL_GAP && b.x < a.x + a.width + LABEL_GAP;
  return overlapsHorizontally && a.y < b.y + b.height + LABEL_GAP && b.y < a.y + a.height + LABEL_GAP;
}

/** Returns a position inside `area` and clear of `occupiedRects`, if there is one. */
export function findLabelPosition(
  { label, anchor: worldAnchor, width, height }: LabelCandidate,
  projection: Projection,
  area: ScreenRect,
  occupiedRects: readonly ScreenRect[],
): LabelPosition | undefined {
  const anchor = projectPoint(projection, worldAnchor);
  const minX = area.x + LABEL_GAP;
  const maxX = area.x + area.width - width - LABEL_GAP;
  if (anchor.depth <= 0 || maxX < minX || !containsScreenPoint(area, anchor)) return undefined;

  const centeredX = Math.round(anchor.x - width / 2);
  const x = clamp(centeredX, minX, maxX);
  for (const row of label.prefersBelow ? BELOW_FIRST_ROWS : ROWS_BY_KIND[label.kind]) {
    const leaderOffset = row < 0 ? LEADER_LENGTH : LABEL_GAP - LEADER_LENGTH;
    const y = Math.round(anchor.y) + leaderOffset - (row + 1) * (height + LABEL_GAP);
    const anchorOffset = { x: centeredX + width / 2 - x, y: Math.round(anchor.y) - y };
    const position = { id: label.id, tag: label.tag, anchorOffset, x, y, width, height };
    const isInside = y >= area.y && y + height <= area.y + area.height;
    if (isInside && !occupiedRects.some((rect) => areOverlapping(position, rect))) return position;
  }
  return undefined;
}

/** Positions `candidates` in order, omitting each that finds no room. */
export function positionLabels(
  candidates: readonly LabelCandidate[],
  { pose, viewport }: CameraView,
  area: ScreenRect,
): LabelPosition[] {
  const projection = createProjection(pose, viewport);
  const positions: LabelPosition[] = [];
  for (const candidate of candidates) {
    const position = findLabelPosition(candidate, projection, area, positions);
    if (position) positions.push(position);
  }
  return positions;
}

/** Returns the label under `point`, else one whose full-size touch target contains it. */
export function findLabelAtPoint(positions: readonly LabelPosition[], point: ScreenPoint): LabelPosition | undefined {
  return (
    positions.find((position) => containsScreenPoint(position, point)) ??
    positions.find((position) => containsScreenPoint(position, point, (sizes.touchTarget - position.height) / 2))
  );
}
