/** Assumed for the first frame of a transition, since the previous frame may be arbitrarily old. */
const FIRST_FRAME_DURATION_MS = 16;

/** Moves each of its values toward a target at a constant rate. The first targets apply at once. */
export class Transition {
  readonly values: Float32Array;
  private targets: Float32Array;
  private activeIndices: number[] = [];
  private previousTimeMs: number | null = null;
  private hasAdvanced = false;

  /** `durationsMs` repeats along the values, and gives the time for a change of 1. */
  constructor(
    initialValues: Float32Array,
    private readonly durationsMs: readonly number[],
  ) {
    this.values = initialValues.slice();
    this.targets = initialValues;
  }

  get isActive(): boolean {
    return this.activeIndices.length > 0;
  }

  setTargets(targets: Float32Array): void {
    if (!this.isActive) this.previousTimeMs = null;
    this.targets = targets;
    this.activeIndices = [];
    for (let index = 0; index < targets.length; index++) {
      if (targets[index] !== this.values[index]) this.activeIndices.push(index);
    }
  }

  /** Returns whether any value changed. */
  advanceTo(timeMs: number, isInstant: boolean): boolean {
    const shouldSnap = isInstant || !this.hasAdvanced;
    this.hasAdvanced = true;
    if (!this.isActive) return false;
    const elapsedMs =
      this.previousTimeMs === null ? FIRST_FRAME_DURATION_MS : Math.max(timeMs - this.previousTimeMs, 0);
    this.previousTimeMs = timeMs;
    this.activeIndices = this.activeIndices.filter((index) => {
      const durationMs = this.durationsMs[index % this.durationsMs.length];
      const difference = this.targets[index] - this.values[index];
      const isFinished = shouldSnap || Math.abs(difference) * durationMs <= elapsedMs;
      this.values[index] = isFinished
        ? this.targets[index]
        : this.values[index] + (Math.sign(difference) * elapsedMs) / durationMs;
      return !isFinished;
    });
    return true;
  }
}
