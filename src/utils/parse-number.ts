export type DecimalSeparator = '.' | ',';

export type ParsedNumber =
  /** `suffix` is the text after the number, such as a unit. */
  | { status: 'parsed'; value: number; suffix: string }
  /** `integerText` and `decimalText` are unambiguous spellings of the two readings. */
  | { status: 'ambiguous'; integerText: string; decimalText: string }
  | { status: 'invalid' };

/** Captures the sign, the digits with their separators, the exponent and the suffix. */
const NUMBER_PATTERN = /^([+-]?) ?([\d.,]+(?:[ '’]\d[\d.,]*)*)(e[+-]?\d+)? ?([^\d\s.,+-].*)?$/i;
/** Captures the integer digits and the decimals of "1100", "5,75" and ".5". */
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Captures the integer part, its group separator and the decimals. Two-digit groups occur in India: "1,00,000". */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** Arabic-Indic, Persian and full-width digits. Each block's zero is at a multiple of 16. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Reads a formatted number, because Hermes lacks `formatToParts` on iOS. */
export function getDeviceDecimalSeparator(): DecimalSeparator {
  return (1.5).toLocaleString().includes(',') ? ',' : '.';
}

function normalizeCharacters(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\u2212/g, '-');
}

/**
 * Parses a number typed with a decimal point or comma, and with or without digit groups.
 *
 * Only text like "1,100" or "1.100" has two readings. Where `decimalSeparator` is a point, the device and the app's own
 * US format agree on it. Where it is a comma they disagree, so the text is reported as ambiguous.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): ParsedNumber {
  const match = NUMBER_PATTERN.exec(normalizeCharacters(text));
  if (!match) return { status: 'invalid' };
  const [, sign, digits, exponent = '', suffix = ''] = match;

  const ungrouped = UNGROUPED_PATTERN.exec(digits);
  const grouped = GROUPED_PATTERN.exec(digits);
  if (ungrouped && grouped && decimalSeparator === ',') {
    return { status: 'ambiguous', integerText: removeSeparators(digits), decimalText: `${digits}0` };
  }

  let literal: string;
  if (grouped && !(ungrouped && digits.includes('.'))) literal = `${removeSeparators(grouped[1])}.${grouped[3] ?? ''}`;
  else if (ungrouped) literal = `${ungrouped[1]}.${ungrouped[2] ?? ''}`;
  else return { status: 'invalid' };

  const value = Number(sign + literal + exponent);
  return Number.isFinite(value) ? { status: 'parsed', value, suffix } : { status: 'invalid' };
}

function removeSeparators(digits: string): string {
  return digits.replace(/\D/g, '');
}
