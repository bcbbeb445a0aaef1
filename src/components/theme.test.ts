import { applyOpacity, colors, hues, opacities } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** As defined by WCAG 2. */
function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(lighterColor: string, darkerColor: string) {
  return (getRelativeLuminance(lighterColor) + 0.05) / (getRelativeLuminance(darkerColor) + 0.05);
}

const { textPrimary, textSecondary, textTertiary, success, warning, danger } = colors;

test.each(Object.entries({ textPrimary, textSecondary, textTertiary, success, warning, danger, ...hues }))(
  '%s text has sufficient contrast on the lightest surface',
  (_, color) => {
    expect(getContrastRatio(color, colors.surfaceRaised)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test('danger text has sufficient contrast on its own tint', () => {
  const tintBytes = Buffer.from(danger.slice(1), 'hex');
  const blendedBytes = Buffer.from(colors.surfaceRaised.slice(1), 'hex').map((byte, index) =>
    Math.round(byte + (tintBytes[index] - byte) * opacities.tint),
  );
  const backgroundColor = `#${Buffer.from(blendedBytes).toString('hex')}`;
  expect(getContrastRatio(danger, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('text on the accent color has sufficient contrast', () => {
  expect(getContrastRatio(colors.accent, colors.onAccent)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('applyOpacity appends a two-digit alpha channel', () => {
  expect(applyOpacity('#FFB020', 0.04)).toBe('#FFB0200a');
});
