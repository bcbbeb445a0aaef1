import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_COLLECTION_BYTES } from '@/utils/storage/persisted-collection';
import { InMemoryStorage } from '@test/in-memory-storage';
import { createAttemptStorage, createUnshuffledAttempt, QUIZ_ATTEMPTS_KEY } from '@test/quiz-attempts';
import { advanceTime, renderRoute } from '@test/render';
import { createCollectionItem, getStoredRecords } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

function getOptionLabels() {
  return screen.getAllByRole('button', { name: /^[A-D]\. / }).map(({ props }) => props.accessibilityLabel);
}

test('a double tap on Start quiz starts one attempt', async () => {
  const { storage } = await renderRoute('/learn/quiz');
  const startButton = screen.getByRole('button', { name: 'Start quiz' });

  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Question 1 of 28' })).toBeOnTheScreen();
  expect(getStoredRecords(storage, QUIZ_ATTEMPTS_KEY)).toHaveLength(1);
});

test('resumes after a relaunch with the same question and option order', async () => {
  const app = await renderRoute('/learn/quiz');
  await pressButton('Start quiz');
  await pressButton(/^A\. /);
  await pressButton('Next question');
  const expectedLabels = getOptionLabels();
  app.unmount();

  await renderRoute('/learn/quiz', app.storage);
  await pressButton('Resume at 2 of 28');

  expect(getOptionLabels()).toEqual(expectedLabels);
});

test('offers only the newest unfinished attempt', async () => {
  const olderAttempt = createUnshuffledAttempt({ answerCount: 20, dayOfMonth: 1 });
  const newerAttempt = createUnshuffledAttempt({ answerCount: 3, dayOfMonth: 2 });

  await renderRoute('/learn/quiz', createAttemptStorage(olderAttempt, newerAttempt));

  expect(screen.getByRole('button', { name: /^Resume/ })).toHaveAccessibleName('Resume at 4 of 28');
});

test('New attempt starts from the first question and keeps the unfinished attempt', async () => {
  const { storage } = await renderRoute(
    '/learn/quiz',
    createAttemptStorage(createUnshuffledAttempt({ answerCount: 3 })),
  );

  await pressButton('New attempt');

  expect(screen.getByRole('heading', { name: 'Question 1 of 28' })).toBeOnTheScreen();
  expect(getStoredRecords(storage, QUIZ_ATTEMPTS_KEY)).toHaveLength(2);
});

test('reports full storage instead of starting an attempt', async () => {
  const oversizedAttempt = { ...createUnshuffledAttempt(), padding: 'x'.repeat(MAX_COLLECTION_BYTES) };
  const storage = new InMemoryStorage(createCollectionItem(QUIZ_ATTEMPTS_KEY, [oversizedAttempt]));
  const app = await renderRoute('/learn/quiz', storage);

  await pressButton('Start quiz');

  expect(screen.getByText(/^Storage for quiz attempts is full/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/learn/quiz');
});

test('starts on a second try after a failed write', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { storage } = await renderRoute('/learn/quiz');
  storage.shouldFailWrites = true;
  await pressButton('Start quiz');
  storage.shouldFailWrites = false;

  await pressButton('Start quiz');

  expect(screen.getByRole('heading', { name: 'Question 1 of 28' })).toBeOnTheScreen();
});
