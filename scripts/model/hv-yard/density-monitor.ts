import type { Vector } from '@/utils/vector';

import type { ShapeBuilder } from '../geometry/shape-builder';
import { CORNERS } from '../geometry/spacing';
import { materials } from '../materials';
import { addBolt } from '../parts/bolts';
import { addDialGauge, type GaugeZone } from '../parts/dial-gauge';
import { addText } from '../parts/text';
import { addTubing } from './fittings';

/** Where the gas tubing from the tanks enters the manifold. */
export const DENSITY_MONITOR_INLET: Vector = [0.11, -0.16, 0.06];

const PLATE_SIZE: Vector = [0.44, 0.52, 0.02];
const GAUGE = { y: 0.08, radius: 0.125, backZ: 0.07 };
/** Lockout, alarm and normal density. */
const DENSITY_ZONES: GaugeZone[] = [
  { from: 0, to: 0.42, material: materials.red },
  { from: 0.42, to: 0.56, material: materials.yellow },
  { from: 0.56, to: 1, material: materials.green },
];

const { aluminum, black, brass } = materials;

/** Adds the valve block, with its isolating valve and capped fill port. */
function addManifold(builder: ShapeBuilder): void {
  const [inletX, y, z] = DENSITY_MONITOR_INLET;
  const manifold = builder.withTransform([0, y, z]);
  manifold.addBox({ center: [0, 0, 0], size: [0.13, 0.07, 0.08], material: aluminum });
  manifold.addRod({ from: [0, 0, 0], to: [0, GAUGE.y - y, 0], radius: 0.013, material: brass });
  manifold.addRod({ from: [0, 0.05, 0], to: [0, 0.085, 0], radius: 0.026, material: brass });
  manifold.addRod({ from: [-inletX, 0, 0], to: [inletX, 0, 0], radius: 0.021, material: brass });
  manifold.addRod({ from: [-inletX - 0.04, 0, 0], to: [-inletX, 0, 0], radius: 0.032, material: aluminum });
  manifold.addBox({ center: [0.02, 0, 0.052], size: [0.09, 0.02, 0.024], material: materials.red });
}

/** Adds an SF6 density monitor that faces +Z, with the origin on the wall that carries it. */
export function addDensityMonitor(builder: ShapeBuilder): void {
  const [plateWidth, plateHeight, plateDepth] = PLATE_SIZE;
  builder.addBox({ center: [0, 0, plateDepth / 2], size: PLATE_SIZE, material: materials.darkPaint });
  addDialGauge(builder, {
    center: [0, GAUGE.y, GAUGE.backZ],
    radius: GAUGE.radius,
    reading: 0.72,
    zones: DENSITY_ZONES,
  });
  if (!builder.isDetailed) return;

  builder.addCylinder({
    from: [0, GAUGE.y, plateDepth],
    to: [0, GAUGE.y, GAUGE.backZ + 0.03],
    radius: GAUGE.radius + 0.006,
    sideCount: 20,
    material: aluminum,
  });
  addText(builder, { text: 'SF6', center: [0, GAUGE.y - 0.07, GAUGE.backZ + 0.056], height: 0.026, material: black });
  const contactBoxCenter: Vector = [-0.165, GAUGE.y, 0.055];
  builder.addBox({ center: contactBoxCenter, size: [0.075, 0.1, 0.07], material: black });
  addTubing(builder, {
    points: [contactBoxCenter, [-0.27, GAUGE.y, 0.055], [-0.27, -0.34, 0.055], [-0.27, -0.34, 0]],
    radius: 0.009,
    material: black,
  });
  addManifold(builder);
  const plateFace = builder.withTransform([0, 0, plateDepth], [90, 0, 0]);
  for (const [xSide, ySide] of CORNERS) {
    addBolt(plateFace, [xSide * (plateWidth / 2 - 0.03), 0, ySide * (plateHeight / 2 - 0.03)], 0.012);
  }
}
