import { joinQuantities } from './join-quantities';

test('joins a number to its unit symbol, but not to a word', () => {
  expect(joinQuantities('60 A at 230 kV, T1 Arresters')).toBe('60\u00a0A at 230\u00a0kV, T1 Arresters');
});
