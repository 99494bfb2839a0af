// By path: Paper's Babel plugin does not know these two, and would bundle the whole library.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radius = { cell: 8, card: 12, prominent: 16, pill: 999 };

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

/** Keeps the single column readable on tablets and in desktop browsers. */
export const column = { width: '100%', maxWidth: 600, alignSelf: 'center' };

export const shadow = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)' },
  raised: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.28)' },
};

export const REGULAR = 'PublicSans-Regular';
export const BOLD = 'PublicSans-Bold';

const type = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typeScale = {
  caption: type(REGULAR, 12, 16),
  body: type(REGULAR, 14, 20),
  strong: type(BOLD, 14, 20),
  value: type(REGULAR, 16, 22),
  section: type(BOLD, 16, 22),
  action: type(BOLD, 18, 24),
  title: type(BOLD, 20, 26),
  figure: { ...type(BOLD, 24, 30), fontVariant: ['tabular-nums'] },
};

/** Props for text that must leave room for a button or a field when the phone's text is large. */
export const cappedText = { maxFontSizeMultiplier: 1.4 };

const LIGHT = {
  page: '#FEFEFE',
  bar: '#FFFFFF',
  card: '#F8F9FA',
  text: '#1A1A1A',
  muted: '#5F6368',
  blue: '#1565C0',
  green: '#2E7D32',
  amber: '#B45309',
  red: '#C62828',
  onAccent: '#FFFFFF',
  tint: { blue: '#E3F2FD', green: '#E8F5E8', amber: '#FFF3E0', red: '#FFEBEE' },
  gradient: { green: ['#2F8534', '#1B5E20'], red: ['#D32F2F', '#A31515'] },
  divider: '#DADCE0',
  border: '#80868B',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

const DARK = {
  page: '#121212',
  bar: '#1A1A1A',
  card: '#2D2D2D',
  text: '#E8E8E8',
  muted: '#C4C4C4',
  blue: '#90CAF9',
  green: '#81C784',
  amber: '#FFB74D',
  red: '#EF9A9A',
  onAccent: '#121212',
  tint: { blue: '#0D47A1', green: '#1B4520', amber: '#7A3A00', red: '#5F1414' },
  gradient: { green: ['#A5D6A7', '#66BB6A'], red: ['#F4B6B6', '#E57373'] },
  divider: '#5F5F5F',
  border: '#8A8A8A',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

export const paletteFor = (scheme) => (scheme === 'dark' ? DARK : LIGHT);

/** One theme for Paper, for the navigators (`navigation`) and for our components (`palette`). */
export function createTheme(scheme, reducedMotion) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = paletteFor(scheme);
  const regular = { fontFamily: REGULAR, fontWeight: 'normal' };
  const bold = { fontFamily: BOLD, fontWeight: 'normal' };
  return {
    ...base,
    palette,
    // Paper overwrites a theme's `animation.scale`, so that cannot carry this setting.
    reducedMotion,
    colors: {
      ...base.colors,
      primary: palette.blue,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.bar,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      backdrop: palette.backdrop,
      elevation: { ...base.colors.elevation, level3: palette.card },
    },
    navigation: {
      dark: base.dark,
      fonts: { regular, medium: regular, bold, heavy: bold },
      colors: {
        primary: palette.blue,
        background: palette.page,
        card: palette.bar,
        text: palette.text,
        border: palette.divider,
        notification: palette.red,
      },
    },
  };
}
