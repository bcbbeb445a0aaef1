import { FACING_UP } from '../geometry/rotations';
import { CORNERS, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { FaceBuilder } from '../parts/face-builder';
import { addNameplate } from '../parts/labels';
import type { Prototype } from '../placement';
import { BUILDING, CABLE_TRAY, LINEUP, PANEL } from './building-layout';
import { interiorMaterials } from './interior-materials';
import { addMimicBus } from './mimic-bus';

const floorCoating: Material = { color: '#3B4652', gloss: 0.3, finish: 'paint' };

const LINEUP_LENGTH = LINEUP.maxX - LINEUP.minX;
const LINEUP_CENTER_X = (LINEUP.minX + LINEUP.maxX) / 2;

export const floorSlab: Prototype = {
  name: 'floor-slab',
  triangleBudget: { coarse: 30, detailed: 30 },
  addShapes(builder) {
    const { length, width, floorY } = BUILDING;
    const grade = new FaceBuilder(builder.withPart({ layer: 'interior' }).withTransform([0, 0, 0], FACING_UP));
    const floor = grade.addBlock({ size: [length - 0.1, width - 0.1, floorY], material: floorCoating });
    const matWidth = 0.9;
    floor.addBlock({
      center: [LINEUP_CENTER_X, -(LINEUP.frontZ + 0.1 + matWidth / 2)],
      size: [LINEUP_LENGTH - 0.1, matWidth, 0.02],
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
    const halfWidth = CABLE_TRAY.width / 2;
    const material = materials.steel;
    for (const z of [-halfWidth, halfWidth]) {
      tray.addBox({ center: [LINEUP_CENTER_X, 0.03, z], size: [LINEUP_LENGTH, 0.08, 0.02], material });
      for (const x of getSpacedValues(LINEUP.minX + 0.1, LINEUP.maxX - 0.1, 6)) {
        tray.addRibbon({
          points: [
            [x, PANEL.height - CABLE_TRAY.y, z],
            [x, 0, z],
          ],
          radius: 0.018,
          material,
        });
      }
    }
    for (const x of getSpacedValues(LINEUP.minX + 0.1, LINEUP.maxX - 0.1, 31)) {
      tray.addRibbon({ points: SIDES.map((side) => [x, 0, side * halfWidth]), radius: 0.012, material });
    }
  },
};

/** The table on which technicians lay out schematics. */
export const printTable: Prototype = {
  name: 'print-table',
  triangleBudget: { coarse: 50, detailed: 250 },
  addShapes(builder) {
    const table = builder.withPart({ layer: 'interior' });
    const legHeight = 0.74;
    for (const [xSide, zSide] of CORNERS) {
      const leg = table.withTransform([xSide * 0.74, 0, zSide * 0.34]);
      leg.addRod({ from: [0, 0, 0], to: [0, legHeight, 0], radius: 0.022, material: materials.darkPaint });
    }
    const top = new FaceBuilder(table.withTransform([0, legHeight, 0], FACING_UP)).addBlock({
      size: [1.6, 0.8, 0.035],
      material: interiorMaterials.cabinet,
    });
    const sheet = top.addBlock({ center: [-0.2, 0], size: [0.86, 0.56, 0.012], material: materials.white });
    top.addBlock({ center: [0.52, 0.05], size: [0.26, 0.3, 0.06], material: materials.blue });
    if (!builder.isDetailed) return;
    const ink = interiorMaterials.relayBlue;
    addMimicBus(sheet, { size: [0.76, 0.46], lineWidth: 0.008, highVoltageMaterial: ink, mediumVoltageMaterial: ink });
  },
};

export const eyewashStation: Prototype = {
  name: 'eyewash-station',
  triangleBudget: { coarse: 60, detailed: 300 },
  addShapes(builder) {
    const station = builder.withPart({ layer: 'interior' });
    const bowlY = 0.88;
    station.addBox({ center: [0, 0.01, 0], size: [0.22, 0.02, 0.22], material: materials.green });
    station.addRod({ from: [0, 0, 0], to: [0, bowlY, 0], radius: 0.025, material: materials.green });
    station.withTransform([0, bowlY, 0]).addLathe({
      profile: [
        [0.03, 0],
        [0.14, 0.03],
        [0.17, 0.1],
        [0.15, 0.1],
        [0, 0.04],
      ],
      hasSharpEdges: true,
      material: materials.yellow,
    });
    if (!builder.isDetailed) return;
    for (const side of SIDES) {
      station.addRod({
        from: [side * 0.05, bowlY + 0.04, 0],
        to: [side * 0.04, bowlY + 0.13, 0],
        radius: 0.016,
        material: materials.green,
      });
    }
    const signZ = -0.19;
    station.addRibbon({
      points: [
        [0, 0.75, 0],
        [0, 0.85, signZ],
        [0, 1.25, signZ],
      ],
      radius: 0.012,
      material: materials.green,
    });
    const sign = new FaceBuilder(station).withOrigin([0, 1.25], signZ + 0.015);
    addNameplate(sign, { text: 'EYEWASH', center: [0, 0], textHeight: 0.05, background: materials.green });
  },
};
