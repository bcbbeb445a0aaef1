import type { Vector } from '@/utils/vector';

import { AXIS_ALONG_Z } from '../geometry/rotations';
import type { Box, Rod, ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addBoltRectangle } from '../parts/bolts';
import { addDialGauge, type GaugeZone } from '../parts/dial-gauge';
import { addText } from '../parts/text';
import { addTubing } from './fittings';

/** Where the gas tubing from the tanks enters the manifold. */
export const DENSITY_MONITOR_INLET: Vector = [0.11, -0.16, 0.06];

const PLATE = { width: 0.44, height: 0.52, thickness: 0.02, boltInset: 0.03 };
const GAUGE = { y: 0.08, radius: 0.125, backZ: 0.07, legendZ: 0.126 };
const CONTACT_BOX: Box = { center: [-0.165, GAUGE.y, 0.055], size: [0.075, 0.1, 0.07] };
/** Where the cable of the alarm and lockout contacts passes through the wall. */
const CABLE_ENTRY = { x: -0.27, y: -0.34 };
/** Lockout, alarm and normal density. */
const DENSITY_ZONES: GaugeZone[] = [
  { from: 0, to: 0.42, material: materials.red },
  { from: 0.42, to: 0.56, material: materials.yellow },
  { from: 0.56, to: 1, material: materials.green },
];

const { aluminum, black, brass } = materials;

function addMountingPlate(builder: ShapeBuilder): void {
  const { width, height, thickness, boltInset } = PLATE;
  builder.addBox({ center: [0, 0, thickness / 2], size: [width, height, thickness], material: materials.darkPaint });
  addBoltRectangle(builder.withTransform([0, 0, thickness], AXIS_ALONG_Z), {
    halfX: width / 2 - boltInset,
    halfZ: height / 2 - boltInset,
    headRadius: 0.012,
  });
}

function addDensityGauge(builder: ShapeBuilder): void {
  const { y, radius, backZ, legendZ } = GAUGE;
  addDialGauge(builder, { center: [0, y, backZ], radius, reading: 0.72, zones: DENSITY_ZONES });
  if (!builder.isDetailed) return;
  const housing: Rod = { from: [0, y, PLATE.thickness], to: [0, y, backZ + 0.03], radius: radius + 0.006 };
  builder.addCylinder({ ...housing, sideCount: 20, material: aluminum });
  addText(builder, { text: 'SF6', center: [0, y - 0.07, legendZ], height: 0.026, material: black });
}

function addContactBox(builder: ShapeBuilder): void {
  const [, boxY, boxZ] = CONTACT_BOX.center;
  const { x, y } = CABLE_ENTRY;
  const cable: Vector[] = [CONTACT_BOX.center, [x, boxY, boxZ], [x, y, boxZ], [x, y, 0]];
  builder.addBox({ ...CONTACT_BOX, material: black });
  addTubing(builder, { points: cable, radius: 0.009, material: black });
}

function addManifold(builder: ShapeBuilder): void {
  const [inletX, y, z] = DENSITY_MONITOR_INLET;
  const valveBlockSize: Vector = [0.13, 0.07, 0.08];
  const gaugeStem: Rod = { from: [0, 0, 0], to: [0, GAUGE.y - y, 0], radius: 0.013 };
  const unionNut: Rod = { from: [0, 0.05, 0], to: [0, 0.085, 0], radius: 0.026 };
  const ports: Rod = { from: [-inletX, 0, 0], to: [inletX, 0, 0], radius: 0.021 };
  const fillCap: Rod = { from: [-inletX - 0.04, 0, 0], to: ports.from, radius: 0.032 };
  const valveHandle: Box = { center: [0.02, 0, 0.052], size: [0.09, 0.02, 0.024] };
  const manifold = builder.withTransform([0, y, z]);
  manifold.addBox({ size: valveBlockSize, material: aluminum });
  for (const fitting of [gaugeStem, unionNut, ports]) manifold.addRod({ ...fitting, material: brass });
  manifold.addRod({ ...fillCap, material: aluminum });
  manifold.addBox({ ...valveHandle, material: materials.red });
}

/** Adds an SF6 density monitor that faces +Z, with the origin on the wall that carries it. */
export function addDensityMonitor(builder: ShapeBuilder): void {
  addMountingPlate(builder);
  addDensityGauge(builder);
  if (!builder.isDetailed) return;
  addContactBox(builder);
  addManifold(builder);
}
