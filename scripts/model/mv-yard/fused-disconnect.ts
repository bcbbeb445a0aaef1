import type { Vector } from '@/utils/vector';

import { createBezierPath } from '../geometry/curves';
import type { Rod, ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Prototype } from '../placement';
import { wires } from './conductors';
import { addHookstickMount, addPullRing, HOOKSTICK_CONTACT } from './hookstick-mount';
import { getPhasePoints } from './phases';
import { addFrameRail, addPortalFrame, FRAME_MEMBER_WIDTH } from './steel-frame';

const MOUNT_X = FRAME_MEMBER_WIDTH / 2;
const MOUNT_Y = 4.15;
const FUSE_X = MOUNT_X + HOOKSTICK_CONTACT.x;
const UPPER_CONTACT_Y = MOUNT_Y + HOOKSTICK_CONTACT.y;
const LOWER_CONTACT_Y = MOUNT_Y - HOOKSTICK_CONTACT.y;

function addPowerFuse(mount: ShapeBuilder): void {
  const { x, y } = HOOKSTICK_CONTACT;
  const tube: Rod = { from: [x, -y, 0], to: [x, y, 0], radius: 0.036 };
  const ferrule: Rod = { from: [x, y - 0.15, 0], to: tube.to, radius: 0.043 };
  addHookstickMount(mount);
  mount.addRod({ ...tube, material: materials.white });
  if (!mount.isDetailed) return;
  mount.addRod({ ...ferrule, material: materials.brass });
  addPullRing(mount);
}

/** Three power fuses on a portal frame, facing +X. The equipment that they protect shares the frame's position. */
export const fusedDisconnect: Prototype = {
  name: 'fused-disconnect',
  triangleBudget: { coarse: 320, detailed: 2000 },
  addShapes(builder) {
    addPortalFrame(builder, UPPER_CONTACT_Y + FRAME_MEMBER_WIDTH / 2);
    addFrameRail(builder, LOWER_CONTACT_Y);
    for (const position of getPhasePoints(MOUNT_X, MOUNT_Y)) addPowerFuse(builder.withTransform(position));
  },
  terminals: { input: { slot: 'main', points: getPhasePoints(FUSE_X, UPPER_CONTACT_Y) } },
};

/** Adds the lead from a fuse's lower contact to `terminal`, in the coordinates of the frame. */
export function addFuseLead(builder: ShapeBuilder, terminal: Vector): void {
  const [x, , z] = terminal;
  const points = createBezierPath([[FUSE_X, LOWER_CONTACT_Y, z], [x + 0.05, LOWER_CONTACT_Y, z], terminal], 4);
  builder.addRibbon({ points, ...wires.lead });
}

/** Returns a bus tap that drops below the other phases, clears the frame and reaches the fuse from above. */
export function createFuseTapPath(from: Vector, to: Vector): Vector[] {
  return createBezierPath([from, [from[0], to[1] - 0.1, from[2]], [to[0], to[1] + 1.15, to[2]], to], 10);
}
