import { addVectors, normalizeVector, scaleVector, type Vector } from '@/utils/vector';

import { createRevolvedGeometry, type Band } from '../geometry/revolve';
import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import { addSpokedRing } from './fittings';

export interface StrainString {
  attachment: Vector;
  /** Toward the conductor. Need not be normalized. */
  direction: Vector;
}

const LENGTH = 3.1;
const DISCS = { count: 14, radius: 0.16, firstY: 0.5, lastY: 2.5, capHeight: 0.09, ribHeight: 0.02 };
const LINKS: Rod = { from: [0, 0, 0], to: [0, DISCS.lastY, 0], radius: 0.03 };
const CLAMP: Rod = { from: LINKS.to, to: [0, LENGTH, 0], radius: 0.045 };
const CORONA_RING = { y: DISCS.lastY, hubY: DISCS.lastY + 0.25, radius: 0.28, tubeRadius: 0.022 };

/** Returns the outer end of the dead-end clamp, where the conductor and its jumper meet. */
export function getClampPoint({ attachment, direction }: StrainString): Vector {
  return addVectors(attachment, scaleVector(normalizeVector(direction), LENGTH));
}

function createDiscBands(discCount: number): Band[] {
  return getSpacedValues(DISCS.firstY, DISCS.lastY, discCount).flatMap((y): Band[] => [
    { start: [0, y - DISCS.capHeight], end: [DISCS.radius, y], endNormal: [1, -0.3] },
    { start: [DISCS.radius, y], end: [0, y + DISCS.ribHeight], startNormal: [1, 0.6] },
  ]);
}

/** The coarse level has half of the discs, and a ribbon that fills the gaps between them. */
function addDiscs(axial: ShapeBuilder): void {
  const points = [DISCS.firstY, DISCS.lastY].map((y): Vector => [0, y, 0]);
  const geometry = axial.isDetailed
    ? createRevolvedGeometry(createDiscBands(DISCS.count), 9)
    : createRevolvedGeometry(createDiscBands(DISCS.count / 2), 5);
  axial.addGeometry(geometry, materials.glass, { points, radius: DISCS.radius });
  if (!axial.isDetailed) axial.addRibbon({ points, radius: 0.13, material: materials.glass });
}

/** Adds a string of toughened glass discs with its links, corona ring and compression dead-end clamp. */
export function addStrainString(builder: ShapeBuilder, strainString: StrainString): void {
  const axial = builder.withAxis(strainString.attachment, getClampPoint(strainString));
  axial.addStraightRibbon({ ...LINKS, material: materials.fastener });
  axial.addStraightRibbon({ ...CLAMP, material: materials.aluminum });
  addDiscs(axial);
  if (builder.isDetailed) addSpokedRing(axial, CORONA_RING);
}
