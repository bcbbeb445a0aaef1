import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';

export function addBollard(builder: ShapeBuilder, x: number, z: number): void {
  builder.addRod({ from: [x, 0, z], to: [x, 1.05, z], radius: 0.075, material: materials.yellow });
}
