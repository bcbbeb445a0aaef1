import { FACING_UP } from '../geometry/rotations';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { getPhaseOffsets, getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { addGroundPigtail } from '../parts/footing';
import { addLadder } from '../parts/ladder';
import { addText } from '../parts/text';
import type { Prototype } from '../placement';
import { CABLE } from './cable-termination';

export const DUCT = { radius: 0.085, material: materials.polymer };
export const DUCT_Y = -1.35;
export const DUCT_ZS = getPhaseOffsets(0.42);
export const VAULT_HALF_LENGTH = 1.8;

const SPACER_PITCH = 2;
const VAULT = { halfWidth: 1.1, floorY: -2.35, roofY: -0.3, wallThickness: 0.16 };
const MANHOLE = { x: -1.1, z: -0.5, radius: 0.42 };
const SPLICE = { halfLength: 0.5, radius: 0.1 };

/** Adds three ducts on their spacers, along X. */
export function addDuctBank(builder: ShapeBuilder, startX: number, endX: number): void {
  for (const z of DUCT_ZS) {
    builder.addRibbon({
      points: [
        [startX, DUCT_Y, z],
        [endX, DUCT_Y, z],
      ],
      ...DUCT,
    });
  }
  const spacerCount = Math.round((endX - startX) / SPACER_PITCH);
  for (const x of getSpacedValues(startX + 0.6, endX - 0.9, spacerCount)) {
    builder.addBox({ center: [x, DUCT_Y, 0], size: [0.14, 0.34, 1.25], material: materials.concrete });
  }
}

/** Adds the floor and walls, cut away on the +X and +Z sides and at the roof to show the splices. */
function addVaultShell(vault: ShapeBuilder): void {
  const { halfWidth, floorY, roofY, wallThickness } = VAULT;
  const material = materials.concrete;
  const innerLength = 2 * (VAULT_HALF_LENGTH - wallThickness);
  vault.addBox({
    center: [0, floorY - wallThickness / 2, 0],
    size: [2 * VAULT_HALF_LENGTH, wallThickness, 2 * halfWidth],
    material,
  });
  vault.addBox({
    center: [0, (floorY + roofY) / 2, wallThickness / 2 - halfWidth],
    size: [innerLength, roofY - floorY, wallThickness],
    material,
  });
  for (const side of SIDES) {
    const topY = side < 0 ? roofY : DUCT_Y + 0.22;
    vault.addBox({
      center: [(side * (innerLength + wallThickness)) / 2, (floorY + topY) / 2, 0],
      size: [wallThickness, topY - floorY, 2 * halfWidth],
      material,
    });
  }
}

function addAccessLadder(vault: ShapeBuilder): void {
  addLadder(vault.withTransform([MANHOLE.x, 0, VAULT.wallThickness + 0.08 - VAULT.halfWidth]), {
    width: 0.4,
    bottomY: VAULT.floorY,
    topY: VAULT.roofY,
    rungYs: getSpacedValues(VAULT.floorY + 0.3, VAULT.roofY - 0.2, 6),
    railRadius: 0.018,
    material: materials.yellow,
  });
}

function addManhole(builder: ShapeBuilder): void {
  const manhole = builder.withTransform([MANHOLE.x, 0, MANHOLE.z]);
  const collar = { radius: MANHOLE.radius + 0.16, material: materials.concrete };
  manhole.withPart({ layer: 'underground' }).addCylinder({ from: [0, VAULT.roofY, 0], to: [0, -0.01, 0], ...collar });
  const surface = manhole.withPart({ layer: 'structure' });
  surface.addCylinder({ from: [0, 0, 0], to: [0, 0.08, 0], ...collar });
  surface.addCylinder({ from: [0, 0.08, 0], to: [0, 0.11, 0], radius: MANHOLE.radius, material: materials.darkPaint });
  addText(surface.withTransform([0, 0.116, 0], FACING_UP), {
    text: 'ELECTRIC',
    center: [0, 0, 0],
    height: 0.09,
    material: materials.steel,
  });
}

/** Adds one cable across the vault at Z = 0, with a molded splice whose shield is bonded to ground. */
function addSplicedCable(phase: ShapeBuilder): void {
  const { halfLength, radius } = SPLICE;
  phase.addRod({ from: [-VAULT_HALF_LENGTH + 0.05, DUCT_Y, 0], to: [VAULT_HALF_LENGTH - 0.05, DUCT_Y, 0], ...CABLE });
  phase.withAxis([0, DUCT_Y, 0], [1, DUCT_Y, 0]).addLathe({
    profile: [
      [CABLE.radius, -halfLength],
      [radius, -halfLength * 0.6],
      [radius, halfLength * 0.6],
      [CABLE.radius, halfLength],
    ],
    material: materials.darkPaint,
  });
  addGroundPigtail(phase, [
    [halfLength, DUCT_Y, 0],
    [halfLength + 0.1, DUCT_Y - 0.3, 0.05],
    [halfLength + 0.1, VAULT.floorY, 0.05],
  ]);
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
    for (const side of SIDES) {
      const [x, y] = [side * (SPLICE.halfLength + 0.22), DUCT_Y - CABLE.radius - 0.03];
      vault.addRod({ from: [x, y, -VAULT.halfWidth + 0.1], to: [x, y, 0.6], radius: 0.03, material: materials.steel });
    }
  },
};
