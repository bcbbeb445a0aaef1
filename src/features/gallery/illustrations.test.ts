import { findComponent } from '@/features/catalog/components';

import { getIllustrationImages } from './gallery-images';
import { illustrationSchema } from './illustration-schema';
import { illustrations } from './illustrations';

test('lists 12 illustrations with unique ids', () => {
  expect(illustrations).toHaveLength(12);
  expect(new Set(illustrations.map(({ id }) => id)).size).toBe(12);
});

describe.each(illustrations)('$id', (illustration) => {
  test('matches the schema', () => {
    expect(illustrationSchema.parse(illustration)).toEqual(illustration);
  });

  test('names the bundled picture that the build writes for its id', () => {
    expect(illustration.asset).toBe(`${illustration.id}.webp`);
    expect(getIllustrationImages(illustration)).toBeDefined();
  });

  test('links only to existing cards', () => {
    const componentIds = [illustration, ...illustration.parts].flatMap(({ componentId }) => componentId ?? []);

    expect(componentIds.filter((componentId) => !findComponent(componentId))).toEqual([]);
  });
});
