import synonymRecords from './content/search-synonyms.json';

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TOKEN_PATTERN = /[a-z]+|\d+/g;

const PLURAL_RULES = [
  { pattern: /^([a-z]{3,})s$/, replacement: '$1' },
  { pattern: /^([a-z]{3,})es$/, replacement: '$1' },
  { pattern: /^([a-z]{3,})ies$/, replacement: '$1y' },
];

const synonymsByTerm = new Map<string, string[]>(Object.entries(synonymRecords));

/** Patterns over the output of `normalizePhrases`. Every match starts at the start of a token. */
export interface QueryPatterns {
  /** The query is a complete phrase. */
  exact: RegExp;
  /** The query is a run of complete tokens. */
  tokens: RegExp;
  /** As `tokens`, but the last token may be incomplete. */
  prefix: RegExp;
  /** One prefix pattern for each whitespace-separated term. */
  terms: RegExp[];
}

/** Splits `text` into lowercase runs of letters or digits: "52-L1" and "52l1" both give 52, l and 1. */
function splitTokens(text: string): string[] {
  // On Android `normalize` calls into Java, so ASCII text skips it.
  const decomposedText = NON_ASCII_PATTERN.test(text) ? text.normalize('NFKD') : text;
  return decomposedText.replace(COMBINING_MARK_PATTERN, '').toLowerCase().match(TOKEN_PATTERN) ?? [];
}

/** Joins `phrases` into one delimited string: ["CT-L1", "SF₆ gas"] gives "| ct l 1 | sf 6 gas |". */
export function normalizePhrases(phrases: readonly string[]): string {
  return `| ${phrases.map((phrase) => splitTokens(phrase).join(' ')).join(' | ')} |`;
}

/** Matches the letters and digits of `text` with or without a token boundary between any two. */
function getLiteralSource(text: string): string {
  return [...splitTokens(text).join('')].join(' ?');
}

/** Matches `term` as a prefix, or its singular or a synonym as complete tokens. */
function getTermSource(term: string): string {
  const singulars = PLURAL_RULES.filter(({ pattern }) => pattern.test(term)).map(({ pattern, replacement }) =>
    term.replace(pattern, replacement),
  );
  const variants = [...singulars, ...(synonymsByTerm.get(term) ?? [])];
  const sources = [getLiteralSource(term), ...variants.map((variant) => `${getLiteralSource(variant)}(?= )`)];
  return `(?:${sources.join('|')})`;
}

/** Returns undefined if `query` has no letter or digit. */
export function compileQuery(query: string): QueryPatterns | undefined {
  const termSources = query
    .split(/\s+/)
    .map((term) => splitTokens(term).join(''))
    .filter((term) => term !== '')
    .map(getTermSource);
  if (termSources.length === 0) return undefined;

  const phraseSource = termSources.join(' ?');
  return {
    exact: new RegExp(`\\| ${phraseSource} \\|`),
    tokens: new RegExp(` ${phraseSource} `),
    prefix: new RegExp(` ${phraseSource}`),
    terms: termSources.map((source) => new RegExp(` ${source}`)),
  };
}
