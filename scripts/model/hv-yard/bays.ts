import type { Vector } from '@/utils/vector';

import { createArchPath, createBezierPath, createCubicPath, createSagPath, joinPaths } from '../geometry/curves';
import type { Jumper } from '../model-types';
import { createJumper, getTerminal } from '../parts/jumper';
import { mergeSections, toWorldPoints, type Placement, type StationSection } from '../placement';
import { TRANSFORMER_POSITIONS } from '../site-plan';
import { BUS_SUPPORT_CLAMP_POINTS, busSupport } from './bus-support';
import { LINE_BAY, MAIN_BUS, TIE_BAY, TRANSFORMER_BAY } from './layout';
import { createLineEntrance } from './line-entrance';
import { createBusTap, createDropPath, getBusPoints } from './main-bus';
import { oilPit } from './oil-containment';
import {
  createBreakerRun,
  createSeriesJumper,
  createSwitchRun,
  placeBreaker,
  placeSwitch,
  STRANDED_WIRE,
} from './switchgear';
import { powerTransformer } from './transformer/power-transformer';
import { YARD_HALVES, type YardHalf } from './yard-half';

const ROAD_SPAN = { sag: 0.25, segmentCount: 10 };
const TIE_DROP = { busEndInset: 0.1, bow: 0.4 };
/** The prototypes' own hints would turn with the tie bay to its shaded side. */
const TIE_BAY_VIEW_DIRECTION = { azimuthDeg: 18, elevationDeg: 20 };

/** Returns a breaker in series between its two isolating switches. */
function createBreakerPosition(inputSwitch: Placement, breaker: Placement, outputSwitch: Placement): StationSection {
  return {
    placements: [inputSwitch, breaker, outputSwitch],
    runs: [createSwitchRun(inputSwitch), createBreakerRun(breaker), createSwitchRun(outputSwitch)],
    jumpers: [createSeriesJumper(inputSwitch, breaker), createSeriesJumper(breaker, outputSwitch)],
  };
}

export function createLineBay(half: YardHalf): StationSection {
  const bayName = `L${half.number}`;
  const z = half.side * LINE_BAY.z;
  const lineSwitch = placeSwitch(`89-${bayName}A`, { position: [LINE_BAY.lineSwitchX, 0, z] });
  const breaker = placeBreaker(bayName, { position: [LINE_BAY.breakerX, 0, z] });
  const busSwitch = placeSwitch(`89-${bayName}B`, { position: [LINE_BAY.busSwitchX, 0, z] });
  return mergeSections([
    createLineEntrance(half, lineSwitch),
    createBreakerPosition(lineSwitch, breaker, busSwitch),
    createBusTap(half, busSwitch),
  ]);
}

export function createTieBay(): StationSection {
  const switchA = placeSwitch('89-BTA', { position: [MAIN_BUS.centerX, 0, TIE_BAY.switchZ], rotationDeg: 90 });
  const breaker = placeBreaker('BT', { position: [MAIN_BUS.centerX, 0, 0], rotationDeg: 90 });
  const switchB = placeSwitch('89-BTB', { position: [MAIN_BUS.centerX, 0, -TIE_BAY.switchZ], rotationDeg: 90 });
  const [busA, busB] = YARD_HALVES.map((half) => getBusPoints(half, MAIN_BUS.innerEndZ + TIE_DROP.busEndInset));
  const drops = [
    { from: busA, to: getTerminal(switchA, 'input'), ownerTag: switchA.tags.main },
    { from: getTerminal(switchB, 'output'), to: busB, ownerTag: switchB.tags.main },
  ].map((ends) =>
    createJumper({
      ...ends,
      wire: STRANDED_WIRE,
      createPath: (from, to) => createDropPath(from, to, Math.sign(from[2]) * TIE_DROP.bow),
    }),
  );
  const sunlitTags = [switchA.tags.main, breaker.tags.main, breaker.tags.currentTransformers, switchB.tags.main];
  const viewHintsByTag = Object.fromEntries(sunlitTags.map((tag) => [tag, { direction: TIE_BAY_VIEW_DIRECTION }]));
  return mergeSections([createBreakerPosition(switchA, breaker, switchB), { jumpers: drops, viewHintsByTag }]);
}

function placeTransformer(tag: 'T1' | 'T2'): Placement {
  return {
    prototype: powerTransformer,
    position: TRANSFORMER_POSITIONS[tag],
    tags: {
      main: tag,
      bushings: `BSH-${tag}`,
      tapChanger: `LTC-${tag}`,
      buchholzRelay: `63-${tag}`,
      dgaMonitor: `DGA-${tag}`,
      primaryArresters: `SA-${tag}H`,
      secondaryArresters: `SA-${tag}X`,
    },
  };
}

/** Returns the transformer's 230 kV leads, which rise from the breaker to a support and span the road from there. */
function createRoadSpan(breaker: Placement, transformer: Placement): Partial<StationSection> {
  const support: Placement = {
    prototype: busSupport,
    position: [TRANSFORMER_BAY.roadSupportX, 0, breaker.position[2]],
    tags: { main: transformer.tags.main },
  };
  const clamps = toWorldPoints(support, BUS_SUPPORT_CLAMP_POINTS);
  const { sag, segmentCount } = ROAD_SPAN;
  const leads = createJumper({
    from: getTerminal(breaker, 'output'),
    to: getTerminal(transformer, 'primary'),
    wire: STRANDED_WIRE,
    createPath(from, to, phaseIndex): Vector[] {
      const clamp = clamps[phaseIndex];
      return joinPaths([
        createCubicPath({ from, fromHandle: [0.3, 1.8, 0], to: clamp, toHandle: [-2, 0.1, 0], segmentCount }),
        createSagPath(clamp, to, sag, segmentCount),
      ]);
    },
  });
  return { placements: [support], jumpers: [leads] };
}

function createArresterLeads(transformer: Placement): Jumper[] {
  return [
    createJumper({
      from: getTerminal(transformer, 'primary'),
      to: getTerminal(transformer, 'primaryArresters'),
      wire: STRANDED_WIRE,
      createPath: (from, to) => createBezierPath([from, [to[0] + 0.1, from[1] - 0.1, to[2]], to]),
    }),
    createJumper({
      from: getTerminal(transformer, 'secondary'),
      to: getTerminal(transformer, 'secondaryArresters'),
      wire: { ...STRANDED_WIRE, radius: 0.014 },
      createPath: (from, to) => createArchPath(from, to, 0.08, 5),
    }),
  ];
}

export function createTransformerBay(half: YardHalf): StationSection {
  const tag = `T${half.number}` as const;
  const z = half.side * TRANSFORMER_BAY.z;
  const busSwitch = placeSwitch(`89-${tag}A`, { position: [TRANSFORMER_BAY.switchX, 0, z] });
  const breaker = placeBreaker(tag, { position: [TRANSFORMER_BAY.breakerX, 0, z] });
  const transformer = placeTransformer(tag);
  const pit: Placement = { prototype: oilPit, position: transformer.position, tags: { main: `PIT-${tag}` } };
  return mergeSections([
    createBusTap(half, busSwitch),
    {
      placements: [busSwitch, breaker, transformer, pit],
      runs: [createSwitchRun(busSwitch), createBreakerRun(breaker)],
      jumpers: [createSeriesJumper(busSwitch, breaker), ...createArresterLeads(transformer)],
    },
    createRoadSpan(breaker, transformer),
  ]);
}
