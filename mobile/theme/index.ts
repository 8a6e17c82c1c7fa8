import { Platform, type TextStyle } from 'react-native';

export const palette = {
  page: '#F8F8F5',
  card: '#FFFFFF',
  inset: '#F1F1EA',
  text: '#1C1C1A',
  quiet: '#6A6A62',
  cardBorder: '#E8E8E1',
  controlBorder: '#D4D4CD',
  /** The main button, feature cards and the running watch. */
  feature: '#1C1C1A',
  onFeature: '#FFFFFF',
  quietOnFeature: '#B5B5AE',
  lineOnFeature: '#45453F',
  /** A fill, or text on dark. It has too little contrast for text on light. */
  best: '#D4A017',
  faster: '#1F6F43',
  slower: '#B8463F',
  scrim: 'rgba(28, 28, 26, 0.5)',
} as const;

export type Tint = keyof typeof palette;

export const typeface = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  accent: 'Gelasio_400Regular_Italic',
  figures: 'Cousine_400Regular',
} as const;

/** The width of each character of the figures' face, in ems. */
export const FIGURE_WIDTH = 0.6;

export const lettering = {
  title: { fontFamily: typeface.medium, fontSize: 28, lineHeight: 35, letterSpacing: -0.84 },
  section: { fontFamily: typeface.medium, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  card: { fontFamily: typeface.medium, fontSize: 17, lineHeight: 23, letterSpacing: -0.25 },
  strong: { fontFamily: typeface.medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: typeface.figures,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  detail: { fontFamily: typeface.figures, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: typeface.figures, fontSize: 15, lineHeight: 21 },
  largeFigure: { fontFamily: typeface.figures, fontSize: 21, lineHeight: 27 },
  hugeFigure: { fontFamily: typeface.figures, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
} as const satisfies Record<string, TextStyle>;

export type Lettering = keyof typeof lettering;

export const measure = {
  gutter: 22,
  section: 16,
  row: 10,
  /** The smallest target for a wet thumb. */
  target: 48,
  control: 52,
  /** The width of the app in a desktop browser. */
  column: 480,
} as const;

/** Fills its parent. A browser then lays out a change within it, and not the page around it. */
export const layoutIsland = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  ...Platform.select({ web: { contain: 'strict' } }),
} as const;

export const radius = {
  tile: 10,
  input: 12,
  button: 14,
  card: 16,
  feature: 18,
  sheet: 24,
  round: 999,
} as const;
