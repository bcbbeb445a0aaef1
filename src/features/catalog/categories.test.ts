import { categorySchema } from './catalog-schema';
import { categories, getCategory } from './categories';

test('every category matches the schema', () => {
  expect(categorySchema.array().parse(categories)).toEqual(categories);
});

test('lists eight categories in display order', () => {
  expect(categories.map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('getCategory returns the category with the given id', () => {
  expect(getCategory('auxiliary-power').name).toBe('Auxiliary Power');
});
