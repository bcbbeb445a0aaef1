import { DOWN, LEFT, RIGHT, UP } from './geometry';
import { COLUMNS, ROWS } from './grid';
import {
  LABEL_SCALES,
  placeBreaker,
  placeBus,
  placeRelay,
  placeSwitches,
  placeSymbol,
  placeTieBreaker,
  routeWire,
  SWITCH_OFFSET,
  type Placement,
  type Schematic,
} from './placement';
import { symbolShapes } from './symbol-shapes';

const { trunk, tap, innerRelay, middleRelay, outerRelay, busRelay } = COLUMNS;

function placeTrunkBreaker(zone: string, y: number): Placement[] {
  return placeBreaker(zone, { x: trunk, y });
}

/** From the remote source to the 230 kV bus. The line zone uses the bus-side CTs, so that it includes the breaker. */
export function createLineBay(sectionNumber: number): Schematic {
  const zone = `L${sectionNumber}`;
  const [breaker, lineSideCt, busSideCt] = placeTrunkBreaker(zone, ROWS.lineBreaker);
  const relayY = busSideCt.position.y;
  const distance = placeRelay(`21-${zone}`, '21', { x: innerRelay, y: relayY });
  const reclosing = placeRelay(`21-${zone}`, '79', { x: middleRelay, y: lineSideCt.position.y });
  const synchronismCheck = placeRelay(`21-${zone}`, '25', { x: outerRelay, y: lineSideCt.position.y });
  const breakerFailure = placeRelay(`50BF-${zone}`, '50BF', { x: middleRelay, y: relayY });
  const lockout = placeRelay(`86BF-${zone}`, '86BF', { x: outerRelay, y: relayY });
  const ccvtPosition = { x: innerRelay, y: ROWS.lineVoltageTransformer };
  const ccvtSecondary = { x: innerRelay, y: ccvtPosition.y + symbolShapes.capacitorVoltageTransformer.box.right };

  return {
    placements: [
      placeSymbol(`SOURCE-${sectionNumber}`, 'source', { x: trunk, y: ROWS.source }),
      placeSymbol(`REMOTE-${zone}`, 'breaker', { x: trunk, y: ROWS.remoteBreaker }),
      placeSymbol(zone, 'line', { x: trunk, y: ROWS.line }),
      placeSymbol(`SA-${zone}`, 'arrester', { x: tap, y: ROWS.lineArrester }, { yAxis: RIGHT }),
      placeSymbol(`CCVT-${zone}`, 'capacitorVoltageTransformer', ccvtPosition, { yAxis: LEFT, labelDirection: LEFT }),
      placeSymbol(`LT-${zone}`, 'lineTrap', { x: trunk, y: ROWS.lineTrap }),
      placeSymbol(`57-${zone}`, 'groundingSwitch', { x: tap, y: ROWS.groundingSwitch }, { yAxis: RIGHT, xAxis: UP }),
      breaker,
      ...placeSwitches(zone, breaker, LABEL_SCALES.switch),
      lineSideCt,
      busSideCt,
      distance,
      reclosing,
      synchronismCheck,
      breakerFailure,
      lockout,
    ],
    wires: [
      routeWire('measurement', busSideCt, distance),
      routeWire('measurement', ccvtSecondary, distance),
      routeWire('measurement', distance, breakerFailure),
      routeWire('control', distance, reclosing),
      routeWire('control', synchronismCheck, reclosing),
      routeWire('control', breakerFailure, lockout),
    ],
  };
}

/** A 230 kV bus, with a differential zone that ends at the far-side CTs of its three breakers. */
export function createHighVoltageBus(sectionNumber: number, busLetter: string): Schematic {
  const busY = ROWS.highVoltageBus;
  const [, lineCt] = placeTrunkBreaker(`L${sectionNumber}`, ROWS.lineBreaker);
  const [, , transformerCt] = placeTrunkBreaker(`T${sectionNumber}`, ROWS.transformerBreaker);
  const [, , tieCt] = placeTieBreaker('BT', busY);
  // The two sections' tie circuits pass each other, so each has its own row.
  const relayY = busY + 14 + 6 * sectionNumber;
  const differential = { ...placeRelay(`87B-${busLetter}`, '87B', { x: busRelay, y: relayY }), labelDirection: LEFT };
  const lockout = placeRelay(`86B-${busLetter}`, '86B', { x: busRelay + 22, y: ROWS.transformerBreaker });

  return {
    placements: [
      placeBus(`BUS-${busLetter}`, busY),
      placeSymbol(
        `CCVT-${busLetter}`,
        'capacitorVoltageTransformer',
        { x: COLUMNS.serviceTransformer, y: busY + 18 },
        { labelDirection: DOWN },
      ),
      differential,
      lockout,
    ],
    wires: [
      routeWire('measurement', lineCt, differential, { x: busRelay, y: lineCt.position.y }),
      routeWire('measurement', transformerCt, differential, { x: busRelay, y: transformerCt.position.y }),
      routeWire('measurement', tieCt, differential, { x: tieCt.position.x, y: relayY }),
      routeWire('control', differential, lockout),
    ],
  };
}

