import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useRetainedState } from '@/components/navigation/suspended-stack';
import { SectionHeading } from '@/components/section-heading';
import { useDeferredItems } from '@/components/use-deferred-items';

import { AnsweredQuestionCard } from './answered-question-card';
import { getAnsweredQuestions, getMissedQuestions, type AnsweredQuestion } from './attempt-results';
import type { QuizAttempt } from './quiz-attempt-record';

/** Enough cards to fill a tablet. */
const INITIAL_CARD_COUNT = 4;

function ReviewSection({ title, questions }: { title: string; questions: AnsweredQuestion[] }): ReactElement | null {
  const mountedQuestions = useDeferredItems(questions, INITIAL_CARD_COUNT);
  if (questions.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {mountedQuestions.map((answeredQuestion) => (
        <AnsweredQuestionCard key={answeredQuestion.questionId} {...answeredQuestion} />
      ))}
    </>
  );
}

/** Explains the missed questions, and on request the correct ones. Without a miss, those are shown at once. */
export function AttemptReview({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const missedQuestions = getMissedQuestions(attempt);
  const correctQuestions = getAnsweredQuestions(attempt).filter(({ correct }) => correct);
  const [isExpanded, setIsExpanded] = useRetainedState(`isReviewExpanded/${attempt.id}`, false);
  const isCollapsed = !isExpanded && missedQuestions.length > 0 && correctQuestions.length > 0;

  return (
    <>
      <ReviewSection title="What you missed" questions={missedQuestions} />
      {isCollapsed ? (
        <Button
          label={`Show what you got right (${correctQuestions.length})`}
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <ReviewSection title="What you got right" questions={correctQuestions} />
      )}
    </>
  );
}
