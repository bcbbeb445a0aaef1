import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { StackScreen } from '@/components/stack-screen';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';

import { ViolationDetail } from './violation-detail';
import { findViolation } from './violations';

export function ViolationScreen(): ReactElement {
  const violation = findViolation(useLocalSearchParams<{ id: string }>().id);
  if (!violation) return <NotFoundScreen subject="Violation" />;
  return (
    <StackScreen
      title="Violations"
      action={<BookmarkButton targetType="violation" targetId={violation.id} isIconOnly />}
    >
      <ViolationDetail violation={violation} />
    </StackScreen>
  );
}
