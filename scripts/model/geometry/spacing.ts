import { interpolateLinear } from '@/utils/math';

/** Returns `count` evenly spaced values that include `first` and `last`. A single value is their midpoint. */
export function getSpacedValues(first: number, last: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    interpolateLinear(first, last, count === 1 ? 0.5 : index / (count - 1)),
  );
}

/** Returns the offsets of three phases from the center phase, in ascending order. */
export function getPhaseOffsets(spacing: number): number[] {
  return [-spacing, 0, spacing];
}

/** Multipliers for a mirrored pair. */
export const SIDES = [-1, 1] as const;

/** Multipliers for the corners of a rectangle, in order around it. */
export const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** Returns each item paired with its successor. */
export function getConsecutivePairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}

/** Divides the range from `first` to `last` into `count` equal intervals. */
export function getIntervals(first: number, last: number, count: number): [start: number, end: number][] {
  return getConsecutivePairs(getSpacedValues(first, last, count + 1));
}
