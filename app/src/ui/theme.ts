import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 14 } as const;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISPLAY_FONT = 'BreeSerif_400Regular';

const displayFont = { fontFamily: DISPLAY_FONT, fontWeight: '400', letterSpacing: 0 } as const;
const textFont = { fontVariant: ['tabular-nums'], letterSpacing: 0.1 };

const fonts = configureFonts({
  config: {
    displayLarge: displayFont,
    displayMedium: displayFont,
    displaySmall: displayFont,
    headlineLarge: displayFont,
    headlineMedium: displayFont,
    headlineSmall: displayFont,
    titleLarge: { ...displayFont, fontSize: 20, lineHeight: 26 },
    titleMedium: textFont,
    titleSmall: textFont,
    labelLarge: textFont,
    labelMedium: textFont,
    labelSmall: textFont,
    bodyLarge: textFont,
    bodyMedium: textFont,
    bodySmall: textFont,
  },
});

export const lightTheme = {
  ...MD3LightTheme,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    felt: '#17452f',
    feltHighlight: '#2f6348',
    onFelt: '#faf4e4',
    onFeltVariant: '#c5dac9',
    gold: '#7a5600',
    goldContainer: '#fbe9b0',
    onGoldContainer: '#3f2c00',
    primary: '#1d5c3d',
    onPrimary: '#ffffff',
    primaryContainer: '#d3e7d3',
    onPrimaryContainer: '#0c3320',
    secondary: '#4c6352',
    onSecondary: '#ffffff',
    secondaryContainer: '#d3e7d3',
    onSecondaryContainer: '#0c3320',
    tertiary: '#8a4a22',
    onTertiary: '#ffffff',
    tertiaryContainer: '#fadfc9',
    onTertiaryContainer: '#4a2208',
    error: '#a82a22',
    background: '#f5efe1',
    onBackground: '#24211a',
    surface: '#fffcf4',
    onSurface: '#24211a',
    surfaceVariant: '#ebe3cf',
    onSurfaceVariant: '#5e5848',
    outline: '#857d69',
    outlineVariant: '#dfd6bf',
    inverseSurface: '#2f2c24',
    inverseOnSurface: '#f5efe1',
    inversePrimary: '#8fd3a8',
    backdrop: 'rgba(14, 22, 16, 0.55)',
    elevation: {
      level0: 'transparent',
      level1: '#fffcf4',
      level2: '#fffcf4',
      level3: '#fffcf4',
      level4: '#fffcf4',
      level5: '#fffcf4',
    },
  },
};

export type AppTheme = typeof lightTheme;
export type ColorName = Exclude<keyof AppTheme['colors'], 'elevation'>;

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    felt: '#12301f',
    feltHighlight: '#28523a',
    onFelt: '#f3eddc',
    onFeltVariant: '#b2cbb8',
    gold: '#f0c858',
    goldContainer: '#43350c',
    onGoldContainer: '#fbe9b0',
    primary: '#8fd3a8',
    onPrimary: '#08301b',
    primaryContainer: '#23492f',
    onPrimaryContainer: '#d3ecd8',
    secondary: '#b2cbb8',
    onSecondary: '#1e3526',
    secondaryContainer: '#23492f',
    onSecondaryContainer: '#d3ecd8',
    tertiary: '#f2b48c',
    onTertiary: '#4a2208',
    tertiaryContainer: '#4d2e18',
    onTertiaryContainer: '#fadfc9',
    background: '#171612',
    onBackground: '#eee8d9',
    surface: '#23211b',
    onSurface: '#eee8d9',
    surfaceVariant: '#343127',
    onSurfaceVariant: '#bdb5a1',
    outline: '#8d8672',
    outlineVariant: '#3b382d',
    inverseSurface: '#eee8d9',
    inverseOnSurface: '#24211a',
    inversePrimary: '#1d5c3d',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    elevation: {
      level0: 'transparent',
      level1: '#23211b',
      level2: '#27251e',
      level3: '#2b2921',
      level4: '#2f2c24',
      level5: '#343127',
    },
  },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
