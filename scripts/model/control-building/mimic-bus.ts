import { getDevice } from '@/features/station/devices';

import { createCirclePath } from '../geometry/curves';
import { SIDES } from '../geometry/spacing';
import type { Material } from '../model-types';
import type { FaceBuilder, FacePoint, FaceSize } from '../parts/face-builder';

// Positions are fractions of the diagram's size, from its center. The two halves of the station mirror each other.
const ROW_Y = {
  top: 0.5,
  lineBreaker: 0.37,
  highBus: 0.29,
  transformerBreaker: 0.16,
  transformer: 0.04,
  mainBreaker: -0.14,
  mediumBus: -0.23,
  branchBreaker: -0.38,
  bottom: -0.5,
};
const COLUMN_X = { line: 0.38, transformer: 0.2, branches: [0.12, 0.27, 0.42], busEnd: 0.47 };

const HALVES = [
  { side: -1, lineTag: '52-L1', transformerTag: '52-T1', mainTag: '52-M1', branchTags: ['52-F2', '52-F1', '52-C1'] },
  { side: 1, lineTag: '52-L2', transformerTag: '52-T2', mainTag: '52-M2', branchTags: ['52-F3', '52-F4', '52-R1'] },
];

export interface MimicBreaker {
  tag: string;
  center: FacePoint;
  isOpen: boolean;
}

/** Returns each breaker's position and normal state on a diagram of the given size. */
export function getMimicBreakers([width, height]: FaceSize): MimicBreaker[] {
  function createBreaker(tag: string, x: number, y: number): MimicBreaker {
    return { tag, center: [x * width, y * height], isOpen: getDevice(tag).isNormallyOpen ?? false };
  }
  return [
    createBreaker('52-BT', 0, ROW_Y.highBus),
    createBreaker('52-MT', 0, ROW_Y.mediumBus),
    ...HALVES.flatMap(({ side, lineTag, transformerTag, mainTag, branchTags }) => [
      createBreaker(lineTag, side * COLUMN_X.line, ROW_Y.lineBreaker),
      createBreaker(transformerTag, side * COLUMN_X.transformer, ROW_Y.transformerBreaker),
      createBreaker(mainTag, side * COLUMN_X.transformer, ROW_Y.mainBreaker),
      ...branchTags.map((tag, index) => createBreaker(tag, side * COLUMN_X.branches[index], ROW_Y.branchBreaker)),
    ]),
  ];
}

/** Draws the station's buses, bays and transformer symbols around the origin of `face`, without the breakers. */
export function addMimicBus(
  face: FaceBuilder,
  options: { size: FaceSize; lineWidth: number; highVoltageMaterial: Material; mediumVoltageMaterial: Material },
): void {
  const [width, height] = options.size;
  const windingRadius = 0.03;
  const windingOffset = 0.02;
  const symbolHalfHeight = windingOffset + windingRadius;
  const scalePoint = (x: number, y: number): FacePoint => [x * width, y * height];
  const createBusPath = (y: number): FacePoint[] => SIDES.map((side) => scalePoint(side * COLUMN_X.busEnd, y));
  const createBayPaths = (x: number, fromY: number, toY: number): FacePoint[][] =>
    SIDES.map((side) => [scalePoint(side * x, fromY), scalePoint(side * x, toY)]);
  const createWindingPaths = (y: number): FacePoint[][] =>
    SIDES.map((side) =>
      createCirclePath([side * COLUMN_X.transformer * width, 0, y * height], windingRadius * height, 10).map(
        ([pointX, , pointY]) => [pointX, pointY],
      ),
    );

  face.addLines({
    paths: [
      createBusPath(ROW_Y.highBus),
      ...createBayPaths(COLUMN_X.line, ROW_Y.top, ROW_Y.highBus),
      ...createBayPaths(COLUMN_X.transformer, ROW_Y.highBus, ROW_Y.transformer + symbolHalfHeight),
      ...createWindingPaths(ROW_Y.transformer + windingOffset),
    ],
    width: options.lineWidth,
    material: options.highVoltageMaterial,
  });
  // The two windings of a transformer symbol overlap, so this voltage level is lifted above the other.
  face.withOrigin([0, 0], 0.001).addLines({
    paths: [
      ...createWindingPaths(ROW_Y.transformer - windingOffset),
      ...createBayPaths(COLUMN_X.transformer, ROW_Y.transformer - symbolHalfHeight, ROW_Y.mediumBus),
      createBusPath(ROW_Y.mediumBus),
      ...COLUMN_X.branches.flatMap((x) => createBayPaths(x, ROW_Y.mediumBus, ROW_Y.bottom)),
    ],
    width: options.lineWidth,
    material: options.mediumVoltageMaterial,
  });
}
