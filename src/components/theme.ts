import type { TextStyle } from 'react-native';

/** Adds an alpha channel to a `#RRGGBB` color. `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const colors = {
  background: '#0B1118',
  surface: '#141C26',
  surfaceRaised: '#1D2835',
  /** Controls and labels that float over the scene. */
  surfaceTranslucent: '#141C26E6',
  /** Dims the screen behind a dialog or drawer. */
  backdrop: '#04070BB8',
  border: '#2A3746',
  /** Sheet handles, inactive tracks and line drawings. */
  borderStrong: '#3A4A5E',
  divider: '#212C39',
  textPrimary: '#EEF3F8',
  textSecondary: '#A9B7C6',
  textTertiary: '#8494A6',
  accent: '#FFB020',
  accentMuted: '#8F6620',
  onAccent: '#1A1200',
  /** The movable part of a switch or slider. */
  thumb: '#FFFFFF',
  highVoltage: '#FFB020',
  mediumVoltage: '#3DD6F5',
  success: '#4ADE9A',
  deviceOpen: '#4ADE9A',
  warning: '#FFD24A',
  danger: '#FF6B63',
  fault: '#FF6B63',
  selection: '#B3E3FF',
  /** Center of the scene's backdrop, which fades to `background`. */
  sceneGlow: '#253850',
  transparent: 'transparent',
} as const;

/** Hues that tell categories, topics and modules apart. */
export const hues = {
  amber: '#FFB020',
  pink: '#FF8FA3',
  blue: '#8FB4FF',
  violet: '#C6A4FF',
  green: '#4ADE9A',
  orange: '#F59E6B',
  cyan: '#3DD6F5',
  lime: '#C9E265',
} as const;

/** Indexed by a category's `order` minus 1. */
export const categoryColors: readonly string[] = Object.values(hues);

export const opacities = {
  subtleTint: 0.08,
  tint: 0.12,
  faint: 0.4,
  disabled: 0.4,
  pressed: 0.65,
  scrim: 0.85,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { tag: 6, tile: 12, button: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = {
  border: 1,
  progressTrack: 4,
  dot: 8,
  chip: 32,
  iconTile: 40,
  sheetHandleWidth: 40,
  touchTarget: 44,
  largeButton: 52,
  listRow: 56,
  thumbnail: 56,
  scoreRing: 104,
  largeScoreRing: 208,
  minTileWidth: 128,
  coverTile: 200,
  header: 52,
  tabBar: 56,
  multilineField: 132,
  tallMultilineField: 172,
  switchTrackWidth: 46,
  switchTrackHeight: 28,
  switchThumb: 22,
  sliderThumb: 24,
  readoutWidth: 116,
  minFieldLabelWidth: 96,
  gaugeTrack: 8,
  gaugeMarker: 20,
  gaugeLabelWidth: 56,
  chartHeight: 180,
  chartLine: 2,
  waveformHeight: 60,
  minPictureCardWidth: 280,
  minColumnWidth: 300,
  legendColumnWidth: 132,
  tagColumnWidth: 72,
  previewHeight: 124,
  maxTabWidth: 120,
  maxMessageWidth: 320,
  toolbarWidth: 300,
  filterPanelWidth: 332,
  sidePanelWidth: 400,
  lessonPanel: 368,
  minLabeledControlsWidth: 336,
  playButtonWidth: 112,
  tallLessonPanel: 460,
  eventTimeWidth: 92,
  maxDialogWidth: 440,
  maxPictureHeight: 480,
  maxTextWidth: 680,
  maxContentWidth: 1240,
} as const;

export const iconSizes = { sm: 16, button: 18, md: 20, lg: 24, xl: 32, xxl: 64 } as const;

export const iconStrokeWidth = 1.75;

export const durationsMs = { control: 200, camera: 700, toast: 5000, screenReaderToast: 30_000 } as const;

/** Limit on the system text scale for labels in a bar that can neither wrap nor scroll. */
export const maxBarFontScale = 1.3;

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} as const;

/** The advance of every glyph of `fonts.mono`, as a fraction of the font size. */
export const monoAdvanceRatio = 0.6;

export const typography = {
  largeTitle: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 23, lineHeight: 28, letterSpacing: -0.2 },
  prompt: { fontFamily: fonts.medium, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  largeBody: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodySemibold: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  primaryButton: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  monoDisplay: { fontFamily: fonts.mono, fontSize: 46, lineHeight: 54, letterSpacing: -1.5 },
  monoLargeTitle: { fontFamily: fonts.mono, fontSize: 30, lineHeight: 38, letterSpacing: -1 },
  monoTitle: { fontFamily: fonts.mono, fontSize: 21, lineHeight: 28 },
  mono: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 22 },
  monoCaption: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  monoTag: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 14 },
  monoLabel: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 14 },
  monoDiagram: { fontFamily: fonts.mono, fontSize: 10, lineHeight: 12 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
