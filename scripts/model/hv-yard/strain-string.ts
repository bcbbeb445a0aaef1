import { addVectors, normalizeVector, scaleVector, type Vector } from '@/utils/vector';

import { createRevolvedGeometry, type Band } from '../geometry/revolve';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import { addSpokedRing } from './fittings';

export interface StrainString {
  attachment: Vector;
  /** Toward the conductor. Need not be normalized. */
  direction: Vector;
}

const LENGTH = 3.1;
const DISCS = { count: 14, radius: 0.16, firstY: 0.5, lastY: 2.5 };

/** Returns the outer end of the dead-end clamp, where the conductor and its jumper meet. */
export function getClampPoint({ attachment, direction }: StrainString): Vector {
  return addVectors(attachment, scaleVector(normalizeVector(direction), LENGTH));
}

function createDiscBands(discCount: number): Band[] {
  return getSpacedValues(DISCS.firstY, DISCS.lastY, discCount).flatMap((y): Band[] => [
    { start: [0, y - 0.09], end: [DISCS.radius, y], endNormal: [1, -0.3] },
    { start: [DISCS.radius, y], end: [0, y + 0.02], startNormal: [1, 0.6] },
  ]);
}

/** Adds a string of toughened glass discs with its links, corona ring and compression dead-end clamp. */
export function addStrainString(builder: ShapeBuilder, strainString: StrainString): void {
  const axial = builder.withAxis(strainString.attachment, getClampPoint(strainString));
  const discAxis: Vector[] = [
    [0, DISCS.firstY, 0],
    [0, DISCS.lastY, 0],
  ];
  const discs = builder.isDetailed
    ? createRevolvedGeometry(createDiscBands(DISCS.count), 9)
    : createRevolvedGeometry(createDiscBands(DISCS.count / 2), 5);
  axial.addGeometry(discs, materials.glass, { points: discAxis, radius: DISCS.radius });
  axial.addRibbon({
    points: [
      [0, 0, 0],
      [0, DISCS.lastY, 0],
    ],
    radius: 0.03,
    material: materials.fastener,
  });
  axial.addRibbon({
    points: [
      [0, DISCS.lastY, 0],
      [0, LENGTH, 0],
    ],
    radius: 0.045,
    material: materials.aluminum,
  });
  if (builder.isDetailed) {
    addSpokedRing(axial, { y: DISCS.lastY, hubY: DISCS.lastY + 0.25, radius: 0.28, tubeRadius: 0.022 });
  } else axial.addRibbon({ points: discAxis, radius: 0.13, material: materials.glass });
}
