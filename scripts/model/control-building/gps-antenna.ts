import { materials } from '../materials';
import type { Prototype } from '../placement';

const MAST_HEIGHT = 0.9;

/** A radome on a pipe mast, with its origin on the roof ridge. */
export const gpsAntenna: Prototype = {
  name: 'gps-antenna',
  triangleBudget: { coarse: 60, detailed: 150 },
  addShapes(builder) {
    builder.addBox({ center: [0, 0.1, 0], size: [0.16, 0.1, 0.16], material: materials.steel });
    builder.addRod({ from: [0, 0.1, 0], to: [0, MAST_HEIGHT, 0], radius: 0.02, material: materials.steel });
    builder.withTransform([0, MAST_HEIGHT, 0]).addLathe({
      profile: [
        [0.02, 0],
        [0.075, 0.03],
        [0.07, 0.1],
        [0.04, 0.17],
        [0, 0.2],
      ],
      material: materials.white,
    });
  },
};
