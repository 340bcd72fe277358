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
