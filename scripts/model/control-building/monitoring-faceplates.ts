import { getSpacedValues } from '../geometry/spacing';
import { materials } from '../materials';
import {
  getGridPoints,
  type FaceBuilder,
  type FacePoint,
  type FaceRectangle,
  type FaceSize,
} from '../parts/face-builder';
import {
  addArrowKeys,
  addRackChassis,
  addScreen,
  addSerialPort,
  addTargetLeds,
  addTextDisplay,
  addTitleBar,
  RACK_UNIT,
  type Faceplate,
} from './faceplate-parts';
import { interiorMaterials } from './interior-materials';

function addOpticalPort(dial: FaceBuilder, center: FacePoint): void {
  dial
    .addDisc({ center, radius: 0.015, depth: 0.005, material: materials.fastener })
    .addDecal({ size: [0.014, 0.006], material: materials.black });
}

function addMeterControls(dial: FaceBuilder): void {
  const phaseIndicators = getGridPoints({ center: [0, 0.063], columnCount: 3, pitch: [0.02, 0] });
  const buttons = getGridPoints({ center: [0, -0.04], columnCount: 2, pitch: [0.084, 0] });
  for (const center of phaseIndicators) dial.addCone({ center, radius: 0.005, material: materials.greenLamp });
  dial.addText({ text: 'kWH', center: [0, -0.026], height: 0.011, material: materials.black });
  addOpticalPort(dial, [0, -0.056]);
  for (const center of buttons) dial.addCone({ center, radius: 0.009, material: materials.blue });
}

function addTamperSeal(seal: FaceBuilder): void {
  const wire: FaceRectangle = { center: [0, 0.018], size: [0.002, 0.03] };
  seal.addDecal({ ...wire, material: materials.aluminum });
  seal.addBlock({ size: [0.016, 0.022, 0.006], material: materials.red });
}

/** A socket meter: a round case in a sealed ring. */
export const revenueMeter: Faceplate = {
  height: 0.23,
  testSwitchCount: 1,
  addShapes(face, readout) {
    const sideCount = face.isDetailed ? 20 : 8;
    const socket = face.addBlock({ size: [this.height, this.height, 0.025], material: materials.darkPaint });
    const ring = socket.addDisc({ radius: 0.1, depth: 0.02, sideCount, material: materials.aluminum });
    const meterCase = ring.addDisc({ radius: 0.092, depth: 0.06, sideCount, material: interiorMaterials.charcoal });
    const dial = meterCase.addDisc({ radius: 0.085, depth: 0.004, sideCount, material: materials.white });
    addTextDisplay(dial, {
      center: [0, 0.018],
      size: [0.122, 0.048],
      text: readout,
      textHeight: 0.013,
      style: 'blueLcd',
    });
    if (!face.isDetailed) return;
    addMeterControls(dial);
    addTamperSeal(socket.withOrigin([0.082, -0.085]));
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

function addDriveBay(face: FaceBuilder, center: FacePoint): void {
  const activityLed: FaceRectangle = { center: [0.038, 0], size: [0.007, 0.007] };
  const drive = face.addDecal({ center, size: [0.1, 0.03], material: materials.darkPaint });
  drive.addDecal({ ...activityLed, material: materials.greenLamp });
}

export const faultRecorder: Faceplate = {
  height: 7 * RACK_UNIT,
  testSwitchCount: 2,
  addShapes(face, readout) {
    const screenSize: FaceSize = [0.33, 0.22];
    const controlsX = 0.175;
    const front = addRackChassis(face, this.height, interiorMaterials.charcoal);
    const screen = addScreen(front, {
      center: [-0.045, 0.022],
      size: screenSize,
      material: interiorMaterials.darkScreen,
    });
    if (!face.isDetailed) return;
    addTitleBar(screen, { screenSize, height: 0.026, text: readout, textHeight: 0.013 });
    addOscillogram(screen, screenSize[0] - 0.02);
    addTargetLeds(front, { center: [controlsX, 0.09], labels: ['RUN', 'SYNC', 'TRIG', 'FAIL'], litCount: 2 });
    addArrowKeys(front, [controlsX, -0.01], interiorMaterials.panel);
    addSerialPort(front, [controlsX, -0.075]);
    for (const center of getGridPoints({ center: [0, -0.125], columnCount: 4, pitch: [0.108, 0] })) {
      addDriveBay(front, center);
    }
  },
};
