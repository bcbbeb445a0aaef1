import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { StackScreen } from '@/components/stack-screen';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';

import { findTerm } from './glossary-terms';
import { TermDetail } from './term-detail';

export function TermScreen(): ReactElement {
  const term = findTerm(useLocalSearchParams<{ id: string }>().id);
  if (!term) return <NotFoundScreen subject="Term" />;
  return (
    <StackScreen title="Glossary" action={<BookmarkButton targetType="term" targetId={term.id} isIconOnly />}>
      <TermDetail term={term} />
    </StackScreen>
  );
}
