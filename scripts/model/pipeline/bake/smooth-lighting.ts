import type { Lighting } from '../surface-word';
import { LightingAverage } from './lighting-average';

export interface VertexLink {
  vertexIndices: readonly [number, number];
  length: number;
}

/** Blends each linked vertex with its neighbors, mostly the nearest, which removes streaks between thin triangles. */
export function smoothLighting(lightings: readonly Lighting[], links: readonly VertexLink[]): Lighting[] {
  const averages: (LightingAverage | undefined)[] = [];
  for (const { vertexIndices, length } of links) {
    for (const vertexIndex of vertexIndices) {
      const average = (averages[vertexIndex] ??= new LightingAverage());
      for (const sourceIndex of vertexIndices) average.addSample(lightings[sourceIndex], 1 / length ** 2);
    }
  }
  return lightings.map((lighting, index) => averages[index]?.getMean() ?? lighting);
}
