import type { CatalogComponent } from '@/features/catalog/catalog-schema';
import { components } from '@/features/catalog/components';
import { createLookup } from '@/utils/create-lookup';

import termRecords from './content/terms.json';
import type { GlossaryTerm } from './glossary-schema';

/** In alphabetical order. */
export const glossaryTerms: readonly GlossaryTerm[] = termRecords;

export const { find: findTerm, get: getTerm } = createLookup(glossaryTerms, (term) => term.id, 'glossary term id');

/** Returns the components whose cards link to the term. A component with the term's own id comes first. */
export function getTermComponents(termId: string): CatalogComponent[] {
  return components
    .filter((component) => component.glossaryIds.includes(termId))
    .sort((a, b) => Number(b.id === termId) - Number(a.id === termId));
}

/** Returns the first sentence of the definition. */
export function getTermSummary({ definition }: GlossaryTerm): string {
  return definition.slice(0, definition.indexOf('. ') + 1);
}

export function getTermHref({ id }: GlossaryTerm): string {
  return `/learn/glossary/${id}`;
}
