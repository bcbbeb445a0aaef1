import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/double-tap-guard';
import { createAttemptStorage, createUnshuffledAttempt, QUIZ_ATTEMPTS_KEY } from '@test/quiz-attempts';
import { advanceTime, renderRoute, setScreenSize } from '@test/render';
import { getStoredRecords } from '@test/stored-items';
import { pressButton } from '@test/user-actions';

import { quizQuestions } from './quiz-questions';

const [firstQuestion] = quizQuestions;

function renderAttempt(options: Parameters<typeof createUnshuffledAttempt>[0]) {
  const attempt = createUnshuffledAttempt(options);
  return renderRoute(`/learn/quiz/attempts/${attempt.id}`, createAttemptStorage(attempt));
}

describe('a question', () => {
  test('cannot be skipped', async () => {
    await renderAttempt({ answerCount: 0 });

    expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  });

  test('confirms a correct answer', async () => {
    await renderAttempt({ answerCount: 0 });

    await pressButton('C. 133%');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  });

  test('marks both options after an incorrect answer, explains it and links to the card', async () => {
    await renderAttempt({ answerCount: 0 });

    await pressButton('A. 80%');

    expect(screen.getByRole('button', { name: 'A. 80%. Your answer, incorrect' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'C. 133%. Correct answer' })).toBeDisabled();
    expect(screen.getByText(firstQuestion.explanation)).toBeOnTheScreen();
    expect(screen.getByText('Main Power Transformer')).toBeOnTheScreen();
  });

  test('saves only the first of two taps that precede the write', async () => {
    const { storage } = await renderAttempt({ answerCount: 0 });

    fireEvent.press(screen.getByRole('button', { name: 'A. 80%' }));
    fireEvent.press(screen.getByRole('button', { name: 'C. 133%' }));
    await advanceTime(0);

    expect(getStoredRecords(storage, QUIZ_ATTEMPTS_KEY)[0].answers).toEqual([
      { questionId: firstQuestion.id, chosen: 0, correct: false },
    ]);
  });

  test('keeps its feedback on rotation', async () => {
    await renderAttempt({ answerCount: 0 });
    await pressButton('A. 80%');

    setScreenSize('phoneLandscape');

    expect(screen.getByText(firstQuestion.explanation)).toBeOnTheScreen();
  });

  test('stays unanswered after a failed write', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { storage } = await renderAttempt({ answerCount: 0 });
    storage.shouldFailWrites = true;

    await pressButton('A. 80%');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'A. 80%' })).toBeEnabled();
  });
});

describe('the results', () => {
  test('show the score, the topic breakdown and the missed questions', async () => {
    await renderAttempt({ missedIndexes: [0, 1, 7] });

    expect(screen.getByRole('heading', { name: '25 of 28 correct' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Operations' })).toHaveAccessibilityValue({ now: 5, max: 7 });
    expect(screen.getAllByLabelText(/^Your answer/)).toHaveLength(3);
    expect(screen.getByLabelText('Correct answer: 133%')).toBeOnTheScreen();
    expect(screen.getByText(firstQuestion.explanation)).toBeOnTheScreen();
  });

  test('ignore the second tap of a double tap on See results', async () => {
    await renderAttempt({ answerCount: 27 });
    await pressButton(/^A\. /);

    await pressButton('See results');
    await pressButton('New attempt');

    expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
  });

  test('lead to a retry that is scored out of the missed questions', async () => {
    await renderAttempt({ missedIndexes: [0] });
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Retry missed only');
    await pressButton(/133%/);
    await pressButton('See results');

    expect(screen.getByRole('heading', { name: '1 of 1 correct' })).toBeOnTheScreen();
  });

  test('explain the correct answers on request', async () => {
    await renderAttempt({ questions: quizQuestions.slice(0, 2), missedIndexes: [1] });
    expect(screen.queryByText(firstQuestion.explanation)).not.toBeOnTheScreen();

    await pressButton('Show what you got right (1)');

    expect(screen.getByText(firstQuestion.explanation)).toBeOnTheScreen();
  });

  test('offer no retry for a perfect score', async () => {
    await renderAttempt({ missedIndexes: [] });

    expect(screen.getByText('Perfect score')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry missed only' })).not.toBeOnTheScreen();
  });
});

test('an unknown attempt id is not found', async () => {
  await renderRoute('/learn/quiz/attempts/unknown');

  expect(screen.getByRole('heading', { name: 'Quiz attempt not found' })).toBeOnTheScreen();
});

test('an attempt with an unknown question is not found', async () => {
  await renderAttempt({ questions: [{ ...firstQuestion, id: 'unknown' }] });

  expect(screen.getByRole('heading', { name: 'Quiz attempt not found' })).toBeOnTheScreen();
});
