import { getAttemptQuestion } from './quiz-attempt';
import type { QuizAnswer, QuizAttempt } from './quiz-attempt-record';
import type { QuizQuestion, QuizTopic } from './quiz-schema';
import { QUIZ_TOPICS } from './quiz-topics';

export interface AnsweredQuestion extends QuizAnswer {
  question: QuizQuestion;
  /** 1-based position in the attempt. */
  questionNumber: number;
}

export interface TopicScore {
  topic: QuizTopic;
  score: number;
  questionCount: number;
}

export function getAnsweredQuestions(attempt: QuizAttempt): AnsweredQuestion[] {
  return attempt.answers.map((answer, index) => ({
    ...answer,
    question: getAttemptQuestion(attempt, index),
    questionNumber: index + 1,
  }));
}

export function getMissedQuestions(attempt: QuizAttempt): AnsweredQuestion[] {
  return getAnsweredQuestions(attempt).filter(({ correct }) => !correct);
}

/** Omits the topics of which the attempt has no question. */
export function getTopicScores(attempt: QuizAttempt): TopicScore[] {
  const answeredQuestions = getAnsweredQuestions(attempt);
  return (Object.keys(QUIZ_TOPICS) as QuizTopic[])
    .map((topic) => {
      const topicAnswers = answeredQuestions.filter(({ question }) => question.topic === topic);
      return { topic, score: topicAnswers.filter(({ correct }) => correct).length, questionCount: topicAnswers.length };
    })
    .filter(({ questionCount }) => questionCount > 0);
}

/** Returns the topic with the lowest share of correct answers, or undefined if no single topic is below the others. */
export function findWeakestTopic(topicScores: readonly TopicScore[]): QuizTopic | undefined {
  const [lowest, secondLowest] = topicScores
    .map(({ topic, score, questionCount }) => ({ topic, share: score / questionCount }))
    .sort((a, b) => a.share - b.share);
  return secondLowest && lowest.share < secondLowest.share ? lowest.topic : undefined;
}

export function isPerfectScore({ score, questions }: QuizAttempt): boolean {
  return score === questions.length;
}

/** Returns the score as in "21 of 28". */
export function formatScore({ score, questions }: QuizAttempt): string {
  return `${score} of ${questions.length}`;
}

/** Returns the score as in "75%". */
export function formatScorePercent({ score, questions }: QuizAttempt): string {
  return `${Math.round((100 * score) / questions.length)}%`;
}

/** Returns the label of an unfinished attempt, as in "Resume at 12 of 28". */
export function formatResumeLabel({ answers, questions }: QuizAttempt): string {
  return `Resume at ${answers.length + 1} of ${questions.length}`;
}

/** Returns the text of an attempt's row in a list. */
export function describeAttempt(attempt: QuizAttempt): { title: string; subtitle: string } {
  const { mode, finishedAt, answers, questions } = attempt;
  const modeName = mode === 'full' ? 'Full quiz' : 'Missed only';
  return finishedAt === null
    ? { title: `${answers.length} of ${questions.length} answered`, subtitle: `${modeName} · Unfinished` }
    : { title: `${formatScore(attempt)} correct`, subtitle: `${modeName} · ${formatScorePercent(attempt)}` };
}
