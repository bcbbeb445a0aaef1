import { addVectors, scaleVector, type Vector } from '@/utils/vector';

import { createArchPath } from '../geometry/curves';
import { getConsecutivePairs } from '../geometry/spacing';
import { createJumper, getTerminal, type JumperEnd } from '../parts/jumper';
import type { Placement, StationSection } from '../placement';
import { createTerminalRun, wires } from './conductors';
import { disconnectSwitch } from './disconnect-switch';
import { BAY_Z, SWITCH_OFFSET } from './layout';
import { vacuumBreaker } from './vacuum-breaker';

export type BayName = keyof typeof BAY_Z;

interface BreakerBay extends StationSection {
  /** Outer terminal of switch A. */
  input: JumperEnd;
  /** Outer terminal of switch B. */
  output: JumperEnd;
}

// A bay that flows toward -X swaps its terminals instead of rotating, so that its doors stay on the sunlit side.
const ORIENTATIONS = {
  '+X': { direction: [1, 0, 0], rotationDeg: 0, entry: 'input', exit: 'output' },
  '-X': { direction: [-1, 0, 0], rotationDeg: 0, entry: 'output', exit: 'input' },
  '-Z': { direction: [0, 0, -1], rotationDeg: 90, entry: 'input', exit: 'output' },
} as const;

const JUMPER_RISE = 0.2;

/** Returns switch A, the breaker with its CTs, and switch B, joined in the direction of `flow`. */
export function createBreakerBay(name: BayName, x: number, flow: keyof typeof ORIENTATIONS = '+X'): BreakerBay {
  const { direction, rotationDeg, entry, exit } = ORIENTATIONS[flow];
  const position: Vector = [x, 0, BAY_Z[name]];
  const breakerTag = `52-${name}`;

  function placeSwitch(suffix: string, offset: number): Placement {
    return {
      prototype: disconnectSwitch,
      position: addVectors(position, scaleVector(direction, offset)),
      rotationDeg,
      tags: { main: `89-${name}${suffix}` },
    };
  }

  const switchA = placeSwitch('A', -SWITCH_OFFSET);
  const switchB = placeSwitch('B', SWITCH_OFFSET);
  const breaker: Placement = {
    prototype: vacuumBreaker,
    position,
    rotationDeg,
    tags: { main: breakerTag, currentTransformer: `CT-${name}` },
  };

  return {
    placements: [switchA, breaker, switchB],
    jumpers: getConsecutivePairs([switchA, breaker, switchB]).map(([upstream, downstream]) =>
      createJumper({
        from: getTerminal(upstream, exit),
        to: getTerminal(downstream, entry),
        ownerTag: (upstream === breaker ? downstream : upstream).tags.main,
        wire: wires.jumper,
        createPath: (from, to) => createArchPath(from, to, JUMPER_RISE),
      }),
    ),
    runs: [
      createTerminalRun(switchA, [entry, exit]),
      createTerminalRun(breaker, [entry, `${entry}Root`, `${exit}Root`, exit]),
      createTerminalRun(switchB, [entry, exit]),
    ],
    input: getTerminal(switchA, entry),
    output: getTerminal(switchB, exit),
  };
}
