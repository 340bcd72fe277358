import {StyleSheet} from 'react-native';

export const typography = StyleSheet.create({
  streakNumber: {
    fontSize: 46,
    lineHeight: 54,
    fontWeight: '800',
    letterSpacing: -1,
  },
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4},
  heading: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  secondaryStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  secondary: {fontSize: 13, lineHeight: 18},
  smallStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  small: {fontSize: 12, lineHeight: 16},
  caption: {fontSize: 11, lineHeight: 14, fontWeight: '600'},
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

const MAX_LARGE_TITLE_LENGTH = 24;

/** Returns a smaller variant for a long `title`. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
}

export const DEFAULT_MAX_FONT_SCALE = 2;

/** Large variants scale less than body text, as the system's own titles do. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  streakNumber: 1.3,
  display: 1.4,
  title: 1.5,
  heading: 1.8,
};
