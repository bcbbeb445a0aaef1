import { categoryColors } from '@/components/theme';

import { getCategory } from './categories';

export function getCategoryColor(categoryId: string): string {
  return categoryColors[getCategory(categoryId).order - 1];
}
