import { formatNumber, roundToSignificantDigits } from '@/utils/format-number';

import unitDefinitions from './unit-definitions.json';

interface Unit {
  /** Empty for a dimensionless quantity. */
  symbol: string;
  dimension: string;
  /** Relative to the other units of the dimension. */
  size: number;
  aliases?: string[];
}

const CUSTOMARY_DIGIT_COUNT = 3;
const MAX_LENGTH_IN_INCHES = 60;
const CUSTOMARY_SYMBOLS: Record<string, string | undefined> = {
  'm²': 'ft²',
  'Ω/km': 'Ω/kft',
  N: 'lbf',
  'N/m': 'lbf/ft',
};

const units: readonly Unit[] = unitDefinitions;
const unitsBySymbol = new Map(units.map((unit) => [unit.symbol, unit]));

/** Maps the ways to type one unit, such as "Ω·m", "ohm-m" and "Ohms m", to one string. */
function normalizeSpelling(spelling: string): string {
  return spelling
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ω|ohms/g, 'ohm')
    .replace(/μ/g, 'u')
    .replace(/[\s·.^-]/g, '');
}

/** Returns the symbol of a typed unit, or undefined if it is unknown. */
export function findUnitSymbol(spelling: string): string | undefined {
  const normalizedSpelling = normalizeSpelling(spelling);
  return units.find(({ symbol, aliases = [] }) =>
    [symbol, ...aliases].map(normalizeSpelling).includes(normalizedSpelling),
  )?.symbol;
}

/** Returns undefined unless both symbols are known and measure the same dimension. */
export function convertUnit(value: number, fromSymbol: string, toSymbol: string): number | undefined {
  const from = unitsBySymbol.get(fromSymbol);
  const to = unitsBySymbol.get(toSymbol);
  if (!from || from.dimension !== to?.dimension) return undefined;
  return roundToSignificantDigits((value * from.size) / to.size);
}

/** Returns the unit as it follows a number: " kVA", "%" or "". */
export function formatUnitSuffix(symbol: string): string {
  return symbol === '' || symbol === '%' ? symbol : ` ${symbol}`;
}

export function formatQuantity(value: number, symbol: string, digitCount?: number): string {
  return formatNumber(value, digitCount) + formatUnitSuffix(symbol);
}

function getCustomarySymbol(value: number, symbol: string): string | undefined {
  const lengthInches = convertUnit(value, symbol, 'in');
  if (lengthInches === undefined) return CUSTOMARY_SYMBOLS[symbol];
  if (lengthInches <= MAX_LENGTH_IN_INCHES) return 'in';
  return symbol === 'km' && value >= 1 ? 'mi' : 'ft';
}

/** Returns a metric length, area or force in US customary units, and undefined for any other quantity. */
export function formatCustomaryQuantity(value: number, symbol: string): string | undefined {
  const customarySymbol = getCustomarySymbol(value, symbol);
  if (customarySymbol === undefined) return undefined;
  const customaryValue = convertUnit(value, symbol, customarySymbol);
  return customaryValue === undefined
    ? undefined
    : formatQuantity(customaryValue, customarySymbol, CUSTOMARY_DIGIT_COUNT);
}
