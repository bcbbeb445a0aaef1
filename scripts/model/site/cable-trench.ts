import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getConsecutivePairs, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { DECAL_LIFT, FaceBuilder } from '../parts/face-builder';
import type { Prototype } from '../placement';
import { CROSS_ROAD } from '../site-plan';
import { addBollard } from './bollard';
import { addControlCables } from './control-cables';
import { ACCESS_ROAD, type PlanPoint } from './site-layout';
import { TRENCH_X, TRENCH_Z, trenchPaths } from './trench-routes';

const COVER = { width: 0.96, length: 1, thickness: 0.08 };
const FRAME = { bottomY: -0.45, radius: 0.035 };

/** Adds a straight run of covers along X, on the U-shaped frames of the channel. */
function addStraightRun(builder: ShapeBuilder, length: number): void {
  const covers = builder.withPart({ layer: 'structure' });
  const top = new FaceBuilder(covers.withTransform([0, 0, 0], [-90, 0, 0]), DECAL_LIFT.outdoor).addBlock({
    size: [length, COVER.width, COVER.thickness],
    material: materials.concrete,
  });
  const halfWidth = COVER.width / 2;
  const jointXs = getSpacedValues(-length / 2, length / 2, Math.round(length / COVER.length) + 1);
  for (const x of jointXs) {
    top.builder.addRibbon({
      points: SIDES.map((side) => [x, side * halfWidth, 0.004]),
      radius: 0.012,
      material: materials.black,
    });
  }
  if (!builder.isDetailed) return;

  for (const [minX, maxX] of getConsecutivePairs(jointXs)) {
    for (const side of SIDES) {
      top.addDecal({ center: [(minX + maxX) / 2, side * 0.33], size: [0.14, 0.035], material: materials.black });
    }
  }
  const frameZ = halfWidth - FRAME.radius;
  for (const x of jointXs.filter((_, index) => index % 2 === 1)) {
    const points: Vector[] = [
      [x, 0, -frameZ],
      [x, FRAME.bottomY, -frameZ],
      [x, FRAME.bottomY, frameZ],
      [x, 0, frameZ],
    ];
    builder
      .withPart({ layer: 'underground' })
      .addRibbon({ points, radius: FRAME.radius, material: materials.concrete });
  }
}

/** A segment along Z covers the junction at each of its ends, and a segment along X stops short of it. */
function addSegment(builder: ShapeBuilder, [fromX, fromZ]: PlanPoint, [toX, toZ]: PlanPoint): void {
  const isAlongZ = fromX === toX;
  const length = Math.hypot(toX - fromX, toZ - fromZ) + (isAlongZ ? COVER.width : -COVER.width);
  addStraightRun(builder.withTransform([(fromX + toX) / 2, 0, (fromZ + toZ) / 2], [0, isAlongZ ? 90 : 0, 0]), length);
}

function addRoadCrossingMarkers(builder: ShapeBuilder): void {
  const markers = builder.withPart({ layer: 'structure' });
  const trenchOffset = COVER.width / 2 + 0.3;
  const shoulderWidth = 0.35;
  for (const [xSide, zSide] of CORNERS) {
    addBollard(
      markers,
      CROSS_ROAD.centerX + xSide * (CROSS_ROAD.width / 2 + shoulderWidth),
      TRENCH_Z.crossYard + zSide * trenchOffset,
    );
    addBollard(markers, TRENCH_X.lineBays + xSide * trenchOffset, zSide * (ACCESS_ROAD.width / 2 + shoulderWidth));
  }
}

/** The whole trench system, modeled in world coordinates. */
export const cableTrench: Prototype = {
  name: 'cable-trench',
  triangleBudget: { coarse: 1100, detailed: 3200 },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 28, elevationDeg: 17 },
      focusBounds: {
        min: [TRENCH_X.trunk - 0.6, FRAME.bottomY, TRENCH_Z.crossYard - 1.8],
        max: [TRENCH_X.trunk + 3, 0.2, TRENCH_Z.crossYard + 2.2],
      },
    },
  },
  addShapes(builder) {
    for (const [from, to] of trenchPaths.flatMap(getConsecutivePairs)) addSegment(builder, from, to);
    addRoadCrossingMarkers(builder);
    addControlCables(builder.withPart({ layer: 'underground' }));
  },
};
