import { checkContentCounts } from './content-counts';

test('the bundled content has the expected counts', () => {
  checkContentCounts();

  expect(console.error).not.toHaveBeenCalled();
});

test('a mismatch is logged with both counts', () => {
  jest.spyOn(console, 'error').mockImplementation();

  checkContentCounts([{ name: 'calculators', items: [{}, {}], expectedCount: 15 }]);

  expect(console.error).toHaveBeenCalledWith('Expected 15 calculators, found 2');
});
