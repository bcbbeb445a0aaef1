import { SURFACE_FIELDS, type BitField } from '@/features/scene/model/model-format';

/** Indices into a list of materials and a list of parts. */
export interface Surface {
  materialIndex: number;
  partIndex: number;
}

/** Unobstructed fractions, from 0 to 1. */
export interface Lighting {
  skyVisibility: number;
  /** One value for each quarter turn of a placement. */
  sunVisibilities: readonly number[];
}

export const FULL_LIGHTING: Lighting = { skyVisibility: 1, sunVisibilities: [1, 1, 1, 1] };

function getMaxValue({ bitCount }: BitField): number {
  return 2 ** bitCount - 1;
}

function encodeIndex(fieldName: keyof Surface, index: number): number {
  const field = SURFACE_FIELDS[fieldName];
  if (index > getMaxValue(field)) throw new Error(`${fieldName} ${index} exceeds the maximum of ${getMaxValue(field)}`);
  return index << field.offset;
}

function encodeFraction(field: BitField, fraction: number, repeatIndex = 0): number {
  return Math.round(fraction * getMaxValue(field)) << (field.offset + repeatIndex * field.bitCount);
}

export function encodeSurfaceWord(surface: Surface, { skyVisibility, sunVisibilities }: Lighting): number {
  const fields = [
    encodeIndex('materialIndex', surface.materialIndex),
    encodeIndex('partIndex', surface.partIndex),
    encodeFraction(SURFACE_FIELDS.skyVisibility, skyVisibility),
    ...sunVisibilities.map((fraction, index) => encodeFraction(SURFACE_FIELDS.sunVisibility, fraction, index)),
  ];
  return fields.reduce((word, field) => word | field) >>> 0;
}

/** Replaces the word's material index `i` by `materialIndices[i]`, and returns its low and high 16 bits. */
export function remapSurfaceWord(word: number, materialIndices: readonly number[]): [low: number, high: number] {
  const mask = getMaxValue(SURFACE_FIELDS.materialIndex);
  const remappedWord = (word & ~mask) | encodeIndex('materialIndex', materialIndices[word & mask]);
  return [remappedWord & 0xffff, remappedWord >>> 16];
}

export function decodePartIndex(word: number): number {
  return (word >>> SURFACE_FIELDS.partIndex.offset) & getMaxValue(SURFACE_FIELDS.partIndex);
}
