import { createLookup } from '@/utils/create-lookup';
import { groupBy } from '@/utils/group-by';

import type { CatalogComponent } from './catalog-schema';
import { componentRecords } from './component-records';

/** In display order, grouped by category. */
export const components = componentRecords as readonly CatalogComponent[];

export const { find: findComponent, get: getComponent } = createLookup(
  components,
  (component) => component.id,
  'component id',
);

const componentsByCategoryId = groupBy(components, (component) => component.categoryId);

export function getCategoryComponents(categoryId: string): readonly CatalogComponent[] {
  return componentsByCategoryId.get(categoryId) ?? [];
}
