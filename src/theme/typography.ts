import { StyleSheet } from 'react-native';
import { FONT_FAMILY } from './tokens';

export const TEXT_STYLES = StyleSheet.create({
  display: {
    fontFamily: FONT_FAMILY.display,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONT_FAMILY.display,
    fontSize: 21,
    lineHeight: 27,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: FONT_FAMILY.display,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  readout: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
  },
});

/** Reduces a label to a caption's size, and keeps its line height. */
export const DENSE_TEXT_STYLE = { fontSize: 12 };

export type TextVariant = keyof typeof TEXT_STYLES;
