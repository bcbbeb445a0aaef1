import { createLookup } from '@/utils/create-lookup';

import type { Category } from './catalog-schema';
import categoryRecords from './content/categories.json';

/** In display order. */
export const categories: readonly Category[] = categoryRecords;

export const { get: getCategory } = createLookup(categories, (category) => category.id, 'category id');
