import type { ProfilePoint } from '../geometry/revolve';
import type { Box, Rod } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Prototype } from '../placement';

const RIDGE_MOUNT: Box = { center: [0, 0.1, 0], size: [0.16, 0.1, 0.16] };
const MAST: Rod = { from: RIDGE_MOUNT.center, to: [0, 0.9, 0], radius: 0.02 };
const RADOME_PROFILE: ProfilePoint[] = [
  [MAST.radius, 0],
  [0.075, 0.03],
  [0.07, 0.1],
  [0.04, 0.17],
  [0, 0.2],
];

/** A radome on a pipe mast, with its origin on the roof ridge. */
export const gpsAntenna: Prototype = {
  name: 'gps-antenna',
  triangleBudget: { coarse: 60, detailed: 150 },
  addShapes(builder) {
    builder.addBox({ ...RIDGE_MOUNT, material: materials.steel });
    builder.addRod({ ...MAST, material: materials.steel });
    builder.withTransform(MAST.to).addLathe({ profile: RADOME_PROFILE, material: materials.white });
  },
};
