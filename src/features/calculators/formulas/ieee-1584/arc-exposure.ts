import { interpolateLinear } from '@/utils/math';

import coefficients from './coefficients.json';
import { computeEnclosureCorrectionFactor } from './enclosure-correction';
import { MAX_LOW_VOLTAGE_KV, type Equipment } from './equipment';
import { evaluatePolynomial } from './polynomial';

// Coefficients k1 to k13 are named as in the standard's tables.

type ReferenceVoltageV = 600 | 2700 | 14300;

interface ArcExposure {
  arcingCurrentKa: number;
  energyJPerCm2: number;
  boundaryMm: number;
}

export const JOULES_PER_CALORIE = 4.184;
const BOUNDARY_ENERGY_J_PER_CM2 = 1.2 * JOULES_PER_CALORIE;
/** The leading factor of the standard's energy equations, for a duration in milliseconds. */
const ENERGY_FACTOR = 12.552 / 50;
const REFERENCE_VOLTAGES_V: readonly ReferenceVoltageV[] = [600, 2700, 14300];

/** Returns the ratio of the reduced arcing current to the full one. */
export function computeReducedCurrentFactor({ configuration, voltageKv }: Equipment): number {
  return 1 - 0.5 * evaluatePolynomial(coefficients.arcingCurrentVariation[configuration], voltageKv);
}

/** `currentFactor` is 1 for the full arcing current. */
export function computeArcExposure(equipment: Equipment, durationMs: number, currentFactor: number): ArcExposure {
  if (equipment.voltageKv <= MAX_LOW_VOLTAGE_KV) {
    const referenceCurrentKa = computeReferenceCurrentKa(equipment, 600);
    const arcingCurrentKa = currentFactor * computeLowVoltageCurrentKa(equipment, referenceCurrentKa);
    return computeReferenceExposure(equipment, 600, { durationMs, referenceCurrentKa, arcingCurrentKa });
  }

  const exposures = REFERENCE_VOLTAGES_V.map((voltageV) => {
    const arcingCurrentKa = currentFactor * computeReferenceCurrentKa(equipment, voltageV);
    return computeReferenceExposure(equipment, voltageV, {
      durationMs,
      referenceCurrentKa: arcingCurrentKa,
      arcingCurrentKa,
    });
  });
  return {
    arcingCurrentKa: interpolateExposures(exposures, 'arcingCurrentKa', equipment.voltageKv),
    energyJPerCm2: interpolateExposures(exposures, 'energyJPerCm2', equipment.voltageKv),
    boundaryMm: interpolateExposures(exposures, 'boundaryMm', equipment.voltageKv),
  };
}

function computeReferenceCurrentKa(
  { configuration, boltedFaultKa, gapMm }: Equipment,
  voltageV: ReferenceVoltageV,
): number {
  const [k1, k2, k3, ...polynomial] = coefficients.arcingCurrent[configuration][voltageV];
  const exponent = k1 + k2 * Math.log10(boltedFaultKa) + k3 * Math.log10(gapMm);
  return 10 ** exponent * evaluatePolynomial(polynomial, boltedFaultKa);
}

function computeLowVoltageCurrentKa({ voltageKv, boltedFaultKa }: Equipment, referenceCurrentKa: number): number {
  const voltagePu = voltageKv / MAX_LOW_VOLTAGE_KV;
  return voltagePu / Math.sqrt(1 / referenceCurrentKa ** 2 - (1 - voltagePu ** 2) / boltedFaultKa ** 2);
}

function computeReferenceExposure(
  equipment: Equipment,
  voltageV: ReferenceVoltageV,
  arc: { durationMs: number; referenceCurrentKa: number; arcingCurrentKa: number },
): ArcExposure {
  const { configuration, boltedFaultKa, gapMm, workingDistanceMm } = equipment;
  const { durationMs, referenceCurrentKa, arcingCurrentKa } = arc;
  const row = coefficients.incidentEnergy[configuration][voltageV];
  const [k1, k2, k3] = row;
  const polynomial = row.slice(3, 10);
  const [k11, k12, k13] = row.slice(10);

  const exponent =
    k1 +
    k2 * Math.log10(gapMm) +
    (k3 * referenceCurrentKa) / (boltedFaultKa * evaluatePolynomial(polynomial, boltedFaultKa)) +
    k11 * Math.log10(boltedFaultKa) +
    k12 * Math.log10(workingDistanceMm) +
    k13 * Math.log10(arcingCurrentKa);
  const energyJPerCm2 = ENERGY_FACTOR * (durationMs / computeEnclosureCorrectionFactor(equipment)) * 10 ** exponent;
  const boundaryMm = workingDistanceMm * (BOUNDARY_ENERGY_J_PER_CM2 / energyJPerCm2) ** (1 / k12);
  return { arcingCurrentKa, energyJPerCm2, boundaryMm };
}

/** `exposures` are in the order of `REFERENCE_VOLTAGES_V`. */
function interpolateExposures(exposures: readonly ArcExposure[], key: keyof ArcExposure, voltageKv: number): number {
  const [at600V, at2700V, at14300V] = exposures.map((exposure) => exposure[key]);
  const upperEstimate = interpolateLinear(at2700V, at14300V, (voltageKv - 2.7) / (14.3 - 2.7));
  if (voltageKv > 2.7) return upperEstimate;
  const fraction = (voltageKv - 0.6) / (2.7 - 0.6);
  return interpolateLinear(interpolateLinear(at600V, at2700V, fraction), upperEstimate, fraction);
}
