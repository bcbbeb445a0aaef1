export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}
