import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './theme';
import { FONT_FAMILY } from './tokens';

export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY.regular } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      surfaceVariant: colors.track,
      inverseSurface: colors.bar,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({
  colors,
  isDark,
}: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.pageTop,
      card: colors.card,
      text: colors.text,
    },
  };
}
