/** Maps the app's theme onto React Native Paper and React Navigation. */
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, type Theme } from './theme';

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

export function createPaperTheme({ isDark, colors }: Theme): Omit<MD3Theme, 'animation'> {
  // Without `animation`, Paper derives the animation scale from the reduced-motion setting.
  const { animation, ...baseTheme } = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      ...colors,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      inverseSurface: colors.onSurface,
      inverseOnSurface: surface,
      inversePrimary: colors.primaryTint,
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

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.badge,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
