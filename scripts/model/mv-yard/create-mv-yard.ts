import { getPointBounds } from '@/utils/bounds';
import { addVectors, type Vector } from '@/utils/vector';

import type { ViewHint } from '../model-types';
import { createJumper, getTerminal, type JumperEnd } from '../parts/jumper';
import { mergeSections, type Placement, type StationSection } from '../placement';
import { createBreakerBay, type BayName } from './breaker-bay';
import { createBusFeed, createBusTap, createMainBus, createSecondaryBus, getBusInnerEnd } from './bus';
import { createCapacitorBank } from './capacitor-bank';
import { createOffsetPath, wires } from './conductors';
import { createFuseTapPath, fusedDisconnect } from './fused-disconnect';
import { BUS, BUS_SECTIONS, ROW_X, type BusSection } from './layout';
import { createOverheadFeeder, createRecloserFeeder } from './overhead-feeder';
import { createShuntReactor } from './shunt-reactor';
import { padMountedTransformer, serviceCableRiser } from './station-service-transformer';
import { createUndergroundFeeder } from './underground-feeder';
import { busVoltageTransformers } from './voltage-transformer';

const [BUS_1, BUS_2] = BUS_SECTIONS;

interface Branch {
  name: BayName;
  bus: BusSection;
  row: keyof typeof ROW_X;
  /** Receives the outer terminal of the bay's load-side switch. */
  createLoad: (source: JumperEnd) => StationSection;
}

const BRANCHES: readonly Branch[] = [
  { name: 'F1', bus: BUS_1, row: 'feeder', createLoad: createRecloserFeeder },
  { name: 'F2', bus: BUS_1, row: 'feeder', createLoad: (source) => createOverheadFeeder('F2', source) },
  { name: 'C1', bus: BUS_1, row: 'feeder', createLoad: createCapacitorBank },
  { name: 'F3', bus: BUS_2, row: 'feeder', createLoad: (source) => createOverheadFeeder('F3', source) },
  { name: 'F4', bus: BUS_2, row: 'feeder', createLoad: createUndergroundFeeder },
  { name: 'R1', bus: BUS_2, row: 'transformer', createLoad: createShuntReactor },
];

/** Returns one bus section with the main bay and the secondary bus that supply it. */
function createSuppliedBus(bus: BusSection): StationSection {
  const bay = createBreakerBay(`M${bus.number}`, ROW_X.transformer);
  return mergeSections([
    createSecondaryBus(bus, bay.input),
    bay,
    { jumpers: [createBusFeed(bay.output, bus)] },
    createMainBus(bus),
  ]);
}

/** Returns the VTs and the station service transformer of one bus section, each behind its fused disconnect. */
function createFusedTaps(bus: BusSection): StationSection {
  const { number, vtStand, serviceFuses, serviceTransformer } = bus;
  const serviceTag = `SST-${number}`;
  const vtDisconnect: Placement = { prototype: fusedDisconnect, position: vtStand, tags: { main: `VT-${number}` } };
  const serviceDisconnect: Placement = {
    prototype: fusedDisconnect,
    position: serviceFuses,
    tags: { main: serviceTag },
  };
  const focusBounds = getPointBounds([
    addVectors(serviceTransformer, [-1.3, 0, -1.2]),
    addVectors(serviceTransformer, [1.3, 0, 1.2]),
    ...getTerminal(serviceDisconnect, 'input').points,
  ]);
  return {
    placements: [
      vtDisconnect,
      { ...vtDisconnect, prototype: busVoltageTransformers },
      serviceDisconnect,
      { ...serviceDisconnect, prototype: serviceCableRiser },
      { ...serviceDisconnect, prototype: padMountedTransformer, position: serviceTransformer },
    ],
    jumpers: [vtDisconnect, serviceDisconnect].map((disconnect) =>
      createBusTap(bus, getTerminal(disconnect, 'input'), createFuseTapPath),
    ),
    runs: [],
    viewHintsByTag: { [serviceTag]: { direction: { azimuthDeg: 52, elevationDeg: 16 }, focusBounds } },
  };
}

function createTieBay(): StationSection {
  const bay = createBreakerBay('MT', BUS.centerX, '-Z');
  const wire = wires.tubularBus;
  const createPath = (from: Vector, to: Vector): Vector[] => createOffsetPath(from, to, [0, 0, 1]);
  const jumpers = [
    createJumper({ from: getBusInnerEnd(BUS_1), to: bay.input, wire, createPath }),
    createJumper({ from: bay.output, to: getBusInnerEnd(BUS_2), ownerTag: bay.output.tag, wire, createPath }),
  ];
  // The prototypes' own hints rotate with the bay, onto its shaded side.
  const hint: ViewHint = { direction: { azimuthDeg: 28, elevationDeg: 20 } };
  const tags = bay.placements.flatMap((placement) => Object.values(placement.tags));
  return mergeSections([bay, { jumpers, viewHintsByTag: Object.fromEntries(tags.map((tag) => [tag, hint])) }]);
}

function createBranch({ name, bus, row, createLoad }: Branch): StationSection {
  const bay = createBreakerBay(name, ROW_X[row], row === 'feeder' ? '+X' : '-X');
  return mergeSections([bay, { jumpers: [createBusTap(bus, bay.input)] }, createLoad(bay.output)]);
}

/** Returns everything from the transformers' 34.5 kV bushings to the edge of the slab. */
export function createMvYard(): StationSection {
  return mergeSections([
    ...BUS_SECTIONS.map(createSuppliedBus),
    ...BUS_SECTIONS.map(createFusedTaps),
    createTieBay(),
    ...BRANCHES.map(createBranch),
  ]);
}
