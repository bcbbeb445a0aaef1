import type { Vector } from '@/utils/vector';

import type { ProfilePoint } from '../geometry/revolve';
import { FACING_UP } from '../geometry/rotations';
import { ShapeBuilder, type Rod } from '../geometry/shape-builder';
import { CORNERS, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { FaceBuilder, type FaceBlock } from '../parts/face-builder';
import { addNameplate } from '../parts/labels';
import type { Prototype } from '../placement';
import { BUILDING, CABLE_TRAY, LINEUP, PANEL } from './building-layout';
import { interiorMaterials } from './interior-materials';
import { addMimicBus } from './mimic-bus';

const floorCoating: Material = { color: '#3B4652', gloss: 0.3, finish: 'paint' };

const LINEUP_LENGTH = LINEUP.maxX - LINEUP.minX;
const LINEUP_CENTER_X = (LINEUP.minX + LINEUP.maxX) / 2;

const INSULATING_MAT = { width: 0.9, thickness: 0.02, clearance: 0.1 };
const TABLE = { length: 1.6, width: 0.8, topThickness: 0.035, legHeight: 0.74, legInset: 0.06 };
const EYEWASH = { bowlY: 0.88, signY: 1.25, signZ: -0.19 };
/** Up the outside, over the rim and down to the drain. */
const EYEWASH_BOWL_PROFILE: ProfilePoint[] = [
  [0.03, 0],
  [0.14, 0.03],
  [0.17, 0.1],
  [0.15, 0.1],
  [0, 0.04],
];

/** The floor, with an insulating mat in front of the lineup. */
export const floorSlab: Prototype = {
  name: 'floor-slab',
  triangleBudget: { coarse: 30, detailed: 30 },
  addShapes(builder) {
    const { length, width, floorY } = BUILDING;
    const grade = new FaceBuilder(builder.withPart({ layer: 'interior' }).withRotation(FACING_UP));
    const floor = grade.addBlock({ size: [length - 0.1, width - 0.1, floorY], material: floorCoating });
    const { width: matWidth, thickness, clearance } = INSULATING_MAT;
    floor.addBlock({
      center: [LINEUP_CENTER_X, -(LINEUP.frontZ + clearance + matWidth / 2)],
      size: [LINEUP_LENGTH - clearance, matWidth, thickness],
      material: interiorMaterials.charcoal,
    });
  },
};

/** A ladder tray on posts above the lineup, in room coordinates. */
export const cableTray: Prototype = {
  name: 'cable-tray',
  triangleBudget: { coarse: 120, detailed: 120 },
  addShapes(builder) {
    const tray = builder.withPart({ layer: 'interior' }).withTransform([0, CABLE_TRAY.y, CABLE_TRAY.z]);
    const railZs = SIDES.map((side) => (side * CABLE_TRAY.width) / 2);
    const [postXs, rungXs] = [6, 31].map((count) => getSpacedValues(LINEUP.minX + 0.1, LINEUP.maxX - 0.1, count));
    const panelTopY = PANEL.height - CABLE_TRAY.y;
    const material = materials.steel;
    for (const z of railZs) {
      tray.addBox({ center: [LINEUP_CENTER_X, 0.03, z], size: [LINEUP_LENGTH, 0.08, 0.02], material });
      for (const x of postXs) {
        tray.addStraightRibbon({ from: [x, panelTopY, z], to: [x, 0, z], radius: 0.018, material });
      }
    }
    for (const x of rungXs) tray.addRibbon({ points: railZs.map((z) => [x, 0, z]), radius: 0.012, material });
  },
};

/** The table on which technicians lay out schematics. */
export const printTable: Prototype = {
  name: 'print-table',
  triangleBudget: { coarse: 50, detailed: 250 },
  addShapes(builder) {
    const { length, width, topThickness, legHeight, legInset } = TABLE;
    const table = builder.withPart({ layer: 'interior' });
    for (const [xSide, zSide] of CORNERS) {
      const leg = table.withTransform([xSide * (length / 2 - legInset), 0, zSide * (width / 2 - legInset)]);
      leg.addRod({ from: [0, 0, 0], to: [0, legHeight, 0], radius: 0.022, material: materials.darkPaint });
    }
    const top = new FaceBuilder(table.withTransform([0, legHeight, 0], FACING_UP)).addBlock({
      size: [length, width, topThickness],
      material: interiorMaterials.cabinet,
    });
    const sheet = top.addBlock({ center: [-0.2, 0], size: [0.86, 0.56, 0.012], material: materials.white });
    const binder: FaceBlock = { center: [0.52, 0.05], size: [0.26, 0.3, 0.06] };
    top.addBlock({ ...binder, material: materials.blue });
    if (!builder.isDetailed) return;
    const ink = interiorMaterials.relayBlue;
    addMimicBus(sheet, { size: [0.76, 0.46], lineWidth: 0.008, highVoltageMaterial: ink, mediumVoltageMaterial: ink });
  },
};

function addEyewashBowl(bowl: ShapeBuilder): void {
  bowl.addLathe({ profile: EYEWASH_BOWL_PROFILE, hasSharpEdges: true, material: materials.yellow });
  if (!bowl.isDetailed) return;
  for (const side of SIDES) {
    const nozzle: Rod = { from: [side * 0.05, 0.04, 0], to: [side * 0.04, 0.13, 0], radius: 0.016 };
    bowl.addRod({ ...nozzle, material: materials.green });
  }
}

function addEyewashSign(station: ShapeBuilder): void {
  const { bowlY, signY, signZ } = EYEWASH;
  const bracket: Vector[] = [
    [0, bowlY - 0.13, 0],
    [0, bowlY - 0.03, signZ],
    [0, signY, signZ],
  ];
  station.addRibbon({ points: bracket, radius: 0.012, material: materials.green });
  const sign = new FaceBuilder(station).withOrigin([0, signY], signZ + 0.015);
  addNameplate(sign, { text: 'EYEWASH', textHeight: 0.05, background: materials.green });
}

export const eyewashStation: Prototype = {
  name: 'eyewash-station',
  triangleBudget: { coarse: 60, detailed: 300 },
  addShapes(builder) {
    const station = builder.withPart({ layer: 'interior' });
    const floorFlangeSize: Vector = [0.22, 0.02, 0.22];
    const standpipe: Rod = { from: [0, 0, 0], to: [0, EYEWASH.bowlY, 0], radius: 0.025 };
    station.addStandingBox({ size: floorFlangeSize, material: materials.green });
    station.addRod({ ...standpipe, material: materials.green });
    addEyewashBowl(station.withTransform(standpipe.to));
    if (builder.isDetailed) addEyewashSign(station);
  },
};
