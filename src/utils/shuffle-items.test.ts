import { shuffleItems } from './shuffle-items';

test('maps the six equally likely random sequences to the six orders of three items', () => {
  const randomSequences = [0, 0.4, 0.8].flatMap((first) => [0, 0.5].map((second) => [first, second]));

  const orders = randomSequences.map((sequence) => shuffleItems(['a', 'b', 'c'], () => sequence.shift()!).join(''));

  expect(orders.sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
});

test('does not modify its input', () => {
  const items = [1, 2, 3];

  shuffleItems(items, () => 0);

  expect(items).toEqual([1, 2, 3]);
});
