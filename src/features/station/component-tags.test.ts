import { components, findComponent } from '@/features/catalog/components';

import { devices, findDevice, getComponentDevices } from './devices';

/** Matches any text that starts like a hyphenated device tag, such as "52-L1" or "BUS-A". */
function createTagPattern() {
  const prefixes = new Set(devices.filter(({ tag }) => tag.includes('-')).map(({ tag }) => tag.split('-')[0]));
  return new RegExp(`\\b(?:${[...prefixes].join('|')})-[A-Z0-9]+\\b`, 'g');
}

test('every device belongs to a catalog component', () => {
  expect(devices.filter(({ componentId }) => !findComponent(componentId))).toEqual([]);
});

test.each(components)('the tag of $id is one of its on-site devices', ({ id, tag }) => {
  expect(getComponentDevices(id).map((device) => device.tag)).toContain(tag);
});

test('every tag in card text names a device', () => {
  const mentionedTags = JSON.stringify(components).match(createTagPattern()) ?? [];

  expect(mentionedTags).toContain('52-MT');
  expect(mentionedTags.filter((tag) => !findDevice(tag))).toEqual([]);
});
