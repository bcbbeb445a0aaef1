import type { ReactElement } from 'react';

import type { BookmarkTarget } from '@/features/bookmarks/bookmark-store';
import { findComponent } from '@/features/catalog/components';
import { CardPage } from '@/features/component-card/card-page';
import { findTerm } from '@/features/glossary/glossary-terms';
import { TermDetail } from '@/features/glossary/term-detail';
import { ViolationDetail } from '@/features/violations/violation-detail';
import { findViolation } from '@/features/violations/violations';

import { UnknownContent } from './unknown-content';

export function BookmarkDetail({ targetType, targetId }: BookmarkTarget): ReactElement {
  const component = targetType === 'component' && findComponent(targetId);
  if (component) return <CardPage initialTag={component.tag} />;
  const term = targetType === 'term' && findTerm(targetId);
  if (term) return <TermDetail term={term} />;
  const violation = targetType === 'violation' && findViolation(targetId);
  if (violation) return <ViolationDetail violation={violation} />;
  return <UnknownContent />;
}
