import { createContext, use } from 'react';
import { StyleSheet, type ColorSchemeName, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#EEF1EA',
  surface: '#FFFFFF',
  divider: '#D5DCD1',
  outline: '#75857A',
  text: '#10231A',
  textMuted: '#4D5F54',
  selected: '#123D2C',
  onSelected: '#FFFFFF',
  board: '#123D2C',
  boardRaised: '#28604A',
  onBoard: '#FFFFFF',
  onBoardMuted: '#C4D9CC',
  plate: '#FAFBF5',
  onPlate: '#10231A',
  accent: '#FFC72C',
  onAccent: '#10231A',
  accentTint: '#FFF3CC',
  teamA: '#1859C4',
  teamB: '#B8430B',
  onTeam: '#FFFFFF',
  teamAText: '#1859C4',
  teamBText: '#A93C08',
  danger: '#B3261E',
  dangerFill: '#B3261E',
  onDanger: '#FFFFFF',
  chartLine: '#1C6B48',
  tableGreen: '#1E6B3F',
  photoDim: 'rgba(0, 0, 0, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#09120E',
  surface: '#14211B',
  divider: '#28382F',
  outline: '#6C8074',
  text: '#EEF3EC',
  textMuted: '#A5B6AA',
  selected: '#E9EDE2',
  onSelected: '#10231A',
  board: '#0F2E22',
  boardRaised: '#22543F',
  plate: '#E9EDE2',
  accentTint: '#372E0E',
  teamAText: '#8DB6FF',
  teamBText: '#FFA471',
  danger: '#FF9C94',
  chartLine: '#6FD3A1',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Fill colors, each with the content color that is legible on it. */
export const TONES = {
  accent: 'onAccent',
  divider: 'text',
  board: 'onBoard',
  boardRaised: 'onBoard',
  plate: 'onPlate',
  selected: 'onSelected',
  surface: 'text',
  teamA: 'onTeam',
  teamB: 'onTeam',
} satisfies Partial<Record<ColorName, ColorName>>;

export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 4;
export const HEADER_HEIGHT = 56;
export const TARGET_SIZE = 48;
export const LARGE_TARGET_SIZE = 64;

export const TEXT_VARIANTS = {
  title: {
    fontFamily: 'SairaStencilOne_400Regular',
    fontSize: 24,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
  heading: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 26 },
  figure: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 24, fontVariant: ['tabular-nums'] },
  button: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 20, letterSpacing: 0.3 },
  label: {
    fontFamily: 'BarlowCondensed_700Bold',
    fontSize: 15,
    textTransform: 'uppercase',
    letterSpacing: 0.8,
  },
  strong: { fontFamily: 'Barlow_600SemiBold', fontSize: 17, fontVariant: ['tabular-nums'] },
  body: { fontFamily: 'Barlow_500Medium', fontSize: 17, fontVariant: ['tabular-nums'] },
  captionStrong: { fontFamily: 'Barlow_600SemiBold', fontSize: 15, fontVariant: ['tabular-nums'] },
  caption: { fontFamily: 'Barlow_500Medium', fontSize: 14, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  columns: { flexDirection: 'row', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  stack: { gap: SPACE.sm },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  toolbar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
  centerText: { textAlign: 'center' },
  /** Keeps controls within reach on a tablet. */
  contentWidth: { width: '100%', maxWidth: 640, alignSelf: 'center' },
});

export const ColorsContext = createContext(LIGHT_COLORS);

export function getColors(scheme: ColorSchemeName): Colors {
  return scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds the style sheet once per color scheme, and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
