import type { Vector } from '@/utils/vector';

import { createSagPath, joinPaths } from '../geometry/curves';
import { getConsecutivePairs } from '../geometry/spacing';
import type { Jumper, ViewHint } from '../model-types';
import { createJumper, getTerminal, type JumperEnd, type JumperOptions } from '../parts/jumper';
import { getTerminalPoints, mergeSections, type Placement, type StationSection } from '../placement';
import { SLAB } from '../site-plan';
import { createElbowPath, createReverseElbowPath, createTerminalRun, placeNeutralConductor, wires } from './conductors';
import { BAY_Z, FEEDER_EXIT_X, POLE_X } from './layout';
import { recloserPole } from './recloser-pole';
import { takeOffFrame } from './take-off-frame';
import { linePole, poleGuys } from './wood-pole';

/** World positions at which one structure holds the conductors. */
interface LineSupport {
  phases: readonly Vector[];
  neutral: Vector;
}

const SAG_RATIO = 0.025;
const SPAN_SEGMENT_COUNT = 6;
const SLAB_EDGE_DROP = 0.1;

function getLineSupport(placement: Placement, terminalName = 'line'): LineSupport {
  return { phases: getTerminalPoints(placement, terminalName), neutral: getTerminalPoints(placement, 'neutral')[0] };
}

/** Returns the supports of the last pole and of the cut end of the span that leaves the slab. */
function getExitSupports(lastPole: Placement): LineSupport[] {
  const support = getLineSupport(lastPole);
  const projectToEdge = ([, y, z]: Vector): Vector => [SLAB.maxX, y - SLAB_EDGE_DROP, z];
  return [support, { phases: support.phases.map(projectToEdge), neutral: projectToEdge(support.neutral) }];
}

function createSpans(points: readonly Vector[]): Vector[] {
  return joinPaths(
    getConsecutivePairs(points).map(([from, to]) =>
      createSagPath(from, to, (to[0] - from[0]) * SAG_RATIO, SPAN_SEGMENT_COUNT),
    ),
  );
}

/** Returns the phase run and the neutral over `supports`. Each phase starts with its entry of `leadInPaths`. */
function createLine(tag: string, supports: readonly LineSupport[], leadInPaths: readonly Vector[][]): StationSection {
  const paths = leadInPaths.map((leadIn, phaseIndex) =>
    joinPaths([leadIn, createSpans(supports.map(({ phases }) => phases[phaseIndex]))]),
  );
  return {
    placements: [placeNeutralConductor(tag, createSpans(supports.map(({ neutral }) => neutral)))],
    jumpers: [],
    runs: [{ tag, paths, wire: wires.line }],
  };
}

function placeLinePole(tag: string, x: number, z: number): Placement {
  return { prototype: linePole, position: [x, 0, z], tags: { main: tag } };
}

function createPoleTopHint({ position: [x, , z] }: Placement, azimuthDeg: number): ViewHint {
  return {
    direction: { azimuthDeg, elevationDeg: 16 },
    focusBounds: { min: [x - 2, 6.8, z - 1.6], max: [x + 2, 11, z + 1.6] },
  };
}

/** Returns a feeder from `source` up its take-off frame, over its first pole and on to `farSupports`. */
function createFeederExit(
  tag: 'F1' | 'F2' | 'F3',
  source: JumperEnd,
  farSupports: readonly LineSupport[],
): StationSection {
  const z = BAY_Z[tag];
  const frame: Placement = { prototype: takeOffFrame, position: [FEEDER_EXIT_X, 0, z], tags: { main: tag } };
  const pole = placeLinePole(tag, POLE_X.first, z);
  const riserPaths = createTerminalRun(frame, ['input', 'crossover', 'line']).paths.map(([input, crossover, line]) =>
    joinPaths([createElbowPath(input, crossover), createReverseElbowPath(crossover, line)]),
  );
  return mergeSections([
    {
      placements: [frame, pole, { ...pole, prototype: poleGuys }],
      jumpers: [
        createJumper({
          from: source,
          to: getTerminal(frame, 'input'),
          wire: wires.line,
          createPath: createReverseElbowPath,
        }),
      ],
      viewHintsByTag: { [tag]: createPoleTopHint(pole, 50) },
    },
    createLine(tag, [getLineSupport(frame), getLineSupport(pole), ...farSupports], riserPaths),
  ]);
}

/** Returns a feeder that runs from `source` to the edge of the slab. */
export function createOverheadFeeder(tag: 'F2' | 'F3', source: JumperEnd): StationSection {
  const lastPole = placeLinePole(tag, POLE_X.last, BAY_Z[tag]);
  return mergeSections([createFeederExit(tag, source, getExitSupports(lastPole)), { placements: [lastPole] }]);
}

/** Returns F1 from `source`, then REC-1, 89-REC1 and F1-LOAD to the edge of the slab. */
export function createRecloserFeeder(source: JumperEnd): StationSection {
  const tags = { main: 'REC-1', switch: '89-REC1', sourceLine: 'F1', loadLine: 'F1-LOAD' } as const;
  const recloser: Placement = { prototype: recloserPole, position: [POLE_X.recloser, 0, BAY_Z.F1], tags };
  const lastPole = placeLinePole(tags.loadLine, POLE_X.last, BAY_Z.F1);
  const loadSupport = getLineSupport(recloser, 'loadLine');

  function joinTerminals(fromName: string, toName: string, createPath: JumperOptions['createPath']): Jumper {
    return createJumper({
      from: getTerminal(recloser, fromName),
      to: getTerminal(recloser, toName),
      wire: wires.line,
      createPath,
    });
  }

  return mergeSections([
    createFeederExit(tags.sourceLine, source, [getLineSupport(recloser, 'sourceLine')]),
    {
      placements: [recloser, lastPole],
      jumpers: [
        joinTerminals('sourceLine', 'recloserInput', createElbowPath),
        joinTerminals('recloserOutput', 'switchInput', createElbowPath),
        joinTerminals('switchOutput', 'loadLine', createReverseElbowPath),
      ],
      runs: [
        createTerminalRun(recloser, ['recloserInput', 'interrupter', 'recloserOutput']),
        createTerminalRun(recloser, ['switchInput', 'switchOutput']),
      ],
      viewHintsByTag: { [tags.loadLine]: createPoleTopHint(lastPole, 20) },
    },
    createLine(
      tags.loadLine,
      [loadSupport, ...getExitSupports(lastPole)],
      loadSupport.phases.map((point) => [point]),
    ),
  ]);
}
