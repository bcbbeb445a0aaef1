import {
  BoxGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  Euler,
  ExtrudeGeometry,
  LatheGeometry,
  Matrix4,
  PlaneGeometry,
  Shape,
  TorusGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
  type BufferGeometry,
} from 'three';
import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

import { toRadians } from '@/utils/math';
import { addVectors, getDistance, type Vector } from '@/utils/vector';

import type { Material, Part, Shapes, Tube } from '../model-types';
import { createRevolvedGeometry, type ProfilePoint } from './revolve';
import { getConsecutivePairs } from './spacing';

const ORIGIN: Vector = [0, 0, 0];
const UP: Vector = [0, 1, 0];

export function transformPoint(point: Vector, matrix: Matrix4): Vector {
  return new Vector3(...point).applyMatrix4(matrix).toArray();
}

/** Returns a frame at `from` whose +Y points at `to`, and whose X stays horizontal. */
function createAxisMatrix(from: Vector, to: Vector): Matrix4 {
  const yAxis = new Vector3(...to).sub(new Vector3(...from)).normalize();
  const isVertical = Math.abs(yAxis.y) > 0.99999;
  const xAxis = isVertical ? new Vector3(1, 0, 0) : new Vector3(...UP).cross(yAxis).normalize();
  return new Matrix4().makeBasis(xAxis, yAxis, xAxis.clone().cross(yAxis)).setPosition(...from);
}

export interface Box {
  center: Vector;
  size: Vector;
}

/** A straight round member. */
export interface Rod {
  from: Vector;
  to: Vector;
  radius: number;
}

/** A straight rectangular member. `width` is its horizontal side, and the default of `depth`. */
export interface Beam {
  from: Vector;
  to: Vector;
  width: number;
  depth?: number;
}

/** The corners of a polygon, in order. */
export type Outline = readonly (readonly [x: number, y: number])[];

interface BoxOptions {
  material: Material;
  /** Rounds the edges at the detailed level, for 108 triangles instead of 12. */
  bevel?: number;
}

interface RoundOptions {
  material: Material;
  /** Sides around the axis. Defaults by radius and level of detail. */
  sideCount?: number;
}

/** Collects the shapes of one prototype at one level of detail. The `with…` methods return a derived builder. */
export class ShapeBuilder {
  constructor(
    private readonly shapes: Shapes,
    readonly isDetailed: boolean,
    private readonly matrix: Matrix4 = new Matrix4(),
    private readonly part: Part = { slot: 'main', layer: 'equipment' },
  ) {}

  withPart(part: Partial<Part>): ShapeBuilder {
    return new ShapeBuilder(this.shapes, this.isDetailed, this.matrix, { ...this.part, ...part });
  }

  /** Moves the origin to `position`, and rotates about it by XYZ Euler angles. */
  withTransform(position: Vector, [xDeg, yDeg, zDeg]: Vector = ORIGIN): ShapeBuilder {
    const rotation = new Euler(toRadians(xDeg), toRadians(yDeg), toRadians(zDeg));
    return this.withMatrix(new Matrix4().makeRotationFromEuler(rotation).setPosition(...position));
  }

  withRotation(anglesDeg: Vector): ShapeBuilder {
    return this.withTransform(ORIGIN, anglesDeg);
  }

  /** Moves the origin to `from` and points +Y at `to`. */
  withAxis(from: Vector, to: Vector): ShapeBuilder {
    return this.withMatrix(createAxisMatrix(from, to));
  }

  /** Takes ownership of `geometry`. */
  addGeometry(geometry: BufferGeometry, material: Material, pickTube?: Tube): void {
    this.shapes.solids.push({
      geometry: geometry.applyMatrix4(this.matrix),
      material,
      part: this.part,
      pickTube: pickTube && this.transformTube(pickTube),
    });
  }

  addBox({ center = ORIGIN, size, material, bevel }: BoxOptions & { center?: Vector; size: Vector }): void {
    const geometry = bevel && this.isDetailed ? new RoundedBoxGeometry(...size, 1, bevel) : new BoxGeometry(...size);
    this.addGeometry(geometry.translate(...center), material);
  }

  /** Adds a box whose bottom face is centered on `base`. */
  addStandingBox({ base = ORIGIN, ...box }: BoxOptions & { base?: Vector; size: Vector }): void {
    this.addBox({ center: addVectors(base, [0, box.size[1] / 2, 0]), ...box });
  }

  /** Adds a one-sided rectangle that faces +Z. */
  addQuad(options: { center: Vector; width: number; height: number; material: Material }): void {
    this.addGeometry(new PlaneGeometry(options.width, options.height).translate(...options.center), options.material);
  }

