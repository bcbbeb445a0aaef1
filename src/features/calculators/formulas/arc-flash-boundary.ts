import type { Calculation, Values } from './calculation';
import { computeArcExposure, computeReducedCurrentFactor, JOULES_PER_CALORIE } from './ieee-1584/arc-exposure';
import { computeEnclosureCorrectionFactor } from './ieee-1584/enclosure-correction';
import { ELECTRODE_CONFIGURATIONS, type Equipment } from './ieee-1584/equipment';
import { findLimitViolation } from './ieee-1584/model-limits';

type Inputs = Values<
  | 'voltageV'
  | 'boltedFaultKa'
  | 'electrodeConfiguration'
  | 'gapMm'
  | 'workingDistanceMm'
  | 'arcDurationMs'
  | 'reducedArcDurationMs'
  | 'enclosureHeightMm'
  | 'enclosureWidthMm'
  | 'enclosureDepthMm'
>;
type ResultKey =
  | 'arcFlashBoundaryMm'
  | 'incidentEnergyCalPerCm2'
  | 'fullArcingCurrentKa'
  | 'fullEnergyJPerCm2'
  | 'fullBoundaryMm'
  | 'reducedArcingCurrentKa'
  | 'reducedEnergyJPerCm2'
  | 'reducedBoundaryMm'
  | 'enclosureCorrectionFactor';

/** The IEEE 1584-2018 model. The reduced current can govern even at equal durations, so both cases are computed. */
export function computeArcFlashBoundary(inputs: Inputs): Calculation<ResultKey> {
  const equipment: Equipment = {
    ...inputs,
    configuration: ELECTRODE_CONFIGURATIONS[inputs.electrodeConfiguration - 1],
    voltageKv: inputs.voltageV / 1000,
  };
  const violation = findLimitViolation(equipment);
  if (violation) return violation;

  const full = computeArcExposure(equipment, inputs.arcDurationMs, 1);
  const reduced = computeArcExposure(equipment, inputs.reducedArcDurationMs, computeReducedCurrentFactor(equipment));
  return {
    isValid: true,
    results: {
      arcFlashBoundaryMm: Math.max(full.boundaryMm, reduced.boundaryMm),
      incidentEnergyCalPerCm2: Math.max(full.energyJPerCm2, reduced.energyJPerCm2) / JOULES_PER_CALORIE,
      fullArcingCurrentKa: full.arcingCurrentKa,
      fullEnergyJPerCm2: full.energyJPerCm2,
      fullBoundaryMm: full.boundaryMm,
      reducedArcingCurrentKa: reduced.arcingCurrentKa,
      reducedEnergyJPerCm2: reduced.energyJPerCm2,
      reducedBoundaryMm: reduced.boundaryMm,
      enclosureCorrectionFactor: computeEnclosureCorrectionFactor(equipment),
    },
  };
}
