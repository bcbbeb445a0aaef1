import type { Page } from '@playwright/test';

import { quizQuestions } from '@/features/quiz/quiz-questions';
import { joinQuantities } from '@/utils/join-quantities';

import { expect, test } from '../support/fixtures';

async function answerQuestion(page: Page, shouldBeCorrect: boolean) {
  const headings = await page.getByRole('heading').allTextContents();
  const { options, correctIndex } = quizQuestions.find(({ prompt }) => headings.includes(joinQuantities(prompt)))!;
  const optionIndex = shouldBeCorrect ? correctIndex : (correctIndex + 1) % options.length;
  await page.getByText(options[optionIndex], { exact: true }).tap();
  await expect(
    page.getByRole('heading', { name: shouldBeCorrect ? 'Correct' : 'Not quite', exact: true }),
  ).toBeVisible();
}

test('answering all 28 questions shows a score that Quiz history repeats', async ({ page }) => {
  test.slow();
  await page.goto('/learn');
  await page.getByRole('button', { name: 'Quiz, 28 questions' }).tap();
  await page.getByRole('button', { name: 'Start quiz' }).tap();

  for (let questionNumber = 1; questionNumber <= 28; questionNumber++) {
    await expect(page.getByRole('heading', { name: `Question ${questionNumber} of 28` })).toBeVisible();
    await answerQuestion(page, questionNumber % 4 !== 0);
    await page.getByRole('button', { name: /Next question|See results/ }).tap();
  }
  await expect(page.getByRole('heading', { name: '21 of 28 correct' })).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('tab', { name: 'Saved' }).tap();
  await page.getByRole('tab', { name: 'Quiz history' }).tap();
  const attemptRows = page.getByRole('button', { name: /of 28/ });
  await expect(attemptRows).toHaveText([/21 of 28 correct/]);

  await attemptRows.tap();
  await expect(page.getByRole('heading', { name: '21 of 28 correct' })).toBeVisible();
});