  addBeam({ from, to, width, depth = width, material }: Beam & { material: Material }): void {
    const length = getDistance(from, to);
    const geometry = new BoxGeometry(width, length, depth).translate(0, length / 2, 0);
    const pickTube: Tube = { points: [ORIGIN, [0, length, 0]], radius: Math.max(width, depth) / 2 };
    this.withAxis(from, to).addGeometry(geometry, material, pickTube);
  }

  /** `endRadius` tapers it toward `to`, and `isOpenEnded` omits both caps. */
  addCylinder(options: RoundOptions & Rod & { endRadius?: number; isOpenEnded?: boolean }): void {
    const { from, to, radius, endRadius = radius, material, isOpenEnded } = options;
    const length = getDistance(from, to);
    const pickTube: Tube = { points: [ORIGIN, [0, length, 0]], radius: Math.max(radius, endRadius) };
    const sideCount = options.sideCount ?? this.getSideCount(pickTube.radius);
    const geometry = new CylinderGeometry(endRadius, radius, length, sideCount, 1, isOpenEnded);
    this.withAxis(from, to).addGeometry(geometry.translate(0, length / 2, 0), material, pickTube);
  }

  /** Revolves `profile`, listed from bottom to top, about the Y axis. It is shaded smooth unless `hasSharpEdges`. */
  addLathe(options: RoundOptions & { profile: readonly ProfilePoint[]; hasSharpEdges?: boolean }): void {
    const points = options.profile.map(([radius, y]) => new Vector2(radius, y));
    const radius = Math.max(...points.map((point) => point.x));
    const sideCount = options.sideCount ?? this.getSideCount(radius);
    const bands = getConsecutivePairs(options.profile).map(([start, end]) => ({ start, end }));
    const geometry = options.hasSharpEdges
      ? createRevolvedGeometry(bands, sideCount)
      : new LatheGeometry(points, sideCount);
    const ends = [points[0], points[points.length - 1]].map(({ y }): Vector => [0, y, 0]);
    this.addGeometry(geometry, options.material, { points: ends, radius });
  }

  /** Adds a ring around `axis`, which defaults to +Y. */
  addTorus(options: RoundOptions & { center: Vector; axis?: Vector; radius: number; tubeRadius: number }): void {
    const { center, axis = UP, radius, tubeRadius, material, sideCount = this.getSideCount(radius) } = options;
    const geometry = new TorusGeometry(radius, tubeRadius, this.isDetailed ? 6 : 3, sideCount).rotateX(Math.PI / 2);
    this.withAxis(center, addVectors(center, axis)).addGeometry(geometry, material);
  }

  /** Adds a solid pipe that curves smoothly through `points`. */
  addPipe({ points, radius, material, sideCount = this.getSideCount(radius) }: RoundOptions & Tube): void {
    const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
    const segmentCount = (points.length - 1) * (this.isDetailed ? 4 : 1);
    this.addGeometry(new TubeGeometry(curve, segmentCount, radius, sideCount), material, { points, radius });
  }

  /** Use for wires, lattice members, braces and rods: a solid thinner than a pixel breaks up without multisampling. */
  addRibbon({ material, ...tube }: Tube & { material: Material }): void {
    this.shapes.ribbons.push({ ...this.transformTube(tube), material, part: this.part });
  }

  addStraightRibbon({ from, to, radius, material }: Rod & { material: Material }): void {
    this.addRibbon({ points: [from, to], radius, material });
  }

  /** Adds a straight thin member: a ribbon at the coarse level and a cylinder at the detailed level. */
  addRod(options: RoundOptions & Rod): void {
    const { radius, sideCount = radius < 0.04 ? 6 : 8 } = options;
    if (this.isDetailed) this.addCylinder({ ...options, sideCount });
    else this.addStraightRibbon(options);
  }

  /** Adds a flat plate whose `outline` lies in the XY plane, centered on Z = 0. */
  addPlate(options: { outline: Outline; thickness: number; material: Material }): void {
    const shape = new Shape(options.outline.map(([x, y]) => new Vector2(x, y)));
    const geometry = new ExtrudeGeometry(shape, { depth: options.thickness, bevelEnabled: false });
    this.addGeometry(geometry.translate(0, 0, -options.thickness / 2), options.material);
  }

  private withMatrix(localMatrix: Matrix4): ShapeBuilder {
    return new ShapeBuilder(this.shapes, this.isDetailed, this.matrix.clone().multiply(localMatrix), this.part);
  }

  private transformTube({ points, radius }: Tube): Tube {
    return { points: points.map((point) => transformPoint(point, this.matrix)), radius };
  }

  private getSideCount(radius: number): number {
    if (!this.isDetailed) return radius < 0.3 ? 5 : 9;
    if (radius < 0.04) return 6;
    return radius < 0.25 ? 12 : 20;
  }
}
