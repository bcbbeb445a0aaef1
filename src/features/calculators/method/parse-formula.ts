export interface FormulaRun {
  text: string;
  position: 'baseline' | 'subscript' | 'superscript';
}

/** A script is the letters and digits after `_` or `^`, or any text in braces: `S_load`, `E^{1/k12}`. */
const SCRIPT_PATTERN = /([_^](?:\{[^}]*\}|[A-Za-z\d.]+))/;

/** Splits one line of formula text into words, between which it may wrap, and each word into runs. */
export function parseFormula(line: string): FormulaRun[][] {
  return line.split(' ').map((word) => word.split(SCRIPT_PATTERN).filter(Boolean).map(parseRun));
}

function parseRun(token: string): FormulaRun {
  if (!SCRIPT_PATTERN.test(token)) return { text: token, position: 'baseline' };
  return { text: token.replace(/[_^{}]/g, ''), position: token.startsWith('_') ? 'subscript' : 'superscript' };
}

/** Returns `line` as a screen reader should speak it. */
export function getSpokenFormula(line: string): string {
  return line.replaceAll('_', ' sub ').replaceAll('^', ' to the power ').replace(/[{}]/g, '');
}
