import { getSpacedValues, SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import { getGridPoints, type FaceBuilder, type FacePoint } from '../parts/face-builder';
import {
  addArrowKeys,
  addRackChassis,
  addScreen,
  addSerialPort,
  addTargetLeds,
  addTextDisplay,
  RACK_UNIT,
  type Faceplate,
} from './faceplate-parts';
import { interiorMaterials } from './interior-materials';

/** A socket meter: a round case in a sealed ring, with phase indicators and an optical port. */
export const revenueMeter: Faceplate = {
  height: 0.23,
  testSwitchCount: 1,
  addShapes(face, readout) {
    const sideCount = face.isDetailed ? 20 : 8;
    const socket = face.addBlock({ size: [0.23, this.height, 0.025], material: materials.darkPaint });
    const dial = socket
      .addDisc({ radius: 0.1, depth: 0.02, sideCount, material: materials.aluminum })
      .addDisc({ radius: 0.092, depth: 0.06, sideCount, material: interiorMaterials.charcoal })
      .addDisc({ radius: 0.085, depth: 0.004, sideCount, material: materials.white });
    addTextDisplay(dial, {
      center: [0, 0.018],
      size: [0.122, 0.048],
      text: readout,
      textHeight: 0.013,
      style: 'blueLcd',
    });
    if (!face.isDetailed) return;
    for (const center of getGridPoints({ center: [0, 0.063], columnCount: 3, pitch: [0.02, 0] })) {
      dial.addCone({ center, radius: 0.005, material: materials.greenLamp });
    }
    dial.addText({ text: 'kWH', center: [0, -0.026], height: 0.011, material: materials.black });
    dial
      .addDisc({ center: [0, -0.056], radius: 0.015, depth: 0.005, material: materials.fastener })
      .addDecal({ size: [0.014, 0.006], material: materials.black });
    for (const side of SIDES) dial.addCone({ center: [side * 0.042, -0.04], radius: 0.009, material: materials.blue });
    const seal = socket.withOrigin([0.082, -0.085]);
    seal.addDecal({ center: [0, 0.018], size: [0.002, 0.03], material: materials.aluminum });
    seal.addBlock({ size: [0.016, 0.022, 0.006], material: materials.red });
  },
};

const RECORD = { cycleCount: 7, samplesPerCycle: 8, faultStartCycle: 2, faultEndCycle: 5.5 };

/** Returns one phase's current: load, then `faultAmplitude` until the breaker opens, then zero. */
function createCurrentTrace(phaseIndex: number, faultAmplitude: number, width: number): FacePoint[] {
  const { cycleCount, samplesPerCycle, faultStartCycle, faultEndCycle } = RECORD;
  const loadAmplitude = 0.009;
  const getX = (cycle: number): number => (cycle / cycleCount - 0.5) * width;
  const samples = getSpacedValues(0, faultEndCycle, faultEndCycle * samplesPerCycle + 1).map((cycle): FacePoint => {
    const amplitude = cycle > faultStartCycle ? Math.max(faultAmplitude, loadAmplitude) : loadAmplitude;
    return [getX(cycle), amplitude * Math.sin(2 * Math.PI * (cycle - phaseIndex / 3))];
  });
  return [...samples, [getX(faultEndCycle + 1 / samplesPerCycle), 0], [getX(cycleCount), 0]];
}

/** Draws the record of a fault from phase A to ground. */
function addOscillogram(screen: FaceBuilder, width: number): void {
  const channels = [
    { y: 0.036, faultAmplitude: 0.036, material: materials.redLamp },
    { y: -0.032, faultAmplitude: 0, material: materials.amberLamp },
    { y: -0.076, faultAmplitude: 0, material: interiorMaterials.cyanTrace },
  ];
  for (const cycle of [RECORD.faultStartCycle, RECORD.faultEndCycle]) {
    const center: FacePoint = [(cycle / RECORD.cycleCount - 0.5) * width, -0.014];
    screen.addDecal({ center, size: [0.002, 0.18], material: interiorMaterials.screenHeader });
  }
  channels.forEach(({ y, faultAmplitude, material }, phaseIndex) => {
    const paths = [createCurrentTrace(phaseIndex, faultAmplitude, width)];
    screen.withOrigin([0, y], 0.002).addLines({ paths, width: 0.0028, material });
  });
}

export const faultRecorder: Faceplate = {
  height: 7 * RACK_UNIT,
  testSwitchCount: 2,
  addShapes(face, readout) {
    const screenWidth = 0.33;
    const front = addRackChassis(face, this.height, interiorMaterials.charcoal);
    const screen = addScreen(front, {
      center: [-0.045, 0.022],
      size: [screenWidth, 0.22],
      material: interiorMaterials.darkScreen,
    });
    if (!face.isDetailed) return;
    screen
      .addDecal({ center: [0, 0.097], size: [screenWidth, 0.026], material: interiorMaterials.screenHeader })
      .addText({ text: readout, height: 0.013, material: interiorMaterials.blueBacklight });
    addOscillogram(screen, screenWidth - 0.02);
    addTargetLeds(front, { center: [0.175, 0.09], labels: ['RUN', 'SYNC', 'TRIG', 'FAIL'], litCount: 2 });
    addArrowKeys(front, [0.175, -0.01], interiorMaterials.panel);
    addSerialPort(front, [0.175, -0.075]);
    for (const center of getGridPoints({ center: [0, -0.125], columnCount: 4, pitch: [0.108, 0] })) {
      front
        .addDecal({ center, size: [0.1, 0.03], material: materials.darkPaint })
        .addDecal({ center: [0.038, 0], size: [0.007, 0.007], material: materials.greenLamp });
    }
  },
};
