import { getComponentDevices } from '@/features/station/devices';

import type { AnnotatedRender } from './annotated-render';

export const yard: AnnotatedRender = {
  camera: { target: [8, 0, 2], azimuthDeg: 22, elevationDeg: 37, distance: 186 },
  callouts: [
    { label: '230 kV lines', position: [236, 28], side: 'right', targets: [['TWR-2', [0, 22, 0]]] },
    { label: 'Dead-end structure', position: [262, 62], side: 'right', targets: [['DE-2', [0, 14.6, -3]]] },
    { label: 'Line breaker', position: [290, 94], side: 'right', targets: [['52-L2', [0, 2.5, 0]]] },
    { label: '230 kV bus', position: [318, 128], side: 'right', targets: [['BUS-B', [0, 9, -4]]] },
    { label: 'Shunt\nreactor', position: [368, 192], side: 'top', targets: [['RX-1', [0, 4, 0]]] },
    { label: 'Control\nbuilding', position: [62, 232], side: 'left', targets: [['BLDG-1', [0, 4.2, 1]]] },
    { label: 'Transformer', position: [84, 282], side: 'left', targets: [['T1', [0, 3, 3]]] },
    { label: '34.5 kV bus', position: [92, 320], side: 'left', targets: [['52-M1', [6, 6, 8]]] },
    { label: 'Capacitor bank', position: [108, 360], side: 'left', targets: [['CAP-1', [0, 3, 2.3]]] },
    { label: 'Feeders', position: [340, 384], side: 'right', targets: [['F2', [7.3, 9, 0]]] },
  ],
};

export const lineEntrance: AnnotatedRender = {
  camera: { target: [-36.6, 8.8, 19.2], azimuthDeg: 116, elevationDeg: 14, distance: 48 },
  state: {
    highlightedTags: ['L1', 'DE-1', 'OPGW-1', 'SA-L1', 'CCVT-L1', 'LT-L1', '57-L1', '89-L1A', '52-L1', 'CT-L1'],
  },
  callouts: [
    { label: 'Shield wire', position: [230, 30], side: 'right', targets: [['DE-1', [-0.5, 19.6, 7]]] },
    { label: 'Dead-end structure', position: [236, 100], side: 'right', targets: [['DE-1', [0, 14.6, 7]]] },
    { label: 'Strain\ninsulators', position: [42, 140], side: 'bottom', targets: [['DE-1', [-2, 14.6, 3.6]]] },
    { label: 'Surge\narrester', position: [36, 330], side: 'bottom', targets: [['SA-L1', [0, 4, 3.6]]] },
    { label: 'CCVT', position: [120, 372], side: 'bottom', targets: [['CCVT-L1', [0, 4.2, 3.6]]] },
    { label: 'Line trap', position: [224, 160], side: 'right', targets: [['LT-L1', [0, 6.9, 3.6]]] },
    { label: 'Grounding switch', position: [290, 368], side: 'bottom', targets: [['57-L1', [-3.2, 3.42, 3.6]]] },
    { label: 'Line disconnect', position: [296, 200], side: 'top', targets: [['89-L1A', [0, 5.8, 3.6]]] },
    { label: 'Line breaker', position: [354, 336], side: 'bottom', targets: [['52-L1', [0, 2.2, 1.9]]] },
  ],
};

export const breaker: AnnotatedRender = {
  camera: { target: [-26.4, 2.9, 19.9], azimuthDeg: 62, elevationDeg: 13, distance: 15.5 },
  state: { highlightedTags: ['52-L1', 'CT-L1', 'GDM-L1'] },
  callouts: [
    { label: 'Terminal', position: [56, 36], side: 'top', targets: [['52-L1', [-1.74, 5.55, 2.87]]] },
    { label: 'Bushing', position: [62, 156], side: 'left', targets: [['52-L1', [-1.38, 4.3, 2.4]]] },
    { label: 'Current\ntransformers', position: [88, 204], side: 'left', targets: [['CT-L1', [-1.1, 3, 2.1]]] },
    { label: 'Interrupter\ntank', position: [322, 262], side: 'right', targets: [['52-L1', [1.1, 2.05, 1.93]]] },
    { label: 'Rupture\ndisc', position: [334, 196], side: 'right', targets: [['52-L1', [1.64, 2.15, -1.5]]] },
    { label: 'Mechanism cabinet', position: [72, 372], side: 'bottom', targets: [['52-L1', [-0.36, 1, 3.08]]] },
    { label: 'Density monitor', position: [294, 326], side: 'right', targets: [['GDM-L1', [0.9, 1.62, 2.6]]] },
    { label: 'Ground lead', position: [272, 368], side: 'right', targets: [['52-L1', [1.4, 0.25, 1.85]]] },
  ],
};

