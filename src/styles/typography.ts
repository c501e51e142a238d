import { StyleSheet } from 'react-native';
import { fonts } from './theme';

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.serif, fontWeight: '700', fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.serif, fontWeight: '700', fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serif, fontWeight: '700', fontSize: 24, lineHeight: 30 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
  code: { fontSize: 36, lineHeight: 44, fontWeight: '700', letterSpacing: 8 },
});
export type TextVariant = keyof typeof typography;
