import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';
import { MIN_TOUCH_SIZE, RADIUS } from './tokens';

const SHADOWS = {
  card: '0px 4px 14px rgba(60, 36, 24, 0.1)',
  bar: '0px 8px 20px rgba(30, 18, 12, 0.28)',
  thumb: '0px 1px 4px rgba(0, 0, 0, 0.35)',
};

function createTheme(colors: ThemeColors, isDark: boolean) {
  const outline = { borderWidth: 1, borderColor: colors.border };
  return {
    isDark,
    colors,
    shadows: SHADOWS,
    /** Style fragments that several components share. */
    surfaces: {
      card: {
        ...outline,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
        boxShadow: SHADOWS.card,
      },
      control: {
        ...outline,
        minHeight: MIN_TOUCH_SIZE,
        borderRadius: RADIUS.control,
        backgroundColor: colors.control,
      },
      /** A charcoal ground for artwork on a page or sheet. */
      stage: {
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.barBorder,
        backgroundColor: colors.stage,
      },
      selectedControl: {
        borderColor: colors.accentBorder,
        backgroundColor: colors.accentTint,
      },
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;

const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
const DARK_THEME = createTheme(DARK_COLORS, true);

/** One subscription at the root, so every component changes mode in the same render. */
export const ThemeContext = createContext(LIGHT_THEME);

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per mode, and returns a hook for the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
