import type { Vector } from '@/utils/vector';

import { FACING_UP } from '../geometry/rotations';
import { ShapeBuilder } from '../geometry/shape-builder';
import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { createOutdoorFace } from '../parts/face-builder';
import { addGroundPigtail } from '../parts/ground-pigtail';
import { addLadder } from '../parts/ladder';
import type { Prototype } from '../placement';
import { CABLE } from './cable-termination';
import { DUCT_Y, DUCT_ZS } from './duct-bank';

export const VAULT_HALF_LENGTH = 1.8;

const VAULT = { halfWidth: 1.1, floorY: -2.35, roofY: -0.3, cutawayY: DUCT_Y + 0.22, wallThickness: 0.16 };
const MANHOLE = { x: -1.1, z: -0.5, radius: 0.42, collarRadius: 0.58, collarTopY: 0.08, coverTopY: 0.11 };
const SPLICE = { halfLength: 0.5, radius: 0.1 };
const RACK_ARM = { x: SPLICE.halfLength + 0.22, rootZ: 0.1 - VAULT.halfWidth, tipZ: 0.6, radius: 0.03 };

/** Adds the floor and walls, cut away on the +X and +Z sides and at the roof to show the splices. */
function addVaultShell(vault: ShapeBuilder): void {
  const { halfWidth, floorY, roofY, cutawayY, wallThickness } = VAULT;
  const innerLength = 2 * (VAULT_HALF_LENGTH - wallThickness);
  const material = materials.concrete;
  const floorSize: Vector = [2 * VAULT_HALF_LENGTH, wallThickness, 2 * halfWidth];
  const rearWallSize: Vector = [innerLength, roofY - floorY, wallThickness];
  vault.addStandingBox({ base: [0, floorY - wallThickness, 0], size: floorSize, material });
  vault.addStandingBox({ base: [0, floorY, wallThickness / 2 - halfWidth], size: rearWallSize, material });
  for (const side of SIDES) {
    const endWallSize: Vector = [wallThickness, (side < 0 ? roofY : cutawayY) - floorY, 2 * halfWidth];
    vault.addStandingBox({
      base: [(side * (innerLength + wallThickness)) / 2, floorY, 0],
      size: endWallSize,
      material,
    });
  }
}

function addAccessLadder(vault: ShapeBuilder): void {
  const wallStandoff = 0.08;
  addLadder(vault.withTransform([MANHOLE.x, 0, VAULT.wallThickness + wallStandoff - VAULT.halfWidth]), {
    width: 0.4,
    bottomY: VAULT.floorY,
    topY: VAULT.roofY,
    rungYs: getSpacedValues(VAULT.floorY + 0.3, VAULT.roofY - 0.2, 6),
    railRadius: 0.018,
    material: materials.yellow,
  });
}

function addManhole(builder: ShapeBuilder): void {
  const { x, z, radius, collarRadius, collarTopY, coverTopY } = MANHOLE;
  const manhole = builder.withTransform([x, 0, z]);
  const collar = { radius: collarRadius, material: materials.concrete };
  manhole.withPart({ layer: 'underground' }).addCylinder({ from: [0, VAULT.roofY, 0], to: [0, -0.01, 0], ...collar });
  const surface = manhole.withPart({ layer: 'structure' });
  surface.addCylinder({ from: [0, 0, 0], to: [0, collarTopY, 0], ...collar });
  surface.addCylinder({ from: [0, collarTopY, 0], to: [0, coverTopY, 0], radius, material: materials.darkPaint });
  const cover = createOutdoorFace(surface.withTransform([0, coverTopY, 0], FACING_UP));
  cover.addText({ text: 'ELECTRIC', height: 0.09, material: materials.steel });
}

/** Adds one cable across the vault at Z = 0, with a molded splice whose shield is bonded to ground. */
function addSplicedCable(phase: ShapeBuilder): void {
  const { halfLength, radius } = SPLICE;
  const cableEndX = VAULT_HALF_LENGTH - 0.05;
  const shoulderDistance = halfLength * 0.6;
  phase.addRod({ from: [-cableEndX, DUCT_Y, 0], to: [cableEndX, DUCT_Y, 0], ...CABLE });
  phase.withAxis([0, DUCT_Y, 0], [1, DUCT_Y, 0]).addLathe({
    profile: [
      [CABLE.radius, -halfLength],
      [radius, -shoulderDistance],
      [radius, shoulderDistance],
      [CABLE.radius, halfLength],
    ],
    material: materials.darkPaint,
  });
  const [bondX, bondZ] = [halfLength + 0.1, 0.05];
  addGroundPigtail(phase, [
    [halfLength, DUCT_Y, 0],
    [bondX, DUCT_Y - 0.3, bondZ],
    [bondX, VAULT.floorY, bondZ],
  ]);
}

function addRackArms(vault: ShapeBuilder): void {
  const { rootZ, tipZ, radius } = RACK_ARM;
  const y = DUCT_Y - CABLE.radius - radius;
  for (const x of [-RACK_ARM.x, RACK_ARM.x]) {
    vault.addRod({ from: [x, y, rootZ], to: [x, y, tipZ], radius, material: materials.steel });
  }
}

/** A precast vault in cutaway, with three splices on rack arms, a ladder and a manhole. */
export const spliceVault: Prototype = {
  name: 'splice-vault',
  triangleBudget: { coarse: 300, detailed: 800 },
  addShapes(builder) {
    const vault = builder.withPart({ layer: 'underground' });
    addVaultShell(vault);
    addAccessLadder(vault);
    addManhole(builder);
    for (const z of DUCT_ZS) addSplicedCable(vault.withTransform([0, 0, z]));
    addRackArms(vault);
  },
};
