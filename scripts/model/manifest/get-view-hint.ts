import { getBoundsCorners, getPointBounds } from '@/utils/bounds';

import { transformPoint } from '../geometry/shape-builder';
import type { ViewHint } from '../model-types';
import { getPlacementMatrix, type Placement, type StationSection } from '../placement';

function transformHint({ direction, focusBounds, anchor }: ViewHint, placement: Placement): ViewHint {
  const matrix = getPlacementMatrix(placement);
  return {
    // A placement turns +X toward -Z, while azimuth turns +X toward +Z.
    direction: direction && { ...direction, azimuthDeg: direction.azimuthDeg - (placement.rotationDeg ?? 0) },
    anchor: anchor && transformPoint(anchor, matrix),
    focusBounds:
      focusBounds && getPointBounds(getBoundsCorners(focusBounds).map((corner) => transformPoint(corner, matrix))),
  };
}

/** Returns a device's hint in world coordinates: its first placement's, overridden field by field by the station's. */
export function getViewHint(station: StationSection, tag: string): ViewHint {
  const [prototypeHint] = station.placements.flatMap((placement) =>
    Object.entries(placement.prototype.viewHintsBySlot ?? {})
      .filter(([slot]) => placement.tags[slot] === tag)
      .map(([, hint]) => transformHint(hint, placement)),
  );
  return { ...prototypeHint, ...station.viewHintsByTag?.[tag] };
}
