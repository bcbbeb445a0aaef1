import { calculators, loadHubCalculators } from '@/features/calculators/calculators';
import { categories } from '@/features/catalog/categories';
import { components } from '@/features/catalog/components';
import { faultScenarios } from '@/features/faults/fault-scenarios';
import { glossaryTerms } from '@/features/glossary/glossary-terms';
import { quizQuestions } from '@/features/quiz/quiz-questions';
import { violations } from '@/features/violations/violations';

interface ContentCollection {
  name: string;
  items: readonly unknown[];
  expectedCount: number;
}

const BUNDLED_COLLECTIONS: readonly ContentCollection[] = [
  { name: 'components', items: components, expectedCount: 49 },
  { name: 'categories', items: categories, expectedCount: 8 },
  { name: 'calculators', items: calculators, expectedCount: 15 },
  { name: 'load tools', items: loadHubCalculators, expectedCount: 5 },
  { name: 'quiz questions', items: quizQuestions, expectedCount: 28 },
  { name: 'glossary terms', items: glossaryTerms, expectedCount: 46 },
  { name: 'fault scenarios', items: faultScenarios, expectedCount: 7 },
  { name: 'violations', items: violations, expectedCount: 12 },
];

/** Logs an error for each collection whose item count differs from the expected one. */
export function checkContentCounts(collections = BUNDLED_COLLECTIONS): void {
  for (const { name, items, expectedCount } of collections) {
    if (items.length !== expectedCount) console.error(`Expected ${expectedCount} ${name}, found ${items.length}`);
  }
}
