import { findCalculator } from '@/features/calculators/calculators';
import { findComponent } from '@/features/catalog/components';
import { getStandardByCitation } from '@/features/catalog/standards';
import { devices, findDevice, getDevice } from '@/features/station/devices';

import { deviceNumberSchema, groundingTopicSchema } from './device-number-schema';
import { deviceNumbers, searchDeviceNumbers } from './device-numbers';
import { groundingTopics } from './grounding-topics';

describe('device numbers', () => {
  const numbers = deviceNumbers.map(({ number }) => number);

  test('match the schema', () => {
    expect(deviceNumberSchema.array().parse(deviceNumbers)).toEqual(deviceNumbers);
  });

  test('refer to existing devices', () => {
    expect(deviceNumbers.flatMap(({ deviceTags = [] }) => deviceTags).filter((tag) => !findDevice(tag))).toEqual([]);
  });

  test('run from 1 to 99', () => {
    expect(numbers.map(Number).filter(Number.isInteger)).toEqual(Array.from({ length: 99 }, (_, index) => index + 1));
  });

  test('are unique', () => {
    expect(new Set(numbers).size).toBe(numbers.length);
  });

  test('link the number in each station tag to the card of that device', () => {
    for (const { tag, componentId } of devices.filter((device) => /^\d/.test(device.tag))) {
      const entry = deviceNumbers.find(({ number }) => tag.startsWith(`${number}-`));

      expect(entry?.deviceTags?.map((linkedTag) => getDevice(linkedTag).componentId)).toContain(componentId);
    }
  });

  test.each([
    ['5', '5'],
    ['50 bf', '50BF'],
    ['52A', '52a'],
    ['ANSI 27', '27'],
    ['LOCKOUT', '86'],
    ['restricted earth fault', '87N'],
  ])('rank the right entry first for "%s"', (query, expectedNumber) => {
    expect(searchDeviceNumbers(query)[0].item.number).toBe(expectedNumber);
  });
});

test.each(groundingTopics)(
  'the grounding topic "$title" matches the schema and refers to existing content',
  (topic) => {
    const { citation, componentId = '', calculatorId = '' } = groundingTopicSchema.parse(topic);

    expect(getStandardByCitation(citation)).toBeDefined();
    expect(findComponent(componentId) ?? findCalculator(calculatorId)).toBeDefined();
  },
);
