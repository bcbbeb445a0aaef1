import { ShapeBuilder } from '../../geometry/shape-builder';
import { materials } from '../../materials';

// The main tank and the tap changer's compartment each have their own.

const BREATHER = { radiusToHeight: 0.2, capThickness: 0.06 };
const RELIEF_DEVICE = { neckHeight: 0.08, shoulderY: 0.19, topY: 0.24, indicatorHeight: 0.08 };

/** Adds a silica gel breather that hangs from the origin, at the detailed level only. */
export function addBreather(builder: ShapeBuilder, height: number): void {
  if (!builder.isDetailed) return;
  const radius = height * BREATHER.radiusToHeight;
  builder.addCylinder({ from: [0, -height, 0], to: [0, 0, 0], radius, isOpenEnded: true, material: materials.oil });
  for (const capY of [-height, 0]) {
    builder.addCylinder({
      from: [0, capY - BREATHER.capThickness / 2, 0],
      to: [0, capY + BREATHER.capThickness / 2, 0],
      radius: radius * 1.15,
      material: materials.aluminum,
    });
  }
}

/** Adds a spring-loaded pressure relief device that stands on the origin, with its yellow operation indicator. */
export function addPressureReliefDevice(builder: ShapeBuilder, radius: number): void {
  const { neckHeight, shoulderY, topY, indicatorHeight } = RELIEF_DEVICE;
  const neckRadius = radius * 0.7;
  builder.addLathe({
    profile: [
      [neckRadius, 0],
      [neckRadius, neckHeight],
      [radius, neckHeight],
      [radius, shoulderY],
      [radius * 0.6, topY],
      [0, topY],
    ],
    sideCount: 12,
    hasSharpEdges: true,
    material: materials.darkPaint,
  });
  builder.addRod({ from: [0, topY, 0], to: [0, topY + indicatorHeight, 0], radius: 0.022, material: materials.yellow });
}
