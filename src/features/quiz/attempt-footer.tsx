import type { Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { DoubleTapGuard } from '@/components/double-tap-guard';
import { PinnedFooter } from '@/components/pinned-footer';

import { AttemptActions } from './attempt-actions';
import { formatResumeLabel, getMissedQuestions } from './attempt-results';
import { getAttemptHref } from './get-attempt-href';
import type { QuizAttempt } from './quiz-attempt-record';
import { quizQuestions } from './quiz-questions';
import { useStartAttempt } from './use-start-attempt';

interface AttemptFooterProps {
  attempt: QuizAttempt;
  /** Opens the resumed or new attempt. */
  openRoute: (href: Href) => void;
}

/** Offers a new attempt, and to resume `attempt` or retry its missed questions. */
export function AttemptFooter({ attempt, openRoute }: AttemptFooterProps): ReactElement {
  const startAttempt = useStartAttempt(openRoute);

  function getMainAction(): ComponentProps<typeof AttemptActions>['mainAction'] {
    if (attempt.finishedAt === null) {
      return { label: formatResumeLabel(attempt), onPress: () => openRoute(getAttemptHref(attempt)) };
    }
    const missedQuestions = getMissedQuestions(attempt).map(({ question }) => question);
    if (missedQuestions.length === 0) return undefined;
    return { label: 'Retry missed only', onPress: () => startAttempt('missedOnly', missedQuestions) };
  }

  return (
    <PinnedFooter>
      <DoubleTapGuard>
        <AttemptActions mainAction={getMainAction()} onNewAttempt={() => startAttempt('full', quizQuestions)} />
      </DoubleTapGuard>
    </PinnedFooter>
  );
}
