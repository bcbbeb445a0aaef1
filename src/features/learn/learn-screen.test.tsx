import { screen } from '@testing-library/react-native';

import { createAttemptStorage, createUnshuffledAttempt } from '@test/quiz-attempts';
import { renderRoute } from '@test/render';
import { pressButton } from '@test/user-actions';

test.each([
  [/^Guided Tour/, '/learn/tour'],
  [/^Quiz/, '/learn/quiz'],
  [/^Fault Simulator/, '/learn/faults'],
  [/^Glossary/, '/learn/glossary'],
  [/^Load Calculator/, '/learn/load'],
  [/^Violations/, '/learn/violations'],
])('the tile %s opens %s', async (name, expectedPathname) => {
  const app = await renderRoute('/learn');

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

const finishedAttempt = createUnshuffledAttempt({ missedIndexes: [0, 1] });
const unfinishedAttempt = createUnshuffledAttempt({ answerCount: 11, dayOfMonth: 2 });

test.each([
  ['28 questions', []],
  ['Last score 26 of 28', [finishedAttempt]],
  ['Resume at 12 of 28', [finishedAttempt, unfinishedAttempt]],
])('the quiz tile reads "%s"', async (expectedStatus, attempts) => {
  await renderRoute('/learn', createAttemptStorage(...attempts));

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});
