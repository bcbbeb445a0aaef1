import { SphereGeometry } from 'three';

import type { Vector } from '@/utils/vector';

import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Prototype } from '../placement';
import { MAIN_BUS, MAIN_BUS_HEIGHT } from './layout';
import { PHASE_ZS } from './phases';

export const MAIN_BUS_RADIUS = 0.085;

const HALF_LENGTH = (MAIN_BUS.outerEndZ - MAIN_BUS.innerEndZ) / 2;
const CORONA_BALL_RADIUS = 0.125;

/** The three aluminum tubes of one bus section, along Z, with a corona ball on each end. */
export const busTubes: Prototype = {
  name: 'hv-bus-tubes',
  triangleBudget: { coarse: 10, detailed: 550 },
  addShapes(builder) {
    const material = materials.aluminum;
    for (const x of PHASE_ZS) {
      const [from, to] = SIDES.map((side): Vector => [x, MAIN_BUS_HEIGHT, side * HALF_LENGTH]);
      builder.addRod({ from, to, radius: MAIN_BUS_RADIUS, material });
      if (!builder.isDetailed) continue;
      for (const end of [from, to]) {
        builder.addGeometry(new SphereGeometry(CORONA_BALL_RADIUS, 8, 5).translate(...end), material);
      }
    }
  },
};
