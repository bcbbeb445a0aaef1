import { components } from '@/features/catalog/components';

import { glossaryTermSchema } from './glossary-schema';
import { findTerm, getTerm, getTermComponents, getTermSummary, glossaryTerms } from './glossary-terms';

test('lists 46 terms with unique ids', () => {
  expect(glossaryTerms).toHaveLength(46);
  expect(new Set(glossaryTerms.map(({ id }) => id)).size).toBe(46);
});

test('orders terms alphabetically', () => {
  const names = glossaryTerms.map(({ term }) => term);

  expect(names).toEqual([...names].sort(new Intl.Collator('en-US').compare));
});

test('getTermComponents returns the components that link to the term, the one with its id first', () => {
  expect(getTermComponents('recloser').map(({ id }) => id)).toEqual(['recloser', 'overhead-feeder']);
});

test('getTermSummary returns the first sentence of the definition', () => {
  expect(getTermSummary(getTerm('bus'))).toBe('A set of conductors that joins several circuits at one voltage.');
});

describe.each(glossaryTerms)('$id', (term) => {
  test('matches the schema', () => {
    expect(glossaryTermSchema.parse(term)).toEqual(term);
  });

  test('has a summary of 40 to 160 characters', () => {
    expect(getTermSummary(term)).toMatch(/^.{40,160}$/);
  });

  test('is linked from a card', () => {
    expect(getTermComponents(term.id)).not.toEqual([]);
  });

  test('relates only to other existing terms, each once', () => {
    expect(term.relatedIds).toEqual([...new Set(term.relatedIds)].filter((id) => id !== term.id && findTerm(id)));
  });
});

test.each(components)('card $id links to at least two existing terms, each once', ({ glossaryIds }) => {
  expect(glossaryIds.length).toBeGreaterThanOrEqual(2);
  expect(glossaryIds).toEqual([...new Set(glossaryIds)].filter(findTerm));
});
