import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { fontFamilies } from './tokens';

interface AppTheme {
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function buildPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface } = colors;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...colors,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      onBackground: colors.onSurface,
      onErrorContainer: colors.error,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      inverseSurface: colors.onSurface,
      inverseOnSurface: surface,
      inversePrimary: primaryContainer,
      shadow: colors.scrim,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: colors.transparent,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function buildTheme(base: MD3Theme, colors: Colors): AppTheme {
  return {
    paper: buildPaperTheme(base, colors),
    navigation: {
      ...DefaultTheme,
      dark: base.dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors);

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
