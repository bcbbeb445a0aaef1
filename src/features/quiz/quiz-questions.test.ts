import { findComponent } from '@/features/catalog/components';
import { groupBy } from '@/utils/group-by';

import { quizQuestions } from './quiz-questions';
import { type QuizQuestion, quizQuestionSchema } from './quiz-schema';

function getOptionLengths({ options }: QuizQuestion) {
  return options.map((option) => option.length);
}

test('lists 28 questions with unique ids', () => {
  expect(quizQuestions).toHaveLength(28);
  expect(new Set(quizQuestions.map(({ id }) => id)).size).toBe(28);
});

test('has 7 questions on each topic', () => {
  const questionsByTopic = groupBy(quizQuestions, ({ topic }) => topic);

  expect([...questionsByTopic].map(([topic, questions]) => [topic, questions.length])).toEqual([
    ['operations', 7],
    ['protection', 7],
    ['switching', 7],
    ['safety', 7],
  ]);
});

test.each([
  ['longest', Math.max],
  ['shortest', Math.min],
])('the %s option, ties included, is correct in at most a third of the questions', (_, selectLength) => {
  const guessableQuestions = quizQuestions.filter((question) => {
    const lengths = getOptionLengths(question);
    return lengths[question.correctIndex] === selectLength(...lengths);
  });

  expect(guessableQuestions.length).toBeLessThanOrEqual(quizQuestions.length / 3);
});

describe.each(quizQuestions)('$id', (question) => {
  test('matches the schema', () => {
    expect(quizQuestionSchema.parse(question)).toEqual(question);
  });

  test('has distinct options', () => {
    expect(new Set(question.options).size).toBe(4);
  });

  test('has no option twice as long as another', () => {
    const lengths = getOptionLengths(question);

    expect(Math.max(...lengths)).toBeLessThan(2 * Math.min(...lengths));
  });

  test('refers to no option by position', () => {
    expect([...question.options, question.explanation].join(' ')).not.toMatch(
      /of the above|\b(option|answer|choice)\b/i,
    );
  });

  test('refers to existing components', () => {
    expect(findComponent(question.componentId)).toBeDefined();
    expect(findComponent(question.pictureComponentId ?? question.componentId)).toBeDefined();
  });
});
