export interface Damper {
  value: number;
  /** Units per second. */
  velocity: number;
}

/**
 * Advances a critically damped spring toward `target`. The closed form is exact for any `elapsedSeconds`, so a slow frame
 * cannot destabilize it. Within `tolerance` it snaps to `target` with no velocity, which lets rendering stop.
 */
export function stepDamper(
  { value, velocity }: Damper,
  target: number,
  { elapsedSeconds, decaySeconds, tolerance }: { elapsedSeconds: number; decaySeconds: number; tolerance: number },
): Damper {
  const seconds = Math.max(elapsedSeconds, 0);
  const offset = value - target;
  const slope = velocity + offset / decaySeconds;
  const decay = Math.exp(-seconds / decaySeconds);
  const nextOffset = (offset + slope * seconds) * decay;
  const nextVelocity = (velocity - (slope * seconds) / decaySeconds) * decay;
  const isSettled = Math.abs(nextOffset) < tolerance && Math.abs(nextVelocity * decaySeconds) < tolerance;
  return isSettled ? { value: target, velocity: 0 } : { value: target + nextOffset, velocity: nextVelocity };
}
