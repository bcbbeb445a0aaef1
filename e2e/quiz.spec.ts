import { createUnshuffledAttempt, QUIZ_ATTEMPTS_KEY } from '@test/quiz-attempts';
import { createCollectionItem } from '@test/stored-items';

import { expect, test } from './support/fixtures';
import { emulateScreen } from './support/screen';
import { seedStorage } from './support/storage';
import { doubleTapPoint, getCenter } from './support/touch';

test('on a small phone, double taps answer once, show the feedback and advance by one question', async ({ page }) => {
  const attempt = createUnshuffledAttempt({ answerCount: 0 });
  await seedStorage(page, createCollectionItem(QUIZ_ATTEMPTS_KEY, [attempt]));
  await emulateScreen(page, 'small');
  await page.goto(`/learn/quiz/attempts/${attempt.id}`);

  await doubleTapPoint(page, await getCenter(page.getByRole('button', { name: /^D\. / })));
  await expect(page.getByRole('link', { name: 'Main Power Transformer' })).toBeInViewport();

  await doubleTapPoint(page, await getCenter(page.getByRole('button', { name: 'Next question' })));
  await expect(page.getByRole('heading', { name: 'Question 2 of 28' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Questions answered' })).toHaveAttribute('aria-valuenow', '1');
});
