/** Current of a balanced three-phase load. `voltageV` is line to line. */
export function computeLineCurrentA(apparentPowerKva: number, voltageV: number): number {
  return (1000 * apparentPowerKva) / (Math.sqrt(3) * voltageV);
}
