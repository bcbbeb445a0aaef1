import { getComponent } from '@/features/catalog/components';
import { createDiagramLayout } from '@/features/diagram/layout/diagram-layout';
import { findScheduleRows } from '@/features/schedule/find-schedule-rows';
import { devices } from '@/features/station/devices';
import { readStationModel } from '@test/station-model';

const diagramTags = new Set(createDiagramLayout('portrait').symbols.map(({ tag }) => tag));
const scheduleTags = new Set(findScheduleRows('').map(({ tag }) => tag));

test('the schedule lists exactly the devices of the 3D model', async () => {
  const { manifest } = await readStationModel();

  expect(new Set(manifest.pickGroups.flatMap(({ tag }) => tag ?? []))).toEqual(scheduleTags);
});

test('the diagram shows exactly the primary devices, CTs and relays', () => {
  const expectedDevices = devices.filter(
    ({ role, componentId }) =>
      role !== undefined ||
      componentId === 'current-transformer' ||
      getComponent(componentId).categoryId === 'protection-relays',
  );

  expect(diagramTags).toEqual(new Set(expectedDevices.map(({ tag }) => tag)));
});

test('the diagram adds only off-site devices to those of the schedule', () => {
  expect([...diagramTags].filter((tag) => !scheduleTags.has(tag))).toEqual([
    'SOURCE-1',
    'REMOTE-L1',
    'SOURCE-2',
    'REMOTE-L2',
    '89-F4C',
  ]);
});
