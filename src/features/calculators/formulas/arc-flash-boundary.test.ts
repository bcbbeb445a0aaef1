import { createCalculatorRunner } from '@test/calculators';

const { evaluateInputs, expectResults, getBandLevel } = createCalculatorRunner('arc-flash-boundary');

// IEEE 1584-2018, Annex D.1, as transcribed in github.com/LiaungYip/arcflash.
test('reproduces the medium-voltage example', () => {
  expectResults(
    {
      voltageV: 4160,
      boltedFaultKa: 15,
      electrodeConfiguration: 1,
      gapMm: 104,
      workingDistanceMm: 914.4,
      arcDurationMs: 197,
      reducedArcDurationMs: 223,
      enclosureHeightMm: 1143,
      enclosureWidthMm: 762,
      enclosureDepthMm: 508,
    },
    {
      arcFlashBoundaryMm: 1704,
      fullArcingCurrentKa: 12.979,
      fullEnergyJPerCm2: 12.152,
      fullBoundaryMm: 1606,
      reducedArcingCurrentKa: 12.675,
      reducedEnergyJPerCm2: 13.343,
      enclosureCorrectionFactor: 1.284,
    },
  );
});

// IEEE 1584-2018, Annex D.2, as transcribed in github.com/LiaungYip/arcflash.
test('reproduces the low-voltage example', () => {
  expectResults(
    {
      voltageV: 480,
      boltedFaultKa: 45,
      electrodeConfiguration: 1,
      gapMm: 32,
      workingDistanceMm: 609.6,
      arcDurationMs: 61.3,
      reducedArcDurationMs: 319,
      enclosureHeightMm: 610,
      enclosureWidthMm: 610,
      enclosureDepthMm: 254,
    },
    {
      arcFlashBoundaryMm: 2669,
      fullArcingCurrentKa: 28.793,
      fullEnergyJPerCm2: 11.585,
      fullBoundaryMm: 1029,
      reducedArcingCurrentKa: 25.244,
      reducedEnergyJPerCm2: 53.156,
      enclosureCorrectionFactor: 1.085,
    },
  );
});

test('ignores the enclosure in open air', () => {
  expectResults({ electrodeConfiguration: 4, gapMm: 76, enclosureWidthMm: 200 }, { enclosureCorrectionFactor: 1 });
});

test('a shallow enclosure directs less energy at the worker', () => {
  const inputs = { enclosureHeightMm: 355.6, enclosureWidthMm: 304.8 };
  const shallow = evaluateInputs({ ...inputs, enclosureDepthMm: 203.2 }).values;
  const typical = evaluateInputs({ ...inputs, enclosureDepthMm: 204 }).values;
  expect(shallow.incidentEnergyCalPerCm2).toBeLessThan(typical.incidentEnergyCalPerCm2);
});

test.each([
  [{ voltageV: 34500 }, 'Voltage must be from 208 to 15,000 V.'],
  [{ voltageV: 600, boltedFaultKa: 0.4 }, 'Up to 600 V, bolted fault current must be from 0.5 to 106 kA.'],
  [{ voltageV: 601, boltedFaultKa: 66 }, 'Above 600 V, bolted fault current must be from 0.2 to 65 kA.'],
  [{ voltageV: 600, gapMm: 77 }, 'Up to 600 V, electrode gap must be from 6.35 to 76.2 mm.'],
  [{ voltageV: 601, gapMm: 19 }, 'Above 600 V, electrode gap must be from 19.05 to 254 mm.'],
  [{ gapMm: 60, enclosureWidthMm: 239 }, 'Enclosure width must be at least four electrode gaps, 240 mm.'],
])('rejects %j', (inputs, reason) => {
  expect(evaluateInputs(inputs)).toMatchObject({ isValid: false, reason });
});

test.each([
  [1.19, 'ok'],
  [1.2, 'caution'],
  [40, 'caution'],
  [40.1, 'exceed'],
])('%d cal/cm² is %s', (energyCalPerCm2, expectedLevel) => {
  const { arcDurationMs, incidentEnergyCalPerCm2 } = evaluateInputs({ boltedFaultKa: 30 }).values;
  const durationMs = (arcDurationMs * energyCalPerCm2) / incidentEnergyCalPerCm2;
  expect(getBandLevel({ boltedFaultKa: 30, arcDurationMs: durationMs, reducedArcDurationMs: durationMs })).toBe(
    expectedLevel,
  );
});
