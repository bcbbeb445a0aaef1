import BookA from 'lucide-react-native/icons/book-a';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unplug from 'lucide-react-native/icons/unplug';

import type { SavedRowContent } from '@/components/saved-list/saved-row';
import { colors, hues } from '@/components/theme';
import { getCategory } from '@/features/catalog/categories';
import { findComponent } from '@/features/catalog/components';
import { getCardHref } from '@/features/catalog/get-card-href';
import { getComponentThumbnail } from '@/features/catalog/thumbnails';
import { findTerm, getTermHref, getTermSummary } from '@/features/glossary/glossary-terms';
import { findViolation, getViolationHref } from '@/features/violations/violations';

/** The part of a row that describes the content which a record refers to. */
export type RowSource = Omit<SavedRowContent, 'timestamp' | 'detail'>;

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
    description: `${component.classification} · ${component.voltageLevel}`,
    href: getCardHref(component.id),
  };
}

export function getTermSource(termId: string): RowSource {
  const term = findTerm(termId);
  if (!term) return getUnknownSource(termId);
  return {
    title: term.term,
    subtitle: 'Glossary',
    icon: BookA,
    iconColor: hues.blue,
    description: getTermSummary(term),
    href: getTermHref(term),
  };
}

export function getViolationSource(violationId: string): RowSource {
  const violation = findViolation(violationId);
  if (!violation) return getUnknownSource(violationId);
  return {
    title: violation.title,
    subtitle: 'Violation',
    icon: ShieldAlert,
    iconColor: hues.green,
    description: violation.remedy,
    href: getViolationHref(violation),
  };
}
