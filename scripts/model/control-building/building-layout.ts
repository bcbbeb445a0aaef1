import type { ViewDirection } from '@/features/scene/scene-manifest';
import { addVectors, type Vector } from '@/utils/vector';

// Room coordinates have their origin at the center of the floor. The battery room is at the -X end. The panel lineup
// stands along the -Z wall of the relay room and faces +Z, the side from which the camera looks through the walls.

export const BUILDING_POSITION: Vector = [3.9, 0, 25.1];
export const BUILDING = { length: 12.4, width: 5.6, floorY: 0.36, eaveY: 3.7, ridgeY: 4.6 };
export const PARTITION_X = -3.35;

export const PANEL = { width: 0.6, height: 2.29, depth: 0.6 };
export const LINEUP = { minX: -3.22, maxX: 6.08, frontZ: -2 };

/** Runs above the lineup. `y` is its height above the floor. */
export const CABLE_TRAY = { y: 2.7, z: LINEUP.frontZ - PANEL.depth / 2, width: 0.5 };

/** Nearly square to a front that faces +Z, so that its lettering can be read. */
export const FRONT_VIEW_DIRECTION: ViewDirection = { azimuthDeg: 72, elevationDeg: 10 };

/** Returns the world position of a point on the floor. */
export function getFloorPosition(x: number, z: number): Vector {
  return addVectors(BUILDING_POSITION, [x, BUILDING.floorY, z]);
}
