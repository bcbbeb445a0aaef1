import { components } from './components';
import { getComponentThumbnail } from './thumbnails';

test('every component has a thumbnail', () => {
  expect(() => components.forEach(({ id }) => getComponentThumbnail(id))).not.toThrow();
});

test('an unknown component id is named in the error', () => {
  expect(() => getComponentThumbnail('unknown-id')).toThrow('"unknown-id"');
});
