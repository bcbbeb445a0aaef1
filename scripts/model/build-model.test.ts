import { validateBytes } from 'gltf-validator';

import { readModelBytes, readStationModel } from '@test/station-model';

import { createStation } from './create-station';
import { hashGeneratorSource } from './pipeline/create-glb';
import { getTriangleUsage, isOverBudget } from './pipeline/triangle-usage';

test('the committed glb was built from the current source (if not, run `npm run build:model`)', async () => {
  const { sourceHash } = await readStationModel();
  expect(sourceHash).toBe(hashGeneratorSource());
});

test('the glb passes the Khronos validator without errors or warnings', async () => {
  const { issues } = await validateBytes(new Uint8Array(readModelBytes()), { ignoredIssues: ['UNUSED_OBJECT'] });
  expect(issues.messages).toEqual([]);
});

test('the glb is at most 8 MB', () => {
  expect(readModelBytes().byteLength).toBeLessThanOrEqual(8_000_000);
});

test('every prototype is within its triangle budget at both levels', () => {
  const overBudgetNames = getTriangleUsage(createStation())
    .filter(isOverBudget)
    .map(({ prototype }) => prototype.name);
  expect(overBudgetNames).toEqual([]);
});