export function createHighVoltageTie(): Schematic {
  const [breaker, busASideCt, busBSideCt] = placeTieBreaker('BT', ROWS.highVoltageBus);
  const relayY = ROWS.highVoltageBus - 36;
  const breakerFailure = placeRelay('50BF-BT', '50BF', { x: busASideCt.position.x, y: relayY });
  const lockout = placeRelay('86BF-BT', '86BF', { x: busBSideCt.position.x, y: relayY });
  return {
    placements: [
      breaker,
      ...placeSwitches('BT', breaker, LABEL_SCALES.minor),
      busASideCt,
      busBSideCt,
      breakerFailure,
      lockout,
    ],
    wires: [routeWire('measurement', busASideCt, breakerFailure), routeWire('control', breakerFailure, lockout)],
  };
}

/** From the 230 kV bus to the 34.5 kV bus. The differential zone includes both breakers. */
export function createTransformerBay(sectionNumber: number): Schematic {
  const zone = `T${sectionNumber}`;
  const mainZone = `M${sectionNumber}`;
  const [breaker, busSideCt, transformerSideCt] = placeTrunkBreaker(zone, ROWS.transformerBreaker);
  const [mainBreaker, mainTransformerSideCt, mainBusSideCt] = placeTrunkBreaker(mainZone, ROWS.mainBreaker);
  const tankWall = { x: trunk - symbolShapes.transformer.box.right, y: ROWS.transformer - 10 };
  const breakerFailure = placeRelay(`50BF-${zone}`, '50BF', { x: innerRelay, y: busSideCt.position.y });
  const failureLockout = placeRelay(`86BF-${zone}`, '86BF', { x: innerRelay, y: transformerSideCt.position.y });
  const backup = placeRelay(`51-${zone}`, '51', { x: middleRelay, y: busSideCt.position.y });
  const differential = placeRelay(`87T-${zone}`, '87T', { x: middleRelay, y: ROWS.secondaryArrester });
  const buchholz = placeRelay(`63-${zone}`, '63', { x: outerRelay, y: tankWall.y });
  const lockout = placeRelay(`86T-${zone}`, '86T', { x: outerRelay, y: differential.position.y });
  const mainOvercurrent = placeRelay(`51-${mainZone}`, '51', { x: innerRelay, y: mainTransformerSideCt.position.y });

  return {
    placements: [
      placeSymbol(`89-${zone}A`, 'switch', { x: trunk, y: ROWS.transformerBreaker - SWITCH_OFFSET }),
      breaker,
      busSideCt,
      transformerSideCt,
      breakerFailure,
      failureLockout,
      placeSymbol(`SA-${zone}H`, 'arrester', { x: tap, y: ROWS.primaryArrester }, { yAxis: RIGHT }),
      placeSymbol(zone, 'transformer', { x: trunk, y: ROWS.transformer }),
      placeSymbol(`SA-${zone}X`, 'arrester', { x: tap, y: ROWS.secondaryArrester }, { yAxis: RIGHT }),
      differential,
      backup,
      buchholz,
      lockout,
      mainBreaker,
      ...placeSwitches(mainZone, mainBreaker, LABEL_SCALES.switch),
      mainTransformerSideCt,
      mainBusSideCt,
      mainOvercurrent,
    ],
    wires: [
      routeWire('measurement', busSideCt, breakerFailure),
      routeWire('measurement', breakerFailure, backup),
      routeWire('measurement', backup, differential),
      routeWire('measurement', mainBusSideCt, differential, { x: middleRelay, y: mainBusSideCt.position.y }),
      routeWire('measurement', mainTransformerSideCt, mainOvercurrent),
      routeWire('control', breakerFailure, failureLockout),
      routeWire('control', differential, lockout),
      routeWire('control', tankWall, buchholz),
      routeWire('control', buchholz, lockout),
    ],
  };
}
