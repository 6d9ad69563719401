export const THEME_NAMES = ['dark', 'black'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

/** Colours that both themes share. `heart` is for icons and lines: as text it lacks contrast. */
const INKS = {
  text: '#ffffff',
  muted: '#a3a3a3',
  outline: '#757575',
  onFill: '#121212',
  scrim: '#000000bf',
  primary: '#4facfe',
  success: '#4cd964',
  warning: '#ff9f0a',
  danger: '#ff6b6b',
  profile: '#38bdf8',
  speed: '#00d2ff',
  route: '#10b981',
  block: '#4caf50',
  plan: '#ff9800',
  focus: '#f472b6',
  best: '#ffd700',
  heart: '#ef4444',
  cadence: '#c4a7ff',
} as const;

export const PALETTES = {
  dark: { ...INKS, background: '#121212', card: '#1e1e1e', border: '#333333' },
  black: { ...INKS, background: '#000000', card: '#080808', border: '#1f1f1f' },
} as const satisfies Record<ThemeName, object>;

export type Tone = keyof (typeof PALETTES)['dark'];
export type Palette = Record<Tone, string>;

// Always shown beside a word, since colour alone excludes some riders.
export const SURFACE_COLORS = {
  paved: '#4facfe',
  gravel: '#fbbf24',
  dirt: '#e07b47',
  cobbles: '#c4a7ff',
  unknown: '#94a3b8',
} as const;
export const ZONE_COLORS = [
  '#94a3b8',
  '#4facfe',
  '#4cd964',
  '#fbbf24',
  '#ff9800',
  '#ff6b6b',
  '#c4a7ff',
] as const;
export const GRADE_COLORS = {
  descent: '#4facfe',
  flat: '#10b981',
  rising: '#fbbf24',
  steep: '#ff9800',
  wall: '#ff6b6b',
} as const;

export const SPACE = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { bar: 4, input: 8, button: 12, card: 16, pill: 999 } as const;
export const MIN_TARGET = 48;
export const TAB_BAR_HEIGHT = 60;
export const WIDE_FROM = 900;

/** Each weight is a family of its own, because Android picks no weight within a bundled family. */
export const FONTS = {
  regular: 'Barlow_400Regular',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  heavy: 'Barlow_800ExtraBold',
} as const;

export const TYPE = {
  display: { fontFamily: FONTS.heavy, fontSize: 64, lineHeight: 70 },
  hero: { fontFamily: FONTS.heavy, fontSize: 36, lineHeight: 42 },
  stat: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
export type TypeVariant = keyof typeof TYPE;

/** A six-digit hex colour at a share of its strength. */
export function tint(color: string, strength = 0.15): string {
  return (
    color +
    Math.round(strength * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
