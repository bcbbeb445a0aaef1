import coefficients from './coefficients.json';
import { isOpenAir, MAX_LOW_VOLTAGE_KV, type Equipment } from './equipment';
import { evaluatePolynomial } from './polynomial';

// The standard's equations use both of these conversions, which differ in the sixth digit.
const INCHES_PER_MM = 0.03937;
const MM_PER_INCH = 25.4;

const MIN_TYPICAL_SIDE_MM = 508;
const MAX_UNSCALED_SIDE_MM = 660.4;
const MAX_SIDE_MM = 1244.6;
const MAX_SHALLOW_DEPTH_MM = 203.2;

/** Returns CF, which divides the incident energy. */
export function computeEnclosureCorrectionFactor(equipment: Equipment): number {
  const { configuration, voltageKv, enclosureHeightMm, enclosureWidthMm, enclosureDepthMm } = equipment;
  if (isOpenAir(configuration)) return 1;

  const isShallow =
    voltageKv < MAX_LOW_VOLTAGE_KV &&
    Math.max(enclosureHeightMm, enclosureWidthMm) < MIN_TYPICAL_SIDE_MM &&
    enclosureDepthMm <= MAX_SHALLOW_DEPTH_MM;
  if (isShallow) {
    const sizeInches = (INCHES_PER_MM * (enclosureHeightMm + enclosureWidthMm)) / 2;
    return 1 / evaluatePolynomial(coefficients.enclosureCorrection.shallow[configuration], sizeInches);
  }

  const { a, b } = coefficients.enclosureSizeConstants[configuration];
  const excessScale = (voltageKv + a) / b;
  const widthInches = computeEquivalentSideInches(enclosureWidthMm, excessScale);
  const heightInches = computeEquivalentSideInches(enclosureHeightMm, configuration === 'VCB' ? 1 : excessScale);
  return evaluatePolynomial(coefficients.enclosureCorrection.typical[configuration], (widthInches + heightInches) / 2);
}

/** For a typical enclosure. `excessScale` weights the length beyond `MAX_UNSCALED_SIDE_MM`. */
function computeEquivalentSideInches(sideMm: number, excessScale: number): number {
  if (sideMm < MIN_TYPICAL_SIDE_MM) return MIN_TYPICAL_SIDE_MM / MM_PER_INCH;
  if (sideMm <= MAX_UNSCALED_SIDE_MM) return INCHES_PER_MM * sideMm;
  const excessMm = Math.min(sideMm, MAX_SIDE_MM) - MAX_UNSCALED_SIDE_MM;
  return (MAX_UNSCALED_SIDE_MM + excessMm * excessScale) / MM_PER_INCH;
}
