import type { Lighting } from '../surface-word';

/** For a surface whose samples all lie inside other solids. */
const ENCLOSED_LIGHTING: Lighting = { skyVisibility: 0.6, sunVisibilities: [0.6, 0.6, 0.6, 0.6] };

/** A weighted mean of lighting samples. */
export class LightingAverage {
  private weightSum = 0;
  private skySum = 0;
  private readonly sunSums = [0, 0, 0, 0];

  addSample({ skyVisibility, sunVisibilities }: Lighting, weight: number): void {
    this.weightSum += weight;
    this.skySum += skyVisibility * weight;
    sunVisibilities.forEach((visibility, index) => (this.sunSums[index] += visibility * weight));
  }

  addAverage(average: LightingAverage): void {
    this.addSample(average.getMean(), average.weightSum);
  }

  getMean(): Lighting {
    if (this.weightSum === 0) return ENCLOSED_LIGHTING;
    return {
      skyVisibility: this.skySum / this.weightSum,
      sunVisibilities: this.sunSums.map((sum) => sum / this.weightSum),
    };
  }
}
