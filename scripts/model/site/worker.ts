import { CylinderGeometry, SphereGeometry } from 'three';

import type { Vector } from '@/utils/vector';

import type { ProfilePoint } from '../geometry/revolve';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { SIDES } from '../geometry/spacing';
import { materials } from '../materials';
import type { Material } from '../model-types';
import type { Prototype } from '../placement';

const coveralls: Material = { color: '#27405F', gloss: 0.1, finish: 'paint' };
const vest: Material = { color: '#FF7A1A', gloss: 0.1, finish: 'paint' };
const skin: Material = { color: '#B9825C', gloss: 0.2, finish: 'paint' };

/** Elliptical sections, from the hips to the collar. */
const TORSO_SECTIONS = [
  { bottomY: 0.84, topY: 0.98, radius: 0.19, topRadius: 0.18, material: coveralls },
  { bottomY: 0.98, topY: 1.27, radius: 0.19, topRadius: 0.19, material: vest },
  { bottomY: 1.27, topY: 1.33, radius: 0.19, topRadius: 0.195, material: materials.white },
  { bottomY: 1.33, topY: 1.43, radius: 0.195, topRadius: 0.22, material: vest },
  { bottomY: 1.43, topY: 1.51, radius: 0.22, topRadius: 0.07, material: vest },
  { bottomY: 1.51, topY: 1.58, radius: 0.07, topRadius: 0.065, material: skin },
];
const HEAD_Y = 1.65;
const HEAD_RADIUS = 0.1;
/** From the edge of the brim to the crown. */
const HARD_HAT_PROFILE: ProfilePoint[] = [
  [0.16, 0],
  [0.116, 0.015],
  [0.104, 0.075],
  [0.06, 0.118],
  [0, 0.128],
];
const TABLET = { center: [0, 1.22, 0.32], size: [0.26, 0.015, 0.19], tiltDeg: -30 } as const;

function addTorso(figure: ShapeBuilder): void {
  const depthScale = 0.66;
  for (const { bottomY, topY, radius, topRadius, material } of TORSO_SECTIONS) {
    const section = new CylinderGeometry(topRadius, radius, topY - bottomY, figure.isDetailed ? 10 : 4, 1, true);
    figure.addGeometry(section.scale(1, 1, depthScale).translate(0, (bottomY + topY) / 2, 0), material);
  }
}

function addLeg(figure: ShapeBuilder, side: number): void {
  const ankle: Vector = [side * 0.13, 0.08, side * 0.04];
  const hip: Vector = [side * 0.09, 0.9, 0];
  figure.addCylinder({ from: ankle, to: hip, radius: 0.062, endRadius: 0.1, isOpenEnded: true, material: coveralls });
  if (!figure.isDetailed) return;
  const bootSize: Vector = [0.12, 0.1, 0.28];
  figure.addStandingBox({ base: [ankle[0], 0, ankle[2] + 0.05], size: bootSize, material: materials.black });
}

function addArm(figure: ShapeBuilder, side: number): void {
  const shoulder: Vector = [side * 0.2, 1.44, 0];
  const elbow: Vector = [side * 0.27, 1.2, 0];
  const forearm: Vector = [side * 0.26, 1.13, 0.07];
  const hand: Vector = [side * 0.14, 1.18, 0.27];
  figure.addRibbon({ points: [shoulder, elbow, forearm, hand], radius: 0.05, material: coveralls });
  if (figure.isDetailed) figure.addGeometry(new SphereGeometry(0.052, 6, 4).translate(...hand), skin);
}

function addHead(figure: ShapeBuilder): void {
  const sphere = figure.isDetailed ? new SphereGeometry(HEAD_RADIUS, 10, 6) : new SphereGeometry(HEAD_RADIUS, 4, 2);
  figure.addGeometry(sphere.scale(0.9, 1.15, 1).translate(0, HEAD_Y, 0), skin);
  figure.withTransform([0, HEAD_Y + 0.03, 0.01]).addLathe({ profile: HARD_HAT_PROFILE, material: materials.white });
}

/** A worker in a hard hat and a high-visibility vest, who faces +Z and reads a tablet. */
export const worker: Prototype = {
  name: 'worker',
  triangleBudget: { coarse: 150, detailed: 550 },
  addShapes(builder) {
    const figure = builder.withPart({ layer: 'scenery' });
    addTorso(figure);
    for (const side of SIDES) {
      addLeg(figure, side);
      addArm(figure, side);
    }
    addHead(figure);
    if (!builder.isDetailed) return;
    const { center, size, tiltDeg } = TABLET;
    figure.withTransform(center, [tiltDeg, 0, 0]).addBox({ size, material: materials.black });
  },
};
