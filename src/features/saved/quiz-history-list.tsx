import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { SavedList } from '@/components/saved-list/saved-list';
import type { SavedRowContent } from '@/components/saved-list/saved-row';
import { colors, sizes } from '@/components/theme';
import { AttemptDetail } from '@/features/quiz/attempt-detail';
import { describeAttempt } from '@/features/quiz/attempt-results';
import { getAttemptHref } from '@/features/quiz/get-attempt-href';
import { hasKnownQuestions } from '@/features/quiz/quiz-attempt';
import { useQuizAttemptStore } from '@/features/quiz/quiz-attempt-store';
import type { QuizAttempt } from '@/features/quiz/quiz-attempt-record';
import { ScoreRing } from '@/features/quiz/score-ring';

import { NothingSaved } from './nothing-saved';
import { UnknownContent } from './unknown-content';

function getAttemptRowContent(attempt: QuizAttempt): SavedRowContent {
  return {
    ...describeAttempt(attempt),
    leading: (
      <ScoreRing attempt={attempt} diameter={sizes.thumbnail}>
        <Icon icon={ListChecks} color={colors.textSecondary} />
      </ScoreRing>
    ),
    timestamp: attempt.finishedAt ?? attempt.startedAt,
    ...(hasKnownQuestions(attempt)
      ? { href: getAttemptHref(attempt), detail: <AttemptDetail attempt={attempt} /> }
      : { detail: <UnknownContent /> }),
  };
}

export function QuizHistoryList(): ReactElement {
  return (
    <SavedList
      collection={useQuizAttemptStore()}
      getRowContent={getAttemptRowContent}
      deletedMessage="Attempt deleted"
      emptyState={
        <NothingSaved
          icon={ListChecks}
          message="Every quiz attempt is kept here, with its score and the questions you missed."
          action={{ label: 'Take the quiz', icon: GraduationCap, onPress: () => router.navigate('/learn/quiz') }}
        />
      }
    />
  );
}
