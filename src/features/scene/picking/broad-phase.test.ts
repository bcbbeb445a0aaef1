import fc from 'fast-check';

import { getBoundsCenter } from '@/utils/bounds';
import { readStationModel } from '@test/station-model';

import { findGroupsNearRay, findVolumesNearRay } from './broad-phase';
import { createRay, intersectBox, intersectCylinder } from './ray';

test('the broad phase keeps every group and volume that a ray hits, and drops most groups', async () => {
  const { pickGroups } = (await readStationModel()).manifest;
  const coordinate = fc.integer({ min: -200, max: 200 });
  const eyeArbitrary = fc.tuple(coordinate, fc.integer({ min: 40, max: 200 }), coordinate);

  const property = fc.property(eyeArbitrary, fc.constantFrom(...pickGroups), (eye, group) => {
    const ray = createRay(eye, getBoundsCenter(group.bounds), 0);
    const hitGroups = pickGroups.filter(({ bounds }) => intersectBox(ray, bounds.min, bounds.max) < Infinity);
    const hitVolumes = findVolumesNearRay(group, ray, Infinity).filter(
      ({ shape, min, max, start, end, radius }) =>
        (shape === 'box' ? intersectBox(ray, min, max) : intersectCylinder(ray, start, end, radius)) < Infinity,
    );

    const nearGroups = findGroupsNearRay({ allGroups: pickGroups, includesGroup: () => true }, ray);
    const nearVolumes = findVolumesNearRay(group, ray);
    expect(hitGroups.filter((hitGroup) => !nearGroups.includes(hitGroup))).toEqual([]);
    expect(hitVolumes.filter((hitVolume) => !nearVolumes.includes(hitVolume))).toEqual([]);
    expect(nearGroups.length).toBeLessThan(pickGroups.length / 5);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
