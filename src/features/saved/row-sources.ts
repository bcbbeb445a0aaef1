import Unplug from 'lucide-react-native/icons/unplug';

import type { SavedRowContent } from '@/components/saved-list/saved-row';
import { colors } from '@/components/theme';
import { getCategory } from '@/features/catalog/categories';
import { findComponent } from '@/features/catalog/components';
import { getCardHref } from '@/features/catalog/get-card-href';
import { getComponentThumbnail } from '@/features/catalog/thumbnails';

/** The part of a row that describes the content which a record refers to. */
export type RowSource = Omit<SavedRowContent, 'timestamp'>;

/** Describes content that this release lacks. The record stays listed, so that it can be read and deleted. */
export function getUnknownSource(contentId: string): RowSource {
  return { title: contentId, subtitle: 'Not in this version', icon: Unplug, iconColor: colors.textTertiary };
}

export function getComponentSource(componentId: string): RowSource {
  const component = findComponent(componentId);
  if (!component) return getUnknownSource(componentId);
  return {
    title: component.name,
    subtitle: getCategory(component.categoryId).name,
    image: getComponentThumbnail(component.id),
    href: getCardHref(component.id),
  };
}
