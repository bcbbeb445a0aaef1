import type { Rod } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import { addDialGauge } from '../parts/dial-gauge';
import {
  getGridPoints,
  type FaceBuilder,
  type FacePoint,
  type FaceRectangle,
  type FaceSize,
} from '../parts/face-builder';
import { addNameplate } from '../parts/labels';
import { interiorMaterials } from './interior-materials';

export const RACK_WIDTH = 0.483;
export const RACK_UNIT = 0.0445;

/** A device that mounts on a panel of the lineup. */
export interface Faceplate {
  height: number;
  /** Ten-pole test switches mounted below the device. */
  testSwitchCount?: 1 | 2;
  /** Adds the device around the origin of `face`. `readout` is the text of its display. */
  addShapes: (face: FaceBuilder, readout: string) => void;
}

const displayStyles = {
  greenLcd: { background: interiorMaterials.greenBacklight, foreground: materials.black },
  blueLcd: { background: interiorMaterials.blueBacklight, foreground: materials.black },
  fluorescent: { background: interiorMaterials.darkScreen, foreground: interiorMaterials.cyanTrace },
  amberLed: { background: interiorMaterials.darkScreen, foreground: materials.amberLamp },
  redLed: { background: interiorMaterials.darkScreen, foreground: materials.redLamp },
};

const BEZEL_WIDTH = 0.006;

/** Adds a 19-inch chassis with its mounting screws, and returns its front. */
export function addRackChassis(face: FaceBuilder, height: number, material: Material): FaceBuilder {
  const front = face.addBlock({ size: [RACK_WIDTH, height, 0.03], material });
  if (!face.isDetailed) return front;
  const rowCount = height > 1.5 * RACK_UNIT ? 2 : 1;
  for (const center of getGridPoints({ columnCount: 2, rowCount, pitch: [RACK_WIDTH - 0.02, height - 0.03] })) {
    front.addCone({ center, radius: 0.005, sideCount: 5, material: materials.aluminum });
  }
  return front;
}

/** Adds a lit screen in a raised bezel, and returns the screen. */
export function addScreen(
  face: FaceBuilder,
  { center, size, material }: { center: FacePoint; size: FaceSize; material: Material },
): FaceBuilder {
  return face
    .addBlock({
      center,
      size: [size[0] + 2 * BEZEL_WIDTH, size[1] + 2 * BEZEL_WIDTH, 0.005],
      material: materials.black,
    })
    .addDecal({ size, material });
}

export function addTitleBar(
  screen: FaceBuilder,
  options: { screenSize: FaceSize; height: number; text: string; textHeight: number },
): void {
  const { screenSize, height, text, textHeight } = options;
  const bar: FaceRectangle = { center: [0, (screenSize[1] - height) / 2], size: [screenSize[0], height] };
  screen
    .addDecal({ ...bar, material: interiorMaterials.screenHeader })
    .addText({ text, height: textHeight, material: interiorMaterials.blueBacklight });
}

export function addTextDisplay(
  face: FaceBuilder,
  options: { center: FacePoint; size: FaceSize; text: string; textHeight: number; style: keyof typeof displayStyles },
): void {
  const { center, size, text, textHeight } = options;
  const { background, foreground } = displayStyles[options.style];
  addScreen(face, { center, size, material: background }).addText({ text, height: textHeight, material: foreground });
}

/** Adds a column of labeled target LEDs on a white card. The first `litCount` are green, and the others are dark. */
export function addTargetLeds(
  face: FaceBuilder,
  { center, labels, litCount = 0 }: { center: FacePoint; labels: readonly string[]; litCount?: number },
): void {
  const rowPitch = 0.019;
  const card = face.addDecal({ center, size: [0.06, labels.length * rowPitch + 0.006], material: materials.white });
  getGridPoints({ rowCount: labels.length, pitch: [0, rowPitch] }).forEach(([, y], index) => {
    const material = index < litCount ? materials.greenLamp : interiorMaterials.unlitRedLens;
    card.addCone({ center: [-0.02, y], radius: 0.0055, material });
    card.addText({ text: labels[index], center: [0.008, y], height: 0.01, material: materials.black });
  });
}

/** Adds four arrow keys around an enter key. */
export function addArrowKeys(face: FaceBuilder, center: FacePoint, material: Material): void {
  const keyOffset = 0.02;
  const keypad = face.withOrigin(center);
  for (const side of SIDES) {
    keypad.addCone({ center: [side * keyOffset, 0], radius: 0.01, sideCount: 4, material });
    keypad.addCone({ center: [0, side * keyOffset], radius: 0.01, sideCount: 4, material });
  }
  keypad.addDecal({ size: [0.012, 0.012], material });
}

export function addSerialPort(face: FaceBuilder, center: FacePoint): void {
  face
    .addDecal({ center, size: [0.034, 0.014], material: materials.aluminum })
    .addDecal({ size: [0.02, 0.008], material: materials.black });
}

function addKnifePole(pole: FaceBuilder, handleMaterial: Material): void {
  const blade: FaceRectangle = { center: [0, -0.008], size: [0.005, 0.038] };
  const handle: Rod = { from: [0, 0.028, 0.004], to: [0, -0.002, 0.004], radius: 0.007 };
  pole.addDecal({ ...blade, material: materials.brass });
  pole.builder.addCylinder({ ...handle, sideCount: 3, isOpenEnded: true, material: handleMaterial });
}

/** Adds a ten-pole knife switch: red handles isolate trip and voltage circuits, and black ones short the CTs. */
export function addTestSwitch(face: FaceBuilder, center: FacePoint): void {
  const redPoleCount = 4;
  const coverStudX = 0.086;
  const base = face.addBlock({ center, size: [0.19, 0.066, 0.014], material: interiorMaterials.charcoal });
  if (!face.isDetailed) return;
  getGridPoints({ columnCount: 10, pitch: [0.0155, 0] }).forEach((origin, index) => {
    addKnifePole(base.withOrigin(origin), index < redPoleCount ? materials.red : materials.black);
  });
  for (const x of [-coverStudX, coverStudX])
    base.addCone({ center: [x, 0], radius: 0.006, material: materials.aluminum });
}

/** Adds a pistol-grip rotary switch on a square escutcheon, and returns the escutcheon. */
export function addControlSwitch(face: FaceBuilder, center: FacePoint): FaceBuilder {
  const escutcheon = face.addBlock({ center, size: [0.066, 0.072, 0.008], material: materials.white });
  const hub = escutcheon.addDisc({ radius: 0.015, depth: 0.022, sideCount: 6, material: materials.black });
  hub.addBlock({ center: [0, -0.02], size: [0.018, 0.066, 0.018], material: materials.black });
  return escutcheon;
}

export function addIndicatingLamp(face: FaceBuilder, center: FacePoint, material: Material): void {
  face
    .addDecal({ center, size: [0.038, 0.038], material: materials.black })
    .addCone({ radius: 0.017, sideCount: 8, material });
}

/** Adds an analog meter in a square case, above its nameplate. `reading` is a fraction of full scale. */
export function addSwitchboardMeter(
  face: FaceBuilder,
  { center, label, reading }: { center: FacePoint; label: string; reading: number },
): void {
  const meterCase = face.addBlock({ center, size: [0.14, 0.14, 0.008], material: materials.black });
  addDialGauge(meterCase.builder, { center: [0, 0, -0.01], radius: 0.066, reading });
  addNameplate(face.withOrigin(center), { text: label, center: [0, -0.102], textHeight: 0.022 });
}
