import { createArchPath } from '../geometry/curves';
import { materials } from '../materials';
import type { Jumper, Run } from '../model-types';
import { createJumper, getTerminal } from '../parts/jumper';
import { getTerminalPoints, toWorldPoints, type Placement, type PlacementTransform } from '../placement';
import { BREAKER_POLE_PATHS } from './breaker-poles';
import { circuitBreaker } from './circuit-breaker';
import { disconnectSwitch } from './disconnect-switch';

/** Stranded conductor, for the lines and every flexible jumper. */
export const STRANDED_WIRE = { radius: 0.026, material: materials.wire };

export function placeSwitch(tag: string, transform: PlacementTransform): Placement {
  return { prototype: disconnectSwitch, ...transform, tags: { main: tag } };
}

/** `bayName` is the suffix that the breaker shares with its CTs and density monitor, such as "L1". */
export function placeBreaker(bayName: string, transform: PlacementTransform): Placement {
  const tags = { main: `52-${bayName}`, currentTransformers: `CT-${bayName}`, densityMonitor: `GDM-${bayName}` };
  return { prototype: circuitBreaker, ...transform, tags };
}

export function createSwitchRun(placement: Placement): Run {
  const outputs = getTerminalPoints(placement, 'output');
  const paths = getTerminalPoints(placement, 'input').map((input, phaseIndex) => [input, outputs[phaseIndex]]);
  return { tag: placement.tags.main, paths };
}

export function createBreakerRun(placement: Placement): Run {
  return { tag: placement.tags.main, paths: BREAKER_POLE_PATHS.map((path) => toWorldPoints(placement, path)) };
}

/** Joins a switch and a breaker, in either order. The jumper belongs to the switch. */
export function createSeriesJumper(from: Placement, to: Placement): Jumper {
  return createJumper({
    from: getTerminal(from, 'output'),
    to: getTerminal(to, 'input'),
    ownerTag: (from.prototype === disconnectSwitch ? from : to).tags.main,
    wire: STRANDED_WIRE,
    createPath: (start, end) => createArchPath(start, end, 0.4, 10),
  });
}
