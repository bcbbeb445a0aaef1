import { createSearch } from '@/features/catalog/create-search';

import { glossaryTerms } from './glossary-terms';

export const searchTerms = createSearch(glossaryTerms, ({ term, aliases }) => ({ names: [term], aliases }));
