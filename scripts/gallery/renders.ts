import type { AnnotatedRender } from './annotated-render';

export const yard: AnnotatedRender = {
  camera: { target: [1, 0, -1.5], azimuthDeg: 22, elevationDeg: 35, distance: 192 },
  callouts: [
    { label: '230 kV lines', position: [236, 36], side: 'right', target: ['TWR-2', [0, 16, 0]] },
    { label: 'Dead-end structure', position: [262, 72], side: 'right', target: ['DE-2', [0, 14.6, -3]] },
    { label: 'Line breaker', position: [296, 104], side: 'right', target: ['52-L2', [0, 2.5, 0]] },
    { label: '230 kV bus', position: [318, 136], side: 'right', target: ['BUS-B', [0, 9, -4]] },
    { label: 'Shunt\nreactor', position: [344, 180], side: 'right', target: ['RX-1', [0, 4, 0]] },
    { label: 'Control\nbuilding', position: [62, 244], side: 'left', target: ['BLDG-1', [0, 4.2, 1]] },
    { label: 'Transformer', position: [84, 292], side: 'left', target: ['T1', [0, 3, 3]] },
    { label: '34.5 kV bus', position: [96, 330], side: 'left', target: ['52-M1', [6, 6, 8]] },
    { label: 'Capacitor bank', position: [112, 368], side: 'left', target: ['CAP-1', [0, 3, 2.3]] },
    { label: 'Feeders', position: [340, 380], side: 'right', target: ['F2', [20.1, 9.4, 0]] },
  ],
};

export const lineEntrance: AnnotatedRender = {
  camera: { target: [-36.6, 8.8, 19.2], azimuthDeg: 116, elevationDeg: 14, distance: 48 },
  state: {
    highlightedTags: ['L1', 'DE-1', 'OPGW-1', 'SA-L1', 'CCVT-L1', 'LT-L1', '57-L1', '89-L1A', '52-L1', 'CT-L1'],
    hiddenComponentIds: ['perimeter-fence', 'lightning-mast'],
  },
  callouts: [
    { label: 'Shield wire', position: [200, 20], side: 'right', target: ['DE-1', [-2, 20.17, 6.85]] },
    { label: 'Dead-end structure', position: [236, 100], side: 'right', target: ['DE-1', [0, 14.6, 7]] },
    { label: 'Strain\ninsulators', position: [46, 84], side: 'top', target: ['DE-1', [-2.3, 14.45, -3.6]] },
    { label: 'Surge\narrester', position: [36, 330], side: 'bottom', target: ['SA-L1', [0, 4, 3.6]] },
    { label: 'CCVT', position: [108, 372], side: 'bottom', target: ['CCVT-L1', [0, 4.4, 0]] },
    { label: 'Line trap', position: [140, 188], side: 'top', target: ['LT-L1', [0, 6.9, -3.6]] },
    { label: 'Grounding switch', position: [290, 368], side: 'bottom', target: ['57-L1', [-3.2, 3.42, 3.6]] },
    { label: 'Line disconnect', position: [296, 200], side: 'top', target: ['89-L1A', [0, 5.8, 3.6]] },
    { label: 'Line breaker', position: [354, 336], side: 'bottom', target: ['52-L1', [0, 2.2, 1.9]] },
  ],
};

export const breaker: AnnotatedRender = {
  camera: { target: [-26.4, 2.9, 19.9], azimuthDeg: 62, elevationDeg: 13, distance: 15.5 },
  state: { highlightedTags: ['52-L1', 'CT-L1', 'GDM-L1'] },
  callouts: [
    { label: 'Terminal', position: [56, 36], side: 'top', target: ['52-L1', [-1.74, 5.55, 2.87]] },
    { label: 'Bushing', position: [62, 156], side: 'left', target: ['52-L1', [-1.38, 4.3, 2.4]] },
    { label: 'Current\ntransformers', position: [88, 204], side: 'left', target: ['CT-L1', [-1.1, 3, 2.1]] },
    { label: 'Interrupter\ntank', position: [322, 262], side: 'right', target: ['52-L1', [1.1, 2.05, 1.93]] },
    { label: 'Rupture\ndisc', position: [334, 196], side: 'right', target: ['52-L1', [1.64, 2.15, -1.5]] },
    { label: 'Mechanism cabinet', position: [72, 372], side: 'bottom', target: ['52-L1', [-0.36, 1, 3.08]] },
    { label: 'Density monitor', position: [294, 326], side: 'right', target: ['GDM-L1', [0.9, 1.62, 2.6]] },
    { label: 'Ground lead', position: [272, 368], side: 'right', target: ['52-L1', [1.4, 0.25, 1.85]] },
  ],
};

