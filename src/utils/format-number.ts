import { clamp } from './math';

/** Enough for any typed value, and few enough to drop binary rounding error such as 0.30000000000000004. */
export const MAX_DIGIT_COUNT = 12;

const MAX_DECIMAL_COUNT = 12;
const GROUP_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

export function roundToSignificantDigits(value: number, digitCount = MAX_DIGIT_COUNT): number {
  return Number(value.toPrecision(digitCount));
}

function getDecimalCount(value: number, digitCount: number): number {
  const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
  return clamp(digitCount - integerDigitCount, 0, MAX_DECIMAL_COUNT);
}

/** Returns the number that `formatNumber` shows. */
export function roundForDisplay(value: number, digitCount: number): number {
  return Number(value.toFixed(getDecimalCount(value, digitCount)));
}

/**
 * Formats in US style with `digitCount` significant digits, but never rounds the integer part: "35,853", "0.2026".
 * Trailing zeros are dropped. Avoids `Intl`, which calls into Java on Android, because sliders format on every frame.
 */
export function formatNumber(value: number, digitCount = MAX_DIGIT_COUNT): string {
  const fixedText = Math.abs(value).toFixed(getDecimalCount(value, digitCount));
  const [integerDigits, paddedDecimals = ''] = fixedText.split('.');
  const decimals = paddedDecimals.replace(/0+$/, '');
  const sign = value < 0 && Number(fixedText) > 0 ? '−' : '';
  return sign + integerDigits.replace(GROUP_BOUNDARY_PATTERN, ',') + (decimals && `.${decimals}`);
}
