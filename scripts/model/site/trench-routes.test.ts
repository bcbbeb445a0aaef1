import { getComponentDevices } from '@/features/station/devices';

import { createStation } from '../create-station';
import { cableRoutes } from './trench-routes';

const MAX_CABINET_DISTANCE = 3;

test('a control cable starts under every breaker and transformer', () => {
  const { placements } = createStation();
  const devices = ['hv-circuit-breaker', 'mv-circuit-breaker', 'power-transformer'].flatMap(getComponentDevices);
  const cableStarts = cableRoutes.map(({ points }) => points[0]);
  const cabledTags = placements
    .filter(({ position }) =>
      cableStarts.some(([x, z]) => Math.hypot(x - position[0], z - position[2]) < MAX_CABINET_DISTANCE),
    )
    .flatMap(({ tags }) => Object.values(tags));

  expect(cableRoutes).toHaveLength(devices.length);
  expect(cabledTags).toEqual(expect.arrayContaining(devices.map(({ tag }) => tag)));
});
