import type { Vector } from '@/utils/vector';

import { createArchPath, createBezierPath } from '../geometry/curves';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import { addInsulator } from '../parts/insulator';
import { createJumper, getTerminal, type JumperEnd } from '../parts/jumper';
import { addDangerLabel } from '../parts/labels';
import { toWorldPoints, type Placement, type Prototype, type StationSection } from '../placement';
import { SLAB } from '../site-plan';
import { addCableTermination, addConduitGuard, CABLE, TERMINATION } from './cable-termination';
import { wires } from './conductors';
import { addDuctBank, DUCT, DUCT_Y, DUCT_ZS } from './duct-bank';
import { BAY_Z, FEEDER_EXIT_X, SPLICE_VAULT_X } from './layout';
import { getPhasePoints, PHASE_ZS } from './phases';
import { spliceVault, VAULT_HALF_LENGTH } from './splice-vault';
import { addFrameRail, addPortalFrame, FRAME_COLUMN_Z, FRAME_MEMBER_WIDTH } from './steel-frame';

const FEEDER_TAG = 'F4';

const FRAME_TOP_Y = TERMINATION.bracketY + FRAME_MEMBER_WIDTH / 2;
const ARRESTER_TOP_Y = FRAME_TOP_Y + 0.72;
const GUARD = { topY: 1.85, radius: 0.085, strapY: 1.4 };
/** X at which the conduit sweeps have become horizontal. */
const SWEEP_END_X = 2.6;

/** Returns the conduit sweep of one phase, from grade to the start of the duct bank. */
function createSweepPath(phaseIndex: number): Vector[] {
  const [riserZ, ductZ] = [PHASE_ZS[phaseIndex], DUCT_ZS[phaseIndex]];
  const { x } = TERMINATION;
  return createBezierPath([
    [x, 0, riserZ],
    [x, DUCT_Y, riserZ],
    [x + 0.8, DUCT_Y, ductZ],
    [SWEEP_END_X, DUCT_Y, ductZ],
  ]);
}

/** Returns the lead from the riser arrester to the cable lug of the phase at `z`. */
function createLugLeadPath(z: number): Vector[] {
  return createArchPath([0, ARRESTER_TOP_Y, z], [TERMINATION.x, TERMINATION.lugY, z], 0.16, 6);
}

function addRiserArrester(phase: ShapeBuilder): void {
  addInsulator(phase, {
    from: [0, FRAME_TOP_Y, 0],
    to: [0, ARRESTER_TOP_Y, 0],
    radius: 0.1,
    shedCount: 9,
    material: materials.polymer,
  });
  phase.addRibbon({ points: createLugLeadPath(0), ...wires.jumper });
}

function addRiserPhase(phase: ShapeBuilder): void {
  const { x, bracketY } = TERMINATION;
  addRiserArrester(phase);
  addCableTermination(phase);
  phase.addRod({ from: [x, GUARD.topY, 0], to: [x, bracketY, 0], ...CABLE });
  addConduitGuard(phase.withTransform([x, 0, 0]), GUARD);
  if (!phase.isDetailed) return;
  phase.withPart({ layer: 'structure' }).addBeam({
    from: [0, GUARD.strapY, 0],
    to: [x + 0.1, GUARD.strapY, 0],
    width: 0.2,
    depth: 0.04,
    material: materials.fastener,
  });
}

/** The cable terminations with their arresters and conduit guards, and the ducts from there to the edge of the slab. */
const cableRiser: Prototype = {
  name: 'cable-riser',
  triangleBudget: { coarse: 650, detailed: 3200 },
  addShapes(builder) {
    addPortalFrame(builder, FRAME_TOP_Y);
    addFrameRail(builder, GUARD.strapY);
    addDangerLabel(builder.withPart({ layer: 'structure' }), [0, 1.8, FRAME_COLUMN_Z + FRAME_MEMBER_WIDTH / 2]);
    const underground = builder.withPart({ layer: 'underground' });
    PHASE_ZS.forEach((z, phaseIndex) => {
      addRiserPhase(builder.withTransform([0, 0, z]));
      underground.addRibbon({ points: createSweepPath(phaseIndex), ...DUCT });
    });
    const vaultX = SPLICE_VAULT_X - FEEDER_EXIT_X;
    addDuctBank(underground, SWEEP_END_X, vaultX - VAULT_HALF_LENGTH);
    addDuctBank(underground, vaultX + VAULT_HALF_LENGTH, SLAB.maxX - FEEDER_EXIT_X);
  },
  terminals: { input: { slot: 'main', points: getPhasePoints(0, ARRESTER_TOP_Y) } },
};

/** Returns F4 from `source` down its riser and through the splice vault to the edge of the slab. */
export function createUndergroundFeeder(source: JumperEnd): StationSection {
  const tags = { main: FEEDER_TAG };
  const riser: Placement = { prototype: cableRiser, position: [FEEDER_EXIT_X, 0, BAY_Z.F4], tags };
  const paths = PHASE_ZS.map((z, phaseIndex) => {
    const slabEdge: Vector = [SLAB.maxX - FEEDER_EXIT_X, DUCT_Y, DUCT_ZS[phaseIndex]];
    return toWorldPoints(riser, [...createLugLeadPath(z), ...createSweepPath(phaseIndex), slabEdge]);
  });
  return {
    placements: [riser, { prototype: spliceVault, position: [SPLICE_VAULT_X, 0, BAY_Z.F4], tags }],
    jumpers: [
      createJumper({
        from: source,
        to: getTerminal(riser, 'input'),
        wire: wires.jumper,
        createPath: (from, to) => createArchPath(from, to, 0.3),
      }),
    ],
    runs: [{ tag: FEEDER_TAG, paths }],
    viewHintsByTag: {
      [FEEDER_TAG]: {
        direction: { azimuthDeg: 50, elevationDeg: 24 },
        anchor: [SPLICE_VAULT_X, DUCT_Y, BAY_Z.F4],
        focusBounds: {
          min: [FEEDER_EXIT_X, DUCT_Y - 1, BAY_Z.F4 - 1.8],
          max: [SPLICE_VAULT_X + VAULT_HALF_LENGTH, TERMINATION.lugY, BAY_Z.F4 + 1.8],
        },
      },
    },
  };
}
