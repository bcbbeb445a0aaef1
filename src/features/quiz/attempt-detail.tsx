import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/scroll-content';

import { AttemptFooter } from './attempt-footer';
import { AttemptReview } from './attempt-review';
import type { QuizAttempt } from './quiz-attempt-record';
import { ScoreSummary } from './score-summary';

/** The results of a finished or unfinished attempt, for the pane beside a list. */
export function AttemptDetail({ attempt }: { attempt: QuizAttempt }): ReactElement {
  return (
    <>
      <ScrollContent>
        <ScoreSummary attempt={attempt} />
        <AttemptReview attempt={attempt} />
      </ScrollContent>
      <AttemptFooter attempt={attempt} openRoute={router.navigate} />
    </>
  );
}
