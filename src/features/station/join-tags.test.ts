import { joinTags } from './join-tags';

test('prevents a line break inside a tag, and allows one in a hyphenated word', () => {
  expect(joinTags('52-L1 leaves BUS-A de-energized')).toBe('52-\u2060L1 leaves BUS-\u2060A de-energized');
});
