import type { Calculation, Values } from './calculation';

type Inputs = Values<
  | 'soilResistivityOhmM'
  | 'surfaceResistivityOhmM'
  | 'surfaceThicknessM'
  | 'shockDurationS'
  | 'bodyWeightKg'
  | 'meshVoltageV'
  | 'stepVoltageV'
>;
type ResultKey = 'tolerableTouchV' | 'tolerableStepV' | 'surfaceDeratingFactor' | 'utilizationPercent' | 'bodyConstant';

const BODY_RESISTANCE_OHM = 1000;
/** Dalziel's constant k, in A·√s. */
const BODY_CONSTANTS_BY_WEIGHT_KG: Record<number, number> = { 50: 0.116, 70: 0.157 };
const DERATING_CONSTANT_M = 0.09;
/** The resistance of one foot, in ohms, for each ohm-meter of the resistivity under it. */
const FOOT_CONSTANT_PER_M = 3;

/** Tolerable touch and step voltage, per IEEE 80-2013. */
export function computeTouchStepVoltage({
  soilResistivityOhmM,
  surfaceResistivityOhmM,
  surfaceThicknessM,
  shockDurationS,
  bodyWeightKg,
  meshVoltageV,
  stepVoltageV,
}: Inputs): Calculation<ResultKey> {
  const surfaceDeratingFactor =
    1 -
    (DERATING_CONSTANT_M * (1 - soilResistivityOhmM / surfaceResistivityOhmM)) /
      (2 * surfaceThicknessM + DERATING_CONSTANT_M);
  const footResistanceOhm = FOOT_CONSTANT_PER_M * surfaceDeratingFactor * surfaceResistivityOhmM;
  const bodyConstant = BODY_CONSTANTS_BY_WEIGHT_KG[bodyWeightKg];
  const tolerableCurrentA = bodyConstant / Math.sqrt(shockDurationS);
  // The feet are in parallel in a touch circuit, and in series in a step circuit.
  const tolerableTouchV = (BODY_RESISTANCE_OHM + footResistanceOhm / 2) * tolerableCurrentA;
  const tolerableStepV = (BODY_RESISTANCE_OHM + footResistanceOhm * 2) * tolerableCurrentA;
  const utilizationPercent = 100 * Math.max(meshVoltageV / tolerableTouchV, stepVoltageV / tolerableStepV);
  return {
    isValid: true,
    results: { tolerableTouchV, tolerableStepV, surfaceDeratingFactor, utilizationPercent, bodyConstant },
  };
}