export const transformer: AnnotatedRender = {
  camera: { target: [23.4, 4.2, 11.9], azimuthDeg: 42, elevationDeg: 17, distance: 23.5 },
  state: {
    highlightedTags: ['T1', 'LTC-T1', 'BSH-T1', 'SA-T1H', 'SA-T1X', '63-T1', 'DGA-T1'],
    hiddenComponentIds: ['disconnect-switch', 'mv-circuit-breaker'],
  },
  callouts: [
    { label: 'Surge arrester', position: [50, 60], side: 'top', target: ['SA-T1H', [-3.05, 6.4, 3.25]] },
    { label: '230 kV bushing', position: [132, 30], side: 'top', target: ['BSH-T1', [-0.62, 6.9, 2.46]] },
    { label: '34.5 kV bushing', position: [232, 30], side: 'top', target: ['BSH-T1', [0.9, 5.2, 0]] },
    { label: 'Conservator', position: [340, 72], side: 'top', target: ['T1', [1.5, 6.6, -4]] },
    { label: 'Buchholz\nrelay', position: [334, 176], side: 'right', target: ['63-T1', [1, 5, -2.95]] },
    { label: 'Load tap\nchanger', position: [66, 268], side: 'left', target: ['LTC-T1', [-0.5, 2.9, 4.24]] },
    { label: 'Oil pit', position: [30, 330], side: 'top', target: ['PIT-T1', [0, 0.1, 5.2]] },
    { label: 'Neutral ground', position: [106, 374], side: 'bottom', target: ['T1', [1.71, 1.7, 3.1]] },
    { label: 'Gas monitor', position: [204, 374], side: 'bottom', target: ['DGA-T1', [1.8, 1.6, 2.44]] },
    { label: 'Control\ncabinet', position: [280, 360], side: 'bottom', target: ['T1', [2, 1.4, 0.8]] },
    { label: 'Radiators\nand fans', position: [358, 334], side: 'bottom', target: ['T1', [2.61, 2, -0.2]] },
  ],
};

export const controlRoom: AnnotatedRender = {
  camera: { target: [3.8, 1.7, 23.75], azimuthDeg: 56, elevationDeg: 35, distance: 23.8 },
  state: {
    hiddenComponentIds: [
      'control-building',
      'perimeter-fence',
      'cable-trench',
      'hv-busbar',
      'disconnect-switch',
      'hv-circuit-breaker',
      'current-transformer',
      'sf6-density-monitor',
      'voltage-transformer',
      'gps-clock',
    ],
  },
  callouts: [
    { label: 'Station battery', position: [54, 124], side: 'top', target: ['BAT-1', [-0.5, 0.9, 1.75]] },
    { label: 'AC panel', position: [56, 286], side: 'bottom', target: ['ACP-1', [0, 0.7, 0.4]] },
    { label: 'Charger and\nDC panel', position: [112, 320], side: 'bottom', target: ['CHG-1', [0, 0.7, 0.5]] },
    { label: '230 kV relays', position: [166, 96], side: 'top', target: ['87B-A', [0, 1.8, 0]] },
    { label: 'Control panel', position: [254, 124], side: 'top', target: ['CP-1', [0, 1.6, 0]] },
    { label: '34.5 kV relays', position: [342, 152], side: 'top', target: ['51-F1', [0, 1.8, 0]] },
    { label: 'SCADA and\nnetwork', position: [358, 338], side: 'bottom', target: ['RTU-1', [0.3, 1.3, 0]] },
    { label: 'Operator HMI', position: [214, 372], side: 'bottom', target: ['HMI-1', [0, 0.9, 0]] },
  ],
};

export const groundGrid: AnnotatedRender = {
  camera: { target: [22.5, 0.5, 23], azimuthDeg: 72, elevationDeg: 30, distance: 41 },
  state: { highlightedTags: ['GRID-1', 'T1', 'FENCE-1'], hiddenComponentIds: ['cable-trench', 'oil-containment'] },
  callouts: [
    { label: 'Neutral ground', position: [296, 176], side: 'right', target: ['T1', [1.71, 1.6, 3.1]] },
    { label: 'Grid conductor', position: [124, 172], side: 'left', target: ['GRID-1', [20.67, -0.5, 18]] },
    { label: 'Exothermic weld', position: [112, 204], side: 'left', target: ['GRID-1', [20.67, -0.5, 21]] },
    { label: 'Fence bond', position: [46, 322], side: 'bottom', target: ['GRID-1', [21, -0.3, 32.25]] },
    { label: 'Perimeter conductor', position: [140, 372], side: 'bottom', target: ['GRID-1', [24, -0.5, 33]] },
    { label: 'Ground rod', position: [266, 376], side: 'right', target: ['GRID-1', [26.72, -2.4, 33]] },
  ],
};
