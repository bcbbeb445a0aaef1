import { remoteTerminalUnit, satelliteClock, stationNetwork } from './communication-faceplates';
import type { Faceplate } from './faceplate-parts';
import { faultRecorder, revenueMeter } from './monitoring-faceplates';
import {
  breakerFailureRelay,
  busDifferentialRelay,
  distanceRelay,
  lockoutRelay,
  overcurrentRelay,
  transformerDifferentialRelay,
} from './relay-faceplates';

// The readouts show one operating point: 9 MVA at a power factor of 0.95 on each feeder, with CAP-1 and RX-1 in
// service and 52-MT open.

/** Devices of one type, side by side. */
export interface PanelRow {
  faceplate: Faceplate;
  tags: readonly string[];
  readout?: string;
}

export interface PanelDefinition {
  title: string;
  /** From top to bottom. */
  rows: readonly PanelRow[];
}

function createOvercurrentRow(zone: string, currentA: number): PanelRow {
  return { faceplate: overcurrentRelay, tags: [`51-${zone}`], readout: `IA ${currentA} A\nIN 0 A` };
}

function createBreakerFailureRow(zone: string, currentA: number): PanelRow {
  return { faceplate: breakerFailureRelay, tags: [`50BF-${zone}`], readout: `IA ${currentA} A` };
}

function createLinePanel(lineNumber: number): PanelDefinition {
  const zone = `L${lineNumber}`;
  const currentA = 46;
  return {
    title: `LINE ${lineNumber}`,
    rows: [
      { faceplate: distanceRelay, tags: [`21-${zone}`], readout: `230.4 kV\nIA ${currentA} A\nPOTT IN` },
      createBreakerFailureRow(zone, currentA),
      { faceplate: lockoutRelay, tags: [`86BF-${zone}`] },
    ],
  };
}

function createBusPanel(zone: string): PanelDefinition {
  return {
    title: `BUS ${zone}`,
    rows: [
      { faceplate: busDifferentialRelay, tags: [`87B-${zone}`], readout: '230.4 kV\nDIFF 0 A' },
      { faceplate: lockoutRelay, tags: [`86B-${zone}`] },
    ],
  };
}

function createTransformerPanel(zone: string, currentA: number): PanelDefinition {
  const baseCurrentA = 90.4;
  const restraintPerUnit = (currentA / baseCurrentA).toFixed(2);
  return {
    title: `XFMR ${zone}`,
    rows: [
      { faceplate: transformerDifferentialRelay, tags: [`87T-${zone}`], readout: `IOP 0.01\nIRT ${restraintPerUnit}` },
      createOvercurrentRow(zone, currentA),
      createBreakerFailureRow(zone, currentA),
      { faceplate: lockoutRelay, tags: [`86T-${zone}`, `86BF-${zone}`] },
    ],
  };
}

/** The 230 kV zones, to the left of the control panel. */
export const leftPanels: readonly PanelDefinition[] = [
  createLinePanel(1),
  createLinePanel(2),
  createBusPanel('A'),
  { title: 'BUS TIE', rows: [createBreakerFailureRow('BT', 27), { faceplate: lockoutRelay, tags: ['86BF-BT'] }] },
  createBusPanel('B'),
  createTransformerPanel('T1', 45),
  createTransformerPanel('T2', 58),
];

/** The 34.5 kV zones, metering and communications, to the right of the control panel. */
export const rightPanels: readonly PanelDefinition[] = [
  {
    title: 'MAINS',
    rows: [createOvercurrentRow('M1', 299), createOvercurrentRow('MT', 0), createOvercurrentRow('M2', 387)],
  },
  {
    title: 'BUS 1',
    rows: [createOvercurrentRow('F1', 151), createOvercurrentRow('F2', 151), createOvercurrentRow('C1', 181)],
  },
  {
    title: 'BUS 2',
    rows: [createOvercurrentRow('F3', 151), createOvercurrentRow('F4', 151), createOvercurrentRow('R1', 167)],
  },
  {
    title: 'METERING',
    rows: [
      { faceplate: revenueMeter, tags: ['MTR-1'], readout: '17.1 MW\n-5.2 MVAR' },
      { faceplate: revenueMeter, tags: ['MTR-2'], readout: '17.1 MW\n15.6 MVAR' },
    ],
  },
  {
    title: 'SCADA',
    rows: [
      { faceplate: remoteTerminalUnit, tags: ['RTU-1'], readout: 'DNP3\nONLINE' },
      { faceplate: faultRecorder, tags: ['DFR-1'], readout: 'L1 A-G FAULT 6 kA' },
    ],
  },
  {
    title: 'COMM',
    rows: [
      { faceplate: satelliteClock, tags: ['CLK-1'], readout: '21:47:35' },
      { faceplate: stationNetwork, tags: ['NET-1'] },
    ],
  },
];
