import { createUnshuffledAttempt } from '@test/quiz-attempts';

import { findWeakestTopic, getTopicScores } from './attempt-results';
import { quizQuestions } from './quiz-questions';

test('getTopicScores counts only the topics in the attempt, in display order', () => {
  const attempt = createUnshuffledAttempt({ questions: quizQuestions.slice(5, 10).reverse(), missedIndexes: [0] });

  expect(getTopicScores(attempt)).toEqual([
    { topic: 'operations', score: 2, questionCount: 2 },
    { topic: 'protection', score: 2, questionCount: 3 },
  ]);
});

test('findWeakestTopic returns the topic with the lowest share of correct answers', () => {
  expect(findWeakestTopic(getTopicScores(createUnshuffledAttempt({ missedIndexes: [0, 14, 15] })))).toBe('switching');
});

test('findWeakestTopic returns nothing for a tie', () => {
  expect(findWeakestTopic(getTopicScores(createUnshuffledAttempt({ missedIndexes: [0, 14] })))).toBeUndefined();
});
