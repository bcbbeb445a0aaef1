import { Matrix4 } from 'three';

import { toRadians } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import { ShapeBuilder, transformPoint } from './geometry/shape-builder';
import type { Jumper, Run, Shapes, ViewHint } from './model-types';

export type DetailLevel = 'coarse' | 'detailed';

/** One equipment type, modeled around its own origin at grade. */
export interface Prototype {
  name: string;
  /** Maximum triangles of one placement, counting two per ribbon segment. */
  triangleBudget: Record<DetailLevel, number>;
  /** Runs once per level of detail. Every slot needs shapes at both levels. */
  addShapes: (builder: ShapeBuilder) => void;
  /** Conductor attachment points by name, one point per phase. */
  terminals?: Record<string, { slot: string; points: readonly Vector[] }>;
  viewHintsBySlot?: Record<string, ViewHint>;
  /** Where each placement shows the tag of its main slot, on a surface that faces +Z. */
  tagPlate?: { center: Vector; textHeight: number };
}

export interface Placement {
  prototype: Prototype;
  position: Vector;
  /** Right-handed rotation about +Y: 90 turns the prototype's +X toward -Z. */
  rotationDeg?: 0 | 90 | 180 | 270;
  /** Device tag by slot. */
  tags: Record<string, string>;
}

export type PlacementTransform = Pick<Placement, 'position' | 'rotationDeg'>;

/** One area of the station, in world coordinates. */
export interface StationSection {
  placements: Placement[];
  jumpers: Jumper[];
  runs: Run[];
  /** Overrides the prototype's hint for one device, in world coordinates. */
  viewHintsByTag?: Record<string, ViewHint>;
}

export function buildShapes(prototype: Prototype, level: DetailLevel): Shapes {
  const shapes: Shapes = { solids: [], ribbons: [] };
  prototype.addShapes(new ShapeBuilder(shapes, level === 'detailed'));
  return shapes;
}

export function getPlacementMatrix({ position, rotationDeg = 0 }: PlacementTransform): Matrix4 {
  return new Matrix4().makeRotationY(toRadians(rotationDeg)).setPosition(...position);
}

export function toWorldPoints(transform: PlacementTransform, points: readonly Vector[]): Vector[] {
  const matrix = getPlacementMatrix(transform);
  return points.map((point) => transformPoint(point, matrix));
}

/** Returns the world position of each phase of a terminal. */
export function getTerminalPoints(placement: Placement, terminalName: string): Vector[] {
  const terminal = placement.prototype.terminals?.[terminalName];
  if (!terminal) throw new Error(`Prototype "${placement.prototype.name}" has no terminal "${terminalName}"`);
  return toWorldPoints(placement, terminal.points);
}

export function mergeSections(sections: readonly Partial<StationSection>[]): StationSection {
  return {
    placements: sections.flatMap((section) => section.placements ?? []),
    jumpers: sections.flatMap((section) => section.jumpers ?? []),
    runs: sections.flatMap((section) => section.runs ?? []),
    viewHintsByTag: Object.fromEntries(sections.flatMap((section) => Object.entries(section.viewHintsByTag ?? {}))),
  };
}
