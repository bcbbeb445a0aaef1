import type { Vector } from '@/utils/vector';

import type { Prototype } from '../placement';
import { addDeadEndInsulator, addStationPost, POST_LENGTH } from './insulators';
import { getPhasePoints, PHASE_ZS } from './phases';
import { addFrameRail, addTrussedFrame, FRAME_COLUMN_Z, FRAME_MEMBER_WIDTH } from './steel-frame';

const TOP_Y = 7.8;
const STANDOFF_Y = 5.1;
const FACE_X = FRAME_MEMBER_WIDTH / 2;
/** From the base of a post to the axis of the conductor on its cap. */
const CONDUCTOR_STANDOFF = POST_LENGTH + 0.015;
const STRAIN_CLAMP = { x: 0.92, y: TOP_Y + 0.08 };
const NEUTRAL_ATTACHMENT: Vector = [FACE_X, 6.3, -FRAME_COLUMN_Z];

/** Dead-ends an overhead feeder toward +X. Each phase climbs its -X side on a standoff and crosses the beam on a post. */
export const takeOffFrame: Prototype = {
  name: 'take-off-frame',
  triangleBudget: { coarse: 240, detailed: 2400 },
  addShapes(builder) {
    addTrussedFrame(builder, TOP_Y);
    addFrameRail(builder, STANDOFF_Y);
    for (const z of PHASE_ZS) {
      addStationPost(builder, [-FACE_X, STANDOFF_Y, z], [-1, 0, 0]);
      addStationPost(builder, [0, TOP_Y, z]);
      addDeadEndInsulator(builder, [0, TOP_Y - FRAME_MEMBER_WIDTH / 2, z], [STRAIN_CLAMP.x, STRAIN_CLAMP.y, z]);
    }
  },
  terminals: {
    input: { slot: 'main', points: getPhasePoints(-FACE_X - CONDUCTOR_STANDOFF, STANDOFF_Y) },
    crossover: { slot: 'main', points: getPhasePoints(0, TOP_Y + CONDUCTOR_STANDOFF) },
    line: { slot: 'main', points: getPhasePoints(STRAIN_CLAMP.x, STRAIN_CLAMP.y) },
    neutral: { slot: 'main', points: [NEUTRAL_ATTACHMENT] },
  },
};
