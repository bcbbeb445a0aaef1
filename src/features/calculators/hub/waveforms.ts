/** Maps a position from 0 (left) to 1 (right) to a height from 0 (bottom) to 1 (top). */
export type Trace = (position: number) => number;

/** A decorative sketch of the quantity that a section is about. It is not to scale. */
export interface Waveform {
  signal: Trace;
  /** Drawn dashed behind the signal. */
  reference: Trace;
}

function computeGaussian(position: number, center: number, width: number): number {
  return Math.exp(-(((position - center) / width) ** 2));
}

function computeCosine(cycleCount: number): number {
  return Math.cos(2 * Math.PI * cycleCount);
}

function computeImpulse(position: number): number {
  const elapsed = Math.max(0, position - 0.3);
  return 0.08 + 1.15 * (Math.exp(-elapsed / 0.32) - Math.exp(-elapsed / 0.018));
}

/** A morning and an evening peak below the nameplate rating. */
export const DAILY_LOAD: Waveform = {
  signal: (position) =>
    0.1 + 0.36 * computeGaussian(position, 0.38, 0.15) + 0.72 * computeGaussian(position, 0.76, 0.16),
  reference: () => 0.95,
};

/** Load current, then a fault whose DC offset decays. */
export const OFFSET_FAULT: Waveform = {
  signal: (position) => {
    const elapsed = position - 0.3;
    const alternating = computeCosine(10 * elapsed);
    return elapsed < 0 ? 0.4 - 0.06 * alternating : 0.34 + 0.36 * (Math.exp(-elapsed / 0.22) - alternating);
  },
  reference: () => 0.4,
};

/** Surface potential across a grid: it peaks above each conductor and falls off outside, below the potential rise. */
export const GRID_POTENTIAL: Waveform = {
  signal: (position) => {
    const distanceOutside = Math.abs(position - 0.55) - 0.25;
    if (distanceOutside > 0) return 0.82 / (1 + 22 * distanceOutside);
    return 0.82 - 0.24 * Math.abs(Math.sin(8 * Math.PI * distanceOutside));
  },
  reference: () => 0.95,
};

/** Voltage, and a current that lags it. */
export const LAGGING_CURRENT: Waveform = {
  signal: (position) => 0.52 - 0.44 * computeCosine(3 * position),
  reference: (position) => 0.52 - 0.28 * computeCosine(3 * position - 0.16),
};

/** A surge, limited by an arrester. */
export const LIGHTNING_IMPULSE: Waveform = {
  signal: (position) => Math.min(0.55, computeImpulse(position)),
  reference: computeImpulse,
};
