import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRetainedState } from '@/components/navigation/suspended-stack';
import { NotFoundScreen } from '@/components/not-found-screen';
import { useToast } from '@/components/toast/toast-store';
import { useRecords } from '@/utils/storage/use-records';

import { QuestionView } from './question-view';
import { applyAnswer, hasKnownQuestions } from './quiz-attempt';
import { useQuizAttemptStore } from './quiz-attempt-store';
import type { QuizAttempt } from './quiz-attempt-record';
import { ResultsView } from './results-view';

function AttemptFlow({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const store = useQuizAttemptStore();
  const { showToast } = useToast();
  // One less than the answer count while the feedback for that question is shown.
  const [questionIndex, setQuestionIndex] = useRetainedState('questionIndex', attempt.answers.length);

  async function saveAnswer(optionIndex: number): Promise<void> {
    const result = await store.updateRecord(attempt.id, (stored) => applyAnswer(stored, questionIndex, optionIndex));
    if (!result.ok) showToast({ message: result.message, tone: 'danger' });
  }

  if (questionIndex === attempt.questions.length) return <ResultsView attempt={attempt} />;
  return (
    <QuestionView
      attempt={attempt}
      questionIndex={questionIndex}
      onAnswer={saveAnswer}
      onNext={() => setQuestionIndex(questionIndex + 1)}
    />
  );
}

/** Shows the first unanswered question of an attempt, or the results of a finished one. */
export function AttemptScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const attempt = useRecords(useQuizAttemptStore()).find((candidate) => candidate.id === id);
  if (!attempt || !hasKnownQuestions(attempt)) return <NotFoundScreen subject="Quiz attempt" />;
  return <AttemptFlow key={attempt.id} attempt={attempt} />;
}
