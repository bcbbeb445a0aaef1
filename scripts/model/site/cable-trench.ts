import type { Vector } from '@/utils/vector';

import { FACING_UP } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS, getConsecutivePairs, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { createOutdoorFace, DECAL_LIFT, type FaceSize } from '../parts/face-builder';
import type { Prototype } from '../placement';
import { CROSS_ROAD } from '../site-plan';
import { addBollard } from './bollard';
import { addControlCables } from './control-cables';
import { ACCESS_ROAD, type PlanPoint } from './site-layout';
import { TRENCH_X, TRENCH_Z, trenchPaths } from './trench-routes';

const channelConcrete: Material = { ...materials.concrete, color: '#5C6269' };

const COVER = { width: 0.96, length: 1, thickness: 0.08 };
const LIFTING_SLOT_SIZE: FaceSize = [0.04, 0.16];
const CHANNEL = { depth: 0.28, thickness: 0.08 };

type Segment = readonly [from: PlanPoint, to: PlanPoint];

/** A gap in one wall of a run, where another run joins it. */
interface Opening {
  x: number;
  side: number;
}

const segments: readonly Segment[] = trenchPaths.flatMap(getConsecutivePairs);

/** Adds a run of covers along X, with their joints and lifting slots. */
function addCovers(builder: ShapeBuilder, length: number): void {
  const covers = builder.withPart({ layer: 'structure' });
  const top = createOutdoorFace(covers.withRotation(FACING_UP)).addBlock({
    size: [length, COVER.width, COVER.thickness],
    material: materials.concrete,
  });
  const jointXs = getSpacedValues(-length / 2, length / 2, Math.round(length / COVER.length) + 1);
  for (const x of jointXs) {
    const points = SIDES.map((side): Vector => [x, (side * COVER.width) / 2, 0.004]);
    top.builder.addRibbon({ points, radius: 0.012, material: materials.black });
  }
  if (!builder.isDetailed) return;
  for (const [minX, maxX] of getConsecutivePairs(jointXs)) {
    top.addDecal({ center: [(minX + maxX) / 2, 0], size: LIFTING_SLOT_SIZE, material: materials.black });
  }
}

/** Adds the floor and walls of a run along X. The coarse level has none, because they would hide the cables. */
function addChannel(builder: ShapeBuilder, length: number, openings: readonly Opening[]): void {
  if (!builder.isDetailed) return;
  const channel = builder.withPart({ layer: 'underground' });
  const { depth, thickness } = CHANNEL;
  channel.addBox({
    center: [0, -depth - thickness / 2, 0],
    size: [length, thickness, COVER.width],
    material: channelConcrete,
  });
  const halfGap = COVER.width / 2 - thickness;
  for (const side of SIDES) {
    const openingXs = openings.filter((opening) => opening.side === side).map(({ x }) => x);
    const gapXs = [-length / 2 - halfGap, ...openingXs.sort((a, b) => a - b), length / 2 + halfGap];
    for (const [minX, maxX] of getConsecutivePairs(gapXs)) {
      channel.addBox({
        center: [(minX + maxX) / 2, -depth / 2 - DECAL_LIFT.outdoor, (side * (COVER.width - thickness)) / 2],
        size: [maxX - minX - 2 * halfGap, depth, thickness],
        material: channelConcrete,
      });
    }
  }
}

/** Returns the openings of the segment along Z that is centered on the given point, in the frame of its run. */
function findOpenings([centerX, centerZ]: PlanPoint): Opening[] {
  return segments
    .flatMap(([from, to]) => [
      { near: from, far: to },
      { near: to, far: from },
    ])
    .filter(({ near, far }) => near[0] === centerX && far[0] !== centerX)
    .map(({ near, far }) => ({ x: centerZ - near[1], side: Math.sign(far[0] - centerX) }));
}

/** A segment along Z includes its junctions, and a segment along X stops short of them. */
function addSegment(builder: ShapeBuilder, [[fromX, fromZ], [toX, toZ]]: Segment): void {
  const isAlongZ = fromX === toX;
  const length = Math.hypot(toX - fromX, toZ - fromZ) + (isAlongZ ? COVER.width : -COVER.width);
  const center: PlanPoint = [(fromX + toX) / 2, (fromZ + toZ) / 2];
  const run = builder.withTransform([center[0], 0, center[1]], [0, isAlongZ ? 90 : 0, 0]);
  addCovers(run, length);
  addChannel(run, length, isAlongZ ? findOpenings(center) : []);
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
      direction: { azimuthDeg: 20, elevationDeg: 40 },
      focusBounds: {
        min: [TRENCH_X.trunk - 0.6, -CHANNEL.depth, TRENCH_Z.crossYard - 1],
        max: [TRENCH_X.trunk + 2.2, 0.2, TRENCH_Z.crossYard + 2],
      },
    },
  },
  addShapes(builder) {
    for (const segment of segments) addSegment(builder, segment);
    addRoadCrossingMarkers(builder);
    addControlCables(builder.withPart({ layer: 'underground' }));
  },
};
