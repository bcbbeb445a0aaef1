import { addVectors, type Vector } from '@/utils/vector';

import { FACING_POSITIVE_X } from '../../geometry/rotations';
import type { Prototype } from '../../placement';
import { TRANSFORMER_SECONDARY_TERMINALS } from '../../site-plan';
import {
  addPrimaryArresters,
  addSecondaryArresters,
  PRIMARY_ARRESTER_TERMINALS,
  SECONDARY_ARRESTER_TERMINALS,
} from './arresters';
import { addBuchholzRelay } from './buchholz-relay';
import { addBushings, PRIMARY_TERMINALS } from './bushings';
import { addConservator, BUCHHOLZ_POSITION, CONSERVATOR_FRONT } from './conservator';
import { addControls } from './controls';
import { addCooling } from './cooling';
import { addDgaMonitor } from './dga-monitor';
import { TANK } from './dimensions';
import { addTank } from './tank';
import { addTapChanger } from './tap-changer';

const CONTROLS_POSITION: Vector = [TANK.halfX, 0, 1.05];
const DGA_MONITOR_POSITION: Vector = [TANK.halfX, 1.8, 2.44];

export const powerTransformer: Prototype = {
  name: 'power-transformer',
  triangleBudget: { coarse: 3500, detailed: 26000 },
  addShapes(builder) {
    addTank(builder);
    addCooling(builder);
    addConservator(builder);
    addBushings(builder);
    addControls(builder.withTransform(CONTROLS_POSITION, FACING_POSITIVE_X));
    addTapChanger(builder.withPart({ slot: 'tapChanger' }));
    addPrimaryArresters(builder.withPart({ slot: 'primaryArresters' }));
    addSecondaryArresters(builder.withPart({ slot: 'secondaryArresters' }));
    addBuchholzRelay(builder.withPart({ slot: 'buchholzRelay' }).withTransform(BUCHHOLZ_POSITION, FACING_POSITIVE_X));
    addDgaMonitor(builder.withPart({ slot: 'dgaMonitor' }).withTransform(DGA_MONITOR_POSITION, FACING_POSITIVE_X));
  },
  terminals: {
    primary: { slot: 'main', points: PRIMARY_TERMINALS },
    secondary: { slot: 'main', points: TRANSFORMER_SECONDARY_TERMINALS },
    primaryArresters: { slot: 'primaryArresters', points: PRIMARY_ARRESTER_TERMINALS },
    secondaryArresters: { slot: 'secondaryArresters', points: SECONDARY_ARRESTER_TERMINALS },
  },
  tagPlate: { center: CONSERVATOR_FRONT, textHeight: 0.28 },
  viewHintsBySlot: {
    main: {
      direction: { azimuthDeg: 50, elevationDeg: 17 },
      focusBounds: { min: [-2.8, 0.5, -4.6], max: [2.8, 8.4, 3.8] },
    },
    bushings: { direction: { azimuthDeg: 40, elevationDeg: 16 } },
    tapChanger: { direction: { azimuthDeg: 64, elevationDeg: 12 } },
    primaryArresters: { direction: { azimuthDeg: 128, elevationDeg: 14 } },
    secondaryArresters: { direction: { azimuthDeg: 42, elevationDeg: 8 } },
    buchholzRelay: { direction: { azimuthDeg: 14, elevationDeg: 14 } },
    dgaMonitor: {
      direction: { azimuthDeg: 20, elevationDeg: 10 },
      focusBounds: {
        min: addVectors(DGA_MONITOR_POSITION, [0, -0.7, -0.4]),
        max: addVectors(DGA_MONITOR_POSITION, [0.5, 0.75, 0.4]),
      },
    },
  },
};
