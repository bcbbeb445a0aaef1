/** Vertical (V) or horizontal (H) electrodes, in a box (CB), in a box with a barrier (CBB), or in open air (OA). */
export const ELECTRODE_CONFIGURATIONS = ['VCB', 'VCBB', 'HCB', 'VOA', 'HOA'] as const;

export type ElectrodeConfiguration = (typeof ELECTRODE_CONFIGURATIONS)[number];

/** The model uses different equations and limits above this voltage. */
export const MAX_LOW_VOLTAGE_KV = 0.6;

export interface Equipment {
  configuration: ElectrodeConfiguration;
  voltageKv: number;
  boltedFaultKa: number;
  gapMm: number;
  workingDistanceMm: number;
  enclosureHeightMm: number;
  enclosureWidthMm: number;
  enclosureDepthMm: number;
}

export function isOpenAir(configuration: ElectrodeConfiguration): configuration is 'VOA' | 'HOA' {
  return configuration === 'VOA' || configuration === 'HOA';
}