export const transformer: AnnotatedRender = {
  camera: { target: [23.4, 4.2, 11.9], azimuthDeg: 42, elevationDeg: 17, distance: 23.5 },
  state: {
    highlightedTags: ['T1', 'LTC-T1', 'BSH-T1', 'SA-T1H', 'SA-T1X', '63-T1', 'DGA-T1'],
    hiddenComponentIds: ['disconnect-switch', 'mv-circuit-breaker'],
  },
  callouts: [
    { label: 'Surge arrester', position: [54, 44], side: 'top', targets: [['SA-T1H', [-3.05, 6.4, 3.25]]] },
    { label: '230 kV bushing', position: [164, 30], side: 'top', targets: [['BSH-T1', [-0.62, 6.9, 0]]] },
    { label: '34.5 kV bushing', position: [240, 56], side: 'top', targets: [['BSH-T1', [0.9, 5.2, 0]]] },
    { label: 'Conservator', position: [350, 72], side: 'top', targets: [['T1', [1.5, 6.6, -4]]] },
    { label: 'Load tap\nchanger', position: [66, 268], side: 'left', targets: [['LTC-T1', [-0.5, 2.9, 4.24]]] },
    { label: 'Oil pit', position: [32, 348], side: 'bottom', targets: [['PIT-T1', [0, 0.1, 5.2]]] },
    { label: 'Neutral ground', position: [106, 374], side: 'bottom', targets: [['T1', [1.71, 0.9, 3.1]]] },
    { label: 'Gas monitor', position: [204, 374], side: 'bottom', targets: [['DGA-T1', [1.8, 1.6, 2.44]]] },
    { label: 'Control\ncabinet', position: [280, 360], side: 'bottom', targets: [['T1', [2, 1.4, 0.8]]] },
    { label: 'Radiators\nand fans', position: [358, 334], side: 'bottom', targets: [['T1', [2.61, 2, -0.2]]] },
  ],
};

const CONTROL_ROOM_TAGS = [
  'station-battery',
  'battery-charger',
  'ac-panel',
  'distance-relay',
  'bus-differential-relay',
  'transformer-differential-relay',
  'breaker-failure-relay',
  'lockout-relay',
  'overcurrent-relay',
  'control-panel',
  'revenue-meter',
  'scada-rtu',
  'fault-recorder',
  'station-network',
  'operator-hmi',
].flatMap((componentId) => getComponentDevices(componentId).map(({ tag }) => tag));

export const controlRoom: AnnotatedRender = {
  camera: { target: [4.6, 1.2, 24.6], azimuthDeg: 48, elevationDeg: 27, distance: 20.5 },
  state: { highlightedTags: CONTROL_ROOM_TAGS, hiddenComponentIds: ['perimeter-fence'] },
  callouts: [
    { label: 'Station battery', position: [56, 76], side: 'top', targets: [['BAT-1', [0, 0.9, 0]]] },
    { label: 'AC panel', position: [40, 256], side: 'bottom', targets: [['ACP-1', [0, 0.7, 0.4]]] },
    { label: 'Charger and\nDC panel', position: [122, 290], side: 'bottom', targets: [['CHG-1', [0, 0.7, 0.5]]] },
    { label: '230 kV relays', position: [160, 60], side: 'top', targets: [['87B-A', [0, 1.8, 0]]] },
    { label: 'Control panel', position: [240, 92], side: 'top', targets: [['CP-1', [0, 1.6, 0]]] },
    { label: '34.5 kV relays', position: [334, 118], side: 'top', targets: [['51-F1', [0, 1.8, 0]]] },
    { label: 'SCADA and\nnetwork', position: [354, 350], side: 'bottom', targets: [['RTU-1', [0.3, 1.3, 0]]] },
    { label: 'Operator HMI', position: [216, 350], side: 'bottom', targets: [['HMI-1', [0, 0.9, 0]]] },
  ],
};

export const groundGrid: AnnotatedRender = {
  camera: { target: [22.5, 0.5, 23], azimuthDeg: 76, elevationDeg: 22, distance: 36 },
  state: { highlightedTags: ['GRID-1'], hiddenComponentIds: ['cable-trench', 'standby-generator'] },
  callouts: [
    { label: 'Neutral ground', position: [90, 56], side: 'top', targets: [['T1', [1.71, 2, 3.1]]] },
    { label: 'Grid conductor', position: [296, 216], side: 'right', targets: [['GRID-1', [26.72, -0.5, 23]]] },
    { label: 'Exothermic weld', position: [112, 196], side: 'left', targets: [['GRID-1', [20.67, -0.5, 27]]] },
    { label: 'Fence bond', position: [46, 240], side: 'top', targets: [['GRID-1', [18, 0.6, 32.09]]] },
    { label: 'Perimeter conductor', position: [270, 376], side: 'bottom', targets: [['GRID-1', [24, -0.5, 33]]] },
    { label: 'Ground rod', position: [48, 376], side: 'bottom', targets: [['GRID-1', [20.67, -2.4, 33]]] },
  ],
};
