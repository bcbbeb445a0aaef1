import { compileQuery, normalizePhrases, type QueryPatterns } from './search-patterns';

/** A longer query matches nothing. */
export const MAX_QUERY_LENGTH = 200;

/** Lower is better. */
const MATCH_RANKS = {
  exactName: 0,
  exactAlias: 1,
  nameTokens: 2,
  namePrefix: 3,
  aliasTokens: 4,
  aliasPrefix: 5,
  unorderedTerms: 6,
  detail: 7,
} as const;

export interface SearchFields {
  names: readonly string[];
  /** Abbreviations and other names. */
  aliases?: readonly string[];
  /** Ranked last. One entry must contain every term of the query. */
  details?: readonly string[];
}

export interface SearchMatch<Item> {
  item: Item;
  /** 0 is an exact name. Ranks from different searches are comparable. */
  rank: number;
  /** The entry of `details` that matched, if no name or alias did. */
  detail?: string;
}

interface IndexEntry<Item> {
  item: Item;
  names: string;
  aliases: string;
  details: { text: string; normalizedText: string }[];
}

function createIndexEntry<Item>(item: Item, { names, aliases = [], details = [] }: SearchFields): IndexEntry<Item> {
  return {
    item,
    names: normalizePhrases(names),
    aliases: normalizePhrases(aliases),
    details: details.map((text) => ({ text, normalizedText: normalizePhrases([text]) })),
  };
}

function getNameRank({ names, aliases }: IndexEntry<unknown>, patterns: QueryPatterns): number | undefined {
  if (!patterns.prefix.test(names) && !patterns.prefix.test(aliases)) {
    const hasEveryTerm = patterns.terms.every((term) => term.test(names) || term.test(aliases));
    return hasEveryTerm ? MATCH_RANKS.unorderedTerms : undefined;
  }
  if (patterns.exact.test(names)) return MATCH_RANKS.exactName;
  if (patterns.exact.test(aliases)) return MATCH_RANKS.exactAlias;
  if (patterns.tokens.test(names)) return MATCH_RANKS.nameTokens;
  if (patterns.prefix.test(names)) return MATCH_RANKS.namePrefix;
  return patterns.tokens.test(aliases) ? MATCH_RANKS.aliasTokens : MATCH_RANKS.aliasPrefix;
}

function matchEntry<Item>(entry: IndexEntry<Item>, patterns: QueryPatterns): SearchMatch<Item> | undefined {
  const rank = getNameRank(entry, patterns);
  if (rank !== undefined) return { item: entry.item, rank };

  const detail = entry.details.find(({ normalizedText }) => patterns.terms.every((term) => term.test(normalizedText)));
  return detail && { item: entry.item, rank: MATCH_RANKS.detail, detail: detail.text };
}

/**
 * Returns a function that lists the matches of a query, best first and otherwise in the order of `items`. A blank
 * query lists every item. Matching ignores case, accents, separators and plurals, and accepts the abbreviations in
 * `search-synonyms.json`.
 *
 * Call it at module level: the index is built once, by the first query that is not blank.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): (query: string) => SearchMatch<Item>[] {
  let index: IndexEntry<Item>[] | undefined;

  return (query) => {
    const trimmedQuery = query.trim();
    if (trimmedQuery === '') return items.map((item) => ({ item, rank: MATCH_RANKS.namePrefix }));

    const patterns = trimmedQuery.length <= MAX_QUERY_LENGTH ? compileQuery(trimmedQuery) : undefined;
    if (!patterns) return [];

    index ??= items.map((item) => createIndexEntry(item, getFields(item)));
    return index
      .map((entry) => matchEntry(entry, patterns))
      .filter((match) => match !== undefined)
      .sort((first, second) => first.rank - second.rank);
  };
}
