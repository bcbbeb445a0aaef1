import { containsPoint, getBoundsCorners } from '@/utils/bounds';
import { addVectors } from '@/utils/vector';

import { createBodyGroups } from '../manifest/create-pick-groups';
import { BUILDING, BUILDING_POSITION } from './building-layout';
import { createControlBuilding } from './create-control-building';

const interiorVolumes = createBodyGroups(createControlBuilding()).filter(({ layer }) => layer === 'interior');

test('everything in the interior layer is within the walls and below the eaves', () => {
  const room = {
    min: addVectors(BUILDING_POSITION, [-BUILDING.length / 2, -0.001, -BUILDING.width / 2]),
    max: addVectors(BUILDING_POSITION, [BUILDING.length / 2, BUILDING.eaveY, BUILDING.width / 2]),
  };

  const outsideCorners = interiorVolumes
    .flatMap(({ bounds }) => getBoundsCorners(bounds))
    .filter((corner) => !containsPoint(room, corner));

  expect(outsideCorners).toEqual([]);
});

test('the building has no interior part, so that selecting it leaves its walls opaque', () => {
  expect(interiorVolumes.map(({ tag }) => tag)).not.toContain('BLDG-1');
});
