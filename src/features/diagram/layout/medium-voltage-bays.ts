import { DOWN, UP } from './geometry';
import { COLUMNS, ROWS } from './grid';
import {
  LABEL_SCALES,
  mergeSchematics,
  placeBreaker,
  placeBus,
  placeRelay,
  placeSwitches,
  placeSymbol,
  placeTieBreaker,
  routeWire,
  type Placement,
  type Schematic,
} from './placement';
import { symbolShapes } from './symbol-shapes';

const BRANCH_RELAY_OFFSET = 19;

const { outerBranch, middleBranch, innerBranch } = COLUMNS;

interface BranchOptions {
  /** The symbols beyond the load-side switch. The first one sets the branch's column. */
  loads: Placement[];
  hasGroundElements?: boolean;
  hasReclosing?: boolean;
}

/** A breaker position on a 34.5 kV bus. Its relay uses the bus-side CTs, so that the zone includes the breaker. */
function createBranch(zone: string, { loads, hasGroundElements, hasReclosing }: BranchOptions): Schematic {
  const { x } = loads[0].position;
  const [breaker, busSideCt, loadSideCt] = placeBreaker(zone, { x, y: ROWS.branchBreaker });
  const relayX = x - BRANCH_RELAY_OFFSET;
  const phaseElements = placeRelay(`51-${zone}`, '50/51', { x: relayX, y: busSideCt.position.y });
  const placements = [
    breaker,
    ...placeSwitches(zone, breaker, LABEL_SCALES.minor),
    busSideCt,
    loadSideCt,
    phaseElements,
  ];
  const wires = [routeWire('measurement', busSideCt, phaseElements)];

  if (hasGroundElements) {
    const groundElements = placeRelay(`51-${zone}`, '50N/51N', { x: relayX, y: loadSideCt.position.y });
    placements.push(groundElements);
    wires.push(routeWire('measurement', phaseElements, groundElements));
  }
  if (hasReclosing) {
    const reclosing = placeRelay(`51-${zone}`, '79', { x: relayX, y: busSideCt.position.y - 21 });
    placements.push(reclosing);
    wires.push(routeWire('control', phaseElements, reclosing));
  }
  return { placements: [...placements, ...loads], wires };
}

function placeFeederEnd(tag: string, x: number): Placement {
  return placeSymbol(tag, 'feeder', { x, y: ROWS.feederEnd }, { labelDirection: DOWN });
}

export function createOverheadBranch(zone: string): Schematic {
  return createBranch(zone, {
    loads: [placeFeederEnd(zone, innerBranch)],
    hasGroundElements: true,
    hasReclosing: true,
  });
}

export function createRecloserBranch(): Schematic {
  const loads = [
    placeSymbol('F1', 'line', { x: middleBranch, y: ROWS.overheadSection }),
    placeSymbol('REC-1', 'recloser', { x: middleBranch, y: ROWS.recloser }, { captionLines: ['R'] }),
    placeSymbol('89-REC1', 'switch', { x: middleBranch, y: ROWS.loadSwitch }, { minLabelScale: LABEL_SCALES.tap }),
    placeFeederEnd('F1-LOAD', middleBranch),
  ];
  return createBranch('F1', { loads, hasGroundElements: true, hasReclosing: true });
}

export function createCableBranch(): Schematic {
  const loads = [
    placeSymbol('F4', 'cable', { x: middleBranch, y: ROWS.branchLoad }),
    placeSymbol('89-F4C', 'farEndSwitch', { x: middleBranch, y: ROWS.loadSwitch }, { minLabelScale: LABEL_SCALES.tap }),
  ];
  return createBranch('F4', { loads, hasGroundElements: true });
}

export function createCapacitorBranch(): Schematic {
  const y = ROWS.loadSwitch;
  const loads = [
    placeSymbol('CAP-1', 'capacitor', { x: outerBranch, y: ROWS.branchLoad }),
    placeSymbol('VT-C1', 'neutralVoltageTransformer', { x: outerBranch, y }),
  ];
  const secondary = { x: outerBranch + symbolShapes.neutralVoltageTransformer.box.left, y };
  const neutralOvervoltage = placeRelay('51-C1', '59N', { x: secondary.x - 12, y });
  return mergeSchematics([
    createBranch('C1', { loads }),
    { placements: [neutralOvervoltage], wires: [routeWire('measurement', secondary, neutralOvervoltage)] },
  ]);
}

export function createReactorBranch(): Schematic {
  const reactor = placeSymbol('RX-1', 'reactor', { x: outerBranch, y: ROWS.branchLoad }, { labelDirection: DOWN });
  return createBranch('R1', { loads: [reactor] });
}

export function createMediumVoltageBus(sectionNumber: number): Schematic {
  const tapOptions = { yAxis: UP, labelDirection: UP };
  const y = ROWS.busTap;
  return {
    placements: [
      placeBus(`BUS-${sectionNumber}`, ROWS.mediumVoltageBus),
      placeSymbol(`SST-${sectionNumber}`, 'serviceTransformer', { x: COLUMNS.serviceTransformer, y }, tapOptions),
      placeSymbol(`VT-${sectionNumber}`, 'busVoltageTransformer', { x: COLUMNS.busVoltageTransformer, y }, tapOptions),
    ],
    wires: [],
  };
}

export function createMediumVoltageTie(): Schematic {
  const [breaker, bus1SideCt, bus2SideCt] = placeTieBreaker('MT', ROWS.mediumVoltageBus);
  const overcurrent = placeRelay('51-MT', '51', { x: bus1SideCt.position.x, y: ROWS.mediumVoltageBus + 24 });
  return {
    placements: [breaker, ...placeSwitches('MT', breaker, LABEL_SCALES.minor), bus1SideCt, bus2SideCt, overcurrent],
    wires: [routeWire('measurement', bus1SideCt, overcurrent)],
  };
}
